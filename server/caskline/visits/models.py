from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, build_change_index

FLAG_DISTANCE_M = 300


class VisitStatus(StrEnum):
    OPEN = "open"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class Visit(ChangeTracked, AccountRecord):
    __tablename__ = "visits"
    __table_args__ = (
        Index("uq_visits_open", "user_id", unique=True, postgresql_where=text("status = 'open'")),
        Index(None, "account_id", "check_in_at"),
        Index(None, "user_id", "check_in_at"),
        Index(None, "org_id", "check_in_at"),
        build_change_index(),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[VisitStatus]
    check_in_at: Mapped[datetime]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]
    check_out_at: Mapped[datetime | None]
    # From the account at check-in; null without a location fix.
    distance_m: Mapped[int | None]

    @property
    def flagged(self) -> bool:
        return self.distance_m is not None and self.distance_m > FLAG_DISTANCE_M
