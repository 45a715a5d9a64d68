from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import REAL, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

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
        build_change_index(),
    )

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    section: Mapped[ShelfSection]
    image_path: Mapped[str]
    status: Mapped[PhotoStatus]
    taken_at: Mapped[datetime]


class Detection(OrgRecord):
    """A run of adjacent facings of one brand."""

    __tablename__ = "detections"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("shelf_photos.id", ondelete="CASCADE"), index=True
    )
    # Null for an unmatched brand.
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    confidence: Mapped[float] = mapped_column(REAL)
    facings: Mapped[int] = mapped_column(SmallInteger)
    corrected: Mapped[bool] = mapped_column(default=False)
    brand: Mapped[str]
    # [x, y, width, height] as fractions of the photo; null for a typed count.
    box: Mapped[list[float] | None] = mapped_column(ARRAY(REAL))


class ProductReference(Timestamped, OrgRecord):
    """An image of a product that recognition matches against."""

    __tablename__ = "product_references"
    __table_args__ = (Index(None, "org_id", "product_id"),)

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    source: Mapped[ReferenceSource]
    image_path: Mapped[str]
    # Null until the worker has computed it.
    embedding: Mapped[bytes | None]
