"""Applies a write at most once per user and `Idempotency-Key`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy import ForeignKey, Index, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from caskline.core.clock import get_current_time
from caskline.core.errors import InvalidInputError
from caskline.core.models import Base, Timestamped
from caskline.core.scope import Scope

KEY_RETENTION = timedelta(days=365)


class IdempotencyKey(Timestamped, Base):
    __tablename__ = "idempotency_keys"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    request_line: Mapped[str]
    record_id: Mapped[UUID | None]


class Identified(Protocol):
    @property
    def id(self) -> UUID: ...


@dataclass(frozen=True)
class IdempotentRequest:
    """The key is stored in the write's transaction, so a failed write does not consume it."""

    session: Session
    scope: Scope
    key: str | None
    request_line: str

    def apply_once(self, write: Callable[[], object]) -> None:
        """Call `write` unless this request is a replay."""
        if self._claim_key() is None:
            write()
            self.session.flush()

    def create_once(self, create: Callable[[], Identified]) -> UUID:
        """Return the id of the record that `create` made, now or in the original request."""
        original = self._claim_key()
        if original is not None:
            assert original.record_id is not None, "create_once stores record_id with the key"
            return original.record_id
        record = create()
        self.session.flush()
        if self.key is not None:
            self.session.execute(
                update(IdempotencyKey)
                .where(IdempotencyKey.user_id == self.scope.user_id, IdempotencyKey.key == self.key)
                .values(record_id=record.id)
            )
        return record.id

    def _claim_key(self) -> IdempotencyKey | None:
        """Store the key, or return the original request's row if this one is a replay."""
        if self.key is None:
            return None
        # The insert blocks until a concurrent transaction with the same key has ended.
        inserted_key = self.session.scalar(
            insert(IdempotencyKey)
            .values(
                user_id=self.scope.user_id,
                key=self.key,
                org_id=self.scope.org_id,
                request_line=self.request_line,
            )
            .on_conflict_do_nothing()
            .returning(IdempotencyKey.key)
        )
        if inserted_key is not None:
            return None
        original = self.session.get_one(IdempotencyKey, (self.scope.user_id, self.key))
        if original.request_line != self.request_line:
            raise InvalidInputError(
                f"Idempotency-Key was already used for {original.request_line}",
                code="idempotency_key_reused",
            )
        return original


def delete_expired_keys(session: Session, org_id: UUID) -> None:
    session.execute(
        delete(IdempotencyKey).where(
            IdempotencyKey.org_id == org_id,
            IdempotencyKey.created_at < get_current_time() - KEY_RETENTION,
        )
    )
