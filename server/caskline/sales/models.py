import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, Integer, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base


class Depletion(Base):
    """One invoice line from a distributor to an account. Returns are negative.

    The table has no foreign keys: their per-row checks would dominate a bulk import, which
    resolves every id within the org before it writes.
    """

    __tablename__ = "depletions"
    __table_args__ = (
        PrimaryKeyConstraint("distributor_id", "line_key"),
        Index(None, "account_id", "date"),
        Index(None, "org_id", "date"),
        Index(None, "distributor_id", "date"),
    )

    org_id: Mapped[UUID]
    distributor_id: Mapped[UUID]
    # A 128-bit hash of the line id, or of the line's content and occurrence number.
    line_key: Mapped[UUID]
    account_id: Mapped[UUID]
    product_id: Mapped[UUID]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    date: Mapped[datetime.date]
    units: Mapped[int]
    # The `number` of every ImportJob that supplied this line.
    import_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")
