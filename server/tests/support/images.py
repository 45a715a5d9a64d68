from io import BytesIO
from typing import Any

from PIL import Image

import caskline.media.images  # noqa: F401 (registers the HEIF codec)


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
