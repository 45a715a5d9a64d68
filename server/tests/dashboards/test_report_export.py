import csv
import io

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.dashboards.export import ReportName
from tests.support.factory import Factory
from tests.support.reports import MARCH, create_photo, create_sale


def export_table(client: TestClient, **parameters: str) -> list[list[str]]:
    response = client.get("/exports/report", params=MARCH | {"format": "csv"} | parameters)
    assert response.status_code == 200, response.text
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))


def test_export_has_the_breakdown_and_its_total(
    client: TestClient, factory: Factory, account: Account
) -> None:
    product, distributor = factory.create_product(), factory.create_distributor()
    create_sale(factory, account, product, distributor, "2024-03-05", 18)
    create_sale(factory, factory.create_account(name="Bar"), product, distributor, "2024-03-05", 3)

    table = export_table(client, report="sales", groupBy="account")

    assert [row[:2] for row in table] == [
        ["Account", "Cases (9 L)"],
        ["Corner Store", "1.5"],
        ["Bar", "0.25"],
        ["Total", "1.75"],
    ]


def test_share_is_exported_in_percent(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_photo(factory, account, "2024-03-05T18:00Z", {factory.create_product(): 1, None: 2})

    headers, *_, total = export_table(client, report="shelf")

    assert total[headers.index("Share of shelf (%)")] == "33.33"


@pytest.mark.parametrize("report", ReportName)
def test_no_header_stays_in_english_in_a_spanish_export(client: TestClient, report: str) -> None:
    english_headers = export_table(client, report=report)[0]

    spanish_headers = export_table(client, report=report, language="es")[0]

    assert set(english_headers).isdisjoint(spanish_headers)


def test_name_that_looks_like_a_formula_stays_text(client: TestClient, factory: Factory) -> None:
    factory.create_account(name="=1+1")

    assert export_table(client, report="execution", groupBy="account")[1][0] == "'=1+1"
