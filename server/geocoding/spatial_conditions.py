from collections.abc import Iterable

from django.db.models import BooleanField, Func, Q, Value

from common.geometry import WGS84_SRID, Coordinates, build_circle_bbox


def build_proximity_condition(
    field_name: str, positions: Iterable[Coordinates], distance_meters: float
) -> Q:
    """Match the rows whose `field_name` has a bbox within `distance_meters` of any position.

    One array parameter keeps the statement small, however many positions there are.
    """
    # A diagonal has the same bbox as its rectangle.
    diagonals = [
        f"SRID={WGS84_SRID};LINESTRING({min_lng} {min_lat},{max_lng} {max_lat})"
        for position in positions
        for min_lng, min_lat, max_lng, max_lat in build_circle_bbox(
            position, distance_meters
        ).split_at_antimeridian()
    ]
    any_diagonal = Func(Value(diagonals), template="ANY(%(expressions)s::text[]::geometry[])")
    return Q(
        Func(
            field_name,
            any_diagonal,
            template="%(expressions)s",
            arg_joiner=" && ",
            output_field=BooleanField(),
        )
    )
