"""Single-use sign-in links, which also prove who owns an address."""

import hashlib
import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta

from allauth.account.adapter import get_adapter
from allauth.account.models import EmailAddress
from django.conf import settings
from django.db import IntegrityError, models, transaction
from django.utils import timezone

from accounts.errors import (
    AccountDeactivatedError,
    AccountMismatchError,
    MagicLinkExpiredError,
    MailNotSentError,
)
from accounts.models import MagicLink, User
from accounts.sessions import NewSession, create_session_token
from accounts.users import create_user

logger = logging.getLogger(__name__)

MAGIC_LINK_LIFETIME_MINUTES = 15
PASSWORD_RESET_LIFETIME = timedelta(hours=1)


class PasswordPrompt(models.TextChoices):
    """The reason to offer a new password after a sign-in with a link."""

    RESET = "reset"
    REVOKED = "revoked"


@dataclass(frozen=True)
class MagicLinkSession(NewSession):
    password_prompt: PasswordPrompt | None


def send_magic_link(*, email: str, is_password_reset: bool) -> None:
    """Send a link to `email`. No user is read, so the response cannot reveal whether one exists."""
    token = secrets.token_urlsafe(32)
    MagicLink.objects.create(
        token_hash=_hash_token(token),
        email=email,
        is_password_reset=is_password_reset,
        expires_at=timezone.now() + timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES),
    )
    template_context = {
        "is_password_reset": is_password_reset,
        "lifetime_minutes": MAGIC_LINK_LIFETIME_MINUTES,
        "link_url": f"{settings.PUBLIC_URL}/magic/{token}",
    }
    # Not a Celery task: the user sees a failure at once, and the token never enters the broker.
    try:
        get_adapter().render_mail("accounts/magic_link", email, template_context).send()
    except OSError as error:  # The base class of SMTPException and of socket errors.
        logger.exception("Sending a magic link over SMTP failed.")
        raise MailNotSentError from error


@transaction.atomic
def verify_magic_link(
    *, token: str, theme: str, expected_email: str | None = None
) -> MagicLinkSession:
    """Consume `token` and sign in to its address's account, which is created if it is absent."""
    links = MagicLink.objects.filter(token_hash=_hash_token(token), expires_at__gt=timezone.now())
    link = links.first()
    if link is None:
        raise MagicLinkExpiredError
    if expected_email is not None and expected_email != link.email:
        raise AccountMismatchError

    user = _lock_or_create_user(email=link.email, theme=theme)
    if not user.is_active:
        raise AccountDeactivatedError
    deleted_count, _ = links.delete()
    if deleted_count == 0:  # A concurrent request consumed the link first.
        raise MagicLinkExpiredError

    had_password = user.has_usable_password()
    if not EmailAddress.objects.filter(user=user, verified=True).exists():
        _verify_address(user)

    password_prompt = None
    password_reset_expires_at = None
    if link.is_password_reset:
        password_prompt = PasswordPrompt.RESET
        password_reset_expires_at = timezone.now() + PASSWORD_RESET_LIFETIME
    elif had_password and not user.has_usable_password():
        password_prompt = PasswordPrompt.REVOKED
    session_token = create_session_token(user, password_reset_expires_at=password_reset_expires_at)
    return MagicLinkSession(token=session_token, user=user, password_prompt=password_prompt)


def _lock_or_create_user(*, email: str, theme: str) -> User:
    try:
        return create_user(email=email, is_email_verified=True, theme=theme)
    except IntegrityError:
        return User.objects.select_for_update(no_key=True).get(email=email)


def _verify_address(user: User) -> None:
    """Mark the address of `user` as verified, and revoke the credentials that predate the proof.

    Sign-up does not verify the address, so another person may have registered it.
    """
    EmailAddress.objects.update_or_create(
        user=user, email=user.email, defaults={"primary": True, "verified": True}
    )
    user.sessions.all().delete()
    user.set_unusable_password()
    user.save(update_fields=["password"])


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
