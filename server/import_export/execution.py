"""Writes a confirmed import. Each step commits by itself, so a rerun resumes where it stopped."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import RecordType, Tombstone, Visibility
from friendships.record_writes import lock_owner
from import_export.list_writes import write_list
from import_export.models import Import, ImportStatus
from import_export.planning import PlannedTag
from tags.models import Tag
from tags.services import insert_tags

VISIBILITIES_BY_AUDIENCE_SIZE: list[str] = [
    Visibility.PRIVATE,
    Visibility.FRIENDS,
    Visibility.PUBLIC,
]


def execute_import(running_import: Import) -> None:
    for batch_id in running_import.batches.order_by("id").values_list("id", flat=True):
        _write_batch(running_import, batch_id)
    list_ids_by_tag_id = _write_lists(running_import)
    Import.objects.filter(id=running_import.id).exclude(status=ImportStatus.COMPLETED).update(
        status=ImportStatus.COMPLETED,
        pending_lists=[],
        unlocated_places=[
            {**place, "list_ids": list_ids_by_tag_id[place["id"]]}
            for place in running_import.unlocated_places
        ],
    )


@transaction.atomic
def _write_batch(running_import: Import, batch_id: int) -> None:
    owner = running_import.owner
    lock_owner(owner.id)
    batch = running_import.batches.filter(id=batch_id).first()
    if batch is None:
        # A second delivery of the same task has written it.
        return
    tags = [_build_tag(planned_tag, running_import.visibility) for planned_tag in batch.tags]
    # Another import of the same places can have run since this one was previewed.
    tag_ids = [tag.id for tag in tags]
    tombstones = Tombstone.objects.filter(owner=owner, record_type=RecordType.TAG)
    used_ids = {
        *Tag.objects.filter(id__in=tag_ids).values_list("id", flat=True),
        *tombstones.filter(record_id__in=tag_ids).values_list("record_id", flat=True),
    }
    new_tags = [tag for tag in tags if tag.id not in used_ids]
    insert_tags(owner=owner, tags=new_tags)
    batch.delete()
    Import.objects.filter(id=running_import.id).update(
        imported_count=F("imported_count") + len(new_tags),
        new_count=F("new_count") - len(used_ids),
        duplicate_count=F("duplicate_count") + len(used_ids),
    )


def _build_tag(planned_tag: PlannedTag, chosen_visibility: str) -> Tag:
    values: dict[str, Any] = {
        **planned_tag,
        "id": UUID(planned_tag["id"]),
        "created_at": datetime.fromisoformat(planned_tag["created_at"]),
    }
    visibility = _limit_visibility(chosen_visibility, values.pop("max_visibility"))
    return Tag(visibility=visibility, **values)


def _write_lists(running_import: Import) -> defaultdict[str, list[str]]:
    list_ids_by_tag_id = defaultdict(list)
    for planned_list in running_import.pending_lists:
        visibility = _limit_visibility(running_import.visibility, planned_list["max_visibility"])
        with transaction.atomic():
            lock_owner(running_import.owner_id)
            assigned_list_ids = write_list(
                owner=running_import.owner, planned_list=planned_list, visibility=visibility
            )
        for tag_id, list_id in assigned_list_ids.items():
            list_ids_by_tag_id[tag_id].append(list_id)
    return list_ids_by_tag_id


def _limit_visibility(chosen_visibility: str, max_visibility: str | None) -> str:
    """Restoring an export never gives a record a larger audience than it had."""
    visibilities = [chosen_visibility, max_visibility or chosen_visibility]
    return min(visibilities, key=VISIBILITIES_BY_AUDIENCE_SIZE.index)
