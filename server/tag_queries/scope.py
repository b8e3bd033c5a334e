from dataclasses import dataclass, field, replace

from django.db import models
from django.db.models import QuerySet

from accounts.models import Visibility
from common.lookups import IdIn
from friendships.visibility import Viewer
from tags.models import Tag


class OwnerScope(models.TextChoices):
    MINE = "mine"
    FRIENDS = "friends"
    # Everyone but the viewer, friends included.
    OTHERS = "others"


@dataclass(frozen=True)
class TagScope:
    """The tags that a read may return: those visible to `viewer` that pass the filters."""

    viewer: Viewer
    owner_scope: str | None = None
    # Required values by field name: category, subcategory and visit_status.
    field_filters: dict[str, str] = field(default_factory=dict)

    def select_all_tags(self) -> QuerySet[Tag]:
        if self.owner_scope == OwnerScope.MINE:
            return self.select_own_tags()
        if self.owner_scope == OwnerScope.FRIENDS:
            return self.select_friend_tags()
        tags = self._select_tags_visible_to(self.viewer)
        if self.owner_scope == OwnerScope.OTHERS:
            return tags.exclude(owner_id=self.viewer.id)
        return tags

    def select_own_tags(self) -> QuerySet[Tag]:
        if self.owner_scope not in (None, OwnerScope.MINE):
            return Tag.objects.none()
        return Tag.objects.filter(owner_id=self.viewer.id, **self.field_filters)

    def select_friend_tags(self) -> QuerySet[Tag]:
        if self.owner_scope == OwnerScope.MINE:
            return Tag.objects.none()
        return self._select_tags_visible_to(self.viewer).filter(
            IdIn("owner_id", self.viewer.friend_ids)
        )

    def select_own_and_friend_tags(self) -> QuerySet[Tag]:
        return self.select_all_tags().filter(
            IdIn("owner_id", [self.viewer.id, *self.viewer.friend_ids])
        )

    def select_public_tags(self) -> QuerySet[Tag]:
        scope = self
        if self.owner_scope != OwnerScope.FRIENDS:
            # No friendship is needed to read these tags, and a shorter statement is faster.
            scope = replace(self, viewer=replace(self.viewer, friend_ids=[]))
        return scope.select_all_tags().filter(visibility=Visibility.PUBLIC)

    def select_stranger_tags(self) -> QuerySet[Tag]:
        if self.owner_scope not in (None, OwnerScope.OTHERS):
            return Tag.objects.none()
        return self.select_public_tags().exclude(
            IdIn("owner_id", [self.viewer.id, *self.viewer.friend_ids])
        )

    def _select_tags_visible_to(self, viewer: Viewer) -> QuerySet[Tag]:
        return Tag.objects.filter_visible_to(viewer).filter(**self.field_filters)
