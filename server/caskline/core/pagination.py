"""Keyset paging: a cursor holds the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    literal,
    tuple_,
)
from sqlalchemy.orm import Session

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


class PagedStatement:
    """A statement with a sort order. The `order_by` values must be non-null, the last one unique.

    Building a statement can take longer than running it, so a busy route reuses an instance.
    """

    def __init__(
        self,
        query: Select[*tuple[Any, ...]],
        order_by: Sequence[SQLColumnExpression[Any]],
        descending: bool = False,
    ) -> None:
        self._keys: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(order_by)
        ]
        self._descending = descending
        self._statement = (
            query.add_columns(*self._keys)
            .order_by(*(key.desc() if descending else key for key in self._keys))
            .limit(bindparam("row_limit", type_=Integer))
        )

    def fetch_rows(
        self, session: Session, page_query: PageQuery, **parameters: object
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return one page of rows, which end with the sort keys, and the next page's cursor."""
        statement = self._statement
        if page_query.cursor:
            statement = statement.where(self._filter_after(page_query.cursor))
        rows = session.execute(statement, {"row_limit": page_query.limit + 1, **parameters}).all()
        if len(rows) <= page_query.limit:
            return rows, None
        return rows[:-1], encode_cursor(rows[-2][-len(self._keys) :])

    def _filter_after(self, cursor: str) -> ColumnElement[bool]:
        values = decode_cursor(cursor, [key.type.python_type for key in self._keys])
        bounds = [literal(value, key.type) for key, value in zip(self._keys, values, strict=True)]
        position, boundary = tuple_(*(key.element for key in self._keys)), tuple_(*bounds)
        return position < boundary if self._descending else position > boundary


def fetch_page(
    session: Session,
    query: Select[Any],
    page_query: PageQuery,
    schema: type[SchemaT],
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> Page[SchemaT]:
    """Return one page of `query`, which selects one entity or bundle, as instances of `schema`."""
    rows, next_cursor = PagedStatement(query, order_by, descending).fetch_rows(session, page_query)
    return Page(items=[schema.model_validate(row[0]) for row in rows], next_cursor=next_cursor)
