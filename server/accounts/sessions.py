"""Session tokens: signed JWTs whose `jti` claim is the id of a Session row."""

from dataclasses import dataclass
from datetime import datetime

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User


@dataclass(frozen=True)
class NewSession:
    token: str
    user: User


def create_session_token(user: User, *, password_reset_expires_at: datetime | None = None) -> str:
    token = AccessToken.for_user(user)
    Session.objects.create(
        id=token["jti"], user=user, password_reset_expires_at=password_reset_expires_at
    )
    return str(token)


def find_session(encoded_token: str) -> Session | None:
    """Return the session of `encoded_token`, or None if it is invalid, expired or revoked."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = Session.objects.filter(id=token["jti"], user__is_active=True)
    return sessions.select_related("user").first()
