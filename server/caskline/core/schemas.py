"""Base classes and field types of the API's request and response bodies."""

import math
import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

VERSION_PATTERN = r"^[0-9]{1,6}(\.[0-9]{1,6}){0,2}$"
MAX_NESTING_DEPTH = 32

# PostgreSQL stores neither NUL nor unpaired surrogates in text or jsonb.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def reject_unstorable_values(value: object, depth: int = 0) -> None:
    if depth > MAX_NESTING_DEPTH:
        raise PydanticCustomError("too_deep", "Value is nested too deeply")
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError("invalid_character", "Text contains NUL or a lone surrogate")
    if isinstance(value, float) and not math.isfinite(value):
        raise PydanticCustomError("finite_number", "Number must be finite")
    if isinstance(value, dict):
        value = [*value.keys(), *value.values()]
    if isinstance(value, list):
        for item in value:
            reject_unstorable_values(item, depth + 1)


class ResponseSchema(BaseModel):
    """A camelCase body that can be read from an ORM object."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    """A camelCase body or query. Strips whitespace; rejects NUL and non-finite numbers."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
    )

    @field_validator("*", mode="before")
    @classmethod
    def validate_storable(cls, value: object) -> object:
        reject_unstorable_values(value)
        return value


class PatchSchema(RequestSchema):
    """A partial update: declare each field as `T | None = None`.

    An omitted field is unchanged. An explicit null is accepted only for `nullable_fields`.
    """

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name not in cls.nullable_fields:
            raise PydanticCustomError("missing", "Field cannot be null")
        return value

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)

    def apply_to(self, record: object) -> None:
        for name, value in self.get_changes().items():
            setattr(record, name, value)


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
IdList = Annotated[list[UUID], Field(max_length=500), AfterValidator(remove_duplicates)]
# The bounds keep date arithmetic and time zone conversion from overflowing.
PlainDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
