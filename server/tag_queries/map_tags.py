"""The map read: every tag of a sparse viewport, or one tag per grid cell of a crowded one."""

from typing import NamedTuple
from uuid import UUID

from django.db.models import F, FloatField, Func, QuerySet, Subquery
from django.db.models.functions import Floor

from common.geometry import Bbox
from common.grid import Covering, build_covering, compute_cell_size_degrees
from tag_queries.scope import TagScope
from tag_queries.spatial import (
    BoxesOverlap,
    DistanceDegrees,
    MakeEnvelope,
    MakePoint,
    build_bbox_condition,
    build_overlap_condition,
)
from tags.models import Tag

# Own, friends' and strangers' tags each have this limit, so that no tier displaces another.
MAX_TIER_TAG_COUNT = 250
# The finest cells are about 2 m wide.
SAMPLE_GRID_LEVELS = range(25)


class MapSelection(NamedTuple):
    tag_ids: list[UUID]
    is_truncated: bool


class PerCellSubquery(Subquery):
    """Evaluates a scalar subquery for each cell. The subquery reads COLUMN_INDEX and ROW_INDEX."""

    COLUMN_INDEX = Func(template="column_index::float8", output_field=FloatField())
    ROW_INDEX = Func(template="row_index::float8", output_field=FloatField())

    # OFFSET 0 keeps the planner from inlining the subquery, which would evaluate it twice.
    template = (
        "(SELECT (%(subquery)s)"
        " FROM generate_series(%(first_column)d, %(last_column)d) AS column_index,"
        " generate_series(%(first_row)d, %(last_row)d) AS row_index OFFSET 0)"
    )


def find_map_tags(scope: TagScope, bbox: Bbox) -> MapSelection:
    """Select the pins of `bbox`. A stranger's tag can be up to 2 m outside it."""
    is_in_view = build_bbox_condition(bbox)
    # Each tier has only the condition that its index serves. The planner would multiply the
    # selectivities of two, expect too few rows, and read every match before applying the limit.
    stranger_tags = scope.select_stranger_tags().filter(build_overlap_condition(bbox))
    if "subcategory" in scope.field_filters:
        stranger_tags = stranger_tags.filter(is_in_view)  # For the index tag_public_subcategory.
    tiers = [
        (scope.select_own_tags().filter(is_in_view), _sample_newest_per_cell),
        (scope.select_friend_tags().filter(is_in_view), _sample_newest_per_cell),
        (stranger_tags, _sample_central_per_cell),
    ]
    covering = build_covering(bbox, SAMPLE_GRID_LEVELS, MAX_TIER_TAG_COUNT)
    tag_ids: list[UUID] = []
    is_truncated = False
    for tier_tags, sample_per_cell in tiers:
        tier_tag_ids = list(tier_tags.values_list("id", flat=True)[: MAX_TIER_TAG_COUNT + 1])
        if len(tier_tag_ids) > MAX_TIER_TAG_COUNT:
            tier_tag_ids = sample_per_cell(tier_tags.filter(is_in_view), covering)
            is_truncated = True
        tag_ids += tier_tag_ids
    return MapSelection(tag_ids, is_truncated)


def _sample_newest_per_cell(tags: QuerySet[Tag], covering: Covering) -> list[UUID]:
    """Sample `tags` by reading them all, which suits the tags of a few hundred owners."""
    cell_size = compute_cell_size_degrees(covering.level)
    cell = {"column_index": Floor(F("lng") / cell_size), "row_index": Floor(F("lat") / cell_size)}
    newest_tags = tags.annotate(**cell).order_by(*cell, "-created_at").distinct(*cell)
    return [tag_id for tag_id, *_cell in newest_tags.values_list("id", *cell)]


def _sample_central_per_cell(tags: QuerySet[Tag], covering: Covering) -> list[UUID]:
    """Sample `tags` with one index search per cell, whose cost does not grow with their count."""
    cell_size = compute_cell_size_degrees(covering.level)
    min_lng = PerCellSubquery.COLUMN_INDEX * cell_size
    min_lat = PerCellSubquery.ROW_INDEX * cell_size
    cell = MakeEnvelope(min_lng, min_lat, min_lng + cell_size, min_lat + cell_size)
    cell_center = MakePoint(lng=min_lng + cell_size / 2, lat=min_lat + cell_size / 2)
    central_tag_id = (
        tags.filter(BoxesOverlap("location", cell))
        .order_by(DistanceDegrees("location", cell_center))
        .values("id")[:1]
    )
    tag_ids: list[UUID] = []
    for cell_range in covering.cell_ranges:
        sample = Tag.objects.filter(id__in=PerCellSubquery(central_tag_id, **cell_range._asdict()))
        tag_ids += sample.values_list("id", flat=True)
    return tag_ids
