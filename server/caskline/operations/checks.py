"""Checks of the services that a deployment depends on. Each raises if its service is unusable."""

import asyncio
from collections.abc import Callable
from uuid import uuid4

from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app
from caskline.core.mail import check_mail_server
from caskline.core.storage import get_storage
from caskline.orgs.service import list_org_ids

WORKER_PING_TIMEOUT_SECONDS = 5


def check_database() -> None:
    with begin_transaction() as session:
        list_org_ids(session)


def check_broker() -> None:
    with celery_app.connection_for_write() as connection:
        connection.ensure_connection(max_retries=1, interval_start=0)


def check_worker() -> None:
    if not celery_app.control.ping(timeout=WORKER_PING_TIMEOUT_SECONDS, limit=1):
        raise TimeoutError(f"no worker answered within {WORKER_PING_TIMEOUT_SECONDS} seconds")


def check_media_storage() -> None:
    storage, key = get_storage(), f"checks/{uuid4()}"
    storage.save(key, b"check")
    storage.read(key)
    storage.delete(key)


SERVICE_CHECKS: dict[str, Callable[[], None]] = {
    "database": check_database,
    "broker": check_broker,
    "worker": check_worker,
    "media": check_media_storage,
    "smtp": lambda: asyncio.run(check_mail_server()),
}
