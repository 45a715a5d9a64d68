from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from caskline.core.models import ChangeTracked, OrgRecord, Timestamped, build_change_index


class Channel(StrEnum):
    ON_PREMISE = "on_premise"
    OFF_PREMISE = "off_premise"


class Tier(StrEnum):
    A = "A"
    B = "B"
    C = "C"


class LocationPrecision(StrEnum):
    """Where an account's coordinates came from, most precise first."""

    EXACT = "exact"
    ADDRESS = "address"
    POSTAL_CODE = "postal_code"
    CITY = "city"
    MARKET = "market"


def build_search_index() -> Index:
    return Index(
        None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}
    )


class Account(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "accounts"
    __table_args__ = (
        UniqueConstraint("org_id", "duplicate_key"),
        Index(None, "org_id", "sort_name", "id"),
        Index(None, "org_id", "external_id"),
        # Counts of active accounts read only this index, and exclusions only the next.
        Index(
            None,
            "org_id",
            "market_id",
            "owner_user_id",
            "id",
            postgresql_where=text("NOT archived"),
        ),
        Index(None, "id", postgresql_where=text("archived")),
        build_search_index(),
        build_change_index(),
    )

    name: Mapped[str]
    channel: Mapped[Channel]
    tier: Mapped[Tier]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    location_precision: Mapped[LocationPrecision]
    market_id: Mapped[UUID] = mapped_column(ForeignKey("markets.id"), index=True)
    distributor_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    # Suppliers with depletions or facings here in the last 12 months; see refresh_supplier_ids.
    supplier_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_visit_at: Mapped[datetime | None]
    archived: Mapped[bool] = mapped_column(default=False, server_default="false")
    external_id: Mapped[str | None]
    license_number: Mapped[str | None]

    # The SQL function normalize_text removes case, accents and repeated whitespace.
    sort_name: Mapped[str] = mapped_column(
        Computed("normalize_text(name)", persisted=True), deferred=True
    )
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_text(name || ' ' || address)", persisted=True), deferred=True
    )
    duplicate_key: Mapped[UUID] = mapped_column(
        Computed("build_account_key(name, address)", persisted=True), deferred=True
    )


class AccountRecord(OrgRecord):
    """A row that belongs to an account and is visible wherever the account is."""

    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))


class Contact(ChangeTracked, AccountRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        Index(None, "account_id"),
        Index(None, "org_id", "name", "id"),
        build_search_index(),
        build_change_index(),
    )

    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="", server_default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]

    search_text: Mapped[str] = mapped_column(
        Computed(
            "normalize_text(name) || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')",
            persisted=True,
        ),
        deferred=True,
    )
