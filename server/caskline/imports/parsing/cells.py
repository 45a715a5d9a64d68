"""Typed access to the mapped columns of a table, with the issues found on the way."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cached_property, partial
from typing import Literal, TypeVar

from caskline.imports.fields import ColumnMapping, ImportField
from caskline.imports.issues import IssueCode, RowIssue
from caskline.spreadsheets.dates import AmbiguousDateError, DateOrder, infer_date_order, parse_date
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.numbers import (
    AmbiguousNumberError,
    DecimalMark,
    infer_decimal_mark,
    parse_number,
)
from caskline.spreadsheets.table import Column, Table
from caskline.spreadsheets.text import (
    clean_text,
    clean_value,
    has_grouped_digits,
    is_blank,
    parse_code,
)

MAX_CODE_LENGTH = 64
MAX_TEXT_LENGTH = 120
MAX_ISSUE_VALUE_LENGTH = 80
DECIMAL_MARK_SAMPLE_SIZE = 1000

Value = TypeVar("Value")

_TOTAL_LABEL = re.compile(r"(grand |sub-?)?(totals?|totales|sum)\W*", re.IGNORECASE)


@dataclass(frozen=True)
class ValueFormats:
    """The user's answers. None means that the file's own values have to decide."""

    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None


class AmbiguousFormatError(Exception):
    """A column can be read in two ways, and the user has to choose one."""

    def __init__(self, option: Literal["dateOrder", "decimalMark"], example: RowIssue) -> None:
        choice = "day or month first" if option == "dateOrder" else "a decimal point or comma"
        super().__init__(
            f"{example.field} {example.value!r} in row {example.row_number} is ambiguous: "
            f"the file does not show whether it uses {choice}."
        )
        self.option = option
        self.example = example


@dataclass
class Issues:
    errors: dict[int, RowIssue] = field(default_factory=dict)
    """By row number, the first reason that the row is rejected."""
    warnings: list[RowIssue] = field(default_factory=list)
    """Optional cells that are unreadable in rows that are otherwise valid."""

    def add_error(self, issue: RowIssue) -> None:
        self.errors.setdefault(issue.row_number, issue)

    def list_errors(self) -> list[RowIssue]:
        return sorted(self.errors.values())

    def list_warnings(self) -> list[RowIssue]:
        return sorted(issue for issue in self.warnings if issue.row_number not in self.errors)


class CellReader:
    """Each `read_` method returns one value per row, None where the cell is blank or invalid."""

    def __init__(self, table: Table, mapping: ColumnMapping, formats: ValueFormats) -> None:
        self.table = table
        self.mapping = mapping
        self.issues = Issues()
        self._formats = formats
        self._reject_non_record_rows()

    def get_column(self, field: ImportField) -> Column | None:
        return self.table.columns[self.mapping[field]] if field in self.mapping else None

    def reject_row(
        self, row_index: int, code: IssueCode, field: ImportField, value: str | None = None
    ) -> None:
        self.issues.add_error(self._build_issue(row_index, code, field, value))

    def read_values(
        self,
        field: ImportField,
        parse: Callable[[str], Value | None],
        issue_code: IssueCode = IssueCode.INVALID_VALUE,
        *,
        is_essential: bool = False,
    ) -> list[Value | None]:
        """An invalid cell rejects its row if `is_essential`, and is a warning otherwise."""
        column = self.get_column(field)
        if column is None:
            return [None] * self.table.row_count
        values: list[Value | None] = []
        invalid_codes = set()
        for code, cell in enumerate(column.values):
            try:
                values.append(None if is_blank(cell) else parse(cell))
            except (AmbiguousDateError, AmbiguousNumberError) as error:
                example = self._build_issue(column.codes.index(code), issue_code, field)
                is_date = isinstance(error, AmbiguousDateError)
                raise AmbiguousFormatError(
                    "dateOrder" if is_date else "decimalMark", example
                ) from error
            except CellError:
                values.append(None)
                invalid_codes.add(code)
        report = self.issues.add_error if is_essential else self.issues.warnings.append
        for row_index in _find_rows(column, invalid_codes):
            report(self._build_issue(row_index, issue_code, field))
        return [values[code] for code in column.codes]

    def read_texts(self, field: ImportField, *, is_essential: bool = False) -> list[str | None]:
        return self.read_values(
            field, _parse_text, IssueCode.INVALID_LENGTH, is_essential=is_essential
        )

    def read_codes(self, field: ImportField, *, is_essential: bool = True) -> list[str | None]:
        column = self.get_column(field)
        separators = ", ." if self._file_decimal_mark is DecimalMark.COMMA else ", "
        is_grouped = column is not None and has_grouped_digits(column.values, separators)
        parse = _parse_grouped_code if is_grouped else _parse_short_code
        return self.read_values(field, parse, IssueCode.INVALID_CODE, is_essential=is_essential)

    def read_dates(self, field: ImportField) -> list[date | None]:
        column = self.get_column(field)
        order = self._formats.date_order or infer_date_order(column.values if column else [])
        parse = partial(parse_date, order=order)
        return self.read_values(field, parse, IssueCode.INVALID_DATE, is_essential=True)

    def read_numbers(self, field: ImportField) -> list[Decimal | None]:
        parse = partial(parse_number, decimal_mark=self.get_decimal_mark(field))
        return self.read_values(field, parse, IssueCode.INVALID_NUMBER, is_essential=True)

    def get_decimal_mark(self, field: ImportField) -> DecimalMark | None:
        """Prefer the user's answer, then the column's own values, then the other columns'."""
        column = self.get_column(field)
        column_mark = _infer_decimal_mark([column] if column else [])
        return self._formats.decimal_mark or column_mark or self._file_decimal_mark

    @cached_property
    def _file_decimal_mark(self) -> DecimalMark | None:
        return self._formats.decimal_mark or _infer_decimal_mark(self.table.columns)

    def _build_issue(
        self, row_index: int, code: IssueCode, field: ImportField, value: str | None = None
    ) -> RowIssue:
        if value is None:
            column = self.get_column(field)
            value = clean_text(column.get_cell(row_index)) if column else ""
        row_number = self.table.row_numbers[row_index]
        return RowIssue(row_number, code, field, value[:MAX_ISSUE_VALUE_LENGTH])

    def _reject_non_record_rows(self) -> None:
        for row_number in self.table.surplus_cells:
            self.issues.add_error(RowIssue(row_number, IssueCode.SURPLUS_CELLS))
        headers = [column.header or "" for column in self.table.columns]
        for column in self.table.columns[:2]:
            label_codes = {
                code
                for code, cell in enumerate(column.values)
                if cell == column.header or _TOTAL_LABEL.fullmatch(cell)
            }
            for row_index in _find_rows(column, label_codes):
                cells = [clean_text(cell) for cell in self.table.get_row(row_index)]
                row_number = self.table.row_numbers[row_index]
                if cells == headers:
                    self.issues.add_error(RowIssue(row_number, IssueCode.REPEATED_HEADER))
                elif _is_totals_row(cells):
                    self.issues.add_error(RowIssue(row_number, IssueCode.TOTALS_ROW))


def _infer_decimal_mark(columns: Iterable[Column]) -> DecimalMark | None:
    return infer_decimal_mark(
        cell for column in columns for cell in column.sample_values(DECIMAL_MARK_SAMPLE_SIZE)
    )


def _is_totals_row(cells: list[str]) -> bool:
    """A totals row has its label and otherwise only figures, unlike an outlet named Total."""
    labels = [cell for cell in cells if re.search(r"[^\W\d_]{2}", cell)]
    return len(labels) == 1 and bool(_TOTAL_LABEL.fullmatch(labels[0]))


def _find_rows(column: Column, codes: set[int]) -> list[int]:
    return [index for index, code in enumerate(column.codes) if code in codes] if codes else []


def _parse_text(cell: str) -> str:
    text = clean_text(cell)
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(f"text is longer than {MAX_TEXT_LENGTH} characters")
    return text


def _parse_short_code(cell: str) -> str:
    code = parse_code(cell)
    if len(code) > MAX_CODE_LENGTH:
        raise CellError(f"code is longer than {MAX_CODE_LENGTH} characters")
    return code


def _parse_grouped_code(cell: str) -> str:
    return _parse_short_code(re.sub(r"\D", "", clean_value(cell)))
