"""The feeds: tags from newest to oldest."""

from uuid import UUID

from django.db import models
from django.db.models import QuerySet

from common.geometry import Coordinates, build_circle_bbox
from common.pagination import CreationCursor, Page, build_page, filter_newest_first
from tag_queries.first_rows import fetch_first_rows
from tag_queries.scope import TagScope
from tag_queries.spatial import build_bbox_condition, build_cell_condition, build_distance_condition
from tags.models import Tag

FEED_PAGE_SIZE = 20
NEARBY_FEED_RADIUS_METERS = 25_000


class FeedSegment(models.TextChoices):
    MINE = "mine"
    FRIENDS = "friends"
    NEARBY = "nearby"


def select_public_tags_nearby(scope: TagScope, center: Coordinates) -> QuerySet[Tag]:
    bbox = build_circle_bbox(center, NEARBY_FEED_RADIUS_METERS)
    return scope.select_public_tags().filter(
        build_bbox_condition(bbox),
        build_cell_condition(bbox),
        build_distance_condition(center, NEARBY_FEED_RADIUS_METERS),
    )


def find_feed_page(tags: QuerySet[Tag], cursor: CreationCursor | None) -> Page[UUID]:
    sort_keys = filter_newest_first(tags, cursor).values_list("created_at", "id")
    page = build_page(
        [CreationCursor(*sort_key) for sort_key in fetch_first_rows(sort_keys, FEED_PAGE_SIZE + 1)],
        FEED_PAGE_SIZE,
    )
    return Page([sort_key.id for sort_key in page.results], page.next_cursor)
