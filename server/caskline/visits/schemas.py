from datetime import datetime
from typing import Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from caskline.core.pagination import PageQuery
from caskline.core.schemas import Instant, Latitude, Longitude, RequestSchema, ResponseSchema
from caskline.visits.models import VisitStatus


class VisitCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    check_in_at: Instant
    check_in_lat: Latitude | None = None
    check_in_lng: Longitude | None = None
    check_in_accuracy_m: float | None = Field(default=None, ge=0)

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.check_in_lat is None) != (self.check_in_lng is None):
            raise PydanticCustomError(
                "incomplete_position", "checkInLat and checkInLng must be sent together"
            )
        return self


class VisitUpdate(RequestSchema):
    status: Literal["completed", "abandoned"]
    check_out_at: Instant | None = Field(
        default=None, description="For a completed visit; the time of the request if omitted."
    )


class VisitRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID
    status: VisitStatus
    check_in_at: datetime
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_accuracy_m: float | None
    check_out_at: datetime | None
    distance_m: int | None
    flagged: bool


class VisitQuery(PageQuery):
    account_id: UUID | None = None
    user_id: UUID | None = None
    market_id: UUID | None = None
    status: VisitStatus | None = None
    flagged_only: bool = False
    since: Instant | None = None
    before: Instant | None = None
