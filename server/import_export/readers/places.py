"""Builds a place from the named text values that every format reduces to."""

import re
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from accounts.models import Visibility
from common.geometry import Coordinates
from import_export.parsed_file import NoticeCode, ParsedPlace
from import_export.readers.categories import find_category
from import_export.readers.dates import AmbiguousDateError, DateOrder, parse_date
from import_export.readers.field_names import Field, find_field
from import_export.readers.positions import (
    parse_google_maps_link,
    parse_position,
    parse_position_pair,
)
from tags.models import VisitStatus

NamedValues = list[tuple[str, str]]

# Google and many geocoders write this position when they have none.
MISSING_POSITION = Coordinates(0, 0)
_RATING = re.compile(r"(\d(?:[.,]\d+)?) ?(?:/ ?5|stars?|[★⭐])?", re.IGNORECASE)


def build_place(
    named_values: Iterable[tuple[str, str]], date_order: DateOrder | None = None
) -> ParsedPlace:
    """Use the first value of each field. A value that fits no field is appended to the note."""
    values: dict[Field, list[str]] = defaultdict(list)
    extra_lines = []
    for name, untrimmed_value in named_values:
        if value := untrimmed_value.strip():
            field = find_field(name)
            if field and _can_store(field, value, values[field]):
                values[field].append(value)
            else:
                extra_lines.append(f"{name}: {value}" if name else value)
    first_values = defaultdict(str, {field: texts[0] for field, texts in values.items() if texts})

    note = "\n".join(dict.fromkeys(values[Field.NOTE]))
    note_lines = set(note.splitlines())
    place = ParsedPlace(
        title=first_values[Field.TITLE],
        address=first_values[Field.ADDRESS],
        note="\n".join([note, *(line for line in extra_lines if line not in note_lines)]).strip(),
        labels=values[Field.LABELS],
        visit_status=first_values[Field.VISIT_STATUS].lower() or None,
        exported_id=parse_exported_id(first_values[Field.ID]),
        max_visibility=parse_visibility(first_values[Field.VISIBILITY]),
    )
    place.category, place.subcategory = find_category(*values[Field.CATEGORY], *values[Field.ICON])
    _set_position(place, first_values)
    _apply_link(place, first_values[Field.URL])
    _set_rating(place, first_values[Field.RATING])
    _set_date(place, first_values[Field.DATE], date_order)
    if values[Field.PHOTOS]:
        place.notice_codes.append(NoticeCode.LINKED_PHOTOS)
    if place.exported_id is None:
        _normalize_whitespace(place)
    return place


def split_labels(named_values: Iterable[tuple[str, str]], separators: str = ",;|\n") -> NamedValues:
    """Replace each value that holds several labels with one value for each label."""
    return [
        (name, part)
        for name, value in named_values
        for part in (
            re.split(f"[{separators}]", value) if find_field(name) is Field.LABELS else [value]
        )
    ]


def find_list_names(named_values: Iterable[tuple[str, str]]) -> list[str]:
    return [
        line.strip()
        for name, value in named_values
        if find_field(name) is Field.LISTS
        for line in value.splitlines()
        if line.strip()
    ]


def parse_exported_id(text: str) -> str | None:
    try:
        return str(UUID(text))
    except ValueError:
        return None


def parse_visibility(text: str) -> str | None:
    return text.lower() if text.lower() in Visibility.values else None


def _can_store(field: Field, value: str, earlier_values: list[str]) -> bool:
    match field:
        case Field.URL:
            return parse_google_maps_link(value) is not None
        case Field.CATEGORY:
            return any(find_category(value))
        case Field.VISIT_STATUS:
            return value.lower() in VisitStatus.values
        case Field.TITLE | Field.ADDRESS | Field.RATING | Field.DATE:
            return not earlier_values or value == earlier_values[0]
        case _:
            return True


def _normalize_whitespace(place: ParsedPlace) -> None:
    """Replace no-break spaces, and the line breaks of fields that the app shows on one line."""
    place.title = " ".join(place.title.split())
    place.address = " ".join(place.address.split())
    place.labels = [" ".join(label.split()) for label in place.labels]
    place.note = place.note.replace("\N{NO-BREAK SPACE}", " ")


def _set_position(place: ParsedPlace, values: dict[Field, str]) -> None:
    try:
        if values[Field.LAT] or values[Field.LNG]:
            place.position = parse_position(values[Field.LAT], values[Field.LNG])
        elif values[Field.POSITION]:
            place.position = parse_position_pair(values[Field.POSITION])
    except ValueError:
        place.notice_codes.append(NoticeCode.INVALID_POSITION)
    if place.position == MISSING_POSITION and not place.exported_id:
        place.position = None


def _apply_link(place: ParsedPlace, url: str) -> None:
    if link := parse_google_maps_link(url):
        place.position = place.position or link.position
        place.title = place.title or link.place_name
        place.google_cid = link.cid


def _set_rating(place: ParsedPlace, text: str) -> None:
    if not text:
        return
    match = _RATING.fullmatch(text)
    rating = float(match[1].replace(",", ".")) if match else len(re.findall("[★⭐*]", text))
    if 1 <= rating <= 5:
        place.rating = int(rating + 0.5)
        if place.rating != rating:
            place.notice_codes.append(NoticeCode.ROUNDED_RATING)
    elif not (match and rating == 0):
        place.notice_codes.append(NoticeCode.INVALID_RATING)


def _set_date(place: ParsedPlace, text: str, date_order: DateOrder | None) -> None:
    try:
        place.created_at = parse_date(text, date_order) if text else None
    except AmbiguousDateError:
        place.notice_codes.append(NoticeCode.AMBIGUOUS_DATE)
    except ValueError:
        place.notice_codes.append(NoticeCode.INVALID_DATE)
