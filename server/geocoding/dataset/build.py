import csv
import lzma
from collections.abc import Iterator
from pathlib import Path

from django.contrib.gis.geos import Polygon, WKTWriter

from common.geometry import WGS84_SRID
from geocoding.dataset.areas import read_areas
from geocoding.dataset.hierarchy import link_areas, link_enclosing_towns
from geocoding.dataset.outlines import read_outlines, split_into_tiles
from geocoding.dataset.ranking import rank_names
from geocoding.dataset.records import PlaceRecord
from geocoding.dataset.towns import read_towns
from geocoding.loading import DATA_FILE_NAMES
from geocoding.models import CountryTile, Place, PlaceName, PlaceType

Row = dict[str, object]


def build_dataset(*, source_directory: Path, output_directory: Path) -> None:
    """Write the data files from the packages that are unpacked in `source_directory`."""
    towns = read_towns(source_directory)
    areas = read_areas(source_directory)
    outlines = read_outlines(source_directory, towns)
    link_enclosing_towns(towns)
    places = link_areas(areas, towns, outlines) + towns
    # Adjacent rows with equal areas compress well, and are read from the same database pages.
    places.sort(key=lambda place: (place.area_codes, place.name))
    place_ids = {place: place_id for place_id, place in enumerate(places, start=1)}

    _write_rows(output_directory / DATA_FILE_NAMES[Place], _build_place_rows(place_ids))
    _write_rows(output_directory / DATA_FILE_NAMES[PlaceName], _build_name_rows(place_ids))
    _write_rows(output_directory / DATA_FILE_NAMES[CountryTile], _build_tile_rows(outlines, areas))


def _build_place_rows(place_ids: dict[PlaceRecord, int]) -> Iterator[Row]:
    labels = _build_labels(list(place_ids))
    for place, place_id in place_ids.items():
        ancestors = place.areas + place.enclosing_towns
        yield {
            "id": place_id,
            "place_type": place.place_type,
            "name": place.name,
            "label": labels[place],
            "parent_town_name": place.parent_town and place.parent_town.name,
            "country_code": place.country_code,
            "country_name": [*place.areas, place][0].name,
            "ancestor_ids": "{" + ",".join(str(place_ids[item]) for item in ancestors) + "}",
            **{name: round(value, 4) for name, value in place.center._asdict().items()},
            **{name: round(value, 3) for name, value in place.bbox._asdict().items()},
        }


def _build_labels(places: list[PlaceRecord]) -> dict[PlaceRecord, str]:
    """Name the county only where a more populous town of the same state has the same name."""
    labels = {}
    town_labels = set()
    for place in sorted(places, key=lambda place: -place.population):
        if place.parent_town:
            labels[place] = _join_names([place.areas[0], place.parent_town, place])
            continue
        labels[place] = _join_names([*place.areas[:2], place])
        if place.place_type == PlaceType.TOWN:
            if labels[place] in town_labels:
                labels[place] = _join_names([*place.areas, place])
            town_labels.add(labels[place])
    return labels


def _join_names(outermost_first: list[PlaceRecord]) -> str:
    return ", ".join(dict.fromkeys(place.name for place in reversed(outermost_first)))


def _build_name_rows(place_ids: dict[PlaceRecord, int]) -> Iterator[Row]:
    for place, ranks in rank_names(list(place_ids)).items():
        for key, (rank, is_code) in sorted(ranks.items()):
            yield {
                "place_id": place_ids[place],
                "rank": round(rank, 2),
                "is_code": int(is_code),
                "key": key,
            }


def _build_tile_rows(
    outlines: dict[str, list[Polygon]], areas: dict[tuple[str, ...], PlaceRecord]
) -> Iterator[Row]:
    writer = WKTWriter(trim=True, precision=4)
    for country_code, polygons in sorted(outlines.items()):
        for tile in (tile for polygon in polygons for tile in split_into_tiles(polygon)):
            yield {
                "country_code": country_code,
                "country_name": areas[(country_code,)].name,
                "polygon": f"SRID={WGS84_SRID};{writer.write(tile).decode()}",
            }


def _write_rows(path: Path, rows: Iterator[Row]) -> None:
    first_row = next(rows)
    with lzma.open(path, "wt", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=list(first_row), lineterminator="\n")
        writer.writeheader()
        writer.writerow(first_row)
        writer.writerows(rows)
