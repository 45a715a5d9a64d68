"""Reading of an import file into a table."""

from functools import partial
from pathlib import Path

from caskline.imports.fields import ImportKind
from caskline.imports.mapping.headers import is_known_header
from caskline.spreadsheets.limits import check_limits, check_row_count
from caskline.spreadsheets.table import Table, read_table


def read_import_table(kind: ImportKind, path: Path, sheet_name: str | None = None) -> Table:
    """Read a file that has passed `check_limits`, as every upload has."""
    table = read_table(path, partial(is_known_header, kind), sheet_name)
    check_row_count(table.row_count)
    return table


def read_unchecked_import_table(
    kind: ImportKind, path: Path, sheet_name: str | None = None
) -> Table:
    with path.open("rb") as file:
        check_limits(file)
    return read_import_table(kind, path, sheet_name)
