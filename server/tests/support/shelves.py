"""Rendered shelves, and the requests that upload them."""

from typing import Any
from uuid import UUID

from caskline.catalog.models import Product
from caskline.core.clock import get_current_time
from caskline_dev.demo.shelf_layouts import (
    BLUE_HERON,
    MARLOW,
    OLD_ANVIL,
    PACKAGING,
    SOLANO,
    render_layout,
)
from caskline_dev.demo.shelf_renders import render_pack_shot
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.images import encode_image

LAYOUT = [{SOLANO: 4, BLUE_HERON: 5, MARLOW: 2}, {MARLOW: 3, OLD_ANVIL: 7}]
FACING_COUNT = 21


def build_photo_form(factory: Factory) -> dict[str, str]:
    visit = factory.create_visit(factory.create_account())
    taken_at = get_current_time().isoformat()
    return {"visitId": str(visit.id), "section": "spirits", "takenAt": taken_at}


def upload_photo(factory: Factory, content: bytes | None = None) -> Any:
    """Upload `content`, by default a render of `LAYOUT`, as `factory.rep`."""
    files = {"file": content or encode_image(render_layout(LAYOUT))}
    response = create_client(factory.rep).post(
        "/photos", data=build_photo_form(factory), files=files
    )
    return response.raise_for_status().json()


def upload_pack_shot(factory: Factory, product_id: UUID, packaging_name: str) -> Any:
    files = {"file": encode_image(render_pack_shot(PACKAGING[packaging_name]))}
    response = create_client(factory.create_user(is_admin=True)).post(
        "/product-references", data={"productId": str(product_id)}, files=files
    )
    return response.raise_for_status().json()


def create_known_product(factory: Factory, packaging_name: str) -> Product:
    product = factory.create_product(brand=PACKAGING[packaging_name].brand)
    upload_pack_shot(factory, product.id, packaging_name)
    return product


def count_facings(photo: Any) -> dict[str, int]:
    counts: dict[str, int] = {}
    for detection in photo["detections"]:
        counts[detection["brand"]] = counts.get(detection["brand"], 0) + detection["facings"]
    return counts


def find_run(photo: Any, facings: int) -> Any:
    """Return the one detection with `facings`; each run of `LAYOUT` has its own count."""
    (detection,) = [run for run in photo["detections"] if run["facings"] == facings]
    return detection
