import re

from django.core import mail
from rest_framework.test import APIClient

from accounts.sessions import create_session_token

PASSWORD = "lantern-orchard-42"
NEW_PASSWORD = "harbour-violet-77"


def build_token_client(token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def build_session_client(user):
    """Return a client with a real session of `user`, which `force_authenticate` does not create."""
    return build_token_client(create_session_token(user))


def log_in(email, password):
    return APIClient().post("/auth/login", {"email": email, "password": password})


def request_magic_token(email, **fields):
    """Request a link for `email` and return the token from the mail."""
    APIClient().post("/auth/magic", {"email": email, **fields})
    return re.search(r"/magic/(\S+)", mail.outbox[-1].body)[1]


def verify_magic_token(token, **fields):
    return APIClient().post("/auth/magic/verify", {"token": token, **fields})


def get_error_codes(response, field_name):
    return [error["code"] for error in response.json()["fieldErrors"][field_name]]
