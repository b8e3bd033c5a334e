from common.geometry import Bbox
from common.grid import CellRange, Covering, build_covering


def test_covering_uses_the_finest_level_within_the_cell_limit():
    covering = build_covering(Bbox(1, 1, 89, 44), levels=range(10), max_cell_count=8)

    assert covering == Covering(level=4, cell_ranges=[CellRange(0, 0, 3, 1)])


def test_covering_has_a_range_on_each_side_of_the_antimeridian():
    covering = build_covering(Bbox(170, 1, -170, 2), levels=[4], max_cell_count=8)

    assert covering.cell_ranges == [CellRange(7, 0, 8, 0), CellRange(-8, 0, -8, 0)]
