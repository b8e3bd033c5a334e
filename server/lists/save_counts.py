"""Maintains `Tag.save_count`: the active users, other than its owner, who have it in a list."""

from collections import defaultdict
from collections.abc import Iterable
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import Count

from accounts.sync_versions import reserve_sync_versions
from friendships.record_writes import lock_owner
from lists.models import Save
from realtime.notifications import Topic, notify_users
from tags.models import Tag


def recount_saves_on_commit(tag_ids: Iterable[UUID]) -> None:
    """Recount the saves of `tag_ids` after the current transaction commits.

    A recount locks the tag's owner. Inside the saving user's transaction, two users who saved each
    other's tags would deadlock.
    """
    transaction.on_commit(partial(_recount_saves, list(tag_ids)))


def recount_saves_of_user_on_commit(user_id: UUID) -> None:
    saves = Save.objects.filter(tag_list__owner_id=user_id).exclude(tag__owner_id=user_id)
    recount_saves_on_commit(saves.values_list("tag_id", flat=True))


def _recount_saves(tag_ids: list[UUID]) -> None:
    tag_ids_by_owner_id = defaultdict(list)
    for tag_id, owner_id in Tag.objects.filter(id__in=tag_ids).values_list("id", "owner_id"):
        tag_ids_by_owner_id[owner_id].append(tag_id)
    for owner_id, owner_tag_ids in tag_ids_by_owner_id.items():
        _recount_saves_of_owner(owner_id, owner_tag_ids)


@transaction.atomic
def _recount_saves_of_owner(owner_id: UUID, tag_ids: list[UUID]) -> None:
    # Counting under the lock makes the last of several concurrent recounts see every save.
    lock_owner(owner_id)
    save_counts = dict(
        Save.objects.filter(tag_id__in=tag_ids, tag_list__owner__is_active=True)
        .exclude(tag_list__owner_id=owner_id)
        .values_list("tag_id")
        .annotate(Count("tag_list__owner_id", distinct=True))
    )
    tags = Tag.objects.filter(id__in=tag_ids).only("save_count")
    stale_tags = [tag for tag in tags if tag.save_count != save_counts.get(tag.id, 0)]
    if not stale_tags:
        return
    sync_versions = reserve_sync_versions(owner_id, len(stale_tags))
    for tag, sync_version in zip(stale_tags, sync_versions, strict=True):
        tag.save_count = save_counts.get(tag.id, 0)
        tag.sync_version = sync_version
    Tag.objects.bulk_update(stale_tags, ["save_count", "sync_version"])
    notify_users([owner_id], Topic.OWN_CONTENT)
