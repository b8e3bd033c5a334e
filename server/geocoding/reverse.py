"""Reverse geocoding: from positions to neighbourhood, city and country."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Collection, Iterator, Sequence
from typing import NamedTuple

from django.contrib.gis.db.models.functions import Intersection
from django.contrib.gis.geos import GEOSGeometry, Point

from common.geometry import EARTH_RADIUS_METERS, WGS84_SRID, Coordinates, compute_distance_meters
from geocoding.models import CountryTile, Place, PlaceType
from geocoding.spatial_conditions import build_proximity_condition

METERS_PER_LATITUDE_DEGREE = math.radians(EARTH_RADIUS_METERS)
MAX_NEIGHBOURHOOD_DISTANCE_METERS = 1_500
NEAREST_TOWN_MARGINS_METERS = (8_000, 100_000)
# An outline can be wrong by a kilometer, so a town across the border is penalized, not excluded.
FOREIGN_DISTANCE_FACTOR = 4


class Address(NamedTuple):
    address: str
    city: str | None
    country: str | None
    country_code: str | None


class _Country(NamedTuple):
    name: str
    code: str


class _Settlement(NamedTuple):
    """A town or a neighbourhood."""

    name: str
    is_town: bool
    parent_town_name: str | None
    country: _Country
    center: Coordinates
    radius_meters: float


class _Candidate(NamedTuple):
    distance_meters: float
    settlement: _Settlement


def find_addresses(positions: Sequence[Coordinates]) -> list[Address]:
    """Return the address of each of `positions`, in order, with at most four queries."""
    unique_positions = set(positions)
    countries = _find_countries(unique_positions)
    addresses: dict[Coordinates, Address] = {}
    for position, candidates in _find_candidates(unique_positions, margin_meters=0):
        if address := _build_town_address(candidates, countries.get(position)):
            addresses[position] = address
    for margin_meters in NEAREST_TOWN_MARGINS_METERS:
        remaining_positions = unique_positions - addresses.keys()
        for position, candidates in _find_candidates(remaining_positions, margin_meters):
            if address := _build_rural_address(candidates, countries.get(position)):
                addresses[position] = address
    return [
        addresses.get(position) or _build_coordinate_address(position, countries.get(position))
        for position in positions
    ]


def _find_countries(positions: Collection[Coordinates]) -> dict[Coordinates, _Country]:
    """Return the country whose outline contains each position. A position at sea is absent."""
    if not positions:
        return {}
    point_list = ",".join(f"({lng} {lat})" for lat, lng in positions)
    all_points = GEOSGeometry(f"MULTIPOINT({point_list})", srid=WGS84_SRID)
    tiles = CountryTile.objects.filter(build_proximity_condition("polygon", positions, 0))
    countries = {}
    for name, code, points in tiles.values_list(
        "country_name", "country_code", Intersection("polygon", all_points)
    ):
        if not points.empty:
            for lng, lat in [points.coords] if isinstance(points, Point) else points.coords:
                countries[Coordinates(lat, lng)] = _Country(name, code)
    return countries


def _find_candidates(
    positions: Collection[Coordinates], margin_meters: float
) -> Iterator[tuple[Coordinates, list[_Candidate]]]:
    """Yield each position with the settlements that reach within `margin_meters`, nearest first."""
    settlements = _load_settlements(positions, margin_meters) if positions else []
    if not settlements:
        return
    latitudes = [settlement.center.lat for settlement in settlements]
    max_radius_meters = max(settlement.radius_meters for settlement in settlements)
    max_lat_difference = (max_radius_meters + margin_meters) / METERS_PER_LATITUDE_DEGREE
    for position in positions:
        start_index = bisect_left(latitudes, position.lat - max_lat_difference)
        end_index = bisect_right(latitudes, position.lat + max_lat_difference)
        candidates = []
        for settlement in settlements[start_index:end_index]:
            distance_meters = compute_distance_meters(position, settlement.center)
            if distance_meters <= settlement.radius_meters + margin_meters:
                candidates.append(_Candidate(distance_meters, settlement))
        yield position, sorted(candidates, key=lambda candidate: candidate.distance_meters)


def _load_settlements(
    positions: Collection[Coordinates], margin_meters: float
) -> list[_Settlement]:
    """Load the settlements around all `positions`, ordered by latitude."""
    places = Place.objects.filter(
        build_proximity_condition("extent", positions, margin_meters),
        place_type__in=[PlaceType.TOWN, PlaceType.NEIGHBOURHOOD],
    ).order_by("lat")
    name_columns = ["name", "parent_town_name", "country_name", "country_code"]
    rows = places.values_list(*name_columns, "place_type", "lat", "lng", "max_lat", named=True)
    return [
        _Settlement(
            name=row.name,
            is_town=row.place_type == PlaceType.TOWN,
            parent_town_name=row.parent_town_name,
            country=_Country(row.country_name, row.country_code),
            center=Coordinates(row.lat, row.lng),
            radius_meters=(row.max_lat - row.lat) * METERS_PER_LATITUDE_DEGREE,
        )
        for row in rows
    ]


def _build_town_address(candidates: list[_Candidate], country: _Country | None) -> Address | None:
    """Return "Brera, Milan, Italy", or None when the position is outside every town."""

    def compute_relative_distance(candidate: _Candidate) -> float:
        factor = 1 if country in (None, candidate.settlement.country) else FOREIGN_DISTANCE_FACTOR
        return factor * candidate.distance_meters / candidate.settlement.radius_meters

    town_candidates = [
        candidate
        for candidate in candidates
        if candidate.settlement.is_town and compute_relative_distance(candidate) <= 1
    ]
    if not town_candidates:
        return None
    town = min(town_candidates, key=compute_relative_distance).settlement
    distance_meters, neighbourhood = next(
        candidate for candidate in candidates if candidate.settlement.country == town.country
    )
    if distance_meters > MAX_NEIGHBOURHOOD_DISTANCE_METERS:
        neighbourhood = town
    city = neighbourhood.parent_town_name or town.name
    distinct_names = dict.fromkeys([neighbourhood.name, city, town.country.name])
    return Address(", ".join(distinct_names), city, *town.country)


def _build_rural_address(candidates: list[_Candidate], country: _Country | None) -> Address | None:
    for _, settlement in candidates:
        if settlement.is_town and country in (None, settlement.country):
            address = f"Near {settlement.name}, {settlement.country.name}"
            return Address(address, settlement.name, *settlement.country)
    return None


def _build_coordinate_address(position: Coordinates, country: _Country | None) -> Address:
    country_name, country_code = country or (None, None)
    return Address(f"{position.lat:.5f}, {position.lng:.5f}", None, country_name, country_code)
