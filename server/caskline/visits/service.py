from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.service import advance_last_visit
from caskline.accounts.visibility import filter_by_account, get_account
from caskline.core.clock import get_current_time
from caskline.core.errors import ForbiddenError, InvalidInputError
from caskline.core.geo import compute_distance_m
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.insights.scheduling import schedule_account_insights
from caskline.users.service import get_user
from caskline.visits.models import FLAG_DISTANCE_M, Visit, VisitStatus
from caskline.visits.schemas import VisitCreate, VisitQuery, VisitRead, VisitUpdate


def get_visit(session: Session, scope: Scope, visit_id: UUID) -> Visit:
    return get_scoped_record(session, scope, Visit, visit_id, filter_by_account(scope, Visit))


def get_own_visit(
    session: Session, scope: Scope, visit_id: UUID, *, account_id: UUID | None = None
) -> Visit:
    """Return the caller's visit, in any status, checking that it is at `account_id` if given."""
    visit = get_visit(session, scope, visit_id)
    if visit.user_id != scope.user_id:
        raise ForbiddenError(f"Visit {visit_id} belongs to another user")
    if account_id not in (None, visit.account_id):
        raise InvalidInputError(
            f"Visit {visit_id} is not at account {account_id}", fields={"visitId": "wrong_account"}
        )
    return visit


def build_visit_conditions(scope: Scope, query: VisitQuery) -> list[ColumnElement[bool]]:
    conditions = [filter_by_account(scope, Visit)]
    if query.account_id is not None:
        conditions.append(Visit.account_id == query.account_id)
    if query.user_id is not None:
        conditions.append(Visit.user_id == query.user_id)
    if query.market_id is not None:
        account_ids = select(Account.id).where(Account.market_id == query.market_id)
        conditions.append(Visit.account_id.in_(account_ids.correlate(None)))
    if query.status is not None:
        conditions.append(Visit.status == query.status)
    if query.flagged_only:
        conditions.append(Visit.distance_m > FLAG_DISTANCE_M)
    if query.since is not None:
        conditions.append(Visit.check_in_at >= query.since)
    if query.before is not None:
        conditions.append(Visit.check_in_at < query.before)
    return conditions


def list_visits(session: Session, scope: Scope, query: VisitQuery) -> Page[VisitRead]:
    visits = select(Visit).where(*build_visit_conditions(scope, query))
    order_by = [Visit.check_in_at, Visit.id]
    return fetch_page(session, visits, query, VisitRead, order_by=order_by, descending=True)


def lock_user_visits(session: Session, scope: Scope) -> None:
    """Serialise the user's check-ins and check-outs, which can arrive from several devices."""
    get_user(session, scope, scope.user_id, for_update=True)


def start_visit(session: Session, scope: Scope, body: VisitCreate) -> Visit:
    """Check in. If the user has another open visit, the earlier of the two is abandoned."""
    account = get_account(session, scope, body.account_id)
    visit = Visit(
        org_id=scope.org_id, user_id=scope.user_id, status=VisitStatus.OPEN, **body.model_dump()
    )
    if body.check_in_lat is not None and body.check_in_lng is not None:
        visit.distance_m = round(
            compute_distance_m(body.check_in_lat, body.check_in_lng, account.lat, account.lng)
        )

    lock_user_visits(session, scope)
    open_visit = session.scalar(
        select(Visit).where(
            Visit.user_id == scope.user_id, Visit.status == VisitStatus.OPEN, Visit.id != visit.id
        )
    )
    if open_visit is not None:
        earlier_visit = min(open_visit, visit, key=lambda each: each.check_in_at)
        earlier_visit.status = VisitStatus.ABANDONED
        session.flush()
    session.add(visit)
    return visit


def end_visit(session: Session, scope: Scope, visit_id: UUID, body: VisitUpdate) -> None:
    """Complete or abandon a visit. A check-out also completes an abandoned one, and is final."""
    lock_user_visits(session, scope)
    visit = get_own_visit(session, scope, visit_id)
    if visit.status is VisitStatus.COMPLETED:
        return
    visit.status = VisitStatus(body.status)
    if visit.status is VisitStatus.COMPLETED:
        now = get_current_time()
        # A wrong device clock is clamped, because rejecting the write would discard real work.
        visit.check_out_at = max(body.check_out_at or now, visit.check_in_at)
        advance_last_visit(session, visit.account_id, min(visit.check_in_at, now))
        schedule_account_insights(session, visit.account_id)
