from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import JsonObject, Timestamped


class InsightStatus(StrEnum):
    NEW = "new"
    DISMISSED = "dismissed"
    DONE = "done"


class Insight(Timestamped, AccountRecord):
    __tablename__ = "insights"
    __table_args__ = (Index(None, "account_id"), Index(None, "org_id", "status", "score"))

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The app translates `code` with `params`; `action` and `reason` are the English fallback.
    code: Mapped[str]
    params: Mapped[JsonObject] = mapped_column(default=dict)
    action: Mapped[str]
    reason: Mapped[str]
    score: Mapped[float]
    status: Mapped[InsightStatus] = mapped_column(default=InsightStatus.NEW)
