from datetime import UTC, datetime

import pytest

from import_export.tests.helpers import build_feature, build_geojson, parse_file, parse_place

OLD_TAKEOUT_PROPERTIES = {
    "Title": "Café Uno",
    "Published": "2019-05-01T10:00:00Z",
    "Updated": "2020-01-01T10:00:00Z",
    "Google Maps URL": "http://maps.google.com/?cid=123",
    "Location": {
        "Business Name": "Café Uno",
        "Address": "Via Finta 1",
        "Country Code": "IT",
        "Geo Coordinates": {"Latitude": "45.46", "Longitude": "9.19"},
    },
}
NEW_TAKEOUT_PROPERTIES = {
    "date": "2019-05-01T10:00:00Z",
    "google_maps_url": "http://maps.google.com/?cid=123",
    "location": {"name": "Café Uno", "address": "Via Finta 1", "country_code": "IT"},
}


def parse_feature(*args):
    return parse_place(build_geojson(build_feature(*args)))


@pytest.mark.parametrize("properties", [OLD_TAKEOUT_PROPERTIES, NEW_TAKEOUT_PROPERTIES])
def test_takeout_is_read_in_both_spellings(properties):
    place = parse_feature(properties)

    assert (place.title, place.address, place.note) == ("Café Uno", "Via Finta 1", "")
    assert (place.position, place.created_at) == (
        (45.46, 9.19),
        datetime(2019, 5, 1, 10, tzinfo=UTC),
    )


@pytest.mark.parametrize(
    ("query", "expected_position"), [("q=48.8584,2.2945", (48.8584, 2.2945)), ("cid=123", None)]
)
def test_zero_geometry_takes_its_position_from_the_url(query, expected_position):
    place = parse_feature({"google_maps_url": f"http://maps.google.com/?{query}"}, [0, 0])

    assert place.position == expected_position


def test_takeout_error_comment_is_not_a_note():
    place = parse_feature({**NEW_TAKEOUT_PROPERTIES, "Comment": "No location information"})

    assert place.note == ""


def test_takeout_review_gives_the_rating_and_the_note():
    place = parse_feature({"five_star_rating_published": 4, "review_text_published": "Good buns"})

    assert (place.rating, place.note) == (4, "Good buns")


def test_mapstr_tags_become_labels():
    place = parse_feature({"tags": [{"name": "To try", "color": "#ff5161"}, {"name": "Tea, cake"}]})

    assert place.labels == ["To try", "Tea, cake"]


def test_icon_suggests_the_category():
    place = parse_feature({"icon": "coffee"})

    assert (place.category, place.subcategory) == ("restaurant", "cafe")


def test_line_is_skipped_by_name():
    line = {"type": "LineString", "coordinates": [[9, 45], [9, 46]]}

    parsed_file = parse_file(build_geojson({**build_feature({"name": "Walk"}), "geometry": line}))

    assert parsed_file.places == []
    assert parsed_file.notices == [{"code": "not_a_point", "subject": "Walk"}]
