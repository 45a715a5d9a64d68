import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, Integer, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base


class LineKeySource(StrEnum):
    """What a line's key is a hash of. The last two include the content's occurrence number."""

    LINE_ID = "line_id"
    INVOICE_AND_CONTENT = "invoice"
    CONTENT = "content"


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
    line_key: Mapped[UUID]
    key_source: Mapped[LineKeySource] = mapped_column(server_default=LineKeySource.CONTENT)
    account_id: Mapped[UUID]
    product_id: Mapped[UUID]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    date: Mapped[datetime.date]
    units: Mapped[int]
    # The `number` of every ImportJob that supplied this line.
    import_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")
