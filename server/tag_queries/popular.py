"""Popular here: the Public tags of a viewport with the highest score."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Case, F, When
from django.utils import timezone

from common.geometry import Bbox
from tag_queries.first_rows import fetch_first_rows
from tag_queries.scope import TagScope
from tag_queries.spatial import build_bbox_condition, build_cell_condition

POPULAR_TAG_COUNT = 50
FRESH_TAG_MAX_AGE = timedelta(days=90)
STALE_TAG_WEIGHT = 0.5


def find_popular_tag_ids(scope: TagScope, bbox: Bbox) -> list[UUID]:
    freshness = Case(
        When(updated_at__gte=timezone.now() - FRESH_TAG_MAX_AGE, then=1.0), default=STALE_TAG_WEIGHT
    )
    candidates = (
        scope.select_public_tags()
        .filter(build_bbox_condition(bbox), build_cell_condition(bbox))
        .annotate(score=F("base_score") * freshness)
    )
    # The score depends on the time, so only base_score has an index. Any 50 candidates give a
    # lower bound of the 50th score, and a tag whose base_score is below it cannot be in the top.
    scores = candidates.order_by("-base_score").values_list("score", flat=True)
    min_score = min(fetch_first_rows(scores, POPULAR_TAG_COUNT), default=0)
    top_tags = candidates.filter(base_score__gte=min_score).order_by("-score", "id")
    return list(top_tags.values_list("id", flat=True)[:POPULAR_TAG_COUNT])
