"""Reads CSV, including the lists of Google Takeout and Mapstr's export."""

import csv
import io
import math
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from common.geometry import Coordinates
from import_export.errors import MAX_PLACE_COUNT, MalformedFileError, MissingColumnsError
from import_export.formula_escaping import unescape_formulas
from import_export.parsed_file import NoticeCode, ParsedFile, check_place_count
from import_export.readers.dates import DateOrder, detect_date_order
from import_export.readers.field_names import Field, find_field, fold_field_name
from import_export.readers.places import build_place, find_list_names, split_labels
from import_export.readers.positions import parse_google_maps_link

DELIMITERS = ",;\t|"
HEADER_SEARCH_LENGTH = 20_000
TOTAL_ROW_TOLERANCE_DEGREES = 0.0001
# Takeout translates every header except "URL", and keeps their order.
TAKEOUT_COLUMN_NAMES = ["Title", "Note", "URL", "Tags", "Comment"]

Row = list[str]


class _Header(NamedTuple):
    delimiter: str
    row_index: int
    column_names: Row


def read_csv(text: str, default_list_name: str) -> ParsedFile:
    header = _find_header(text)
    title_rows, rows = _read_table(text, header)
    fields = [find_field(name) for name in header.column_names]
    if not _describes_places(fields, rows):
        raise MissingColumnsError

    is_mapstr = "usercomment" in map(fold_field_name, header.column_names)
    date_order = detect_date_order(_get_column(Field.DATE, fields, rows))
    if is_mapstr:
        date_order = date_order or DateOrder.MONTH_FIRST

    parsed_file = ParsedFile()
    for row in rows:
        cells = list(zip(header.column_names, map(unescape_formulas, row), strict=False))
        place = build_place(
            split_labels(cells, "#") if is_mapstr else split_labels(cells), date_order
        )
        if any(row[len(fields) :]):
            # An unquoted delimiter has shifted the cells, so the coordinates are not reliable.
            place.position = None
            place.notice_codes = [NoticeCode.EXTRA_CELLS]
        elif row is rows[-1] and _is_sum_of_positions(place.position, parsed_file):
            # A spreadsheet's total row. Dropping it would lose a real place that matches by chance.
            place.position = None
            place.notice_codes = [NoticeCode.INVALID_POSITION]
        list_names = find_list_names(cells) if Field.LISTS in fields else [default_list_name]
        parsed_file.add_place(place, *list_names)
    title_lines = [
        ", ".join(filter(None, row)) for row in title_rows if not row[0].startswith("sep=")
    ]
    parsed_file.describe_list(default_list_name, "\n".join(title_lines))
    return parsed_file


def _is_sum_of_positions(position: Coordinates | None, parsed_file: ParsedFile) -> bool:
    positions = [place.position for place in parsed_file.places if place.position]
    if position is None or len(positions) < 2:
        return False
    total = (sum(lat for lat, _ in positions), sum(lng for _, lng in positions))
    return math.dist(position, total) < TOTAL_ROW_TOLERANCE_DEGREES


def _find_header(text: str) -> _Header:
    """Return the row, under any delimiter, that names the most known fields."""
    headers = [
        _Header(delimiter, row_index, _translate_takeout_header(row))
        for delimiter in DELIMITERS
        for row_index, row in enumerate(_read_rows(text[:HEADER_SEARCH_LENGTH], delimiter))
    ]
    usable_headers = [header for header in headers if _has_required_fields(_get_fields(header))]
    if not usable_headers:
        raise MissingColumnsError
    return max(usable_headers, key=lambda header: len(_get_fields(header)))


def _translate_takeout_header(row: Row) -> Row:
    if row[2:3] != ["URL"] or len(row) > len(TAKEOUT_COLUMN_NAMES):
        return row
    if find_field(row[0]) not in (None, Field.TITLE) or find_field(row[1]) not in (
        None,
        Field.NOTE,
    ):
        return row
    # An older layout has four columns, and no "Tags".
    names = TAKEOUT_COLUMN_NAMES if len(row) != 4 else [*TAKEOUT_COLUMN_NAMES[:3], "Comment"]
    return [cell if find_field(cell) else name for cell, name in zip(row, names, strict=False)]


def _get_fields(header: _Header) -> set[Field]:
    return {field for field in map(find_field, header.column_names) if field}


def _has_required_fields(fields: set[Field]) -> bool:
    if fields & {Field.LAT, Field.LNG}:
        return fields >= {Field.TITLE, Field.LAT, Field.LNG}
    return Field.TITLE in fields and bool(fields & {Field.POSITION, Field.URL, Field.ADDRESS})


def _describes_places(fields: list[Field | None], rows: list[Row]) -> bool:
    """Return False for a table of titles and links that are not places, such as saved recipes."""
    if not rows or {Field.LAT, Field.POSITION, Field.ADDRESS}.intersection(fields):
        return True
    return any(map(parse_google_maps_link, _get_column(Field.URL, fields, rows)))


def _get_column(field: Field, fields: list[Field | None], rows: list[Row]) -> list[str]:
    if field not in fields:
        return []
    column_index = fields.index(field)
    return [row[column_index] for row in rows if column_index < len(row)]


def _read_table(text: str, header: _Header) -> tuple[list[Row], list[Row]]:
    """Return the rows above the header and the rows below it, without repeated headers."""
    all_rows = _read_rows(text, header.delimiter, is_strict=True)
    *title_rows, header_row = islice(all_rows, header.row_index + 1)
    rows = list(islice((row for row in all_rows if row != header_row), MAX_PLACE_COUNT + 1))
    check_place_count(len(rows))
    return title_rows, rows


def _read_rows(text: str, delimiter: str, *, is_strict: bool = False) -> Iterator[Row]:
    """Yield each row that is not empty. Without `is_strict`, an unclosed quote absorbs the rest."""
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    try:
        for untrimmed_row in reader:
            if any(row := [cell.strip() for cell in untrimmed_row]):
                yield row
    except csv.Error as error:
        raise MalformedFileError(f"Invalid CSV at line {reader.line_num}: {error}.") from error
