from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.saved_filters import service
from caskline.saved_filters.schemas import SavedFilterCreate, SavedFilterRead

router = APIRouter(tags=["savedFilters"])


@router.get("/saved-filters")
def list_saved_filters(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[SavedFilterRead]:
    return service.list_saved_filters(session, scope, query)


@router.post("/saved-filters", status_code=201)
def create_saved_filter(
    body: SavedFilterCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> SavedFilterRead:
    filter_id = idempotency.create_once(lambda: service.create_saved_filter(session, scope, body))
    return SavedFilterRead.model_validate(service.get_saved_filter(session, scope, filter_id))


@router.delete("/saved-filters/{filter_id}", status_code=204)
def delete_saved_filter(
    filter_id: UUID, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.delete_saved_filter(session, scope, filter_id))
