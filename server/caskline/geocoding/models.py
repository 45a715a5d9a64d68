"""Address points that the operator loads. They are public reference data, shared by all orgs."""

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import Base


class Street(Base):
    """A street within one city and postal code, either of which may be empty."""

    __tablename__ = "streets"
    __table_args__ = (
        UniqueConstraint("name", "city", "postal_code", "grid_cell"),
        Index(None, "lat", "lng"),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    name: Mapped[str]
    city: Mapped[str]
    postal_code: Mapped[str]
    # Tenths of a degree. Separates streets of the same name where a file has no locality.
    grid_cell: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class AddressPoint(Base):
    __tablename__ = "address_points"

    street_id: Mapped[int] = mapped_column(
        ForeignKey("streets.id", ondelete="CASCADE"), primary_key=True
    )
    house_number: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
