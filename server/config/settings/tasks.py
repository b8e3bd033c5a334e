"""Settings of Celery."""

from typing import Any

# Every task is idempotent, so the broker can redeliver one whose worker was interrupted.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True

CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
