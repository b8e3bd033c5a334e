"""Loads the tags that a read selected.

Both functions check visibility again, because a tag can change after its id was selected.
"""

from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Subquery

from friendships.visibility import Viewer
from tags.models import Photo, Tag
from tags.selectors import get_visible_tags
from tags.serializers import TagCardFieldsSerializer

_CARD_FIELD_NAMES = list(TagCardFieldsSerializer().fields)


def load_tags(viewer: Viewer, tag_ids: list[UUID]) -> list[Tag]:
    """Load what TagSerializer reads, in the order of `tag_ids`."""
    tags_by_id = get_visible_tags(viewer).in_bulk(tag_ids)
    return [tags_by_id[tag_id] for tag_id in tag_ids if tag_id in tags_by_id]


def load_pins(viewer: Viewer, tag_ids: list[UUID]) -> list[dict[str, Any]]:
    """Load what TagPinSerializer reads."""
    first_photo_id = Subquery(Photo.objects.filter(tag_id=OuterRef("id")).values("id")[:1])
    tags = Tag.objects.filter_visible_to(viewer).filter(id__in=tag_ids)
    pins = list(tags.values(*_CARD_FIELD_NAMES, photo_id=first_photo_id))
    for pin in pins:
        photo_id = pin.pop("photo_id")
        pin["thumbnail_url"] = Photo(id=photo_id).thumbnail_url if photo_id else None
    return pins
