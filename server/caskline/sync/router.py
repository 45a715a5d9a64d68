from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope
from caskline.core.database import DatabaseSession
from caskline.sync import service
from caskline.sync.schemas import ChangesPage, ChangesQuery

router = APIRouter(tags=["sync"])


@router.get("/sync/changes")
def list_changes(
    query: Annotated[ChangesQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> ChangesPage:
    """Return the changes since `cursor`, or everything without one. Records can repeat."""
    return service.list_changes(session, scope, query)
