from datetime import datetime
from uuid import UUID

from pydantic import Field

from caskline.core.pagination import PageQuery
from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.insights.facts import Facts
from caskline.insights.models import InsightCode, InsightStatus


class InsightRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID | None
    code: InsightCode
    params: Facts
    action: str
    reason: str
    score: float
    status: InsightStatus
    created_at: datetime
    resolved_at: datetime | None


class InsightUpdate(RequestSchema):
    status: InsightStatus


class InsightFilter(RequestSchema):
    status: InsightStatus = InsightStatus.NEW
    account_id: UUID | None = None
    market_id: UUID | None = None
    owner_user_id: UUID | None = None


class InsightQuery(InsightFilter, PageQuery):
    code: InsightCode | None = None


class InsightCount(ResponseSchema):
    code: InsightCode
    count: int = Field(ge=1)


class InsightCounts(ResponseSchema):
    items: list[InsightCount]
