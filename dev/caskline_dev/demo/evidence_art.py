"""Draws the demo's evidence photos: a floor display of cases with a header card."""

from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from fastapi import UploadFile
from PIL import Image, ImageDraw, ImageFont

from caskline.media.files import StoredPhoto, store_photo
from caskline.media.models import EvidencePhoto
from caskline_dev.demo.context import Demo
from caskline_dev.demo.interactions import Interaction

WIDTH, HEIGHT = 800, 600
FLOOR_TOP = 440
CASE_WIDTH, CASE_HEIGHT = 130, 78
VARIANT_COUNT = 5
WALL_COLORS = ["#3B3530", "#2F3A40", "#4A4036", "#33382F"]
FLOOR_COLORS = ["#B9AE9C", "#8C7355", "#A5A9AC"]
BOTTLE_COLORS = ["#8A4B14", "#5E1B2A", "#9DB8B4", "#2F5D3A", "#B7862F", "#33507A"]
LABEL_COLOR = "#F6EEDB"


def draw_bottle(
    draw: ImageDraw.ImageDraw, x: float, base_y: float, height: int, color: str
) -> None:
    unit = height / 10
    draw.rectangle((x - unit / 2, base_y - height, x + unit / 2, base_y - 6 * unit), fill=color)
    body = (x - 1.5 * unit, base_y - 7 * unit, x + 1.5 * unit, base_y)
    draw.rounded_rectangle(body, radius=unit, fill=color)
    draw.rectangle((body[0], base_y - 4.6 * unit, body[2], base_y - 1.8 * unit), fill=LABEL_COLOR)


def draw_shop(draw: ImageDraw.ImageDraw, random: Random) -> None:
    draw.rectangle((0, 0, WIDTH, FLOOR_TOP), fill=random.choice(WALL_COLORS))
    draw.rectangle((0, FLOOR_TOP, WIDTH, HEIGHT), fill=random.choice(FLOOR_COLORS))
    for shelf_y in range(100, FLOOR_TOP, 110):
        for group_x in range(20, WIDTH, 102):
            color = random.choice(BOTTLE_COLORS)
            for offset in (0, 32, 64):
                draw_bottle(draw, group_x + offset, shelf_y, 82, color)
        draw.rectangle((0, shelf_y, WIDTH, shelf_y + 10), fill="#8F8571")


def draw_display(draw: ImageDraw.ImageDraw, random: Random, brand: str, color: str) -> None:
    center_x, base_y = random.randint(320, 480), 560
    column_count, row_count = random.choice([(2, 3), (3, 2), (3, 3)])
    left, top = center_x - column_count * CASE_WIDTH / 2, base_y - row_count * CASE_HEIGHT
    card = (center_x - 135, top - 250, center_x + 135, top - 135)
    draw.rectangle((center_x - 5, card[3], center_x + 5, top), fill="#D9D4C7")
    draw.rounded_rectangle(card, radius=12, fill=color, outline=LABEL_COLOR, width=5)
    draw.text((center_x, top - 192), brand, LABEL_COLOR, ImageFont.load_default(44), anchor="mm")
    case_font = ImageFont.load_default(20)
    for column in range(column_count):
        x = left + column * CASE_WIDTH
        for offset in (24, 65, 106):
            draw_bottle(draw, x + offset, top, 115, "#E3C56E")
        for y in range(top, base_y, CASE_HEIGHT):
            draw.rectangle((x, y, x + CASE_WIDTH, y + CASE_HEIGHT), color, LABEL_COLOR, width=2)
            middle = (x + CASE_WIDTH / 2, y + CASE_HEIGHT / 2)
            draw.text(middle, brand, LABEL_COLOR, case_font, anchor="mm")


def store_display_photos(demo: Demo, brand: str, color: str) -> list[StoredPhoto]:
    """Store a few variants, which the demo's many photo records share."""
    photos = []
    for _ in range(VARIANT_COUNT):
        image = Image.new("RGB", (WIDTH, HEIGHT))
        draw = ImageDraw.Draw(image)
        draw_shop(draw, demo.random)
        draw_display(draw, demo.random, brand.upper(), color)
        file = BytesIO()
        image.save(file, "JPEG", quality=90)
        file.seek(0)
        photos.append(store_photo(demo.org.id, UploadFile(file)))
    return photos


def add_evidence_photo(demo: Demo, interaction: Interaction, variants: list[StoredPhoto]) -> UUID:
    stored_photo = demo.random.choice(variants)
    photo = EvidencePhoto(
        id=uuid4(),
        org_id=demo.org.id,
        account_id=interaction.account_id,
        user_id=interaction.user_id,
        image_path=stored_photo.image_path,
        width=stored_photo.width,
        height=stored_photo.height,
    )
    demo.session.add(photo)
    return photo.id
