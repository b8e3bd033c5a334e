"""Loads the tags whose ids a read selected.

Visibility is checked again, because a tag can change after its id was selected.
"""

from uuid import UUID

from common.geometry import Bbox
from common.lookups import IdIn
from friendships.visibility import Viewer
from tag_queries.spatial import build_bbox_condition
from tags.models import Tag
from tags.representations import Representation, load_pin_representations, load_tag_representations


def load_pins(viewer: Viewer, tag_ids: list[UUID], bbox: Bbox) -> list[Representation]:
    return load_pin_representations(
        Tag.objects.filter_visible_to(viewer).filter(
            IdIn("id", tag_ids), build_bbox_condition(bbox)
        )
    )


def load_tags(viewer: Viewer, tag_ids: list[UUID]) -> list[Representation]:
    tags = load_tag_representations(
        Tag.objects.filter_visible_to(viewer).filter(IdIn("id", tag_ids))
    )
    tags_by_id = {tag["id"]: tag for tag in tags}
    return [tags_by_id[tag_id] for tag_id in tag_ids if tag_id in tags_by_id]
