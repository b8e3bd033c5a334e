"""Tests against the whole place table, which is loaded once for this module."""

import pytest
from django.db import transaction

from common.geometry import Coordinates
from geocoding.forward import search_places
from geocoding.loading import load_places
from geocoding.models import Place, PlaceName
from geocoding.name_keys import build_name_key, split_name_words
from geocoding.reverse import find_addresses

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("bundled_places")]


@pytest.fixture(scope="module")
def bundled_places(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        load_places()
        yield
        transaction.set_rollback(True)


def find_place(query):
    return search_places(query=query)[0].place


def contains_position(bbox, lat, lng):
    return any(
        part.min_lng <= lng <= part.max_lng and part.min_lat <= lat <= part.max_lat
        for part in bbox.split_at_antimeridian()
    )


def test_table_has_more_than_200000_places():
    assert Place.objects.count() > 200_000


def test_bundled_keys_match_the_current_folding_rules():
    sample_towns = Place.objects.filter(id__in=range(1, 260_000, 100), place_type="town")

    stored_keys = PlaceName.objects.filter(place__in=sample_towns).values_list("key", flat=True)

    assert set(stored_keys) >= {
        build_name_key(split_name_words(town.name)) for town in sample_towns
    }


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Athens", "Athens, Attica, Greece"),
        ("Athens, GA", "Athens, Georgia, United States"),
        ("Paris, TX", "Paris, Texas, United States"),
        ("milano italia", "Milan, Lombardy, Italy"),
        ("Roma", "Rome, Lazio, Italy"),
        ("Soho, London", "Soho, London, United Kingdom"),
        ("New York", "New York City, New York, United States"),
        ("Washington state", "Washington, United States"),
        ("Washington, D.C.", "Washington, District of Columbia, United States"),
        ("Île-de-France", "Île-de-France, France"),
        ("usa", "United States"),
        ("the UK", "United Kingdom"),
        ("京都市", "Kyoto, Japan"),
        ("Lodnon", "London, England, United Kingdom"),
    ],
)
def test_query_finds_the_expected_place_first(query, expected_label):
    assert find_place(query).label == expected_label


@pytest.mark.parametrize("query", ["the Wall", "the park", "the city", "the rain", "garlic sauce"])
def test_ordinary_words_match_no_place(query):
    assert search_places(query=query) == []


@pytest.mark.parametrize(
    ("query", "position", "is_expected_inside"),
    [
        pytest.param("United States", (41.88, -87.63), True, id="Chicago"),
        pytest.param("United States", (40.42, -3.7), False, id="Madrid"),
        pytest.param("France", (41.92, 8.74), True, id="Ajaccio"),
        pytest.param("France", (30.04, 31.24), False, id="Cairo"),
        pytest.param("Russia", (64.42, -173.23), True, id="Provideniya"),
        pytest.param("Russia", (51.51, -0.13), False, id="London"),
    ],
)
def test_country_bbox_covers_its_main_territory_only(query, position, is_expected_inside):
    assert contains_position(find_place(query).bbox, *position) is is_expected_inside


@pytest.mark.parametrize(
    ("position", "expected_address"),
    [
        ((45.472, 9.188), "Brera, Milan, Italy"),
        ((40.7081, -73.9571), "Williamsburg, New York City, United States"),
        ((42.01, -87.67), "Rogers Park, Chicago, United States"),
    ],
)
def test_address_names_the_neighbourhood_and_its_city(position, expected_address):
    [address] = find_addresses([Coordinates(*position)])

    assert address.address == expected_address


def test_ontario_bank_of_the_detroit_river_is_in_canada():
    [address] = find_addresses([Coordinates(42.21, -83.09)])

    assert address.country == "Canada"
