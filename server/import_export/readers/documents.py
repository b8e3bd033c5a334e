"""Detects the format of a file that is not an archive, by its content."""

import codecs
import re
from pathlib import PurePosixPath

from import_export.errors import EmptyFileError, InvalidEncodingError, UnsupportedFormatError
from import_export.parsed_file import ParsedFile
from import_export.readers.csv_table import read_csv
from import_export.readers.geojson import read_geojson
from import_export.readers.gpx import read_gpx
from import_export.readers.kml import read_kml
from import_export.readers.xml_elements import parse_xml

XML_READERS = {"kml": read_kml, "Document": read_kml, "gpx": read_gpx}
_JSON_START = re.compile(r"\{|\[\s*[\[\]{\"]")


def read_document(content: bytes, file_name: str) -> ParsedFile:
    default_list_name = PurePosixPath(file_name).stem
    content = content.removeprefix(codecs.BOM_UTF8)
    trimmed_content = content.lstrip()
    if not trimmed_content:
        raise EmptyFileError
    if trimmed_content.startswith(b"<"):
        root = parse_xml(trimmed_content)
        if root.tag not in XML_READERS:
            raise UnsupportedFormatError
        return XML_READERS[root.tag](root, default_list_name)
    try:
        text = content.decode()
    except UnicodeDecodeError as error:
        # Two NUL bytes in a row occur in photos and other binary files, but not in UTF-16 text.
        raise (UnsupportedFormatError if b"\0\0" in content else InvalidEncodingError) from error
    read_text = read_geojson if _JSON_START.match(text.lstrip()) else read_csv
    return read_text(text, default_list_name)
