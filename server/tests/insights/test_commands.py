import json
from pathlib import Path
from typing import Any

from typer.testing import CliRunner

from caskline.cli import app

HEADER = "Date,Store Number,Store Name,Item Number,Item Description,Bottles Sold"
ROWS = [
    "2026-01-05,007,Corner Store,010,Gin,12",
    "2026-01-19,007,Corner Store,010,Gin,12",
    "2026-01-19,008,Main Street,010,Gin,12",
    "2026-01-19,008,Main Street,020,Rum,6",
    "2026-03-02,007,Corner Store,020,Rum,6",
]


def predict_accounts(directory: Path, as_of: str) -> dict[str, Any]:
    path = directory / "sales.csv"
    path.write_text("\n".join([HEADER, *ROWS]))
    result = CliRunner().invoke(app, ["predict-insights", str(path), "--as-of", as_of])
    assert result.exit_code == 0, result.output
    return {account["externalId"]: account for account in json.loads(result.stdout)["accounts"]}


def test_ids_keep_the_files_spelling(tmp_path: Path) -> None:
    assert predict_accounts(tmp_path, "2026-03-31").keys() == {"007", "008"}


def test_lines_after_the_as_of_date_are_ignored(tmp_path: Path) -> None:
    assert predict_accounts(tmp_path, "2026-01-31")["007"]["recommendedItemCodes"] == ["020"]


def test_as_of_date_before_every_line_gives_no_accounts(tmp_path: Path) -> None:
    assert predict_accounts(tmp_path, "2025-01-01") == {}


def test_file_without_sales_columns_is_refused(tmp_path: Path) -> None:
    path = tmp_path / "colors.csv"
    path.write_text("Color,Shade\nred,dark\n")

    result = CliRunner().invoke(app, ["predict-insights", str(path), "--as-of", "2026-01-31"])

    assert result.exit_code == 1
    assert "No column was recognized" in result.stderr
