import re

import pytest

from accounts.handles import HANDLE_PATTERN, generate_handle
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import PASSWORD, build_token_client, get_error_codes


def sign_up(client, **fields):
    return client.post(
        "/auth/signup", {"email": "margherita@example.com", "password": PASSWORD, **fields}
    )


def test_sign_up_returns_a_token_for_the_new_user(api_client):
    session = sign_up(api_client).json()

    response = build_token_client(session["token"]).get("/me")

    assert response.json() == session["user"]


def test_new_account_defaults_to_private(api_client):
    response = sign_up(api_client)

    assert response.json()["user"]["defaultVisibility"] == "private"


def test_new_account_takes_the_theme_of_the_phone(api_client):
    response = sign_up(api_client, theme="dark")

    assert response.json()["user"]["theme"] == "dark"


def test_generated_names_do_not_reveal_the_address(api_client):
    user = sign_up(api_client).json()["user"]

    assert "margherita" not in f"{user['handle']} {user['displayName']}".lower()


def test_generated_handles_are_valid():
    handles = [generate_handle() for _ in range(2000)]

    assert all(re.fullmatch(HANDLE_PATTERN, handle) for handle in handles)


def test_taken_handle_is_generated_again(api_client, monkeypatch):
    UserFactory(handle="calm_owl_1")
    handles = iter(["calm_owl_1", "swift_fox_2"])
    monkeypatch.setattr("accounts.users.generate_handle", lambda: next(handles))

    user = sign_up(api_client).json()["user"]

    assert (user["handle"], user["displayName"]) == ("swift_fox_2", "Swift Fox")


def test_address_is_taken_regardless_of_case_and_surrounding_spaces(api_client):
    UserFactory(email="margherita@example.com")

    response = sign_up(api_client, email="  Margherita@Example.COM ")

    assert get_error_codes(response, "email") == ["email_taken"]


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("x7-kq", "password_too_short"),
        ("password123", "password_too_common"),
        ("8305719246", "password_entirely_numeric"),
        ("margherita7", "password_too_similar"),
        ("x" * 129, "max_length"),
    ],
)
def test_unsuitable_password_is_refused(api_client, password, expected_code):
    response = sign_up(api_client, password=password)

    assert get_error_codes(response, "password") == [expected_code]
