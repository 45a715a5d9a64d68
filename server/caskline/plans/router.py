from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.core.schemas import PlainDate
from caskline.plans import service
from caskline.plans.schemas import (
    DayNoteRead,
    DayNoteUpdate,
    DayOrderUpdate,
    PlannedVisitCreate,
    PlannedVisitRead,
    PlannedVisitUpdate,
    PlanQuery,
)

router = APIRouter(tags=["plans"])


@router.get("/planned-visits")
def list_planned_visits(
    query: Annotated[PlanQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[PlannedVisitRead]:
    return service.list_planned_visits(session, scope, query)


@router.get("/day-notes")
def list_day_notes(
    query: Annotated[PlanQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[DayNoteRead]:
    return service.list_day_notes(session, scope, query)


@router.post("/plan/{date}/stops", status_code=204)
def add_stop(
    date: PlainDate,
    body: PlannedVisitCreate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.add_stop(session, scope, date, body))


@router.patch("/plan/{date}/stops/{account_id}", status_code=204)
def update_stop(
    date: PlainDate,
    account_id: UUID,
    body: PlannedVisitUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.update_stop(session, scope, date, account_id, body))


@router.delete("/plan/{date}/stops/{account_id}", status_code=204)
def remove_stop(
    date: PlainDate,
    account_id: UUID,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.remove_stop(session, scope, date, account_id))


@router.put("/plan/{date}/order", status_code=204)
def reorder_day(
    date: PlainDate,
    body: DayOrderUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.reorder_day(session, scope, date, body.account_ids))


@router.put("/plan/{date}/note", status_code=204)
def save_day_note(
    date: PlainDate,
    body: DayNoteUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.save_day_note(session, scope, date, body))
