from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import (
    ChangeTracked,
    JsonObject,
    OrgRecord,
    Timestamped,
    build_change_index,
)


class SavedFilterKind(StrEnum):
    ACCOUNTS = "accounts"
    DASHBOARD = "dashboard"


class SavedFilter(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "saved_filters"
    __table_args__ = (build_change_index("user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[SavedFilterKind]
    name: Mapped[str]
    criteria: Mapped[JsonObject]
