"""Random label artwork: an unlimited supply of brands that do not exist."""

import colorsys
import string
from functools import cache
from pathlib import Path
from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

Color = tuple[int, int, int]
Palette = tuple[Color, ...]

PANEL_SIZE = 128
WHITE: Color = (240, 240, 235)
BLACK: Color = (20, 20, 22)


def choose_color(random: Random) -> Color:
    if random.random() < 0.3:
        return random.choice([WHITE, WHITE, BLACK, BLACK, (175, 178, 182), (225, 210, 170)])
    saturation, value = random.betavariate(3.5, 1), random.uniform(0.3, 1)
    red, green, blue = colorsys.hsv_to_rgb(random.random(), saturation, value)
    return int(red * 255), int(green * 255), int(blue * 255)


def choose_palette(random: Random) -> Palette:
    """Return a ground colour followed by accent colours."""
    ground = choose_color(random)
    contrast = BLACK if sum(ground) > 480 else WHITE
    return ground, contrast, choose_color(random), choose_color(random)


def list_fonts(directory: Path) -> list[Path]:
    paths = sorted(path for path in directory.rglob("*") if path.suffix in {".ttf", ".otf"})
    if not paths:
        raise ValueError(f"font directory {directory} contains no .ttf or .otf file")
    return paths


@cache
def _load_font(path: Path) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, 32, layout_engine=ImageFont.Layout.BASIC)


def draw_word(random: Random, fonts: list[Path]) -> Image.Image:
    """Return the mask of a random word."""
    word = "".join(random.choices(string.ascii_lowercase + "aeio0179", k=random.randint(2, 8)))
    word = random.choice([word, word.upper(), word.upper(), word.title()])
    mask = Image.new("L", (280, 56))
    ImageDraw.Draw(mask).text((4, 4), word, 255, _load_font(random.choice(fonts)))
    return mask.crop(mask.getbbox() or (0, 0, 8, 8))


def draw_panel(random: Random, palette: Palette, fonts: list[Path]) -> Image.Image:
    """Return the front of a label: a ground, a logo, a brand name and small print."""
    panel = Image.new("RGB", (PANEL_SIZE, PANEL_SIZE), palette[0])
    for _ in range(random.choice([0, 1, 1, 2, 3])):
        _draw_ground_pattern(random, panel, random.choice(palette))
    if random.random() < 0.25:
        panel = panel.filter(ImageFilter.BoxBlur(random.uniform(2, 12)))
    center_y = random.uniform(35, 90)
    radius = random.uniform(14, 44)
    for _ in range(random.choice([0, 1, 2, 2, 3, 4])):
        center = (random.gauss(64, 8), random.gauss(center_y, 8))
        _draw_shape(random, panel, center, radius, random.choice(palette[1:]))
        radius *= random.uniform(0.6, 1)
    _draw_brand_name(random, panel, palette, fonts)
    for _ in range(random.randint(0, 3)):
        size = (random.randint(25, 70), random.randint(4, 11))
        position = (64 - size[0] // 2, random.randint(4, 118))
        panel.paste(random.choice(palette[1:]), position, draw_word(random, fonts).resize(size))
    return panel


def draw_back_panel(random: Random, front: Image.Image, palette: Palette) -> Image.Image:
    """Return the back of a label: the front again, or small print and a barcode."""
    if random.random() < 0.6:
        return front
    panel = front.crop((0, 0, 6, PANEL_SIZE)).resize(front.size)
    draw = ImageDraw.Draw(panel)
    for y in range(random.randint(8, 30), random.randint(60, 110), 6):
        draw.line([(28, y), (random.randint(70, 100), y)], palette[1], 1)
    top = random.randint(60, 95)
    draw.rectangle([46, top, 82, top + 26], WHITE)
    for y in range(top + 2, top + 25, 3):
        draw.line([(49, y), (79, y)], BLACK, random.randint(1, 2))
    return panel


def _draw_ground_pattern(random: Random, panel: Image.Image, color: Color) -> None:
    draw = ImageDraw.Draw(panel)
    pattern = random.choice(["band", "band", "wave", "gradient", "scatter", "stripes"])
    top = random.uniform(-10, 120)
    if pattern == "band":
        draw.rectangle([0, top, PANEL_SIZE, top + random.uniform(4, 60)], color)
    elif pattern == "wave":
        amplitude, phase = random.uniform(4, 35), random.uniform(0, 6.3)
        points = [(x, top + amplitude * np.sin(phase + x / 20.4)) for x in range(-16, 145, 8)]
        draw.line(points, color, random.randint(4, 45), joint="curve")
    elif pattern == "gradient":
        mask = Image.linear_gradient("L").resize(panel.size).rotate(random.choice([0, 180]))
        panel.paste(color, mask=mask)
    elif pattern == "scatter":
        radius = random.uniform(2, 14)
        for _ in range(random.randint(4, 24)):
            center = (random.uniform(0, PANEL_SIZE), random.gauss(top, 30))
            _draw_shape(random, panel, center, radius, color)
    else:
        slant, period = random.uniform(-90, 90), random.randint(10, 45)
        for x in range(-90, 220, period):
            draw.line([(x, 0), (x + slant, PANEL_SIZE)], color, period // 3)


def _draw_shape(
    random: Random, panel: Image.Image, center: tuple[float, float], radius: float, color: Color
) -> None:
    draw = ImageDraw.Draw(panel)
    x, y = center
    half_height = radius * random.uniform(0.4, 1.2)
    bounds = [x - radius, y - half_height, x + radius, y + half_height]
    shape = random.choice(["ellipse", "ring", "sector", "rectangle", "polygon", "polygon"])
    if shape == "ellipse":
        draw.ellipse(bounds, color)
    elif shape == "ring":
        draw.ellipse(bounds, outline=color, width=random.randint(2, 7))
    elif shape == "sector":
        start = random.uniform(0, 360)
        draw.chord(bounds, start, start + random.uniform(120, 240), color)
    elif shape == "rectangle":
        draw.rectangle(bounds, color)
    else:
        angles = np.linspace(0, 6.28, random.randint(3, 14), endpoint=False) + random.random()
        radii = np.array([radius * random.uniform(0.4, 1.3) for _ in angles])
        points = zip(x + radii * np.cos(angles), y + radii * np.sin(angles), strict=True)
        draw.polygon(list(points), color)


def _draw_brand_name(
    random: Random, panel: Image.Image, palette: Palette, fonts: list[Path]
) -> None:
    mask = draw_word(random, fonts).resize((random.randint(50, 105), random.randint(14, 44)))
    angle = random.choice([0, 0, 0, random.uniform(5, 40), 90, -90])
    mask = mask.rotate(angle, Image.Resampling.BILINEAR, expand=True)
    top = random.randint(4, max(5, 120 - mask.height))
    left = 64 - mask.width // 2 + random.randint(-6, 6)
    if random.random() < 0.4:
        panel.paste(random.choice(palette), (left, top), mask.filter(ImageFilter.MaxFilter(5)))
    panel.paste(random.choice(palette[1:2] + palette[1:]), (left, top), mask)
