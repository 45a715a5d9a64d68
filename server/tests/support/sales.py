"""Creates sales lines whose dates are ages in days before `THROUGH_DATE`."""

from collections.abc import Iterable
from datetime import date, timedelta
from typing import Any
from uuid import uuid4

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor, Product
from caskline.sales.models import Depletion
from tests.support.factory import Factory

THROUGH_DATE = date(2025, 6, 20)


class SalesLedger:
    """One distributor's lines."""

    def __init__(self, factory: Factory) -> None:
        self.factory = factory
        self.distributor: Distributor = factory.create_distributor()

    def add_orders(
        self, account: Account, product: Product, ages: Iterable[int], units: int = 12
    ) -> None:
        self.factory.session.add_all(
            Depletion(
                org_id=account.org_id,
                distributor_id=self.distributor.id,
                line_key=uuid4(),
                account_id=account.id,
                product_id=product.id,
                date=THROUGH_DATE - timedelta(days=age),
                units=units,
                amount_cents=units * 2000,
            )
            for age in ages
        )
        self.factory.session.commit()


def create_depletion(factory: Factory, account: Account, **values: Any) -> Depletion:
    defaults = {
        "account_id": account.id,
        "distributor_id": factory.create_distributor().id,
        "product_id": values.get("product_id") or factory.create_product().id,
        "line_key": uuid4(),
        "units": 12,
        "amount_cents": 24_000,
    }
    return factory.create(Depletion, **defaults | values)
