"""Creates users and updates their profiles."""

from typing import Any
from uuid import UUID

from allauth.account.models import EmailAddress
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.handles import build_display_name, generate_handle
from accounts.models import Theme, User, Visibility


@transaction.atomic
def create_user(
    *,
    email: str,
    password: str | None = None,
    is_email_verified: bool = False,
    handle: str | None = None,
    display_name: str | None = None,
    theme: str = Theme.LIGHT,
    default_visibility: str = Visibility.PRIVATE,
) -> User:
    """Create a user. `email` must be lowercase. Raises IntegrityError if it is taken."""
    handle = handle or _generate_unused_handle()
    user = User.objects.create(
        email=email,
        password=make_password(password),
        handle=handle,
        display_name=display_name or build_display_name(handle),
        theme=theme,
        default_visibility=default_visibility,
    )
    EmailAddress.objects.create(user=user, email=email, primary=True, verified=is_email_verified)
    return user


def _generate_unused_handle() -> str:
    handle = generate_handle()
    while User.objects.filter(handle=handle).exists():
        handle = generate_handle()
    return handle


def lock_active_user(user_id: UUID) -> User:
    """Load `user_id` under a row lock, which serializes changes to the account and its deletion."""
    user = User.objects.select_for_update(no_key=True).filter(id=user_id, is_active=True).first()
    if user is None:
        raise AuthenticationFailed("The account was deleted or deactivated during the request.")
    return user


@transaction.atomic
def update_profile(*, user: User, **profile_fields: Any) -> User:
    user = lock_active_user(user.id)
    for field_name, value in profile_fields.items():
        setattr(user, field_name, value)
    try:
        user.save(update_fields=list(profile_fields))
    except IntegrityError as error:
        message = "Another account has this handle."
        raise ValidationError({"handle": [message]}, code="handle_taken") from error
    return user
