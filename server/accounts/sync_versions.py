from uuid import UUID

from django.db.models import F

from accounts.models import User


def reserve_sync_versions(owner_id: UUID, count: int) -> range:
    """Advance the sync counter of `owner_id` by `count` and return the reserved versions.

    Call this first in a write transaction. The row lock lasts until the commit, which serializes
    the owner's writes and makes version order equal commit order.
    """
    owner = User.objects.filter(id=owner_id)
    owner.update(sync_version=F("sync_version") + count)
    last_version = owner.values_list("sync_version", flat=True).get()
    return range(last_version - count + 1, last_version + 1)


def reserve_sync_version(owner_id: UUID) -> int:
    return reserve_sync_versions(owner_id, 1)[0]
