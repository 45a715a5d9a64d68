from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, OrgRecord, Timestamped, build_change_index


class DocumentKind(StrEnum):
    PITCHBOOK = "pitchbook"
    SELL_SHEET = "sell_sheet"
    OTHER = "other"


class Document(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "documents"
    __table_args__ = (build_change_index(),)

    title: Mapped[str]
    kind: Mapped[DocumentKind]
    file_path: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int] = mapped_column(default=1)
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    # Empty means every market.
    market_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # An archived document is hidden, and its presentation logs remain.
    archived: Mapped[bool] = mapped_column(default=False)


class PresentationLog(ChangeTracked, AccountRecord):
    __tablename__ = "presentation_logs"
    __table_args__ = (
        Index(None, "account_id"),
        Index(None, "org_id", "presented_at"),
        build_change_index(),
    )

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seconds: Mapped[int]
    presented_at: Mapped[datetime]
