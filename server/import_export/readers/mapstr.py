"""Mapstr exports each place twice: coordinates in GeoJSON, and the date and rating in CSV."""

from collections import defaultdict, deque
from pathlib import PurePosixPath

from import_export.merging import merge_place
from import_export.parsed_file import ParsedFile, ParsedPlace


def join_companion_tables(documents: list[tuple[str, ParsedFile]]) -> list[ParsedFile]:
    """Merge the rows of each `x.csv` into the matching places of `x.geojson`."""
    files_by_path = {PurePosixPath(path): parsed_file for path, parsed_file in documents}
    for path, table in files_by_path.items():
        if path.suffix == ".csv" and (
            collection := files_by_path.get(path.with_suffix(".geojson"))
        ):
            _move_matching_rows(table, collection)
    return [parsed_file for _, parsed_file in documents]


def _move_matching_rows(table: ParsedFile, collection: ParsedFile) -> None:
    """Match by title and address. Places that share both are matched in file order."""
    unmatched_places: dict[tuple[str, str], deque[ParsedPlace]] = defaultdict(deque)
    for place in collection.places:
        unmatched_places[place.title, place.address].append(place)
    matched_rows = set()
    for row in table.places:
        if row.position is None and (candidates := unmatched_places[row.title, row.address]):
            merge_place(source=row, target=candidates.popleft())
            matched_rows.add(row)
    table.places = [row for row in table.places if row not in matched_rows]
    for parsed_list in table.lists.values():
        parsed_list.places = [row for row in parsed_list.places if row not in matched_rows]
