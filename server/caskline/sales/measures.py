"""The definitions that account sales, insights and dashboards share."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor
from caskline.core.clock import get_current_time
from caskline.sales.models import Depletion

ML_PER_CASE = 9000
# Placements compare this many days with the same number of days before them.
PLACEMENT_PERIOD_DAYS = 90
# The usual interval is the median of this many latest intervals between order dates.
INTERVAL_SAMPLE_SIZE = 8
MIN_ORDERS_FOR_INTERVAL = 3
# An order is late after both this multiple of the usual interval and this many extra days.
LATE_INTERVAL_RATIO = 1.5
LATE_GRACE_DAYS = 5


def convert_to_cases(volume_ml: float) -> float:
    """Return 9-litre cases."""
    return volume_ml / ML_PER_CASE


def get_sales_through_date(session: Session, org_id: UUID) -> date | None:
    """Return the date of the org's latest sales line. Lines dated in the future do not count."""
    return session.scalar(
        select(func.max(Depletion.date)).where(
            Depletion.org_id == org_id, Depletion.date <= get_current_time().date()
        )
    )


def get_distributor_through_dates(
    session: Session, market_id: UUID, distributor_ids: Collection[UUID]
) -> dict[UUID, date]:
    """Return the date up to which each distributor's sales in the market are known.

    It is the earlier of the distributor's and the market's latest line, so that one late file does
    not make the accounts in it look idle. A distributor without lines is left out.
    """
    last_line_date = select(func.max(Depletion.date)).where(
        Depletion.date <= get_current_time().date()
    )
    distributor_date = last_line_date.where(Depletion.distributor_id == Distributor.id)
    rows = session.execute(
        select(Distributor.id, distributor_date.scalar_subquery()).where(
            Distributor.id.in_(distributor_ids)
        )
    )
    last_dates = {key: last_date for key, last_date in rows if last_date is not None}
    if not last_dates:
        return {}

    account_date = last_line_date.where(Depletion.account_id == Account.id).scalar_subquery()
    market_accounts = select(Account.id).select_from(Account).where(Account.market_id == market_id)
    # This stops at the first up-to-date account, whereas the maximum below reads every account.
    is_market_current = market_accounts.where(account_date >= max(last_dates.values())).exists()
    if session.scalar(select(is_market_current)):
        return last_dates
    market_date = session.scalar(market_accounts.with_only_columns(func.max(account_date)))
    if market_date is None:
        return {}
    return {key: min(last_date, market_date) for key, last_date in last_dates.items()}
