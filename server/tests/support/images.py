import os
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image
from pillow_heif import register_heif_opener

from tests.support.factory import Factory

register_heif_opener()


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_image(
    size: tuple[int, int] = (80, 60), image_format: str = "JPEG", **options: Any
) -> bytes:
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def decode_image(content: bytes) -> Image.Image:
    return Image.open(BytesIO(content))


def build_jpeg_upload() -> tuple[str, bytes, str]:
    return "photo.jpg", create_image(), "image/jpeg"


def list_stored_photos(factory: Factory) -> list[Path]:
    return sorted(Path(os.environ["MEDIA_DIRECTORY"], str(factory.org.id), "photos").iterdir())
