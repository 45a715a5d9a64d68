"""The account list's filters in SQL, including those that the app evaluates on the device."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select

from caskline.accounts.models import Account, Tier
from caskline.accounts.search import build_account_conditions
from caskline.core.clock import get_current_time
from caskline.core.scope import Scope
from caskline.exports.schemas import AccountExportQuery, AccountVisitStatus
from caskline.orgs.models import Org
from caskline.plans.models import PlannedVisit

DUE_INTERVAL_FRACTION = 0.75
SECONDS_PER_DAY = 86_400


def filter_exported_accounts(
    scope: Scope, query: AccountExportQuery, *, includes_archived: bool
) -> list[ColumnElement[bool]]:
    day_start = query.day_start or get_current_time().replace(hour=0, minute=0, second=0)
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
        conditions.append(_build_visit_status(scope, day_start).in_(query.visit_status))
    return conditions


def _build_visit_status(scope: Scope, day_start: datetime) -> ColumnElement[str]:
    is_unvisited = Account.last_visit_at.is_(None)
    day_count = func.ceil(
        func.extract("epoch", day_start - Account.last_visit_at) / SECONDS_PER_DAY
    )
    interval_by_tier = {
        Tier.A: Org.visit_interval_days_a,
        Tier.B: Org.visit_interval_days_b,
        Tier.C: Org.visit_interval_days_c,
    }
    interval_days = (
        select(case(interval_by_tier, value=Account.tier))
        .where(Org.id == scope.org_id)
        .correlate(Account)
        .scalar_subquery()
    )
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
