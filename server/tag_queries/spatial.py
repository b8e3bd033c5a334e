"""PostGIS expressions on `Tag.location`. They take plain numbers, so no GEOS object is built."""

from django.contrib.gis.db.models import GeometryField
from django.db.models import BooleanField, FloatField, Func, Q
from django.db.models.expressions import Combinable
from django.db.models.lookups import LessThanOrEqual

from common.geometry import WGS84_SRID, Bbox, Coordinates, build_circle_bbox

Degrees = float | Combinable


class MakePoint(Func):
    function = "ST_Point"
    output_field = GeometryField()

    def __init__(self, *, lng: Degrees, lat: Degrees) -> None:
        super().__init__(lng, lat, WGS84_SRID)


class MakeEnvelope(Func):
    function = "ST_MakeEnvelope"
    output_field = GeometryField()

    def __init__(
        self, min_lng: Degrees, min_lat: Degrees, max_lng: Degrees, max_lat: Degrees
    ) -> None:
        super().__init__(min_lng, min_lat, max_lng, max_lat, WGS84_SRID)


class IsInsideBox(Func):
    """The exact test that refines BoxesOverlap.

    It has the form `IS NOT NULL`, which the planner expects nearly every row to pass. With plain
    comparisons the planner would apply the box's selectivity twice.
    """

    template = (
        "NULLIF(%(expressions)s::point <@ box '%(min_lng)r,%(min_lat)r,%(max_lng)r,%(max_lat)r',"
        " false) IS NOT NULL"
    )
    output_field = BooleanField()


class BoxesOverlap(Func):
    """The spatial index's test. It compares float32 boxes, which adds a margin of up to 2 m."""

    arg_joiner = " && "
    template = "(%(expressions)s)"
    output_field = BooleanField()


class DistanceDegrees(Func):
    """The planar distance, in whose order the spatial index can return rows."""

    arg_joiner = " <-> "
    template = "(%(expressions)s)"
    output_field = FloatField()


class DistanceMeters(Func):
    """The distance on a sphere, which equals the haversine distance."""

    arg_joiner = "::geography <-> "
    template = "(%(expressions)s::geography)"
    output_field = FloatField()

    def __init__(self, origin: Coordinates) -> None:
        super().__init__("location", MakePoint(lng=origin.lng, lat=origin.lat))


def build_bbox_condition(bbox: Bbox) -> Q:
    part_conditions = (
        Q(BoxesOverlap("location", MakeEnvelope(*part)), IsInsideBox("location", **part._asdict()))
        for part in bbox.split_at_antimeridian()
    )
    return Q(*part_conditions, _connector=Q.OR)


def build_circle_condition(center: Coordinates, radius_meters: float) -> Q:
    is_in_bbox = build_bbox_condition(build_circle_bbox(center, radius_meters))
    return is_in_bbox & Q(LessThanOrEqual(DistanceMeters(center), radius_meters))
