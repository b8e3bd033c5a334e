import pytest

from geocoding.tests.factories import create_sample_places


def test_search_returns_the_label_and_area_of_a_place(user_client):
    create_sample_places()

    response = user_client.get("/geo/search", {"q": "Milan"})

    assert response.json()["results"] == [
        {
            "label": "Milan, Lombardy, Italy",
            "bbox": pytest.approx([9.06, 45.37, 9.32, 45.55], abs=0.01),
            "center": {"lat": 45.4642, "lng": 9.19},
            "placeType": "town",
            "countryCode": "IT",
            "isExactMatch": True,
        }
    ]


def test_search_ranks_by_the_given_position(user_client):
    create_sample_places()

    response = user_client.get("/geo/search", {"q": "Paris", "lat": 33.6, "lng": -95.5})

    assert [place["countryCode"] for place in response.json()["results"]] == ["US", "FR"]


def test_reverse_returns_neighbourhood_city_and_country(user_client):
    create_sample_places()

    response = user_client.get("/geo/reverse", {"lat": 45.4815, "lng": 9.1876})

    assert response.json() == {
        "address": "Brera, Milan, Italy",
        "city": "Milan",
        "country": "Italy",
        "countryCode": "IT",
    }


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/geo/search", {}),
        ("/geo/search", {"q": "a" * 201}),
        ("/geo/search", {"q": "Mi\0lan"}),
        ("/geo/search", {"q": "Milan", "lat": 45}),
        ("/geo/search", {"q": "Milan", "lat": "NaN", "lng": 9}),
        ("/geo/reverse", {"lat": 45}),
        ("/geo/reverse", {"lat": 91, "lng": 9}),
        ("/geo/reverse", {"lat": 45, "lng": "NaN"}),
    ],
)
def test_invalid_parameters_are_refused(user_client, path, parameters):
    assert user_client.get(path, parameters).status_code == 400


@pytest.mark.parametrize("path", ["/geo/search?q=Milan", "/geo/reverse?lat=45&lng=9"])
def test_geocoding_requires_authentication(api_client, path):
    assert api_client.get(path).status_code == 401
