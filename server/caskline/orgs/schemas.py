from uuid import UUID

from caskline.core.schemas import ResponseSchema


class OrgRead(ResponseSchema):
    id: UUID
    name: str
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
