"""These tests have no database access, so any query by the page fails them."""

import pytest

RECORD_ID = "0b0e5a52-7d0c-4f6f-9a43-3c1f1f0a9d11"

pytestmark = pytest.mark.parametrize(
    "link_path", [f"share/tags/{RECORD_ID}", f"share/lists/{RECORD_ID}", "magic/a-B_3"]
)


def test_button_opens_the_same_path_in_the_app(client, link_path):
    response = client.get(f"/{link_path}")

    assert f'<a href="pinfolio://{link_path}">Open in Pinfolio</a>' in response.text


def test_page_sends_no_referrer(client, link_path):
    response = client.get(f"/{link_path}")

    assert response["Referrer-Policy"] == "no-referrer"


def test_page_is_not_cached(client, link_path):
    response = client.get(f"/{link_path}")

    assert "no-store" in response["Cache-Control"]


def test_query_string_does_not_reach_the_page(client, link_path):
    response = client.get(f"/{link_path}?campaign=newsletter")

    assert "newsletter" not in response.text
