"""Bulk loading with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlalchemy.orm import Session

from caskline.core.database import get_driver_connection


def copy_rows(session: Session, table_name: str, rows: Iterable[Sequence[object]]) -> int:
    """Append `rows`, each with every column of the table in order, and return their count."""
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table_name))
    with get_driver_connection(session).cursor() as cursor:
        with cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount
