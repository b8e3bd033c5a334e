import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from friendships.tests.factories import BlockFactory, FriendshipFactory
from lists.tests.factories import SaveFactory, TagListFactory
from tags.tests.factories import PhotoFactory, TagFactory

BBOX = "bbox=9.1,45.4,9.3,45.5"
POSITION = "lat=45.4642&lng=9.19"

COLLECTION_URLS = [
    "/blocks",
    "/friendships",
    "/lists",
    "/lists/{list_id}",
    "/lists?ownerId={friend_id}",
    "/lists?ownerScope=friends",
    "/saves",
    "/search?q=osteria",
    "/sync",
    f"/tags?{BBOX}",
    "/tags/feed?ownerId={friend_id}",
    "/tags/feed?segment=friends",
    "/tags/feed?segment=mine",
    f"/tags/feed?segment=nearby&{POSITION}",
    f"/tags/near?{POSITION}",
    f"/tags/popular?{BBOX}",
    "/users?handle=user",
]


def add_records(own_list, friend):
    """Add at least one record to every collection that the owner of `own_list` reads."""
    user = own_list.owner
    BlockFactory(blocker=user)
    new_friend = FriendshipFactory(from_user=user).to_user
    stranger = FriendshipFactory(to_user=user, status="pending").from_user
    for owner in [user, friend, new_friend, stranger]:
        tag = TagFactory(owner=owner, title="Osteria", visibility="public")
        PhotoFactory(tag=tag)
        SaveFactory(tag=tag, tag_list=own_list)
        SaveFactory(tag=tag, tag_list__owner=owner, tag_list__visibility="public")


def measure_request(client, url):
    with CaptureQueriesContext(connection) as queries:
        body = client.get(url).getvalue()
    return len(queries), len(body)


@pytest.mark.parametrize("url_template", COLLECTION_URLS)
def test_query_count_does_not_grow_with_the_collection(user, user_client, url_template):
    own_list = TagListFactory(owner=user)
    friend = FriendshipFactory(from_user=user).to_user
    url = url_template.format(list_id=own_list.id, friend_id=friend.id)
    # Near me runs one more query while it finds fewer than 5 tags.
    add_records(own_list, friend)
    add_records(own_list, friend)
    initial_query_count, initial_body_length = measure_request(user_client, url)

    add_records(own_list, friend)
    query_count, body_length = measure_request(user_client, url)

    assert body_length > initial_body_length
    assert query_count == initial_query_count
