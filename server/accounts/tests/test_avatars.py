import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from common.tests.images import build_image_file

# Replaced files are deleted after the commit.
pytestmark = pytest.mark.django_db(transaction=True)

ROTATE_90_ORIENTATION = 6


def upload_avatar(client, file):
    return client.put("/me/avatar", {"file": file}, format="multipart")


def list_stored_images(media_directory):
    return [Image.open(path) for path in media_directory.rglob("*.jpg")]


def test_avatar_is_stored_upright_without_metadata(user_client, media_directory):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_ORIENTATION
    exif[ExifTags.Base.Artist] = "Margherita"

    upload_avatar(user_client, build_image_file(size=(2048, 1024), exif=exif))

    [image] = list_stored_images(media_directory)
    assert (image.size, dict(image.getexif())) == ((256, 512), {})


def test_new_avatar_gets_a_new_url(user_client):
    responses = [upload_avatar(user_client, build_image_file()) for _ in range(2)]

    assert responses[0].json()["avatarUrl"] != responses[1].json()["avatarUrl"]


def test_new_avatar_replaces_the_previous_file(user_client, media_directory):
    upload_avatar(user_client, build_image_file(size=(10, 10)))

    upload_avatar(user_client, build_image_file(size=(20, 20)))

    assert [image.size for image in list_stored_images(media_directory)] == [(20, 20)]


def test_file_that_is_no_image_leaves_the_avatar_unchanged(user_client, media_directory):
    upload_avatar(user_client, build_image_file())

    response = upload_avatar(user_client, SimpleUploadedFile("notes.jpg", b"Not an image"))

    assert response.json()["code"] == "invalid_image"
    assert len(list_stored_images(media_directory)) == 1


def test_deletion_removes_the_url_and_the_file(user_client, media_directory):
    upload_avatar(user_client, build_image_file())

    response = user_client.delete("/me/avatar")

    assert (response.json()["avatarUrl"], list_stored_images(media_directory)) == (None, [])
