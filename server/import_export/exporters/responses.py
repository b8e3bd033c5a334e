from collections.abc import AsyncIterator, Callable, Iterator
from typing import NamedTuple

from asgiref.sync import sync_to_async
from django.db import connection
from django.http import StreamingHttpResponse
from django.utils import timezone

from accounts.models import User
from import_export.exporters.archive import generate_archive
from import_export.exporters.csv_table import generate_csv
from import_export.exporters.geojson import generate_geojson
from import_export.exporters.kml import generate_kml

MIN_BLOCK_BYTES = 256 * 1024


class ExportFormat(NamedTuple):
    content_type: str
    generate_chunks: Callable[[User], Iterator[bytes]]


# Each key is also the file extension.
EXPORT_FORMATS = {
    "zip": ExportFormat("application/zip", generate_archive),
    "geojson": ExportFormat("application/geo+json", generate_geojson),
    "kml": ExportFormat("application/vnd.google-earth.kml+xml", generate_kml),
    "csv": ExportFormat("text/csv", generate_csv),
}


def build_export_response(*, owner: User, format_name: str) -> StreamingHttpResponse:
    export_format = EXPORT_FORMATS[format_name]
    file_name = f"pinfolio-{timezone.now():%Y-%m-%d}.{format_name}"
    return StreamingHttpResponse(
        _iterate_asynchronously(export_format.generate_chunks(owner)),
        content_type=export_format.content_type,
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )


async def _iterate_asynchronously(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django reads a synchronous iterator to its end before it sends anything."""
    while block := await sync_to_async(_read_block)(chunks):
        yield block


def _read_block(chunks: Iterator[bytes]) -> bytes:
    block = bytearray()
    for chunk in chunks:
        block += chunk
        if len(block) >= MIN_BLOCK_BYTES:
            break
    # Return the connection to the pool, so that slow downloads cannot exhaust it.
    if not connection.in_atomic_block:
        connection.close()
    return bytes(block)
