from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.tests.factories import UserFactory
from common.tests.images import build_image_file
from import_export.errors import MAX_FILE_BYTES, MAX_PLACE_COUNT
from import_export.models import Import
from import_export.tasks import purge_expired_imports
from import_export.tests.helpers import (
    build_csv,
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    build_upload,
    build_zip,
    import_file,
    preview_file,
)
from tags.models import Tag

XML_WITH_ENTITY = '<!DOCTYPE kml [<!ENTITY name "Uno">]><kml>&name;</kml>'


def upload_file(client, content):
    return client.post("/imports", {"file": build_upload(content)}, format="multipart")


@pytest.fixture
def confirm_import(user_client, django_capture_on_commit_callbacks):
    def post_confirmation(import_id, **body):
        with django_capture_on_commit_callbacks(execute=True):
            user_client.post(f"/imports/{import_id}/confirm", body)
        return user_client.get(f"/imports/{import_id}")

    return post_confirmation


def test_preview_counts_new_duplicate_and_unlocated_places(user_client):
    response = upload_file(user_client, "name,lat,lng\nUno,45,9\nUno,45,9\nDue,46,9\nTre,,")

    count_names = ["placeCount", "newCount", "duplicateCount", "unlocatedCount", "listCount"]
    assert (response.status_code, response.json()["status"]) == (201, "previewed")
    assert [response.json()[name] for name in count_names] == [4, 2, 1, 1, 1]


def test_preview_stores_no_tag_and_no_file(user_client, media_directory):
    upload_file(user_client, build_csv(1))

    assert (Tag.objects.count(), media_directory.exists()) == (0, False)


def test_confirmation_completes_the_import(user, confirm_import):
    response = confirm_import(preview_file(user, build_csv(2)).id)

    assert (response.json()["status"], response.json()["importedCount"]) == ("completed", 2)


def test_visibility_is_private_whatever_the_account_default(user, confirm_import):
    user.default_visibility = "public"
    user.save(update_fields=["default_visibility"])

    confirm_import(preview_file(user, build_csv(1)).id)

    assert Tag.objects.get().visibility == "private"


def test_repeated_confirmation_changes_nothing(user, confirm_import):
    finished_import = import_file(user, build_csv(1))

    response = confirm_import(finished_import.id, visibility="public")

    assert (response.json()["status"], response.json()["visibility"]) == ("completed", "private")


def test_import_fails_when_the_broker_is_unavailable(user, confirm_import):
    with patch("import_export.services.run_import.delay", side_effect=OperationalError):
        response = confirm_import(preview_file(user, build_csv(1)).id)

    assert response.json()["status"] == "failed"


def test_another_user_can_neither_read_nor_confirm_an_import(confirm_import):
    response = confirm_import(preview_file(UserFactory(), build_csv(1)).id)

    assert (response.status_code, Tag.objects.count()) == (404, 0)


def test_history_lists_only_own_confirmed_imports(user, user_client):
    import_file(user, build_csv(1), "Confirmed.csv")
    preview_file(user, build_csv(1), "Previewed.csv")
    import_file(UserFactory(), build_csv(1), "Foreign.csv")

    response = user_client.get("/imports")

    assert [item["fileName"] for item in response.json()["results"]] == ["Confirmed.csv"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("", "empty_file", id="empty"),
        pytest.param("name,city\nUno,Milan", "missing_columns", id="no coordinates"),
        pytest.param("name,lat,address\nUno,45,Milan", "missing_columns", id="no longitude"),
        pytest.param("shop,lat,lng\nUno,45,9", "missing_columns", id="no name"),
        pytest.param("name,lat,lng\nCafé,45,9".encode("cp1252"), "invalid_encoding", id="cp1252"),
        pytest.param('name,lat,lng\n"Uno,45,9\nDue,46,9', "malformed_file", id="unclosed quote"),
        pytest.param('{"features": [', "malformed_file", id="truncated JSON"),
        pytest.param("[" * 100_000, "malformed_file", id="deep JSON"),
        pytest.param("<kml><Document>", "malformed_file", id="truncated XML"),
        pytest.param(XML_WITH_ENTITY, "malformed_file", id="XML entity"),
        pytest.param(build_zip({"a.csv": build_csv(9)})[:60], "malformed_file", id="truncated ZIP"),
        pytest.param('{"name": "Uno"}', "unsupported_format", id="other JSON"),
        pytest.param("<html></html>", "unsupported_format", id="other XML"),
        pytest.param(build_image_file().read(), "unsupported_format", id="photo"),
        pytest.param(build_zip({"xl/workbook.xml": "<a/>"}), "unsupported_format", id="other ZIP"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(user_client, content, expected_code):
    response = upload_file(user_client, content)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(build_csv, id="CSV"),
        pytest.param(lambda count: build_kml(build_placemark("Uno") * count), id="KML"),
        pytest.param(lambda count: build_geojson(*[build_feature({})] * count), id="GeoJSON"),
    ],
)
def test_refusal_of_too_many_places_names_the_limit(user_client, build_content):
    response = upload_file(user_client, build_content(MAX_PLACE_COUNT + 1))

    assert response.json()["code"] == "too_many_places"
    assert "20,000" in response.json()["message"]


@pytest.mark.parametrize("is_zipped", [False, True])
def test_refusal_of_a_large_file_names_the_limit(user_client, is_zipped):
    content = b" " * (MAX_FILE_BYTES + 1)

    response = upload_file(user_client, build_zip({"doc.kml": content}) if is_zipped else content)

    assert response.json()["code"] == "file_too_large"
    assert "50 MB" in response.json()["message"]


@pytest.mark.parametrize(
    ("status", "age_days", "is_expected_to_remain"),
    [
        ("previewed", 0, True),
        ("previewed", 2, False),
        ("completed", 29, True),
        ("completed", 31, False),
    ],
)
def test_daily_task_deletes_expired_imports(user, status, age_days, is_expected_to_remain):
    created_at = timezone.now() - timedelta(days=age_days)
    Import.objects.create(owner=user, status=status, created_at=created_at)

    purge_expired_imports()

    assert Import.objects.exists() is is_expected_to_remain
