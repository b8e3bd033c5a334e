from rest_framework import status
from rest_framework.exceptions import APIException

MAX_FILE_MEGABYTES = 50
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_PLACE_COUNT = 20_000


class FileTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "file_too_large"
    default_detail = f"file is larger than {MAX_FILE_MEGABYTES} MB, before or after unpacking."


class TooManyPlacesError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "too_many_places"
    default_detail = f"file has more than {MAX_PLACE_COUNT:,} places."


class UnreadableFileError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST


class UnsupportedFormatError(UnreadableFileError):
    default_code = "unsupported_format"
    default_detail = "Expected GeoJSON, KML, KMZ, GPX, CSV or a ZIP of them."


class EmptyFileError(UnsupportedFormatError):
    default_code = "empty_file"
    default_detail = "file is empty."


class MissingColumnsError(UnsupportedFormatError):
    default_code = "missing_columns"
    default_detail = "Expected a CSV header row with name, latitude and longitude columns."


class InvalidEncodingError(UnreadableFileError):
    default_code = "invalid_encoding"
    default_detail = "file is not UTF-8 text. Save a spreadsheet as CSV UTF-8."


class MalformedFileError(UnreadableFileError):
    default_code = "malformed_file"
