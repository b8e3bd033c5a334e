"""Loads the bundled data files into the place tables."""

import hashlib
import lzma
from pathlib import Path

from django.db import connection, models, transaction
from psycopg import sql

from geocoding.models import CountryTile, LoadedDataset, Place, PlaceName

DATA_DIRECTORY = Path(__file__).with_name("data")
# Each file is CSV whose header row names the model's columns.
DATA_FILE_NAMES: dict[type[models.Model], str] = {
    Place: "places.csv.xz",
    PlaceName: "place_names.csv.xz",
    CountryTile: "country_tiles.csv.xz",
}
COPY_CHUNK_BYTES = 1024 * 1024


@transaction.atomic
def load_places(*, data_directory: Path = DATA_DIRECTORY) -> bool:
    """Replace the tables with the files in `data_directory`. Return False if they are current."""
    checksum = _compute_checksum(data_directory)
    if LoadedDataset.objects.filter(checksum=checksum).exists():
        return False
    for model, file_name in DATA_FILE_NAMES.items():
        # Building an index once is several times faster than updating it for each row.
        with connection.schema_editor() as schema_editor:
            for index in model._meta.indexes:
                schema_editor.remove_index(model, index)
            _replace_rows(model, data_directory / file_name)
            for index in model._meta.indexes:
                schema_editor.add_index(model, index)
    LoadedDataset.objects.all().delete()
    LoadedDataset.objects.create(checksum=checksum)
    return True


def _compute_checksum(data_directory: Path) -> str:
    digest = hashlib.sha256()
    for file_name in DATA_FILE_NAMES.values():
        digest.update((data_directory / file_name).read_bytes())
    return digest.hexdigest()


def _replace_rows(model: type[models.Model], path: Path) -> None:
    """Use COPY, which the ORM lacks: `bulk_create` takes minutes for a million rows."""
    table = sql.Identifier(model._meta.db_table)
    with lzma.open(path) as file, connection.cursor() as cursor:
        column_names = file.readline().decode().strip().split(",")
        columns = sql.SQL(",").join(map(sql.Identifier, column_names))
        cursor.execute(sql.SQL("TRUNCATE {}").format(table).as_string())
        with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN CSV").format(table, columns)) as copy:
            while chunk := file.read(COPY_CHUNK_BYTES):
                copy.write(chunk)
        cursor.execute(sql.SQL("ANALYZE {}").format(table).as_string())
