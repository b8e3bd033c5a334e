from django.db.models import Exists, OuterRef, Q, QuerySet

from friendships.visibility import Viewer
from tags.models import Photo, Tag


def prefetch_tag_details(tags: QuerySet[Tag]) -> QuerySet[Tag]:
    """Make `tags` load what TagSerializer reads, in a constant number of queries."""
    unread_field_names = ["field_edit_times", "location", "search_vector"]
    return tags.defer(*unread_field_names).select_related("owner").prefetch_related("photos")


def get_visible_tags(viewer: Viewer) -> QuerySet[Tag]:
    return prefetch_tag_details(Tag.objects.filter_visible_to(viewer))


def get_visible_photos(viewer: Viewer) -> QuerySet[Photo]:
    """A photo is readable like its tag. An unattached photo is readable only by its owner."""
    return Photo.objects.filter(Q(owner_id=viewer.id) | build_visible_tag_condition(viewer))


def build_visible_tag_condition(viewer: Viewer) -> Exists:
    """Return the condition that matches the rows whose `tag_id` is readable by `viewer`."""
    return Exists(Tag.objects.filter_visible_to(viewer).filter(id=OuterRef("tag_id")))
