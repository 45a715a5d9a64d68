"""Product rows."""

import re
from decimal import Decimal
from functools import cache, partial
from typing import NamedTuple

from caskline.catalog.schemas import MAX_SIZE_ML, MAX_UNITS_PER_CASE
from caskline.imports.fields import ImportField
from caskline.imports.issues import IssueCode
from caskline.imports.parsing.cells import CellReader
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.numbers import DecimalMark, parse_count, parse_number
from caskline.spreadsheets.text import clean_value, fold_text

MIN_SIZE_ML = 10

_ML_BY_UNIT_PATTERN = {
    r"ml|millilit(er|re)s?": Decimal(1),
    r"cl": Decimal(10),
    r"l|lt|ltr|lit(er|re|ro)s?": Decimal(1000),
    r"oz|fl ?oz|ounces?": Decimal("29.5735"),
    r"gal|gallons?": Decimal("3785.41"),
}
# An optional pack count ("12/750ML", "6 x 1.75 L"), the size, and an optional unit.
_SIZE = re.compile(r"(?:\d+ ?[x/] ?)*([\d.,' ]*\d)\s*([a-z. ]*)", re.IGNORECASE)


class ProductValues(NamedTuple):
    """What a row says about a product. `category` holds the file's own wording."""

    item_code: str | None
    name: str | None
    brand: str | None
    supplier: str | None
    category: str | None
    size_ml: int | None
    units_per_case: int | None


class ProductRow(NamedTuple):
    row_number: int
    product: ProductValues


def parse_products(reader: CellReader) -> list[ProductRow]:
    products = read_product_values(reader)
    for row_index, product in enumerate(products):
        if product.name is None:
            reader.reject_row(row_index, IssueCode.MISSING_VALUE, ImportField.PRODUCT_NAME)
    return [
        ProductRow(row_number, product)
        for row_number, product in zip(reader.table.row_numbers, products, strict=True)
        if row_number not in reader.issues.errors
    ]


def read_product_values(reader: CellReader) -> list[ProductValues]:
    """Return one value per row. Rows that say the same share one object."""
    size_column = reader.get_column(ImportField.SIZE)
    header_words = fold_text(size_column.header or "").split() if size_column else []
    parse_size_cell = partial(
        parse_size,
        default_unit_ml=next(filter(None, map(_find_unit_ml, header_words)), None),
        decimal_mark=reader.get_decimal_mark(ImportField.SIZE),
    )
    parse_case_size = partial(
        _parse_units_per_case, decimal_mark=reader.get_decimal_mark(ImportField.UNITS_PER_CASE)
    )
    return list(
        map(
            cache(ProductValues),
            reader.read_codes(ImportField.ITEM_CODE),
            reader.read_texts(ImportField.PRODUCT_NAME, is_essential=True),
            reader.read_texts(ImportField.BRAND),
            reader.read_texts(ImportField.SUPPLIER),
            reader.read_texts(ImportField.CATEGORY),
            reader.read_values(ImportField.SIZE, parse_size_cell),
            reader.read_values(ImportField.UNITS_PER_CASE, parse_case_size),
        )
    )


def parse_size(cell: str, default_unit_ml: Decimal | None, decimal_mark: DecimalMark | None) -> int:
    """Return millilitres. Without a unit, up to 6 is litres and 40 or more is millilitres."""
    match = _SIZE.fullmatch(clean_value(cell))
    number_text, unit = match.groups() if match else (cell, "")
    size = parse_number(number_text, decimal_mark)
    unit_ml = _find_unit_ml(fold_text(unit)) if unit else default_unit_ml
    if unit_ml is None:
        if unit or 6 < size < 40:
            raise CellError(f"size {cell!r} has no known unit")
        unit_ml = Decimal(1000 if size <= 6 else 1)
    size_ml = round(size * unit_ml)
    if not MIN_SIZE_ML <= size_ml <= MAX_SIZE_ML:
        raise CellError(f"size {cell!r} is outside {MIN_SIZE_ML} to {MAX_SIZE_ML} ml")
    return size_ml


def _find_unit_ml(unit: str) -> Decimal | None:
    matches = (ml for pattern, ml in _ML_BY_UNIT_PATTERN.items() if re.fullmatch(pattern, unit))
    return next(matches, None)


def _parse_units_per_case(cell: str, decimal_mark: DecimalMark | None) -> int:
    unit_count = parse_count(cell, decimal_mark)
    if not 1 <= unit_count <= MAX_UNITS_PER_CASE:
        raise CellError(f"units per case {cell!r} is outside 1 to {MAX_UNITS_PER_CASE}")
    return unit_count
