import math
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_008.8
WGS84_SRID = 4326


class Coordinates(NamedTuple):
    lat: float
    lng: float


class Bbox(NamedTuple):
    """A box in degrees. `min_lng > max_lng` means that it crosses the antimeridian."""

    min_lng: float
    min_lat: float
    max_lng: float
    max_lat: float

    def split_at_antimeridian(self) -> list["Bbox"]:
        if self.min_lng <= self.max_lng:
            return [self]
        return [self._replace(max_lng=180), self._replace(min_lng=-180)]


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def compute_distance_meters(origin: Coordinates, destination: Coordinates) -> float:
    """Return the haversine distance from `origin` to `destination`."""
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(min(1, lat_term + lng_scale * lng_term)))


def build_circle_bbox(center: Coordinates, radius_meters: float) -> Bbox:
    """Return the smallest box that contains every point within `radius_meters` of `center`."""
    angular_radius = radius_meters / EARTH_RADIUS_METERS
    min_lat = center.lat - math.degrees(angular_radius)
    max_lat = center.lat + math.degrees(angular_radius)
    if min_lat <= -90 or max_lat >= 90:
        return Bbox(-180, max(min_lat, -90), 180, min(max_lat, 90))
    lng_radius = math.degrees(
        math.asin(min(1, math.sin(angular_radius) / math.cos(math.radians(center.lat))))
    )
    min_lng = wrap_longitude(center.lng - lng_radius)
    max_lng = wrap_longitude(center.lng + lng_radius)
    return Bbox(min_lng, min_lat, max_lng, max_lat)
