"""The account list's filters in SQL, including those that the app evaluates on the device."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy import ColumnElement, and_, case, exists, func, or_
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.search import build_account_conditions
from caskline.core.clock import get_current_time
from caskline.core.scope import Scope
from caskline.exports.schemas import AccountExportQuery, AccountVisitStatus
from caskline.plans.models import PlannedVisit
from caskline.visits.intervals import get_visit_intervals

DUE_INTERVAL_FRACTION = 0.75
SECONDS_PER_DAY = 86_400


def filter_exported_accounts(
    session: Session, scope: Scope, query: AccountExportQuery, *, includes_archived: bool
) -> list[ColumnElement[bool]]:
    day_start = query.day_start or datetime.combine(get_current_time(), time.min, UTC)
    shared_filters = query.model_copy(update={"not_visited_days": None})
    conditions = build_account_conditions(
        scope, shared_filters, includes_archived=includes_archived
    )
    if query.account_id:
        conditions.append(Account.id == query.account_id)
    if query.not_visited_days:
        # The app counts calendar days: a visit at any time yesterday is 1 day old.
        cutoff = day_start - timedelta(days=query.not_visited_days - 1)
        conditions.append(or_(Account.last_visit_at.is_(None), Account.last_visit_at < cutoff))
    if query.visit_status:
        conditions.append(_build_visit_status(session, scope, day_start).in_(query.visit_status))
    return conditions


def _build_visit_status(session: Session, scope: Scope, day_start: datetime) -> ColumnElement[str]:
    is_unvisited = Account.last_visit_at.is_(None)
    day_count = func.ceil(
        func.extract("epoch", day_start - Account.last_visit_at) / SECONDS_PER_DAY
    )
    interval_days = case(get_visit_intervals(session, scope.org_id), value=Account.tier)
    is_planned = exists().where(
        PlannedVisit.account_id == Account.id,
        PlannedVisit.user_id == scope.user_id,
        PlannedVisit.date == day_start.date(),
    )
    return case(
        (and_(is_planned, or_(is_unvisited, day_count > 0)), AccountVisitStatus.PLANNED.value),
        (is_unvisited, AccountVisitStatus.NEVER.value),
        (day_count > interval_days, AccountVisitStatus.OVERDUE.value),
        (day_count >= interval_days * DUE_INTERVAL_FRACTION, AccountVisitStatus.DUE.value),
        else_=AccountVisitStatus.RECENT.value,
    )
