"""Bulk loading with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence

from psycopg import Connection, sql
from sqlalchemy.orm import Session


def copy_rows(session: Session, table_name: str, rows: Iterable[Sequence[object]]) -> int:
    """Append `rows`, each with every column of the table in order, and return their count."""
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, Connection)
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table_name))
    with connection.cursor() as cursor:
        with cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount
