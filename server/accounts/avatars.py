import uuid
from uuid import UUID

from django.core.files.base import File
from django.db import transaction

from accounts.models import User
from accounts.users import lock_active_user
from common.files import delete_files_on_commit
from common.images import convert_image

AVATAR_EDGE_PIXELS = 512


def get_avatar_directory(user_id: UUID) -> str:
    return f"avatars/{user_id}"


def replace_avatar(*, user: User, file: File) -> User:
    [jpeg_file] = convert_image(file, [AVATAR_EDGE_PIXELS]).jpeg_files
    with transaction.atomic():
        user = delete_avatar(user=user)
        storage_path = f"{get_avatar_directory(user.id)}/{uuid.uuid4().hex}.jpg"
        user.avatar.save(storage_path, jpeg_file, save=False)
        user.save(update_fields=["avatar"])
    return user


@transaction.atomic
def delete_avatar(*, user: User) -> User:
    user = lock_active_user(user.id)
    if user.avatar.name:
        delete_files_on_commit([user.avatar.name])
        user.avatar = ""
        user.save(update_fields=["avatar"])
    return user
