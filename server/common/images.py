"""Decodes uploaded images and encodes them again as upright JPEG files without metadata."""

from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import NamedTuple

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

# A conversion holds tens of megabytes, and malloc keeps freed memory for each thread. One thread
# per process bounds both, however many uploads arrive at once.
_conversion_executor = ThreadPoolExecutor(max_workers=1)


class ConvertedImage(NamedTuple):
    width: int
    height: int
    jpeg_files: list[ContentFile]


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


def convert_image(file: File, max_edges_pixels: Collection[int]) -> ConvertedImage:
    """Return one JPEG file for each of `max_edges_pixels`, and the dimensions of the largest."""

    def encode_all_sizes() -> ConvertedImage:
        image = _decode_image(file, max(max_edges_pixels))
        jpeg_files = [_encode_jpeg(image, max_edge_pixels) for max_edge_pixels in max_edges_pixels]
        return ConvertedImage(image.width, image.height, jpeg_files)

    return _conversion_executor.submit(encode_all_sizes).result()


def _decode_image(file: File, max_edge_pixels: int) -> Image.Image:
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


def _encode_jpeg(image: Image.Image, max_edge_pixels: int) -> ContentFile:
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
    return HttpResponse(content, content_type="image/jpeg")
