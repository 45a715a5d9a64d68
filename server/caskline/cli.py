"""The `caskline` command. Each domain's `commands.py` defines its subcommands."""

import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import typer

from caskline.core.settings import ConfigurationError
from caskline.domains import import_domain_modules, import_models

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False, add_completion=False)


@contextmanager
def exit_on_configuration_error() -> Iterator[None]:
    try:
        yield
    except ConfigurationError as error:
        sys.exit(str(error))


@app.callback()
def configure_cli(context: typer.Context) -> None:
    """Operate a Caskline server."""
    context.with_resource(exit_on_configuration_error())


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH. Needs no database or secret."""
    from caskline.main import app as api

    output_path.write_text(json.dumps(api.openapi(), indent=2) + "\n", encoding="utf-8")


import_models()
for module in import_domain_modules("commands"):
    app.add_typer(module.commands)
