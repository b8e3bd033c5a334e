"""Decides what an import will write. The plan is JSON, which is stored until it is confirmed."""

from dataclasses import dataclass, field
from typing import TypedDict

from django.utils import timezone

from accounts.models import RecordType, User
from common.geometry import Coordinates
from import_export.merging import build_fingerprint, build_identity, merge_repeated_places
from import_export.parsed_file import Notice, NoticeCode, ParsedFile, ParsedPlace
from import_export.record_ids import RecordIdGenerator
from import_export.shortening import (
    clean_text,
    fit_list_to_limits,
    fit_place_to_limits,
    shorten_text,
)
from tags.models import Category, Tag, VisitStatus

MAX_NOTICE_SUBJECT_LENGTH = 120
PLAN_NAMES = {"want to go", "travel plans", "to visit", "to try", "bucket list", "wishlist"}


class PlannedTag(TypedDict):
    id: str
    title: str
    lat: float | None
    lng: float | None
    address: str
    note: str
    labels: list[str]
    rating: int | None
    category: str
    subcategory: str | None
    visit_status: str
    created_at: str
    max_visibility: str | None


class PlannedList(TypedDict):
    name: str
    description: str
    exported_id: str | None
    max_visibility: str | None
    # Includes the ids of duplicates and of places that need a location.
    tag_ids: list[str]


@dataclass
class ImportPlan:
    new_tags: list[PlannedTag] = field(default_factory=list)
    unlocated_tags: list[PlannedTag] = field(default_factory=list)
    lists: list[PlannedList] = field(default_factory=list)
    notices: list[Notice] = field(default_factory=list)

    @property
    def duplicate_count(self) -> int:
        return sum(notice["code"] == NoticeCode.DUPLICATE for notice in self.notices)

    def add_notice(self, code: str, subject: str) -> None:
        subject = shorten_text(clean_text(subject), MAX_NOTICE_SUBJECT_LENGTH)
        self.notices.append(Notice(code=code, subject=subject))


def build_plan(owner: User, parsed_file: ParsedFile) -> ImportPlan:
    plan = ImportPlan()
    for repeated_place in merge_repeated_places(parsed_file):
        plan.add_notice(NoticeCode.DUPLICATE, repeated_place.title)
    _mark_planned_visits(parsed_file)
    tag_ids = _plan_tags(owner, parsed_file.places, plan)
    for parsed_list in parsed_file.lists.values():
        fit_list_to_limits(parsed_list, parsed_file)
        planned_list = PlannedList(
            name=parsed_list.name,
            description=parsed_list.description,
            exported_id=parsed_list.exported_id,
            max_visibility=parsed_list.max_visibility,
            tag_ids=list(dict.fromkeys(tag_ids[place] for place in parsed_list.places)),
        )
        plan.lists.append(planned_list)
    for notice in parsed_file.notices:
        plan.add_notice(**notice)
    return plan


def _mark_planned_visits(parsed_file: ParsedFile) -> None:
    """Other apps have no visit status, and use a list or a label such as "Want to go"."""
    planned_places = [
        place for place in parsed_file.places if any(map(_is_plan_name, place.labels))
    ]
    for parsed_list in parsed_file.lists.values():
        if _is_plan_name(parsed_list.name):
            planned_places += parsed_list.places
    for place in planned_places:
        place.visit_status = place.visit_status or VisitStatus.PLANNED


def _is_plan_name(name: str) -> bool:
    return name.lower() in PLAN_NAMES


def _plan_tags(owner: User, places: list[ParsedPlace], plan: ImportPlan) -> dict[ParsedPlace, str]:
    """Add `places` to `plan`, and return the id of the new or existing tag of each."""
    own_tags = Tag.objects.filter(owner=owner).values_list("id", "title", "lat", "lng")
    own_tag_ids = {str(tag_id) for tag_id, *_ in own_tags}
    own_tag_ids_by_fingerprint = {
        build_fingerprint(title, Coordinates(lat, lng)): str(tag_id)
        for tag_id, title, lat, lng in own_tags
    }
    id_generator = RecordIdGenerator(owner, RecordType.TAG)

    tag_ids = {}
    for place in places:
        # The identity is taken first, because shortening can make two titles equal.
        derived_id = id_generator.derive_id(build_identity(place))
        fit_place_to_limits(place)
        fingerprint = build_fingerprint(place.title, place.position) if place.position else ""
        candidate_ids = [place.exported_id, derived_id, own_tag_ids_by_fingerprint.get(fingerprint)]
        existing_id = next((tag_id for tag_id in candidate_ids if tag_id in own_tag_ids), None)
        tag_ids[place] = existing_id or derived_id
        if existing_id:
            plan.add_notice(NoticeCode.DUPLICATE, place.title)
            continue
        planned_tags = plan.new_tags if place.position else plan.unlocated_tags
        planned_tags.append(_build_planned_tag(place, derived_id))
        for notice_code in dict.fromkeys(place.notice_codes):
            plan.add_notice(notice_code, place.title)
    return tag_ids


def _build_planned_tag(place: ParsedPlace, tag_id: str) -> PlannedTag:
    lat, lng = place.position or (None, None)
    now = timezone.now()
    return PlannedTag(
        id=tag_id,
        title=place.title,
        lat=lat,
        lng=lng,
        address=place.address,
        note=place.note,
        labels=place.labels,
        rating=place.rating,
        category=place.category or Category.PLACE,
        subcategory=place.subcategory,
        visit_status=place.visit_status or VisitStatus.VISITED,
        created_at=min(place.created_at or now, now).isoformat(),
        max_visibility=place.max_visibility,
    )
