import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(db):
    """A client without credentials."""
    return APIClient()


@pytest.fixture
def create_client(db):
    """A function that returns a client authenticated as its argument."""

    def create_authenticated_client(user):
        client = APIClient()
        client.force_authenticate(user)
        return client

    return create_authenticated_client


@pytest.fixture
def user_client(create_client, user):
    """A client that is authenticated as the `user` fixture."""
    return create_client(user)
