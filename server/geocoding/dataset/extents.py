"""Estimates bounding boxes. The sources have outlines for countries only."""

from collections.abc import Iterable

from django.contrib.gis.geos import Polygon

from common.geometry import Bbox, Coordinates, build_circle_bbox, wrap_longitude
from geocoding.dataset.records import PlaceRecord

MIN_TOWN_RADIUS_METERS = 1_500
MAX_TOWN_RADIUS_METERS = 30_000
LOW_DENSITY_COUNTRY_CODES = {"AU", "CA", "NZ", "US"}
LOW_DENSITY_RADIUS_FACTOR = 1.5
MAX_ISLAND_GAP_DEGREES = 2
MIN_MAIN_PART_POPULATION_FRACTION = 0.1


def compute_town_radius_meters(town: PlaceRecord) -> float:
    """Estimate the radius from the population. The curve is fitted to 20 cities' extents."""
    factor = LOW_DENSITY_RADIUS_FACTOR if town.country_code in LOW_DENSITY_COUNTRY_CODES else 1
    radius_meters = factor * 40 * town.population**0.4
    return min(max(radius_meters, MIN_TOWN_RADIUS_METERS), MAX_TOWN_RADIUS_METERS)


def compute_town_bbox(town: PlaceRecord) -> Bbox:
    """Return the side of the antimeridian that holds the center, as `Place.extent` requires."""
    bbox = build_circle_bbox(town.center, compute_town_radius_meters(town))
    return next(part for part in bbox.split_at_antimeridian() if _contains(part, town.center))


def compute_country_bbox(outline: list[Polygon], towns: list[PlaceRecord]) -> Bbox:
    """Cover the populous parts and the islands near them, but no distant overseas territory."""
    largest_town = max(towns, key=lambda town: town.population)
    min_population = MIN_MAIN_PART_POPULATION_FRACTION * sum(town.population for town in towns)
    remaining_parts = [Bbox(*polygon.extent) for polygon in outline]
    included_parts = [largest_town.bbox] + [
        part
        for part in remaining_parts
        if sum(town.population for town in towns if _contains(part, town.center)) > min_population
    ]
    # The loop also visits the parts that it appends, so it follows chains of islands.
    for included_part in included_parts:
        included_parts += [part for part in remaining_parts if _are_near(part, included_part)]
        remaining_parts = [part for part in remaining_parts if not _are_near(part, included_part)]
    return compute_enclosing_bbox(included_parts)


def compute_enclosing_bbox(parts: Iterable[Bbox]) -> Bbox:
    """Return the narrower of two boxes: across the prime meridian or across the antimeridian."""
    min_lngs, min_lats, max_lngs, max_lats = zip(*parts, strict=True)
    direct_bbox = Bbox(min(min_lngs), min(min_lats), max(max_lngs), max(max_lats))
    if direct_bbox.max_lng - direct_bbox.min_lng <= 180:
        return direct_bbox
    return direct_bbox._replace(
        min_lng=min(lng for lng in min_lngs if lng >= 0),
        max_lng=max(lng for lng in max_lngs if lng < 0),
    )


def compute_bbox_center(bbox: Bbox) -> Coordinates:
    width_degrees = (bbox.max_lng - bbox.min_lng) % 360
    center_lng = wrap_longitude(bbox.min_lng + width_degrees / 2)
    return Coordinates((bbox.min_lat + bbox.max_lat) / 2, center_lng)


def _contains(bbox: Bbox, point: Coordinates) -> bool:
    return bbox.min_lng <= point.lng <= bbox.max_lng and bbox.min_lat <= point.lat <= bbox.max_lat


def _are_near(first: Bbox, second: Bbox) -> bool:
    lat_gap = max(first.min_lat - second.max_lat, second.min_lat - first.max_lat)
    lng_gap = min(
        max(first.min_lng - second.max_lng + shift, second.min_lng - first.max_lng - shift)
        for shift in (-360, 0, 360)
    )
    return max(lat_gap, lng_gap) <= MAX_ISLAND_GAP_DEGREES
