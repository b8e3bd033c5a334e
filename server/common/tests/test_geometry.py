import pytest

from common.geometry import Bbox, Coordinates, build_circle_bbox, compute_distance_meters


def test_distance_across_the_antimeridian_is_the_shorter_arc():
    distance = compute_distance_meters(Coordinates(0, 179.5), Coordinates(0, -179.5))

    assert distance == pytest.approx(111_195, abs=1)


def test_bbox_across_the_antimeridian_splits_in_two():
    parts = Bbox(179, -18, -179, -16).split_at_antimeridian()

    assert parts == [Bbox(179, -18, 180, -16), Bbox(-180, -18, -179, -16)]


def test_circle_around_a_pole_spans_every_longitude():
    bbox = build_circle_bbox(Coordinates(89.99, 10), radius_meters=5_000)

    assert (bbox.min_lng, bbox.max_lng) == (-180, 180)
