"""One address line and one point from the columns that a file splits them into."""

import re
from functools import cache
from typing import NamedTuple

from caskline.imports.fields import ImportField
from caskline.imports.parsing.cells import CellReader
from caskline.spreadsheets.coordinates import Point, build_point, parse_degrees, split_point
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.text import clean_text, fold_text

# Only these states and territories have ZIP codes that start with a zero.
_LEADING_ZERO_REGIONS = frozenset(
    {"ct", "ma", "me", "nh", "nj", "pr", "ri", "vi", "vt"}
    | {"connecticut", "massachusetts", "maine", "new hampshire", "new jersey"}
    | {"puerto rico", "rhode island", "vermont"}
)
_US_NAMES = frozenset({"us", "usa", "u s", "u s a", "united states", "united states of america"})
_TEXT_FIELDS = (
    ImportField.STREET_DIRECTION,
    ImportField.STREET_TYPE,
    ImportField.ADDRESS_LINE_2,
    ImportField.ADDRESS_LINE_3,
    ImportField.CITY,
    ImportField.REGION,
    ImportField.COUNTRY,
)


class Place(NamedTuple):
    address: str
    has_street: bool
    point: Point | None


class _AddressCell(NamedTuple):
    text: str
    point: Point | None


def read_places(reader: CellReader) -> list[Place]:
    """Return each row's address, empty if it has none, and its point, if known."""
    places = map(
        cache(_build_place),
        reader.read_values(ImportField.ADDRESS, _parse_address_cell),
        reader.read_values(ImportField.LOCATION, _parse_location_cell),
        reader.read_values(ImportField.LAT, parse_degrees),
        reader.read_values(ImportField.LNG, parse_degrees),
        reader.read_codes(ImportField.STREET_NUMBER, is_essential=False),
        reader.read_codes(ImportField.POSTAL_CODE, is_essential=False),
        *(reader.read_texts(field) for field in _TEXT_FIELDS),
    )
    return list(places)


def _parse_address_cell(cell: str) -> _AddressCell:
    text = clean_text(", ".join(filter(None, (line.strip(" ,") for line in cell.splitlines()))))
    remainder, coordinates = split_point(text)
    if coordinates is None:
        return _AddressCell(text, None)
    return _AddressCell(remainder, build_point(*coordinates))


def _parse_location_cell(cell: str) -> _AddressCell:
    """Parse a point, which open-data portals may precede with the address."""
    parsed = _parse_address_cell(cell)
    if parsed.point is None and re.fullmatch(r"[^a-zA-Z]+|POINT ?\(.*", parsed.text):
        raise CellError(f"{cell!r} is not a pair of coordinates")
    return parsed


def _build_place(
    address: _AddressCell | None,
    location: _AddressCell | None,
    lat: float | None,
    lng: float | None,
    street_number: str | None,
    postal_code: str | None,
    direction: str | None,
    street_type: str | None,
    line_2: str | None,
    line_3: str | None,
    city: str | None,
    region: str | None,
    country: str | None,
) -> Place:
    cells = [cell for cell in (address, location) if cell]
    point = build_point(lat, lng) or next((cell.point for cell in cells if cell.point), None)
    street = next((cell.text for cell in cells if cell.text), "")
    if street_number == "0" or street.startswith(f"{street_number} "):
        street_number = None
    if postal_code and _has_leading_zero_zip(region, country, point):
        postal_code = _restore_leading_zeros(postal_code)
    first_line = " ".join(filter(None, (street_number, direction, street, street_type)))
    lines = ", ".join(filter(None, (first_line, line_2, line_3)))
    # A full address in one cell may already hold what the locality columns repeat.
    city, region, postal_code, country = (
        part if part and not _has_locality_part(lines, part) else None
        for part in (city, region, postal_code, country)
    )
    region_line = " ".join(filter(None, (region, postal_code)))
    return Place(", ".join(filter(None, (lines, city, region_line, country))), bool(street), point)


def _has_locality_part(address: str, part: str) -> bool:
    """Return whether a segment after the first is `part`, with or without a state and code."""
    pattern = rf"([a-z]{{2,3}} )?{re.escape(fold_text(part))}( [a-z]{{2,3}})?( \d+)*"
    return any(re.fullmatch(pattern, fold_text(segment)) for segment in address.split(",")[1:])


def _has_leading_zero_zip(region: str | None, country: str | None, point: Point | None) -> bool:
    if country:
        return fold_text(country) in _US_NAMES
    if region:
        return fold_text(region) in _LEADING_ZERO_REGIONS
    return point is not None and 38 < point.lat < 48 and -76 < point.lng < -66


def _restore_leading_zeros(postal_code: str) -> str:
    match = re.fullmatch(r"(\d{3,4})(?:-?(\d{4}))?", postal_code)
    if match is None:
        return postal_code
    return match[1].zfill(5) + (f"-{match[2]}" if match[2] else "")
