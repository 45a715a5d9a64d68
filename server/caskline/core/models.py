"""The declarative base and the columns that most tables share."""

import enum
from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, Index, MetaData, Text, Uuid, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from caskline.core.clock import get_current_time

JsonObject = dict[str, Any]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class TransactionId(UserDefinedType[int]):
    """PostgreSQL's 64-bit transaction id, `xid8`."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "xid8"

    def bind_processor(self, dialect: Dialect) -> Callable[[int | None], str]:
        return str

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[[Any], int]:
        return int


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy's documented form)
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
        list[UUID]: ARRAY(Uuid),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
    }


class OrgRecord(Base):
    """A row with a UUID primary key that belongs to one org."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("orgs.id"), sort_order=-1)


class Timestamped:
    created_at: Mapped[datetime] = mapped_column(
        default=get_current_time, server_default=func.now()
    )


class ChangeTracked:
    """A table that the change feed can replicate.

    Its migration calls `enable_change_tracking`, whose trigger updates `change_xid`, records
    deletions and publishes `data.changed`, for ORM writes and bulk SQL alike.
    """

    change_xid: Mapped[int] = mapped_column(
        TransactionId, server_default=text("pg_current_xact_id()"), deferred=True
    )


def build_change_index(partition_column: str = "org_id") -> Index:
    """Return the index that the change feed pages a `ChangeTracked` table by.

    `partition_column` is "user_id" if only that user replicates the row, and otherwise "org_id".
    """
    return Index(None, partition_column, "change_xid", "id")
