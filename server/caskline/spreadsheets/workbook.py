"""Records of XLSX workbooks."""

import re
import zipfile
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetVisibleEnum

from caskline.spreadsheets.errors import FileError, FileErrorCode
from caskline.spreadsheets.limits import list_worksheet_members, read_chunks

MAX_CELL_COUNT = 25_000_000

_FILLED_CELL_REFERENCE = re.compile(rb'c [^>]*?r="([A-Z]+)(\d+)"[^>/]*>')


@dataclass(frozen=True)
class Worksheet:
    name: str
    sibling_names: list[str]
    records: Iterator[list[str]]


def read_worksheet(path: Path, sheet_name: str | None) -> Worksheet:
    """Read the sheet named `sheet_name`, or the visible sheet with the most cells."""
    _check_cell_count(path)
    try:
        with path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
            sheets = [
                workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
                for metadata in workbook.sheets_metadata
                if metadata.visible == SheetVisibleEnum.Visible
            ]
    except CalamineError as error:
        raise FileError(FileErrorCode.UNREADABLE, f"The workbook is damaged: {error}") from error
    sheets = [sheet for sheet in sheets if sheet.height > 0]
    candidates = [sheet for sheet in sheets if sheet_name in (None, sheet.name)]
    if not candidates:
        named = f" named {sheet_name!r}" if sheet_name else ""
        raise FileError(FileErrorCode.EMPTY, f"The workbook has no sheet{named} with data.")
    selected = max(candidates, key=lambda sheet: sheet.height * sheet.width)
    return Worksheet(selected.name, [sheet.name for sheet in sheets], _read_records(selected))


def _read_records(sheet: CalamineSheet) -> Iterator[list[str]]:
    for row in sheet.iter_rows():
        yield [cell if isinstance(cell, str) else _format_cell(cell) for cell in row]


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        text = f"{value:.15g}"
        # A fourth decimal keeps 1.234 from being read as a number with a thousands separator.
        return text + "0" if re.fullmatch(r"-?\d+\.\d{3}", text) else text
    return value.isoformat() if isinstance(value, date) else str(value)


def _check_cell_count(path: Path) -> None:
    """Calamine allocates each sheet's bounding rectangle, which one distant cell can inflate."""
    cell_count = 0
    with zipfile.ZipFile(path) as archive:
        for name in list_worksheet_members(archive):
            height = width = 0
            with archive.open(name) as member:
                previous_tail = b""
                for chunk in read_chunks(member):
                    references = _FILLED_CELL_REFERENCE.findall(previous_tail + chunk)
                    previous_tail = chunk[-100:]
                    if references:
                        columns, rows = map(set, zip(*references, strict=True))
                        width = max(width, *map(_convert_column_letters, columns))
                        height = max(height, *map(int, rows))
            cell_count += height * width
    if cell_count > MAX_CELL_COUNT:
        raise FileError(
            FileErrorCode.TOO_MANY_CELLS,
            f"The workbook spans more than {MAX_CELL_COUNT:,} cells. Save the data as CSV.",
        )


def _convert_column_letters(letters: bytes) -> int:
    number = 0
    for letter in letters:
        number = number * 26 + letter - ord("A") + 1
    return number
