from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from lists.models import TagList
from tags.models import Tag

MAX_REPORT_NOTE_LENGTH = 500


class ReportTargetType(models.TextChoices):
    TAG = "tag"
    LIST = "list"
    USER = "user"


CONTENT_MODELS: dict[str, type[Tag | TagList]] = {
    ReportTargetType.TAG: Tag,
    ReportTargetType.LIST: TagList,
}


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive", "Offensive content"
    WRONG_LOCATION = "wrongLocation", "Wrong or private location"
    OTHER = "other", "Something else"


class Report(models.Model):
    reporter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    target_type = models.CharField(choices=ReportTargetType.choices)
    # Not a foreign key, so that the report outlives the deletion of the reported tag or list.
    target_id = models.UUIDField()
    # The owner of the reported tag or list, or the reported user.
    reported_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    reason = models.CharField(choices=ReportReason.choices)
    note = models.CharField(max_length=MAX_REPORT_NOTE_LENGTH, blank=True)
    is_open = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="report_unique_open_target",
                fields=["reporter", "target_type", "target_id"],
                condition=Q(is_open=True),
            )
        ]

    def __str__(self) -> str:
        return f"Report of {self.target_type} {self.target_id}"
