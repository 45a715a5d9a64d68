from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, synonym

from caskline.core.models import Base, ChangeTracked, OrgRecord, Timestamped, build_change_index
from caskline.orgs.currencies import Currency


class Org(ChangeTracked, Timestamped, Base):
    __tablename__ = "orgs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = synonym("id")
    name: Mapped[str]
    currency: Mapped[Currency] = mapped_column(default=Currency.USD, server_default=Currency.USD)
    session_timeout_min: Mapped[int] = mapped_column(default=30)
    # 0 disables automatic suspension.
    suspend_after_days: Mapped[int] = mapped_column(default=90)
    min_supported_version: Mapped[str] = mapped_column(default="1.0.0")
    latest_version: Mapped[str] = mapped_column(default="1.0.0")
    visit_interval_days_a: Mapped[int] = mapped_column(default=14)
    visit_interval_days_b: Mapped[int] = mapped_column(default=30)
    visit_interval_days_c: Mapped[int] = mapped_column(default=60)


class Market(ChangeTracked, OrgRecord):
    __tablename__ = "markets"
    __table_args__ = (UniqueConstraint("org_id", "name"), build_change_index())

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    time_zone: Mapped[str]
    center_lat: Mapped[float]
    center_lng: Mapped[float]
