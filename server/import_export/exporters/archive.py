"""The ZIP of everything: tags and lists, photos, and the account."""

import io
import json
from collections.abc import Iterator
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.storage import default_storage

from accounts.models import User
from friendships.models import Block
from friendships.visibility import load_viewer
from import_export.exporters.geojson import generate_geojson, get_archive_path
from import_export.exporters.records import iterate_in_pages
from lists.models import Save
from tags.models import Photo, PhotoSize
from tags.selectors import build_visible_tag_condition


class _OutputBuffer(io.RawIOBase):
    """A stream that cannot seek, so that ZipFile never rewrites bytes that were already sent."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def drain_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


def generate_archive(owner: User) -> Iterator[bytes]:
    output = _OutputBuffer()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        account = json.dumps(_serialize_account(owner), ensure_ascii=False, indent=2)
        archive.writestr("account.json", account)
        with archive.open("places.geojson", "w") as entry:
            for chunk in generate_geojson(owner, has_photo_paths=True):
                entry.write(chunk)
                yield output.drain_content()
        for archive_path, storage_path in _iterate_image_paths(owner):
            try:
                with default_storage.open(storage_path) as file:
                    archive.writestr(archive_path, file.read(), compresslevel=0)
            except FileNotFoundError:
                # The photo was deleted during the download.
                continue
            yield output.drain_content()
    yield output.drain_content()


def _iterate_image_paths(owner: User) -> Iterator[tuple[str, str]]:
    """Yield the path of each image in the archive and in storage."""
    if owner.avatar.name:
        yield "avatar.jpg", owner.avatar.name
    for photo in iterate_in_pages(Photo.objects.filter(owner=owner, tag__isnull=False)):
        yield get_archive_path(photo), photo.get_file_path(PhotoSize.FULL)


def _serialize_account(owner: User) -> dict[str, Any]:
    """Of other users, include only handles and the saved tags that `owner` may still read."""
    viewer = load_viewer(owner.id)
    handles = (
        User.objects.filter(is_active=True).order_by("handle").values_list("handle", flat=True)
    )
    blocked_user_ids = Block.objects.filter(blocker=owner).values("blocked_user_id")
    saves = (
        Save.objects.filter(build_visible_tag_condition(viewer), tag_list__owner=owner)
        .exclude(tag__owner=owner)
        .order_by("tag_list_id", "sort_index")
        .values_list("tag_list__name", "tag__title", "tag__lat", "tag__lng", "tag__owner__handle")
    )
    return {
        "email": owner.email,
        "handle": owner.handle,
        "displayName": owner.display_name,
        "theme": owner.theme,
        "defaultVisibility": owner.default_visibility,
        "createdAt": owner.created_at.isoformat(),
        "friends": list(handles.filter(id__in=viewer.friend_ids)),
        "blockedUsers": list(handles.filter(id__in=blocked_user_ids)),
        "savedTags": [
            {"list": list_name, "title": title, "lat": lat, "lng": lng, "owner": handle}
            for list_name, title, lat, lng, handle in saves
        ],
    }
