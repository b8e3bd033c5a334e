import pytest
from channels.testing import HttpCommunicator

from config.asgi import application

MEGABYTE = 1024 * 1024


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("path", "header", "expected_status_code"),
    [
        ("/tags", (b"content-length", b"%d" % (2 * MEGABYTE)), 413),
        ("/photos", (b"content-length", b"%d" % (20 * MEGABYTE)), 401),
        ("/photos", (b"content-length", b"%d" % (21 * MEGABYTE)), 413),
        ("/photos", (b"transfer-encoding", b"chunked"), 411),
    ],
)
async def test_body_size_is_checked_from_the_headers(path, header, expected_status_code):
    communicator = HttpCommunicator(application, "POST", path, headers=[header])

    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)

    assert response["status"] == expected_status_code
