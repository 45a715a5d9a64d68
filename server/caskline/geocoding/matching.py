"""Matching of a typed street and house number against loaded address points."""

import re
from collections.abc import Collection, Sequence
from typing import NamedTuple

from rapidfuzz import fuzz, process

from caskline.core.geo import compute_distance_m
from caskline.geocoding.normalization import DIRECTIONS, STREET_TYPES
from caskline.spreadsheets.coordinates import Point

MIN_SPELLING_SCORE = 85
MIN_ABBREVIATION_LENGTH = 4
MAX_INTERPOLATION_M = 500
MAX_NUMBER_GAP = 20


class HousePoint(NamedTuple):
    house_number: str
    lat: float
    lng: float


def match_street(typed_street: str, street_names: Collection[str]) -> str | None:
    """Return the street that `typed_street`, or its longest leading part, names."""
    words = typed_street.split()
    phrases = [" ".join(words[:length]) for length in range(len(words), 0, -1)]
    for phrase in phrases:
        if phrase in street_names:
            return phrase
    # Trailing words are dropped only after a street type, so that "Elm Hill Rd" is not "Elm St".
    for phrase in phrases:
        if phrase == typed_street or phrase.rpartition(" ")[2] in STREET_TYPES:
            match = _match_abbreviated(phrase, street_names) or _match_misspelled(
                phrase, street_names
            )
            if match:
                return match
    return None


def _match_abbreviated(phrase: str, street_names: Collection[str]) -> str | None:
    """Match "mass ave" to "massachusetts ave", and "brattle" to the only "brattle st"."""
    words = phrase.split()
    matches = [
        name
        for name in street_names
        if name.startswith(words[0]) and _is_abbreviation(words, name.split())
    ]
    return matches[0] if len(matches) == 1 else None


def _is_abbreviation(words: list[str], name_words: list[str]) -> bool:
    if len(name_words) == len(words) + 1 and name_words[-1] in STREET_TYPES:
        name_words = name_words[:-1]
    return len(words) == len(name_words) and all(
        word == name_word
        or (
            len(word) >= MIN_ABBREVIATION_LENGTH <= len(name_word) - len(word)
            and name_word.startswith(word)
        )
        for word, name_word in zip(words, name_words, strict=True)
    )


def _match_misspelled(phrase: str, street_names: Collection[str]) -> str | None:
    matches = process.extract(
        phrase, list(street_names), scorer=fuzz.ratio, score_cutoff=MIN_SPELLING_SCORE
    )
    for name, _, _ in matches:
        typed_type, name_type = phrase.rpartition(" ")[2], name.rpartition(" ")[2]
        has_other_type = typed_type != name_type and {typed_type, name_type} <= STREET_TYPES
        if not has_other_type and _list_exact_words(phrase) == _list_exact_words(name):
            return name
    return None


def _list_exact_words(name: str) -> set[str]:
    """Return the numbers and directions, in which one character makes another street."""
    return {word for word in name.split() if word.isdigit() or word in DIRECTIONS}


def locate_house(house_number: str, points: Sequence[HousePoint]) -> Point | None:
    """Return the house's own point, else one between or beside its neighbors."""
    for point in points:
        if point.house_number == house_number:
            return Point(point.lat, point.lng)
    number = _get_leading_number(house_number)
    numbered = sorted((_get_leading_number(point.house_number), point) for point in points)
    same_side = [entry for entry in numbered if entry[0] % 2 == number % 2]
    return (
        _interpolate(number, same_side)
        or _interpolate(number, numbered)
        or _find_neighbor(number, numbered)
    )


def _interpolate(number: int, numbered: list[tuple[int, HousePoint]]) -> Point | None:
    lower = [entry for entry in numbered if entry[0] < number]
    upper = [entry for entry in numbered if entry[0] >= number]
    if upper and upper[0][0] == number:
        return Point(upper[0][1].lat, upper[0][1].lng)
    if not lower or not upper:
        return None
    (low_number, low), (high_number, high) = lower[-1], upper[0]
    if compute_distance_m(low.lat, low.lng, high.lat, high.lng) > MAX_INTERPOLATION_M:
        return None
    fraction = (number - low_number) / (high_number - low_number)
    return Point(
        low.lat + fraction * (high.lat - low.lat), low.lng + fraction * (high.lng - low.lng)
    )


def _find_neighbor(number: int, numbered: list[tuple[int, HousePoint]]) -> Point | None:
    gap, point = min(((abs(other - number), point) for other, point in numbered), default=(0, None))
    return Point(point.lat, point.lng) if point and gap <= MAX_NUMBER_GAP else None


def _get_leading_number(house_number: str) -> int:
    match = re.match(r"\d{1,9}", house_number)
    return int(match[0]) if match else 0
