"""Spatial conditions on tags. They take plain numbers, so that no GEOS object is built.

A read combines the exact `build_bbox_condition` with one of two approximate, indexed conditions:

- `build_overlap_condition` uses the PostGIS index. It suits a query that stops after a few rows.
- `build_cell_condition` uses `Tag.cell_ids`, and suits a query that sorts the tags of an area.
  PostgreSQL keeps the frequency of each crowded cell, so the planner knows when to read an ordered
  index instead. PostGIS's statistics underestimate a city's tags more than tenfold.
"""

from django.contrib.gis.db.models import GeometryField
from django.db.models import BooleanField, FloatField, Func, Q
from django.db.models.expressions import Combinable
from django.db.models.lookups import LessThanOrEqual

from common.geometry import WGS84_SRID, Bbox, Coordinates
from common.grid import build_covering
from tags.models import CELL_LEVELS

MAX_CELL_COUNT = 36

Degrees = float | Combinable


class MakePoint(Func):
    template = f"ST_Point(%(expressions)s, {WGS84_SRID})"
    output_field = GeometryField()

    def __init__(self, *, lng: Degrees, lat: Degrees) -> None:
        super().__init__(lng, lat)


class MakeEnvelope(Func):
    template = f"ST_MakeEnvelope(%(expressions)s, {WGS84_SRID})"
    arity = 4
    output_field = GeometryField()


class BoxesOverlap(Func):
    """Compares float32 boxes, which adds a margin of up to 2 m."""

    arg_joiner = " && "
    template = "(%(expressions)s)"
    output_field = BooleanField()


class DistanceDegrees(Func):
    """The planar distance, in whose order the PostGIS index can return rows."""

    arg_joiner = " <-> "
    template = "(%(expressions)s)"
    output_field = FloatField()


class DistanceMeters(Func):
    """A tag's distance from `origin` on a sphere, which equals the haversine distance."""

    arg_joiner = "::geography <-> "
    template = "(%(expressions)s::geography)"
    output_field = FloatField()

    def __init__(self, origin: Coordinates) -> None:
        super().__init__("location", MakePoint(lng=origin.lng, lat=origin.lat))


def build_bbox_condition(bbox: Bbox) -> Q:
    lng_ranges = (
        Q(lng__range=(part.min_lng, part.max_lng)) for part in bbox.split_at_antimeridian()
    )
    return Q(*lng_ranges, _connector=Q.OR) & Q(lat__range=(bbox.min_lat, bbox.max_lat))


def build_overlap_condition(bbox: Bbox) -> Q:
    parts = bbox.split_at_antimeridian()
    return Q(*(BoxesOverlap("location", MakeEnvelope(*part)) for part in parts), _connector=Q.OR)


def build_cell_condition(bbox: Bbox) -> Q:
    cell_ids = build_covering(bbox, CELL_LEVELS, MAX_CELL_COUNT).list_cell_ids()
    # A bbox of several continents excludes too few tags to be worth an index search.
    return Q(cell_ids__overlap=cell_ids) if len(cell_ids) <= MAX_CELL_COUNT else Q()


def build_distance_condition(center: Coordinates, radius_meters: float) -> Q:
    return Q(LessThanOrEqual(DistanceMeters(center), radius_meters))
