from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef
from django.shortcuts import get_object_or_404

from common.pagination import CreationCursor, Page, paginate_newest_first
from friendships.visibility import Viewer
from lists.models import Save, TagList
from tags.models import Photo, PhotoSize, Tag, build_photo_url
from tags.representations import Representation, load_tag_representations
from tags.selectors import build_visible_tag_condition

LIST_PAGE_SIZE = 100
SAVE_PAGE_SIZE = 500


@dataclass(frozen=True)
class VisibleList:
    """A list with the content that one viewer may read."""

    tag_list: TagList
    tag_ids: list[UUID]
    cover_photo_url: str | None
    # The saved tags that the owner can no longer read. Always 0 for other viewers.
    unavailable_tag_count: int

    @property
    def tag_count(self) -> int:
        return len(self.tag_ids)


@dataclass(frozen=True)
class VisibleListDetail(VisibleList):
    tags: list[Representation]


def load_list_detail(viewer: Viewer, list_id: UUID) -> VisibleListDetail:
    tag_list = get_object_or_404(TagList.objects.filter_visible_to(viewer), id=list_id)
    [visible_list] = load_visible_lists(viewer, [tag_list])
    saved_tags = Tag.objects.filter_visible_to(viewer).filter(saves__tag_list=tag_list)
    tags = load_tag_representations(saved_tags.order_by("saves__sort_index"))
    return VisibleListDetail(**vars(visible_list), tags=tags)


def load_list_page(
    viewer: Viewer, *, owner_scope: str, owner_id: UUID | None, cursor: CreationCursor | None
) -> Page[VisibleList]:
    if owner_id is not None:
        owner_ids = [owner_id]
    else:
        owner_ids = viewer.friend_ids if owner_scope == "friends" else [viewer.id]
    tag_lists = TagList.objects.filter_visible_to(viewer).filter(owner_id__in=owner_ids)
    page = paginate_newest_first(tag_lists.select_related("owner"), cursor, LIST_PAGE_SIZE)
    return Page(load_visible_lists(viewer, page.results), page.next_cursor)


def load_save_page(
    viewer: Viewer,
    *,
    owner_scope: str | None,
    list_id: UUID | None,
    tag_id: UUID | None,
    cursor: CreationCursor | None,
) -> Page[Save]:
    """Load the saves in the lists of `viewer` whose tag `viewer` may read."""
    saves = Save.objects.filter(build_visible_tag_condition(viewer), tag_list__owner_id=viewer.id)
    if owner_scope == "others":
        saves = saves.exclude(tag__owner_id=viewer.id)
    if list_id is not None:
        saves = saves.filter(tag_list_id=list_id)
    if tag_id is not None:
        saves = saves.filter(tag_id=tag_id)
    saves = saves.select_related("tag_list", "tag__owner").prefetch_related("tag__photos")
    return paginate_newest_first(saves, cursor, SAVE_PAGE_SIZE)


def load_visible_lists(viewer: Viewer, tag_lists: Sequence[TagList]) -> list[VisibleList]:
    """Compute the content of `tag_lists`, which `viewer` may read, in one query."""
    first_photos = Photo.objects.filter(tag_id=OuterRef("tag_id")).values("id")[:1]
    saves = (
        Save.objects.filter(tag_list__in=tag_lists)
        .annotate(is_visible=build_visible_tag_condition(viewer), photo_id=first_photos)
        .order_by("sort_index")
        .values_list("tag_list_id", "tag_id", "is_visible", "photo_id", named=True)
    )
    saves_by_list_id = defaultdict(list)
    for save in saves:
        saves_by_list_id[save.tag_list_id].append(save)

    visible_lists = []
    for tag_list in tag_lists:
        visible_saves = [save for save in saves_by_list_id[tag_list.id] if save.is_visible]
        hidden_count = len(saves_by_list_id[tag_list.id]) - len(visible_saves)
        photo_urls = (
            build_photo_url(save.photo_id, PhotoSize.FEED)
            for save in visible_saves
            if save.photo_id
        )
        visible_lists.append(
            VisibleList(
                tag_list=tag_list,
                tag_ids=[save.tag_id for save in visible_saves],
                cover_photo_url=next(photo_urls, None),
                unavailable_tag_count=hidden_count if tag_list.owner_id == viewer.id else 0,
            )
        )
    return visible_lists
