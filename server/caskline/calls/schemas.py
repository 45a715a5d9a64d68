from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from caskline.calls.models import CallOutcome
from caskline.core.clock import get_current_time
from caskline.core.pagination import PageQuery
from caskline.core.schemas import Instant, PatchSchema, PlainDate, RequestSchema, ResponseSchema

CallNote = Annotated[str, Field(max_length=10_000)]
CallDuration = Annotated[int, Field(ge=0, le=24 * 60 * 60)]
FollowUpText = Annotated[str, Field(max_length=500)]


class PhoneCallCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    contact_id: UUID | None = Field(
        default=None, description="Stored as null if the account no longer has this contact."
    )
    outcome: CallOutcome
    called_at: Instant = Field(default_factory=get_current_time, description="The capture time.")
    duration_seconds: CallDuration | None = None
    note: CallNote | None = None


class PhoneCallUpdate(PatchSchema):
    nullable_fields = frozenset({"duration_seconds", "note"})

    outcome: CallOutcome | None = None
    duration_seconds: CallDuration | None = None
    note: CallNote | None = None


class PhoneCallRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID
    contact_id: UUID | None
    outcome: CallOutcome
    called_at: datetime
    duration_seconds: int | None
    note: str | None


class PhoneCallQuery(PageQuery):
    account_id: UUID | None = None


class FollowUpCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    due_date: PlainDate
    text: FollowUpText = ""


class FollowUpUpdate(PatchSchema):
    nullable_fields = frozenset({"completed_at"})

    due_date: PlainDate | None = None
    text: FollowUpText | None = None
    completed_at: Instant | None = None


class FollowUpRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID
    due_date: date
    text: str
    completed_at: datetime | None
