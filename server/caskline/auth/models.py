from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base, OrgRecord, Timestamped


class ClientType(StrEnum):
    PHONE = "phone"
    WEB = "web"


class AuthSession(Timestamped, OrgRecord):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    client: Mapped[ClientType]
    last_input_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    # One more than the generation of the token that was exchanged for this one.
    generation: Mapped[int]


class LinkPurpose(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class LinkToken(Base):
    """The single-use token of an e-mailed link."""

    __tablename__ = "link_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[LinkPurpose]
    expires_at: Mapped[datetime]


class LinkRequest(Timestamped, Base):
    """A link that has yet to be e-mailed. The address need not belong to a user."""

    __tablename__ = "link_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    retry_at: Mapped[datetime]


class RateLimitWindow(Base):
    """Attempts counted before sign-in, when no org is known."""

    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
