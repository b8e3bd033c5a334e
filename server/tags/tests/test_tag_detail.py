import uuid

from accounts.models import Visibility
from tags.tests.factories import TagFactory


def test_public_tag_shows_only_the_summary_of_its_owner(user_client):
    tag = TagFactory(visibility=Visibility.PUBLIC)

    response = user_client.get(f"/tags/{tag.id}")

    assert set(response.json()["owner"]) == {"id", "handle", "displayName", "avatarUrl"}


def test_hidden_tag_gets_the_same_response_as_an_absent_tag(user_client):
    tag = TagFactory(visibility=Visibility.PRIVATE)

    hidden_response = user_client.get(f"/tags/{tag.id}")
    absent_response = user_client.get(f"/tags/{uuid.uuid4()}")

    assert (hidden_response.status_code, hidden_response.json()) == (404, absent_response.json())
