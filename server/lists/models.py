import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from friendships.shared_records import SharedRecord
from tags.models import Tag

MAX_LIST_NAME_LENGTH = 60
MAX_LIST_DESCRIPTION_LENGTH = 500
MAX_LIST_TAG_COUNT = 500


class TagList(SharedRecord):
    name = models.CharField(max_length=MAX_LIST_NAME_LENGTH)
    description = models.CharField(max_length=MAX_LIST_DESCRIPTION_LENGTH, null=True, blank=True)

    class Meta(SharedRecord.Meta):
        constraints = [
            *SharedRecord.Meta.constraints,
            models.CheckConstraint(name="taglist_name_not_empty", condition=~Q(name="")),
        ]

    def __str__(self) -> str:
        return self.name


class Save(models.Model):
    """One tag in one list."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    tag_list = models.ForeignKey(
        TagList, on_delete=models.CASCADE, related_name="saves", db_index=False
    )
    tag = models.ForeignKey(Tag, on_delete=models.CASCADE, related_name="saves")
    sort_index = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="save_unique_tag", fields=["tag_list", "tag"])]

    def __str__(self) -> str:
        return f"Tag {self.tag_id} in list {self.tag_list_id}"
