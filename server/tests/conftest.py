"""Shared fixtures. Each pytest worker has its own database, emptied after every test."""

import gc
import os
import secrets
from collections.abc import Iterator
from tempfile import TemporaryDirectory

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.auth.passwords import password_context
from caskline.core.database import get_engine
from caskline.core.jobs import celery_app
from caskline.core.models import Base
from caskline.core.scope import Role
from caskline.domains import import_models
from caskline.users.models import User
from caskline_dev.database import create_database_if_missing, drop_database, migrate_database
from caskline_dev.environment import DEFAULTS
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.jobs import JobQueue

import_models()

# Tombstones go last, because deleting from the other tables writes more of them.
TABLE_NAMES = [*(table.name for table in reversed(Base.metadata.sorted_tables)), "tombstones"]
DELETE_ALL_ROWS = ";".join(f"DELETE FROM {table_name}" for table_name in TABLE_NAMES)


def pytest_configure(config: pytest.Config) -> None:
    """Runs before collection, which reads the settings if a test module imports a Celery task."""
    media_directory = TemporaryDirectory(prefix="caskline-media-")
    config.add_cleanup(media_directory.cleanup)
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULTS["DATABASE_URL"]))
    database_url = server_url.set(database=f"caskline_test_{secrets.token_hex(6)}")
    os.environ.update(
        DEFAULTS,
        DATABASE_URL=database_url.render_as_string(hide_password=False),
        MEDIA_DIRECTORY=media_directory.name,
        REDIS_URL="memory://",
        S3_BUCKET="",
    )
    password_context.update(bcrypt_sha256__rounds=4)


def pytest_collection_finish() -> None:
    """Exempt the imported modules from garbage collection, which would rescan them all run long."""
    gc.freeze()


@pytest.fixture(scope="session")
def database() -> Iterator[None]:
    create_database_if_missing()
    try:
        migrate_database()
        yield
    finally:
        get_engine().dispose()
        drop_database()


@pytest.fixture
def session(database: None) -> Iterator[Session]:
    """Separate from the API's sessions: commit before a request, and refresh a record after it."""
    with Session(get_engine(), expire_on_commit=False) as test_session:
        yield test_session
    with get_engine().begin() as connection:
        connection.exec_driver_sql(DELETE_ALL_ROWS)


@pytest.fixture(autouse=True)
def jobs(monkeypatch: pytest.MonkeyPatch) -> JobQueue:
    queue = JobQueue()
    monkeypatch.setattr(celery_app, "send_task", queue.add)
    return queue


@pytest.fixture
def factory(session: Session) -> Factory:
    return Factory(session)


@pytest.fixture
def other_org_factory(session: Session) -> Factory:
    return Factory(session)


@pytest.fixture
def rep(factory: Factory) -> User:
    """A field rep in `factory.market`."""
    return factory.rep


@pytest.fixture
def executive(factory: Factory) -> User:
    return factory.create_user(role=Role.EXECUTIVE, market_ids=[])


@pytest.fixture
def admin(factory: Factory) -> User:
    return factory.create_user(role=Role.EXECUTIVE, is_admin=True, market_ids=[])


@pytest.fixture
def account(factory: Factory) -> Account:
    """An account in `factory.market`."""
    return factory.create_account()


@pytest.fixture
def anonymous_client(session: Session) -> TestClient:
    return create_client()


@pytest.fixture
def rep_client(rep: User) -> TestClient:
    return create_client(rep)


@pytest.fixture
def executive_client(executive: User) -> TestClient:
    return create_client(executive)


@pytest.fixture
def admin_client(admin: User) -> TestClient:
    return create_client(admin)
