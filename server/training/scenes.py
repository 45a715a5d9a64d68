"""Synthetic shelves, composited from product sprites."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

import cv2
import numpy as np
from PIL import Image

from training.artwork import choose_color, choose_palette, draw_panel, draw_word
from training.datasets import Pixels, Scene
from training.packages import (
    CONTAINER_KINDS,
    choose_style,
    create_container,
    render_container,
    render_multipack,
)

Product = list[Pixels]
Box = tuple[int, int, int, int]


@dataclass(frozen=True)
class SceneAssets:
    """`assortments` holds one list of products per category; a product is a list of views."""

    assortments: list[list[Product]]
    backgrounds: list[Pixels]
    signs: list[Pixels]
    price_tags: list[Pixels]


def create_assets(
    random: Random,
    pack_shots: list[Product],
    coolers: list[Scene],
    fonts: list[Path],
    product_count: int,
) -> SceneAssets:
    """Return assets with `product_count` procedural containers and as many multipacks."""
    containers = [_create_container_views(random, fonts) for _ in range(product_count)]
    multipacks = [[render_multipack(random, fonts)] for _ in range(product_count)]
    signs = [np.array(draw_panel(random, choose_palette(random), fonts)) for _ in range(30)]
    return SceneAssets(
        assortments=[pack_shots, pack_shots, containers, containers, containers, multipacks],
        backgrounds=[margin for scene in coolers for margin in _crop_margins(scene)],
        signs=signs,
        price_tags=[_draw_price_tag(random, fonts) for _ in range(30)],
    )


def compose_scene(random: Random, assets: SceneAssets, size: int) -> Scene:
    """Return a `size` x `size` view of shelves whose front row is boxed."""
    canvas = _draw_background(random, assets, size)
    shelf_height = size * np.exp(random.uniform(np.log(0.125), np.log(0.7)))
    lip_height = max(2, int(shelf_height * random.uniform(0.04, 0.25)))
    lip_color = random.choice([(225, 225, 225), (30, 30, 32), (120, 85, 55), choose_color(random)])
    left, right = (int(size * random.choice([0, 0, random.uniform(0, 0.25)])) for _ in range(2))
    bay = canvas[:, left : size - right]
    if random.random() < 0.7:
        wall_color = random.choice([(15, 15, 15), (45, 40, 38), (200, 200, 200), lip_color])
        bay[:] = bay * 0.2 + np.array(wall_color) * 0.8
    assortment = random.choice(assets.assortments)
    boxes: list[Box] = []
    top = -int(random.uniform(0, 0.7) * shelf_height)
    while top < size:
        floor = top + int(shelf_height * random.uniform(0.8, 1.2))
        if random.random() < 0.3:
            assortment = random.choice(assets.assortments)
        shadow = bay[max(top, 0) : max(floor, 0)]
        ramp = np.linspace(random.uniform(0.3, 1), 1, len(shadow), dtype=np.float32)
        shadow[:] = shadow * ramp[:, None, None]
        if random.random() < 0.93:
            boxes += _fill_shelf(random, bay, assortment, top, floor)
        _draw_lip(random, bay, assets, floor, lip_height, lip_color)
        top = floor + lip_height
    corners = np.array(boxes, np.float32).reshape(-1, 4) + np.array([left, 0] * 2, np.float32)
    return _photograph_scene(random, Scene(canvas, corners))


def _create_container_views(random: Random, fonts: list[Path]) -> Product:
    style = choose_style(random, random.choice(CONTAINER_KINDS))
    container = create_container(random, style, fonts)
    size = (int(160 / style.aspect_ratio), 160)
    return [render_container(random, container, size, random.gauss(0, 0.7)) for _ in range(3)]


def _crop_margins(scene: Scene) -> list[Pixels]:
    """Return the parts of a photo beside its products: walls, doors and floors."""
    left, right = int(scene.boxes[:, 0].min()) - 20, int(scene.boxes[:, 2].max()) + 20
    margins = [scene.pixels[:, : max(left, 0)], scene.pixels[:, right:]]
    return [margin for margin in margins if margin.shape[1] > 60]


def _draw_price_tag(random: Random, fonts: list[Path]) -> Pixels:
    color = random.choice(["white", "white", "yellow", "tomato", "black"])
    tag = Image.new("RGB", (48, 32), color)
    ink = "white" if color == "black" else "black"
    tag.paste(ink, (4, 3), draw_word(random, fonts).resize((38, 6)))
    tag.paste(ink, (12, 13), draw_word(random, fonts).resize((30, 15)))
    return np.array(tag)


def _draw_background(random: Random, assets: SceneAssets, size: int) -> Pixels:
    strips = np.hstack(random.choices(assets.backgrounds, k=random.randint(1, 5)))
    strips = np.rot90(strips, random.randrange(4))[..., random.sample(range(3), 3)]
    return cv2.resize(np.ascontiguousarray(strips), (size, size))


def _fill_shelf(
    random: Random, bay: Pixels, assortment: list[Product], top: int, floor: int
) -> list[Box]:
    """Draw runs of facings standing on row `floor`, with stock behind them."""
    boxes: list[Box] = []
    depth = random.choice([0, 1, 1, 2, 3])
    rise = random.uniform(-0.03, 0.14) * (floor - top)
    spacing = random.choice([0.97, 1.0, 1.03, 1.08, random.uniform(1, 1.5)])
    stretch = random.uniform(0.85, 1.2)
    x = random.randint(-20, 20)
    while x < bay.shape[1]:
        views = random.choice(assortment)
        is_squat = views[0].shape[0] < 2.4 * views[0].shape[1]
        tier_count = 2 if is_squat and floor - top > 70 and random.random() < 0.45 else 1
        height = int((floor - top) * random.uniform(0.65, 0.97) / tier_count)
        brightness = random.uniform(0.65, 1.1)
        sprites = [
            _resize_sprite(view, height, stretch, brightness) for view in random.choices(views, k=2)
        ]
        is_out_of_stock = random.random() < 0.07
        for _ in range(random.choice([1, 1, 2, 2, 3, 4, 7])):
            sprite = random.choice(sprites)
            width = sprite.shape[1]
            if not is_out_of_stock and x + width * 0.7 < bay.shape[1]:
                drift = (bay.shape[1] / 2 - x) * 0.05 + random.uniform(-0.1, 0.1) * width
                stock = _resize_sprite(sprite, int(height * 0.93), 1, random.uniform(0.35, 0.8))
                for row in range(depth, 0, -1):
                    stock_x = x + int(np.clip(drift * row, -width * 0.5, width * 0.5))
                    stock_y = max(int(floor - height * tier_count - rise * row), top)
                    paste_sprite(bay, stock, stock_x, stock_y)
                for tier in range(1, tier_count + 1):
                    y = floor - height * tier + random.randint(0, 1 + height // 40)
                    paste_sprite(bay, sprite, x, y)
                    boxes.append((x, y, min(x + width, bay.shape[1]), y + height))
            x += max(3, round(width * spacing * random.uniform(0.97, 1.04)))
    return [box for box in boxes if box[0] + box[2] > 0]


def _resize_sprite(sprite: Pixels, height: int, stretch: float, brightness: float) -> Pixels:
    width = max(4, int(height * stretch * sprite.shape[1] / sprite.shape[0]))
    resized = cv2.resize(sprite, (width, height), interpolation=cv2.INTER_AREA)
    return cv2.multiply(resized, (brightness, brightness, brightness, 1))


def paste_sprite(canvas: Pixels, sprite: Pixels, x: int, y: int) -> None:
    """Blend the RGB or RGBA `sprite` onto `canvas` with its top left corner at (x, y)."""
    target = canvas[max(y, 0) : max(y + len(sprite), 0), max(x, 0) : max(x + sprite.shape[1], 0)]
    source = sprite[max(-y, 0) :, max(-x, 0) :][: target.shape[0], : target.shape[1]]
    if sprite.shape[2] == 3:
        target[:] = source
    else:
        alpha = source[..., 3:] * np.float32(1 / 255)
        target[:] = source[..., :3] * alpha + target * (1 - alpha)


def _draw_lip(
    random: Random,
    bay: Pixels,
    assets: SceneAssets,
    floor: int,
    height: int,
    color: tuple[int, int, int],
) -> None:
    top = floor - random.randint(0, height // 2)
    cv2.rectangle(bay, (0, top), (bay.shape[1], floor + height), color, -1)
    if random.random() < 0.25:
        cv2.line(bay, (0, top - height), (bay.shape[1], top - height), color, 1 + height // 10)
    tag_height = max(3, int(height * random.uniform(0.7, 1.6)))
    tags = assets.price_tags if random.random() < 0.85 else assets.signs
    tag_size = (int(tag_height * random.uniform(1, 2.5)), tag_height)
    for _ in range(random.randint(0, 1 + bay.shape[1] // (tag_size[0] * 2))):
        tag = cv2.resize(random.choice(tags), tag_size, interpolation=cv2.INTER_AREA)
        paste_sprite(bay, tag, random.randrange(bay.shape[1]), top)


def _photograph_scene(random: Random, scene: Scene) -> Scene:
    """Apply perspective and JPEG compression."""
    size = len(scene.pixels)
    corners = np.array([[0, 0], [size, 0], [size, size], [0, size]], np.float32)
    inward = np.array([[1, 1], [-1, 1], [-1, -1], [1, -1]], np.float32)
    strength = random.choice([0.02, 0.08, 0.15, 0.25]) * size
    offsets = (
        np.array([[random.random() * 0.6, random.random()] for _ in corners], np.float32) * strength
    )
    homography = cv2.getPerspectiveTransform(corners + inward * offsets, corners)
    pixels = cv2.warpPerspective(scene.pixels, homography, (size, size))
    _, encoded = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, random.randint(45, 95)])
    pixels = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    if len(scene.boxes) == 0:
        return Scene(pixels, scene.boxes)
    left, top, right, bottom = scene.boxes.T
    shoulder, middle = top * 0.7 + bottom * 0.3, (left + right) / 2
    outline = [(middle, top), (left, shoulder), (right, shoulder), (left, bottom), (right, bottom)]
    points = cv2.perspectiveTransform(np.array(outline).transpose(2, 0, 1).copy(), homography)
    boxes = np.hstack([points.min(axis=1), points.max(axis=1)])
    clipped = boxes.clip(0, size)
    visibility = np.prod((clipped[:, 2:] - clipped[:, :2]) / (boxes[:, 2:] - boxes[:, :2]), axis=1)
    return Scene(pixels, clipped[visibility > 0.45])
