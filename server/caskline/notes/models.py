from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, Timestamped, build_change_index


class NoteSource(StrEnum):
    TYPED = "typed"
    VOICE = "voice"


class Note(ChangeTracked, Timestamped, AccountRecord):
    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "account_id", "created_at"),
        Index(None, "org_id", "created_at"),
        build_change_index(),
    )

    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    source: Mapped[NoteSource] = mapped_column(default=NoteSource.TYPED)
