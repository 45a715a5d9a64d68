"""CSV and XLSX output in which no text can be taken for a formula."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import BinaryIO

import xlsxwriter

Cell = str | int | float | Decimal | date | datetime | None
"""Pass a number as a number, so that a negative one is not guarded as text. Times are local."""

MIN_COLUMN_WIDTH = 16

_FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(file: BinaryIO, headers: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    text_file = io.TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file)
    writer.writerow(map(_format_csv_cell, headers))
    writer.writerows(map(_format_csv_cell, row) for row in rows)
    text_file.detach()


def write_xlsx(file: BinaryIO, headers: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    options = {"constant_memory": True, "remove_timezone": True}
    with xlsxwriter.Workbook(file, options) as workbook:
        sheet = workbook.add_worksheet()
        bold = workbook.add_format({"bold": True})
        date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        sheet.freeze_panes(1, 0)
        for column_index, header in enumerate(headers):
            sheet.set_column(column_index, column_index, max(MIN_COLUMN_WIDTH, len(header) + 2))
            sheet.write_string(0, column_index, header, bold)
        for row_index, row in enumerate(rows, 1):
            for column_index, cell in enumerate(row):
                if isinstance(cell, str):
                    sheet.write_string(row_index, column_index, cell)
                elif isinstance(cell, date):
                    cell_format = time_format if isinstance(cell, datetime) else date_format
                    sheet.write_datetime(row_index, column_index, cell, cell_format)
                elif cell is not None:
                    sheet.write_number(row_index, column_index, float(cell))


def _format_csv_cell(cell: Cell) -> Cell:
    if isinstance(cell, str):
        return f"'{cell}" if cell.lstrip().startswith(_FORMULA_PREFIXES) else cell
    return f"{cell:%Y-%m-%d %H:%M:%S}" if isinstance(cell, datetime) else cell
