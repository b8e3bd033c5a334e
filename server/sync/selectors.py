from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from accounts.models import RecordType, Tombstone, User
from friendships.visibility import load_viewer
from lists.models import TagList
from lists.selectors import VisibleList, load_visible_lists
from tags.models import Tag
from tags.representations import Representation, load_tag_representations

PAGE_SIZE = 500


@dataclass(frozen=True)
class ChangePage:
    tags: list[Representation]
    lists: list[VisibleList]
    deleted_tag_ids: list[UUID]
    deleted_list_ids: list[UUID]
    user: User
    next_cursor: int
    has_more: bool


def load_changes(*, owner: User, cursor: int) -> ChangePage:
    """Load the next page of the records of `owner` whose sync version is above `cursor`.

    `owner` was read before any other table, so every version up to `owner.sync_version` is
    committed. A higher version waits for the next pull: it could be visible to only some of the
    queries below.
    """
    last_version = _find_last_page_version(owner, cursor)
    is_in_page = Q(owner=owner, sync_version__gt=cursor, sync_version__lte=last_version)
    tags = Tag.objects.filter(is_in_page)
    tag_lists = TagList.objects.filter(is_in_page).select_related("owner")
    deleted_ids = Tombstone.objects.filter(is_in_page).values_list("record_id", flat=True)
    return ChangePage(
        tags=load_tag_representations(tags.order_by("sync_version")),
        lists=load_visible_lists(load_viewer(owner.id), list(tag_lists.order_by("sync_version"))),
        deleted_tag_ids=list(deleted_ids.filter(record_type=RecordType.TAG)),
        deleted_list_ids=list(deleted_ids.filter(record_type=RecordType.LIST)),
        user=owner,
        next_cursor=last_version,
        has_more=last_version < owner.sync_version,
    )


def _find_last_page_version(owner: User, cursor: int) -> int:
    is_unread = Q(owner=owner, sync_version__gt=cursor, sync_version__lte=owner.sync_version)
    tag_versions, list_versions, tombstone_versions = (
        records.filter(is_unread)
        .order_by("sync_version")
        .values_list("sync_version", flat=True)[:PAGE_SIZE]
        for records in (Tag.objects, TagList.objects, Tombstone.objects)
    )
    versions = sorted(tag_versions.union(list_versions, tombstone_versions))
    return versions[PAGE_SIZE - 1] if len(versions) >= PAGE_SIZE else owner.sync_version
