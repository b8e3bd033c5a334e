from datetime import UTC, datetime, timedelta

import pytest

from accounts.models import Visibility
from tags.tests.factories import TagFactory

CREATION_TIME = datetime(2025, 5, 1, tzinfo=UTC)
EARLIER_EDIT_TIME = CREATION_TIME + timedelta(hours=1)
LATER_EDIT_TIME = CREATION_TIME + timedelta(hours=2)


@pytest.fixture
def tag_url(user):
    tag = TagFactory(
        owner=user,
        title="Original",
        category="restaurant",
        subcategory="italian",
        visibility=Visibility.PUBLIC,
        updated_at=CREATION_TIME,
    )
    return f"/tags/{tag.id}"


def test_later_edit_wins_when_it_arrives_last(user_client, tag_url):
    user_client.patch(tag_url, {"title": "Earlier", "updatedAt": EARLIER_EDIT_TIME})

    response = user_client.patch(tag_url, {"title": "Later", "updatedAt": LATER_EDIT_TIME})

    assert response.json()["title"] == "Later"


def test_later_edit_wins_when_it_arrives_first(user_client, tag_url):
    user_client.patch(tag_url, {"title": "Later", "updatedAt": LATER_EDIT_TIME})

    response = user_client.patch(tag_url, {"title": "Earlier", "updatedAt": EARLIER_EDIT_TIME})

    assert response.json()["title"] == "Later"


def test_edits_of_different_fields_both_apply(user_client, tag_url):
    user_client.patch(tag_url, {"visibility": "private", "updatedAt": LATER_EDIT_TIME})

    tag = user_client.patch(tag_url, {"note": "New note", "updatedAt": EARLIER_EDIT_TIME}).json()

    assert (tag["visibility"], tag["note"]) == ("private", "New note")


def test_edit_from_before_the_creation_is_ignored(user_client, tag_url):
    stale_time = CREATION_TIME - timedelta(seconds=1)

    response = user_client.patch(tag_url, {"title": "Stale", "updatedAt": stale_time})

    assert response.json()["title"] == "Original"


def test_updated_at_never_decreases(user_client, tag_url):
    user_client.patch(tag_url, {"title": "Later", "updatedAt": LATER_EDIT_TIME})

    response = user_client.patch(tag_url, {"note": "Earlier", "updatedAt": EARLIER_EDIT_TIME})

    assert datetime.fromisoformat(response.json()["updatedAt"]) == LATER_EDIT_TIME


def test_edit_from_a_fast_clock_does_not_block_later_edits(user_client, tag_url):
    user_client.patch(tag_url, {"title": "Future", "updatedAt": "2999-01-01T00:00:00Z"})

    response = user_client.patch(tag_url, {"title": "Present"})

    assert response.json()["title"] == "Present"


def test_new_category_clears_the_subcategory(user_client, tag_url):
    response = user_client.patch(tag_url, {"category": "place"})

    assert response.json()["subcategory"] is None


def test_lat_without_lng_is_refused(user_client, tag_url):
    response = user_client.patch(tag_url, {"lat": 10})

    assert response.status_code == 400
