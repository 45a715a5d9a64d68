import json
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

commands = typer.Typer()


@commands.command()
def predict_insights(
    sales_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    as_of: Annotated[
        datetime, typer.Option(formats=["%Y-%m-%d"], help="Lines after this date are ignored.")
    ],
) -> None:
    """Print as JSON each account's lapse risk and recommended items. Needs no database."""
    from caskline.imports.sales_frame import SalesFileError, read_sales_frame
    from caskline.insights.prediction.sales_file import predict_accounts

    try:
        sales, rejected_rows = read_sales_frame(sales_file)
    except SalesFileError as error:
        typer.echo(f"{sales_file.name}: {error}", err=True)
        raise typer.Exit(1) from error
    if rejected_rows:
        message = f"Skipped {len(rejected_rows)} invalid rows; `preview-import` lists them."
        typer.echo(f"{sales_file.name}: {message}", err=True)
    typer.echo(json.dumps({"accounts": predict_accounts(sales, as_of.date())}))
