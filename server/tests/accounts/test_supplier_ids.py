from datetime import date, timedelta
from uuid import UUID

from caskline.accounts.models import Account
from caskline.accounts.suppliers import refresh_supplier_ids
from caskline.core.clock import get_current_time
from tests.support.factory import Factory
from tests.support.reports import create_photo
from tests.support.sales import create_depletion


def get_past_date(day_count: int) -> date:
    return get_current_time().date() - timedelta(days=day_count)


def compute_supplier_ids(factory: Factory, account: Account) -> list[UUID]:
    refresh_supplier_ids(factory.session, factory.org.id)
    factory.session.refresh(account)
    return account.supplier_ids


def test_recent_sales_add_the_supplier_once(factory: Factory) -> None:
    account = factory.create_account()
    create_depletion(factory, account, date=get_past_date(1))
    create_depletion(factory, account, date=get_past_date(360))

    assert compute_supplier_ids(factory, account) == [factory.supplier.id]


def test_supplier_is_removed_after_twelve_months(factory: Factory) -> None:
    account = factory.create_account(supplier_ids=[factory.supplier.id])
    create_depletion(factory, account, date=get_past_date(370))

    assert compute_supplier_ids(factory, account) == []


def test_facings_add_the_supplier(factory: Factory) -> None:
    account = factory.create_account()
    create_photo(factory, account, get_current_time().isoformat(), {factory.create_product(): 2})

    assert compute_supplier_ids(factory, account) == [factory.supplier.id]
