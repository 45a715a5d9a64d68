"""Each case is small enough to work out on paper. A dozen 750 ml bottles are one 9 L case."""

from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account, Channel, Tier
from caskline.catalog.models import Category, Distributor, Product
from tests.support.factory import Factory
from tests.support.reports import create_sale, get_column, get_report, get_totals


@dataclass
class Ledger:
    """Records sales of a default product to a default account."""

    factory: Factory
    account: Account
    product: Product
    distributor: Distributor

    def add_sale(
        self,
        day: str,
        units: int,
        amount_cents: int = 0,
        account: Account | None = None,
        product: Product | None = None,
        distributor: Distributor | None = None,
    ) -> None:
        create_sale(
            self.factory,
            account or self.account,
            product or self.product,
            distributor or self.distributor,
            day,
            units,
            amount_cents,
        )


@pytest.fixture
def ledger(factory: Factory, account: Account) -> Ledger:
    return Ledger(
        factory,
        account,
        factory.create_product(brand="Solano"),
        factory.create_distributor(name="Prairie"),
    )


def test_cases_are_litres_divided_by_nine(client: TestClient, ledger: Ledger) -> None:
    ledger.add_sale("2024-03-05", 6, product=ledger.factory.create_product(size_ml=1750))

    assert get_totals(client, "sales")["cases"] == 1.1667


def test_beer_can_be_shown_in_case_equivalents(client: TestClient, ledger: Ledger) -> None:
    can = ledger.factory.create_product(size_ml=355, category=Category.BEER)
    ledger.add_sale("2024-03-05", 240, product=can)

    assert get_totals(client, "sales", caseUnit="beer_equivalent")["cases"] == 10.0033


def test_returns_reduce_cases_and_amount(client: TestClient, ledger: Ledger) -> None:
    ledger.add_sale("2024-03-05", 24, 480_00)
    ledger.add_sale("2024-03-20", -6, -120_50)

    totals = get_totals(client, "sales")

    assert (totals["cases"], totals["amount"]) == (1.5, 359.5)


def test_range_includes_both_of_its_dates_within_a_month(
    client: TestClient, ledger: Ledger
) -> None:
    for day in ("2024-03-09", "2024-03-10", "2024-03-20", "2024-03-21"):
        ledger.add_sale(day, 12)

    assert get_totals(client, "sales", startDate="2024-03-10", endDate="2024-03-20")["cases"] == 2


