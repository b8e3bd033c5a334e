"""Settings of Celery."""

from celery.schedules import crontab

# Every task is idempotent, so the broker can redeliver one whose worker was interrupted.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True

# While Redis is down, queuing a task fails at once, and a worker keeps trying to reconnect.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

DAILY_TASK_SCHEDULES = {
    "account_deletion.tasks.purge_deleted_accounts": crontab(hour=3, minute=0),
    "accounts.tasks.purge_expired_credentials": crontab(hour=3, minute=10),
    "tags.tasks.purge_unattached_photos": crontab(hour=3, minute=20),
    "import_export.tasks.purge_expired_imports": crontab(hour=3, minute=30),
    "tag_queries.tasks.purge_orphan_search_terms": crontab(hour=4, minute=0),
}
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in DAILY_TASK_SCHEDULES.items()
}
