from uuid import uuid4

from tags.tests.factories import PhotoFactory, TagFactory


def test_deleted_tag_is_not_found(user, user_client):
    tag = TagFactory(owner=user)

    user_client.delete(f"/tags/{tag.id}")

    assert user_client.get(f"/tags/{tag.id}").status_code == 404


def test_repeated_deletion_succeeds(user, user_client):
    tag = TagFactory(owner=user)
    user_client.delete(f"/tags/{tag.id}")

    response = user_client.delete(f"/tags/{tag.id}")

    assert response.status_code == 204


def test_edit_of_a_deleted_tag_gets_410(user, user_client):
    tag = TagFactory(owner=user)
    user_client.delete(f"/tags/{tag.id}")

    response = user_client.patch(f"/tags/{tag.id}", {"title": "Edited"})

    assert (response.status_code, response.json()["code"]) == (410, "record_deleted")


def test_create_that_arrives_after_the_deletion_gets_410(user_client):
    tag_id = uuid4()
    user_client.delete(f"/tags/{tag_id}")

    response = user_client.post("/tags", {"id": tag_id, "title": "Delayed", "lat": 0, "lng": 0})

    assert response.status_code == 410


def test_photo_files_are_deleted_only_after_the_commit(
    user, user_client, media_directory, django_capture_on_commit_callbacks
):
    photo = PhotoFactory(tag=TagFactory(owner=user))

    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete(f"/tags/{photo.tag_id}")
        files_before_commit = list(media_directory.rglob("*.jpg"))

    assert len(files_before_commit) == 3
    assert list(media_directory.rglob("*.jpg")) == []
