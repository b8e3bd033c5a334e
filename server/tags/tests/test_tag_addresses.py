import pytest

from geocoding.tests.factories import create_sample_places

BRERA = {"lat": 45.4815, "lng": 9.1876}
CHICAGO = {"lat": 41.85, "lng": -87.65}


@pytest.fixture(autouse=True)
def sample_places(db):
    create_sample_places()


def get_address_fields(response):
    return [response.json()[field_name] for field_name in ("address", "city", "country")]


def test_empty_address_is_filled_from_the_coordinates(user_client):
    response = user_client.post("/tags", {"title": "Mill", **BRERA})

    assert get_address_fields(response) == ["Brera, Milan, Italy", "Milan", "Italy"]


def test_moving_a_tag_updates_its_city_and_keeps_the_typed_address(user_client):
    tag = user_client.post("/tags", {"title": "Mill", "address": "Old Mill", **BRERA}).json()

    response = user_client.patch(f"/tags/{tag['id']}", CHICAGO)

    assert get_address_fields(response) == ["Old Mill", "Chicago", "United States"]


def test_moving_a_tag_replaces_an_address_that_was_filled_in(user_client):
    tag = user_client.post("/tags", {"title": "Mill", **BRERA}).json()

    response = user_client.patch(f"/tags/{tag['id']}", CHICAGO)

    assert response.json()["address"].startswith("Chicago")
