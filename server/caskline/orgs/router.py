from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, OptionalScope
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.orgs import service
from caskline.orgs.schemas import AppConfigRead, MarketRead

router = APIRouter(tags=["orgs"])


@router.get("/config")
def get_config(session: DatabaseSession, scope: OptionalScope) -> AppConfigRead:
    return service.get_app_config(session, scope)


@router.get("/markets")
def list_markets(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[MarketRead]:
    return service.list_markets(session, scope, query)
