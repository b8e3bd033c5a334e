from datetime import UTC, datetime
from uuid import uuid4

import pytest

from accounts.models import Visibility
from friendships.tests.factories import FriendshipFactory
from lists import selectors
from lists.tests.factories import SaveFactory, TagListFactory
from tags.tests.factories import PhotoFactory, TagFactory


@pytest.fixture
def tag_list(user):
    return TagListFactory(owner=user, updated_at=datetime(2025, 1, 1, tzinfo=UTC))


@pytest.fixture
def tag_ids(user, tag_list):
    saves = SaveFactory.create_batch(3, tag_list=tag_list, tag__owner=user)
    return [str(save.tag_id) for save in saves]


def test_new_list_is_private(user_client):
    response = user_client.post("/lists", {"name": "Paris"})

    assert response.json()["visibility"] == "private"


def test_repeated_create_returns_the_stored_list_unchanged(user_client):
    list_id = uuid4()
    first_response = user_client.post("/lists", {"id": list_id, "name": "Paris"})

    second_response = user_client.post("/lists", {"id": list_id, "name": "Rome"})

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize(
    ("name", "expected_status_code"), [("", 400), ("a" * 60, 201), ("a" * 61, 400)]
)
def test_name_has_1_to_60_characters(user_client, name, expected_status_code):
    assert user_client.post("/lists", {"name": name}).status_code == expected_status_code


def test_tag_ids_set_the_order(user_client, tag_list, tag_ids):
    user_client.patch(f"/lists/{tag_list.id}", {"tagIds": tag_ids[::-1]})

    tags = user_client.get(f"/lists/{tag_list.id}").json()["tags"]
    assert [tag["id"] for tag in tags] == tag_ids[::-1]


def test_tag_missing_from_tag_ids_keeps_its_index(user_client, tag_list, tag_ids):
    response = user_client.patch(f"/lists/{tag_list.id}", {"tagIds": [tag_ids[2], tag_ids[0]]})

    assert response.json()["tagIds"] == tag_ids[::-1]


def test_tag_ids_add_no_tag(user, user_client, tag_list):
    response = user_client.patch(f"/lists/{tag_list.id}", {"tagIds": [TagFactory(owner=user).id]})

    assert response.json()["tagIds"] == []


def test_stale_order_is_ignored(user_client, tag_list, tag_ids):
    user_client.patch(f"/lists/{tag_list.id}", {"tagIds": tag_ids[::-1]})

    response = user_client.patch(
        f"/lists/{tag_list.id}", {"tagIds": tag_ids, "updatedAt": "2025-06-01T00:00:00Z"}
    )

    assert response.json()["tagIds"] == tag_ids[::-1]


def test_later_save_does_not_override_an_earlier_rename(user, user_client, tag_list):
    user_client.post("/saves", {"listId": tag_list.id, "tagId": TagFactory(owner=user).id})

    response = user_client.patch(
        f"/lists/{tag_list.id}", {"name": "Renamed", "updatedAt": "2025-06-01T00:00:00Z"}
    )

    assert response.json()["name"] == "Renamed"


def test_edit_of_a_deleted_list_gets_410(user_client, tag_list):
    user_client.delete(f"/lists/{tag_list.id}")

    response = user_client.patch(f"/lists/{tag_list.id}", {"name": "Renamed"})

    assert response.status_code == 410


def test_deleting_a_list_keeps_its_tags(user_client, tag_list, tag_ids):
    user_client.delete(f"/lists/{tag_list.id}")

    assert user_client.get(f"/tags/{tag_ids[0]}").status_code == 200


def test_deleting_a_tag_removes_it_from_the_list(user_client, tag_list, tag_ids):
    user_client.delete(f"/tags/{tag_ids[0]}")

    assert user_client.get(f"/lists/{tag_list.id}").json()["tagIds"] == tag_ids[1:]


def test_cover_is_the_first_photo_in_list_order(user_client, tag_list):
    SaveFactory(tag_list=tag_list, tag__owner=tag_list.owner)
    photo = PhotoFactory(tag=SaveFactory(tag_list=tag_list, tag__owner=tag_list.owner).tag)

    response = user_client.get(f"/lists/{tag_list.id}")

    assert response.json()["coverPhotoUrl"] == photo.feed_url


@pytest.mark.parametrize(("is_list_owner", "expected_count"), [(True, 1), (False, 0)])
def test_only_the_list_owner_learns_of_unavailable_tags(
    create_client, user, is_list_owner, expected_count
):
    save = SaveFactory(tag_list__visibility=Visibility.PUBLIC, tag__visibility=Visibility.PRIVATE)
    client = create_client(save.tag_list.owner if is_list_owner else user)

    response = client.get(f"/lists/{save.tag_list_id}")

    assert response.json()["unavailableTagCount"] == expected_count


def test_friends_scope_holds_only_the_shared_lists_of_friends(user, user_client, tag_list):
    friend = FriendshipFactory(from_user=user).to_user
    shared_list = TagListFactory(owner=friend, visibility=Visibility.FRIENDS)
    TagListFactory(owner=friend, visibility=Visibility.PRIVATE)
    TagListFactory(visibility=Visibility.PUBLIC)

    response = user_client.get("/lists", {"ownerScope": "friends"})

    assert [result["id"] for result in response.json()["results"]] == [str(shared_list.id)]


def test_pages_hold_each_list_once_when_creation_times_are_equal(user, user_client, monkeypatch):
    monkeypatch.setattr(selectors, "LIST_PAGE_SIZE", 2)
    tag_lists = TagListFactory.create_batch(
        3, owner=user, created_at=datetime(2025, 1, 1, tzinfo=UTC)
    )

    first_page = user_client.get("/lists").json()
    second_page = user_client.get("/lists", {"cursor": first_page["nextCursor"]}).json()

    names = [result["name"] for result in first_page["results"] + second_page["results"]]
    assert sorted(names) == sorted(tag_list.name for tag_list in tag_lists)
