"""The map read: every tag of a sparse viewport, or an even sample of a crowded one."""

from typing import NamedTuple
from uuid import UUID

from common.geometry import Bbox
from tag_queries.map_grid import build_grid, sample_central_tag_ids, sample_newest_tag_ids
from tag_queries.scope import TagScope
from tag_queries.spatial import build_bbox_condition

# Own, friends' and strangers' tags each have this limit, so that no tier displaces another.
MAX_TIER_TAG_COUNT = 250


class MapSelection(NamedTuple):
    tag_ids: list[UUID]
    is_truncated: bool


def find_map_tags(scope: TagScope, bbox: Bbox) -> MapSelection:
    tiers = [
        (scope.select_own_tags(), sample_newest_tag_ids),
        (scope.select_friend_tags(), sample_newest_tag_ids),
        (scope.select_stranger_tags(), sample_central_tag_ids),
    ]
    tag_ids: list[UUID] = []
    is_truncated = False
    for tier_tags, sample_tag_ids in tiers:
        tags_in_view = tier_tags.filter(build_bbox_condition(bbox))
        tier_tag_ids = list(tags_in_view.values_list("id", flat=True)[: MAX_TIER_TAG_COUNT + 1])
        if len(tier_tag_ids) > MAX_TIER_TAG_COUNT:
            tier_tag_ids = sample_tag_ids(tags_in_view, build_grid(bbox, MAX_TIER_TAG_COUNT))
            is_truncated = True
        tag_ids += tier_tag_ids
    return MapSelection(tag_ids, is_truncated)
