from uuid import uuid4

import pytest

from tags.models import Tag
from tags.tests.factories import PhotoFactory, TagFactory


@pytest.fixture
def tag(user):
    return TagFactory(owner=user)


def attach_photos(client, tag, photos, **values):
    return client.patch(f"/tags/{tag.id}", {"photoIds": [photo.id for photo in photos], **values})


def get_photo_error_code(response):
    return response.json()["fieldErrors"]["photoIds"][0]["code"]


def test_photo_ids_set_the_order(user, user_client, tag):
    first_photo, second_photo = PhotoFactory.create_batch(2, owner=user)
    attach_photos(user_client, tag, [first_photo, second_photo])

    attach_photos(user_client, tag, [second_photo, first_photo])

    assert list(tag.photos.all()) == [second_photo, first_photo]


def test_stale_edit_appends_its_photo_and_keeps_the_others(user, user_client, tag):
    phone_photo, tablet_photo = PhotoFactory.create_batch(2, owner=user)
    attach_photos(user_client, tag, [phone_photo])

    attach_photos(user_client, tag, [tablet_photo], updatedAt="2020-01-01T00:00:00Z")

    assert list(tag.photos.all()) == [phone_photo, tablet_photo]


def test_deleted_photo_id_is_ignored(user_client, tag):
    deleted_photo, remaining_photo = PhotoFactory.create_batch(2, tag=tag)
    user_client.delete(f"/photos/{deleted_photo.id}")

    response = attach_photos(user_client, tag, [deleted_photo, remaining_photo])

    assert [photo["id"] for photo in response.json()["photos"]] == [str(remaining_photo.id)]


def test_sixth_photo_is_refused(user, user_client, tag):
    PhotoFactory.create_batch(5, tag=tag)

    response = attach_photos(user_client, tag, [PhotoFactory(owner=user)])

    assert get_photo_error_code(response) == "too_many_photos"


def test_photo_of_another_tag_is_refused(user, user_client, tag):
    response = attach_photos(user_client, tag, [PhotoFactory(tag=TagFactory(owner=user))])

    assert get_photo_error_code(response) == "photo_in_use"


def test_unknown_photo_refuses_the_whole_create(user_client):
    response = user_client.post("/tags", {"title": "A", "lat": 0, "lng": 0, "photoIds": [uuid4()]})

    assert get_photo_error_code(response) == "unknown_photo"
    assert not Tag.objects.exists()
