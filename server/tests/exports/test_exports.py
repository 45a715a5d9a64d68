import csv
import io
from datetime import UTC, date, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from python_calamine import CalamineWorkbook

from caskline.accounts.models import LocationPrecision, Tier
from caskline.exports.responses import MAX_ROW_COUNTS, ExportFormat
from caskline.plans.models import PlannedVisit
from tests.imports.support import Importer
from tests.support.factory import Factory
from tests.support.sales import create_depletion

DAY_START = datetime.fromisoformat("2026-03-31T00:00:00-05:00")


def download_rows(client: TestClient, kind: str, **params: str | int) -> list[dict[str, str]]:
    response = client.get(f"/exports/{kind}", params={"format": "csv", **params})
    assert response.status_code == 200, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_accounts_export_applies_the_filters(factory: Factory, rep_client: TestClient) -> None:
    factory.create_account(name="Anchor Bar", tier=Tier.A)
    factory.create_account(name="Anchor Shop", tier=Tier.C)
    factory.create_account(name="Beacon Bar", tier=Tier.A)

    rows = download_rows(rep_client, "accounts", tier="A", search="anchor")

    assert [row["Account name"] for row in rows] == ["Anchor Bar"]


@pytest.mark.parametrize("status", ["recent", "due", "overdue", "never", "planned"])
def test_accounts_export_filters_by_visit_status(
    factory: Factory, rep_client: TestClient, status: str
) -> None:
    for name, day_count in {"recent": 22, "due": 30, "overdue": 31}.items():
        factory.create_account(name=name, last_visit_at=DAY_START - timedelta(days=day_count))
    factory.create_account(name="never")
    planned = factory.create_account(name="planned")
    factory.create(
        PlannedVisit, user_id=factory.rep.id, account_id=planned.id, date=DAY_START.date(), order=0
    )

    rows = download_rows(rep_client, "accounts", visitStatus=status, dayStart=DAY_START.isoformat())

    assert [row["Account name"] for row in rows] == [status]


@pytest.mark.parametrize("name", ["=SUM(A1)", "+1 Bar", "-Dash-", "@Home"])
def test_csv_guards_text_that_looks_like_a_formula(
    factory: Factory, rep_client: TestClient, name: str
) -> None:
    factory.create_account(name=name)

    assert download_rows(rep_client, "accounts")[0]["Account name"] == f"'{name}"


def test_xlsx_stores_a_formula_like_name_as_text(factory: Factory, rep_client: TestClient) -> None:
    factory.create_account(name="=1+1")

    response = rep_client.get("/exports/accounts", params={"format": "xlsx"})

    workbook = CalamineWorkbook.from_filelike(io.BytesIO(response.content))
    assert workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()[1][1] == "=1+1"


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
def test_importing_an_accounts_export_changes_nothing(
    factory: Factory, admin_client: TestClient, export_format: str, language: str
) -> None:
    distributor_ids = [factory.create_distributor().id, factory.create_distributor().id]
    account = factory.create_account(
        name="@Café", external_id="007", distributor_ids=distributor_ids, lat=41.587
    )
    factory.create_contact(account, phone="+1 515 555 0100", title="Buyer")
    factory.create_account(name="Rough Pin", location_precision=LocationPrecision.CITY)
    params = {"format": export_format, "language": language}
    content = admin_client.get("/exports/accounts", params=params).content

    summary = Importer(admin_client).run("accounts", content)["summary"]

    assert summary["accounts"] == {"createdCount": 0, "updatedCount": 0, "unchangedCount": 2}
    assert summary["contacts"] == {"createdCount": 0, "updatedCount": 0, "unchangedCount": 1}


def test_visit_times_are_in_the_markets_time_zone(factory: Factory, rep_client: TestClient) -> None:
    check_in_at = datetime(2026, 3, 3, 2, 30, tzinfo=UTC)
    factory.create_visit(factory.create_account(), check_in_at=check_in_at)

    assert download_rows(rep_client, "visits")[0]["Check-in"] == "2026-03-02 20:30:00"


def test_visits_export_includes_the_visits_notes(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    factory.create_note(account, visit_id=factory.create_visit(account).id, text="Wants rye")

    assert download_rows(rep_client, "visits")[0]["Notes"] == "Wants rye"


def test_a_return_is_exported_as_negative_numbers(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    create_depletion(factory, account, date=date(2026, 3, 2), units=-6, amount_cents=-12_050)

    row = download_rows(rep_client, "sales")[0]

    assert (row["Units"], row["9 L cases"], row["Amount"]) == ("-6", "-0.5", "-120.50")


def test_sales_export_includes_both_end_dates(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    for day in (1, 2, 3, 4):
        create_depletion(factory, account, date=date(2026, 3, day))

    rows = download_rows(rep_client, "sales", startDate="2026-03-02", endDate="2026-03-03")

    assert [row["Date"] for row in rows] == ["2026-03-02", "2026-03-03"]


def test_sales_export_filters_lines_by_supplier(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    supplier = factory.create_supplier(name="Solano")
    product = factory.create_product(supplier_id=supplier.id)
    create_depletion(factory, account, date=date(2026, 3, 2), product_id=product.id)
    create_depletion(factory, account, date=date(2026, 3, 2))

    rows = download_rows(rep_client, "sales", supplierId=str(supplier.id))

    assert [row["Supplier"] for row in rows] == ["Solano"]


def test_sales_export_includes_archived_accounts(factory: Factory, rep_client: TestClient) -> None:
    create_depletion(factory, factory.create_account(archived=True), date=date(2026, 3, 2))

    assert len(download_rows(rep_client, "sales")) == 1


def test_export_past_the_row_limit_is_refused(
    factory: Factory, rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setitem(MAX_ROW_COUNTS, ExportFormat.XLSX, 1)
    factory.create_account()
    factory.create_account()

    response = rep_client.get("/exports/accounts", params={"format": "xlsx"})

    assert (response.status_code, response.json()["code"]) == (422, "export_too_large")
