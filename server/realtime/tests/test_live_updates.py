from unittest.mock import AsyncMock, Mock

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from kombu.exceptions import OperationalError as BrokerError
from redis import ConnectionError as RedisConnectionError

from accounts.sessions import create_session_token
from friendships.tests.factories import FriendshipFactory
from realtime import consumers, notifications
from realtime.routing import websocket_application

pytestmark = pytest.mark.django_db(transaction=True)

TAG_VALUES = {"title": "Pizzeria Rossa", "lat": 45.47, "lng": 9.19}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(websocket_application, "/live")
    await communicator.connect()
    yield communicator
    await communicator.disconnect()


@pytest.fixture
async def user_socket(socket, user):
    await socket.send_json_to({"token": await database_sync_to_async(create_session_token)(user)})
    assert await socket.receive_json_from(timeout=10) == {"topic": "ready"}
    return socket


@pytest.fixture
def friend_client(create_client, user):
    return create_client(FriendshipFactory(from_user=user).to_user)


@database_sync_to_async
def create_tag(client, visibility):
    client.post("/tags", {**TAG_VALUES, "visibility": visibility})


async def test_own_write_notifies_the_other_devices(user_socket, user_client):
    await create_tag(user_client, "private")

    assert await user_socket.receive_json_from(timeout=10) == {"topic": "ownContent"}


async def test_shared_tag_notifies_friends(user_socket, friend_client):
    await create_tag(friend_client, "friends")

    assert await user_socket.receive_json_from(timeout=10) == {"topic": "friendContent"}


async def test_large_audience_is_notified_by_a_task(user_socket, friend_client, monkeypatch):
    monkeypatch.setattr(notifications, "MAX_INLINE_RECIPIENT_COUNT", 0)

    await create_tag(friend_client, "friends")

    assert await user_socket.receive_json_from(timeout=10) == {"topic": "friendContent"}


async def test_private_tag_does_not_notify_friends(user_socket, user_client, friend_client):
    await create_tag(friend_client, "private")
    await create_tag(user_client, "private")

    # Topics arrive in order, so a notification of the friend's tag would come first.
    assert await user_socket.receive_json_from(timeout=10) == {"topic": "ownContent"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "[]", "not JSON"])
async def test_invalid_first_message_closes_the_socket(socket, message):
    await socket.send_to(message)

    assert (await socket.receive_output(timeout=10))["code"] == consumers.INVALID_TOKEN_CLOSE_CODE


async def test_revoked_session_is_closed_instead_of_notified(user, user_socket, friend_client):
    await user.sessions.all().adelete()

    await create_tag(friend_client, "friends")

    assert (await user_socket.receive_output(timeout=10))[
        "code"
    ] == consumers.INVALID_TOKEN_CLOSE_CODE


async def test_socket_without_a_token_is_closed_after_the_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    socket = WebsocketCommunicator(websocket_application, "/live")
    await socket.connect()

    message = await socket.receive_output(timeout=10)
    await socket.disconnect()

    assert message["code"] == consumers.AUTHENTICATION_TIMEOUT_CLOSE_CODE


def test_write_succeeds_when_redis_is_down(user_client, monkeypatch):
    monkeypatch.setattr(
        get_channel_layer(), "group_send", AsyncMock(side_effect=RedisConnectionError)
    )

    assert user_client.post("/tags", TAG_VALUES).status_code == 201


def test_write_succeeds_when_the_task_broker_is_down(user_client, monkeypatch):
    monkeypatch.setattr(notifications, "MAX_INLINE_RECIPIENT_COUNT", 0)
    monkeypatch.setattr(
        notifications, "send_topic", Mock(apply_async=Mock(side_effect=BrokerError))
    )

    assert user_client.post("/tags", TAG_VALUES).status_code == 201
