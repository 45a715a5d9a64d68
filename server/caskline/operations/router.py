from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from caskline.core.database import DatabaseSession
from caskline.core.schemas import ResponseSchema

router = APIRouter(tags=["operations"])


class HealthRead(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthRead:
    """Answer 503 while the database is unreachable."""
    session.execute(select(1))
    return HealthRead()


@router.get("/health/live", include_in_schema=False)
async def get_liveness() -> HealthRead:
    """Answer while the process runs. A database outage is no reason to restart it."""
    return HealthRead()
