"""Procedural bottles, cans and multipacks, rendered as RGBA sprites."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from training.artwork import (
    Color,
    Palette,
    choose_color,
    choose_palette,
    draw_back_panel,
    draw_panel,
)
from training.datasets import Pixels

TEXTURE_HEIGHT = 192
TEXTURE_WIDTH = 256
CONTAINER_KINDS = ("can", "can", "plastic", "plastic", "beer", "wine", "spirits")
# Per kind, the ranges of: height / width, end of the neck, end of the shoulder (both as
# fractions of the height), and neck radius / body radius.
PROPORTIONS = {
    "can": ((1.6, 2.7), (0.02, 0.03), (0.06, 0.1), (0.78, 0.86)),
    "plastic": ((2.7, 3.7), (0.07, 0.11), (0.25, 0.42), (0.32, 0.46)),
    "beer": ((3.0, 4.0), (0.12, 0.3), (0.38, 0.52), (0.38, 0.46)),
    "wine": ((3.6, 4.4), (0.2, 0.28), (0.35, 0.55), (0.33, 0.4)),
    "spirits": ((2.0, 4.2), (0.12, 0.3), (0.32, 0.42), (0.24, 0.42)),
}
GLASS_COLORS: list[Color] = [(22, 14, 12), (70, 35, 12), (25, 60, 25), (185, 110, 25), (50, 8, 18)]


@dataclass(frozen=True)
class Style:
    """What look-alike products share: the shape and the colours, but not the artwork."""

    kind: str
    aspect_ratio: float
    radii: NDArray[np.float32]
    label_rows: tuple[int, int]
    cap_row: int
    cap_color: Color
    body_color: tuple[int, int, int, int]
    palette: Palette


@dataclass(frozen=True)
class Container:
    """A surface of revolution; `texture` is RGBA and wraps once around it."""

    style: Style
    texture: Pixels


def choose_style(random: Random, kind: str) -> Style:
    aspect_ratio, neck_end, shoulder_end, neck_radius = (
        random.uniform(*bounds) for bounds in PROPORTIONS[kind]
    )
    rows = np.linspace(0, 1, TEXTURE_HEIGHT)
    progress = np.clip((rows - neck_end) / (shoulder_end - neck_end), 0, 1)
    shoulder = np.sin(progress * np.pi / 2) ** random.uniform(0.7, 2)
    radii = (neck_radius + (1 - neck_radius) * shoulder) * np.interp(rows, [0.96, 1], [1, 0.85])
    if kind in {"plastic", "spirits"}:
        radii *= 1 - random.uniform(0, 0.14) * np.exp(-(((rows - 0.72) / 0.12) ** 2))
    palette = choose_palette(random)
    if kind == "can":
        label_top, label_bottom, cap_end, cap_color = 0.04, 0.98, 0.04, (190, 192, 195)
    else:
        label_top = shoulder_end + random.uniform(-0.04, 0.14)
        label_bottom = min(label_top + random.uniform(0.22, 0.6), 0.96)
        if kind == "plastic" and random.random() < 0.3:
            label_top, label_bottom = 0.14, 0.96
        cap_end = {"plastic": 0.07, "beer": 0.03}.get(kind, random.uniform(0.06, neck_end + 0.02))
        cap_color = random.choice([*palette, choose_color(random)])
    body_color = random.choice(
        [
            (*random.choice(GLASS_COLORS), 250),
            (*random.choice([palette[0], choose_color(random)]), 235),
            (200, 210, 215, random.randint(60, 170)),
        ]
    )
    return Style(
        kind=kind,
        aspect_ratio=aspect_ratio,
        radii=radii.astype(np.float32),
        label_rows=(int(label_top * TEXTURE_HEIGHT), int(label_bottom * TEXTURE_HEIGHT)),
        cap_row=int(cap_end * TEXTURE_HEIGHT),
        cap_color=cap_color,
        body_color=body_color,
        palette=palette,
    )


def create_container(random: Random, style: Style, fonts: list[Path]) -> Container:
    texture = Image.new("RGBA", (TEXTURE_WIDTH, TEXTURE_HEIGHT), style.body_color)
    draw = ImageDraw.Draw(texture)
    if style.kind in {"plastic", "spirits"}:
        draw.rectangle([0, 0, TEXTURE_WIDTH, random.randint(20, 38)], (190, 195, 200, 120))
    draw.rectangle([0, 0, TEXTURE_WIDTH, style.cap_row], style.cap_color)
    front = draw_panel(random, style.palette, fonts)
    top, bottom = style.label_rows
    is_wrapped = style.kind in {"can", "plastic"}
    width = TEXTURE_WIDTH // 2 if is_wrapped else random.randint(75, 125)
    for center, panel in [(64, front), (192, draw_back_panel(random, front, style.palette))]:
        texture.paste(panel.resize((width, bottom - top)), (center - width // 2, top))
    if not is_wrapped and random.random() < 0.6:
        texture.paste(front.resize((128, random.randint(10, 26))), (0, random.randint(22, 40)))
    return Container(style, np.array(texture))


def render_container(
    random: Random, container: Container, size: tuple[int, int], angle: float
) -> Pixels:
    """Render at `size` (width, height), turned by `angle` radians, under random lighting."""
    width, height = size
    rows = np.linspace(0, TEXTURE_HEIGHT - 1, height, dtype=np.float32)[:, None]
    radii = container.style.radii[rows.astype(int)]
    sine = np.linspace(-1, 1, width, dtype=np.float32) / radii
    coverage = np.clip((1 - np.abs(sine)) * radii * width / 2 + 0.7, 0, 1)
    sine = np.clip(sine, -1, 1)
    cosine = np.sqrt(1 - sine**2)
    source_x = ((np.arcsin(sine) + angle) / (2 * np.pi) + 0.25) % 1 * (TEXTURE_WIDTH - 1)
    source_y = rows + random.uniform(-6, 9) * (0.7 - cosine) * radii
    texture = cv2.blur(container.texture, (2, 2)) if height < 128 else container.texture
    sprite = cv2.remap(
        texture, source_x, source_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    ).astype(np.float32)
    shading = 1 - random.uniform(0.1, 0.7) * (1 - cosine) + random.uniform(-0.25, 0.25) * sine
    sprite[..., :3] *= shading[..., None]
    sprite[..., 3] += (255 - sprite[..., 3]) * sine**6 * 0.7
    for _ in range(random.randint(1, 3)):
        streak = np.exp(-(((sine - random.uniform(-0.9, 0.9)) / random.uniform(0.04, 0.2)) ** 2))
        extent = np.exp(-(((rows - random.uniform(20, 170)) / random.uniform(10, 120)) ** 2))
        sprite += (255 - sprite) * (streak * extent * random.uniform(0.1, 0.8))[..., None]
    sprite[..., 3] *= coverage
    return np.clip(sprite, 0, 255).astype(np.uint8)


def render_multipack(random: Random, fonts: list[Path]) -> Pixels:
    """Render a carton, an open carrier of bottles, or a shrink-wrapped pack."""
    kind = random.choice(["carton", "carton", "carrier", "carrier", "wrap"])
    height = 128
    style = choose_style(random, random.choice(["beer", "can"]) if kind == "carton" else "beer")
    container = create_container(random, style, fonts)
    unit_width = int(height / style.aspect_ratio)
    unit_count = random.choice([2, 2, 3, 3, 4])
    width = int(height * random.uniform(0.6, 2.2)) if kind == "carton" else unit_width * unit_count
    pack = Image.new("RGBA", (width, height))
    unit = Image.fromarray(render_container(random, container, (unit_width, height), 0))
    panel = draw_panel(random, style.palette, fonts).convert("RGBA")
    if kind == "carton":
        pack.paste(panel.resize(pack.size))
        if random.random() < 0.4:
            printed_unit = unit.resize((unit_width * 2 // 3, height * 2 // 3))
            pack.alpha_composite(printed_unit, (random.randint(0, width * 2 // 3), height // 4))
        top_face = panel.resize((width, random.randint(1, 26)))
        brightness = random.uniform(0.5, 1.4)
        pack.paste(top_face.convert("RGB").point(lambda level: min(level * brightness, 255)))
    else:
        for index in range(unit_count):
            pack.alpha_composite(unit, (index * unit_width, 0))
        top = int(height * random.uniform(0.35, 0.55))
        if kind == "carrier":
            handle_width = random.choice([3, width * 2 // 3])
            pack.paste(style.palette[0], ((width - handle_width) // 2, 8, width * 2 // 3, top))
        bottom = height if kind == "carrier" else int(height * 0.9)
        pack.paste(panel.resize((width, bottom - top)), (0, top))
    sprite = np.array(pack)
    sprite[:, :2, :3] //= 2
    sprite[-2:, :, :3] //= 2
    return sprite
