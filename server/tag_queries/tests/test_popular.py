import random
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from common.geometry import Bbox
from tag_queries.tests.helpers import (
    MILAN_BBOX,
    bulk_create_tags,
    create_friend,
    create_public_tag,
    fetch_all_ids,
    get_titles,
)
from tags.tests.factories import TagFactory


def generate_tag_fields(generator, max_save_count):
    return {
        "lat": generator.uniform(-90, 90),
        "lng": generator.uniform(-180, 180),
        "rating": generator.choice([None, 1, 2, 3, 4, 5]),
        "save_count": generator.randint(0, max_save_count),
        "updated_at": timezone.now() - timedelta(days=generator.randrange(400), hours=12),
        "visibility": generator.choice(Visibility.values),
    }


def generate_bbox(generator):
    min_lat, max_lat = sorted(generator.uniform(-90, 90) for _ in range(2))
    return Bbox(generator.uniform(-180, 180), min_lat, generator.uniform(-180, 180), max_lat)


def compute_score(tag):
    freshness = 1 if timezone.now() - tag.updated_at <= timedelta(days=90) else 0.5
    return (tag.save_count * 2 + (tag.rating or 0)) * freshness


def find_popular_ids_by_brute_force(tags, bbox):
    candidates = [
        tag
        for tag in tags
        for part in bbox.split_at_antimeridian()
        if part.min_lng <= tag.lng <= part.max_lng and part.min_lat <= tag.lat <= part.max_lat
        if tag.visibility == Visibility.PUBLIC
    ]
    candidates.sort(key=lambda tag: (-compute_score(tag), tag.id))
    return [str(tag.id) for tag in candidates[:50]]


@pytest.mark.parametrize(
    ("age", "expected_titles"),
    [
        (timedelta(days=89, hours=23), ["Ten points", "Six points"]),
        (timedelta(days=90, hours=1), ["Six points", "Ten points"]),
    ],
)
def test_score_is_halved_after_90_days(user_client, age, expected_titles):
    create_public_tag(title="Ten points", save_count=3, rating=4, updated_at=timezone.now() - age)
    create_public_tag(title="Six points", save_count=3)

    response = user_client.get("/tags/popular", {"bbox": MILAN_BBOX})

    assert get_titles(response) == expected_titles


def test_readable_tags_that_are_not_public_do_not_count(user, user_client):
    create_public_tag(title="Public")
    TagFactory(owner=user, visibility=Visibility.PRIVATE)
    TagFactory(owner=create_friend(user), visibility=Visibility.FRIENDS)

    response = user_client.get("/tags/popular", {"bbox": MILAN_BBOX})

    assert get_titles(response) == ["Public"]


@pytest.mark.parametrize("max_save_count", [0, 3, 200])
def test_top_50_equals_a_brute_force_computation(user_client, max_save_count):
    generator = random.Random(max_save_count)
    field_sets = [generate_tag_fields(generator, max_save_count) for _ in range(2_000)]
    tags = bulk_create_tags(UserFactory(), field_sets)
    bboxes = [generate_bbox(generator) for _ in range(25)]

    id_lists = [
        fetch_all_ids(user_client, "/tags/popular", {"bbox": ",".join(map(str, bbox))})
        for bbox in bboxes
    ]

    assert id_lists == [find_popular_ids_by_brute_force(tags, bbox) for bbox in bboxes]
