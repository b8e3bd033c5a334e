"""Links each town to its areas and its enclosing town, and derives what the sources lack."""

import math
from collections import defaultdict

from django.contrib.gis.geos import Polygon

from common.geometry import compute_distance_meters
from geocoding.dataset.extents import (
    compute_bbox_center,
    compute_country_bbox,
    compute_enclosing_bbox,
    compute_town_bbox,
    compute_town_radius_meters,
)
from geocoding.dataset.records import PlaceRecord
from geocoding.models import PlaceType

MIN_ENCLOSING_POPULATION = 20_000
DEFAULT_POPULATION = 500
NEIGHBOURHOODS_PER_TOWN = 200
MAX_NEIGHBOURHOOD_RELATIVE_DISTANCE = 0.7


def link_enclosing_towns(towns: list[PlaceRecord]) -> None:
    """Set `enclosing_towns` and `bbox`, and estimate each missing population."""
    large_towns_by_cell = defaultdict(list)
    for town in towns:
        if town.place_type == PlaceType.TOWN and town.population >= MIN_ENCLOSING_POPULATION:
            west, south, east, north = map(math.floor, compute_town_bbox(town))
            for lat in range(south, north + 1):
                for lng in range(west, east + 1):
                    large_towns_by_cell[lat, lng].append(town)
    for town in towns:
        cell = (math.floor(town.center.lat), math.floor(town.center.lng))
        _link_town(town, large_towns_by_cell[cell])
        town.population = town.population or DEFAULT_POPULATION
        town.bbox = compute_town_bbox(town)


def _link_town(town: PlaceRecord, large_towns: list[PlaceRecord]) -> None:
    def compute_relative_distance(large_town: PlaceRecord) -> float:
        distance_meters = compute_distance_meters(town.center, large_town.center)
        return distance_meters / compute_town_radius_meters(large_town)

    candidates = [
        large_town
        for large_town in large_towns
        if large_town.population > town.population
        and large_town.country_code == town.country_code
        and compute_relative_distance(large_town) <= 1
    ]
    if not candidates:
        return
    town.enclosing_towns = sorted(
        candidates,
        key=lambda item: (not _are_in_same_areas(item, town), compute_relative_distance(item)),
    )
    enclosing_town = town.enclosing_towns[0]
    # The newer extract has no population or feature code, so the position decides.
    if (
        town.population == 0
        and _are_in_same_areas(enclosing_town, town)
        and compute_relative_distance(enclosing_town) <= MAX_NEIGHBOURHOOD_RELATIVE_DISTANCE
    ):
        town.place_type = PlaceType.NEIGHBOURHOOD
        town.population = enclosing_town.population // NEIGHBOURHOODS_PER_TOWN


def _are_in_same_areas(first_town: PlaceRecord, second_town: PlaceRecord) -> bool:
    """Compare the area codes that both towns have."""
    code_pairs = [
        *zip(first_town.area_codes, second_town.area_codes, strict=False),
        *zip(first_town.municipality_codes, second_town.municipality_codes, strict=False),
    ]
    return all(first == second for first, second in code_pairs if first and second)


def link_areas(
    areas: dict[tuple[str, ...], PlaceRecord],
    towns: list[PlaceRecord],
    outlines: dict[str, list[Polygon]],
) -> list[PlaceRecord]:
    """Set each record's `areas`. Return the areas that hold a town, with population and bbox."""
    towns_by_area = defaultdict(list)
    for town in towns:
        code_prefixes = [town.area_codes[: index + 1] for index in range(len(town.area_codes))]
        town.areas = [areas[codes] for codes in code_prefixes if codes in areas]
        for index, area in enumerate(town.areas):
            area.areas = town.areas[:index]
            towns_by_area[area].append(town)
    for area, area_towns in towns_by_area.items():
        area.population = sum(town.population for town in area_towns)
        if area.place_type == PlaceType.COUNTRY and area.country_code in outlines:
            area.bbox = compute_country_bbox(outlines[area.country_code], area_towns)
        else:
            area.bbox = compute_enclosing_bbox(town.bbox for town in area_towns)
        area.center = compute_bbox_center(area.bbox)
    return list(towns_by_area)
