"""A user's week plan.

A stop is addressed by its date and account, so that two devices which add the same stop offline
go on to edit the same row.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account, get_account
from caskline.core.errors import ConflictError, NotFoundError
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope
from caskline.plans.models import DayNote, PlannedVisit
from caskline.plans.schemas import (
    DayNoteRead,
    DayNoteUpdate,
    PlannedVisitCreate,
    PlannedVisitRead,
    PlannedVisitUpdate,
    PlanQuery,
)
from caskline.users.service import get_user

MAX_STOPS_PER_DAY = 20


def filter_own_stops(scope: Scope) -> ColumnElement[bool]:
    return and_(PlannedVisit.user_id == scope.user_id, filter_by_account(scope, PlannedVisit))


def list_planned_visits(session: Session, scope: Scope, query: PlanQuery) -> Page[PlannedVisitRead]:
    stops = select(PlannedVisit).where(
        filter_own_stops(scope), PlannedVisit.date.between(query.start_date, query.end_date)
    )
    order_by = [PlannedVisit.date, PlannedVisit.order, PlannedVisit.id]
    return fetch_page(session, stops, query, PlannedVisitRead, order_by=order_by)


def list_day_notes(session: Session, scope: Scope, query: PlanQuery) -> Page[DayNoteRead]:
    notes = select(DayNote).where(
        DayNote.user_id == scope.user_id, DayNote.date.between(query.start_date, query.end_date)
    )
    return fetch_page(session, notes, query, DayNoteRead, order_by=[DayNote.date])


def lock_plan(session: Session, scope: Scope) -> None:
    """Serialize the user's plan writes, so that the daily cap holds under concurrency."""
    get_user(session, scope, scope.user_id, for_update=True)


def load_day(session: Session, scope: Scope, day: date) -> dict[UUID, PlannedVisit]:
    """Lock the plan and return the stops of `day` by account id, in visiting order."""
    lock_plan(session, scope)
    stops = session.scalars(
        select(PlannedVisit)
        .where(filter_own_stops(scope), PlannedVisit.date == day)
        .order_by(PlannedVisit.order, PlannedVisit.id)
    )
    return {stop.account_id: stop for stop in stops}


def get_next_order(stops: dict[UUID, PlannedVisit]) -> int:
    """Return the order of a stop appended to `stops`, or raise ConflictError if the day is full."""
    if len(stops) >= MAX_STOPS_PER_DAY:
        raise ConflictError(f"A day holds at most {MAX_STOPS_PER_DAY} stops", code="day_full")
    return max((stop.order for stop in stops.values()), default=-1) + 1


def merge_notes(*notes: str | None) -> str | None:
    return "\n".join(dict.fromkeys(filter(None, notes))) or None


def add_stop(session: Session, scope: Scope, day: date, body: PlannedVisitCreate) -> None:
    get_account(session, scope, body.account_id)
    stops = load_day(session, scope, day)
    if existing_stop := stops.get(body.account_id):
        existing_stop.note = merge_notes(existing_stop.note, body.note)
        return
    session.add(
        PlannedVisit(
            org_id=scope.org_id,
            user_id=scope.user_id,
            date=day,
            order=get_next_order(stops),
            **body.model_dump(),
        )
    )


def update_stop(
    session: Session, scope: Scope, day: date, account_id: UUID, body: PlannedVisitUpdate
) -> None:
    stop = load_day(session, scope, day).get(account_id)
    if stop is None:
        raise NotFoundError(f"No stop at account {account_id} on {day}")
    if "note" in body.model_fields_set:
        stop.note = body.note
    if body.date is not None and body.date != day:
        move_stop(session, scope, stop, body.date)


def move_stop(session: Session, scope: Scope, stop: PlannedVisit, target_day: date) -> None:
    """Append `stop` to `target_day`, or merge it into that day's stop at the same account."""
    target_stops = load_day(session, scope, target_day)
    if existing_stop := target_stops.get(stop.account_id):
        existing_stop.note = merge_notes(existing_stop.note, stop.note)
        session.delete(stop)
    else:
        stop.order = get_next_order(target_stops)
        stop.date = target_day


def remove_stop(session: Session, scope: Scope, day: date, account_id: UUID) -> None:
    get_account(session, scope, account_id)
    if stop := load_day(session, scope, day).get(account_id):
        session.delete(stop)


def reorder_day(session: Session, scope: Scope, day: date, account_ids: list[UUID]) -> None:
    stops = load_day(session, scope, day)
    listed_stops = [stops.pop(account_id) for account_id in account_ids if account_id in stops]
    for order, stop in enumerate([*listed_stops, *stops.values()]):
        stop.order = order


def save_day_note(session: Session, scope: Scope, day: date, body: DayNoteUpdate) -> None:
    lock_plan(session, scope)
    note = session.scalar(
        select(DayNote).where(DayNote.user_id == scope.user_id, DayNote.date == day)
    )
    if note and body.text:
        note.text = body.text
    elif note:
        session.delete(note)
    elif body.text:
        session.add(
            DayNote(org_id=scope.org_id, user_id=scope.user_id, date=day, **body.model_dump())
        )
