"""Rollups: each account's history as packed records, which a report scans in one pass.

They hold no attribute of an account or a product, so editing either leaves them valid. They have
no foreign keys, so rebuilding one never waits for a transaction that edits its account.
"""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base


class RollupKind(StrEnum):
    SALES = "sales"
    SHELF = "shelf"
    VISITS = "visits"


class StaleRollup(Base):
    """Appended by a trigger whenever a source row of an account's rollup changes."""

    __tablename__ = "stale_rollups"
    __table_args__ = (Index(None, "org_id", "kind"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID]
    account_id: Mapped[UUID]
    kind: Mapped[RollupKind]


class Rollup(Base):
    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    org_id: Mapped[UUID] = mapped_column(index=True, sort_order=-1)


class SalesRollup(Rollup):
    __tablename__ = "sales_rollups"

    # SERIES_RECORD for each product and distributor, ordered by product.
    series: Mapped[bytes]
    # LINE_RECORD for each depletion, in the order of `series`.
    lines: Mapped[bytes]


class ShelfRollup(Rollup):
    __tablename__ = "shelf_rollups"

    # PHOTO_RECORD for each analysed photo, oldest first.
    photos: Mapped[bytes]
    # DETECTION_RECORD for each detection, in the order of `photos`.
    detections: Mapped[bytes]


class VisitRollup(Rollup):
    __tablename__ = "visit_rollups"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    # VISIT_DAY_RECORD for each day on which the user planned or made a visit to the account.
    days: Mapped[bytes]


class EmbedCode(Base):
    """The single-use code in a dashboard URL."""

    __tablename__ = "embed_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
