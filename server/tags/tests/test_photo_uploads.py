from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image

from common.tests.images import build_image_file
from tags.models import Photo
from tags.tasks import purge_unattached_photos
from tags.tests.factories import PhotoFactory, TagFactory

ROTATE_CLOCKWISE_ORIENTATION = 6


def upload_photo(client, file, **values):
    return client.post("/photos", {"file": file, **values}, format="multipart")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url, headers={"Accept": "image/*"}).content))


@pytest.mark.parametrize(
    ("url_name", "expected_size"),
    [("url", (2048, 1024)), ("feedUrl", (1080, 540)), ("thumbnailUrl", (400, 200))],
)
def test_photo_is_stored_in_three_sizes(user_client, url_name, expected_size):
    photo = upload_photo(user_client, build_image_file((3000, 1500))).json()

    assert download_image(user_client, photo[url_name]).size == expected_size


def test_orientation_flag_is_applied(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    photo = upload_photo(user_client, build_image_file((40, 30), exif=exif)).json()

    assert download_image(user_client, photo["url"]).size == (30, 40)
    assert (photo["width"], photo["height"]) == (30, 40)


@pytest.mark.parametrize("url_name", ["url", "feedUrl", "thumbnailUrl"])
def test_metadata_is_removed(user_client, url_name):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45, 28, 0)}
    file = build_image_file(exif=exif, comment=b"Home", xmp=b"<location/>")

    photo = upload_photo(user_client, file).json()

    assert {"comment", "exif", "xmp"}.isdisjoint(download_image(user_client, photo[url_name]).info)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("WEBP", "RGB"), ("GIF", "P"), ("JPEG", "CMYK")]
)
def test_other_formats_are_stored_as_rgb_jpeg(user_client, image_format, mode):
    photo = upload_photo(user_client, build_image_file(image_format=image_format, mode=mode)).json()

    image = download_image(user_client, photo["url"])
    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"This is a text file.", "invalid_image"),
        (build_image_file((400, 300)).read()[:-200], "invalid_image"),
        (build_image_file((5001, 5000), "PNG", mode="1").read(), "image_too_large"),
        (bytes(20 * 1024 * 1024 + 1), "file_too_large"),
    ],
    ids=["text", "truncated", "over 25 megapixels", "over 20 MB"],
)
def test_unusable_file_is_refused_with_its_cause(user_client, content, expected_code):
    response = upload_photo(user_client, SimpleUploadedFile("photo.jpg", content))

    assert response.json()["code"] == expected_code


def test_repeated_upload_stores_one_set_of_files(user_client, media_directory):
    photo_id = uuid4()
    upload_photo(user_client, build_image_file(), id=photo_id)

    upload_photo(user_client, build_image_file(), id=photo_id)

    assert len(list(media_directory.rglob("*.jpg"))) == 3


def test_upload_that_arrives_after_the_deletion_gets_410(user_client):
    photo_id = uuid4()
    user_client.delete(f"/photos/{photo_id}")

    response = upload_photo(user_client, build_image_file(), id=photo_id)

    assert response.status_code == 410


def test_purge_deletes_only_unattached_photos_older_than_seven_days(db):
    eight_days_ago = timezone.now() - timedelta(days=8)
    PhotoFactory(created_at=eight_days_ago)
    attached_photo = PhotoFactory(created_at=eight_days_ago, tag=TagFactory())
    recent_photo = PhotoFactory(created_at=timezone.now() - timedelta(days=6))

    purge_unattached_photos()

    assert set(Photo.objects.all()) == {attached_photo, recent_photo}
