"""Mapping suggestion and row parsing, through `caskline preview-import`."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Any

import pytest
from typer.testing import CliRunner

from caskline.cli import app

Preview = Callable[..., dict[str, Any]]

SALES_HEADER = "Date,Account ID,Item Code,Units,Amount\n"


@pytest.fixture
def preview(tmp_path: Path) -> Preview:
    def run_command(kind: str, content: str, *options: str) -> dict[str, Any]:
        path = tmp_path / "file.csv"
        path.write_text(content, encoding="utf-8")
        result = CliRunner().invoke(app, ["preview-import", kind, str(path), *options])
        assert result.exit_code == 0, result.output
        output: dict[str, Any] = json.loads(result.output)
        return output

    return run_command


@pytest.mark.parametrize(
    "content",
    [
        'name,address,lat,lng\nAnchor,"12 Elm St, Ames, IA 50010",42.03,-93.62',
        "LEGAL NAME,DOING BUSINESS AS NAME,ADDRESS,CITY,STATE,ZIP CODE,LATITUDE,LONGITUDE\n"
        "AB LLC,Anchor,12 Elm St,Ames,IA,50010,42.03,-93.62",
        "Mail Address,Location Name,Location Address,Location City,State,Location Zip,X,Y\n"
        "PO Box 9,Anchor,12 Elm St,Ames,IA,50010,-93.62,42.03",
        "PremiseName,StreetNo,StreetName,StreetType,Town,ST,PostCode,Georeference\n"
        "Anchor,12,Elm,St,Ames,IA,50010,POINT (-93.62 42.03)",
        'Trade Name,Location 1\nAnchor,"12 Elm St\nAmes, IA 50010\n(42.03, -93.62)"',
        "Nombre;Dirección;Ciudad;Estado;Código postal;Latitud;Longitud\n"
        "Anchor;12 Elm St;Ames;IA;50010;42,03;-93,62",
        "name,addr:housenumber,addr:street,addr:city,addr:state,addr:postcode,lat,lon\n"
        "Anchor,12,Elm St,Ames,IA,50010,-93.62,42.03",
        "17,Anchor,12 Elm St,Ames,IA,50010,-93.6200,42.0300",
    ],
    ids=["plain", "dba", "mailing", "split", "one cell", "spanish", "swapped", "no header"],
)
def test_account_layouts_give_the_same_row(preview: Preview, content: str) -> None:
    row = preview("accounts", content)["rows"][0]

    assert (row["name"], row["address"]) == ("Anchor", "12 Elm St, Ames, IA 50010")
    assert (row["lat"], row["lng"]) == (42.03, -93.62)


@pytest.mark.parametrize(
    "content",
    [
        SALES_HEADER + "2026-03-25,017,A4,12,240.50",
        "invoice_date,store,name,itemno,im_desc,sale_bottles,sale_dollars,sale_liters\n"
        "03/25/2026,017,Anchor,A4,Rye,12,$240.50,9",
        "InvoiceNo,StockCode,Quantity,InvoiceDate,UnitPrice,CustomerID\n"
        "5363,A4,12,25/03/2026 08:26,20.0417,017",
        "Ship Date,Invoice Date,Cust #,SKU,Pack,Cases,Ext Price\n"
        "2026-03-26,2026-03-25,017,A4,6,2,240.50",
        "Fecha;Código de cliente;Código de producto;Unidades;Importe\n"
        "25.03.2026;017;A4;12;240,50 €",
    ],
    ids=["plain", "abbreviated", "unit price", "cases", "spanish"],
)
def test_sales_layouts_give_the_same_row(preview: Preview, content: str) -> None:
    row = preview("sales", content)["rows"][0]

    assert (row["date"], row["accountExternalId"], row["itemCode"]) == ("2026-03-25", "017", "A4")
    assert (row["unitCount"], row["amount"]) == (12, 240.5)


def test_the_legal_name_stands_in_for_an_unusable_trade_name(preview: Preview) -> None:
    rows = preview("accounts", "Licensee,DBA\nAB LLC,NULL\nCD LLC,Beacon\nEF LLC,P")["rows"]

    assert [row["name"] for row in rows] == ["AB LLC", "Beacon", "EF LLC"]


@pytest.mark.parametrize(("region", "expected"), [("MA", "MA 02110"), ("WA", "WA 2110")])
def test_only_a_us_zip_code_gets_its_leading_zero_back(
    preview: Preview, region: str, expected: str
) -> None:
    assert (
        preview("accounts", f"Name,State,Zip\nAnchor,{region},2110")["rows"][0]["address"]
        == expected
    )


def test_an_invalid_optional_cell_is_reported_and_keeps_the_row(preview: Preview) -> None:
    result = preview("accounts", "Name,Phone\nAnchor,ask at 5\nBeacon,515 555 0100")

    assert len(result["rows"]) == 2
    assert result["warnings"] == [{"row": 2, "message": 'phone "ask at 5" is not valid.'}]


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("2026-02-30,1,A,1,1.00", 'date "2026-02-30" is not a valid date.'),
        ("2026-03-25,,A,1,1.00", "accountExternalId is blank."),
        ("2026-03-25,1,A,1.5,1.00", 'unitCount "1.5" is not a whole number of units.'),
        ("2026-03-25,1,A,1,free", 'amount "free" is not a valid number.'),
        ("2026-03-25,1,A,1,1,200.00", "The row has more cells than the header has columns."),
        ("Total,,,2,2.00", "The row is a total, not a record."),
        (SALES_HEADER, "The row repeats the header."),
    ],
)
def test_a_bad_sales_row_is_explained(preview: Preview, line: str, expected_message: str) -> None:
    result = preview("sales", f"{SALES_HEADER}2026-03-25,1,A,1,1.00\n{line}")

    assert result["errors"] == [{"row": 3, "message": expected_message}]


def test_ambiguous_dates_name_the_value_and_the_option(preview: Preview) -> None:
    result = preview("sales", SALES_HEADER + "01/02/2026,1,A,1,1.00")

    assert result["rows"] == []
    assert "'01/02/2026' in row 2 is ambiguous" in result["errors"][0]["message"]
    assert "--date-order" in result["errors"][0]["message"]


def test_the_date_order_option_settles_ambiguous_dates(preview: Preview) -> None:
    result = preview("sales", SALES_HEADER + "01/02/2026,1,A,1,1.00", "--date-order", "day_first")

    assert result["rows"][0]["date"] == "2026-02-01"


def test_two_equally_likely_quantity_columns_are_left_to_the_user(preview: Preview) -> None:
    result = preview("sales", "Date,Store No,SKU,Qty,Quantity\n2026-03-25,1,A,2,24")

    assert "unitCount" not in result["mapping"]


def test_map_takes_a_header_or_a_position(preview: Preview) -> None:
    content = "Name,Sign,Where\nAB LLC,Anchor,Old Mill"

    result = preview("accounts", content, "--map", "name=sign", "--map", "address=3")

    assert (result["rows"][0]["name"], result["rows"][0]["address"]) == ("Anchor", "Old Mill")


def test_an_id_that_repeats_for_different_lines_is_not_the_line_id(preview: Preview) -> None:
    content = "Invoice Line,Date,Store No,SKU,Qty\n1,2026-03-25,1,A,2\n1,2026-03-26,1,B,2"

    assert "lineId" not in preview("sales", content)["mapping"]


@pytest.mark.parametrize(
    ("header", "cell", "expected_ml"),
    [
        ("Size", "750ML", 750),
        ("Size", "1.75 L", 1750),
        ("Size", "12/75cl", 750),
        ("Size", "12 fl oz", 355),
        ("Size", "0.7", 700),
        ("Size (cl)", "70", 700),
        ("Size", "12", None),
    ],
)
def test_product_sizes(preview: Preview, header: str, cell: str, expected_ml: int | None) -> None:
    assert preview("products", f"Name,{header}\nRye,{cell}")["rows"][0]["sizeMl"] == expected_ml
