from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from caskline.accounts.models import AccountRecord
from caskline.core.models import Timestamped


class EvidencePhoto(Timestamped, AccountRecord):
    """A photo taken for an objective or a survey answer."""

    __tablename__ = "evidence_photos"
    __table_args__ = (Index(None, "account_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    image_path: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
