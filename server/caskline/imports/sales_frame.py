"""A sales file as a typed data frame, for commands that work without a database."""

from pathlib import Path

import polars as pl

from caskline.imports.fields import ImportKind, list_missing_fields
from caskline.imports.files import read_unchecked_import_table
from caskline.imports.issues import RowIssue
from caskline.imports.mapping.suggestion import suggest_mapping
from caskline.imports.parsing.cells import AmbiguousFormatError, CellReader, ValueFormats
from caskline.imports.parsing.sales import parse_sales
from caskline.spreadsheets.dates import DateOrder
from caskline.spreadsheets.errors import FileError


class SalesFileError(Exception):
    """The file is unreadable, lacks a required column or is ambiguous."""


def read_sales_frame(
    path: Path, date_order: DateOrder | None = None
) -> tuple[pl.DataFrame, list[RowIssue]]:
    """Return the valid lines under the suggested mapping, and the rejected rows.

    An account or product without a code is identified by its name.
    """
    try:
        table = read_unchecked_import_table(ImportKind.SALES, path)
        mapping = suggest_mapping(ImportKind.SALES, table)
        if missing_fields := list_missing_fields(ImportKind.SALES, mapping):
            raise SalesFileError(f"No column was recognized for: {', '.join(missing_fields)}.")
        reader = CellReader(table, mapping, ValueFormats(date_order=date_order))
        rows = parse_sales(reader)
    except (FileError, AmbiguousFormatError) as error:
        raise SalesFileError(str(error)) from error
    columns = [
        pl.Series("date", [row.date for row in rows], pl.Date),
        pl.Series(
            "account_external_id",
            [row.account.external_id or row.account.name for row in rows],
            pl.String,
        ),
        pl.Series("account_name", [row.account.name for row in rows], pl.String),
        pl.Series(
            "item_code", [row.product.item_code or row.product.name for row in rows], pl.String
        ),
        pl.Series("product_name", [row.product.name for row in rows], pl.String),
        pl.Series("supplier", [row.product.supplier for row in rows], pl.String),
        pl.Series("category", [row.product.category for row in rows], pl.String),
        pl.Series("size_ml", [row.product.size_ml for row in rows], pl.Int64),
        pl.Series("unit_count", [row.unit_count for row in rows], pl.Int64),
        pl.Series("amount_cents", [row.amount_cents for row in rows], pl.Int64),
    ]
    return pl.DataFrame(columns), reader.issues.list_errors()
