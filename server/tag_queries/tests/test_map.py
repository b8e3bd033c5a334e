import pytest

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from tag_queries.map_tags import MAX_TIER_TAG_COUNT
from tag_queries.tests.helpers import (
    MILAN_BBOX,
    WORLD_BBOX,
    bulk_create_tags,
    create_friend,
    create_public_tag,
    get_titles,
)
from tags.tests.factories import TagFactory


@pytest.fixture(params=["own", "friend", "stranger"])
def tier_owner(request, user):
    return {"own": user, "friend": create_friend(user), "stranger": UserFactory()}[request.param]


def exceed_tier_limit(owner, **fields):
    bulk_create_tags(owner, [{"title": "Dense", **fields}] * (MAX_TIER_TAG_COUNT + 1))


def test_tier_at_its_limit_is_complete(user_client, tier_owner):
    bulk_create_tags(tier_owner, [{}] * MAX_TIER_TAG_COUNT)

    page = user_client.get("/tags", {"bbox": WORLD_BBOX}).json()

    assert (len(page["results"]), page["isTruncated"]) == (MAX_TIER_TAG_COUNT, False)


def test_tier_over_its_limit_is_truncated(user_client, tier_owner):
    exceed_tier_limit(tier_owner)

    page = user_client.get("/tags", {"bbox": WORLD_BBOX}).json()

    assert page["isTruncated"] is True


def test_two_tags_at_the_same_coordinates_are_both_returned(user_client):
    create_public_tag(title="First")
    create_public_tag(title="Second")

    response = user_client.get("/tags", {"bbox": MILAN_BBOX})

    assert set(get_titles(response)) == {"First", "Second"}


def test_dense_city_does_not_displace_remote_tags(user_client, tier_owner):
    remote_field_sets = [
        {"title": f"{lat},{lng}", "lat": lat, "lng": lng}
        for lat in (-90, -45, 0, 90)
        for lng in range(-180, 181, 45)
    ]
    bulk_create_tags(tier_owner, remote_field_sets)
    exceed_tier_limit(tier_owner)

    response = user_client.get("/tags", {"bbox": WORLD_BBOX})

    expected_titles = ["Dense", *(fields["title"] for fields in remote_field_sets)]
    assert sorted(get_titles(response)) == sorted(expected_titles)


def test_sample_of_evenly_spread_tags_covers_the_viewport(user_client, tier_owner):
    offsets = [index / 10 + 0.05 for index in range(40)]
    bulk_create_tags(tier_owner, [{"lat": lat, "lng": lng} for lat in offsets for lng in offsets])

    pins = user_client.get("/tags", {"bbox": "0,0,4,4"}).json()["results"]

    assert len(pins) <= MAX_TIER_TAG_COUNT
    assert len({(int(pin["lat"]), int(pin["lng"])) for pin in pins}) == 16


def test_sample_covers_both_sides_of_the_antimeridian(user_client, tier_owner):
    exceed_tier_limit(tier_owner, lat=-17, lng=179.9)
    create_public_tag(owner=tier_owner, title="West", lat=-17, lng=-179.9)

    response = user_client.get("/tags", {"bbox": "179,-18,-179,-16"})

    assert set(get_titles(response)) == {"Dense", "West"}


def test_sample_stays_inside_the_viewport(user_client, tier_owner):
    exceed_tier_limit(tier_owner)
    create_public_tag(owner=tier_owner, title="Outside", lat=45.5, lng=9.40001)

    response = user_client.get("/tags", {"bbox": MILAN_BBOX})

    assert get_titles(response) == ["Dense"]


def test_filters_apply_before_sampling(user_client, tier_owner):
    exceed_tier_limit(tier_owner, title="Restaurant", category="restaurant")
    exceed_tier_limit(tier_owner, title="Place", category="place")

    response = user_client.get("/tags", {"bbox": WORLD_BBOX, "category": "restaurant"})

    assert get_titles(response) == ["Restaurant"]


def test_strangers_do_not_displace_own_and_friend_tags(user, user_client):
    TagFactory(title="Own", owner=user)
    TagFactory(title="Friend", owner=create_friend(user), visibility=Visibility.FRIENDS)
    exceed_tier_limit(UserFactory())

    response = user_client.get("/tags", {"bbox": WORLD_BBOX})

    assert set(get_titles(response)) == {"Own", "Friend", "Dense"}
