import csv
import io
import json
from zipfile import ZipFile

import pytest
from asgiref.sync import async_to_sync
from django.core.files.storage import default_storage
from django.db import connection

from import_export.exporters.responses import EXPORT_FORMATS
from lists.tests.factories import SaveFactory, TagListFactory
from tags.models import PhotoSize
from tags.tests.factories import PhotoFactory, TagFactory


@async_to_sync
async def read_blocks(response):
    return [block async for block in response.streaming_content]


def download_export(client, format_name):
    return b"".join(read_blocks(client.get(f"/exports/{format_name}")))


def download_archive(client):
    with ZipFile(io.BytesIO(download_export(client, "zip"))) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def download_csv_rows(client):
    return list(csv.DictReader(io.StringIO(download_export(client, "csv").decode("utf-8-sig"))))


def test_geojson_properties_use_the_field_names_of_a_tag(user, user_client):
    tag = TagFactory(owner=user)

    [feature] = json.loads(download_export(user_client, "geojson"))["features"]

    assert feature["geometry"] == {"type": "Point", "coordinates": [tag.lng, tag.lat]}
    assert set(feature["properties"]) < set(user_client.get(f"/tags/{tag.id}").json())


def test_export_spans_several_pages_of_tags(user, user_client, monkeypatch):
    monkeypatch.setattr("import_export.exporters.records.PAGE_SIZE", 2)
    tags = TagFactory.create_batch(5, owner=user, created_at="2025-05-01T10:00Z")

    rows = download_csv_rows(user_client)

    assert sorted(row["title"] for row in rows) == sorted(tag.title for tag in tags)


@pytest.mark.parametrize("formula", ["=1+1", "+1+1", "-1+1", "@sum(a1)"])
def test_no_csv_cell_can_act_as_a_formula(user, user_client, formula):
    tag = TagFactory(owner=user, title=formula, note=formula, address=formula, labels=[formula])
    SaveFactory(tag=tag, tag_list=TagListFactory(owner=user, name=formula))

    [row] = download_csv_rows(user_client)

    assert {row[name] for name in ["title", "note", "address", "labels", "lists"]} == {
        f"'{formula}"
    }


def test_negative_coordinate_stays_a_number_in_csv(user, user_client):
    TagFactory(owner=user, lng=-87.63)

    assert download_csv_rows(user_client)[0]["lng"] == "-87.63"


def test_archive_holds_the_photo_that_each_feature_names(user, user_client):
    photo = PhotoFactory(tag=TagFactory(owner=user))

    files = download_archive(user_client)

    [photo_path] = json.loads(files["places.geojson"])["features"][0]["properties"]["photos"]
    with default_storage.open(photo.get_file_path(PhotoSize.FULL)) as file:
        assert files[photo_path] == file.read()


def test_archive_is_sent_in_blocks_by_an_asynchronous_iterator(user, user_client, monkeypatch):
    monkeypatch.setattr("import_export.exporters.responses.MIN_BLOCK_BYTES", 1)
    PhotoFactory.create_batch(5, tag=TagFactory(owner=user))

    response = user_client.get("/exports/zip")

    assert response.is_async
    assert len(read_blocks(response)) > 5


@pytest.mark.django_db(transaction=True)
def test_download_releases_its_database_connection(user_client):
    download_export(user_client, "geojson")

    assert connection.connection is None


@pytest.mark.parametrize(("visibility", "is_expected"), [("public", True), ("private", False)])
def test_archive_names_a_saved_tag_only_while_it_is_readable(
    user, user_client, visibility, is_expected
):
    SaveFactory(tag_list__owner=user, tag__title="Hideaway", tag__visibility=visibility)

    content = b"".join(download_archive(user_client).values())

    assert (b"Hideaway" in content) is is_expected


def test_archive_omits_the_photos_and_address_of_another_user(user, user_client):
    tag = TagFactory(visibility="public")
    PhotoFactory(tag=tag)
    SaveFactory(tag_list__owner=user, tag=tag)

    files = download_archive(user_client)

    assert list(files) == ["account.json", "places.geojson"]
    assert tag.owner.email.encode() not in files["account.json"]


@pytest.mark.parametrize("format_name", ["geojson", "kml", "csv"])
def test_export_omits_the_tags_of_other_users(user, user_client, format_name):
    foreign_tag = SaveFactory(tag_list__owner=user, tag__title="Hideaway").tag

    content = download_export(user_client, format_name).decode()

    assert foreign_tag.title not in content
    assert str(foreign_tag.id) not in content


@pytest.mark.parametrize("format_name", EXPORT_FORMATS)
def test_export_requires_authentication(api_client, format_name):
    assert api_client.get(f"/exports/{format_name}").status_code == 401


def test_unknown_format_is_not_found(user_client):
    assert user_client.get("/exports/pdf").status_code == 404
