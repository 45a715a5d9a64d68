import os
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from tests.support.factory import Factory

register_heif_opener()

# What a camera's sensor stores for an upright scene, by EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_as_camera(scene: Image.Image, orientation: int, image_format: str = "JPEG") -> bytes:
    transposition = SENSOR_TRANSPOSITIONS[orientation]
    sensor_image = scene if transposition is None else scene.transpose(transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(sensor_image, image_format, exif=exif.tobytes())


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
