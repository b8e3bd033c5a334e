"""Session tokens: signed JWTs whose `jti` claim is the id of a Session row."""

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User


def create_session_token(user: User) -> str:
    token = AccessToken.for_user(user)
    Session.objects.create(id=token["jti"], user=user)
    return str(token)


def find_session(encoded_token: str) -> Session | None:
    """Return the session of `encoded_token`, or None if it is invalid, expired or revoked."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = Session.objects.filter(id=token["jti"], user__is_active=True)
    return sessions.select_related("user").first()
