"""A fixed world grid. At each level, a cell is 360 / 2 ** level degrees wide and high."""

import math
from collections.abc import Iterable
from typing import Any, NamedTuple

from common.geometry import Bbox


class CellRange(NamedTuple):
    first_column: int
    first_row: int
    last_column: int
    last_row: int

    def count_cells(self) -> int:
        return (self.last_column - self.first_column + 1) * (self.last_row - self.first_row + 1)


class Covering(NamedTuple):
    """The cells of one level that intersect a bbox."""

    level: int
    # Two ranges when the bbox crosses the antimeridian.
    cell_ranges: list[CellRange]

    def list_cell_ids(self) -> list[int]:
        return [
            compute_cell_id(self.level, column_index, row_index)
            for first_column, first_row, last_column, last_row in self.cell_ranges
            for column_index in range(first_column, last_column + 1)
            for row_index in range(first_row, last_row + 1)
        ]


def compute_cell_size_degrees(level: int) -> float:
    return 360 / 2**level


def compute_cell_id(level: int, column_index: Any, row_index: Any) -> Any:
    """Return a number that is unique across levels. The indexes are integers or ORM expressions."""
    return 4**level + row_index * 2**level + column_index


def build_covering(bbox: Bbox, levels: Iterable[int], max_cell_count: int) -> Covering:
    """Cover `bbox` at the finest of `levels` that needs at most `max_cell_count` cells.

    If every level needs more, use the coarsest.
    """
    for level in sorted(levels, reverse=True):
        cell_ranges = [
            CellRange(*(math.floor(degrees / compute_cell_size_degrees(level)) for degrees in part))
            for part in bbox.split_at_antimeridian()
        ]
        if sum(cell_range.count_cells() for cell_range in cell_ranges) <= max_cell_count:
            break
    return Covering(level, cell_ranges)
