"""Reads an upload, which is one document or a ZIP of documents. A KMZ is such a ZIP."""

import io
import posixpath
import zlib
from collections.abc import Iterator
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from import_export.errors import (
    MAX_FILE_BYTES,
    FileTooLargeError,
    MalformedFileError,
    UnreadableFileError,
    UnsupportedFormatError,
)
from import_export.parsed_file import NoticeCode, ParsedFile, check_place_count
from import_export.readers.documents import read_document
from import_export.readers.mapstr import join_companion_tables

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
DOCUMENT_SUFFIXES = {".csv", ".geojson", ".gpx", ".json", ".kml", ".tsv"}
# Takeout holds each map of My Maps as a KMZ.
NESTED_ARCHIVE_SUFFIXES = {".kmz"}


def read_file(content: bytes, file_name: str) -> ParsedFile:
    if not content.startswith(ZIP_SIGNATURES):
        return read_document(content, file_name)
    try:
        documents = list(_ArchiveUnpacker().unpack(content, file_name))
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise MalformedFileError(f"Invalid or encrypted ZIP: {error}.") from error
    return _read_documents(documents)


class _ArchiveUnpacker:
    """Unpacks in memory, and counts the entries of nested archives against the same limit."""

    def __init__(self) -> None:
        self.unpacked_byte_count = 0

    def unpack(
        self, content: bytes, archive_path: str, *, is_nested: bool = False
    ) -> Iterator[tuple[str, bytes]]:
        """Yield the path and the content of each entry that can hold places."""
        suffixes = DOCUMENT_SUFFIXES if is_nested else DOCUMENT_SUFFIXES | NESTED_ARCHIVE_SUFFIXES
        with ZipFile(io.BytesIO(content)) as archive:
            entries = [entry for entry in archive.infolist() if _get_suffix(entry) in suffixes]
            self.unpacked_byte_count += sum(entry.file_size for entry in entries)
            if self.unpacked_byte_count > MAX_FILE_BYTES:
                raise FileTooLargeError
            for entry in entries:
                entry_content = _read_entry(archive, entry)
                if _get_suffix(entry) in NESTED_ARCHIVE_SUFFIXES and entry_content.startswith(
                    ZIP_SIGNATURES
                ):
                    yield from self.unpack(entry_content, entry.filename, is_nested=True)
                else:
                    # Every KMZ calls its document "doc.kml", which would be a poor list name.
                    yield (
                        archive_path if entry.filename == "doc.kml" else entry.filename,
                        entry_content,
                    )


def _get_suffix(entry: ZipInfo) -> str | None:
    path = PurePosixPath(entry.filename)
    is_macos_metadata = path.name.startswith("._")
    return None if entry.is_dir() or is_macos_metadata else path.suffix.lower()


def _read_entry(archive: ZipFile, entry: ZipInfo) -> bytes:
    # `zipfile` bounds its output only for these methods, and only when `read` is given a size.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"compression method {entry.compress_type} is not supported")
    with archive.open(entry) as file:
        return file.read(entry.file_size)


def _read_documents(documents: list[tuple[str, bytes]]) -> ParsedFile:
    combined_file = ParsedFile()
    parsed_documents = []
    errors = []
    record_count = 0
    for path, content in documents:
        try:
            parsed_file = read_document(content, path)
        except UnsupportedFormatError:
            combined_file.add_notice(NoticeCode.UNRELATED_FILE, path)
        except UnreadableFileError as error:
            combined_file.add_notice(NoticeCode.UNREADABLE_FILE, path)
            errors.append(error)
        else:
            parsed_documents.append((path, parsed_file))
            record_count += len(parsed_file.places)
            # Until they are joined, the two files of a Mapstr export each hold every place.
            check_place_count(record_count // 2)
    if not parsed_documents:
        raise errors[0] if errors else UnsupportedFormatError

    for parsed_file in join_companion_tables(parsed_documents):
        combined_file.extend(parsed_file)
    # The index of a KMZ links to other entries of the same archive, which have been read.
    paths = {path for path, _ in documents}
    combined_file.notices = [
        notice
        for notice in combined_file.notices
        if notice["code"] != NoticeCode.LINKED_FILE
        or posixpath.normpath(notice["subject"]) not in paths
    ]
    return combined_file
