from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import MagicLink, Session


@shared_task
def purge_expired_credentials() -> None:
    """Delete the sessions and magic links whose tokens are no longer accepted."""
    now = timezone.now()
    Session.objects.filter(created_at__lt=now - AccessToken.lifetime).delete()
    MagicLink.objects.filter(expires_at__lt=now).delete()
