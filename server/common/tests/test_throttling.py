from unittest.mock import Mock

import pytest
from redis import ConnectionError as RedisConnectionError

from accounts.tests.factories import UserFactory
from common import throttling


@pytest.fixture(autouse=True)
def exhausted_write_limit(settings, user_client, monkeypatch):
    monkeypatch.setattr(throttling, "time", Mock(time=lambda: 0))
    settings.MAX_WRITES_PER_HOUR = 1
    user_client.post("/lists", {"name": "First"})


def test_write_above_the_limit_gets_429(user_client):
    assert user_client.post("/lists", {"name": "Second"}).status_code == 429


def test_reads_are_not_limited(user_client):
    assert user_client.get("/lists").status_code == 200


def test_limit_applies_per_user(create_client):
    assert create_client(UserFactory()).post("/lists", {"name": "First"}).status_code == 201


def test_write_succeeds_when_redis_is_down(user_client, monkeypatch):
    monkeypatch.setattr(throttling, "cache", Mock(add=Mock(side_effect=RedisConnectionError)))

    assert user_client.post("/lists", {"name": "Second"}).status_code == 201
