from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.clock import get_current_time
from caskline.core.models import Base, JsonObject, OrgRecord, Timestamped
from caskline.imports.fields import ImportKind


class ImportStatus(StrEnum):
    READING = "reading"
    DRAFT = "draft"
    PREVIEWING = "previewing"
    PREVIEWED = "previewed"
    IMPORTING = "importing"
    DONE = "done"
    UNDOING = "undoing"
    UNDONE = "undone"
    FAILED = "failed"


WORKER_STATUSES = (
    ImportStatus.READING,
    ImportStatus.PREVIEWING,
    ImportStatus.IMPORTING,
    ImportStatus.UNDOING,
)
"""The statuses in which a worker owns the job."""

UNSTARTED_STATUSES = (ImportStatus.DRAFT, ImportStatus.PREVIEWED, ImportStatus.FAILED)


class ImportJob(Timestamped, OrgRecord):
    """Each JSON column holds the schema of the same name in `schemas.py`."""

    __tablename__ = "import_jobs"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    # A compact id for Depletion.import_numbers.
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus]
    file_name: Mapped[str]
    file_path: Mapped[str]
    sheet_name: Mapped[str | None]
    layout_key: Mapped[str | None]
    profile: Mapped[JsonObject | None]
    settings: Mapped[JsonObject | None]
    summary: Mapped[JsonObject | None]
    undo_summary: Mapped[JsonObject | None]
    problem: Mapped[JsonObject | None]
    # For each column, the row count of its most frequent values.
    value_counts: Mapped[list[JsonObject] | None] = mapped_column(deferred=True)
    progress: Mapped[float] = mapped_column(default=0, server_default="0")
    attempt_count: Mapped[int] = mapped_column(default=0, server_default="0")
    queued_at: Mapped[datetime] = mapped_column(default=get_current_time, server_default=func.now())
    finished_at: Mapped[datetime | None]

    @property
    def report_path(self) -> str:
        return f"{self.file_path}.issues.csv"


class ImportChange(Base):
    """What an import did to one account, contact, product or supplier, for its undo."""

    __tablename__ = "import_changes"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    org_id: Mapped[UUID]
    table_name: Mapped[str]
    # The changed fields; both are empty for a record that only matched. Null if it was created.
    before: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))
    after: Mapped[JsonObject]


class DistributorCode(Base):
    """A distributor's own code for a record, learned from its sales files."""

    __abstract__ = True

    distributor_id: Mapped[UUID] = mapped_column(
        ForeignKey("distributors.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(index=True)
    record_id: Mapped[UUID]


class AccountCode(DistributorCode):
    __tablename__ = "account_codes"

    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )


class ProductCode(DistributorCode):
    __tablename__ = "product_codes"

    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
