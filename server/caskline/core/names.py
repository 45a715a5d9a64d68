"""The names of records that an org defines, such as markets and suppliers."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import exists, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from caskline.core.errors import ConflictError

RecordName = Annotated[str, Field(min_length=1, max_length=120)]


def require_unused_name(
    session: Session,
    column: InstrumentedAttribute[str],
    org_id: UUID,
    name: str | None,
    record_id: UUID | None = None,
) -> None:
    """Raise ConflictError if a record other than `record_id` has `name`, in any letter case."""
    if name is None:
        return
    model = column.class_
    is_used = exists().where(
        model.org_id == org_id, func.lower(column) == func.lower(name), model.id != record_id
    )
    if session.scalar(select(is_used)):
        raise ConflictError(
            f"A {model.__name__.lower()} named {name!r} exists",
            code="duplicate_name",
            fields={"name": "duplicate_name"},
        )
