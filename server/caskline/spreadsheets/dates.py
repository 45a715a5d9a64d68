"""Calendar dates in the spellings that exports use. A time of day is ignored."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum

from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.text import clean_value, fold_text

MIN_YEAR = 1970
MAX_YEAR = 2069
SPREADSHEET_EPOCH = date(1899, 12, 30)


class DateOrder(StrEnum):
    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


class AmbiguousDateError(CellError):
    """The value, such as 01/02/2024, depends on a date order that is not known."""


_MONTH_NAMES = (
    "january february march april may june july august september october november december",
    "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
)
_MONTH_BY_NAME = {
    name[:length]: month
    for names in _MONTH_NAMES
    for month, name in enumerate(names.split(), 1)
    for length in (3, 4, len(name))
}
_TIME = re.compile(r"(?:(?<=\d)T|,? )\d{1,2}:\d{2}.*")
_YEAR_FIRST = re.compile(r"(\d{4})[-/. 年] ?(\d{1,2})(?:[-/. 月] ?(\d{1,2})日?)?")
_COMPACT = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)?(?:\.0)?")
_YEAR_LAST = re.compile(r"(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})")
_MONTH_AND_YEAR = re.compile(r"(\d{1,2})[-/.](\d{4})")
_SERIAL = re.compile(r"(\d{5})(?:[.,]\d+)?")


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that parts above 12 prove, or None without proof or with both."""
    orders = set()
    for cell in cells:
        if match := _YEAR_LAST.fullmatch(_remove_time(cell)):
            first, second = int(match[1]), int(match[2])
            if second <= 12 < first <= 31:
                orders.add(DateOrder.DAY_FIRST)
            elif first <= 12 < second <= 31:
                orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def is_date(cell: str) -> bool:
    try:
        parse_date(cell, infer_date_order([cell]) or DateOrder.MONTH_FIRST)
    except CellError:
        return False
    return True


def parse_date(cell: str, order: DateOrder | None) -> date:
    """Parse a date. A month without a day is its first day."""
    text = _remove_time(cell)
    if match := _YEAR_FIRST.fullmatch(text) or _COMPACT.fullmatch(text):
        return _build_date(int(match[1]), int(match[2]), int(match[3] or 1))
    if match := _YEAR_LAST.fullmatch(text):
        first, second, year = map(int, match.groups())
        if order is None and first != second:
            raise AmbiguousDateError(f"{cell!r} depends on the date order")
        if order is DateOrder.DAY_FIRST:
            return _build_date(year, month=second, day=first)
        return _build_date(year, month=first, day=second)
    if match := _MONTH_AND_YEAR.fullmatch(text):
        return _build_date(int(match[2]), int(match[1]), 1)
    if match := _SERIAL.fullmatch(text):
        value = SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
        return _build_date(value.year, value.month, value.day)
    return _parse_named_month(text)


def _remove_time(cell: str) -> str:
    return _TIME.sub("", clean_value(cell))


def _parse_named_month(text: str) -> date:
    words = re.findall(r"[a-z]+", fold_text(text))
    months = [_MONTH_BY_NAME[word] for word in words if word in _MONTH_BY_NAME]
    numbers = [int(digits) for digits in re.findall(r"\d{1,4}", text)]
    if months and len(numbers) == 2:
        day, year = reversed(numbers) if numbers[0] >= MIN_YEAR else numbers
        return _build_date(year, months[-1], day)
    if months and len(numbers) == 1 and numbers[0] >= MIN_YEAR:
        return _build_date(numbers[0], months[-1], 1)
    raise CellError(f"{text!r} is not a date")


def _build_date(year: int, month: int, day: int) -> date:
    if year < 100:
        year += 2000 if year <= MAX_YEAR % 100 else 1900
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise CellError(f"year {year} is outside {MIN_YEAR} to {MAX_YEAR}")
    try:
        return date(year, month, day)
    except ValueError as error:
        raise CellError(f"{year}-{month}-{day} is not a date") from error
