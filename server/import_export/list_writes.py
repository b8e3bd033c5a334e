"""Writes a planned list as one or more lists of at most MAX_LIST_TAG_COUNT tags."""

from collections.abc import Iterator
from itertools import count, takewhile
from uuid import UUID

from accounts.models import RecordType, User
from import_export.planning import PlannedList
from import_export.record_ids import RecordIdGenerator
from import_export.shortening import shorten_text
from lists.models import MAX_LIST_NAME_LENGTH, MAX_LIST_TAG_COUNT, Save, TagList
from lists.saves import append_own_tags
from lists.services import create_list


def write_list(*, owner: User, planned_list: PlannedList, visibility: str) -> dict[str, str]:
    """Add the tags that no part of the list holds yet, and return the list id of each.

    A place that needs a location is assigned to a part, although it has no tag to add.
    """
    if _has_equivalent_list(owner, planned_list):
        return {}
    own_lists = TagList.objects.filter(owner=owner)
    existing_part_ids = takewhile(
        lambda part_id: own_lists.filter(id=part_id).exists(),
        _generate_part_ids(owner, planned_list),
    )
    saved_tag_ids = {part_id: _load_tag_ids(UUID(part_id)) for part_id in existing_part_ids}
    all_saved_tag_ids = set().union(*saved_tag_ids.values())
    remaining_tag_ids = [item for item in planned_list["tag_ids"] if item not in all_saved_tag_ids]

    list_ids_by_tag_id = {}
    for part_index, part_id in enumerate(_generate_part_ids(owner, planned_list)):
        capacity = MAX_LIST_TAG_COUNT - len(saved_tag_ids.get(part_id, ()))
        tag_ids, remaining_tag_ids = remaining_tag_ids[:capacity], remaining_tag_ids[capacity:]
        if part_id not in saved_tag_ids:
            create_list(
                owner=owner,
                list_id=UUID(part_id),
                name=_build_part_name(planned_list["name"], part_index),
                description=planned_list["description"] or None,
                visibility=visibility,
            )
        append_own_tags(owner=owner, list_id=UUID(part_id), tag_ids=list(map(UUID, tag_ids)))
        list_ids_by_tag_id.update(dict.fromkeys(tag_ids, part_id))
        if not remaining_tag_ids:
            break
    return list_ids_by_tag_id


def _has_equivalent_list(owner: User, planned_list: PlannedList) -> bool:
    """KML and CSV carry no list id, so their lists are also recognized by name and content."""
    if planned_list["exported_id"]:
        return False
    same_name_lists = TagList.objects.filter(owner=owner, name=planned_list["name"])
    return any(_load_tag_ids(item.id) >= set(planned_list["tag_ids"]) for item in same_name_lists)


def _generate_part_ids(owner: User, planned_list: PlannedList) -> Iterator[str]:
    exported_id = planned_list["exported_id"]
    if exported_id and TagList.objects.filter(owner=owner, id=exported_id).exists():
        yield exported_id
    id_generator = RecordIdGenerator(owner, RecordType.LIST)
    for part_index in count():
        yield id_generator.derive_id(f"{part_index}:{exported_id or planned_list['name']}")


def _load_tag_ids(list_id: UUID) -> set[str]:
    return set(map(str, Save.objects.filter(tag_list_id=list_id).values_list("tag_id", flat=True)))


def _build_part_name(name: str, part_index: int) -> str:
    suffix = f" ({part_index + 1})" if part_index else ""
    return shorten_text(name, MAX_LIST_NAME_LENGTH - len(suffix)) + suffix
