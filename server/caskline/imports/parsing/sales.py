"""Sales lines."""

from datetime import date
from decimal import Decimal
from functools import partial
from typing import NamedTuple

from caskline.imports.fields import ImportField
from caskline.imports.issues import IssueCode, RowIssue
from caskline.imports.parsing.accounts import AccountValues, read_account_values
from caskline.imports.parsing.cells import CellReader
from caskline.imports.parsing.products import ProductValues, read_product_values
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.numbers import MAX_COUNT, convert_to_cents, parse_count, parse_number

# Reports round fractional cases, as in 0.083 for one bottle of twelve.
MAX_CASE_ROUNDING_UNITS = Decimal("0.125")


class SalesRow(NamedTuple):
    row_number: int
    date: date
    account: AccountValues
    product: ProductValues
    unit_count: int
    amount_cents: int | None
    """None if the file has neither an amount nor a unit price."""
    line_id: str | None
    invoice_number: str | None


def parse_sales(reader: CellReader) -> list[SalesRow]:
    dates = reader.read_dates(ImportField.DATE)
    _reject_blanks(reader, [value is None for value in dates], ImportField.DATE)
    accounts = read_account_values(
        reader,
        reader.read_codes(ImportField.ACCOUNT_EXTERNAL_ID),
        reader.read_texts(ImportField.ACCOUNT_NAME, is_essential=True),
    )
    is_account_blank = [not (account.external_id or account.name) for account in accounts]
    _reject_blanks(reader, is_account_blank, ImportField.ACCOUNT_EXTERNAL_ID)
    products = read_product_values(reader)
    is_product_blank = [not (product.item_code or product.name) for product in products]
    _reject_blanks(reader, is_product_blank, ImportField.ITEM_CODE)
    unit_counts = _read_unit_counts(reader, products)
    rows = [
        SalesRow(row_number, sale_date, account, product, unit_count, cents, line_id, invoice)
        for row_number, sale_date, account, product, unit_count, cents, line_id, invoice in zip(
            reader.table.row_numbers,
            dates,
            accounts,
            products,
            unit_counts,
            _read_amounts(reader, unit_counts),
            reader.read_codes(ImportField.LINE_ID),
            reader.read_codes(ImportField.INVOICE_NUMBER, is_essential=False),
            strict=True,
        )
        if sale_date and unit_count is not None and row_number not in reader.issues.errors
    ]
    return _reject_repeated_line_ids(reader, rows)


def _reject_blanks(reader: CellReader, is_blank: list[bool], field: ImportField) -> None:
    for row_index, is_row_blank in enumerate(is_blank):
        if is_row_blank:
            reader.reject_row(row_index, IssueCode.MISSING_VALUE, field)


def _read_unit_counts(reader: CellReader, products: list[ProductValues]) -> list[int | None]:
    """Return units, plus cases converted to units where a case column is mapped."""
    parse = partial(parse_count, decimal_mark=reader.get_decimal_mark(ImportField.UNIT_COUNT))
    unit_counts = reader.read_values(
        ImportField.UNIT_COUNT, parse, IssueCode.INVALID_COUNT, is_essential=True
    )
    for row_index, case_count in enumerate(reader.read_numbers(ImportField.CASE_COUNT)):
        if case_count is None:
            continue
        units_per_case = products[row_index].units_per_case
        units = case_count * (units_per_case or 0)
        if case_count and units_per_case is None:
            reader.reject_row(row_index, IssueCode.UNKNOWN_CASE_SIZE, ImportField.CASE_COUNT)
        elif abs(units) > MAX_COUNT or abs(units - round(units)) > MAX_CASE_ROUNDING_UNITS:
            reader.reject_row(row_index, IssueCode.INVALID_COUNT, ImportField.CASE_COUNT)
        else:
            unit_counts[row_index] = (unit_counts[row_index] or 0) + round(units)
    _reject_blanks(reader, [count is None for count in unit_counts], ImportField.UNIT_COUNT)
    return unit_counts


def _read_amounts(reader: CellReader, unit_counts: list[int | None]) -> list[int | None]:
    """Return cents from the amount column, else from the unit price."""
    if ImportField.AMOUNT in reader.mapping:
        decimal_mark = reader.get_decimal_mark(ImportField.AMOUNT)
        amounts = reader.read_values(
            ImportField.AMOUNT,
            lambda cell: convert_to_cents(parse_number(cell, decimal_mark)),
            IssueCode.INVALID_NUMBER,
            is_essential=True,
        )
        _reject_blanks(reader, [amount is None for amount in amounts], ImportField.AMOUNT)
        return amounts
    amounts = [None] * len(unit_counts)
    if ImportField.UNIT_PRICE in reader.mapping:
        for row_index, price in enumerate(reader.read_numbers(ImportField.UNIT_PRICE)):
            if price is None:
                reader.reject_row(row_index, IssueCode.MISSING_VALUE, ImportField.UNIT_PRICE)
                continue
            try:
                amounts[row_index] = convert_to_cents(price * (unit_counts[row_index] or 0))
            except CellError:
                reader.reject_row(row_index, IssueCode.INVALID_NUMBER, ImportField.UNIT_PRICE)
    return amounts


def _reject_repeated_line_ids(reader: CellReader, rows: list[SalesRow]) -> list[SalesRow]:
    column = reader.get_column(ImportField.LINE_ID)
    if column is None:
        return rows
    first_rows: dict[object, SalesRow] = {}
    for row in rows:
        if row.line_id is None:
            continue
        distributor = row.account.distributor
        first = first_rows.setdefault(
            (distributor, row.line_id) if distributor else row.line_id, row
        )
        if first is not row:
            is_identical = first._replace(row_number=row.row_number) == row
            code = IssueCode.REPEATED_LINE if is_identical else IssueCode.CONFLICTING_ID
            reader.issues.add_error(
                RowIssue(row.row_number, code, ImportField.LINE_ID, row.line_id)
            )
    return [row for row in rows if row.row_number not in reader.issues.errors]
