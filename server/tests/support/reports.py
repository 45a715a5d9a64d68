"""Requests reports and creates the records that they count."""

from datetime import date, datetime
from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor, Product
from caskline.core.models import JsonObject
from caskline.plans.models import PlannedVisit
from caskline.sales.models import Depletion
from caskline.shelves.models import Detection, PhotoStatus, ShelfPhoto, ShelfSection
from tests.support.factory import Factory

MARCH = {"startDate": "2024-03-01", "endDate": "2024-03-31"}


def get_report(client: TestClient, name: str, **parameters: object) -> JsonObject:
    """Return the report for March 2024, unless `parameters` has other dates."""
    query = {key: str(value) for key, value in (MARCH | parameters).items()}
    response = client.get(f"/reports/{name}", params=query)
    assert response.status_code == 200, response.text
    report: JsonObject = response.json()
    return report


def get_totals(client: TestClient, name: str, **parameters: object) -> JsonObject:
    totals: JsonObject = get_report(client, name, **parameters)["totals"]
    return totals


def get_column(report: JsonObject, measure_name: str) -> dict[str | None, object]:
    """Return one measure of the breakdown, by row name."""
    return {row["name"]: row["figures"][measure_name] for row in report["rows"]}


def create_sale(
    factory: Factory,
    account: Account,
    product: Product,
    distributor: Distributor,
    day: str,
    units: int,
    amount_cents: int = 0,
) -> Depletion:
    return factory.create(
        Depletion,
        line_key=uuid4(),
        account_id=account.id,
        product_id=product.id,
        distributor_id=distributor.id,
        date=date.fromisoformat(day),
        units=units,
        amount_cents=amount_cents,
    )


def create_photo(
    factory: Factory,
    account: Account,
    taken_at: str,
    facings: dict[Product | None, int],
    **values: Any,
) -> ShelfPhoto:
    """Create an analysed photo. The key None in `facings` is an unmatched brand."""
    defaults = {
        "account_id": account.id,
        "visit_id": factory.create_visit(account).id,
        "user_id": factory.rep.id,
        "section": ShelfSection.SPIRITS,
        "image_path": "photo.jpg",
        "status": PhotoStatus.DONE,
        "taken_at": datetime.fromisoformat(taken_at),
    }
    photo = factory.create(ShelfPhoto, **defaults | values)
    for product, count in facings.items():
        factory.create(
            Detection,
            photo_id=photo.id,
            product_id=product.id if product else None,
            brand=product.brand if product else "Unknown",
            confidence=0.9,
            facings=count,
        )
    return photo


def create_stop(factory: Factory, account: Account, day: str, **values: Any) -> PlannedVisit:
    defaults = {"account_id": account.id, "user_id": factory.rep.id, "order": 0}
    return factory.create(PlannedVisit, date=date.fromisoformat(day), **defaults | values)
