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


def parse_map_options(
    table: Table, options: list[str] | None, fields: Iterable[Field]
) -> dict[Field, int | None]:
    """Return the 0-based column index of each named field, None for an unmapped one."""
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
    return indexes
