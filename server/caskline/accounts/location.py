"""The one call site that turns an account's address into coordinates."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from caskline.accounts.models import LocationPrecision
from caskline.orgs.models import Market


@dataclass(frozen=True)
class Location:
    lat: float
    lng: float
    precision: LocationPrecision


def locate_address(session: Session, market: Market, address: str) -> Location:
    return Location(market.center_lat, market.center_lng, LocationPrecision.MARKET)
