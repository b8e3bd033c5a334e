"""Parses coordinates as people, spreadsheets and Google Maps links write them."""

import re
from typing import NamedTuple
from urllib.parse import unquote_plus

from common.geometry import Coordinates

_NUMBER = r"\d{1,3}(?:\.\d+)?"
_NUMBER_PUNCTUATION = str.maketrans("−–－,．", "---..")
_DECIMAL_DEGREES = re.compile(r"[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:E[+-]?\d+)?")
_SEXAGESIMAL_DEGREES = re.compile(
    rf"([+-]?)({_NUMBER})[°º](?:({_NUMBER})['′’])?(?:({_NUMBER})(?:\"|″|”|''))?"
)
_WKT_POINT = re.compile(r"POINT ?Z? ?\( ?(\S+) ([^\s)]+)", re.IGNORECASE)

_URL_PAIR = rf"(-?{_NUMBER}), ?(-?{_NUMBER})(?:$|[/?&])"
# "@lat,lng" is absent, because it is the center of the viewport and not the place.
_URL_POSITIONS = [
    re.compile(rf"!3d(-?{_NUMBER})!4d(-?{_NUMBER})"),
    re.compile(rf"(?:/search/|/place/|[?&](?:q|query)=(?:loc:)?){_URL_PAIR}"),
]
_GOOGLE_MAPS_URL = re.compile(
    r"https?://(?:maps\.google\.|(?:www\.)?google\.[a-z.]+/maps|maps\.app\.goo\.gl|goo\.gl/maps)",
    re.IGNORECASE,
)


class GoogleMapsLink(NamedTuple):
    position: Coordinates | None
    # Google's identifier of the place.
    cid: int | None
    place_name: str


def parse_position(lat_text: str, lng_text: str) -> Coordinates:
    """Raise ValueError unless `lat_text` and `lng_text` are degrees within their ranges."""
    position = Coordinates(_parse_degrees(lat_text, "N", "S"), _parse_degrees(lng_text, "E", "W"))
    if abs(position.lat) > 90 or abs(position.lng) > 180:
        raise ValueError(f"{position} is out of range.")
    return position


def parse_position_pair(text: str) -> Coordinates:
    """Parse "lat, lng" or the WKT "POINT (lng lat)". Raise ValueError for other text."""
    if match := _WKT_POINT.match(text):
        return parse_position(match[2], match[1])
    for separator in (";", ", ", " ", ","):
        if len(parts := text.strip("()").split(separator)) == 2:
            return parse_position(*parts)
    raise ValueError(f"Expected two coordinates, got {text!r}.")


def _parse_degrees(text: str, positive_hemisphere: str, negative_hemisphere: str) -> float:
    text = "".join(text.upper().split()).translate(_NUMBER_PUNCTUATION)
    hemisphere_sign = -1 if negative_hemisphere in text and "-" not in text else 1
    text = text.strip(positive_hemisphere + negative_hemisphere)
    if _DECIMAL_DEGREES.fullmatch(text):
        return hemisphere_sign * float(text)
    if match := _SEXAGESIMAL_DEGREES.fullmatch(text):
        sign, degrees, minutes, seconds = match.groups(default="0")
        magnitude = float(degrees) + float(minutes) / 60 + float(seconds) / 3600
        return -magnitude if sign == "-" else hemisphere_sign * magnitude
    raise ValueError(f"Expected degrees, got {text!r}.")


def parse_google_maps_link(url: str) -> GoogleMapsLink | None:
    if not _GOOGLE_MAPS_URL.match(url):
        return None
    position = _find_link_position(unquote_plus(url))
    name_match = re.search(r"(?:/place/|[?&]q=)(?!data=)([^/?&]+)", url)
    place_name = unquote_plus(name_match[1]) if name_match else ""
    if re.search(_URL_PAIR, place_name):
        place_name = ""
    return GoogleMapsLink(position, _find_link_cid(url), place_name)


def _find_link_position(url: str) -> Coordinates | None:
    for pattern in _URL_POSITIONS:
        if match := pattern.search(url):
            try:
                return parse_position(match[1], match[2])
            except ValueError:
                return None
    return None


def _find_link_cid(url: str) -> int | None:
    """The second half of a feature id, "0x…:0x…", is the cid in hexadecimal."""
    if match := re.search(r"[?&]cid=(\d{1,20})", url):
        return int(match[1])
    if match := re.search(r"(?:!1s|ftid=)0x[0-9a-f]{1,16}:0x([0-9a-f]{1,16})", url):
        return int(match[1], 16)
    return None
