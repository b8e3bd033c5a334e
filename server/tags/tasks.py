from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from friendships.record_writes import lock_owner
from tags.models import Photo
from tags.photos import delete_photos

UNATTACHED_PHOTO_LIFETIME = timedelta(days=7)


@shared_task
def purge_unattached_photos() -> None:
    cutoff = timezone.now() - UNATTACHED_PHOTO_LIFETIME
    expired_photos = Photo.objects.filter(tag=None, created_at__lt=cutoff)
    for owner_id in set(expired_photos.values_list("owner_id", flat=True)):
        with transaction.atomic():
            lock_owner(owner_id)
            delete_photos(expired_photos.filter(owner_id=owner_id))
