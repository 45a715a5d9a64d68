"""Draws the fictional brands' pack shots and shelves."""

from dataclasses import dataclass
from functools import cache
from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

SPRITE_HEIGHT = 600
PHOTO_SIZE = (1200, 800)
SHELF_HEIGHT = 400
LIP_HEIGHT = 44


@dataclass(frozen=True)
class Shape:
    """`neck_end` and `shoulder_end` are fractions of the height, `neck_width` of the width."""

    width: int
    neck_end: float
    shoulder_end: float
    neck_width: float
    relative_height: float


TALL = Shape(165, 0.2, 0.33, 0.3, 1.0)
SQUARE = Shape(205, 0.22, 0.32, 0.29, 0.92)
ROUND = Shape(215, 0.2, 0.46, 0.27, 0.88)
WINE = Shape(150, 0.26, 0.42, 0.35, 1.0)
BEER = Shape(165, 0.22, 0.48, 0.4, 0.8)
CAN = Shape(255, 0.03, 0.08, 0.84, 0.56)


@dataclass(frozen=True)
class Packaging:
    brand: str
    shape: Shape
    glass_color: str
    label_color: str
    ink_color: str
    cap_color: str
    emblem_sides: int


def render_pack_shot(packaging: Packaging) -> Image.Image:
    sprite = _render_sprite(packaging)
    image = Image.new("RGB", (420, SPRITE_HEIGHT + 60), "white")
    image.paste(sprite, ((image.width - sprite.width) // 2, 30), sprite)
    return image


def render_shelf(rows: list[list[Packaging]], seed: int) -> Image.Image:
    """Draw two shelves. `rows` lists each shelf's facings from left to right."""
    random = Random(seed)
    light = np.linspace(0.35, 1, SHELF_HEIGHT)[:, None, None] * np.array([74, 58, 46])
    wall = np.tile(light, (len(rows), PHOTO_SIZE[0], 1))
    image = Image.fromarray(wall.astype(np.uint8))
    for index, facings in enumerate(rows):
        _draw_row(random, image, facings, floor=(index + 1) * SHELF_HEIGHT - LIP_HEIGHT)
    x, y = np.meshgrid(*(np.linspace(-1, 1, side) for side in image.size), sparse=True)
    vignette = 1.04 - 0.16 * ((x - random.uniform(-0.3, 0.3)) ** 2 + y**2)
    pixels = np.asarray(image.filter(ImageFilter.GaussianBlur(0.6))) * vignette[..., None]
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def _draw_row(random: Random, image: Image.Image, facings: list[Packaging], floor: int) -> None:
    sprites = [_render_facing(packaging) for packaging in facings]
    gap = (image.width - 30 - sum(sprite.width for sprite in sprites)) / len(sprites)
    draw = ImageDraw.Draw(image)
    draw.rectangle([0, floor - 16, image.width, floor], "#6B5238")
    draw.rectangle([0, floor, image.width, floor + LIP_HEIGHT], "#A88458")
    draw.line([0, floor, image.width, floor], "#D2B488", 3)
    left = 15 + gap / 2
    for index, (packaging, sprite) in enumerate(zip(facings, sprites, strict=True)):
        x, y = round(left + random.uniform(-3, 3)), floor - sprite.height - random.randint(2, 6)
        image.paste(
            "#17110D", (x + 9, y - 4), sprite.getchannel("A").filter(ImageFilter.BoxBlur(7))
        )
        image.paste(sprite, (x, y), sprite)
        if index == 0 or facings[index - 1] != packaging:
            is_beer = packaging.shape in (BEER, CAN)
            price = f"${2 if is_beer else 17 + sum(packaging.brand.encode()) % 23}.99"
            draw.rounded_rectangle([x + 6, floor + 9, x + 80, floor + 36], 3, "#FAF7F0")
            draw.text((x + 43, floor + 23), price, "#222222", ImageFont.load_default(18), "mm")
        left += sprite.width + gap


@cache
def _render_facing(packaging: Packaging) -> Image.Image:
    sprite = _render_sprite(packaging)
    scale = 0.54 * packaging.shape.relative_height
    return sprite.resize((round(sprite.width * scale), round(sprite.height * scale)))


@cache
def _render_sprite(packaging: Packaging) -> Image.Image:
    shape = packaging.shape
    rows = np.linspace(0, 1, SPRITE_HEIGHT)[:, None]
    progress = ((rows - shape.neck_end) / (shape.shoulder_end - shape.neck_end)).clip(0, 1)
    radii = shape.neck_width + (1 - shape.neck_width) * np.sin(progress * np.pi / 2) ** 1.5
    radii *= np.interp(rows, [0, 0.008, 0.975, 0.99, 1], [0.85, 1, 1, 0.96, 0.85])
    position = np.linspace(-1, 1, shape.width) / radii
    shading = 0.5 + 0.55 * np.sqrt(1 - position.clip(-1, 1) ** 2) - 0.06 * position
    highlight = 0.34 * np.exp(-(((position + 0.58) / 0.1) ** 2))
    pixels = np.asarray(_draw_artwork(packaging)) * shading[..., None]
    pixels += (255 - pixels) * highlight[..., None]
    alpha = ((1 - np.abs(position)) * radii * shape.width / 2 + 0.5).clip(0, 1) * 255
    return Image.fromarray(np.dstack([pixels.clip(0, 255), alpha]).astype(np.uint8))


def _draw_artwork(packaging: Packaging) -> Image.Image:
    shape, ink = packaging.shape, packaging.ink_color
    width, is_can = shape.width, shape == CAN
    image = Image.new("RGB", (width, SPRITE_HEIGHT), packaging.glass_color)
    draw = ImageDraw.Draw(image)
    cap_end = round(min(shape.neck_end * 0.6, 0.14) * SPRITE_HEIGHT) + 10
    draw.rectangle([0, 0, width, cap_end], packaging.cap_color)
    top = 150 if is_can else round(shape.shoulder_end * SPRITE_HEIGHT) + 26
    bottom = min(top + 270, SPRITE_HEIGHT - 36)
    draw.rectangle([0, top, width, bottom], packaging.label_color)
    if not is_can:
        draw.rectangle([0, cap_end + 8, width, cap_end + 30], packaging.label_color)
    for y in (top + 10, bottom - 12):
        draw.line([0, y, width, y], ink, 3)
    emblem = (width / 2, top + 72, 42)
    draw.regular_polygon(emblem, packaging.emblem_sides, fill=ink)
    initial_font = ImageFont.load_default(38)
    draw.text(emblem[:2], packaging.brand[0], packaging.label_color, initial_font, "mm")
    words = packaging.brand.upper().split()[:2]
    font = ImageFont.load_default(min(40, width * 1.2 / max(map(len, words))))
    name_position = (width / 2, (top + 114 + bottom) / 2 - 6)
    draw.text(name_position, "\n".join(words), ink, font, "mm", align="center", stroke_width=1)
    return image
