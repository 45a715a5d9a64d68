from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import ChangeTracked, OrgRecord, build_change_index


class Category(StrEnum):
    BEER = "beer"
    WINE = "wine"
    SPIRITS = "spirits"
    RTD = "rtd"
    NON_ALC = "non_alc"


class Supplier(ChangeTracked, OrgRecord):
    __tablename__ = "suppliers"
    __table_args__ = (UniqueConstraint("org_id", "name"), build_change_index())

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    is_competitor: Mapped[bool] = mapped_column(default=False)


class Distributor(ChangeTracked, OrgRecord):
    __tablename__ = "distributors"
    __table_args__ = (UniqueConstraint("org_id", "name"), build_change_index())

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    # A compact id for packed sales rollups; not in the API.
    rollup_key: Mapped[int] = mapped_column(Identity())


class Product(ChangeTracked, OrgRecord):
    __tablename__ = "products"
    __table_args__ = (Index(None, "org_id", "item_code"), build_change_index())

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"), index=True)
    brand: Mapped[str]
    name: Mapped[str]
    category: Mapped[Category]
    size_ml: Mapped[int]
    units_per_case: Mapped[int] = mapped_column(default=12)
    item_code: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True, server_default="true")
    # A compact id for packed sales rollups; not in the API.
    rollup_key: Mapped[int] = mapped_column(Identity())
