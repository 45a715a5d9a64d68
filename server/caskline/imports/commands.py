"""The `preview-import` command."""

import json
from pathlib import Path
from typing import Annotated

import typer

from caskline.imports.fields import (
    FIELDS_BY_KIND,
    ColumnMapping,
    ImportField,
    ImportKind,
    list_missing_fields,
)
from caskline.imports.files import read_unchecked_import_table
from caskline.imports.issues import RowIssue
from caskline.imports.mapping.suggestion import suggest_mapping
from caskline.imports.parsing.accounts import AccountRow, parse_accounts
from caskline.imports.parsing.cells import AmbiguousFormatError, CellReader, ValueFormats
from caskline.imports.parsing.products import ProductRow, parse_products
from caskline.imports.parsing.sales import SalesRow, parse_sales
from caskline.spreadsheets.dates import DateOrder
from caskline.spreadsheets.errors import FileError
from caskline.spreadsheets.numbers import DecimalMark
from caskline.spreadsheets.options import MapOption, apply_map_options
from caskline.spreadsheets.table import Table

JsonObject = dict[str, object]

commands = typer.Typer()

_OPTION_HINTS = {
    "dateOrder": "Pass --date-order month_first or day_first.",
    "decimalMark": "Pass --decimal-mark point or comma.",
}


@commands.command()
def preview_import(
    kind: ImportKind,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    map_options: MapOption = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="For ambiguous dates.")] = None,
    decimal_mark: Annotated[DecimalMark | None, typer.Option(help="For ambiguous numbers.")] = None,
    sheet: Annotated[str | None, typer.Option(help="The worksheet of an XLSX file.")] = None,
) -> None:
    """Print as JSON how FILE would be imported. Needs no database."""
    try:
        table = read_unchecked_import_table(kind, file, sheet)
    except FileError as error:
        typer.echo(f"{file.name}: {error}", err=True)
        raise typer.Exit(1) from error
    suggested = suggest_mapping(kind, table)
    mapping = apply_map_options(table, suggested, map_options, FIELDS_BY_KIND[kind])
    columns = {field: table.columns[index].header or index + 1 for field, index in mapping.items()}
    result = _parse_rows(kind, table, mapping, ValueFormats(date_order, decimal_mark))
    typer.echo(json.dumps({"mapping": columns, **result}))


def _parse_rows(
    kind: ImportKind, table: Table, mapping: ColumnMapping, formats: ValueFormats
) -> JsonObject:
    if missing_fields := list_missing_fields(kind, mapping):
        errors = [_describe_missing_field(table, field) for field in missing_fields]
        return {"rows": [], "errors": errors, "warnings": []}
    reader = CellReader(table, mapping, formats)
    try:
        if kind is ImportKind.ACCOUNTS:
            rows = [_serialize_account(row) for row in parse_accounts(reader)]
        elif kind is ImportKind.PRODUCTS:
            rows = [_serialize_product(row) for row in parse_products(reader)]
        else:
            rows = [_serialize_sale(row) for row in parse_sales(reader)]
    except AmbiguousFormatError as error:
        message = f"{error} {_OPTION_HINTS[error.option]}"
        errors = [{"row": error.example.row_number, "message": message}]
        return {"rows": [], "errors": errors, "warnings": []}
    return {
        "rows": rows,
        "errors": [_serialize_issue(issue) for issue in reader.issues.list_errors()],
        "warnings": [_serialize_issue(issue) for issue in reader.issues.list_warnings()],
    }


def _describe_missing_field(table: Table, field: ImportField) -> JsonObject:
    message = f"No column is mapped to {field}. Pass --map {field}=COLUMN."
    return {"row": table.row_numbers[0], "message": message}


def _serialize_issue(issue: RowIssue) -> JsonObject:
    return {"row": issue.row_number, "message": issue.format_message()}


def _serialize_account(row: AccountRow) -> JsonObject:
    point = row.account.place.point
    return {
        "name": row.account.name,
        "address": row.account.place.address,
        "lat": point.lat if point else None,
        "lng": point.lng if point else None,
        "externalId": row.account.external_id,
        "licenseNumber": row.account.license_number,
        "contact": row.contact._asdict() if row.contact else None,
    }


def _serialize_product(row: ProductRow) -> JsonObject:
    product = row.product
    return {
        "itemCode": product.item_code,
        "name": product.name,
        "brand": product.brand or product.name,
        "supplier": product.supplier,
        "category": product.category,
        "sizeMl": product.size_ml,
        "unitsPerCase": product.units_per_case,
    }


def _serialize_sale(row: SalesRow) -> JsonObject:
    return {
        "date": row.date.isoformat(),
        "accountExternalId": row.account.external_id,
        "accountName": row.account.name,
        "itemCode": row.product.item_code,
        "productName": row.product.name,
        "unitCount": row.unit_count,
        "amount": None if row.amount_cents is None else row.amount_cents / 100,
    }
