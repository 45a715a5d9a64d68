from typing import Any

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from tests.support.factory import Factory
from tests.support.sales import SalesLedger


@pytest.fixture
def ledger(factory: Factory) -> SalesLedger:
    return SalesLedger(factory)


@pytest.fixture
def gin(factory: Factory) -> Product:
    return factory.create_product(brand="Norrland", name="Dry Gin")


def get_summary(client: TestClient, account: Account) -> Any:
    response = client.get(f"/accounts/{account.id}/sales")
    assert response.status_code == 200
    return response.json()["summary"]


def test_account_without_lines_has_no_summary(rep_client: TestClient, account: Account) -> None:
    assert get_summary(rep_client, account) is None


def test_account_of_another_market_is_not_found(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account(market_id=factory.create_market().id)

    assert rep_client.get(f"/accounts/{account.id}/sales").status_code == 404


def test_cases_are_nine_litres_net_of_returns(
    factory: Factory, ledger: SalesLedger, account: Account, rep_client: TestClient
) -> None:
    magnum = factory.create_product(size_ml=1750)
    ledger.add_orders(account, magnum, [3], units=8)
    ledger.add_orders(account, magnum, [0], units=-2)

    assert get_summary(rep_client, account)["recent"]["cases"] == pytest.approx(1.1667, abs=1e-4)


def test_last_year_is_cut_at_the_through_date(
    ledger: SalesLedger, account: Account, gin: Product, rep_client: TestClient
) -> None:
    ledger.add_orders(account, gin, [0, 364, 365, 366])

    months = get_summary(rep_client, account)["months"]

    assert months[-1] == {"month": "2025-06-01", "cases": 1, "lastYearCases": 2}


def test_through_date_is_the_distributors_latest_line(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product, rep_client: TestClient
) -> None:
    ledger.add_orders(account, gin, [40])
    ledger.add_orders(factory.create_account(), gin, [10])
    SalesLedger(factory).add_orders(factory.create_account(), gin, [0])

    assert get_summary(rep_client, account)["salesThroughDate"] == "2025-06-10"


def test_line_dated_in_the_future_does_not_move_the_through_date(
    ledger: SalesLedger, account: Account, gin: Product, rep_client: TestClient
) -> None:
    ledger.add_orders(account, gin, [0, -36_500])

    assert get_summary(rep_client, account)["salesThroughDate"] == "2025-06-20"


def test_product_has_its_last_order_and_usual_interval(
    factory: Factory, ledger: SalesLedger, account: Account, gin: Product, rep_client: TestClient
) -> None:
    ledger.add_orders(account, gin, [23, 37, 51, 120], units=24)
    ledger.add_orders(factory.create_account(), gin, [0])

    assert get_summary(rep_client, account)["products"] == [
        {
            "productId": str(gin.id),
            "productName": "Norrland Dry Gin 750\xa0mL",
            "cases": 8,
            "lastOrderDate": "2025-05-28",
            "lastOrderCases": 2,
            "intervalDays": 14,
            "isLate": True,
            "placementChange": None,
        }
    ]


@pytest.mark.parametrize(
    ("ages", "expected_change"),
    [([89], "new"), ([90], "lost"), ([89, 179], None), ([89, 180], "new"), ([180], None)],
)
def test_placement_change_compares_two_periods_of_90_days(
    factory: Factory,
    ledger: SalesLedger,
    account: Account,
    gin: Product,
    rep_client: TestClient,
    ages: list[int],
    expected_change: str | None,
) -> None:
    ledger.add_orders(account, gin, ages)
    ledger.add_orders(factory.create_account(), gin, [0])

    assert get_summary(rep_client, account)["products"][0]["placementChange"] == expected_change


def test_returned_order_is_not_a_new_placement(
    ledger: SalesLedger, account: Account, gin: Product, rep_client: TestClient
) -> None:
    ledger.add_orders(account, gin, [10])
    ledger.add_orders(account, gin, [0], units=-12)

    assert get_summary(rep_client, account)["products"][0]["placementChange"] is None
