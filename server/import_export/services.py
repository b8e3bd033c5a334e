import logging
from urllib.parse import unquote
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from kombu.exceptions import OperationalError

from accounts.models import User
from import_export.errors import MAX_FILE_BYTES, FileTooLargeError, MalformedFileError
from import_export.models import Import, ImportBatch, ImportStatus
from import_export.planning import build_plan
from import_export.readers.files import read_file
from import_export.shortening import clean_text
from import_export.tasks import run_import

BATCH_SIZE = 500

logger = logging.getLogger(__name__)


def preview_import(*, owner: User, file: UploadedFile) -> Import:
    """Parse `file` and store what a confirmation will write."""
    if (file.size or 0) > MAX_FILE_BYTES:
        raise FileTooLargeError
    # React Native percent-encodes the file name of a multipart part.
    file_name = clean_text(unquote(file.name or ""))
    try:
        # Closing an upload deletes its temporary file.
        with file:
            parsed_file = read_file(file.read(), file_name)
    except RecursionError as error:
        raise MalformedFileError("file is nested too deeply.") from error
    plan = build_plan(owner, parsed_file)

    with transaction.atomic():
        new_import = Import.objects.create(
            owner=owner,
            file_name=file_name,
            new_count=len(plan.new_tags),
            duplicate_count=plan.duplicate_count,
            unlocated_count=len(plan.unlocated_tags),
            list_count=len(plan.lists),
            pending_lists=plan.lists,
            unlocated_places=[{**tag, "list_ids": []} for tag in plan.unlocated_tags],
            notices=plan.notices,
        )
        for start_index in range(0, len(plan.new_tags), BATCH_SIZE):
            tags = plan.new_tags[start_index : start_index + BATCH_SIZE]
            ImportBatch.objects.create(parent_import=new_import, tags=tags)
    return new_import


def confirm_import(*, owner: User, import_id: UUID, visibility: str) -> None:
    """Start a previewed import or resume a failed one. In any other status, do nothing."""
    startable_imports = Import.objects.filter(
        id=import_id, owner=owner, status__in=[ImportStatus.PREVIEWED, ImportStatus.FAILED]
    )
    if startable_imports.update(status=ImportStatus.RUNNING, visibility=visibility):
        transaction.on_commit(lambda: _enqueue_import(import_id))


def _enqueue_import(import_id: UUID) -> None:
    try:
        run_import.delay(str(import_id))
    except OperationalError:
        logger.exception("Import %s was not queued because the broker is unavailable.", import_id)
        Import.objects.filter(id=import_id).update(status=ImportStatus.FAILED)
