import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from caskline.core.pagination import PageQuery
from caskline.core.schemas import IdList, PatchSchema, PlainDate, RequestSchema, ResponseSchema

PlanNote = Annotated[str, Field(max_length=1000)]


class PlannedVisitCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    note: PlanNote | None = None


class PlannedVisitUpdate(PatchSchema):
    nullable_fields = frozenset({"note"})

    date: PlainDate | None = Field(default=None, description="Moves the stop to that day's end.")
    note: PlanNote | None = None


class PlannedVisitRead(ResponseSchema):
    id: UUID
    user_id: UUID
    account_id: UUID
    date: datetime.date
    order: int
    note: str | None


class DayOrderUpdate(RequestSchema):
    account_ids: IdList = Field(
        description="Accounts without a stop are ignored; unlisted stops follow the listed ones."
    )


class DayNoteUpdate(RequestSchema):
    id: UUID = Field(default_factory=uuid4, description="Used if the day has no note yet.")
    text: PlanNote = Field(description="An empty text deletes the note.")


class DayNoteRead(ResponseSchema):
    id: UUID
    user_id: UUID
    date: datetime.date
    text: str


class PlanQuery(PageQuery):
    start_date: PlainDate
    end_date: PlainDate = Field(description="Inclusive.")
