import pytest

from common.geometry import Coordinates
from geocoding.candidates import MAX_CANDIDATE_COUNT
from geocoding.forward import search_places
from geocoding.models import Place
from geocoding.tests.factories import create_place, create_sample_places

MILAN_CENTER = Coordinates(45.4642, 9.19)


@pytest.fixture(autouse=True)
def italy(db):
    create_sample_places()
    return Place.objects.get(name="Italy")


def find_labels(query, bias=None):
    return [match.place.label for match in search_places(query=query, bias=bias)]


@pytest.mark.parametrize("query", ["MILAN", "  milan ", "Milano", "Milàn", "Милан", "ミラノ"])
def test_any_name_matches_in_any_letter_case(query):
    assert find_labels(query) == ["Milan, Lombardy, Italy"]


@pytest.mark.parametrize(
    "query", ["Paris, TX", "paris texas", "Paris, United States", "Paris, Texas, US"]
)
def test_qualifiers_select_among_places_with_one_name(query):
    assert find_labels(query) == ["Paris, Texas, United States"]


@pytest.mark.parametrize("query", ["Paris, Tex", "Paris, Txeas", "Pari, Texas", "Prais, TX"])
def test_name_or_qualifier_can_be_unfinished_or_misspelled(query):
    assert find_labels(query) == ["Paris, Texas, United States"]


def test_qualifier_that_does_not_contain_the_place_matches_nothing():
    assert find_labels("Chicago, Italy") == []


def test_label_of_a_result_finds_that_result():
    assert find_labels("Brera, Milan, Lombardy, Italy") == ["Brera, Milan, Lombardy, Italy"]


def test_exact_name_ranks_before_a_larger_place_with_that_prefix():
    create_place("Romania", (46, 25), code="RO", population=1_000_000_000)

    assert find_labels("Roma") == ["Rome, Italy", "Romania"]


@pytest.mark.parametrize("query", ["Chic", "Chicgo", "Hcicago", "Chiccagoo"])
def test_prefix_or_typo_is_an_inexact_match(query):
    [match] = search_places(query=query)

    assert (match.place.name, match.is_exact_match) == ("Chicago", False)


@pytest.mark.parametrize("query", ["Rme", "Mlina", "?!", "Milan " * 13])
def test_text_beyond_the_edit_limit_matches_nothing(query):
    assert find_labels(query) == []


@pytest.mark.parametrize(
    ("query", "bias", "expected_labels"),
    [
        ("Nseso", None, []),
        ("Nseso", MILAN_CENTER, ["Nesso, Italy"]),
        ("Nseso, Italy", None, ["Nesso, Italy"]),
    ],
)
def test_typo_matches_a_village_only_nearby_or_with_a_qualifier(
    italy, query, bias, expected_labels
):
    create_place("Nesso", (45.91, 9.16), parent=italy, population=1_000)

    assert find_labels(query, bias) == expected_labels


@pytest.mark.parametrize("query", ["St Vincent", "st. vincent", "Saint-Vincent"])
def test_abbreviation_matches_the_full_word(italy, query):
    create_place("Saint-Vincent", (45.75, 7.65), parent=italy)

    assert find_labels(query) == ["Saint-Vincent, Italy"]


@pytest.mark.parametrize(
    ("query", "expected_labels"), [("TX", ["Texas, United States"]), ("tx", [])]
)
def test_code_alone_matches_only_in_capitals(query, expected_labels):
    assert find_labels(query) == expected_labels


@pytest.mark.parametrize("query", ["Texas state", "the state of Texas", "State of Texas, US"])
def test_administrative_title_is_ignored(query):
    assert find_labels(query) == ["Texas, United States"]


def test_typo_of_a_city_ranks_before_the_prefix_of_a_village(italy):
    create_place("Milnano", (44, 11), parent=italy, population=500)

    assert find_labels("Milna") == ["Milan, Lombardy, Italy", "Milnano, Italy"]


def test_place_with_more_translations_ranks_before_one_of_similar_size(italy):
    create_place("Siena", (48, 2), parent=Place.objects.get(name="France"), population=52_000)
    create_place("Siena", (43, 11), parent=italy, population=50_000, alternate_names=["Sienne"])

    assert find_labels("Siena") == ["Siena, Italy", "Siena, France"]


def test_nearby_village_is_found_among_many_larger_places(italy):
    for index in range(MAX_CANDIDATE_COUNT):
        create_place(f"San Marco {index}", (37, 15), parent=italy, population=20_000)
    create_place("San Siro", (45.47, 9.13), parent=italy, population=1_000)

    assert find_labels("san", MILAN_CENTER)[0] == "San Siro, Italy"
