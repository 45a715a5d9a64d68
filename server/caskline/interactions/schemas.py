from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from caskline.core.pagination import PageQuery
from caskline.core.schemas import RequestSchema, ResponseSchema


class InteractionRecordCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    visit_id: UUID | None = None
    call_id: UUID | None = None

    @model_validator(mode="after")
    def require_visit_or_call(self) -> Self:
        if (self.visit_id is None) == (self.call_id is None):
            raise PydanticCustomError("visit_or_call", "Send exactly one of visitId and callId")
        return self


class InteractionRecordRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID
    visit_id: UUID | None
    call_id: UUID | None


class InteractionRecordQuery(PageQuery):
    account_id: UUID | None = None
    visit_id: UUID | None = None
    call_id: UUID | None = None
