import json
from collections.abc import Iterator
from typing import Any

from accounts.models import User
from import_export.exporters.records import (
    get_own_tags,
    iterate_in_pages,
    serialize_lists,
    serialize_tag,
)
from tags.models import Photo, Tag


def generate_geojson(owner: User, *, has_photo_paths: bool = False) -> Iterator[bytes]:
    """Yield a FeatureCollection whose foreign member `lists` holds the ordered lists."""
    tags = get_own_tags(owner)
    if has_photo_paths:
        tags = tags.prefetch_related("photos")
    yield b'{"type": "FeatureCollection", "features": ['
    for index, tag in enumerate(iterate_in_pages(tags)):
        feature = _build_feature(tag)
        if has_photo_paths:
            feature["properties"]["photos"] = list(map(get_archive_path, tag.photos.all()))
        yield (b",\n" if index else b"\n") + _encode_json(feature)
    yield b'\n], "lists": ' + _encode_json(serialize_lists(owner)) + b"}\n"


def get_archive_path(photo: Photo) -> str:
    return f"photos/{photo.id}.jpg"


def _encode_json(value: object) -> bytes:
    return json.dumps(value, ensure_ascii=False).encode()


def _build_feature(tag: Tag) -> dict[str, Any]:
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [tag.lng, tag.lat]},
        "properties": serialize_tag(tag),
    }
