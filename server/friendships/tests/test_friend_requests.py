import uuid
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from accounts.tests.factories import UserFactory
from friendships.models import Friendship
from friendships.services import send_friend_request
from friendships.tests.api_calls import (
    answer_request,
    list_friendships,
    list_statuses,
    send_request,
)
from friendships.tests.factories import FriendshipFactory
from realtime.notifications import Topic


@pytest.fixture
def sent_request(user, other_user):
    return FriendshipFactory(from_user=user, to_user=other_user, status="pending")


def test_request_reaches_its_recipient(user, user_client, other_user, other_client):
    send_request(user_client, other_user)

    [request] = list_friendships(other_client)
    assert (request["status"], request["otherUser"]["handle"]) == ("pending", user.handle)


def test_request_notifies_its_recipient(user_client, other_user, topics_by_user_id):
    send_request(user_client, other_user)

    assert topics_by_user_id[other_user.id] == {Topic.FRIENDSHIPS}


def test_repeated_request_returns_the_first_one(user_client, other_user):
    first_response = send_request(user_client, other_user)

    second_response = send_request(user_client, other_user)

    assert second_response.json() == first_response.json()


def test_request_to_a_friend_keeps_the_friendship(user, user_client, other_user):
    FriendshipFactory(from_user=user, to_user=other_user)

    send_request(user_client, other_user)

    assert list_statuses(user_client) == ["accepted"]


def test_request_to_oneself_is_refused(user, user_client):
    assert send_request(user_client, user).status_code == 404


def test_request_to_an_inactive_user_is_refused(user_client):
    assert send_request(user_client, UserFactory(is_active=False)).status_code == 404


def test_request_to_an_unknown_id_is_refused(user_client):
    assert user_client.post("/friendships", {"toId": uuid.uuid4()}).status_code == 404


@pytest.mark.usefixtures("sent_request")
def test_crossed_requests_become_a_friendship(user, user_client, other_client):
    send_request(other_client, user)

    assert list_statuses(user_client) == ["accepted"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_crossed_requests_become_one_friendship():
    first_user, second_user = UserFactory.create_batch(2)
    barrier = Barrier(2)

    def send_after_barrier(sender, recipient):
        connection.ensure_connection()
        barrier.wait()
        try:
            send_friend_request(sender=sender, to_id=recipient.id)
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_after_barrier, [first_user, second_user], [second_user, first_user]))

    assert Friendship.objects.get().status == "accepted"


def test_accepting_makes_both_users_friends(user_client, other_client, sent_request):
    answer_request(other_client, sent_request.id, "accepted")

    assert list_statuses(user_client) == list_statuses(other_client) == ["accepted"]


def test_accepting_notifies_the_sender(user, other_client, sent_request, topics_by_user_id):
    answer_request(other_client, sent_request.id, "accepted")

    assert topics_by_user_id[user.id] == {Topic.FRIENDSHIPS, Topic.FRIEND_CONTENT}


@pytest.mark.parametrize("status", ["accepted", "declined"])
def test_repeated_answer_succeeds(other_client, sent_request, status):
    answer_request(other_client, sent_request.id, status)

    response = answer_request(other_client, sent_request.id, status)

    assert response.json()["status"] == status


def test_sender_cannot_accept_their_own_request(user_client, sent_request):
    assert answer_request(user_client, sent_request.id, "accepted").status_code == 404


def test_pending_is_not_an_answer(other_client, sent_request):
    assert answer_request(other_client, sent_request.id, "pending").status_code == 400


def test_cancelled_request_leaves_the_list_of_its_recipient(
    user_client, other_client, sent_request
):
    user_client.delete(f"/friendships/{sent_request.id}")

    assert list_friendships(other_client) == []


@pytest.mark.parametrize("user_field", ["from_user", "to_user"])
def test_either_friend_can_end_the_friendship(user, user_client, user_field):
    friendship = FriendshipFactory(**{user_field: user})

    user_client.delete(f"/friendships/{friendship.id}")

    assert not Friendship.objects.exists()


def test_removal_notifies_the_former_friend(user, user_client, other_user, topics_by_user_id):
    friendship = FriendshipFactory(from_user=user, to_user=other_user)

    user_client.delete(f"/friendships/{friendship.id}")

    assert topics_by_user_id[other_user.id] == {Topic.FRIENDSHIPS, Topic.FRIEND_CONTENT}


def test_list_omits_the_friendships_of_other_users(user_client):
    FriendshipFactory()

    assert list_friendships(user_client) == []


def test_list_omits_an_inactive_friend(user, user_client):
    FriendshipFactory(from_user=user, to_user__is_active=False)

    assert list_friendships(user_client) == []
