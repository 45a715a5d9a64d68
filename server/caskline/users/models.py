from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import ChangeTracked, OrgRecord, Timestamped, build_change_index
from caskline.core.scope import Role, Scope


class UserStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class User(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "users"
    __table_args__ = (build_change_index(),)

    # Stored in lower case. Unique across orgs, because sign-in names no org.
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    market_ids: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.INVITED)
    # The language of the user's e-mails.
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    password_hash: Mapped[str | None]
    last_active_at: Mapped[datetime | None]

    def build_scope(self) -> Scope:
        return Scope(self.org_id, self.id, self.role, self.is_admin, frozenset(self.market_ids))
