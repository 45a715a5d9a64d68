from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, Timestamped, build_change_index


class CallOutcome(StrEnum):
    CONNECTED = "connected"
    ORDER_PLACED = "order_placed"
    VOICEMAIL = "voicemail"
    NO_ANSWER = "no_answer"


class PhoneCall(ChangeTracked, AccountRecord):
    __tablename__ = "phone_calls"
    __table_args__ = (
        Index(None, "account_id", "called_at"),
        Index(None, "org_id", "called_at"),
        build_change_index(),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    outcome: Mapped[CallOutcome]
    called_at: Mapped[datetime]
    duration_seconds: Mapped[int | None]
    note: Mapped[str | None]


class FollowUp(ChangeTracked, Timestamped, AccountRecord):
    __tablename__ = "follow_ups"
    __table_args__ = (Index(None, "account_id"), build_change_index("user_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_date: Mapped[date]
    text: Mapped[str] = mapped_column(default="")
    completed_at: Mapped[datetime | None]
