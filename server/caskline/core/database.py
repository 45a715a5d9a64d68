"""The engine, and the one transaction that each request, job or command runs in."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, cast

import psycopg
from fastapi import Depends
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session

from caskline.core.settings import DatabaseSettings, load_settings

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
SESSION_SETTINGS = {
    "timezone": "UTC",
    # Compiling a query, or starting parallel workers, takes longer than most queries run.
    "jit": "off",
    "max_parallel_workers_per_gather": 0,
    # The default assumes spinning disks.
    "random_page_cost": 1.1,
    # The default spills a hash of 50,000 accounts to a temporary file.
    "work_mem": "32MB",
    # Exports read their cursors to the end, so a plan that only starts quickly is no use.
    "cursor_tuple_fraction": 1,
}


def get_database_url() -> URL:
    url = make_url(load_settings(DatabaseSettings).database_url)
    return url.set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        get_database_url(),
        pool_size=POOL_SIZE,
        max_overflow=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    )


@cache
def get_autocommit_engine() -> Engine:
    return get_engine().execution_options(isolation_level="AUTOCOMMIT")


def open_read_session() -> Session:
    """Return a session for plain SELECTs, which saves the round trips of BEGIN and COMMIT."""
    return Session(get_autocommit_engine())


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def get_driver_connection(session: Session) -> psycopg.Connection:
    """Return the psycopg connection of the session's transaction, for `COPY`."""
    return cast(psycopg.Connection, session.connection().connection.driver_connection)


async def hold_connection_slot() -> AsyncIterator[None]:
    yield


# Makes excess requests wait on the event loop; waiting for the connection pool inside worker
# threads would exhaust the thread pool.
CONNECTION_SLOT = Depends(hold_connection_slot, scope="function", max_concurrency=POOL_SIZE)


def provide_session(_slot: Annotated[None, CONNECTION_SLOT]) -> Iterator[Session]:
    with begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
