"""Creates, drops and migrates the database at DATABASE_URL."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow

from caskline.core.database import CONNECT_TIMEOUT_SECONDS, get_database_url
from caskline_dev.environment import REPOSITORY_DIRECTORY


def connect_to_server() -> psycopg.Connection[TupleRow]:
    url = get_database_url().set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing() -> None:
    name = str(get_database_url().database)
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(str(get_database_url().database))
    with connect_to_server() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def get_alembic_config() -> Config:
    return Config(REPOSITORY_DIRECTORY / "server" / "alembic.ini")


def migrate_database() -> None:
    command.upgrade(get_alembic_config(), "head")
