"""The center of an address's postal code or city."""

import math
from typing import NamedTuple

from caskline.accounts.models import LocationPrecision
from caskline.core.geo import compute_distance_m
from caskline.geocoding.gazetteer import Gazetteer, Place
from caskline.geocoding.parsing import ParsedAddress
from caskline.spreadsheets.coordinates import Point

MAX_ZIP_TO_CITY_M = 50_000
MIN_FOREIGN_POPULATION = 100_000


class Location(NamedTuple):
    lat: float
    lng: float
    precision: LocationPrecision


def locate_locality(
    gazetteer: Gazetteer, address: ParsedAddress, market_center: Point, market_country: str | None
) -> Location | None:
    places = _find_places(gazetteer, address, market_country)
    city = min(places, key=lambda place: _rank_place(place, market_center), default=None)
    zip_center = None
    if address.postal_code and address.country in (None, "US"):
        zip_center = gazetteer.find_zip_center(address.postal_code)
    if zip_center:
        is_confirmed = any(
            _compute_separation_m(place, zip_center) < MAX_ZIP_TO_CITY_M for place in places
        )
        is_us = bool(address.country or address.us_state) or market_country == "US"
        # A city in the named state overrules a mistyped code; a namesake elsewhere does not.
        is_overruled = city is not None and (
            city.region == address.us_state
            or _compute_separation_m(city, market_center)
            < _compute_separation_m(zip_center, market_center)
        )
        if is_confirmed or (is_us and not is_overruled):
            return Location(*zip_center, LocationPrecision.POSTAL_CODE)
    return Location(city.lat, city.lng, LocationPrecision.CITY) if city else None


def _find_places(
    gazetteer: Gazetteer, address: ParsedAddress, market_country: str | None
) -> list[Place]:
    """Return the places of the first phrase that names one in the expected area."""
    candidates = [gazetteer.find_places(name) for name in address.city_names]
    for places in candidates:
        if matches := [place for place in places if _is_in_area(place, address, market_country)]:
            return matches
    if address.country or address.us_state:
        return []
    return [
        place
        for places in candidates
        for place in places
        if place.population >= MIN_FOREIGN_POPULATION and not place.is_alternate_name
    ]


def _is_in_area(place: Place, address: ParsedAddress, market_country: str | None) -> bool:
    if address.us_state and place.country == "US":
        return place.region == address.us_state
    return place.country == (address.country or market_country)


def _rank_place(place: Place, market_center: Point) -> float:
    """Lower is likelier: near the market, populous, and under its primary name."""
    distance_km = _compute_separation_m(place, market_center) / 1000
    return (
        math.log(distance_km + 50)
        - 0.3 * math.log(place.population + 500)
        + place.is_alternate_name
    )


def _compute_separation_m(first: Place | Point, second: Point) -> float:
    return compute_distance_m(first.lat, first.lng, second.lat, second.lng)
