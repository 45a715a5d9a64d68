from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from caskline.core.names import RecordName
from caskline.core.schemas import (
    VERSION_PATTERN,
    Latitude,
    Longitude,
    PatchSchema,
    RequestSchema,
    ResponseSchema,
)
from caskline.orgs.currencies import Currency
from caskline.orgs.time_zones import validate_time_zone

Version = Annotated[str, Field(pattern=VERSION_PATTERN)]
VisitInterval = Annotated[int, Field(ge=1, le=365)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class OrgRead(ResponseSchema):
    id: UUID
    name: str
    currency: Currency
    session_timeout_min: int
    suspend_after_days: int
    min_supported_version: str
    latest_version: str
    visit_interval_days_a: int
    visit_interval_days_b: int
    visit_interval_days_c: int


class MarketRead(ResponseSchema):
    id: UUID
    name: str
    active: bool
    time_zone: str
    center_lat: float
    center_lng: float


class AppConfigRead(ResponseSchema):
    min_supported_version: str
    latest_version: str
    ios_store_url: str | None
    android_store_url: str | None


class OrgUpdate(PatchSchema):
    name: RecordName | None = None
    currency: Currency | None = Field(default=None, description="Converts no amount.")
    session_timeout_min: int | None = Field(default=None, ge=5, le=480)
    suspend_after_days: int | None = Field(default=None, ge=0, le=3650, description="0 is off.")
    min_supported_version: Version | None = None
    latest_version: Version | None = None
    visit_interval_days_a: VisitInterval | None = None
    visit_interval_days_b: VisitInterval | None = None
    visit_interval_days_c: VisitInterval | None = None


class MarketCreate(RequestSchema):
    name: RecordName
    time_zone: TimeZoneName
    center_lat: Latitude
    center_lng: Longitude


class MarketUpdate(PatchSchema):
    name: RecordName | None = None
    active: bool | None = None
    time_zone: TimeZoneName | None = None
    center_lat: Latitude | None = None
    center_lng: Longitude | None = None
