"""Numbers with currency signs, thousands separators, decimal commas and accounting negatives."""

import re
from collections import Counter
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.text import clean_value

MAX_COUNT = 100_000_000
MAX_AMOUNT = Decimal(10**9)


class DecimalMark(StrEnum):
    POINT = "point"
    COMMA = "comma"


class AmbiguousNumberError(CellError):
    """The value, such as 1.234, depends on a decimal mark that is not known."""


_CURRENCY_OR_UNIT = re.compile(
    r"(?:US|CA|AU|MX|NZ|[ACR])?\$|[€£¥]|USD|EUR|GBP|CAD|AUD|MXN|CHF|dollars?"
    r"|(?:bottles?|btls?|units?|pcs|ea)\.?$",
    re.IGNORECASE,
)
_NEGATIVE = re.compile(r"-(.+)|(.+)-|\(-?(.+)\)|(.+)CR", re.IGNORECASE)
_PATTERNS = {
    DecimalMark.POINT: re.compile(
        r"([1-9]\d{0,2}(?:[, ']\d{3})+|\d*)(?:\.(\d*))?([eE][+-]?\d{1,2})?", re.ASCII
    ),
    DecimalMark.COMMA: re.compile(
        r"([1-9]\d{0,2}(?:[. ']\d{3})+|\d*)(?:,(\d*))?([eE][+-]?\d{1,2})?", re.ASCII
    ),
}


def _list_readings(cell: str) -> dict[DecimalMark, Decimal]:
    """Return the cell's value under each decimal mark that its spelling allows."""
    text = _CURRENCY_OR_UNIT.sub("", clean_value(cell)).strip()
    negative = _NEGATIVE.fullmatch(text)
    digits = ("".join(negative.groups("")) if negative else text.removeprefix("+")).strip()
    readings = {}
    for mark, pattern in _PATTERNS.items():
        match = pattern.fullmatch(digits)
        if match and (match[1] or match[2]):
            whole, fraction, exponent = match.groups("")
            value = Decimal(f"{re.sub(r'[^0-9]', '', whole) or 0}.{fraction or 0}{exponent}")
            readings[mark] = -value if negative else value
    return readings


def is_number(cell: str) -> bool:
    return bool(_list_readings(cell))


def infer_decimal_mark(cells: Iterable[str]) -> DecimalMark | None:
    """Return the mark that most cells with only one valid reading use."""
    votes = Counter(
        next(iter(readings)) for readings in map(_list_readings, cells) if len(readings) == 1
    )
    return votes.most_common(1)[0][0] if votes else None


def parse_number(cell: str, decimal_mark: DecimalMark | None) -> Decimal:
    readings = _list_readings(cell)
    values = set(readings.values())
    if not values:
        raise CellError(f"{cell!r} is not a number")
    if len(values) == 1:
        return values.pop()
    if decimal_mark is None:
        raise AmbiguousNumberError(f"{cell!r} depends on the decimal mark")
    return readings[decimal_mark]


def parse_count(cell: str, decimal_mark: DecimalMark | None) -> int:
    value = parse_number(cell, decimal_mark)
    if abs(value) > MAX_COUNT or value != value.to_integral_value():
        raise CellError(f"{cell!r} is not a whole number up to {MAX_COUNT}")
    return int(value)


def convert_to_cents(amount: Decimal) -> int:
    if abs(amount) >= MAX_AMOUNT:
        raise CellError(f"amount {amount} is not below {MAX_AMOUNT}")
    return int((amount * 100).to_integral_value(ROUND_HALF_UP))
