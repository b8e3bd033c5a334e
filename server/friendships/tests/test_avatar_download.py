import pytest

from accounts.avatars import replace_avatar
from accounts.models import User
from accounts.tests.factories import UserFactory
from common.tests.images import build_image_file
from friendships.models import Block


@pytest.fixture
def avatar_owner(db):
    return replace_avatar(user=UserFactory(), file=build_image_file())


def test_signed_in_stranger_gets_the_avatar(user_client, avatar_owner):
    response = user_client.get(avatar_owner.avatar_url)

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_download_requires_a_session(api_client, avatar_owner):
    response = api_client.get(avatar_owner.avatar_url)

    assert response.status_code == 401


def test_avatar_is_hidden_from_a_user_whom_its_owner_blocked(user, user_client, avatar_owner):
    Block.objects.create(blocker=avatar_owner, blocked_user=user)

    response = user_client.get(avatar_owner.avatar_url)

    assert response.status_code == 404


def test_blocker_still_gets_the_avatar(user, user_client, avatar_owner):
    Block.objects.create(blocker=user, blocked_user=avatar_owner)

    response = user_client.get(avatar_owner.avatar_url)

    assert response.status_code == 200


def test_avatar_of_an_inactive_user_is_hidden(user_client, avatar_owner):
    User.objects.filter(id=avatar_owner.id).update(is_active=False)

    response = user_client.get(avatar_owner.avatar_url)

    assert response.status_code == 404


def test_previous_url_does_not_serve_the_new_avatar(user_client, avatar_owner):
    previous_url = avatar_owner.avatar_url
    replace_avatar(user=avatar_owner, file=build_image_file())

    response = user_client.get(previous_url)

    assert response.status_code == 404
