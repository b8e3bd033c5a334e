import math

from django.contrib.gis.geos import Polygon

from common.geometry import Coordinates, build_circle_bbox
from geocoding.models import CountryTile, Place, PlaceName, PlaceType
from geocoding.name_keys import build_name_key, split_name_words


def create_place(
    name,
    center,
    *,
    parent=None,
    place_type=PlaceType.TOWN,
    population=1_000_000,
    radius_meters=10_000,
    alternate_names=(),
    code=None,
):
    """Create a place inside `parent`, or a country with the ISO `code` when there is no parent."""
    place = Place.objects.create(
        id=Place.objects.count() + 1,
        place_type=place_type if parent else PlaceType.COUNTRY,
        name=name,
        label=f"{name}, {parent.label}" if parent else name,
        parent_town_name=parent.name if place_type == PlaceType.NEIGHBOURHOOD else None,
        country_code=parent.country_code if parent else code,
        country_name=parent.country_name if parent else name,
        ancestor_ids=[*parent.ancestor_ids, parent.id] if parent else [],
        **Coordinates(*center)._asdict(),
        **build_circle_bbox(Coordinates(*center), radius_meters)._asdict(),
    )
    rank = math.log10(population)
    _create_place_name(place, name, rank=rank + 1)
    for alternate_name in alternate_names:
        _create_place_name(place, alternate_name, rank=rank)
    if code:
        _create_place_name(place, code, rank=rank, is_code=True)
    return place


def _create_place_name(place, name, **fields):
    PlaceName.objects.create(place=place, key=build_name_key(split_name_words(name)), **fields)


def create_country_tile(country, bbox):
    CountryTile.objects.create(
        country_code=country.country_code,
        country_name=country.name,
        polygon=Polygon.from_bbox(bbox),
    )


def create_sample_places():
    """Create a few places in Italy, France and the United States."""
    italy = create_place("Italy", (42.8, 12.8), code="IT", alternate_names=["Italia"])
    lombardy = create_place("Lombardy", (45.6, 9.8), parent=italy, place_type=PlaceType.REGION)
    milan = create_place(
        "Milan", (45.4642, 9.19), parent=lombardy, alternate_names=["Milano", "Милан", "ミラノ"]
    )
    create_place(
        "Brera",
        (45.4815, 9.1876),
        parent=milan,
        place_type=PlaceType.NEIGHBOURHOOD,
        population=1_000,
        radius_meters=1_500,
    )
    create_place("Rome", (41.8919, 12.5113), parent=italy, alternate_names=["Roma"])

    france = create_place("France", (46.6, 2.5), code="FR")
    create_place("Paris", (48.8534, 2.3488), parent=france)

    usa = create_place("United States", (39.8, -98.6), code="US")
    illinois = create_place("Illinois", (40, -89), parent=usa, place_type=PlaceType.REGION)
    create_place("Chicago", (41.85, -87.65), parent=illinois, radius_meters=15_000)
    texas = create_place("Texas", (31, -99), parent=usa, place_type=PlaceType.REGION, code="TX")
    create_place("Paris", (33.6609, -95.5555), parent=texas, population=25_000)
