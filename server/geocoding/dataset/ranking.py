"""Computes `PlaceName.rank`, in units of log10(population)."""

import math
from typing import NamedTuple

from geocoding.dataset.areas import are_names_similar
from geocoding.dataset.records import PlaceRecord
from geocoding.models import PlaceType
from geocoding.name_keys import build_name_key, split_name_words

PRIMARY_NAME_BONUS = 1
CAPITAL_BONUS = 0.3
PLACE_TYPE_BONUSES = {PlaceType.COUNTRY: 0.5, PlaceType.REGION: -0.7}
HOMONYMOUS_REGION_PENALTY = 0.3
MIN_MAIN_TOWN_POPULATION_FRACTION = 0.02
MIN_DOMINANT_TOWN_POPULATION_FRACTION = 0.25


class NameRank(NamedTuple):
    rank: float
    is_code: bool = False


def rank_names(places: list[PlaceRecord]) -> dict[PlaceRecord, dict[str, NameRank]]:
    """Return the rank of each name key of each place."""
    ranks_by_place = {place: _rank_place_names(place) for place in places}
    for town in (place for place in places if place.place_type == PlaceType.TOWN):
        for region in town.areas[1:]:
            _rank_region_below_town(region, town, ranks_by_place)
    return ranks_by_place


def _rank_place_names(place: PlaceRecord) -> dict[str, NameRank]:
    base_rank = math.log10(place.population) + PLACE_TYPE_BONUSES.get(place.place_type, 0)
    primary_rank = base_rank + PRIMARY_NAME_BONUS + CAPITAL_BONUS * place.is_capital
    ranks = {_build_key(code): NameRank(base_rank, is_code=True) for code in place.iso_codes}
    ranks |= {_build_key(name): NameRank(base_rank) for name in place.alternate_names}
    ranks[_build_key(place.name)] = NameRank(primary_rank)
    return {key: rank for key, rank in ranks.items() if any(map(str.isalpha, key))}


def _rank_region_below_town(
    region: PlaceRecord, town: PlaceRecord, ranks_by_place: dict[PlaceRecord, dict[str, NameRank]]
) -> None:
    """Make "New York" and "Venezia" mean the city, not the more populous region around it."""
    region_ranks, town_ranks = ranks_by_place[region], ranks_by_place[town]
    for key in region_ranks.keys() & town_ranks.keys():
        if _is_main_town(town, region, shared_key=key):
            max_rank = town_ranks[key].rank - HOMONYMOUS_REGION_PENALTY
            region_ranks[key] = min(region_ranks[key], NameRank(max_rank))


def _is_main_town(town: PlaceRecord, region: PlaceRecord, *, shared_key: str) -> bool:
    population_fraction = town.population / region.population
    if shared_key == _build_key(region.name) != _build_key(town.name):
        # GeoNames lists some regions among the names of their capitals: "Île-de-France" for Paris.
        is_dominant = population_fraction >= MIN_DOMINANT_TOWN_POPULATION_FRACTION
        return is_dominant and are_names_similar(region.name, town.name)
    return population_fraction >= MIN_MAIN_TOWN_POPULATION_FRACTION


def _build_key(name: str) -> str:
    return build_name_key(split_name_words(name))
