"""How a domain declares a collection of the change feed, in its `feed.py`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, true
from sqlalchemy.sql.base import ExecutableOption

from caskline.core.schemas import ResponseSchema
from caskline.core.scope import Scope


@dataclass(frozen=True)
class Collection:
    """A replicated table. The feed names it after the table, in camelCase."""

    # A ChangeTracked model with `id` and `org_id`.
    model: type[Any]
    schema: type[ResponseSchema]
    # Which of the org's rows the user replicates. The feed adds the filter on `org_id`.
    filter_rows: Callable[[Scope], ColumnElement[bool]] = lambda _scope: true()
    # For example `[selectinload(Parent.children)]`, when `schema` reads a relationship.
    load_options: Sequence[ExecutableOption] = ()

    @property
    def table_name(self) -> str:
        return str(self.model.__tablename__)
