from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import JsonObject, Timestamped

MAX_INSIGHTS_PER_ACCOUNT = 5


class InsightCode(StrEnum):
    LAPSE_RISK = "lapse_risk"
    REORDER_LATE = "reorder_late"
    NEW_PLACEMENT = "new_placement"
    LOST_PLACEMENT = "lost_placement"
    SHELF_SHARE_FALLING = "shelf_share_falling"
    VISIT_OVERDUE = "visit_overdue"
    OBJECTIVE_ENDING = "objective_ending"


class InsightStatus(StrEnum):
    NEW = "new"
    DISMISSED = "dismissed"
    DONE = "done"


class Insight(Timestamped, AccountRecord):
    """A next best action. Dismissed and done rows are kept, which stops them from coming back."""

    __tablename__ = "insights"
    __table_args__ = (
        UniqueConstraint("account_id", "code", "fingerprint"),
        Index(None, "org_id", "status", "score"),
        Index(None, "org_id", "status", "account_id", "code"),
        Index(None, "org_id", "resolved_at", postgresql_where=text("resolved_at IS NOT NULL")),
    )

    # The account's owner when the insight was last generated.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The app translates `code` with `params`; `action` and `reason` are the English fallback.
    code: Mapped[InsightCode]
    params: Mapped[JsonObject] = mapped_column(default=dict)
    action: Mapped[str]
    reason: Mapped[str]
    score: Mapped[float]
    # Identifies the facts behind the insight, such as a product and the date of its last order.
    fingerprint: Mapped[str] = mapped_column(server_default="")
    status: Mapped[InsightStatus] = mapped_column(default=InsightStatus.NEW)
    resolved_at: Mapped[datetime | None]
    resolved_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
