from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageStat

from caskline.core.errors import InvalidInputError, PayloadTooLargeError, UnsupportedMediaTypeError
from caskline.media.images import process_image
from tests.support.images import (
    SENSOR_TRANSPOSITIONS,
    create_image,
    decode_image,
    encode_as_camera,
    encode_image,
)


def draw_asymmetric_scene() -> Image.Image:
    scene = Image.new("RGB", (128, 64), "white")
    scene.paste("red", (0, 0, 64, 32))
    scene.paste("blue", (64, 0, 128, 32))
    return scene


def process_to_image(content: bytes) -> Image.Image:
    return decode_image(process_image(BytesIO(content)).content)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize("orientation", SENSOR_TRANSPOSITIONS)
def test_every_exif_orientation_is_stored_upright(orientation: int, image_format: str) -> None:
    scene = draw_asymmetric_scene()

    result = process_to_image(encode_as_camera(scene, orientation, image_format))

    assert result.size == scene.size
    assert max(ImageStat.Stat(ImageChops.difference(result, scene)).mean) < 10


def test_location_and_other_metadata_are_removed() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private-name"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private-location"}
    content = create_image(exif=exif, comment="private-comment", xmp=b"private-xmp")

    result = process_image(BytesIO(content))

    assert b"private" not in result.content + result.thumbnail


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF"])
def test_supported_formats_become_jpeg(image_format: str) -> None:
    assert process_to_image(create_image(image_format=image_format)).format == "JPEG"


def test_a_large_photo_is_downscaled() -> None:
    assert process_to_image(create_image((4096, 2048))).size == (3072, 1536)


def test_transparency_becomes_white() -> None:
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert process_to_image(content).getpixel((4, 4)) == (255, 255, 255)


def test_a_16_bit_image_keeps_its_brightness() -> None:
    content = encode_image(Image.new("I;16", (8, 8), 128 * 256), "PNG")

    assert process_to_image(content).getpixel((4, 4)) == (128, 128, 128)


def test_more_than_64_megapixels_is_refused() -> None:
    content = encode_image(Image.new("1", (8001, 8000)), "PNG")

    with pytest.raises(PayloadTooLargeError):
        process_image(BytesIO(content))


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_image(image_format="GIF")])
def test_other_formats_are_refused(content: bytes) -> None:
    with pytest.raises(UnsupportedMediaTypeError):
        process_image(BytesIO(content))


def test_a_truncated_photo_is_refused() -> None:
    content = encode_image(Image.effect_noise((200, 200), 50))

    with pytest.raises(InvalidInputError):
        process_image(BytesIO(content[: len(content) // 2]))
