"""Coordinates in one or two cells. (0, 0) and projected coordinates mean unknown."""

import re
from typing import NamedTuple

from caskline.spreadsheets.numbers import DecimalMark, parse_number
from caskline.spreadsheets.text import clean_value


class Point(NamedTuple):
    lat: float
    lng: float


_NUMBER = r"[+-]?\d+(?:\.\d+)?"
_DECIMAL = r"[+-]?\d+\.\d+"
_DEGREES = re.compile(
    r"([NSEW])? ?([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d{1,2})?) ?[°o]?"
    r"(?: ?(\d{1,2}(?:\.\d+)?)['\u2032](?: ?(\d{1,2}(?:\.\d+)?)(?:\"|['\u2032]{2}))?)? ?([NSEW])?",
    re.IGNORECASE,
)
_POINT_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"POINT ?Z? ?\( ?(?P<lng>{_NUMBER}),? (?P<lat>{_NUMBER})[^)]*\)",
        rf"\{{.*coordinates\W+?\[ ?(?P<lng>{_NUMBER}), ?(?P<lat>{_NUMBER}).*",
        rf"\{{(?=.*lat\w*[\"':= ]+(?P<lat>{_NUMBER}))"
        rf"(?=.*(?:lon|lng)\w*[\"':= ]+(?P<lng>{_NUMBER})).*",
        rf"\( ?(?P<lat>{_NUMBER})°?, ?(?P<lng>{_NUMBER})°? ?\)$",
        rf"^\[? ?(?P<lat>{_DECIMAL})°?(?:[,;] ?| )(?P<lng>{_DECIMAL})°? ?\]?$",
        r"^(?P<lat>0), ?(?P<lng>0)$",
    )
]


def parse_degrees(cell: str) -> float | None:
    """Parse decimal degrees or degrees, minutes and seconds. A projected value is None."""
    match = _DEGREES.fullmatch(clean_value(cell))
    if match is None:
        number = float(parse_number(cell, DecimalMark.POINT))
        return number if abs(number) <= 180 else None
    prefix, degrees, minutes, seconds, suffix = match.groups("")
    value = abs(float(degrees.replace(",", "."))) + float(minutes or 0) / 60
    value += float(seconds or 0) / 3600
    if value > 180:
        return None
    is_negative = degrees.startswith("-") or (prefix or suffix).upper() in ("S", "W")
    return -value if is_negative else value


def build_point(lat: float | None, lng: float | None) -> Point | None:
    if lat is None or lng is None or abs(lat) > 90 or abs(lng) > 180 or lat == lng == 0:
        return None
    return Point(lat, lng)


def split_point(cell: str) -> tuple[str, tuple[float, float] | None]:
    """Split a cell into its other text and its (latitude, longitude), not yet validated."""
    text = clean_value(cell)
    for pattern in _POINT_PATTERNS:
        if match := pattern.search(text):
            return text[: match.start()].strip(" ,"), (float(match["lat"]), float(match["lng"]))
    return text, None
