"""Decodes and encodes photos. The API calls these functions through `decoder_process`."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from caskline.core.errors import InvalidInputError, PayloadTooLargeError, UnsupportedMediaTypeError

MAX_PIXEL_COUNT = 64_000_000
MAX_STORED_DIMENSION = 3072
THUMBNAIL_DIMENSION = 480
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(source: BinaryIO, formats: tuple[str, ...] = PHOTO_FORMATS) -> ProcessedImage:
    """Return `source`, whatever its declared type, as an upright JPEG without metadata."""
    try:
        with Image.open(source, formats=formats) as original:
            if original.width * original.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image = _normalize_image(original)
            return ProcessedImage(encode_jpeg(image), _create_thumbnail(image), *image.size)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(
            f"Image exceeds {MAX_PIXEL_COUNT} pixels", code="image_too_large"
        ) from error
    except UnidentifiedImageError as error:
        raise UnsupportedMediaTypeError(f"File is not one of {', '.join(formats)}") from error
    except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
        raise InvalidInputError("Image data is corrupt", code="corrupt_file") from error


def crop_image(source: BinaryIO, boxes: list[list[float]]) -> list[bytes]:
    """Return a thumbnail of each box: x, y, width and height as fractions of the image."""
    with Image.open(source) as image:
        return [_create_thumbnail(image.crop(_convert_to_pixels(box, image.size))) for box in boxes]


def _convert_to_pixels(box: list[float], size: tuple[int, int]) -> tuple[int, int, int, int]:
    """Return left, top, right and bottom, at least one pixel apart."""
    left, top, width, height = (
        round(fraction * length) for fraction, length in zip(box, size * 2, strict=True)
    )
    return left, top, left + max(width, 1), top + max(height, 1)


def _create_thumbnail(image: Image.Image) -> bytes:
    scale = min(1, THUMBNAIL_DIMENSION / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # `Image.thumbnail` works in place, so it would need a full-size copy first.
    return encode_jpeg(image.resize(size, reducing_gap=2.0))


def _normalize_image(image: Image.Image) -> Image.Image:
    # A colour profile describes the source's mode, and is wrong after a conversion from another.
    color_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None
    if image.mode.startswith("I;16"):
        # Pillow's conversion to 8 bits clips values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((MAX_STORED_DIMENSION, MAX_STORED_DIMENSION), reducing_gap=1.0)
    ImageOps.exif_transpose(image, in_place=True)

    # A new image has no metadata, and its white ground replaces transparency.
    result = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        result.paste(image, mask=image)
    else:
        result.paste(image if image.mode == "RGB" else image.convert("RGB"))
    result.info["icc_profile"] = color_profile
    return result


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=88, icc_profile=image.info.get("icc_profile"))
    return buffer.getvalue()
