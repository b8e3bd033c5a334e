"""The records that every export format is written from."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any, TypeVar

from django.db.models import QuerySet

from accounts.models import User
from common.pagination import CreationCursor, filter_newest_first
from lists.models import Save, TagList
from tags.models import Photo, Tag

PAGE_SIZE = 100

RecordT = TypeVar("RecordT", Photo, Tag)


def get_own_tags(owner: User) -> QuerySet[Tag]:
    return Tag.objects.filter(owner=owner).defer("field_edit_times", "location", "search_vector")


def iterate_in_pages(records: QuerySet[RecordT]) -> Iterator[RecordT]:
    """A database cursor over `records` would hold a connection for the whole download."""
    cursor = None
    while page := list(filter_newest_first(records, cursor)[:PAGE_SIZE]):
        yield from page
        cursor = CreationCursor(page[-1].created_at, page[-1].id)


def serialize_tag(tag: Tag) -> dict[str, Any]:
    return {
        "title": tag.title,
        "lat": tag.lat,
        "lng": tag.lng,
        "address": tag.address,
        "city": tag.city,
        "country": tag.country,
        "category": tag.category,
        "subcategory": tag.subcategory,
        "labels": tag.labels,
        "rating": tag.rating,
        "note": tag.note,
        "visitStatus": tag.visit_status,
        "visibility": tag.visibility,
        "createdAt": tag.created_at.isoformat(),
        "updatedAt": tag.updated_at.isoformat(),
        "id": str(tag.id),
    }


def serialize_lists(owner: User) -> list[dict[str, Any]]:
    """Return the lists of `owner`, oldest first. `tagIds` omits the tags of other users."""
    own_saves = Save.objects.filter(tag_list__owner=owner, tag__owner=owner).order_by("sort_index")
    tag_ids_by_list_id = defaultdict(list)
    for list_id, tag_id in own_saves.values_list("tag_list_id", "tag_id"):
        tag_ids_by_list_id[list_id].append(str(tag_id))
    return [
        {
            "id": str(tag_list.id),
            "name": tag_list.name,
            "description": tag_list.description,
            "visibility": tag_list.visibility,
            "createdAt": tag_list.created_at.isoformat(),
            "tagIds": tag_ids_by_list_id[tag_list.id],
        }
        for tag_list in TagList.objects.filter(owner=owner).order_by("created_at")
    ]
