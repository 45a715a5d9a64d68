"""Coordinates of accounts that nobody has positioned."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account, LocationPrecision
from caskline.geocoding.localities import Location
from caskline.geocoding.service import open_geocoder
from caskline.orgs.models import Market
from caskline.spreadsheets.coordinates import Point

APPROXIMATE_PRECISIONS = (
    LocationPrecision.POSTAL_CODE,
    LocationPrecision.CITY,
    LocationPrecision.MARKET,
)


def locate_address(session: Session, market: Market, address: str) -> Location:
    with open_geocoder(session) as geocoder:
        return geocoder.locate(address, Point(market.center_lat, market.center_lng))


def relocate_approximate_accounts(session: Session) -> int:
    """Move every org's approximate pins that an address point now locates; return their count."""
    rows = session.execute(
        select(Account, Market)
        .join(Market, Market.id == Account.market_id)
        .where(Account.location_precision.in_(APPROXIMATE_PRECISIONS))
        .with_for_update(of=Account, key_share=True)
    )
    moved_count = 0
    with open_geocoder(session) as geocoder:
        for account, market in rows.all():
            location = geocoder.locate(account.address, Point(market.center_lat, market.center_lng))
            if location.precision is LocationPrecision.ADDRESS:
                account.lat, account.lng, account.location_precision = location
                moved_count += 1
    return moved_count
