from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.sessions import create_session_token
from common.tests.concurrency import run_concurrently
from lists.tests.factories import TagListFactory
from sync import selectors
from tags.tests.factories import PhotoFactory, TagFactory


def create_device_client(user):
    """Return a client with a real token, so that each request reads the current sync counter."""
    return APIClient(headers={"Authorization": f"Bearer {create_session_token(user)}"})


@pytest.fixture
def client(user):
    return create_device_client(user)


def pull_changes(client, cursor="0"):
    return client.get("/sync", {"cursor": cursor}).json()


def get_titles(page):
    return [tag["title"] for tag in page["tags"]]


def test_first_pull_returns_only_own_records(user, client):
    TagFactory(owner=user, title="Own tag")
    TagListFactory(owner=user, name="Own list")
    TagFactory(visibility="public")
    TagListFactory(visibility="public")

    page = pull_changes(client)

    assert get_titles(page) == ["Own tag"]
    assert [tag_list["name"] for tag_list in page["lists"]] == ["Own list"]


def test_later_pull_returns_only_changed_records(user, client):
    edited_tag, _ = TagFactory.create_batch(2, owner=user)
    cursor = pull_changes(client)["nextCursor"]

    client.patch(f"/tags/{edited_tag.id}", {"title": "Edited"})

    assert get_titles(pull_changes(client, cursor)) == ["Edited"]


@pytest.mark.parametrize(
    ("factory", "path", "field_name"),
    [(TagFactory, "tags", "deletedTagIds"), (TagListFactory, "lists", "deletedListIds")],
)
def test_pull_returns_deletions(user, client, factory, path, field_name):
    record = factory(owner=user)
    cursor = pull_changes(client)["nextCursor"]

    client.delete(f"/{path}/{record.id}")

    assert pull_changes(client, cursor)[field_name] == [str(record.id)]


def test_pull_returns_a_tag_whose_photo_was_deleted(user, client):
    photo = PhotoFactory(tag=TagFactory(owner=user))
    cursor = pull_changes(client)["nextCursor"]

    client.delete(f"/photos/{photo.id}")

    assert [tag["photos"] for tag in pull_changes(client, cursor)["tags"]] == [[]]


def test_full_page_is_followed_by_the_remaining_records(user, client, monkeypatch):
    monkeypatch.setattr(selectors, "PAGE_SIZE", 2)
    for title in "ABC":
        TagFactory(owner=user, title=title)

    first_page = pull_changes(client)
    second_page = pull_changes(client, first_page["nextCursor"])

    assert (get_titles(first_page), first_page["hasMore"]) == (["A", "B"], True)
    assert (get_titles(second_page), second_page["hasMore"]) == (["C"], False)


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19])
def test_invalid_cursor_is_refused(client, cursor):
    assert client.get("/sync", {"cursor": cursor}).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_polling_during_concurrent_writes_misses_no_tag(user, client):
    pages = [pull_changes(client)]

    def pull_repeatedly(pull_count):
        for _ in range(pull_count):
            pages.append(pull_changes(client, pages[-1]["nextCursor"]))

    def create_tags():
        writer_client = create_device_client(user)
        for _ in range(10):
            writer_client.post("/tags", {"title": "Concurrent", "lat": 0, "lng": 0})

    run_concurrently([partial(pull_repeatedly, 30), create_tags, create_tags, create_tags])
    pull_repeatedly(1)

    assert len({tag["id"] for page in pages for tag in page["tags"]}) == 30
