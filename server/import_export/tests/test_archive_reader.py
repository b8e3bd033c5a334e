from datetime import UTC, datetime

from import_export.tests.helpers import (
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    build_zip,
    get_titles_by_list,
    parse_file,
    parse_place,
)

TAKEOUT_ARCHIVE = build_zip(
    {
        "Takeout/archive_browser.html": "<html></html>",
        "Takeout/Maps (your places)/Saved Places.json": build_geojson(
            build_feature({"name": "Uno"})
        ),
        "Takeout/My Maps/Weekend.kmz": build_zip({"doc.kml": build_kml(build_placemark("Duomo"))}),
        "Takeout/Saved/Want to go.csv": "Title,Note,URL\nDue,,https://www.google.com/maps/place/Due",
        "Takeout/Saved/Recipes.csv": "Title,Note,URL\nRisotto,,https://recipes.example/risotto",
        "Takeout/Photos/beach.jpg": b"\xff\xd8\xff",
        "Takeout/Photos/beach.jpg.json": '{"title": "beach.jpg"}',
        "__MACOSX/Takeout/Saved/._Want to go.csv": b"\x00\x05\x16\x07",
    }
)


def build_network_link(path):
    return f"<NetworkLink><Link><href>{path}</href></Link></NetworkLink>"


def test_each_place_file_of_a_takeout_archive_becomes_a_list():
    assert get_titles_by_list(parse_file(TAKEOUT_ARCHIVE)) == {
        "Saved Places": ["Uno"],
        "Weekend": ["Duomo"],
        "Want to go": ["Due"],
    }


def test_unrelated_data_files_are_named():
    assert parse_file(TAKEOUT_ARCHIVE).notices == [
        {"code": "unrelated_file", "subject": "Takeout/Saved/Recipes.csv"},
        {"code": "unrelated_file", "subject": "Takeout/Photos/beach.jpg.json"},
    ]


def test_damaged_file_does_not_block_the_other_files():
    archive = build_zip({"damaged.kml": "<kml>", "valid.kml": build_kml(build_placemark("Uno"))})

    parsed_file = parse_file(archive)

    assert [place.title for place in parsed_file.places] == ["Uno"]
    assert parsed_file.notices == [{"code": "unreadable_file", "subject": "damaged.kml"}]


def test_only_links_that_leave_the_archive_are_reported():
    links = build_network_link("files/1.kml") + build_network_link("https://maps.example/2.kml")
    archive = build_zip(
        {"doc.kml": build_kml(links), "files/1.kml": build_kml(build_placemark("Uno"))}
    )

    notices = parse_file(archive).notices

    assert notices == [{"code": "linked_file", "subject": "https://maps.example/2.kml"}]


def test_mapstr_files_are_joined_into_one_place():
    archive = build_zip(
        {
            "mapstr.csv": "date,name,address,userComment,rating\n5/1/25 10:00,Uno,Via Finta 1,,4",
            "mapstr.geojson": build_geojson(
                build_feature({"name": "Uno", "address": "Via Finta 1"})
            ),
        }
    )

    place = parse_place(archive)

    assert (place.position, place.rating) == ((45.46, 9.19), 4)
    assert place.created_at == datetime(2025, 5, 1, 10, tzinfo=UTC)
