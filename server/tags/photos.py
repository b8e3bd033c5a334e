"""Uploads and deletes the photos of tags."""

from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from accounts.models import RecordType, User
from accounts.sync_versions import reserve_sync_version
from common.files import delete_files_on_commit
from common.images import convert_image
from friendships.record_writes import (
    IdConflictError,
    check_not_deleted,
    create_tombstone,
    lock_owner,
    notify_record_change,
)
from tags.models import Photo, PhotoSize, Tag

MAX_EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: 2048, PhotoSize.FEED: 1080, PhotoSize.THUMBNAIL: 400}


def create_photo(*, owner: User, photo_id: UUID, file: File) -> Photo:
    """Store `file` in every size. Repeating a `photo_id` returns the stored photo unchanged."""
    image = convert_image(file, MAX_EDGE_PIXELS_BY_SIZE.values())
    with transaction.atomic():
        lock_owner(owner.id)
        check_not_deleted(owner, RecordType.PHOTO, photo_id)
        photo, is_new = Photo.objects.get_or_create(
            id=photo_id, defaults={"owner": owner, "width": image.width, "height": image.height}
        )
        if photo.owner_id != owner.id:
            raise IdConflictError
        if is_new:
            for size, jpeg in zip(MAX_EDGE_PIXELS_BY_SIZE, image.jpeg_files, strict=True):
                default_storage.save(photo.get_file_path(size), jpeg)
    return photo


@transaction.atomic
def delete_photo(*, owner: User, photo_id: UUID) -> None:
    create_tombstone(owner, RecordType.PHOTO, photo_id)
    tag = Tag.objects.filter(owner=owner, photos=photo_id).first()
    delete_photos(Photo.objects.filter(owner=owner, id=photo_id))
    if tag is not None:
        tag.sync_version = reserve_sync_version(owner.id)
        tag.save(update_fields=["sync_version"])
        notify_record_change(owner, [tag.visibility])


def delete_photos(photos: QuerySet[Photo]) -> None:
    """Delete the rows of `photos` now and their files after the commit."""
    file_paths = [photo.get_file_path(size) for photo in photos for size in PhotoSize]
    photos.delete()
    delete_files_on_commit(file_paths)
