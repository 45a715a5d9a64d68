from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.visits import service
from caskline.visits.schemas import VisitCreate, VisitQuery, VisitRead, VisitUpdate

router = APIRouter(tags=["visits"])


@router.get("/visits")
def list_visits(
    query: Annotated[VisitQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[VisitRead]:
    return service.list_visits(session, scope, query)


@router.get("/visits/{visit_id}")
def get_visit(visit_id: UUID, session: DatabaseSession, scope: CurrentScope) -> VisitRead:
    return VisitRead.model_validate(service.get_visit(session, scope, visit_id))


@router.post("/visits", status_code=201)
def create_visit(
    body: VisitCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> VisitRead:
    visit_id = idempotency.create_once(lambda: service.start_visit(session, scope, body))
    return get_visit(visit_id, session, scope)


@router.patch("/visits/{visit_id}")
def update_visit(
    visit_id: UUID,
    body: VisitUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> VisitRead:
    idempotency.apply_once(lambda: service.end_visit(session, scope, visit_id, body))
    return get_visit(visit_id, session, scope)
