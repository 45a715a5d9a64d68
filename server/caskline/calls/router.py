from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.calls import service
from caskline.calls.schemas import (
    FollowUpCreate,
    FollowUpRead,
    FollowUpUpdate,
    PhoneCallCreate,
    PhoneCallQuery,
    PhoneCallRead,
    PhoneCallUpdate,
)
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery

router = APIRouter(tags=["calls"])


@router.get("/phone-calls")
def list_phone_calls(
    query: Annotated[PhoneCallQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[PhoneCallRead]:
    return service.list_phone_calls(session, scope, query)


@router.get("/phone-calls/{call_id}")
def get_phone_call(call_id: UUID, session: DatabaseSession, scope: CurrentScope) -> PhoneCallRead:
    return PhoneCallRead.model_validate(service.get_phone_call(session, scope, call_id))


@router.post("/phone-calls", status_code=201)
def create_phone_call(
    body: PhoneCallCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> PhoneCallRead:
    call_id = idempotency.create_once(lambda: service.create_phone_call(session, scope, body))
    return PhoneCallRead.model_validate(service.get_phone_call(session, scope, call_id))


@router.patch("/phone-calls/{call_id}")
def update_phone_call(
    call_id: UUID,
    body: PhoneCallUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> PhoneCallRead:
    call = service.get_own_phone_call(session, scope, call_id)
    idempotency.apply_once(lambda: body.apply_to(call))
    return PhoneCallRead.model_validate(call)


@router.get("/follow-ups")
def list_follow_ups(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[FollowUpRead]:
    return service.list_follow_ups(session, scope, query)


@router.post("/follow-ups", status_code=201)
def create_follow_up(
    body: FollowUpCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> FollowUpRead:
    follow_up_id = idempotency.create_once(lambda: service.create_follow_up(session, scope, body))
    return FollowUpRead.model_validate(service.get_follow_up(session, scope, follow_up_id))


@router.patch("/follow-ups/{follow_up_id}")
def update_follow_up(
    follow_up_id: UUID,
    body: FollowUpUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> FollowUpRead:
    follow_up = service.get_follow_up(session, scope, follow_up_id)
    idempotency.apply_once(lambda: body.apply_to(follow_up))
    return FollowUpRead.model_validate(follow_up)
