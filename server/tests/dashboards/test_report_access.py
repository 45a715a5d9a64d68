import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.dashboards.schemas import Dimension, ReportQuery
from caskline.dashboards.service import ReportBuilder
from caskline.users.models import User
from tests.support.factory import Factory
from tests.support.reports import MARCH, create_photo, create_sale, create_stop, get_report

REPORT_NAMES = ["overview", "sales", "shelf", "execution", "team"]


def record_activity(factory: Factory, account: Account) -> None:
    product = factory.create_product()
    create_sale(factory, account, product, factory.create_distributor(), "2024-03-05", 12)
    create_photo(factory, account, "2024-03-05T18:00Z", {product: 4})
    create_stop(factory, account, "2024-03-05")


@pytest.mark.parametrize("name", REPORT_NAMES)
@pytest.mark.parametrize("dimension", Dimension)
def test_new_org_has_an_empty_report(client: TestClient, name: str, dimension: Dimension) -> None:
    report = get_report(client, name, groupBy=dimension)

    assert report["rows"] == []
    assert not any(report["totals"].values())


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_rep_sees_only_assigned_markets(
    rep_client: TestClient, factory: Factory, account: Account, name: str
) -> None:
    record_activity(factory, account)
    expected = get_report(rep_client, name)

    record_activity(factory, factory.create_account(market_id=factory.create_market().id))

    assert [row["name"] for row in expected["rows"]] == [factory.market.name]
    assert get_report(rep_client, name) == expected


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_executive_sees_nothing_of_another_org(
    client: TestClient, other_org_factory: Factory, name: str
) -> None:
    expected = get_report(client, name)

    record_activity(other_org_factory, other_org_factory.create_account())

    assert get_report(client, name) == expected


def test_market_outside_the_scope_is_not_found(rep_client: TestClient, factory: Factory) -> None:
    query = MARCH | {"marketId": str(factory.create_market().id)}

    assert rep_client.get("/reports/overview", params=query).status_code == 404


@pytest.mark.parametrize("filter_name", ["marketId", "supplierId", "distributorId", "repId"])
def test_id_of_another_org_is_not_found(
    client: TestClient, other_org_factory: Factory, filter_name: str
) -> None:
    ids = {
        "marketId": other_org_factory.market.id,
        "supplierId": other_org_factory.supplier.id,
        "distributorId": other_org_factory.create_distributor().id,
        "repId": other_org_factory.rep.id,
    }
    query = MARCH | {filter_name: str(ids[filter_name])}

    assert client.get("/reports/overview", params=query).status_code == 404


@pytest.mark.parametrize("end_date", ["2024-02-29", "2030-01-01", "9999-12-31"])
def test_reversed_or_overlong_range_is_rejected(client: TestClient, end_date: str) -> None:
    assert client.get("/reports/sales", params=MARCH | {"endDate": end_date}).status_code == 422


def test_breadcrumbs_name_the_drill_down_filters(client: TestClient, factory: Factory) -> None:
    report = get_report(
        client, "overview", marketId=factory.market.id, distributorId="none", repId=factory.rep.id
    )

    assert [(group["dimension"], group["name"]) for group in report["breadcrumbs"]] == [
        ("market", factory.market.name),
        ("distributor", None),
        ("rep", factory.rep.name),
    ]


def test_row_limit_keeps_the_largest_rows_and_the_whole_total(
    factory: Factory, executive: User
) -> None:
    product, distributor = factory.create_product(), factory.create_distributor()
    for units in (12, 36, 24):
        create_sale(factory, factory.create_account(), product, distributor, "2024-03-05", units)
    query = ReportQuery.model_validate(MARCH | {"groupBy": "account"})

    report = ReportBuilder(factory.session, executive.build_scope(), query, 2).build_sales()

    assert [row.figures.cases for row in report.rows] == [3, 2]
    assert (report.row_count, report.totals.cases) == (3, 6)
