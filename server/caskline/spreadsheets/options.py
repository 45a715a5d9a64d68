"""The `--map FIELD=COLUMN` option of commands that read a table."""

from collections.abc import Iterable
from typing import Annotated, TypeVar

import typer

from caskline.spreadsheets.table import Table

Field = TypeVar("Field", bound=str)

MapOption = Annotated[
    list[str] | None,
    typer.Option(
        "--map",
        metavar="FIELD=COLUMN",
        help="Read FIELD from COLUMN, a header or a 1-based index. An empty COLUMN unmaps FIELD.",
    ),
]


def apply_map_options(
    table: Table, suggested: dict[Field, int], options: list[str] | None, fields: Iterable[Field]
) -> dict[Field, int]:
    """Return `suggested`, a 0-based column index by field, overridden by `options`."""
    fields_by_name = {field.lower(): field for field in fields}
    indexes: dict[Field, int | None] = {}
    for option in options or []:
        name, separator, reference = option.partition("=")
        field = fields_by_name.get(name.strip().lower())
        if field is None or not separator:
            names = ", ".join(fields_by_name.values())
            raise typer.BadParameter(f"{option!r} is not FIELD=COLUMN with FIELD one of: {names}")
        indexes[field] = table.find_column(reference) if reference else None
        if reference and indexes[field] is None:
            raise typer.BadParameter(f"the file has no column {reference!r}")
    kept = {
        field: index
        for field, index in suggested.items()
        if field not in indexes and index not in indexes.values()
    }
    return kept | {field: index for field, index in indexes.items() if index is not None}
