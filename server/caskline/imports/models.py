from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import JsonObject, OrgRecord, Timestamped
from caskline.imports.fields import ImportKind


class ImportStatus(StrEnum):
    UPLOADED = "uploaded"
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    UNDONE = "undone"


class ImportJob(Timestamped, OrgRecord):
    __tablename__ = "import_jobs"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    # A compact id for Depletion.import_numbers.
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus]
    file_name: Mapped[str]
    file_path: Mapped[str]
    mapping: Mapped[JsonObject] = mapped_column(default=dict)
    result: Mapped[JsonObject] = mapped_column(default=dict)
    finished_at: Mapped[datetime | None]
