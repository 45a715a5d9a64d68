"""Runs migrations against DATABASE_URL."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine
from sqlalchemy.dialects.postgresql.base import PGDialect

from caskline.core.database import get_database_url
from caskline.core.models import Base, TransactionId
from caskline.domains import import_models


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    if kind == "type" and isinstance(item, TransactionId):
        autogen_context.imports.add("from caskline.core.models import TransactionId")
        return "TransactionId()"
    return False


import_models()
# Lets `alembic check` reflect xid8 columns.
PGDialect.ischema_names["xid8"] = TransactionId

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
