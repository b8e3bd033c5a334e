from dataclasses import asdict
from datetime import UTC, datetime

import pytest

from import_export.tests.helpers import get_titles_by_list, parse_file, parse_place

CLEAN_TABLE = "name,latitude,longitude\nCafé Uno,45.46,-9.19\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("name;latitude;longitude\nCafé Uno;45,46;-9,19", id="decimal commas"),
        pytest.param("name\tlatitude\tlongitude\nCafé Uno\t45.46\t-9.19", id="tabs"),
        pytest.param("\ufeff" + CLEAN_TABLE, id="byte order mark"),
        pytest.param("sep=,\n" + CLEAN_TABLE, id="separator line"),
        pytest.param("My places, 2025\n\n" + CLEAN_TABLE, id="title"),
        pytest.param(CLEAN_TABLE.replace("\n", "\n,,\n\n"), id="empty rows"),
        pytest.param(CLEAN_TABLE.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_TABLE.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_TABLE + "name,latitude,longitude\n", id="repeated header"),
        pytest.param('LON, Lat (deg), "Place Name"\n-9.19, 45.46, "Café Uno"', id="other headers"),
        pytest.param("name,lat,lng\nCafé Uno,45.46° N,9.19° W", id="hemispheres"),
        pytest.param("name,lat,lng\nCafé Uno,+45.46,−9.19", id="typographic signs"),
        pytest.param('name,coordinates\nCafé Uno,"45.46, -9.19"', id="one position column"),
        pytest.param("name,lat,lng\nCafé Uno,４５．４６,－９．１９", id="full-width digits"),
        pytest.param('name,lat,lng\n"Café\xa0\nUno",45.46,-9.19', id="wrapped name"),
        pytest.param("WKT,name\nPOINT (-9.19 45.46),Café Uno", id="WKT"),
    ],
)
def test_variant_gives_the_same_place_as_a_clean_table(content):
    assert asdict(parse_place(content)) == asdict(parse_place(CLEAN_TABLE))


def test_degrees_minutes_and_seconds_are_converted():
    place = parse_place("name,lat,lng\nOpera,33°51′24″S,151°12′54″E")

    assert place.position == pytest.approx((-33.85667, 151.215), abs=1e-5)


@pytest.mark.parametrize("cells", ["91,9", "45,", "NaN,9", "45.464.200,9", "north,9"])
def test_invalid_coordinates_are_reported(cells):
    place = parse_place(f"name,lat,lng\nCafé Uno,{cells}")

    assert (place.position, place.notice_codes) == (None, ["invalid_position"])


def test_unquoted_decimal_commas_do_not_give_a_wrong_position():
    place = parse_place("name,lat,lng\nCafé Uno,45,46,9,19")

    assert (place.position, place.notice_codes) == (None, ["extra_cells"])


def test_unknown_column_is_kept_in_the_note():
    assert parse_place("name,lat,lng,note,Price\nUno,45,9,Buns,low").note == "Buns\nPrice: low"


def test_list_column_assigns_rows_to_lists():
    parsed_file = parse_file("name,lat,lng,list\nUno,45,9,Food\nDuomo,45,9,Sights\nHome,45,9,")

    assert get_titles_by_list(parsed_file) == {"Food": ["Uno"], "Sights": ["Duomo"]}


@pytest.mark.parametrize(
    ("text", "expected_rating", "expected_notice_codes"),
    [
        ("4", 4, []),
        ("4/5", 4, []),
        ("★★★★", 4, []),
        ("0", None, []),
        ("4.5", 5, ["rounded_rating"]),
        ("9", None, ["invalid_rating"]),
        ("great", None, ["invalid_rating"]),
    ],
)
def test_rating_is_kept_or_reported(text, expected_rating, expected_notice_codes):
    place = parse_place(f"name,lat,lng,rating\nUno,45,9,{text}")

    assert (place.rating, place.notice_codes) == (expected_rating, expected_notice_codes)


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-25",
        "2024-03-25T13:00:00+01:00",
        "2024/3/25",
        "25/03/2024",
        "3/25/24 12:00 PM",
        "25.03.2024",
        "25-Mar-24",
        "45376",
        "March 25th, 2024",
    ],
)
def test_date_is_read_in_common_spellings(text):
    place = parse_place(f'name,lat,lng,date\nUno,45,9,"{text}"')

    assert place.created_at == datetime(2024, 3, 25, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_notice_code"), [("01/02/2024", "ambiguous_date"), ("spring", "invalid_date")]
)
def test_unclear_date_is_reported_and_not_guessed(text, expected_notice_code):
    place = parse_place(f"name,lat,lng,date\nUno,45,9,{text}")

    assert (place.created_at, place.notice_codes) == (None, [expected_notice_code])


def test_other_rows_decide_the_order_of_day_and_month():
    place, _ = parse_file("name,lat,lng,date\nA,45,9,01/02/2024\nB,45,9,25/02/2024").places

    assert (place.created_at.day, place.created_at.month) == (1, 2)


@pytest.mark.parametrize(
    ("url_suffix", "expected_position"),
    [
        ("search/45.46,+9.19", (45.46, 9.19)),
        ("?q=45.46,9.19", (45.46, 9.19)),
        ("place/Uno/@45.4,9.1,17z/data=!3d45.46!4d9.19", (45.46, 9.19)),
        ("place/Uno/@45.4,9.1,17z", None),
        ("place/Uno/data=!4m2!3m1!1s0x4786c6aec0000001:0x1a2b", None),
    ],
)
def test_takeout_link_gives_only_an_exact_position(url_suffix, expected_position):
    place = parse_place(f'Title,Note,URL\nUno,,"https://www.google.com/maps/{url_suffix}"')

    assert place.position == expected_position


def test_translated_takeout_header_is_read_by_column_order():
    place = parse_place("タイトル,メモ,URL\n寿司,おいしい,https://www.google.com/maps/place/x")

    assert (place.title, place.note) == ("寿司", "おいしい")


def test_text_above_the_header_describes_the_list():
    parsed_file = parse_file("Best buns in town\n\n" + CLEAN_TABLE)

    assert parsed_file.lists["Trip"].description == "Best buns in town"


def test_total_row_gets_no_position():
    parsed_file = parse_file(CLEAN_TABLE + "Bondi,-33.89,151.27\nTotal,11.57,142.08\n")

    assert [place.title for place in parsed_file.places if place.position] == ["Café Uno", "Bondi"]
