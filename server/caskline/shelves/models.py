from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import REAL, ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from caskline.accounts.models import AccountRecord
from caskline.core.models import ChangeTracked, OrgRecord, Timestamped, build_change_index


class ShelfSection(StrEnum):
    SPIRITS = "spirits"
    WINE = "wine"
    BEER = "beer"
    COOLER = "cooler"
    DISPLAY = "display"
    BACK_BAR = "back_bar"


class PhotoStatus(StrEnum):
    UPLOADING = "uploading"
    ANALYSING = "analysing"
    DONE = "done"
    FAILED = "failed"


class ReferenceSource(StrEnum):
    PACK_SHOT = "pack_shot"
    CONFIRMED_CROP = "confirmed_crop"


class ShelfPhoto(ChangeTracked, Timestamped, AccountRecord):
    __tablename__ = "shelf_photos"
    __table_args__ = (
        Index(None, "account_id", "taken_at"),
        Index(None, "org_id", "taken_at"),
        Index(None, "queued_at", postgresql_where=text("status = 'analysing'")),
        build_change_index(),
    )

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    section: Mapped[ShelfSection]
    image_path: Mapped[str]
    width: Mapped[int] = mapped_column(server_default="0")
    height: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[PhotoStatus]
    taken_at: Mapped[datetime]
    # When the analysis job was last sent, and how often a worker has started it.
    queued_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(SmallInteger, default=0, server_default="0")

    detections: Mapped[list["Detection"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by="Detection.id"
    )


class Detection(OrgRecord):
    """A run of adjacent facings of one brand.

    A run that a rep removed stays with zero facings, so that re-analysis does not restore it.
    """

    __tablename__ = "detections"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("shelf_photos.id", ondelete="CASCADE"), index=True
    )
    # Null for an unmatched brand.
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    confidence: Mapped[float] = mapped_column(REAL)
    facings: Mapped[int] = mapped_column(SmallInteger)
    corrected: Mapped[bool] = mapped_column(default=False)
    # A rep named the run or agreed with its name, which makes its crops references.
    is_confirmed: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Empty for an unknown brand.
    brand: Mapped[str]
    # [x, y, width, height] as fractions of the photo; null for a typed count.
    box: Mapped[list[float] | None] = mapped_column(ARRAY(REAL))
    facing_boxes: Mapped[list[list[float]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    # Runs of one photo with the same number appear to be the same product.
    look_alike_group: Mapped[int | None] = mapped_column(SmallInteger)


class ProductReference(Timestamped, OrgRecord):
    """An image of a product that recognition matches against."""

    __tablename__ = "product_references"
    __table_args__ = (Index(None, "org_id", "product_id"),)

    # Null for a brand outside the catalogue, which `brand` then names (empty when unknown).
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    brand: Mapped[str] = mapped_column(default="", server_default="")
    source: Mapped[ReferenceSource]
    detection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("detections.id", ondelete="SET NULL"), index=True
    )
    image_path: Mapped[str]
    # A float16 vector and the version of the model that computed it; null until the worker runs.
    embedding: Mapped[bytes | None] = mapped_column(deferred=True)
    embedding_version: Mapped[str | None]
