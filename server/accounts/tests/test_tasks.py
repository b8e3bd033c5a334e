from datetime import timedelta

from django.utils import timezone

from accounts.models import MagicLink, Session
from accounts.tasks import purge_expired_credentials


def test_purge_deletes_only_expired_sessions(user):
    Session.objects.create(user=user, created_at=timezone.now() - timedelta(days=181))
    valid_session = Session.objects.create(
        user=user, created_at=timezone.now() - timedelta(days=179)
    )

    purge_expired_credentials()

    assert list(Session.objects.all()) == [valid_session]


def test_purge_deletes_only_expired_magic_links(db):
    MagicLink.objects.create(token_hash="expired", expires_at=timezone.now())
    valid_link = MagicLink.objects.create(
        token_hash="valid", expires_at=timezone.now() + timedelta(minutes=1)
    )

    purge_expired_credentials()

    assert list(MagicLink.objects.all()) == [valid_link]
