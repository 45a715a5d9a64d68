"""Loading of address points from a table in OpenAddresses format or under other headers."""

import re
from collections.abc import Iterator
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.core.bulk import copy_rows
from caskline.geocoding.normalization import (
    normalize_house_number,
    normalize_name,
    normalize_postal_code,
)
from caskline.spreadsheets.coordinates import build_point, parse_degrees
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.table import Table
from caskline.spreadsheets.text import clean_value, fold_text, is_blank, parse_code


class AddressField(StrEnum):
    NUMBER = "number"
    STREET = "street"
    ADDRESS = "address"
    CITY = "city"
    POSTCODE = "postcode"
    LAT = "lat"
    LON = "lon"


class LoadResult(NamedTuple):
    loaded_count: int
    skipped_count: int


_HEADER_PATTERNS = {
    AddressField.NUMBER: r"(st|street|house|addr|address|add|civic|addrhouse)?(number|num|no|nm)",
    AddressField.STREET: r"(addr|full)?(street|st|road)(name|full)?",
    AddressField.ADDRESS: r"(full|site|street)?(address|addr)",
    AddressField.CITY: r"(addr)?(city|town|municipality)",
    AddressField.POSTCODE: r"(addr)?(post|postal|zip)(code)?",
    AddressField.LAT: r"lat|latitude|y",
    AddressField.LON: r"lon|lng|long|longitude|x",
}

_CREATE_STAGING = """
CREATE TEMPORARY TABLE staged_points (
    name text, city text, postal_code text, grid_cell text,
    house_number text, lat float8, lng float8
)
"""
_MERGE_STAGING = """
WITH saved_streets AS (
    INSERT INTO streets (name, city, postal_code, grid_cell, lat, lng)
    SELECT name, city, postal_code, grid_cell, avg(lat), avg(lng) FROM staged_points
    GROUP BY name, city, postal_code, grid_cell
    ON CONFLICT (name, city, postal_code, grid_cell)
    DO UPDATE SET lat = excluded.lat, lng = excluded.lng
    RETURNING id, name, city, postal_code, grid_cell
)
INSERT INTO address_points (street_id, house_number, lat, lng)
SELECT id, house_number, avg(lat), avg(lng)
FROM staged_points JOIN saved_streets USING (name, city, postal_code, grid_cell)
GROUP BY id, house_number
ON CONFLICT (street_id, house_number) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
"""


def find_address_field(header: str) -> AddressField | None:
    compact = fold_text(header).replace(" ", "")
    matches = (f for f, pattern in _HEADER_PATTERNS.items() if re.fullmatch(pattern, compact))
    return next(matches, None)


def suggest_address_mapping(table: Table) -> dict[AddressField, int]:
    mapping: dict[AddressField, int] = {}
    for index, column in enumerate(table.columns):
        if field := find_address_field(column.header or ""):
            mapping.setdefault(field, index)
    return mapping


def list_missing_address_fields(mapping: dict[AddressField, int]) -> list[AddressField]:
    required = [AddressField.LAT, AddressField.LON]
    if AddressField.ADDRESS not in mapping:
        required += [AddressField.NUMBER, AddressField.STREET]
    return [field for field in required if field not in mapping]


def load_address_points(
    session: Session, table: Table, mapping: dict[AddressField, int]
) -> LoadResult:
    """Insert or replace points. A row without a number, street or coordinates is skipped."""
    session.execute(text(_CREATE_STAGING))
    loaded_count = copy_rows(session, "staged_points", _read_points(table, mapping))
    session.execute(text(_MERGE_STAGING))
    session.execute(text("DROP TABLE staged_points"))
    return LoadResult(loaded_count, table.row_count - loaded_count)


def _read_points(
    table: Table, mapping: dict[AddressField, int]
) -> Iterator[tuple[str, str, str, str, str, float, float]]:
    columns = {field: table.columns[index] for field, index in mapping.items()}
    for row_index in range(table.row_count):
        cells = dict.fromkeys(AddressField, "")
        for field, column in columns.items():
            cell = column.get_cell(row_index)
            cells[field] = "" if is_blank(cell) else clean_value(cell)
        number, street = cells[AddressField.NUMBER], cells[AddressField.STREET]
        if not (number and street):
            number, _, street = cells[AddressField.ADDRESS].partition(",")[0].partition(" ")
        try:
            point = build_point(
                parse_degrees(cells[AddressField.LAT]), parse_degrees(cells[AddressField.LON])
            )
            house_number = normalize_house_number(parse_code(number))
            postal_code = normalize_postal_code(parse_code(cells[AddressField.POSTCODE]))
        except CellError:
            continue
        if point and street and house_number[:1].isdigit():
            city = normalize_name(cells[AddressField.CITY])
            grid_cell = f"{point.lat:.1f},{point.lng:.1f}"
            yield normalize_name(street), city, postal_code, grid_cell, house_number, *point
