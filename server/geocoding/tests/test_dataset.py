import pytest
from django.contrib.gis.geos import Point

from common.geometry import Bbox, Coordinates
from geocoding.dataset.extents import compute_enclosing_bbox
from geocoding.dataset.hierarchy import link_enclosing_towns
from geocoding.dataset.outlines import MAX_TILE_VERTEX_COUNT, split_into_tiles
from geocoding.dataset.ranking import rank_names
from geocoding.dataset.records import PlaceRecord
from geocoding.models import PlaceType


def build_town(name, **values):
    return PlaceRecord(PlaceType.TOWN, name, area_codes=("ES", "60"), **values)


def test_enclosing_bbox_crosses_the_antimeridian_when_that_is_narrower():
    parts = [Bbox(177, -19, 180, -16), Bbox(-180, -20, -178, -17)]

    assert compute_enclosing_bbox(parts) == Bbox(177, -20, -178, -16)


def test_tiles_are_small_and_cover_the_outline():
    outline = Point(10, 45).buffer(1, quadsegs=MAX_TILE_VERTEX_COUNT)

    tiles = list(split_into_tiles(outline))

    assert max(tile.num_points for tile in tiles) <= MAX_TILE_VERTEX_COUNT
    assert sum(tile.area for tile in tiles) == pytest.approx(outline.area)


@pytest.mark.parametrize(("lat", "expected_type"), [(39.48, "neighbourhood"), (39.9, "town")])
def test_row_without_a_population_is_a_neighbourhood_only_inside_a_city(lat, expected_type):
    city = build_town("Valencia", center=Coordinates(39.47, -0.38), population=800_000)
    row = build_town("El Carme", center=Coordinates(lat, -0.38))

    link_enclosing_towns([city, row])

    assert row.place_type == expected_type


def test_region_ranks_below_the_city_that_it_is_named_after():
    country = PlaceRecord(PlaceType.COUNTRY, "Spain", ("ES",), population=47_000_000)
    region = PlaceRecord(PlaceType.REGION, "Valencia", ("ES", "60"), population=9_000_000)
    city = build_town("Valencia", population=800_000, areas=[country, region])

    ranks = rank_names([country, region, city])

    assert ranks[region]["valencia"].rank < ranks[city]["valencia"].rank
