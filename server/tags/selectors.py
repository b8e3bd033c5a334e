from django.db.models import Exists, OuterRef, Q, QuerySet

from friendships.visibility import Viewer
from tags.models import Photo, Tag


def get_visible_photos(viewer: Viewer) -> QuerySet[Photo]:
    """A photo is readable like its tag. An unattached photo is readable only by its owner."""
    return Photo.objects.filter(Q(owner_id=viewer.id) | build_visible_tag_condition(viewer))


def build_visible_tag_condition(viewer: Viewer) -> Exists:
    """Return the condition that matches the rows whose `tag_id` is readable by `viewer`."""
    return Exists(Tag.objects.filter_visible_to(viewer).filter(id=OuterRef("tag_id")))
