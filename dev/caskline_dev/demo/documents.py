from dataclasses import asdict
from datetime import timedelta
from io import BytesIO

from caskline.documents.files import store_document
from caskline.documents.models import Document, DocumentKind, PresentationLog
from caskline.documents.service import describe_new_document
from caskline.notifications.models import Notification
from caskline_dev.demo.context import Demo
from caskline_dev.demo.document_art import Bottle, Brand, draw_pitchbook, draw_sell_sheet

PRESENTATION_PROBABILITY = 0.25

BRAND_BY_SUPPLIER = {
    "Solano Spirits": Brand(
        name="Solano",
        tagline="Highland agave, slow-roasted in brick ovens.",
        color="#173F73",
        accent_color="#F2C14E",
        story="Shoppers are trading up in tequila, and Solano is the step that they take first: "
        "additive-free, estate-grown and under forty dollars.",
        facts=(
            ("+24%", "cases against last year"),
            ("7 years", "of growth before each harvest"),
            ("94", "points for Reposado"),
        ),
        bottles=(
            Bottle("Blanco", "#D5E8E4", "Citrus peel, white pepper and fresh agave.", 264, 31.99),
            Bottle("Reposado", "#D98E32", "Vanilla and roasted pineapple.", 298, 36.99),
            Bottle("Añejo", "#8F4A18", "Toffee, cocoa and dried fig.", 425, 54.99),
        ),
        offers=(
            "Buy five cases and get a floor display at no cost.",
            "We staff a Saturday tasting for each display.",
            "Paloma recipe cards come with every case.",
        ),
    ),
    "Old Anvil Distilling": Brand(
        name="Old Anvil",
        tagline="Iowa grain, copper stills and six winters in oak.",
        color="#4A2511",
        accent_color="#E9B872",
        story="Local whiskey earns repeat buyers. Old Anvil is grown, distilled and bottled "
        "within a day's drive of your door, and it is never on allocation.",
        facts=(
            ("6 years", "in new charred oak"),
            ("3 in 5", "buyers return for a second bottle"),
            ("+18%", "rye cases this year"),
        ),
        bottles=(
            Bottle("Bourbon", "#B5651D", "Caramel corn and toasted pecan.", 240, 28.99),
            Bottle("Rye", "#8F4A18", "Clove, mint and orange oil.", 262, 32.99),
            Bottle("Single Barrel", "#6B3210", "Dark cherry and leather.", 390, 49.99),
        ),
        offers=(
            "Take three cases of rye and get the fourth at half price.",
            "Pick your own barrel, with your name on the label.",
            "Menu support for an Old Fashioned feature.",
        ),
    ),
    "Norrland Spirits": Brand(
        name="Norrland",
        tagline="Winter wheat and spring water. Nothing else.",
        color="#0B5351",
        accent_color="#9FE2D0",
        story="Vodka turns faster than any other spirit on your shelf. Norrland gives you a "
        "premium bottle at a price that shoppers buy every week.",
        facts=(
            ("5 times", "distilled in copper"),
            ("2.1", "cases a month in the average store"),
            ("+11%", "points of distribution"),
        ),
        bottles=(
            Bottle("Vodka", "#E3EEF5", "Soft, clean and faintly sweet.", 168, 19.99),
            Bottle("Citrus", "#F3E37C", "Lemon zest and bergamot.", 172, 20.99),
            Bottle("Dry Gin", "#5E9FB5", "Juniper, spruce and lingonberry.", 205, 25.99),
        ),
        offers=(
            "Mix any six cases for the ten-case price.",
            "Free shelf strips with three facings at eye level.",
            "A rebate of two dollars on every 1.75 L bottle.",
        ),
    ),
}


def seed_documents(demo: Demo) -> None:
    documents = [
        Document(
            org_id=demo.org.id,
            title=f"{brand.name} {title}",
            kind=kind,
            supplier_id=demo.suppliers[supplier_name].id,
            created_at=demo.now - timedelta(days=100),
            **asdict(store_document(demo.org.id, BytesIO(draw_pdf(brand)))),
        )
        for supplier_name, brand in BRAND_BY_SUPPLIER.items()
        for kind, title, draw_pdf in [
            (DocumentKind.PITCHBOOK, "trade presentation", draw_pitchbook),
            (DocumentKind.SELL_SHEET, "prices and margins", draw_sell_sheet),
        ]
    ]
    newest_document = documents[1]
    newest_document.created_at = demo.now - timedelta(hours=26)
    documents[-1].market_ids = [next(iter(demo.markets.values())).id]
    demo.save(documents)

    demo.save(
        Notification(
            org_id=demo.org.id,
            user_id=user.id,
            created_at=newest_document.created_at,
            **asdict(describe_new_document(newest_document)),
        )
        for user in demo.users.values()
    )
    pitchbooks = [document for document in documents if document.kind is DocumentKind.PITCHBOOK]
    demo.save(
        PresentationLog(
            org_id=demo.org.id,
            account_id=visit.account_id,
            visit_id=visit.id,
            user_id=visit.user_id,
            document_id=demo.random.choice(pitchbooks).id,
            seconds=demo.random.randint(45, 300),
            presented_at=visit.check_in_at + timedelta(minutes=4),
        )
        for visit in demo.visits
        if visit.check_out_at is not None and demo.random.random() < PRESENTATION_PROBABILITY
    )
