"""Parses dates. A time without a zone is taken as UTC."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from enum import Enum

_NUMERIC_DATE = re.compile(r"(\d{1,2})([/.-]) ?(\d{1,2})[/.-] ?\d{2,4}\b")
_SPREADSHEET_SERIAL_DATE = re.compile(r"(\d{5})(?:[.,]\d+)?")
_TIME = re.compile(r"(\d{1,2}):(\d\d)(?::(\d\d))?\s?(?:([ap])\.?m\.?)?(?: utc| gmt|z)?$")
_UNAMBIGUOUS_FORMATS = [
    "%Y %m %d",
    "%d %b %Y",
    "%b %d %Y",
    "%d %b %y",
    "%a %d %b %Y",
    "%a %b %d %Y",
]
# A date without a time is stored as noon, which is the same day in nearly every time zone.
NOON_HOUR = 12
MIN_YEAR = 1900
SPREADSHEET_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)


class DateOrder(Enum):
    DAY_FIRST = "%d %m"
    MONTH_FIRST = "%m %d"


class AmbiguousDateError(ValueError):
    pass


def detect_date_order(date_texts: Iterable[str]) -> DateOrder | None:
    """Return the order that a column's dates prove, as 25/12/2024 does."""
    orders = set()
    for match in filter(None, map(_NUMERIC_DATE.match, date_texts)):
        if int(match[3]) > 12:
            orders.add(DateOrder.MONTH_FIRST)
        elif int(match[1]) > 12 or match[2] == ".":
            orders.add(DateOrder.DAY_FIRST)
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, date_order: DateOrder | None) -> datetime:
    """Raise ValueError, or AmbiguousDateError when `text` needs a `date_order` and has none."""
    try:
        value = datetime.fromisoformat(text)
    except ValueError:
        value = _parse_local_date(text.lower(), date_order or detect_date_order([text]))
    if value.year < MIN_YEAR:
        raise ValueError(f"Expected a year from {MIN_YEAR}, got {value.year}.")
    if ":" not in text:
        value = value.replace(hour=NOON_HOUR)
    return value.replace(tzinfo=value.tzinfo or UTC)


def _parse_local_date(text: str, date_order: DateOrder | None) -> datetime:
    if match := _SPREADSHEET_SERIAL_DATE.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    formats = _UNAMBIGUOUS_FORMATS
    if match := _NUMERIC_DATE.match(text):
        if date_order is None and int(match[1]) != int(match[3]):
            raise AmbiguousDateError(f"{text!r} can be day first or month first.")
        day_and_month = (date_order or DateOrder.DAY_FIRST).value
        formats = [f"{day_and_month} %Y", f"{day_and_month} %y"]
    # "March 5th, 2024" becomes "mar 5 2024".
    words = re.findall(r"\d+|(?<![a-z])[a-z]{3}", _TIME.sub("", text))
    for date_format in formats:
        with suppress(ValueError):
            day = datetime.strptime(" ".join(words), date_format).replace(tzinfo=UTC)
            return _set_time(day, text)
    raise ValueError(f"Expected a date, got {text!r}.")


def _set_time(day: datetime, text: str) -> datetime:
    match = _TIME.search(text)
    if match is None:
        return day
    hour = int(match[1])
    if meridiem := match[4]:
        hour = hour % 12 + (12 if meridiem == "p" else 0)
    return day.replace(hour=hour, minute=int(match[2]), second=int(match[3] or 0))
