from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from tag_queries.feed import FEED_PAGE_SIZE
from tag_queries.tests.helpers import (
    MILAN_POSITION,
    bulk_create_tags,
    create_friend,
    create_public_tag,
    fetch_all_ids,
    get_titles,
)
from tags.tests.factories import TagFactory


@pytest.fixture
def owners(user):
    """The viewer, a friend and a stranger, each with one tag of each visibility."""
    owners = {"own": user, "friend": create_friend(user), "stranger": UserFactory()}
    for relationship, owner in owners.items():
        for visibility in Visibility.values:
            TagFactory(owner=owner, visibility=visibility, title=f"{relationship} {visibility}")
    return owners


@pytest.mark.parametrize(
    ("segment", "expected_titles"),
    [
        ("mine", {"own public", "own friends", "own private"}),
        ("friends", {"friend public", "friend friends"}),
        ("nearby", {"own public", "friend public", "stranger public"}),
    ],
)
def test_segment_selects_its_tags(user_client, owners, segment, expected_titles):
    response = user_client.get("/tags/feed", {"segment": segment, **MILAN_POSITION})

    assert set(get_titles(response)) == expected_titles


@pytest.mark.parametrize(
    ("relationship", "expected_titles"),
    [("friend", {"friend public", "friend friends"}), ("stranger", {"stranger public"})],
)
def test_owner_feed_holds_the_readable_tags(user_client, owners, relationship, expected_titles):
    response = user_client.get("/tags/feed", {"ownerId": owners[relationship].id})

    assert set(get_titles(response)) == expected_titles


def test_nearby_segment_ends_at_25_km(user_client):
    create_public_tag(title="24.9 km", lat=0, lng=-179.876)
    create_public_tag(title="25.1 km", lat=0, lng=-179.874)
    create_public_tag(title="28 km, diagonally", lat=0.18, lng=179.72)

    response = user_client.get("/tags/feed", {"segment": "nearby", "lat": 0, "lng": 179.9})

    assert get_titles(response) == ["24.9 km"]


@pytest.mark.parametrize("segment", ["friends", "nearby"])
def test_pages_list_each_tag_once_from_newest_to_oldest(user, user_client, segment):
    creation_times = [timezone.now() - timedelta(days=index) for index in range(7)] * 7
    tags = bulk_create_tags(create_friend(user), [{"created_at": time} for time in creation_times])

    tag_ids = fetch_all_ids(user_client, "/tags/feed", {"segment": segment, **MILAN_POSITION})

    tags.sort(key=lambda tag: (tag.created_at, tag.id), reverse=True)
    assert tag_ids == [str(tag.id) for tag in tags]


def test_new_tag_does_not_shift_the_next_page(user, user_client):
    TagFactory(owner=user, title="Oldest")
    bulk_create_tags(user, [{}] * FEED_PAGE_SIZE)
    cursor = user_client.get("/tags/feed", {"segment": "mine"}).json()["nextCursor"]
    TagFactory(owner=user)

    response = user_client.get("/tags/feed", {"segment": "mine", "cursor": cursor})

    assert get_titles(response) == ["Oldest"]


@pytest.mark.parametrize(
    ("query", "missing_name"), [({}, "segment"), ({"segment": "nearby", "lat": 45}, "lng")]
)
def test_missing_parameter_is_named(user_client, query, missing_name):
    response = user_client.get("/tags/feed", query)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [missing_name])
