"""Decodes uploaded images and encodes them again as upright JPEG files without metadata."""

from io import BytesIO

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse
from drf_spectacular.types import OpenApiTypes
from PIL import Image, ImageOps
from rest_framework import status
from rest_framework.exceptions import APIException

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_IMAGE_PIXELS = 25_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
JPEG_QUALITY = 82
JPEG_RESPONSES = {(200, "image/jpeg"): OpenApiTypes.BINARY}


class FileTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "file_too_large"
    default_detail = "file is larger than 20 MB."


class ImageTooLargeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "image_too_large"
    default_detail = "file has more than 25 megapixels."


class InvalidImageError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_image"
    default_detail = "file is not a complete JPEG, PNG, WebP or GIF image."


def decode_image(file: File, max_edge_pixels: int) -> Image.Image:
    """Return `file` as an upright RGB image whose long edge is at most `max_edge_pixels`."""
    if file.size > MAX_IMAGE_BYTES:
        raise FileTooLargeError
    try:
        source_image = Image.open(file, formats=IMAGE_FORMATS)
        if source_image.width * source_image.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError
        # reducing_gap=1 lets the JPEG decoder scale down, so the full bitmap is never in memory.
        source_image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)
        upright_image = ImageOps.exif_transpose(source_image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    # A new image has no metadata, and gives transparent pixels a background.
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def encode_jpeg(image: Image.Image, max_edge_pixels: int) -> ContentFile:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    buffer = BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(buffer.getvalue())


def build_jpeg_response(storage_path: str) -> HttpResponse:
    try:
        with default_storage.open(storage_path) as file:
            content = file.read()
    except FileNotFoundError as error:
        raise Http404 from error
    # Access can be revoked at any time, so an HTTP cache must ask again on each use.
    headers = {"Cache-Control": "private, no-cache"}
    return HttpResponse(content, content_type="image/jpeg", headers=headers)
