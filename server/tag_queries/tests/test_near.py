import math
import random

import pytest

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from common.geometry import (
    EARTH_RADIUS_METERS,
    Coordinates,
    build_circle_bbox,
    compute_distance_meters,
)
from tag_queries.tests.helpers import bulk_create_tags, fetch_all_ids, get_titles

ORIGIN_QUERY = {"lat": 0, "lng": 0}


def create_tags_at_distance(distance_meters, tag_count=1, **fields):
    position = {"lat": math.degrees(distance_meters / EARTH_RADIUS_METERS), "lng": 0}
    field_set = {"title": f"{distance_meters} m", **position, **fields}
    bulk_create_tags(UserFactory(), [field_set] * tag_count)


def generate_position_near(generator, center, radius_meters):
    bbox = generator.choice(build_circle_bbox(center, radius_meters).split_at_antimeridian())
    return {
        "lat": generator.uniform(bbox.min_lat, bbox.max_lat),
        "lng": generator.uniform(bbox.min_lng, bbox.max_lng),
    }


def find_near_ids_by_brute_force(tags, center):
    sort_keys = sorted(
        (compute_distance_meters(center, Coordinates(tag.lat, tag.lng)), str(tag.id))
        for tag in tags
        if tag.visibility == Visibility.PUBLIC
    )
    radius_meters = 5_000 if sum(distance <= 5_000 for distance, _ in sort_keys) >= 5 else 25_000
    return [tag_id for distance, tag_id in sort_keys if distance <= radius_meters]


def test_five_tags_keep_the_radius_at_5_km(user_client):
    create_tags_at_distance(4_999, tag_count=5)
    create_tags_at_distance(5_001)

    response = user_client.get("/tags/near", ORIGIN_QUERY)

    assert get_titles(response) == ["4999 m"] * 5
    assert response.json()["radiusMeters"] == 5_000


def test_four_tags_widen_the_radius_to_25_km(user_client):
    create_tags_at_distance(4_999, tag_count=4)
    create_tags_at_distance(24_999)
    create_tags_at_distance(25_001)

    response = user_client.get("/tags/near", ORIGIN_QUERY)

    assert get_titles(response) == ["4999 m"] * 4 + ["24999 m"]
    assert response.json()["radiusMeters"] == 25_000


def test_filters_apply_before_widening(user_client):
    create_tags_at_distance(100, tag_count=5, category="place")
    create_tags_at_distance(20_000, category="restaurant")

    response = user_client.get("/tags/near", ORIGIN_QUERY | {"category": "restaurant"})

    assert get_titles(response) == ["20000 m"]


@pytest.mark.parametrize("spread_meters", [300, 2_000, 8_000, 60_000])
@pytest.mark.parametrize(
    "center",
    [
        pytest.param(Coordinates(45.46, 9.19), id="city"),
        pytest.param(Coordinates(-17, 179.999), id="west of the antimeridian"),
        pytest.param(Coordinates(65, -180), id="on the antimeridian"),
        pytest.param(Coordinates(89.99, 30), id="near the north pole"),
        pytest.param(Coordinates(-90, 0), id="on the south pole"),
    ],
)
def test_pages_equal_a_brute_force_computation(user_client, center, spread_meters):
    generator = random.Random(spread_meters)
    # Tags share positions, so that equal distances occur at page boundaries.
    positions = [generate_position_near(generator, center, spread_meters) for _ in range(120)]
    field_sets = [
        generator.choice(positions) | {"visibility": generator.choice(Visibility.values)}
        for _ in range(500)
    ]
    tags = bulk_create_tags(UserFactory(), field_sets)

    tag_ids = fetch_all_ids(user_client, "/tags/near", center._asdict())

    assert tag_ids == find_near_ids_by_brute_force(tags, center) != []
