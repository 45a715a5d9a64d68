from datetime import timedelta
from uuid import UUID, uuid4

from caskline.accounts.models import Account
from caskline.accounts.suppliers import refresh_supplier_ids
from caskline.core.clock import get_current_time
from caskline.sales.models import Depletion
from caskline.shelves.models import Detection, PhotoStatus, ShelfPhoto, ShelfSection
from tests.support.factory import Factory


def create_depletion(factory: Factory, account: Account, days_ago: int) -> None:
    factory.create(
        Depletion,
        distributor_id=factory.create_distributor().id,
        line_key=uuid4(),
        account_id=account.id,
        product_id=factory.create_product().id,
        date=get_current_time().date() - timedelta(days=days_ago),
        units=6,
        amount_cents=9000,
    )


def compute_supplier_ids(factory: Factory, account: Account) -> list[UUID]:
    refresh_supplier_ids(factory.session, factory.org.id)
    factory.session.refresh(account)
    return account.supplier_ids


def test_recent_sales_add_the_supplier_once(factory: Factory) -> None:
    account = factory.create_account()
    create_depletion(factory, account, days_ago=1)
    create_depletion(factory, account, days_ago=360)

    assert compute_supplier_ids(factory, account) == [factory.supplier.id]


def test_supplier_is_removed_after_twelve_months(factory: Factory) -> None:
    account = factory.create_account(supplier_ids=[factory.supplier.id])
    create_depletion(factory, account, days_ago=370)

    assert compute_supplier_ids(factory, account) == []


def test_facings_add_the_supplier(factory: Factory) -> None:
    account = factory.create_account()
    photo = factory.create(
        ShelfPhoto,
        account_id=account.id,
        visit_id=factory.create_visit(account).id,
        user_id=factory.rep.id,
        section=ShelfSection.SPIRITS,
        image_path="photo.jpg",
        status=PhotoStatus.DONE,
        taken_at=get_current_time(),
    )
    product = factory.create_product()
    factory.create(
        Detection, photo_id=photo.id, product_id=product.id, brand="Solano", facings=2, confidence=1
    )

    assert compute_supplier_ids(factory, account) == [factory.supplier.id]
