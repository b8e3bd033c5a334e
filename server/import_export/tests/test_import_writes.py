from datetime import UTC, datetime

import pytest

from accounts.models import Visibility
from geocoding.tests.factories import create_sample_places
from import_export.tests.helpers import (
    build_csv,
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    import_file,
    load_titles_by_list,
)
from lists.models import TagList
from tags.models import Tag


def import_feature(owner, properties):
    return import_file(owner, build_geojson(build_feature(properties)))


def test_tag_keeps_its_note_labels_rating_and_date(user):
    properties = {
        "note": "Buns",
        "tags": ["Cheap", "cheap"],
        "rating": 4,
        "date": "2019-05-01T10:00Z",
    }

    import_feature(user, properties)

    tag = Tag.objects.get()
    assert (tag.note, tag.labels, tag.rating) == ("Buns", ["cheap"], 4)
    assert tag.created_at == datetime(2019, 5, 1, 10, tzinfo=UTC)


def test_tag_arrives_through_the_pull_with_city_and_country(user, user_client):
    create_sample_places()

    import_feature(user, {"name": "Uno"})

    user.refresh_from_db()
    [tag] = user_client.get("/sync").json()["tags"]
    assert (tag["title"], tag["city"], tag["country"]) == ("Uno", "Milan", "Italy")


def test_tag_is_searchable(user, user_client):
    import_feature(user, {"name": "Pizzeria Rossa"})

    response = user_client.get("/search", {"q": "piza"})

    assert [tag["title"] for tag in response.json()["results"]] == ["Pizzeria Rossa"]


def test_chosen_visibility_applies_to_tags_and_lists(user):
    import_file(user, build_csv(1), visibility=Visibility.FRIENDS)

    assert (Tag.objects.get().visibility, TagList.objects.get().visibility) == (
        "friends",
        "friends",
    )


def test_empty_name_becomes_dropped_pin(user):
    import_file(user, build_kml(build_placemark("")))

    assert Tag.objects.get().title == "Dropped pin"


def test_percent_encoded_file_name_gives_a_readable_list_name(user):
    import_file(user, build_csv(1), "Caf%C3%A9s%20in%20Milan.csv")

    assert TagList.objects.get().name == "Cafés in Milan"


def test_want_to_go_list_marks_its_tags_as_planned(user):
    import_file(user, build_csv(1), "Want to go.csv")

    assert Tag.objects.get().visit_status == "planned"


def test_placemark_with_only_an_address_needs_a_location(user):
    address_only = "<Placemark><name>Due</name><address>Via Finta 2</address></Placemark>"

    finished_import = import_file(user, build_kml(build_placemark("Uno") + address_only))

    [place] = finished_import.unlocated_places
    assert Tag.objects.get().title == "Uno"
    assert (place["title"], place["address"]) == ("Due", "Via Finta 2")


def test_place_that_needs_a_location_knows_its_list(user):
    [place] = import_file(user, "name,address\nDue,Via Finta 2").unlocated_places

    assert place["list_ids"] == [str(TagList.objects.get().id)]


def test_list_is_split_at_500_tags_in_file_order(user):
    import_file(user, build_csv(501))

    assert load_titles_by_list(user) == {
        "Trip": [f"Place {index}" for index in range(500)],
        "Trip (2)": ["Place 500"],
    }


@pytest.mark.parametrize(
    ("properties", "expected_notice"),
    [
        ({"name": "🍕" * 81}, {"code": "shortened_title", "subject": "🍕" * 79 + "…"}),
        ({"address": "a" * 301}, {"code": "shortened_address", "subject": "Uno"}),
        ({"note": "a" * 1001}, {"code": "shortened_note", "subject": "Uno"}),
        ({"tags": ["a" * 25]}, {"code": "shortened_labels", "subject": "Uno"}),
        ({"tags": list("abcdefghijk")}, {"code": "shortened_labels", "subject": "Uno"}),
        ({"list": "a" * 61}, {"code": "shortened_list", "subject": "a" * 59 + "…"}),
    ],
)
def test_value_over_its_limit_is_shortened_and_named(user, properties, expected_notice):
    finished_import = import_feature(user, {"name": "Uno"} | properties)

    assert (finished_import.imported_count, finished_import.notices) == (1, [expected_notice])


def test_characters_that_cannot_be_stored_are_removed(user):
    import_feature(user, {"name": "U\0n\ud800o"})

    assert Tag.objects.get().title == "Uno"
