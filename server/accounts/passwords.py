"""Sign-up and login with a password, and password changes."""

from allauth.account.adapter import get_adapter
from django.contrib.auth import authenticate
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import IntegrityError, transaction
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework.fields import get_error_detail

from accounts.errors import InvalidCredentialsError
from accounts.models import MagicLink, Session, User
from accounts.sessions import NewSession, create_session_token
from accounts.users import create_user, lock_active_user


def sign_up_user(*, email: str, password: str, theme: str) -> NewSession:
    _validate_password(password, user=User(email=email), field_name="password")
    try:
        user = create_user(email=email, password=password, theme=theme)
    except IntegrityError as error:
        message = "Another account has this address."
        raise ValidationError({"email": [message]}, code="email_taken") from error
    return _create_password_session(user)


def log_in_user(*, email: str, password: str) -> NewSession:
    user = authenticate(email=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    return _create_password_session(user)


@transaction.atomic
def _create_password_session(user: User) -> NewSession:
    """Create a session, unless `user.password` was changed or revoked since it was checked."""
    matching_users = User.objects.filter(id=user.id, password=user.password)
    if matching_users.select_for_update(no_key=True).first() is None:
        raise InvalidCredentialsError
    return NewSession(token=create_session_token(user), user=user)


@transaction.atomic
def set_password(*, session: Session, new_password: str, current_password: str = "") -> User:
    """Set the password of the user of `session`, and revoke their other sessions and links."""
    user = lock_active_user(session.user_id)
    # The address's owner may have revoked the session and the password since authentication.
    if not user.sessions.filter(id=session.id).exists():
        raise AuthenticationFailed("The session was revoked during the request.")
    is_current_password_required = user.has_usable_password() and not session.can_reset_password
    if is_current_password_required and not user.check_password(current_password):
        message = "The value does not match the account's password."
        raise ValidationError({"current_password": [message]}, code="incorrect_password")
    _validate_password(new_password, user=user, field_name="new_password")

    user.set_password(new_password)
    user.save(update_fields=["password"])
    user.sessions.exclude(id=session.id).delete()
    user.sessions.update(password_reset_expires_at=None)
    MagicLink.objects.filter(email=user.email).delete()
    return user


def _validate_password(password: str, *, user: User, field_name: str) -> None:
    try:
        get_adapter().clean_password(password, user=user)
    except DjangoValidationError as error:
        raise ValidationError({field_name: get_error_detail(error)}) from error
