"""A world grid for sampling crowded viewports. It is fixed, so a pan keeps the same sample."""

import math
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, Func, IntegerField, Q, QuerySet, Subquery
from django.db.models.functions import Floor

from common.geometry import Bbox
from tag_queries.spatial import BoxesOverlap, DistanceDegrees, MakeEnvelope, MakePoint
from tags.models import Tag

# Cells are 360 / 2 ** level degrees wide: about 2 m at the last level.
MAX_GRID_LEVEL = 24


class CellRange(NamedTuple):
    first_column: int
    first_row: int
    last_column: int
    last_row: int

    def count_cells(self) -> int:
        return (self.last_column - self.first_column + 1) * (self.last_row - self.first_row + 1)


class Grid(NamedTuple):
    cell_size_degrees: float
    # Two ranges when the viewport crosses the antimeridian.
    cell_ranges: list[CellRange]

    def count_cells(self) -> int:
        return sum(cell_range.count_cells() for cell_range in self.cell_ranges)


class PerCellSubquery(Subquery):
    """Evaluates a scalar subquery for each cell. The subquery reads COLUMN_INDEX and ROW_INDEX."""

    COLUMN_INDEX = Func(template="column_index", output_field=IntegerField())
    ROW_INDEX = Func(template="row_index", output_field=IntegerField())

    template = (
        "(SELECT (%(subquery)s)"
        " FROM generate_series(%(first_column)d, %(last_column)d) AS column_index,"
        " generate_series(%(first_row)d, %(last_row)d) AS row_index)"
    )


def build_grid(bbox: Bbox, max_cell_count: int) -> Grid:
    """Return the finest grid that covers `bbox` with at most `max_cell_count` cells."""
    grids = (_build_grid_at_level(bbox, level) for level in range(MAX_GRID_LEVEL, -1, -1))
    return next(grid for grid in grids if grid.count_cells() <= max_cell_count)


def _build_grid_at_level(bbox: Bbox, level: int) -> Grid:
    cell_size_degrees = 360 / 2**level
    cell_ranges = [
        CellRange(*(math.floor(degrees / cell_size_degrees) for degrees in part))
        for part in bbox.split_at_antimeridian()
    ]
    return Grid(cell_size_degrees, cell_ranges)


def sample_newest_tag_ids(tags: QuerySet[Tag], grid: Grid) -> list[UUID]:
    """Sample `tags` by reading them all, which suits the tags of a few hundred owners."""
    tags_with_cell = tags.annotate(
        column_index=Floor(F("lng") / grid.cell_size_degrees),
        row_index=Floor(F("lat") / grid.cell_size_degrees),
    )
    cell_fields = ["column_index", "row_index"]
    newest_tags = tags_with_cell.order_by(*cell_fields, "-created_at").distinct(*cell_fields)
    return [tag_id for tag_id, *_cell in newest_tags.values_list("id", *cell_fields)]


def sample_central_tag_ids(tags: QuerySet[Tag], grid: Grid) -> list[UUID]:
    """Sample `tags` with one index search per cell, whose cost does not grow with their count."""
    size = grid.cell_size_degrees
    min_lng = PerCellSubquery.COLUMN_INDEX * size
    min_lat = PerCellSubquery.ROW_INDEX * size
    cell = MakeEnvelope(min_lng, min_lat, min_lng + size, min_lat + size)
    cell_center = MakePoint(lng=min_lng + size / 2, lat=min_lat + size / 2)
    central_tag_id = (
        tags.filter(BoxesOverlap("location", cell))
        .order_by(DistanceDegrees("location", cell_center))
        .values("id")[:1]
    )
    conditions = (
        Q(id__in=PerCellSubquery(central_tag_id, **cell_range._asdict()))
        for cell_range in grid.cell_ranges
    )
    return list(Tag.objects.filter(Q(*conditions, _connector=Q.OR)).values_list("id", flat=True))
