from unittest.mock import Mock

from django.db import OperationalError, connection


def test_health_needs_no_authentication(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_unreachable_database_gives_503(api_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
