import logging

import pytest

from common.log_formatting import RedactingFormatter


def test_request_log_holds_the_route_and_not_the_url(user_client, caplog):
    with caplog.at_level(logging.INFO):
        user_client.get("/lists/00000000-0000-4000-8000-000000000000?lat=45.4642")

    assert caplog.messages[-1].startswith("GET /lists/<uuid:list_id> 404 ")


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("Internal Server Error: /magic/a1B-c_2", "Internal Server Error: /magic/[redacted]"),
        ("Bearer eyJhbGci.eyJqdGki.c2ln-_", "Bearer [redacted]"),
        ("POINT(-87.6298 41.8781)", "POINT([redacted] [redacted])"),
        ("Failing row contains (1, Home).", "Failing row contains [redacted]"),
    ],
)
def test_formatter_redacts_tokens_and_coordinates(message, expected_text):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected_text
