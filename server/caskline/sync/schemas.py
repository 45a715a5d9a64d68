from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from pydantic import Field, create_model
from pydantic.alias_generators import to_camel

from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.sync.registry import COLLECTIONS

# Built from the registry, so that a new collection reaches the app's generated types by itself.
if TYPE_CHECKING:
    CollectionName = str
    ChangedRecords = ResponseSchema
else:
    CollectionName = StrEnum("CollectionName", {name: to_camel(name) for name in COLLECTIONS})
    ChangedRecords = create_model(
        "ChangedRecords",
        __base__=ResponseSchema,
        **{
            name: (list[collection.schema], Field(default_factory=list))
            for name, collection in COLLECTIONS.items()
        },
    )

RowsByTable = dict[str, list[Any]]


class ChangesQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=1000, ge=1, le=5000)


class Deletion(ResponseSchema):
    collection: CollectionName
    id: UUID


class ChangesPage(ResponseSchema):
    records: ChangedRecords
    deletions: list[Deletion]
    next_cursor: str
    has_more: bool
    reset: bool = Field(description="Rebuild the replica, starting from this page.")
    remaining_count: int | None = Field(
        description="On the first page of a full sync, the number of records on later pages."
    )
