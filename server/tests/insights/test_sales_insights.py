import pytest

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from caskline.insights.models import InsightStatus
from tests.insights.support import generate_insights
from tests.support.factory import Factory
from tests.support.sales import SalesLedger

WEEKLY = range(0, 100, 7)
LATE = [23, 37, 51]


@pytest.fixture
def ledger(factory: Factory) -> SalesLedger:
    return SalesLedger(factory)


@pytest.fixture
def gin(factory: Factory) -> Product:
    return factory.create_product(brand="Norrland", name="Dry Gin")


@pytest.fixture
def rye(factory: Factory) -> Product:
    return factory.create_product(brand="Old Anvil", name="Old Anvil Rye")


@pytest.fixture
def account(factory: Factory, ledger: SalesLedger, gin: Product) -> Account:
    """Buys gin every week up to the through date."""
    account = factory.create_account()
    ledger.add_orders(account, gin, WEEKLY)
    return account


def add_peers(factory: Factory, ledger: SalesLedger, products: list[Product]) -> None:
    for _ in range(3):
        peer = factory.create_account()
        for product in products:
            ledger.add_orders(peer, product, [0, 30, 60])


def test_account_on_schedule_has_no_insight_however_old_the_file(
    factory: Factory, account: Account
) -> None:
    assert generate_insights(factory, account) == []


@pytest.mark.usefixtures("account")
def test_one_distributors_late_file_does_not_make_its_accounts_late(
    factory: Factory, gin: Product
) -> None:
    other_account = factory.create_account()
    SalesLedger(factory).add_orders(other_account, gin, range(49, 150, 7))

    assert generate_insights(factory, other_account) == []


@pytest.mark.usefixtures("account")
def test_idle_account_gets_one_lapse_insight(
    factory: Factory, ledger: SalesLedger, gin: Product
) -> None:
    idle_account = factory.create_account()
    ledger.add_orders(idle_account, gin, range(49, 150, 7))

    [insight] = generate_insights(factory, idle_account)

    assert insight.reason == (
        "They buy 4.3 cases a month, about every 7 days, "
        "but ordered nothing in the 49 days to Jun 20."
    )


def test_late_reorder_cites_the_interval_and_the_last_order(
    factory: Factory, ledger: SalesLedger, account: Account, rye: Product
) -> None:
    ledger.add_orders(account, rye, LATE, units=72)

    [insight] = generate_insights(factory, account)

    assert insight.action == "Take a reorder of Old Anvil Rye 750\xa0mL"
    assert insight.reason == (
        "They order about every 14 days. The last order was 6 cases on May 28, "
        "then nothing in the 23 days to Jun 20."
    )


def test_product_idle_for_90_days_is_a_lost_placement(
    factory: Factory, ledger: SalesLedger, account: Account, rye: Product
) -> None:
    ledger.add_orders(account, rye, [90, 120, 150])

    [insight] = generate_insights(factory, account)

    assert insight.action == "Win back Old Anvil Rye 750\xa0mL"


def test_larger_volume_scores_higher(
    factory: Factory, ledger: SalesLedger, account: Account, rye: Product
) -> None:
    ledger.add_orders(account, rye, LATE, units=120)
    ledger.add_orders(account, factory.create_product(), LATE, units=6)

    large, small = generate_insights(factory, account)

    assert large.params["productId"] == str(rye.id)
    assert 0 < small.score < large.score < 1


def test_new_placement_cites_similar_accounts(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product, rye: Product
) -> None:
    add_peers(factory, ledger, [gin, rye])

    [insight] = generate_insights(factory, account)

    assert insight.action == "Pitch Old Anvil Rye 750\xa0mL"
    assert insight.reason == "3 of the 3 most similar accounts buy it, about 1 case a month each."


def test_competitors_products_are_never_recommended(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product
) -> None:
    competitor_id = factory.create_supplier(is_competitor=True).id
    add_peers(factory, ledger, [gin, factory.create_product(supplier_id=competitor_id)])
    ledger.add_orders(account, factory.create_product(supplier_id=competitor_id), LATE)

    assert generate_insights(factory, account) == []


def test_inactive_products_are_never_recommended(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product
) -> None:
    add_peers(factory, ledger, [gin, factory.create_product(active=False)])
    ledger.add_orders(account, factory.create_product(active=False), LATE)

    assert generate_insights(factory, account) == []


def test_account_keeps_its_five_best_insights(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product
) -> None:
    add_peers(factory, ledger, [gin, *(factory.create_product() for _ in range(3))])
    for _ in range(3):
        ledger.add_orders(account, factory.create_product(), LATE)
        ledger.add_orders(account, factory.create_product(), [90, 120, 150])

    assert len(generate_insights(factory, account)) == 5


def test_reorder_removes_the_insight(
    factory: Factory, ledger: SalesLedger, account: Account, rye: Product
) -> None:
    ledger.add_orders(account, rye, LATE)
    assert len(generate_insights(factory, account)) == 1

    ledger.add_orders(account, rye, [0])

    assert generate_insights(factory, account) == []


@pytest.mark.parametrize("status", [InsightStatus.DISMISSED, InsightStatus.DONE])
def test_resolved_insight_stays_away_as_more_days_pass(
    factory: Factory,
    ledger: SalesLedger,
    account: Account,
    gin: Product,
    rye: Product,
    status: InsightStatus,
) -> None:
    ledger.add_orders(account, rye, LATE)
    [insight] = generate_insights(factory, account)
    factory.update(insight, status=status)

    ledger.add_orders(account, gin, [-7])

    assert generate_insights(factory, account) == []


def test_dismissed_insight_returns_when_a_later_order_is_late_too(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product, rye: Product
) -> None:
    ledger.add_orders(account, rye, LATE)
    [dismissed] = generate_insights(factory, account)
    factory.update(dismissed, status=InsightStatus.DISMISSED)

    ledger.add_orders(account, rye, [0])
    ledger.add_orders(account, gin, [-7, -14, -21, -28])

    [insight] = generate_insights(factory, account)
    assert insight.params["lastOrderDate"] == "2025-06-20"
