from unittest.mock import Mock

import pytest
import redis
from django.core.cache import cache
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tests.helpers import NEW_PASSWORD, PASSWORD, build_session_client, log_in
from accounts.throttling import IdentityThrottle, fallback_cache
from config.settings.accounts import AUTH_THROTTLE_RATES

pytestmark = pytest.mark.django_db

THROTTLED_PATHS = ["/auth/login", "/auth/magic", "/auth/signup"]


@pytest.fixture(autouse=True)
def limit_every_scope_to_one_request(settings):
    settings.AUTH_THROTTLE_RATES = dict.fromkeys(AUTH_THROTTLE_RATES, "1/hour")
    cache.clear()
    fallback_cache.clear()


@pytest.fixture
def unavailable_redis(monkeypatch):
    monkeypatch.setattr(
        IdentityThrottle, "cache", Mock(get=Mock(side_effect=redis.ConnectionError))
    )


def post_credentials(path, *, email="first@example.com", client_ip="192.0.2.1"):
    return APIClient().post(path, {"email": email, "password": PASSWORD}, REMOTE_ADDR=client_ip)


@pytest.mark.parametrize("path", THROTTLED_PATHS)
def test_address_is_throttled_across_clients_and_spellings(path):
    post_credentials(path)

    response = post_credentials(path, email=" First@Example.com", client_ip="192.0.2.2")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


@pytest.mark.parametrize("path", THROTTLED_PATHS)
def test_client_is_throttled_across_addresses(path):
    post_credentials(path)

    response = post_credentials(path, email="second@example.com")

    assert response.status_code == 429


def test_throttled_client_does_not_exhaust_the_limit_of_an_address():
    post_credentials("/auth/magic")
    post_credentials("/auth/magic", email="second@example.com")

    response = post_credentials("/auth/magic", email="second@example.com", client_ip="192.0.2.2")

    assert response.status_code == 204


def test_requests_without_an_ip_address_do_not_share_a_limit():
    post_credentials("/auth/magic", client_ip=None)

    response = post_credentials("/auth/magic", email="second@example.com", client_ip=None)

    assert response.status_code == 204


def test_magic_link_remains_available_while_login_is_throttled():
    post_credentials("/auth/login")

    response = post_credentials("/auth/magic")

    assert response.status_code == 204


def test_password_change_is_throttled():
    client = build_session_client(UserFactory(password=PASSWORD))
    body = {"currentPassword": "another-password", "newPassword": NEW_PASSWORD}

    status_codes = [client.put("/me/password", body).status_code for _ in range(2)]

    assert status_codes == [400, 429]


def test_admin_login_is_throttled(client):
    staff_user = UserFactory(password=PASSWORD, is_staff=True)
    client.post("/admin/login/", {"username": staff_user.email, "password": "another-password"})

    response = client.post("/admin/login/", {"username": staff_user.email, "password": PASSWORD})

    assert "Too many attempts" in response.text


@pytest.mark.usefixtures("unavailable_redis")
def test_login_works_within_its_limit_while_redis_is_unavailable():
    user = UserFactory(password=PASSWORD)

    status_codes = [log_in(user.email, PASSWORD).status_code for _ in range(2)]

    assert status_codes == [200, 429]
