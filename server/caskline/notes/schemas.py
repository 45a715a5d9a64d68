from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from caskline.core.clock import get_current_time
from caskline.core.pagination import PageQuery
from caskline.core.schemas import Instant, PatchSchema, RequestSchema, ResponseSchema
from caskline.notes.models import NoteSource

NoteText = Annotated[str, Field(min_length=1, max_length=10_000)]


class NoteCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    visit_id: UUID | None = None
    text: NoteText
    source: NoteSource = NoteSource.TYPED
    created_at: Instant = Field(default_factory=get_current_time, description="The capture time.")


class NoteUpdate(PatchSchema):
    text: NoteText | None = None
    source: NoteSource | None = None


class NoteRead(ResponseSchema):
    id: UUID
    account_id: UUID
    visit_id: UUID | None
    user_id: UUID
    text: str
    source: NoteSource
    created_at: datetime


class NoteQuery(PageQuery):
    account_id: UUID | None = None
    visit_id: UUID | None = None
