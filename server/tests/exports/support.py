from typing import Any
from uuid import uuid4

from caskline.accounts.models import Account
from caskline.sales.models import Depletion
from tests.support.factory import Factory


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
