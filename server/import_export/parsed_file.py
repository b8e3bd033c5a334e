"""What the readers produce, whatever the format."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import TypedDict

from django.db import models

from common.geometry import Coordinates
from import_export.errors import MAX_PLACE_COUNT, TooManyPlacesError


class NoticeCode(models.TextChoices):
    """Why a record or a file was skipped, or how a record was changed."""

    DUPLICATE = "duplicate"
    NOT_A_POINT = "not_a_point"
    LINKED_FILE = "linked_file"
    UNRELATED_FILE = "unrelated_file"
    UNREADABLE_FILE = "unreadable_file"
    EXTRA_CELLS = "extra_cells"
    INVALID_POSITION = "invalid_position"
    INVALID_RATING = "invalid_rating"
    ROUNDED_RATING = "rounded_rating"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    SHORTENED_TITLE = "shortened_title"
    SHORTENED_ADDRESS = "shortened_address"
    SHORTENED_NOTE = "shortened_note"
    SHORTENED_LABELS = "shortened_labels"
    SHORTENED_LIST = "shortened_list"
    LINKED_PHOTOS = "linked_photos"


class Notice(TypedDict):
    code: str
    # The title of the record, or the name of the list or file.
    subject: str


@dataclass(eq=False)
class ParsedPlace:
    title: str = ""
    position: Coordinates | None = None
    address: str = ""
    note: str = ""
    labels: list[str] = field(default_factory=list)
    rating: int | None = None
    category: str | None = None
    subcategory: str | None = None
    visit_status: str | None = None
    created_at: datetime | None = None
    # Both are set only in a file that Pinfolio exported.
    exported_id: str | None = None
    max_visibility: str | None = None
    google_cid: int | None = None
    notice_codes: list[NoticeCode] = field(default_factory=list)


@dataclass(eq=False)
class ParsedList:
    name: str
    description: str = ""
    exported_id: str | None = None
    max_visibility: str | None = None
    places: list[ParsedPlace] = field(default_factory=list)


@dataclass(eq=False)
class ParsedFile:
    places: list[ParsedPlace] = field(default_factory=list)
    # The key is the exported id of a list, or else its name.
    lists: dict[str, ParsedList] = field(default_factory=dict)
    notices: list[Notice] = field(default_factory=list)

    def add_place(self, place: ParsedPlace, *list_names: str) -> None:
        self.places.append(place)
        check_place_count(len(self.places))
        for list_name in list_names:
            self.get_or_add_list(list_name).places.append(place)

    def get_or_add_list(self, name: str) -> ParsedList:
        check_place_count(len(self.lists))
        return self.lists.setdefault(name, ParsedList(name))

    def describe_list(self, name: str, description: str) -> None:
        """Set the description of the list `name`, if any place was added to it."""
        if name in self.lists:
            self.lists[name].description = description

    def add_notice(self, code: NoticeCode, subject: str) -> None:
        self.notices.append(Notice(code=code, subject=subject))
        check_place_count(len(self.notices))

    def extend(self, other: "ParsedFile") -> None:
        self.places += other.places
        self.notices += other.notices
        for key, other_list in other.lists.items():
            if key in self.lists:
                self.lists[key].places += other_list.places
            else:
                self.lists[key] = other_list
        check_place_count(max(len(self.places), len(self.notices), len(self.lists)))


def check_place_count(place_count: int) -> None:
    if place_count > MAX_PLACE_COUNT:
        raise TooManyPlacesError
