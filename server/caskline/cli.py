"""The `caskline` command. Each domain's `commands.py` defines its subcommands."""

import typer

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False, add_completion=False)


@app.callback()
def describe_cli() -> None:
    """Operate a Caskline server."""
