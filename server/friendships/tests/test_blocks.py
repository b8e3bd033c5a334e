import pytest

from friendships.models import Friendship
from friendships.tests.api_calls import list_friendships, send_request
from friendships.tests.factories import BlockFactory, FriendshipFactory
from realtime.notifications import Topic


def send_block(client, blocked_user):
    return client.post("/blocks", {"userId": blocked_user.id})


def list_blocked_handles(client):
    return [block["user"]["handle"] for block in client.get("/blocks").json()["results"]]


def test_block_is_listed_for_the_blocker(user_client, other_user):
    send_block(user_client, other_user)

    assert list_blocked_handles(user_client) == [other_user.handle]


def test_block_is_not_listed_for_the_blocked_user(user_client, other_user, other_client):
    send_block(user_client, other_user)

    assert list_blocked_handles(other_client) == []


def test_block_of_an_inactive_user_is_not_listed(user, user_client):
    BlockFactory(blocker=user, blocked_user__is_active=False)

    assert list_blocked_handles(user_client) == []


def test_repeated_block_succeeds(user_client, other_user):
    send_block(user_client, other_user)

    assert send_block(user_client, other_user).status_code == 204


def test_blocking_oneself_is_refused(user, user_client):
    assert send_block(user_client, user).status_code == 404


@pytest.mark.parametrize("status", ["pending", "accepted"])
def test_block_ends_the_friendship_or_request(user, user_client, other_user, status):
    FriendshipFactory(from_user=other_user, to_user=user, status=status)

    send_block(user_client, other_user)

    assert not Friendship.objects.exists()


def test_block_makes_the_blocked_user_read_again(user_client, other_user, topics_by_user_id):
    send_block(user_client, other_user)

    assert topics_by_user_id[other_user.id] == {Topic.FRIENDSHIPS, Topic.FRIEND_CONTENT}


def test_blocked_user_cannot_send_a_request(user, other_user, other_client):
    BlockFactory(blocker=user, blocked_user=other_user)

    assert send_request(other_client, user).status_code == 404


def test_blocker_cannot_send_a_request(user, user_client, other_user):
    BlockFactory(blocker=user, blocked_user=other_user)

    assert send_request(user_client, other_user).status_code == 404


def test_unblocking_allows_requests_again(user, user_client, other_user, other_client):
    BlockFactory(blocker=user, blocked_user=other_user)

    user_client.delete(f"/blocks/{other_user.id}")

    assert send_request(other_client, user).status_code == 201


def test_unblocking_does_not_restore_the_friendship(user, user_client, other_user):
    FriendshipFactory(from_user=user, to_user=other_user)
    send_block(user_client, other_user)

    user_client.delete(f"/blocks/{other_user.id}")

    assert list_friendships(user_client) == []