def test_pair_bought_in_two_months_is_one_point_of_distribution(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2024-02-05", 12)
    ledger.add_sale("2024-03-05", 12)

    assert get_totals(client, "sales", startDate="2024-02-01")["pointsOfDistribution"] == 1


def test_return_in_a_later_month_cancels_the_point_of_distribution(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2024-02-05", 12)
    ledger.add_sale("2024-03-05", -12)

    assert get_totals(client, "sales", startDate="2024-02-01")["pointsOfDistribution"] == 0


def test_account_is_buying_only_if_its_net_units_are_positive(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2024-03-05", 6)
    ledger.add_sale("2024-03-06", -12, product=ledger.factory.create_product())

    totals = get_totals(client, "sales")

    assert (totals["pointsOfDistribution"], totals["accountsBuying"]) == (1, 0)


def test_placements_compare_with_the_previous_period_of_equal_length(
    client: TestClient, ledger: Ledger
) -> None:
    kept, lost, new, returning = (ledger.factory.create_product() for _ in range(4))
    # The 31 days before March 2024 start on 30 January.
    ledger.add_sale("2024-01-29", 6, product=returning)
    ledger.add_sale("2024-01-30", 6, product=lost)
    ledger.add_sale("2024-02-29", 6, product=kept)
    for product in (kept, new, returning):
        ledger.add_sale("2024-03-31", 6, product=product)

    totals = get_totals(client, "sales")

    assert (totals["newPlacements"], totals["lostPlacements"]) == (2, 1)


def test_last_year_is_cut_at_the_sales_through_date(client: TestClient, ledger: Ledger) -> None:
    ledger.add_sale("2023-03-10", 24)
    ledger.add_sale("2023-03-11", 120)
    ledger.add_sale("2024-03-10", 36)

    report = get_report(client, "sales")

    assert report["period"]["salesThroughDate"] == "2024-03-10"
    assert (report["totals"]["cases"], report["totals"]["lastYearCases"]) == (3, 2)


def test_period_after_the_sales_through_date_shows_no_loss(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2023-03-10", 24)
    ledger.add_sale("2024-02-20", 24)

    assert set(get_totals(client, "sales").values()) == {0}


def test_trend_has_one_point_a_month_with_last_year_beside_it(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2023-02-15", 12)
    ledger.add_sale("2024-02-29", 24)
    ledger.add_sale("2024-06-10", 36)

    trend = get_report(client, "sales", startDate="2024-01-15", endDate="2024-12-31")["salesTrend"]

    assert [(point["startDate"], point["cases"], point["lastYearCases"]) for point in trend] == [
        ("2024-01-15", 0, 0),
        ("2024-02-01", 2, 1),
        ("2024-03-01", 0, 0),
        ("2024-04-01", 0, 0),
        ("2024-05-01", 0, 0),
        ("2024-06-01", 3, 0),
    ]


def test_pair_supplied_by_two_distributors_counts_in_each_row_and_once_in_total(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2024-03-05", 12)
    ledger.add_sale("2024-03-06", 12, distributor=ledger.factory.create_distributor(name="River"))

    report = get_report(client, "sales", groupBy="distributor")

    assert get_column(report, "pointsOfDistribution") == {"Prairie": 1, "River": 1}
    assert report["totals"]["pointsOfDistribution"] == 1


def test_rep_has_the_sales_of_the_accounts_owned_now(client: TestClient, ledger: Ledger) -> None:
    ledger.add_sale("2024-03-05", 12)
    assert get_column(get_report(client, "sales", groupBy="rep"), "cases") == {None: 1}

    ledger.factory.update(ledger.account, owner_user_id=ledger.factory.rep.id)

    report = get_report(client, "sales", groupBy="rep")
    assert get_column(report, "cases") == {ledger.factory.rep.name: 1}


def test_corrected_product_size_applies_to_earlier_sales(
    client: TestClient, ledger: Ledger
) -> None:
    ledger.add_sale("2024-03-05", 12)
    get_report(client, "sales")

    ledger.factory.update(ledger.product, size_ml=1500)

    assert get_totals(client, "sales")["cases"] == 2


@pytest.mark.parametrize(
    "filter_name",
    ["marketId", "supplierId", "distributorId", "repId", "channel", "tier", "category", "brand"],
)
def test_filter_keeps_only_matching_sales(
    client: TestClient, ledger: Ledger, filter_name: str
) -> None:
    factory = ledger.factory
    account = factory.create_account(
        market_id=factory.create_market().id,
        owner_user_id=factory.rep.id,
        channel=Channel.ON_PREMISE,
        tier=Tier.A,
    )
    product = factory.create_product(
        supplier_id=factory.create_supplier().id, category=Category.WINE
    )
    distributor = factory.create_distributor()
    ledger.add_sale("2024-03-05", 12)
    ledger.add_sale("2024-03-05", 24, account=account, product=product, distributor=distributor)
    values = {
        "marketId": account.market_id,
        "supplierId": product.supplier_id,
        "distributorId": distributor.id,
        "repId": factory.rep.id,
        "channel": "on_premise",
        "tier": "A",
        "category": "wine",
        "brand": product.brand,
    }

    assert get_totals(client, "sales", **{filter_name: values[filter_name]})["cases"] == 2


def test_rep_filter_none_selects_accounts_without_an_owner(
    client: TestClient, ledger: Ledger
) -> None:
    owned_account = ledger.factory.create_account(owner_user_id=ledger.factory.rep.id)
    ledger.add_sale("2024-03-05", 12)
    ledger.add_sale("2024-03-05", 24, account=owned_account)

    assert get_totals(client, "sales", repId="none")["cases"] == 1


def test_top_brands_add_up_their_products(client: TestClient, ledger: Ledger) -> None:
    ledger.add_sale("2024-03-05", 24)
    ledger.add_sale("2024-03-05", 24, product=ledger.factory.create_product(brand="Solano"))
    ledger.add_sale("2024-03-05", 36, product=ledger.factory.create_product(brand="Anvil"))

    brands = get_report(client, "sales")["topBrands"]

    assert [(brand["name"], brand["cases"]) for brand in brands] == [("Solano", 4), ("Anvil", 3)]


def test_declining_accounts_rank_by_cases_lost(client: TestClient, ledger: Ledger) -> None:
    units_by_name = {"Lapsed": (24, 0), "Large": (120, 72), "Growing": (12, 24)}
    for name, (last_year_units, units) in units_by_name.items():
        account = ledger.factory.create_account(name=name)
        ledger.add_sale("2023-03-05", last_year_units, account=account)
        ledger.add_sale("2024-03-05", units, account=account)

    accounts = get_report(client, "sales")["decliningAccounts"]

    assert [account["name"] for account in accounts] == ["Large", "Lapsed"]
