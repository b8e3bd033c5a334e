from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_image_file(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return SimpleUploadedFile(f"photo.{image_format.lower()}", buffer.getvalue())
