"""What one user may see. Every query, file, report, feed page and event is filtered by it."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from caskline.core.errors import ForbiddenError, NotFoundError
from caskline.core.models import OrgRecord

RecordT = TypeVar("RecordT", bound=OrgRecord)


class Role(StrEnum):
    FIELD = "field"
    INSIDE = "inside"
    EXECUTIVE = "executive"


@dataclass(frozen=True)
class Scope:
    org_id: UUID
    user_id: UUID
    role: Role
    is_admin: bool
    assigned_market_ids: frozenset[UUID]

    @property
    def is_manager(self) -> bool:
        """Executives and admins, who see every market of the org."""
        return self.is_admin or self.role is Role.EXECUTIVE

    def can_see_market(self, market_id: UUID) -> bool:
        """`market_id` must already be known to belong to the org."""
        return self.is_manager or market_id in self.assigned_market_ids

    def filter_market(
        self, market_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
    ) -> ColumnElement[bool]:
        """Match visible markets. Combine it with a filter on `org_id`."""
        return true() if self.is_manager else market_id.in_(sorted(self.assigned_market_ids))

    def filter_market_list(
        self, market_ids: InstrumentedAttribute[list[UUID]]
    ) -> ColumnElement[bool]:
        """Match rows whose `market_ids` is empty (every market) or holds a visible market."""
        if self.is_manager:
            return true()
        return or_(
            func.cardinality(market_ids) == 0, market_ids.overlap(sorted(self.assigned_market_ids))
        )

    def require_manager(self) -> None:
        if not self.is_manager:
            raise ForbiddenError("Requires the executive role or the admin flag")

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError("Requires the admin flag")


def get_scoped_record(
    session: Session,
    scope: Scope,
    model: type[RecordT],
    record_id: UUID,
    *conditions: ColumnElement[bool],
    for_update: bool = False,
) -> RecordT:
    """Return the org's record that matches `conditions`, or raise NotFoundError."""
    query = select(model).where(model.id == record_id, model.org_id == scope.org_id, *conditions)
    if for_update:
        query = query.with_for_update(of=model, key_share=True)
        query = query.execution_options(populate_existing=True)
    record = session.scalar(query)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} not found")
    return record


def require_scoped_ids(
    session: Session,
    scope: Scope,
    model: type[OrgRecord],
    record_ids: Collection[UUID],
    *conditions: ColumnElement[bool],
) -> None:
    """Raise NotFoundError unless every id is a record of the org that matches `conditions`."""
    if not record_ids:
        return
    found_ids = session.scalars(
        select(model.id).where(model.id.in_(record_ids), model.org_id == scope.org_id, *conditions)
    )
    if missing_ids := set(record_ids) - set(found_ids):
        raise NotFoundError(f"{model.__name__} {min(missing_ids)} not found")
