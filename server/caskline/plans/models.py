import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, OrgRecord, build_change_index


class PlannedVisit(ChangeTracked, AccountRecord):
    __tablename__ = "planned_visits"
    __table_args__ = (
        UniqueConstraint("user_id", "date", "account_id"),
        Index(None, "account_id"),
        Index(None, "org_id", "date"),
        build_change_index("user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[datetime.date]
    order: Mapped[int]
    note: Mapped[str | None]


class DayNote(ChangeTracked, OrgRecord):
    __tablename__ = "day_notes"
    __table_args__ = (UniqueConstraint("user_id", "date"), build_change_index("user_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[datetime.date]
    text: Mapped[str]
