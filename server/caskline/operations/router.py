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
