"""The `load-addresses` command."""

from pathlib import Path
from typing import Annotated

import typer

from caskline.accounts.location import relocate_approximate_accounts
from caskline.core.database import begin_transaction
from caskline.geocoding.loading import (
    AddressField,
    find_address_field,
    list_missing_address_fields,
    load_address_points,
    suggest_address_mapping,
)
from caskline.spreadsheets.errors import FileError
from caskline.spreadsheets.options import MapOption, apply_map_options
from caskline.spreadsheets.table import read_table

commands = typer.Typer()


@commands.command()
def load_addresses(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    map_options: MapOption = None,
) -> None:
    """Load address points from FILE, then move the approximate pins that they locate.

    Fields: number and street (or address), lat, lon, and optionally city and postcode.
    """
    try:
        table = read_table(file, lambda header: find_address_field(header) is not None)
    except FileError as error:
        typer.echo(f"{file.name}: {error}", err=True)
        raise typer.Exit(1) from error
    mapping = apply_map_options(table, suggest_address_mapping(table), map_options, AddressField)
    if missing_fields := list_missing_address_fields(mapping):
        options = " ".join(f"--map {field}=COLUMN" for field in missing_fields)
        raise typer.BadParameter(f"some columns were not recognized. Pass {options}")
    with begin_transaction() as session:
        result = load_address_points(session, table, mapping)
        moved_count = relocate_approximate_accounts(session)
    typer.echo(
        f"Loaded {result.loaded_count:,} address points and moved {moved_count:,} accounts. "
        f"Skipped {result.skipped_count:,} rows without a house number, street or coordinates."
    )
