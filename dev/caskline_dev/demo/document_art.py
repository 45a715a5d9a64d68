"""Draws the demo's pitchbooks and sell sheets. Every brand and figure is fictional."""

from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas

SLIDE_WIDTH, SLIDE_HEIGHT = 960, 540
PAPER = "#FBF7EF"
INK = "#1F2933"
WHITE = "#FFFFFF"
SERIF, SANS, SANS_BOLD = "Times-Bold", "Helvetica", "Helvetica-Bold"


@dataclass(frozen=True)
class Bottle:
    name: str
    liquid_color: str
    tasting_note: str
    case_price: int
    shelf_price: float

    @property
    def margin(self) -> float:
        return 1 - self.case_price / (12 * self.shelf_price)


@dataclass(frozen=True)
class Brand:
    name: str
    tagline: str
    color: str
    accent_color: str
    story: str
    facts: tuple[tuple[str, str], ...]
    bottles: tuple[Bottle, ...]
    offers: tuple[str, ...]


class BrandCanvas:
    """Coordinates are points from the bottom left."""

    def __init__(self, brand: Brand, page_size: tuple[float, float]) -> None:
        self.brand = brand
        self.buffer = BytesIO()
        self.canvas = Canvas(self.buffer, pagesize=page_size)

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        self.canvas.setFillColor(HexColor(color))
        self.canvas.roundRect(x, y, width, height, radius, stroke=0, fill=1)

    def draw_text(
        self, x: float, y: float, text: str, font: str, size: float, color: str, width: float = 840
    ) -> None:
        self.canvas.setFillColor(HexColor(color))
        self.canvas.setFont(font, size)
        for index, line in enumerate(simpleSplit(text, font, size, width)):
            self.canvas.drawString(x, y - index * size * 1.35, line)

    def draw_bottle(self, x: float, y: float, scale: float, bottle: Bottle) -> None:
        """Draw a bottle of 90 by 320 units with the centre of its base at `x`, `y`."""
        canvas = self.canvas
        canvas.saveState()
        canvas.translate(x, y)
        canvas.scale(scale, scale)
        self.draw_box(-45, 0, 90, 120, bottle.liquid_color, 10)
        self.draw_box(-45, 40, 90, 190, bottle.liquid_color, 38)
        self.draw_box(-14, 220, 28, 80, bottle.liquid_color)
        self.draw_box(-16, 284, 32, 36, INK, 4)
        self.draw_box(-45, 48, 90, 104, PAPER)
        self.draw_box(-45, 48, 90, 26, INK)
        canvas.setFillColor(HexColor(self.brand.color))
        canvas.circle(0, 128, 9, stroke=0, fill=1)
        canvas.setFont(SERIF, 17)
        canvas.drawCentredString(0, 94, self.brand.name)
        canvas.setFillColor(HexColor(PAPER))
        canvas.setFont(SANS_BOLD, 9)
        canvas.drawCentredString(0, 58, bottle.name.upper())
        canvas.restoreState()

    def draw_lineup(self, x: float, y: float, scale: float) -> None:
        self.canvas.setFillColor(HexColor(self.brand.accent_color))
        self.canvas.circle(x, y + 170 * scale, 185 * scale, stroke=0, fill=1)
        for index, bottle in enumerate(self.brand.bottles):
            self.draw_bottle(x + (index - 1) * 104 * scale, y, scale, bottle)

    def start_slide(self, heading: str) -> None:
        self.canvas.showPage()
        self.draw_box(0, 0, SLIDE_WIDTH, SLIDE_HEIGHT, PAPER)
        self.draw_box(0, 0, 18, SLIDE_HEIGHT, self.brand.color)
        self.draw_text(70, 480, self.brand.name.upper(), SANS_BOLD, 15, self.brand.color)
        self.draw_text(70, 430, heading, SERIF, 44, INK)

    def save_pdf(self) -> bytes:
        self.canvas.save()
        return self.buffer.getvalue()


