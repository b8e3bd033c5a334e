import pytest
from rest_framework.test import APIClient

from accounts.sessions import create_session_token


@pytest.fixture
def create_client(db):
    """Overrides the root fixture with real tokens, so that each request loads its user."""

    def create_token_client(user):
        return APIClient(headers={"Authorization": f"Bearer {create_session_token(user)}"})

    return create_token_client
