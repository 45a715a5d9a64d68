"""PostgreSQL constructs that several domains use."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session


def match_any_id(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter, so that `ids` can have any length."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def acquire_lock(session: Session, name: str) -> None:
    """Wait for the advisory lock `name`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_acquire_lock(session: Session, name: str) -> bool:
    """Like `acquire_lock`, but return False if another transaction holds the lock."""
    is_acquired = func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0))
    return bool(session.scalar(select(is_acquired)))
