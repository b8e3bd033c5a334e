"""Reads Natural Earth's country outlines from TopoJSON."""

from bisect import bisect_left, bisect_right
from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import accumulate
from pathlib import Path
from typing import Any

from django.contrib.gis.geos import GeometryCollection, GEOSGeometry, Point, Polygon

from common.geometry import wrap_longitude
from geocoding.dataset.packages import read_json
from geocoding.dataset.records import PlaceRecord

MIN_RING_VERTEX_COUNT = 4
MAX_TILE_VERTEX_COUNT = 256

Ring = list[tuple[float, float]]


def read_outlines(source_directory: Path, towns: list[PlaceRecord]) -> dict[str, list[Polygon]]:
    """Return the polygons of each country code."""
    topology = read_json(source_directory / "world-atlas/package/countries-10m.json")
    code_rows = read_json(source_directory / "i18n-iso-countries/package/codes.json")
    country_codes = {numeric_code: alpha2_code for alpha2_code, _, numeric_code, _ in code_rows}
    arcs = [_decode_arc(arc, topology["transform"]) for arc in topology["arcs"]]
    towns_by_lng = sorted(towns, key=lambda town: town.center.lng)

    outlines = defaultdict(list)
    for geometry in topology["objects"]["countries"]["geometries"]:
        declared_code = country_codes.get(geometry.get("id"))
        # Antarctica has no town, and its outline does not close in planar coordinates.
        if declared_code == "AQ":
            continue
        parts = [geometry["arcs"]] if geometry["type"] == "Polygon" else geometry["arcs"]
        for part in parts:
            for polygon in _build_polygons([_join_arcs(indexes, arcs) for indexes in part]):
                # GeoNames decides: Natural Earth draws Réunion as France and gives Kosovo no code.
                if country_code := _find_majority_country(polygon, towns_by_lng) or declared_code:
                    outlines[country_code].append(polygon)
    return outlines


def split_into_tiles(polygon: Polygon) -> Iterator[Polygon]:
    """Bisect `polygon` until each piece has at most MAX_TILE_VERTEX_COUNT vertices."""
    if polygon.num_points <= MAX_TILE_VERTEX_COUNT:
        yield polygon
        return
    west, south, east, north = polygon.extent
    if east - west > north - south:
        middle = (west + east) / 2
        halves = [(west, south, middle, north), (middle, south, east, north)]
    else:
        middle = (south + north) / 2
        halves = [(west, south, east, middle), (west, middle, east, north)]
    for half in halves:
        for piece in _extract_polygons(polygon.intersection(Polygon.from_bbox(half))):
            yield from split_into_tiles(piece)


def _decode_arc(deltas: list[list[int]], transform: dict[str, Any]) -> Ring:
    (lng_scale, lat_scale), (lng_offset, lat_offset) = transform["scale"], transform["translate"]
    lng_deltas, lat_deltas = zip(*deltas, strict=True)
    return [
        (x * lng_scale + lng_offset, y * lat_scale + lat_offset)
        for x, y in zip(accumulate(lng_deltas), accumulate(lat_deltas), strict=True)
    ]


def _join_arcs(arc_indexes: list[int], arcs: list[Ring]) -> Ring:
    """Return a ring whose longitudes continue past 180 where it crosses the antimeridian."""
    ring: Ring = []
    for arc_index in arc_indexes:
        for lng, lat in arcs[arc_index] if arc_index >= 0 else reversed(arcs[~arc_index]):
            previous_lng = ring[-1][0] if ring else lng
            ring.append((round(previous_lng + wrap_longitude(lng - previous_lng), 6), lat))
    return ring


def _build_polygons(rings: list[Ring]) -> Iterator[Polygon]:
    """Yield valid polygons within longitudes -180 to 180."""
    # Quantization collapses the smallest islets to a line.
    if len(rings[0]) < MIN_RING_VERTEX_COUNT:
        return
    rings = [ring for ring in rings if len(ring) >= MIN_RING_VERTEX_COUNT]
    world = Polygon.from_bbox((-180, -90, 180, 90))
    for lng_shift in (-360, 0, 360):
        polygon = Polygon(*([(lng + lng_shift, lat) for lng, lat in ring] for ring in rings))
        yield from _extract_polygons(polygon.buffer(0).intersection(world))


def _extract_polygons(geometry: GEOSGeometry) -> list[Polygon]:
    members = list(geometry) if isinstance(geometry, GeometryCollection) else [geometry]
    return [member for member in members if isinstance(member, Polygon) and not member.empty]


def _find_majority_country(polygon: Polygon, towns_by_lng: list[PlaceRecord]) -> str | None:
    west, south, east, north = polygon.extent
    start_index = bisect_left(towns_by_lng, west, key=lambda town: town.center.lng)
    end_index = bisect_right(towns_by_lng, east, key=lambda town: town.center.lng)
    prepared_polygon = polygon.prepared
    town_counts = Counter(
        town.country_code
        for town in towns_by_lng[start_index:end_index]
        if south <= town.center.lat <= north
        and prepared_polygon.contains(Point(town.center.lng, town.center.lat))
    )
    return town_counts.most_common(1)[0][0] if town_counts else None
