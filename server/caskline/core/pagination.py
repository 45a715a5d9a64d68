"""Keyset paging: a cursor holds the sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.orm import Bundle, Session

from caskline.core.errors import InvalidInputError
from caskline.core.schemas import RequestSchema, ResponseSchema, reject_unstorable_values

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

SchemaT = TypeVar("SchemaT", bound=ResponseSchema)


class PageQuery(RequestSchema):
    """Subclass it to add filters, and declare it as `Annotated[MyQuery, Query()]`."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseSchema, Generic[SchemaT]):
    items: list[SchemaT]
    next_cursor: str | None


class DictBundle(Bundle[dict[str, Any]]):
    """Loads its columns as one dict, which is cheaper to build and validate than an ORM object."""

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], dict[str, Any]]:
        getters = dict(zip(labels, procs, strict=True))
        return lambda row: {label: get_value(row) for label, get_value in getters.items()}


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        reject_unstorable_values(values)
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidInputError("cursor is malformed", code="invalid_cursor") from error


def fetch_page(
    session: Session,
    query: Select[Any],
    page_query: PageQuery,
    schema: type[SchemaT],
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> Page[SchemaT]:
    """Return one page of `query`, which selects one entity or bundle, as instances of `schema`.

    The `order_by` expressions must be non-null, and the last one unique.
    """
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(order_by)]
    if page_query.cursor:
        values = decode_cursor(page_query.cursor, [key.type.python_type for key in keys])
        bounds = [literal(value, key.type) for key, value in zip(keys, values, strict=True)]
        position, boundary = tuple_(*order_by), tuple_(*bounds)
        query = query.where(position < boundary if descending else position > boundary)
    query = query.add_columns(*keys).order_by(*(key.desc() if descending else key for key in keys))
    rows = session.execute(query.limit(page_query.limit + 1)).all()
    page_rows = rows[: page_query.limit]
    return Page(
        items=[schema.model_validate(row[0]) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][1:]) if len(rows) > len(page_rows) else None,
    )
