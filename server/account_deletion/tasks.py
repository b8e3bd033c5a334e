from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from account_deletion.purge import purge_account
from accounts.models import User

# Lets an upload or an import that began before the deletion finish, so that it is purged too.
PURGE_DELAY = timedelta(hours=1)


@shared_task
def purge_deleted_accounts() -> None:
    """Queue one task for each account, so that one failure does not block the other accounts."""
    for user_id in _get_purgeable_users().values_list("id", flat=True):
        purge_deleted_account.delay(user_id)


@shared_task
def purge_deleted_account(user_id: UUID) -> None:
    if _get_purgeable_users().filter(id=user_id).exists():
        purge_account(user_id)


def _get_purgeable_users() -> QuerySet[User]:
    return User.objects.filter(is_active=False, deleted_at__lt=timezone.now() - PURGE_DELAY)
