import pytest

from accounts.models import Visibility
from accounts.tests.helpers import (
    PASSWORD,
    build_session_client,
    log_in,
    request_magic_token,
    verify_magic_token,
)
from accounts.users import create_user
from friendships.tests.factories import FriendshipFactory
from lists.tests.factories import SaveFactory
from tags.tests.factories import TagFactory

# Save counts are corrected after the commit.
pytestmark = pytest.mark.django_db(transaction=True)

EMAIL = "margherita@example.com"


@pytest.fixture
def account():
    return create_user(email=EMAIL, password=PASSWORD, handle="margherita", is_email_verified=True)


def request_deletion(account):
    assert build_session_client(account).delete("/me").status_code == 204


def test_deletion_revokes_the_sessions_of_other_devices(account):
    tablet_client = build_session_client(account)

    request_deletion(account)

    assert tablet_client.get("/me").status_code == 401


def test_deleted_account_cannot_log_in(account):
    request_deletion(account)

    assert log_in(EMAIL, PASSWORD).json()["code"] == "invalid_credentials"


def test_deletion_revokes_unused_magic_links(account):
    token = request_magic_token(EMAIL)

    request_deletion(account)

    assert verify_magic_token(token).json()["code"] == "magic_link_expired"


def test_deletion_frees_the_address(account):
    request_deletion(account)

    new_user = verify_magic_token(request_magic_token(EMAIL)).json()["user"]
    assert new_user["id"] != str(account.id)


def test_deletion_frees_the_handle(account, user_client):
    request_deletion(account)

    assert user_client.patch("/me", {"handle": "margherita"}).status_code == 200


def test_deletion_hides_public_tags(account, user_client):
    tag = TagFactory(owner=account, visibility=Visibility.PUBLIC)

    request_deletion(account)

    assert user_client.get(f"/tags/{tag.id}").status_code == 404


def test_deleted_account_disappears_from_friendships(account, user, user_client):
    FriendshipFactory(from_user=account, to_user=user)

    request_deletion(account)

    assert user_client.get("/friendships").json()["results"] == []


def test_deletion_corrects_save_counts(account):
    tag = TagFactory(save_count=2)
    SaveFactory(tag=tag)
    SaveFactory(tag=tag, tag_list__owner=account)

    request_deletion(account)

    tag.refresh_from_db()
    assert tag.save_count == 1
