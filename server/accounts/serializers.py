from typing import Any

from rest_framework import serializers

from accounts.handles import HANDLE_PATTERN
from accounts.magic_links import PasswordPrompt
from accounts.models import MAX_DISPLAY_NAME_LENGTH, Theme, Visibility
from common.fields import NormalizedCharField

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class HandleField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(HANDLE_PATTERN, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class UserSummarySerializer(serializers.Serializer):
    """Everything that one user may know about another."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    display_name = serializers.CharField()
    avatar_url = serializers.CharField(allow_null=True)


class CurrentUserSerializer(UserSummarySerializer):
    """The signed-in user's own account."""

    email = serializers.CharField()
    theme = serializers.ChoiceField(Theme.choices)
    default_visibility = serializers.ChoiceField(Visibility.choices)
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = serializers.DateTimeField()


class ProfileUpdateSerializer(serializers.Serializer):
    handle = HandleField(required=False)
    display_name = NormalizedCharField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    theme = serializers.ChoiceField(Theme.choices, required=False)
    default_visibility = serializers.ChoiceField(Visibility.choices, required=False)


class AvatarUploadSerializer(serializers.Serializer):
    file = serializers.FileField()


class PasswordUpdateSerializer(serializers.Serializer):
    new_password = PasswordField()
    current_password = PasswordField(
        required=False,
        help_text="Required unless the account has no password or a reset link began the session.",
    )


class LoginSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    password = PasswordField()


class SignUpSerializer(LoginSerializer):
    theme = serializers.ChoiceField(Theme.choices, default=Theme.LIGHT)


class NewSessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = CurrentUserSerializer()


class MagicLinkSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    is_password_reset = serializers.BooleanField(default=False)


class MagicLinkVerificationSerializer(serializers.Serializer):
    token = serializers.CharField()
    theme = serializers.ChoiceField(
        Theme.choices, default=Theme.LIGHT, help_text="Applies only to a new account."
    )
    expected_email = LowercaseEmailField(
        required=False, help_text="A link for any other address is refused and stays valid."
    )


class MagicLinkSessionSerializer(NewSessionSerializer):
    password_prompt = serializers.ChoiceField(PasswordPrompt.choices, allow_null=True)
