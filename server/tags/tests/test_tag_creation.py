from datetime import datetime
from uuid import uuid4

import pytest
from django.db import DataError, IntegrityError
from django.utils import timezone

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from tags.models import Tag
from tags.tests.factories import TagFactory

REQUIRED_VALUES = {"title": "Pizzeria Rossa", "lat": 45.4719, "lng": 9.1879}


def test_created_tag_has_the_given_values(user_client):
    values = {
        **REQUIRED_VALUES,
        "id": str(uuid4()),
        "address": "Via Solferino 12",
        "category": "restaurant",
        "subcategory": "italian",
        "labels": ["pizza"],
        "rating": 5,
        "note": "Ask for the table by the oven.",
        "visibility": "friends",
        "visitStatus": "planned",
        "createdAt": "2025-05-01T10:00:00Z",
        "updatedAt": "2025-05-02T10:00:00Z",
    }

    user_client.post("/tags", values)

    assert user_client.get(f"/tags/{values['id']}").json().items() >= values.items()


def test_visibility_defaults_to_the_setting_of_the_owner(create_client):
    client = create_client(UserFactory(default_visibility=Visibility.FRIENDS))

    response = client.post("/tags", REQUIRED_VALUES)

    assert response.json()["visibility"] == "friends"


def test_repeated_create_returns_the_stored_tag_unchanged(user_client):
    values = {**REQUIRED_VALUES, "id": uuid4()}
    first_response = user_client.post("/tags", values)

    second_response = user_client.post("/tags", {**values, "title": "Another title"})

    assert second_response.json() == first_response.json()
    assert Tag.objects.count() == 1


def test_id_of_another_users_tag_is_refused(user_client):
    response = user_client.post("/tags", {**REQUIRED_VALUES, "id": TagFactory().id})

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_labels_are_lowercased_and_deduplicated(user_client):
    response = user_client.post("/tags", {**REQUIRED_VALUES, "labels": ["Wine", " wine ", "BAR"]})

    assert response.json()["labels"] == ["wine", "bar"]


@pytest.mark.parametrize("title", ["🍕" * 80, "e\u0301" * 80, f"  {'a' * 80}  "])
def test_title_length_counts_code_points_after_normalization(user_client, title):
    response = user_client.post("/tags", {**REQUIRED_VALUES, "title": title})

    assert len(response.json()["title"]) == 80


def test_subcategory_implies_its_category(user_client):
    response = user_client.post("/tags", {**REQUIRED_VALUES, "subcategory": "castle"})

    assert response.json()["category"] == "historical"


def test_future_time_is_capped_at_the_server_time(user_client):
    response = user_client.post("/tags", {**REQUIRED_VALUES, "updatedAt": "2999-01-01T00:00:00Z"})

    assert datetime.fromisoformat(response.json()["updatedAt"]) <= timezone.now()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "   "),
        ("title", "a" * 81),
        ("title", "a\x00b"),
        ("lat", 90.01),
        ("lat", "NaN"),
        ("lng", -180.01),
        ("note", "a" * 1001),
        ("rating", 0),
        ("rating", 6),
        ("labels", [""]),
        ("labels", ["a" * 25]),
        ("labels", ["İ" * 24]),
        ("labels", list("abcdefghijk")),
        ("category", "shop"),
        ("subcategory", "unknown"),
        ("subcategory", "italian"),
        ("visibility", "everyone"),
        ("visitStatus", "maybe"),
        ("photoIds", [uuid4() for _ in range(6)]),
    ],
    ids=lambda value: str(value)[:12] if isinstance(value, str) else None,
)
def test_invalid_value_is_reported_under_its_field(user_client, field_name, value):
    response = user_client.post(
        "/tags", {**REQUIRED_VALUES, "category": "place", field_name: value}
    )

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field_name])


@pytest.mark.parametrize(
    "values",
    [
        {"title": ""},
        {"title": "a" * 81},
        {"lat": 91},
        {"lng": float("nan")},
        {"rating": 6},
        {"labels": list("abcdefghijk")},
        {"category": "shop"},
        {"visibility": "everyone"},
        {"visit_status": "maybe"},
    ],
)
def test_database_refuses_an_invalid_value(db, values):
    TagFactory()

    with pytest.raises((DataError, IntegrityError)):
        Tag.objects.update(**values)
