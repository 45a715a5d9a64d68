from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, EmailStr, Field, model_validator
from pydantic_core import PydanticCustomError

from caskline.accounts.models import Channel, LocationPrecision, Tier
from caskline.core.pagination import PageQuery
from caskline.core.schemas import (
    IdList,
    Latitude,
    Longitude,
    PatchSchema,
    RequestSchema,
    ResponseSchema,
)

MIN_PHONE_DIGITS = 7
MAX_PHONE_DIGITS = 15


def validate_digit_count(phone: str) -> str:
    if not MIN_PHONE_DIGITS <= sum(character.isdigit() for character in phone) <= MAX_PHONE_DIGITS:
        raise PydanticCustomError("invalid_phone", "Phone number must have 7 to 15 digits")
    return phone


AccountName = Annotated[str, Field(min_length=2, max_length=120)]
Address = Annotated[str, Field(min_length=1, max_length=300)]
ExternalCode = Annotated[str, Field(min_length=1, max_length=100)]
ContactName = Annotated[str, Field(min_length=1, max_length=120)]
ContactTitle = Annotated[str, Field(max_length=120)]
Phone = Annotated[
    str, Field(max_length=40, pattern=r"^\+?[0-9 ().-]+$"), AfterValidator(validate_digit_count)
]


class OptionalPosition(RequestSchema):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise PydanticCustomError("incomplete_position", "lat and lng must be sent together")
        return self


class AccountCreate(OptionalPosition):
    """Without `lat` and `lng`, the address is geocoded."""

    id: UUID = Field(default_factory=uuid4)
    name: AccountName
    channel: Channel
    tier: Tier
    address: Address
    market_id: UUID
    distributor_ids: IdList = Field(default_factory=list)
    owner_user_id: UUID | None = Field(default=None, description="If omitted, the creating rep.")
    external_id: ExternalCode | None = None
    license_number: ExternalCode | None = None


class AccountUpdate(OptionalPosition, PatchSchema):
    """A new `address` without coordinates, or null coordinates, geocodes the account again."""

    nullable_fields = frozenset({"lat", "lng", "owner_user_id", "external_id", "license_number"})

    name: AccountName | None = None
    channel: Channel | None = None
    tier: Tier | None = None
    address: Address | None = None
    market_id: UUID | None = None
    distributor_ids: IdList | None = None
    owner_user_id: UUID | None = None
    external_id: ExternalCode | None = None
    license_number: ExternalCode | None = None
    archived: bool | None = None


class AccountRead(ResponseSchema):
    id: UUID
    name: str
    channel: Channel
    tier: Tier
    address: str
    lat: float
    lng: float
    location_precision: LocationPrecision
    market_id: UUID
    distributor_ids: list[UUID]
    supplier_ids: list[UUID]
    owner_user_id: UUID | None
    last_visit_at: datetime | None
    archived: bool
    external_id: str | None
    license_number: str | None


class AccountSort(StrEnum):
    NAME = "name"
    DISTANCE = "distance"
    LAST_VISIT = "last_visit"


class AccountFilter(RequestSchema):
    """A list parameter matches any of its values; different parameters must all match."""

    search: str = Field(default="", max_length=200)
    market_id: IdList = Field(default_factory=list)
    distributor_id: IdList = Field(default_factory=list)
    supplier_id: IdList = Field(default_factory=list)
    owner_user_id: IdList = Field(default_factory=list)
    channel: list[Channel] = Field(default_factory=list)
    tier: list[Tier] = Field(default_factory=list)
    not_visited_days: int | None = Field(default=None, ge=1, le=3650)
    archived: bool = False


class AccountQuery(AccountFilter, OptionalPosition, PageQuery):
    sort: AccountSort = AccountSort.NAME


class ContactCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    name: ContactName
    title: ContactTitle = ""
    phone: Phone | None = None
    email: EmailStr | None = None


class ContactUpdate(PatchSchema):
    nullable_fields = frozenset({"phone", "email"})

    name: ContactName | None = None
    title: ContactTitle | None = None
    phone: Phone | None = None
    email: EmailStr | None = None


class ContactRead(ResponseSchema):
    id: UUID
    account_id: UUID
    name: str
    title: str
    phone: str | None
    email: str | None


class ContactQuery(PageQuery):
    account_id: UUID | None = None
