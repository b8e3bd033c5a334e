"""Fits parsed values to the limits of tags and lists, and records each change."""

import re

from common.text import normalize_text
from import_export.parsed_file import NoticeCode, ParsedFile, ParsedList, ParsedPlace
from lists.models import MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_NAME_LENGTH
from tags.labels import normalize_labels
from tags.models import (
    MAX_ADDRESS_LENGTH,
    MAX_LABEL_COUNT,
    MAX_LABEL_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_TITLE_LENGTH,
)

DEFAULT_TITLE = "Dropped pin"
DEFAULT_LIST_NAME = "Imported places"
# JSON can encode NUL and unpaired surrogates, which PostgreSQL cannot store.
_UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")


def clean_text(text: str) -> str:
    return normalize_text(_UNSTORABLE_CHARACTERS.sub("", text))


def shorten_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"


def fit_place_to_limits(place: ParsedPlace) -> None:
    def fit_text(text: str, max_length: int, notice_code: NoticeCode) -> str:
        text = clean_text(text)
        if len(text) > max_length:
            place.notice_codes.append(notice_code)
        return shorten_text(text, max_length)

    place.title = (
        fit_text(place.title, MAX_TITLE_LENGTH, NoticeCode.SHORTENED_TITLE) or DEFAULT_TITLE
    )
    place.address = fit_text(place.address, MAX_ADDRESS_LENGTH, NoticeCode.SHORTENED_ADDRESS)
    place.note = fit_text(place.note, MAX_NOTE_LENGTH, NoticeCode.SHORTENED_NOTE)
    fitted_labels = (
        fit_text(label, MAX_LABEL_LENGTH, NoticeCode.SHORTENED_LABELS)
        for label in normalize_labels(place.labels)
    )
    labels = list(dict.fromkeys(filter(None, fitted_labels)))
    if len(labels) > MAX_LABEL_COUNT:
        place.notice_codes.append(NoticeCode.SHORTENED_LABELS)
    place.labels = labels[:MAX_LABEL_COUNT]


def fit_list_to_limits(parsed_list: ParsedList, parsed_file: ParsedFile) -> None:
    name = clean_text(parsed_list.name) or DEFAULT_LIST_NAME
    description = clean_text(parsed_list.description)
    parsed_list.name = shorten_text(name, MAX_LIST_NAME_LENGTH)
    parsed_list.description = shorten_text(description, MAX_LIST_DESCRIPTION_LENGTH)
    if (parsed_list.name, parsed_list.description) != (name, description):
        parsed_file.add_notice(NoticeCode.SHORTENED_LIST, parsed_list.name)
