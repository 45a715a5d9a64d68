from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.insights import service
from caskline.insights.schemas import (
    InsightCounts,
    InsightFilter,
    InsightQuery,
    InsightRead,
    InsightUpdate,
)

router = APIRouter(tags=["insights"])


@router.get("/insights")
def list_insights(
    query: Annotated[InsightQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[InsightRead]:
    """Sort open insights by score, and dismissed or done ones from the most recent."""
    return service.list_insights(session, scope, query)


@router.get("/insights/counts")
def count_insights(
    filters: Annotated[InsightFilter, Query()], session: DatabaseSession, scope: CurrentScope
) -> InsightCounts:
    return InsightCounts(items=service.count_insights(session, scope, filters))


@router.patch("/insights/{insight_id}")
def update_insight(
    insight_id: UUID, body: InsightUpdate, session: DatabaseSession, scope: CurrentScope
) -> InsightRead:
    """Mark an insight done or dismissed, or reopen it."""
    insight = service.set_insight_status(session, scope, insight_id, body.status)
    return InsightRead.model_validate(insight)
