from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.notifications import service
from caskline.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    NotificationSelection,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    query: Annotated[NotificationQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[NotificationRead]:
    return service.list_notifications(session, scope, query)


@router.post("/notifications/read", status_code=204)
def mark_notifications_read(
    body: NotificationSelection,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(lambda: service.mark_read(session, scope, body.ids))
