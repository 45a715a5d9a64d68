from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import (
    ChangeTracked,
    JsonObject,
    OrgRecord,
    Timestamped,
    build_change_index,
)


class NotificationType(StrEnum):
    OBJECTIVE = "objective"
    VISIT = "visit"
    INSIGHT = "insight"
    SYSTEM = "system"
    DOCUMENT = "document"


class SubjectType(StrEnum):
    """The kind of record that a notification opens."""

    ACCOUNT = "account"
    VISIT = "visit"
    OBJECTIVE = "objective"
    SURVEY = "survey"
    DOCUMENT = "document"
    INSIGHT = "insight"
    IMPORT = "import"
    PHOTO = "photo"
    USER = "user"


class Notification(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at"),
        build_change_index("user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    # The app translates `code` with `params`; `title` and `body` are the English fallback.
    code: Mapped[str]
    params: Mapped[JsonObject] = mapped_column(default=dict)
    title: Mapped[str]
    body: Mapped[str]
    subject_type: Mapped[SubjectType | None]
    subject_id: Mapped[UUID | None]
    read: Mapped[bool] = mapped_column(default=False)
    deduplication_key: Mapped[str | None]
