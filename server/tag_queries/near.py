"""Near me: tags by distance from a position."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from common.geometry import Coordinates, build_circle_bbox
from tag_queries.spatial import DistanceMeters, build_overlap_condition
from tags.models import Tag

NEAR_PAGE_SIZE = 50
DEFAULT_RADIUS_METERS = 5_000
WIDENED_RADIUS_METERS = 25_000
MIN_TAG_COUNT_WITHOUT_WIDENING = 5
# In a dense city a small circle fills the page, which avoids sorting every tag in the radius.
PROBE_DISTANCES_METERS = (400, 1_500)


class NearCursor(NamedTuple):
    """The radius that the first page chose, and the last tag of the previous page."""

    radius_meters: int
    distance_meters: float
    tag_id: UUID

    def __str__(self) -> str:
        return f"{self.radius_meters}_{self.distance_meters}_{self.tag_id}"


class NearPage(NamedTuple):
    tag_ids: list[UUID]
    next_cursor: str | None
    radius_meters: int


def find_near_page(tags: QuerySet[Tag], center: Coordinates, cursor: NearCursor | None) -> NearPage:
    sorted_tags = tags.annotate(distance=DistanceMeters(center)).order_by("distance", "id")
    if cursor is not None:
        return _find_next_page(sorted_tags, center, cursor)
    page = _find_page(sorted_tags, center, DEFAULT_RADIUS_METERS, PROBE_DISTANCES_METERS)
    if len(page.tag_ids) >= MIN_TAG_COUNT_WITHOUT_WIDENING:
        return page
    return _find_page(sorted_tags, center, WIDENED_RADIUS_METERS, probe_radii=[])


def _find_next_page(
    sorted_tags: QuerySet[Any], center: Coordinates, cursor: NearCursor
) -> NearPage:
    radius_meters, start_meters, last_tag_id = cursor
    remaining_tags = sorted_tags.filter(
        Q(distance__gt=start_meters) | Q(distance=start_meters, id__gt=last_tag_id)
    )
    probe_radii = [
        start_meters + distance
        for distance in PROBE_DISTANCES_METERS
        if start_meters + distance < radius_meters
    ]
    return _find_page(remaining_tags, center, radius_meters, probe_radii)


def _find_page(
    sorted_tags: QuerySet[Any],
    center: Coordinates,
    radius_meters: int,
    probe_radii: Sequence[float],
) -> NearPage:
    for scan_radius in [*probe_radii, radius_meters]:
        is_in_bbox = build_overlap_condition(build_circle_bbox(center, scan_radius))
        tags_in_circle = sorted_tags.filter(is_in_bbox, distance__lte=scan_radius)
        rows = list(tags_in_circle.values_list("distance", "id")[: NEAR_PAGE_SIZE + 1])
        has_next_page = len(rows) > NEAR_PAGE_SIZE
        if has_next_page:
            break

    page_rows = rows[:NEAR_PAGE_SIZE]
    next_cursor = str(NearCursor(radius_meters, *page_rows[-1])) if has_next_page else None
    return NearPage([tag_id for _distance, tag_id in page_rows], next_cursor, radius_meters)
