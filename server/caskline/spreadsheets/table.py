"""A file's data rows as dictionary-encoded columns of text."""

import gzip
from array import array
from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import chain, count, islice
from pathlib import Path

from caskline.spreadsheets.delimited import decode_lines, read_delimited_records
from caskline.spreadsheets.errors import FileError, FileErrorCode
from caskline.spreadsheets.header import detect_layout
from caskline.spreadsheets.limits import Container, detect_container, translate_archive_errors
from caskline.spreadsheets.text import clean_text, is_blank
from caskline.spreadsheets.workbook import read_worksheet

LAYOUT_SAMPLE_ROW_COUNT = 200
BATCH_ROW_COUNT = 500
MAX_COLUMN_COUNT = 500

NumberedRecord = tuple[int, list[str]]


@dataclass(frozen=True)
class Column:
    """Row `i` holds `values[codes[i]]`, so each distinct value is stored and parsed once."""

    header: str | None
    values: list[str]
    codes: "array[int]"

    def get_cell(self, row_index: int) -> str:
        return self.values[self.codes[row_index]]

    def sample_values(self, max_count: int) -> list[str]:
        """Return distinct non-blank values, spread evenly over the file."""
        step = max(1, len(self.values) // max_count)
        return [value for value in self.values[::step] if not is_blank(value)][:max_count]


@dataclass(frozen=True)
class Table:
    columns: list[Column]
    row_numbers: "array[int]"
    """Each row's 1-based position in the file, as a spreadsheet program shows it."""
    surplus_cells: dict[int, list[str]]
    """By row number, the non-blank cells to the right of the last column."""
    sheet_name: str | None
    sheet_names: list[str]

    @property
    def row_count(self) -> int:
        return len(self.row_numbers)

    @property
    def has_header(self) -> bool:
        return any(column.header for column in self.columns)

    def get_row(self, row_index: int) -> list[str]:
        return [column.get_cell(row_index) for column in self.columns]

    def find_column(self, reference: str) -> int | None:
        """Return the 0-based index of the column with this header or 1-based position."""
        for index, column in enumerate(self.columns):
            if column.header and column.header.casefold() == clean_text(reference).casefold():
                return index
        if reference.isdecimal() and 1 <= int(reference) <= len(self.columns):
            return int(reference) - 1
        return None


def read_table(
    path: Path, is_known_header: Callable[[str], bool], sheet_name: str | None = None
) -> Table:
    """Read a CSV, TSV, gzipped CSV or XLSX file. Call `check_limits` first on an upload."""
    with path.open("rb") as file, translate_archive_errors():
        container = detect_container(file)
        if container is Container.XLSX:
            sheet = read_worksheet(path, sheet_name)
            return _build_table(sheet.records, is_known_header, sheet.name, sheet.sibling_names)
        data = file.read()
        lines = decode_lines(gzip.decompress(data) if container is Container.GZIP else data)
        del data
    return _build_table(read_delimited_records(lines), is_known_header, None, [])


def _build_table(
    records: Iterator[list[str]],
    is_known_header: Callable[[str], bool],
    sheet_name: str | None,
    sheet_names: list[str],
) -> Table:
    filled_records = (
        (number, record) for number, record in enumerate(records, 1) if any(map(str.strip, record))
    )
    first_records = list(islice(filled_records, LAYOUT_SAMPLE_ROW_COUNT))
    if not first_records:
        raise FileError(FileErrorCode.EMPTY, "The file has no rows.")
    layout = detect_layout([record for _, record in first_records], is_known_header)
    first_data = first_records[layout.first_data_index :]
    if not first_data:
        raise FileError(FileErrorCode.EMPTY, "The file has a header but no data rows.")
    if layout.header_index is None:
        headers = [""] * max(len(record) for _, record in first_data)
    else:
        headers = first_records[layout.header_index][1]
    if len(headers) > MAX_COLUMN_COUNT:
        message = f"The file has {len(headers):,} columns; the limit is {MAX_COLUMN_COUNT}."
        raise FileError(FileErrorCode.TOO_MANY_CELLS, message)
    builder = _ColumnBuilder(len(headers))
    data_records = chain(first_data, filled_records)
    while batch := list(islice(data_records, BATCH_ROW_COUNT)):
        builder.add_records(batch)
    columns = builder.build_columns(headers)
    return Table(columns, builder.row_numbers, builder.surplus_cells, sheet_name, sheet_names)


class _ColumnBuilder:
    def __init__(self, width: int) -> None:
        self.row_numbers = array("I")
        self.surplus_cells: dict[int, list[str]] = {}
        self._width = width
        self._codes = [array("I") for _ in range(width)]
        self._code_by_value: list[defaultdict[str, int]] = [
            defaultdict(count().__next__) for _ in range(width)
        ]

    def add_records(self, batch: list[NumberedRecord]) -> None:
        self.row_numbers.extend(number for number, _ in batch)
        records = [
            record if len(record) == self._width else self._fit_record(number, record)
            for number, record in batch
        ]
        for index, cells in enumerate(zip(*records, strict=True)):
            self._codes[index].extend(map(self._code_by_value[index].__getitem__, cells))

    def build_columns(self, headers: list[str]) -> list[Column]:
        return [
            Column(clean_text(header) or None, list(code_by_value), codes)
            for header, code_by_value, codes in zip(
                headers, self._code_by_value, self._codes, strict=True
            )
        ]

    def _fit_record(self, row_number: int, record: list[str]) -> list[str]:
        surplus = record[self._width :]
        if any(map(str.strip, surplus)):
            self.surplus_cells[row_number] = surplus
        return record[: self._width] + [""] * (self._width - len(record))
