from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from import_export.execution import execute_import
from import_export.models import Import, ImportStatus

PREVIEW_LIFETIME = timedelta(days=1)
RESULT_LIFETIME = timedelta(days=30)


@shared_task
def run_import(import_id: str) -> None:
    running_imports = Import.objects.filter(id=import_id, status=ImportStatus.RUNNING)
    running_import = running_imports.filter(owner__is_active=True).select_related("owner").first()
    if running_import is None:
        return
    try:
        execute_import(running_import)
    except Exception:
        running_imports.update(status=ImportStatus.FAILED)
        raise


@shared_task
def purge_expired_imports() -> None:
    now = timezone.now()
    is_expired_preview = Q(status=ImportStatus.PREVIEWED, created_at__lt=now - PREVIEW_LIFETIME)
    is_expired_result = Q(created_at__lt=now - RESULT_LIFETIME)
    Import.objects.filter(is_expired_preview | is_expired_result).only("id").delete()
