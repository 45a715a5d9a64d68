from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.saved_filters.models import SavedFilterKind

# The app defines the fields of each kind, and validates them again when it applies a filter.
Criteria = dict[str, str | int | bool | list[str] | None]


class SavedFilterCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    kind: SavedFilterKind
    name: Annotated[str, Field(min_length=1, max_length=60)]
    criteria: Annotated[Criteria, Field(max_length=50)]


class SavedFilterRead(ResponseSchema):
    id: UUID
    kind: SavedFilterKind
    name: str
    criteria: Criteria
