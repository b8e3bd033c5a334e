"""Erases the rows and files of a deleted account."""

from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q

from accounts.avatars import get_avatar_directory
from accounts.models import User
from accounts.sync_versions import reserve_sync_versions
from lists.models import Save, TagList
from lists.save_counts import recount_saves_of_user_on_commit
from realtime.notifications import Topic, notify_users
from tag_queries.orphan_terms import delete_orphan_search_terms, list_owner_search_terms
from tags.models import Tag, get_photo_directory

TAG_BATCH_SIZE = 1000


def purge_account(user_id: UUID) -> None:
    """Erase `user_id`. Call this outside a transaction.

    Each step commits by itself and is idempotent. The User row is deleted after its files and
    tags, so the next run finds and resumes an interrupted purge.
    """
    search_terms = list_owner_search_terms(user_id)
    # The recount that followed the deletion request may have been interrupted.
    recount_saves_of_user_on_commit(user_id)
    saves_by_others = Save.objects.filter(tag__owner_id=user_id).exclude(tag_list__owner_id=user_id)
    for list_owner_id in set(saves_by_others.values_list("tag_list__owner_id", flat=True)):
        _delete_saves(list_owner_id=list_owner_id, tag_owner_id=user_id)
    _delete_directory(get_avatar_directory(user_id))
    _delete_directory(get_photo_directory(user_id))
    _delete_tags(user_id)
    # The admin's history names a user, or a report of one, without a foreign key.
    LogEntry.objects.filter(Q(object_id=user_id) | Q(object_repr__contains=user_id)).delete()
    User.objects.filter(id=user_id).delete()
    # After an interruption here, the daily `purge_orphan_search_terms` deletes these terms.
    delete_orphan_search_terms(search_terms)


@transaction.atomic
def _delete_saves(*, list_owner_id: UUID, tag_owner_id: UUID) -> None:
    """Remove the tags of `tag_owner_id` from the lists of `list_owner_id`, which then sync."""
    saves = Save.objects.filter(tag_list__owner_id=list_owner_id, tag__owner_id=tag_owner_id)
    list_ids = set(saves.values_list("tag_list_id", flat=True))
    sync_versions = reserve_sync_versions(list_owner_id, len(list_ids))
    for list_id, sync_version in zip(list_ids, sync_versions, strict=True):
        TagList.objects.filter(id=list_id).update(sync_version=sync_version)
    saves.delete()
    notify_users([list_owner_id], Topic.OWN_CONTENT)


def _delete_directory(directory_path: str) -> None:
    """Delete `directory_path` from storage, including any file that no row refers to."""
    try:
        _, file_names = default_storage.listdir(directory_path)
    except FileNotFoundError:
        return
    for file_name in file_names:
        default_storage.delete(f"{directory_path}/{file_name}")
    default_storage.delete(directory_path)


def _delete_tags(owner_id: UUID) -> None:
    tag_ids = Tag.objects.filter(owner_id=owner_id).values_list("id", flat=True)
    while batch_tag_ids := list(tag_ids[:TAG_BATCH_SIZE]):
        Tag.objects.filter(id__in=batch_tag_ids).only("id").delete()
