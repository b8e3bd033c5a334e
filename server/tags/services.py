from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import RecordType, User
from accounts.sync_versions import reserve_sync_version, reserve_sync_versions
from common.geometry import Coordinates
from friendships.record_writes import (
    IdConflictError,
    check_not_deleted,
    create_tombstone,
    lock_owner,
    notify_record_change,
    register_edit,
)
from tags.derived_fields import fill_addresses, index_for_search, refill_address
from tags.models import Photo, Tag
from tags.photo_attachments import attach_photos
from tags.photos import delete_photos


@transaction.atomic
def create_tag(*, owner: User, tag_id: UUID, photo_ids: Sequence[UUID] = (), **values: Any) -> Tag:
    """Create a tag from the field `values`. Repeating a `tag_id` returns the stored tag."""
    lock_owner(owner.id)
    check_not_deleted(owner, RecordType.TAG, tag_id)
    if stored_tag := Tag.objects.filter(id=tag_id).first():
        if stored_tag.owner_id != owner.id:
            raise IdConflictError
        return stored_tag
    values.setdefault("visibility", owner.default_visibility)
    tag = Tag(id=tag_id, **values)
    insert_tags(owner=owner, tags=[tag])
    if photo_ids:
        attach_photos(tag, photo_ids, is_latest_order=True)
    return tag


@transaction.atomic(savepoint=False)
def insert_tags(*, owner: User, tags: Sequence[Tag]) -> None:
    """Insert `tags`, which are valid and have unused ids, in a constant number of queries."""
    sync_versions = reserve_sync_versions(owner.id, len(tags))
    for tag, sync_version in zip(tags, sync_versions, strict=True):
        tag.owner = owner
        tag.sync_version = sync_version
    fill_addresses(tags)
    index_for_search(tags)
    Tag.objects.bulk_create(tags)
    notify_record_change(owner, [tag.visibility for tag in tags])


@transaction.atomic
def update_tag(
    *,
    owner: User,
    tag_id: UUID,
    updated_at: datetime,
    photo_ids: Sequence[UUID] = (),
    **values: Any,
) -> Tag:
    """Apply each of the field `values` unless that field was edited after `updated_at`."""
    sync_version = reserve_sync_version(owner.id)
    check_not_deleted(owner, RecordType.TAG, tag_id)
    tag = get_object_or_404(Tag, id=tag_id, owner=owner)
    previous_visibility = tag.visibility
    previous_position = Coordinates(tag.lat, tag.lng)

    for field_name in register_edit(tag, values, updated_at):
        setattr(tag, field_name, values[field_name])
    if photo_ids:
        is_latest_order = bool(register_edit(tag, ["photo_ids"], updated_at))
        attach_photos(tag, photo_ids, is_latest_order=is_latest_order)
    if "lat" in values or not tag.address:
        refill_address(tag, previous_position)
    index_for_search([tag])

    tag.sync_version = sync_version
    tag.save()
    notify_record_change(owner, [previous_visibility, tag.visibility])
    return tag


@transaction.atomic
def delete_tag(*, owner: User, tag_id: UUID) -> None:
    """Delete the tag with its photos and saves.

    The tombstone is stored even if the tag is absent, because a delayed create can still arrive.
    """
    create_tombstone(owner, RecordType.TAG, tag_id)
    # The row lock makes a concurrent save by another user commit first or find no tag.
    tag = Tag.objects.select_for_update().filter(id=tag_id, owner=owner).first()
    if tag is not None:
        delete_photos(Photo.objects.filter(tag=tag))
        tag.delete()
        notify_record_change(owner, [tag.visibility])
