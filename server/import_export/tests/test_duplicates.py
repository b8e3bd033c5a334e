from unittest.mock import DEFAULT, patch

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from import_export.tests.helpers import (
    build_csv,
    build_feature,
    build_geojson,
    build_zip,
    finish_import,
    import_file,
    load_titles_by_list,
    preview_file,
)
from tags.models import Tag
from tags.services import delete_tag, insert_tags, update_tag
from tags.tests.factories import TagFactory


def test_importing_a_file_again_adds_no_tag_or_list(user):
    import_file(user, build_csv(2))

    second_import = import_file(user, build_csv(2))

    assert (second_import.imported_count, second_import.duplicate_count) == (0, 2)
    assert load_titles_by_list(user) == {"Trip": ["Place 0", "Place 1"]}


def test_newer_version_of_a_file_extends_its_list(user):
    import_file(user, build_csv(1))

    import_file(user, build_csv(2))

    assert load_titles_by_list(user) == {"Trip": ["Place 0", "Place 1"]}


def test_tag_that_was_edited_after_its_import_is_still_a_duplicate(user):
    import_file(user, build_csv(1))
    update_tag(owner=user, tag_id=Tag.objects.get().id, updated_at=timezone.now(), title="Renamed")

    import_file(user, build_csv(1))

    assert Tag.objects.get().title == "Renamed"


def test_deleted_tag_is_imported_again_under_a_new_id(user):
    import_file(user, build_csv(1))
    deleted_id = Tag.objects.get().id
    delete_tag(owner=user, tag_id=deleted_id)

    import_file(user, build_csv(1))

    assert Tag.objects.get().id != deleted_id


def test_own_tag_with_the_same_title_and_position_is_a_duplicate(user):
    TagFactory(owner=user, title="PLACE 0", lat=45, lng=9)

    previewed_import = preview_file(user, build_csv(1))

    assert previewed_import.notices == [{"code": "duplicate", "subject": "Place 0"}]


def test_import_by_another_user_is_not_a_duplicate(user):
    import_file(UserFactory(), build_csv(1))

    assert import_file(user, build_csv(1)).imported_count == 1


def test_place_that_the_user_has_located_is_a_duplicate(user):
    content = "name,address\nDue,Via Finta 2"
    [place] = import_file(user, content).unlocated_places
    TagFactory(owner=user, id=place["id"])

    second_import = preview_file(user, content)

    assert (second_import.unlocated_count, second_import.duplicate_count) == (0, 1)


def test_place_in_two_lists_becomes_one_tag_with_both_notes(user):
    import_file(user, "name,lat,lng,list,note\nUno,45,9,Food,Buns\nUno,45,9,Milan,Cash only")

    assert Tag.objects.get().note == "Buns\nCash only"
    assert load_titles_by_list(user) == {"Food": ["Uno"], "Milan": ["Uno"]}


def test_takeout_row_takes_the_position_of_the_starred_place_with_its_id(user):
    starred_place = build_feature({"name": "Uno", "url": "http://maps.google.com/?cid=255"})
    row = "Uno,,https://www.google.com/maps/place/Uno/data=!1s0x47:0xff"
    files = {"Food.csv": f"Title,Note,URL\n{row}", "Starred.json": build_geojson(starred_place)}

    import_file(user, build_zip(files))

    assert load_titles_by_list(user) == {"Food": ["Uno"], "Starred": ["Uno"]}


def test_two_previews_of_one_file_write_each_tag_once(user):
    first_import, second_import = preview_file(user, build_csv(2)), preview_file(user, build_csv(2))

    finish_import(first_import)
    finish_import(second_import)

    assert (Tag.objects.count(), second_import.duplicate_count) == (2, 2)


@pytest.fixture
def interrupted_import(user, monkeypatch):
    """An import of three places whose second batch has failed."""
    monkeypatch.setattr("import_export.services.BATCH_SIZE", 2)
    previewed_import = preview_file(user, build_csv(3))
    insert_patch = patch(
        "import_export.execution.insert_tags",
        wraps=insert_tags,
        side_effect=[DEFAULT, ConnectionError],
    )
    with insert_patch, pytest.raises(ConnectionError):
        finish_import(previewed_import)
    previewed_import.refresh_from_db()
    return previewed_import


def test_interrupted_import_reports_its_progress(interrupted_import):
    assert (interrupted_import.status, interrupted_import.imported_count) == ("failed", 2)


def test_rerun_of_an_interrupted_import_adds_no_duplicate(user, interrupted_import):
    finish_import(interrupted_import)

    assert (Tag.objects.count(), interrupted_import.imported_count) == (3, 3)
    assert load_titles_by_list(user) == {"Trip": ["Place 0", "Place 1", "Place 2"]}
