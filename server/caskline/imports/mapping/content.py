"""What a column's values look like, to confirm a header or to stand in for a missing one."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from caskline.imports.fields import ImportField
from caskline.spreadsheets.coordinates import parse_degrees, split_point
from caskline.spreadsheets.dates import is_date
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.numbers import is_number
from caskline.spreadsheets.table import Column
from caskline.spreadsheets.text import clean_value

SAMPLE_SIZE = 200

_STREET = re.compile(
    r"^\d+[\w/-]*,? +\S*[a-z]"
    r"|\b(street|st|road|rd|avenue|ave|lane|ln|drive|dr|blvd|boulevard|highway|hwy|way|square"
    r"|calle|avenida|rue|via)\b|(stra(ss|ß)e|weg|platz)\b",
    re.IGNORECASE,
)
_POSTAL_CODE = re.compile(
    r"\d{5}(-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d", re.IGNORECASE
)


@dataclass(frozen=True)
class ColumnSample:
    index: int
    header: str | None
    values: list[str]
    distinct_ratio: float

    def measure_ratio(self, predicate: Callable[[str], object]) -> float:
        """Return the fraction of sampled values that satisfy `predicate`."""
        return sum(1 for value in self.values if predicate(value)) / max(1, len(self.values))


def sample_column(index: int, column: Column) -> ColumnSample:
    values = [clean_value(value) for value in column.sample_values(SAMPLE_SIZE)]
    return ColumnSample(index, column.header, values, len(column.values) / len(column.codes))


def is_words(value: str) -> bool:
    return bool(re.search(r"[^\W\d_]{2}", value)) and not is_code(value) and not is_point(value)


def is_code(value: str) -> bool:
    return bool(re.fullmatch(r"(?=.*\d)[\w./#-]+", value)) or is_number(value)


def is_point(value: str) -> bool:
    return split_point(value)[1] is not None


def is_street(value: str) -> bool:
    return bool(_STREET.search(split_point(value)[0]))


def is_postal_code(value: str) -> bool:
    return bool(_POSTAL_CODE.fullmatch(value))


def is_email(value: str) -> bool:
    return bool(re.fullmatch(r"[^@\s]+@[^@\s]+\.\w+", value))


def is_phone(value: str) -> bool:
    return bool(re.fullmatch(r"\+\d[\d ().-]{7,}|\(?\d{3}\)?[ .-]+\d{3}[ .-]\d{4}", value))


def read_degrees(value: str) -> float | None:
    try:
        return parse_degrees(value)
    except CellError:
        return None


def is_degrees(value: str) -> bool:
    return read_degrees(value) is not None


def _has_digit(value: str) -> bool:
    return any(map(str.isdigit, value))


def _has_address_text(value: str) -> bool:
    return is_words(split_point(value)[0])


# A header counts only if at least half of the column's values pass its field's check.
_CHECKS: dict[ImportField, Callable[[str], object]] = {
    ImportField.NAME: is_words,
    ImportField.LEGAL_NAME: is_words,
    ImportField.ACCOUNT_NAME: is_words,
    ImportField.PRODUCT_NAME: is_words,
    ImportField.CONTACT_NAME: lambda value: is_words(value) and not is_email(value),
    ImportField.SUPPLIER: is_words,
    ImportField.BRAND: is_words,
    ImportField.CATEGORY: is_words,
    ImportField.CITY: is_words,
    ImportField.REGION: is_words,
    ImportField.ADDRESS: _has_address_text,
    ImportField.STREET_NUMBER: lambda value: re.fullmatch(r"\d{1,5}(\D.{0,8})?", value),
    ImportField.LICENSE_NUMBER: _has_digit,
    ImportField.LAT: is_degrees,
    ImportField.LNG: is_degrees,
    ImportField.LOCATION: is_point,
    ImportField.TIER: lambda value: re.fullmatch(r"(tier )?[a-d1-4]", value, re.IGNORECASE),
    ImportField.PHONE: _has_digit,
    ImportField.EMAIL: is_email,
    ImportField.SIZE: _has_digit,
    ImportField.UNITS_PER_CASE: is_number,
    ImportField.DATE: is_date,
    ImportField.UNIT_COUNT: is_number,
    ImportField.CASE_COUNT: is_number,
    ImportField.AMOUNT: is_number,
    ImportField.UNIT_PRICE: is_number,
}
# Weak headers such as "Store" or "Location" need a stricter check than "Store Number" does.
_WEAK_HEADER_CHECKS: dict[ImportField, Callable[[str], object]] = {
    ImportField.EXTERNAL_ID: is_code,
    ImportField.ACCOUNT_EXTERNAL_ID: is_code,
    ImportField.ITEM_CODE: is_code,
    ImportField.REGION: lambda value: re.fullmatch(r"[A-Z]{2,3}", value),
}


def matches_content(field: ImportField, sample: ColumnSample, header_rank: int) -> bool:
    check = _WEAK_HEADER_CHECKS.get(field) if header_rank > 0 else None
    check = check or _CHECKS.get(field)
    return bool(sample.values) and (check is None or sample.measure_ratio(check) >= 0.5)
