"""The write rules that tags and lists share: tombstones, last write wins and notifications."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import APIException

from accounts.models import RecordType, Tombstone, User, Visibility
from accounts.sync_versions import reserve_sync_version
from friendships.shared_records import SharedRecord
from friendships.visibility import load_viewer
from realtime.notifications import Topic, notify_users

# The key in `field_edit_times` whose time applies to every field that has no key of its own.
INITIAL_EDIT_KEY = "initial"


class RecordDeletedError(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "record_deleted"


class IdConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "id_conflict"
    default_detail = "id is not available."


def has_tombstone(owner: User, record_type: RecordType, record_id: UUID) -> bool:
    tombstones = Tombstone.objects.filter(owner=owner, record_type=record_type, record_id=record_id)
    return tombstones.exists()


def check_not_deleted(owner: User, record_type: RecordType, record_id: UUID) -> None:
    if has_tombstone(owner, record_type, record_id):
        raise RecordDeletedError(f"The {record_type} {record_id} was deleted.")


def create_tombstone(owner: User, record_type: RecordType, record_id: UUID) -> None:
    Tombstone.objects.get_or_create(
        owner=owner,
        record_type=record_type,
        record_id=record_id,
        defaults={"sync_version": reserve_sync_version(owner.id)},
    )


def register_edit(
    record: SharedRecord, field_names: Iterable[str], edited_at: datetime
) -> list[str]:
    """Store `edited_at` for each of `field_names` that has no later edit, and return those names.

    The caller assigns the values of the returned fields and saves `record`.
    """
    edit_times = record.field_edit_times
    initial_time = edit_times.setdefault(INITIAL_EDIT_KEY, record.updated_at.isoformat())
    accepted_field_names = [
        field_name
        for field_name in field_names
        if edited_at >= datetime.fromisoformat(edit_times.get(field_name, initial_time))
    ]
    edit_times.update(dict.fromkeys(accepted_field_names, edited_at.isoformat()))
    record.updated_at = max(record.updated_at, edited_at)
    return accepted_field_names


def notify_record_change(owner: User, visibilities: Iterable[str]) -> None:
    """Notify the owner's devices, and their friends unless every visibility is Private.

    `visibilities` holds the values before and after the change.
    """
    notify_users([owner.id], Topic.OWN_CONTENT)
    if any(visibility != Visibility.PRIVATE for visibility in visibilities):
        notify_users(load_viewer(owner.id).friend_ids, Topic.FRIEND_CONTENT)


def lock_owner(owner_id: UUID) -> None:
    """Take the lock of `reserve_sync_versions` before it is known whether a record will change."""
    User.objects.select_for_update(no_key=True).only("id").get(id=owner_id)
