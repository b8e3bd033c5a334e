import lzma

import pytest
from psycopg import DataError

from geocoding.loading import DATA_DIRECTORY, DATA_FILE_NAMES, load_places
from geocoding.models import CountryTile, Place

pytestmark = pytest.mark.django_db


def copy_first_rows(output_directory, row_count):
    for file_name in DATA_FILE_NAMES.values():
        with lzma.open(DATA_DIRECTORY / file_name) as file:
            content = b"".join(file.readline() for _ in range(row_count + 1))
        (output_directory / file_name).write_bytes(lzma.compress(content))


@pytest.fixture
def loaded_directory(tmp_path):
    copy_first_rows(tmp_path, row_count=3)
    load_places(data_directory=tmp_path)
    return tmp_path


def test_unchanged_data_is_not_loaded_again(loaded_directory):
    assert load_places(data_directory=loaded_directory) is False


def test_changed_data_replaces_the_rows(loaded_directory):
    copy_first_rows(loaded_directory, row_count=2)

    load_places(data_directory=loaded_directory)

    assert Place.objects.count() == 2


def test_failed_load_keeps_the_previous_rows(loaded_directory):
    copy_first_rows(loaded_directory, row_count=2)
    invalid_content = lzma.compress(b"country_code\nmore than two letters\n")
    (loaded_directory / DATA_FILE_NAMES[CountryTile]).write_bytes(invalid_content)

    with pytest.raises(DataError):
        load_places(data_directory=loaded_directory)

    assert Place.objects.count() == 3
