import html
import re
from collections.abc import Iterator
from xml.sax.saxutils import escape

from accounts.models import User
from import_export.exporters.records import get_own_tags, iterate_in_pages, serialize_tag
from lists.models import TagList
from tags.models import Tag

EXTENDED_DATA_NAMES = [
    "category",
    "subcategory",
    "labels",
    "rating",
    "visitStatus",
    "visibility",
    "id",
]
_CHARACTERS_FORBIDDEN_IN_XML = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def generate_kml(owner: User) -> Iterator[bytes]:
    """Yield a document with a folder for each list, followed by the tags that are in no list."""
    tags = get_own_tags(owner)
    yield b'<?xml version="1.0" encoding="UTF-8"?>\n'
    yield b'<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Pinfolio</name>\n'
    for tag_list in TagList.objects.filter(owner=owner).order_by("created_at"):
        name = _format_element("name", tag_list.name)
        yield f"<Folder>{name}{_format_description(tag_list.description or '')}\n".encode()
        list_tags = tags.filter(saves__tag_list=tag_list).order_by("saves__sort_index")
        yield from map(_encode_placemark, list_tags)
        yield b"</Folder>\n"
    yield from map(_encode_placemark, iterate_in_pages(tags.exclude(saves__tag_list__owner=owner)))
    yield b"</Document></kml>\n"


def _encode_placemark(tag: Tag) -> bytes:
    values = serialize_tag(tag) | {"labels": ", ".join(tag.labels)}
    extended_data = "".join(
        f'<Data name="{name}">{_format_element("value", str(values[name]))}</Data>'
        for name in EXTENDED_DATA_NAMES
        if values[name]
    )
    elements = [
        _format_element("name", tag.title),
        _format_element("address", tag.address),
        _format_description(tag.note),
        f"<TimeStamp><when>{values['createdAt']}</when></TimeStamp>",
        f"<ExtendedData>{extended_data}</ExtendedData>",
        f"<Point><coordinates>{tag.lng},{tag.lat}</coordinates></Point>",
    ]
    return f"<Placemark>{''.join(elements)}</Placemark>\n".encode()


def _format_description(text: str) -> str:
    """Map apps render a description as HTML, so `text` is escaped for HTML and then for XML."""
    return _format_element("description", html.escape(text, quote=False).replace("\n", "<br>"))


def _format_element(name: str, text: str) -> str:
    return f"<{name}>{escape(_CHARACTERS_FORBIDDEN_IN_XML.sub('', text))}</{name}>" if text else ""
