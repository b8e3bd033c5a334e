import pytest

from tags.tests.factories import PhotoFactory


@pytest.mark.parametrize("path", ["/me", "/sync", "/photos/{photo_id}/full"])
def test_response_must_not_be_stored_by_an_http_cache(user, user_client, path):
    response = user_client.get(path.format(photo_id=PhotoFactory(owner=user).id))

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
