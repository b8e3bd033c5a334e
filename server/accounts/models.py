import uuid
from pathlib import PurePosixPath

from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.handles import MAX_HANDLE_LENGTH, generate_handle

MAX_DISPLAY_NAME_LENGTH = 50


class Visibility(models.TextChoices):
    PUBLIC = "public"
    FRIENDS = "friends"
    PRIVATE = "private"


class Theme(models.TextChoices):
    DARK = "dark"
    LIGHT = "light"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str | None = None) -> "User":
        """Create the account that `manage.py createsuperuser` asks for."""
        return self.create(
            email=email.lower(),
            password=make_password(password),
            handle=generate_handle(),
            display_name="Pinfolio staff",
            is_staff=True,
            is_superuser=True,
        )

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email__iexact=username)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH, unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    avatar = models.FileField(blank=True)
    theme = models.CharField(choices=Theme.choices, default=Theme.LIGHT)
    default_visibility = models.CharField(choices=Visibility.choices, default=Visibility.PRIVATE)
    # False after deletion or a deactivation by staff. Both hide all of the user's content.
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    # Only `reserve_sync_versions` writes this counter, so always save with `update_fields`.
    sync_version = models.BigIntegerField(default=0, editable=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [models.Index(name="user_inactive", fields=["id"], condition=Q(is_active=False))]

    def __str__(self) -> str:
        return f"@{self.handle}"

    @property
    def avatar_url(self) -> str | None:
        """The path that serves the avatar. It changes with the file, so clients can cache it."""
        if not self.avatar.name:
            return None
        return f"/users/{self.id}/avatar/{PurePosixPath(self.avatar.name).stem}"


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)
    # Until this time, the session can set a password without supplying the current one.
    password_reset_expires_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Session {self.id}"

    @property
    def can_reset_password(self) -> bool:
        expires_at = self.password_reset_expires_at
        return expires_at is not None and timezone.now() < expires_at


class MagicLink(models.Model):
    """An unused sign-in link. It holds an address, because the account may not exist yet."""

    token_hash = models.CharField(max_length=64, primary_key=True)
    email = models.EmailField(db_index=True)
    is_password_reset = models.BooleanField(default=False)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Magic link that expires at {self.expires_at}"


class RecordType(models.TextChoices):
    TAG = "tag"
    LIST = "list"
    PHOTO = "photo"
    SAVE = "save"


class Tombstone(models.Model):
    """Records that `owner` deleted `record_id`, so that a delayed write cannot restore it."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    record_type = models.CharField(choices=RecordType.choices)
    record_id = models.UUIDField()
    sync_version = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="tombstone_unique_record", fields=["owner", "record_type", "record_id"]
            )
        ]
        indexes = [models.Index(name="tombstone_sync", fields=["owner", "sync_version"])]

    def __str__(self) -> str:
        return f"Deleted {self.record_type} {self.record_id}"
