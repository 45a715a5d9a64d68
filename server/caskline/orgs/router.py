from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency, OptionalScope
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.orgs import administration, service, time_zones
from caskline.orgs.schemas import (
    AppConfigRead,
    MarketCreate,
    MarketRead,
    MarketUpdate,
    OrgRead,
    OrgUpdate,
)

router = APIRouter(tags=["orgs"])


@router.get("/config")
def get_config(session: DatabaseSession, scope: OptionalScope) -> AppConfigRead:
    return service.get_app_config(session, scope)


@router.get("/markets")
def list_markets(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[MarketRead]:
    return service.list_markets(session, scope, query)


@router.post("/markets", status_code=201)
def create_market(
    body: MarketCreate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> MarketRead:
    market_id = idempotency.create_once(lambda: administration.create_market(session, scope, body))
    return MarketRead.model_validate(service.get_market(session, scope, market_id))


@router.patch("/markets/{market_id}")
def update_market(
    market_id: UUID,
    body: MarketUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> MarketRead:
    idempotency.apply_once(lambda: administration.update_market(session, scope, market_id, body))
    return MarketRead.model_validate(service.get_market(session, scope, market_id))


@router.patch("/org")
def update_org(
    body: OrgUpdate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> OrgRead:
    idempotency.apply_once(lambda: administration.update_org(session, scope, body))
    return OrgRead.model_validate(service.get_org(session, scope.org_id))


@router.get("/time-zones")
def list_time_zones(_scope: AdminScope) -> list[str]:
    return time_zones.list_regional_time_zones()
