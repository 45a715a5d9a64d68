"""Geocoding: an address point, else the postal code's or city's center, else the market's."""

import math
from collections import defaultdict
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import cache, lru_cache
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import LocationPrecision
from caskline.core.geo import compute_distance_m
from caskline.geocoding.gazetteer import Gazetteer
from caskline.geocoding.localities import Location, locate_locality
from caskline.geocoding.matching import HousePoint, locate_house, match_street
from caskline.geocoding.models import AddressPoint, Street
from caskline.geocoding.normalization import normalize_postal_code
from caskline.geocoding.parsing import ParsedAddress, parse_address
from caskline.spreadsheets.coordinates import Point

STREET_SEARCH_DEGREES = 0.25
MAX_UNCONFIRMED_STREET_M = 8_000


class _StreetSegment(NamedTuple):
    id: int
    name: str
    city: str
    postal_code: str
    lat: float
    lng: float


class Geocoder:
    """Caches its lookups, so one instance serves a whole import."""

    def __init__(self, session: Session, gazetteer: Gazetteer) -> None:
        self._session = session
        self._gazetteer = gazetteer
        self._find_country = cache(gazetteer.find_country)
        self._list_streets = lru_cache(maxsize=64)(self._query_streets)
        self._has_streets = session.scalar(select(Street.id).limit(1)) is not None

    def locate(self, address: str, market_center: Point) -> Location:
        parsed = parse_address(address)
        market_country = self._find_country(market_center)
        locality = locate_locality(self._gazetteer, parsed, market_center, market_country)
        fallback = locality or Location(*market_center, LocationPrecision.MARKET)
        point = self._locate_house(parsed, Point(fallback.lat, fallback.lng))
        return Location(*point, LocationPrecision.ADDRESS) if point else fallback

    def _locate_house(self, address: ParsedAddress, center: Point) -> Point | None:
        if not (self._has_streets and address.street and address.house_number):
            return None
        for segments in _group_by_confidence(self._list_streets(center), address, center):
            ids_by_name = defaultdict(list)
            for segment in segments:
                ids_by_name[segment.name].append(segment.id)
            name = match_street(address.street, ids_by_name)
            if name and (
                point := locate_house(address.house_number, self._list_points(ids_by_name[name]))
            ):
                return point
        return None

    def _query_streets(self, center: Point) -> list[_StreetSegment]:
        lng_range = STREET_SEARCH_DEGREES / max(0.1, math.cos(math.radians(center.lat)))
        rows = self._session.execute(
            select(
                Street.id, Street.name, Street.city, Street.postal_code, Street.lat, Street.lng
            ).where(
                Street.lat.between(
                    center.lat - STREET_SEARCH_DEGREES, center.lat + STREET_SEARCH_DEGREES
                ),
                Street.lng.between(center.lng - lng_range, center.lng + lng_range),
            )
        )
        return [_StreetSegment(*row) for row in rows]

    def _list_points(self, street_ids: list[int]) -> list[HousePoint]:
        rows = self._session.execute(
            select(AddressPoint.house_number, AddressPoint.lat, AddressPoint.lng).where(
                AddressPoint.street_id.in_(street_ids)
            )
        )
        return [HousePoint(*row) for row in rows]


def _group_by_confidence(
    segments: list[_StreetSegment], address: ParsedAddress, center: Point
) -> Iterator[list[_StreetSegment]]:
    """Yield the segments in the postal code, those in the city, then those that are only near.

    A segment that is known to be in another town is never a candidate.
    """
    postal_code = normalize_postal_code(address.postal_code or "")
    in_postal_code = [s for s in segments if postal_code and s.postal_code == postal_code]
    yield in_postal_code
    yield [segment for segment in segments if segment.city in address.city_names]
    is_postal_code_uncovered = bool(postal_code) and not in_postal_code
    yield [
        segment
        for segment in segments
        if not (segment.city and address.city_names)
        and not (segment.postal_code and is_postal_code_uncovered)
        and compute_distance_m(segment.lat, segment.lng, *center) <= MAX_UNCONFIRMED_STREET_M
    ]


@contextmanager
def open_geocoder(session: Session) -> Iterator[Geocoder]:
    with closing(Gazetteer()) as gazetteer:
        yield Geocoder(session, gazetteer)
