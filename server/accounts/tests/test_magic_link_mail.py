import smtplib

import pytest
from django.core.mail import EmailMessage

from accounts.models import MagicLink, User
from accounts.tests.helpers import request_magic_token

pytestmark = pytest.mark.django_db

EMAIL = "margherita@example.com"


def test_text_and_html_parts_hold_the_same_link(mailoutbox):
    token = request_magic_token(EMAIL)

    [message] = mailoutbox
    link_url = f"https://pinfolio.example/magic/{token}"
    assert link_url in message.body.splitlines()
    assert f'href="{link_url}"' in message.alternatives[0].content


@pytest.mark.parametrize(
    ("is_password_reset", "expected_subject"),
    [(False, "Sign in to Pinfolio"), (True, "Reset your Pinfolio password")],
)
def test_subject_states_the_purpose_of_the_link(mailoutbox, is_password_reset, expected_subject):
    request_magic_token(EMAIL, isPasswordReset=is_password_reset)

    assert mailoutbox[0].subject == expected_subject


def test_response_does_not_reveal_whether_the_address_has_an_account(api_client, user):
    known_address_response = api_client.post("/auth/magic", {"email": user.email})
    unknown_address_response = api_client.post("/auth/magic", {"email": EMAIL})

    assert known_address_response.status_code == unknown_address_response.status_code == 204


def test_request_creates_no_account():
    request_magic_token(EMAIL)

    assert not User.objects.exists()


def test_token_is_not_stored():
    token = request_magic_token(EMAIL)

    assert token not in str(MagicLink.objects.values().get())


@pytest.mark.parametrize(
    "smtp_error", [ConnectionRefusedError(), TimeoutError(), smtplib.SMTPDataError(554, b"Refused")]
)
def test_smtp_failure_is_reported_to_the_app(api_client, monkeypatch, smtp_error):
    def raise_smtp_error(message):
        raise smtp_error

    monkeypatch.setattr(EmailMessage, "send", raise_smtp_error)

    response = api_client.post("/auth/magic", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_not_sent")
