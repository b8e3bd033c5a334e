"""Popular here: the Public tags of a viewport with the highest score."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Case, F, QuerySet, When
from django.utils import timezone

from accounts.models import Visibility
from common.geometry import Bbox
from tag_queries.spatial import build_bbox_condition
from tags.models import Tag

POPULAR_TAG_COUNT = 50
FRESH_TAG_MAX_AGE = timedelta(days=90)
STALE_TAG_WEIGHT = 0.5


def find_popular_tag_ids(tags: QuerySet[Tag], bbox: Bbox) -> list[UUID]:
    freshness = Case(
        When(updated_at__gte=timezone.now() - FRESH_TAG_MAX_AGE, then=1.0), default=STALE_TAG_WEIGHT
    )
    candidates = tags.filter(build_bbox_condition(bbox), visibility=Visibility.PUBLIC).annotate(
        score=F("base_score") * freshness
    )
    # The score depends on the time, so only base_score has an index. Any 50 candidates give a
    # lower bound of the 50th score, and a tag whose base_score is below it cannot be in the top.
    leaders = candidates.order_by("-base_score")[:POPULAR_TAG_COUNT]
    min_score = min(leaders.values_list("score", flat=True), default=0)
    top_tags = candidates.filter(base_score__gte=min_score).order_by("-score", "id")
    return list(top_tags.values_list("id", flat=True)[:POPULAR_TAG_COUNT])
