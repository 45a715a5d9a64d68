from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.saved_filters.models import SavedFilter
from caskline.saved_filters.schemas import SavedFilterCreate, SavedFilterRead


def get_saved_filter(session: Session, scope: Scope, filter_id: UUID) -> SavedFilter:
    return get_scoped_record(
        session, scope, SavedFilter, filter_id, SavedFilter.user_id == scope.user_id
    )


def list_saved_filters(session: Session, scope: Scope, query: PageQuery) -> Page[SavedFilterRead]:
    filters = select(SavedFilter).where(SavedFilter.user_id == scope.user_id)
    order_by = [SavedFilter.name, SavedFilter.id]
    return fetch_page(session, filters, query, SavedFilterRead, order_by=order_by)


def create_saved_filter(session: Session, scope: Scope, body: SavedFilterCreate) -> SavedFilter:
    saved_filter = SavedFilter(org_id=scope.org_id, user_id=scope.user_id, **body.model_dump())
    session.add(saved_filter)
    return saved_filter


def delete_saved_filter(session: Session, scope: Scope, filter_id: UUID) -> None:
    session.delete(get_saved_filter(session, scope, filter_id))
