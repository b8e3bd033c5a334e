from collections.abc import Sequence
from uuid import UUID

from rest_framework.exceptions import ValidationError

from accounts.models import RecordType, Tombstone
from tags.models import MAX_PHOTO_COUNT, Photo, Tag


def attach_photos(tag: Tag, photo_ids: Sequence[UUID], *, is_latest_order: bool) -> None:
    """Attach `photo_ids` to `tag`, keeping the photos that another device attached.

    With `is_latest_order`, `photo_ids` come first. Otherwise the stored order comes first.
    """
    requested_photos = _load_requested_photos(tag, photo_ids)
    attached_photos = list(Photo.objects.filter(tag=tag))
    if is_latest_order:
        photos = list(dict.fromkeys(requested_photos + attached_photos))
    else:
        photos = list(dict.fromkeys(attached_photos + requested_photos))
    if len(photos) > MAX_PHOTO_COUNT:
        message = f"The tag would have {len(photos)} photos. The limit is {MAX_PHOTO_COUNT}."
        raise ValidationError({"photo_ids": message}, code="too_many_photos")
    for sort_index, photo in enumerate(photos):
        photo.tag = tag
        photo.sort_index = sort_index
    Photo.objects.bulk_update(photos, ["tag", "sort_index"])


def _load_requested_photos(tag: Tag, photo_ids: Sequence[UUID]) -> list[Photo]:
    """Return the photos of `photo_ids` in order, without those that the owner has deleted."""
    tombstones = Tombstone.objects.filter(
        owner_id=tag.owner_id, record_type=RecordType.PHOTO, record_id__in=photo_ids
    )
    deleted_ids = set(tombstones.values_list("record_id", flat=True))
    remaining_ids = [photo_id for photo_id in photo_ids if photo_id not in deleted_ids]
    photos_by_id = Photo.objects.filter(owner_id=tag.owner_id).in_bulk(remaining_ids)
    for photo_id in remaining_ids:
        if photo_id not in photos_by_id:
            message = f"The photo {photo_id} is not among the caller's uploads."
            raise ValidationError({"photo_ids": message}, code="unknown_photo")
        if photos_by_id[photo_id].tag_id not in (None, tag.id):
            message = f"The photo {photo_id} is attached to another tag."
            raise ValidationError({"photo_ids": message}, code="photo_in_use")
    return [photos_by_id[photo_id] for photo_id in remaining_ids]
