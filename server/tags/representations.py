"""Loads tags in the form that their serializers describe, for responses that hold many.

Tag instances and serializer fields cost several times more than the queries, so these functions
copy the serializers' fields from database rows.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from rest_framework.serializers import BaseSerializer

from accounts.models import User
from accounts.serializers import UserSummarySerializer
from common.lookups import IdIn
from tags.models import Photo, PhotoSize, Tag, build_photo_url
from tags.serializers import PhotoSerializer, TagCardFieldsSerializer, TagSerializer

_CARD_FIELD_NAMES = list(TagCardFieldsSerializer().fields)
_TAG_FIELD_NAMES = [
    name for name, field in TagSerializer().fields.items() if not isinstance(field, BaseSerializer)
]
_OWNER_FIELD_NAMES = list(UserSummarySerializer().fields)
_PHOTO_FIELD_NAMES = list(PhotoSerializer().fields)

Representation = dict[str, Any]


def load_pin_representations(tags: QuerySet[Tag]) -> list[Representation]:
    """Return the data of TagPinSerializer for each of `tags`."""
    first_photo_id = Subquery(Photo.objects.filter(tag_id=OuterRef("id")).values("id")[:1])
    pins = list(tags.values(*_CARD_FIELD_NAMES, photo_id=first_photo_id))
    for pin in pins:
        photo_id = pin.pop("photo_id")
        pin["thumbnail_url"] = build_photo_url(photo_id, PhotoSize.THUMBNAIL) if photo_id else None
    return pins


def load_tag_representations(tags: QuerySet[Tag]) -> list[Representation]:
    """Return the data of TagSerializer for each of `tags`, in three queries."""
    rows = list(tags.values(*_TAG_FIELD_NAMES))
    owners_by_id = _load_owners_by_id({row["owner_id"] for row in rows})
    tags_by_id = {
        row["id"]: {**row, "owner": owners_by_id[row["owner_id"]], "photos": []} for row in rows
    }
    for photo in Photo.objects.filter(IdIn("tag_id", tags_by_id)):
        tags_by_id[photo.tag_id]["photos"].append(_copy_attributes(photo, _PHOTO_FIELD_NAMES))
    return list(tags_by_id.values())


def _load_owners_by_id(owner_ids: Collection[UUID]) -> dict[UUID, Representation]:
    owners = User.objects.filter(IdIn("id", owner_ids)).only("handle", "display_name", "avatar")
    return {owner.id: _copy_attributes(owner, _OWNER_FIELD_NAMES) for owner in owners}


def _copy_attributes(instance: User | Photo, names: list[str]) -> Representation:
    return {name: getattr(instance, name) for name in names}
