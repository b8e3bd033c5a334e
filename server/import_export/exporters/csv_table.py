import codecs
import csv
import io
from collections import defaultdict
from collections.abc import Iterable, Iterator

from accounts.models import User
from import_export.exporters.records import (
    get_own_tags,
    iterate_in_pages,
    serialize_lists,
    serialize_tag,
)
from import_export.formula_escaping import escape_formulas
from tags.models import Tag


def generate_csv(owner: User) -> Iterator[bytes]:
    list_names_by_tag_id = defaultdict(list)
    for tag_list in serialize_lists(owner):
        for tag_id in tag_list["tagIds"]:
            list_names_by_tag_id[tag_id].append(tag_list["name"])

    # Excel reads a file as UTF-8 only when it starts with a byte order mark.
    yield codecs.BOM_UTF8 + _encode_row([*serialize_tag(Tag()), "lists"])
    for tag in iterate_in_pages(get_own_tags(owner)):
        values = serialize_tag(tag) | {
            "labels": ", ".join(tag.labels),
            "lists": "\n".join(list_names_by_tag_id[str(tag.id)]),
        }
        yield _encode_row(values.values())


def _encode_row(values: Iterable[object]) -> bytes:
    buffer = io.StringIO()
    cells = [escape_formulas(value) if isinstance(value, str) else value for value in values]
    csv.writer(buffer).writerow(cells)
    return buffer.getvalue().encode()
