from datetime import timedelta

import pytest
from django.db.models import F

from friendships.models import RequestCooldown
from friendships.tests.api_calls import (
    answer_request,
    list_friendships,
    list_statuses,
    send_request,
)


@pytest.fixture
def declined_request(user_client, other_user, other_client):
    """The response that `user` got for a request, which `other_user` has since declined."""
    request = send_request(user_client, other_user).json()
    answer_request(other_client, request["id"], "declined")
    return request


def advance_cooldown(day_count):
    RequestCooldown.objects.update(expires_at=F("expires_at") - timedelta(days=day_count))


@pytest.mark.usefixtures("declined_request")
def test_declined_request_leaves_the_list_of_its_recipient(other_client):
    assert list_friendships(other_client) == []


def test_declined_request_is_unchanged_for_its_sender(user_client, declined_request):
    assert list_friendships(user_client) == [declined_request]


def test_declining_does_not_notify_the_sender(
    user, user_client, other_user, other_client, topics_by_user_id
):
    request = send_request(user_client, other_user).json()
    topics_by_user_id.clear()

    answer_request(other_client, request["id"], "declined")

    assert user.id not in topics_by_user_id


def test_repeating_a_declined_request_returns_it_as_pending(
    user_client, other_user, declined_request
):
    response = send_request(user_client, other_user)

    assert (response.status_code, response.json()) == (201, declined_request)


def test_sender_can_cancel_a_declined_request(user_client, declined_request):
    user_client.delete(f"/friendships/{declined_request['id']}")

    assert list_friendships(user_client) == []


def test_new_request_during_the_cooldown_is_pending_for_its_sender(
    user_client, other_user, declined_request
):
    user_client.delete(f"/friendships/{declined_request['id']}")

    response = send_request(user_client, other_user)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


@pytest.mark.parametrize(("day_count", "expected_statuses"), [(29, []), (30, ["pending"])])
def test_new_request_reaches_the_recipient_only_after_30_days(
    user_client, other_user, other_client, declined_request, day_count, expected_statuses
):
    user_client.delete(f"/friendships/{declined_request['id']}")
    advance_cooldown(day_count)

    send_request(user_client, other_user)

    assert list_statuses(other_client) == expected_statuses


@pytest.mark.usefixtures("declined_request")
def test_blocking_and_unblocking_does_not_end_the_cooldown(user_client, other_user, other_client):
    user_client.post("/blocks", {"userId": other_user.id})
    user_client.delete(f"/blocks/{other_user.id}")

    send_request(user_client, other_user)

    assert list_friendships(other_client) == []


@pytest.mark.usefixtures("declined_request")
def test_request_from_the_user_who_declined_makes_a_friendship(user, user_client, other_client):
    send_request(other_client, user)

    assert list_statuses(user_client) == ["accepted"]


def test_cancelled_declined_request_is_not_accepted_by_a_later_request(
    user, user_client, other_client, declined_request
):
    user_client.delete(f"/friendships/{declined_request['id']}")

    send_request(other_client, user)

    assert list_statuses(user_client) == ["pending"]


def test_recipient_cannot_delete_a_request_instead_of_declining(
    user_client, other_user, other_client
):
    request = send_request(user_client, other_user).json()

    response = other_client.delete(f"/friendships/{request['id']}")

    assert response.status_code == 404
