"""What the KML and GPX readers share."""

import html
import re
from xml.etree.ElementTree import Element, ParseError

from defusedxml import ElementTree

from import_export.errors import MalformedFileError
from import_export.parsed_file import check_place_count
from import_export.readers.places import NamedValues

_LINE_BREAK_TAG = re.compile(r"<br ?/?>|</(?:p|div|li|tr|h\d)>", re.IGNORECASE)
_LINK_ELEMENT = re.compile(r'<a (?>[^<>]*?href=")([^"<>]+)"[^<>]*>([^<]*)</a>', re.IGNORECASE)
_IMAGE_TAG = re.compile(r"<img [^<>]*>", re.IGNORECASE)
# Only known tags are removed, because a plain-text note can contain "<ask for Mia>".
_FORMATTING_TAG = re.compile(
    r"</?(?:a|b|body|div|em|font|h\d|head|hr|html|i|img|li|ol|p|span|strong|table|tbody|td|th|tr|u|ul)"
    r"(?:\s[^<>]*)?/?>",
    re.IGNORECASE,
)


def parse_xml(content: bytes) -> Element:
    """Return the root element. Tags are reduced to local names, because namespace URIs vary."""
    # Counting first refuses an oversized file without the seconds that parsing it takes.
    check_place_count(content.count(b"<Placemark") + content.count(b"<wpt"))
    try:
        root = ElementTree.fromstring(content)
    except (ParseError, ValueError, LookupError) as error:
        raise MalformedFileError(f"Invalid XML: {error}.") from error
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    return root


def find_text(element: Element, path: str) -> str:
    return element.findtext(path, default="").strip()


def read_description(markup: str) -> NamedValues:
    images = [("photos", image_tag) for image_tag in _IMAGE_TAG.findall(markup)]
    return [("note", convert_html_to_text(markup)), *images]


def convert_html_to_text(markup: str) -> str:
    text = _LINK_ELEMENT.sub(_format_link, _LINE_BREAK_TAG.sub("\n", markup))
    return html.unescape(_FORMATTING_TAG.sub("", text.replace("</td>", " "))).strip()


def _format_link(match: re.Match[str]) -> str:
    url, link_text = match.groups()
    return url if link_text in url else f"{link_text} ({url})"
