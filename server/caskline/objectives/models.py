from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, OrgRecord, Timestamped, build_change_index


class EvidenceType(StrEnum):
    PHOTO = "photo"
    YES_NO = "yes_no"
    NUMBER = "number"


class ExecutionStatus(StrEnum):
    DONE = "done"
    FAILED = "failed"


class Objective(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "objectives"
    __table_args__ = (build_change_index(),)

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    # Empty means every market.
    market_ids: Mapped[list[UUID]] = mapped_column(default=list)
    evidence: Mapped[EvidenceType]
    target: Mapped[float | None]
    start_date: Mapped[date]
    # Inclusive, in the market's time zone.
    end_date: Mapped[date]
    # An execution captured before this instant is exempt from the edited dates, markets and target.
    edited_at: Mapped[datetime | None]

    def applies_to_market(self, market_id: UUID) -> bool:
        return not self.market_ids or market_id in self.market_ids


class ObjectiveExecution(ChangeTracked, AccountRecord):
    __tablename__ = "objective_executions"
    __table_args__ = (
        CheckConstraint("num_nonnulls(visit_id, call_id) = 1", name="visit_or_call"),
        Index(None, "objective_id", "account_id", "executed_at", "id", "status"),
        Index(None, "account_id"),
        Index(None, "org_id", "executed_at"),
        build_change_index(),
    )

    objective_id: Mapped[UUID] = mapped_column(ForeignKey("objectives.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"), index=True)
    call_id: Mapped[UUID | None] = mapped_column(ForeignKey("phone_calls.id"), index=True)
    status: Mapped[ExecutionStatus]
    # "yes" or "no", or a decimal number, by the objective's evidence type.
    value: Mapped[str | None]
    # An EvidencePhoto id.
    photo_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    executed_at: Mapped[datetime]
