import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from caskline.shelves.models import Detection, PhotoStatus, ShelfSection
from tests.support.factory import Factory
from tests.support.reports import create_photo, get_column, get_report, get_totals

MARCH_5 = "2024-03-05T18:00Z"
MARCH_20 = "2024-03-20T18:00Z"


@pytest.fixture
def ours(factory: Factory) -> Product:
    supplier = factory.create_supplier(name="Solano Spirits")
    return factory.create_product(supplier_id=supplier.id, brand="Solano")


@pytest.fixture
def theirs(factory: Factory) -> Product:
    supplier = factory.create_supplier(name="Blue Heron", is_competitor=True)
    return factory.create_product(supplier_id=supplier.id, brand="Heron")


def test_unmatched_facings_stay_in_the_denominator(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 4, theirs: 4, None: 2})

    assert get_totals(client, "shelf")["shareOfShelf"] == 0.4


def test_share_divides_the_sums_of_facings_over_accounts(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 2})
    create_photo(factory, factory.create_account(), MARCH_5, {ours: 3, theirs: 15})

    totals = get_totals(client, "shelf")

    assert (totals["shareOfShelf"], totals["photographedAccountCount"]) == (0.25, 2)


def test_only_the_latest_photo_within_the_period_counts(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, MARCH_20, {ours: 1, theirs: 3})
    create_photo(factory, account, MARCH_5, {ours: 9})
    create_photo(factory, account, "2024-04-02T18:00Z", {theirs: 9})

    assert get_totals(client, "shelf")["shareOfShelf"] == 0.25


def test_photo_that_is_not_analysed_does_not_replace_an_earlier_one(
    client: TestClient, factory: Factory, account: Account, ours: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 9})
    create_photo(factory, account, MARCH_20, {}, status=PhotoStatus.FAILED)

    assert get_totals(client, "shelf")["facings"] == 9


def test_section_filter_uses_the_latest_photo_of_that_section(
    client: TestClient, factory: Factory, account: Account, ours: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 3}, section=ShelfSection.COOLER)
    create_photo(factory, account, MARCH_20, {ours: 8}, section=ShelfSection.WINE)

    assert get_totals(client, "shelf", section="cooler")["facings"] == 3


def test_no_facings_is_no_data(client: TestClient, factory: Factory, account: Account) -> None:
    create_photo(factory, account, MARCH_5, {})

    assert get_totals(client, "shelf")["shareOfShelf"] is None


def test_supplier_filter_keeps_every_facing_in_the_denominator(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 1, theirs: 3})

    assert get_totals(client, "shelf", supplierId=theirs.supplier_id)["shareOfShelf"] == 0.75


def test_market_share_lists_our_suppliers_before_competitors(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 2, theirs: 7, None: 1})

    suppliers = get_report(client, "shelf")["suppliers"]

    assert [(supplier["name"], supplier["share"]) for supplier in suppliers] == [
        ("Solano Spirits", 0.2),
        ("Blue Heron", 0.7),
    ]


def test_previous_share_comes_from_the_previous_period(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, "2024-02-10T18:00Z", {ours: 1, theirs: 4})
    create_photo(factory, account, MARCH_5, {ours: 4})

    assert get_totals(client, "shelf")["previousShareOfShelf"] == 0.2


def test_trend_uses_the_latest_photo_of_each_week(
    client: TestClient, factory: Factory, account: Account, ours: Product, theirs: Product
) -> None:
    create_photo(factory, account, "2024-03-04T18:00Z", {theirs: 5})
    create_photo(factory, account, MARCH_5, {ours: 1, theirs: 1})
    create_photo(factory, account, MARCH_20, {ours: 4})

    trend = get_report(client, "shelf")["shareTrend"]

    assert [point["share"] for point in trend] == [None, 0.5, None, 1, None]


def test_weakest_accounts_rank_by_share_and_then_by_shelf_size(
    client: TestClient, factory: Factory, ours: Product, theirs: Product
) -> None:
    for name, (our_count, their_count) in {"Half": (5, 5), "Small": (0, 2), "Big": (0, 9)}.items():
        account = factory.create_account(name=name)
        create_photo(factory, account, MARCH_5, {ours: our_count, theirs: their_count})

    accounts = get_report(client, "shelf")["weakestAccounts"]

    assert [account["name"] for account in accounts] == ["Big", "Small", "Half"]


def test_account_counts_for_each_of_its_distributors_and_once_in_total(
    client: TestClient, factory: Factory, ours: Product
) -> None:
    distributor_ids = [factory.create_distributor(name=name).id for name in ("Prairie", "River")]
    create_photo(
        factory, factory.create_account(distributor_ids=distributor_ids), MARCH_5, {ours: 4}
    )
    create_photo(factory, factory.create_account(), MARCH_5, {ours: 1})

    report = get_report(client, "shelf", groupBy="distributor")

    assert get_column(report, "facings") == {"Prairie": 4, "River": 4, None: 1}
    assert report["totals"]["facings"] == 5


def test_corrected_count_reaches_the_next_report(
    client: TestClient, factory: Factory, account: Account, ours: Product
) -> None:
    create_photo(factory, account, MARCH_5, {ours: 4})
    get_report(client, "shelf")

    factory.session.execute(update(Detection).values(facings=6))
    factory.session.commit()

    assert get_totals(client, "shelf")["facings"] == 6
