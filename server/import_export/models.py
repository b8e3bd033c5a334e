import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User, Visibility


class ImportStatus(models.TextChoices):
    PREVIEWED = "previewed"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class Import(models.Model):
    """One uploaded file, from its preview to its result. The file itself is never stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    file_name = models.CharField()
    status = models.CharField(choices=ImportStatus.choices, default=ImportStatus.PREVIEWED)
    visibility = models.CharField(choices=Visibility.choices, default=Visibility.PRIVATE)
    created_at = models.DateTimeField(default=timezone.now)

    new_count = models.PositiveIntegerField(default=0)
    duplicate_count = models.PositiveIntegerField(default=0)
    unlocated_count = models.PositiveIntegerField(default=0)
    list_count = models.PositiveIntegerField(default=0)
    imported_count = models.PositiveIntegerField(default=0)

    # Arrays of `planning.PlannedList`, `planning.PlannedTag` and `parsed_file.Notice`.
    pending_lists = models.JSONField(default=list)
    unlocated_places = models.JSONField(default=list)
    notices = models.JSONField(default=list)

    def __str__(self) -> str:
        return f"Import {self.id}"

    @property
    def place_count(self) -> int:
        return self.new_count + self.duplicate_count + self.unlocated_count


class ImportBatch(models.Model):
    """Tags that wait to be written. The transaction that writes them deletes the row."""

    parent_import = models.ForeignKey(Import, on_delete=models.CASCADE, related_name="batches")
    # An array of `planning.PlannedTag`.
    tags = models.JSONField()

    def __str__(self) -> str:
        return f"Batch {self.pk} of import {self.parent_import_id}"
