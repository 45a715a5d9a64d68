from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base, ChangeTracked, Timestamped, build_change_index


class Tombstone(ChangeTracked, Timestamped, Base):
    """Written by trigger when a tracked row is deleted or leaves a market."""

    __tablename__ = "tombstones"
    __table_args__ = (build_change_index(),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID]
    table_name: Mapped[str]
    record_id: Mapped[UUID]
    # Who could have replicated the row; null does not restrict.
    market_id: Mapped[UUID | None]
    user_id: Mapped[UUID | None]
