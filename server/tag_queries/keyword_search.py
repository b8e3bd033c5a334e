"""Keyword search: own and friends' matches, then strangers'; each by match rank, then score."""

from uuid import UUID

from django.db.models import Case, Q, QuerySet, When

from common.geometry import Bbox
from common.lookups import IdIn
from common.pagination import Page
from search.queries import Keyword, build_match_conditions, parse_keywords
from tag_queries.first_rows import fetch_first_rows
from tag_queries.scope import TagScope
from tag_queries.spatial import build_bbox_condition, build_cell_condition
from tags.models import Tag

SEARCH_PAGE_SIZE = 50
MAX_SEARCH_RESULT_COUNT = 1_000


def find_search_page(scope: TagScope, text: str, bbox: Bbox, offset: int) -> Page[UUID]:
    keywords = parse_keywords(text)
    if not keywords:
        return Page([], next_cursor=None)
    next_offset = offset + SEARCH_PAGE_SIZE
    limit = min(next_offset + 1, MAX_SEARCH_RESULT_COUNT)

    tag_ids = _find_matching_tag_ids(scope, keywords, bbox, limit)
    fallback_keywords = parse_keywords(text, is_fallback=True)
    if not tag_ids and fallback_keywords != keywords:
        tag_ids = _find_matching_tag_ids(scope, fallback_keywords, bbox, limit)

    next_cursor = str(next_offset) if len(tag_ids) > next_offset else None
    return Page(tag_ids[offset:next_offset], next_cursor)


def _find_matching_tag_ids(
    scope: TagScope, keywords: list[Keyword], bbox: Bbox, limit: int
) -> list[UUID]:
    match_conditions = build_match_conditions(keywords)
    is_in_view = build_bbox_condition(bbox)
    own_and_friend_tags = scope.select_own_and_friend_tags().filter(is_in_view)
    tag_ids = _sort_matches(own_and_friend_tags, match_conditions, limit)
    stranger_tags = scope.select_stranger_tags().filter(is_in_view, build_cell_condition(bbox))
    return tag_ids + _collect_matches_by_rank(stranger_tags, match_conditions, limit - len(tag_ids))


def _sort_matches(tags: QuerySet[Tag], match_conditions: list[Q], limit: int) -> list[UUID]:
    """Rank every match in one query, which suits the tags of a few hundred owners."""
    match_rank = Case(
        *(When(condition, then=rank) for rank, condition in enumerate(match_conditions))
    )
    # Filtering by rank keeps the planner off the word index, which lists every user's matches.
    matches = tags.alias(match_rank=match_rank).filter(match_rank__isnull=False)
    return list(
        matches.order_by("match_rank", "-base_score", "id").values_list("id", flat=True)[:limit]
    )


def _collect_matches_by_rank(
    tags: QuerySet[Tag], match_conditions: list[Q], limit: int
) -> list[UUID]:
    """Query one rank at a time, so that the score index can end a common word's scan early."""
    tag_ids: list[UUID] = []
    for condition in match_conditions:
        if len(tag_ids) == limit:
            break
        matches = tags.filter(condition).exclude(IdIn("id", tag_ids)).order_by("-base_score", "id")
        tag_ids += fetch_first_rows(matches.values_list("id", flat=True), limit - len(tag_ids))
    return tag_ids