def draw_pitchbook(brand: Brand) -> bytes:
    page = BrandCanvas(brand, (SLIDE_WIDTH, SLIDE_HEIGHT))
    page.draw_box(0, 0, SLIDE_WIDTH, SLIDE_HEIGHT, brand.color)
    page.draw_lineup(710, 80, 1.12)
    page.draw_text(70, 370, "TRADE PRESENTATION", SANS_BOLD, 17, brand.accent_color)
    page.draw_text(66, 280, brand.name, SERIF, 88, WHITE)
    page.draw_text(70, 220, brand.tagline, SANS, 27, WHITE, 390)

    page.start_slide("Why it sells")
    page.draw_text(70, 370, brand.story, SANS, 23, INK, 800)
    for index, (figure, caption) in enumerate(brand.facts):
        x = 70 + index * 282
        page.draw_box(x, 70, 262, 180, brand.color, 16)
        page.draw_text(x + 26, 170, figure, SERIF, 56, brand.accent_color)
        page.draw_text(x + 26, 130, caption, SANS, 19, WHITE, 215)

    page.start_slide("The range")
    for index, bottle in enumerate(brand.bottles):
        x = 70 + index * 282
        page.draw_box(x, 60, 262, 330, WHITE, 16)
        page.draw_bottle(x + 56, 105, 0.75, bottle)
        page.draw_text(x + 108, 310, bottle.name, SERIF, 24, brand.color)
        page.draw_text(x + 108, 275, bottle.tasting_note, SANS, 17, INK, 140)
        page.draw_text(x + 108, 110, f"${bottle.shelf_price:.2f}", SANS_BOLD, 26, INK)

    page.start_slide("Your margin")
    for index, bottle in enumerate(brand.bottles):
        y = 300 - index * 105
        profit = 12 * bottle.shelf_price - bottle.case_price
        page.draw_text(70, y + 56, f"{bottle.name}: ${profit:.0f} a case", SANS_BOLD, 20, INK)
        page.draw_box(70, y, bottle.margin * 2000, 42, brand.color, 8)
        page.draw_text(86, y + 13, f"{bottle.margin:.0%}", SANS_BOLD, 22, WHITE)

    page.start_slide("This season's offer")
    page.draw_lineup(760, 90, 0.85)
    for index, offer in enumerate(brand.offers):
        y = 330 - index * 105
        page.draw_text(70, y - 14, str(index + 1), SERIF, 54, brand.color)
        page.draw_text(120, y + 6, offer, SANS, 23, INK, 430)
    return page.save_pdf()


def draw_sell_sheet(brand: Brand) -> bytes:
    page = BrandCanvas(brand, LETTER)
    width, height = LETTER
    page.draw_box(0, 0, width, height, PAPER)
    page.draw_box(0, 470, width, height - 470, brand.color)
    page.draw_lineup(455, 510, 0.68)
    page.draw_text(44, 650, brand.name, SERIF, 54, WHITE)
    page.draw_text(46, 612, brand.tagline, SANS, 17, WHITE, 250)
    page.draw_text(46, 425, brand.story, SANS, 14, INK, 520)
    for index, bottle in enumerate(brand.bottles):
        y = 270 - index * 84
        page.draw_box(46, y, 520, 74, WHITE, 10)
        page.draw_bottle(76, y + 8, 0.18, bottle)
        page.draw_text(104, y + 42, f"{brand.name} {bottle.name}", SERIF, 19, brand.color)
        page.draw_text(104, y + 20, bottle.tasting_note, SANS, 12, INK)
        page.draw_text(450, y + 42, f"${bottle.case_price} a case", SANS_BOLD, 15, INK)
        page.draw_text(450, y + 20, f"{bottle.margin:.0%} margin", SANS, 12, INK)
    page.draw_text(46, 56, brand.offers[0], SANS_BOLD, 15, brand.color)
    return page.save_pdf()
