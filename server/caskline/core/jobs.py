"""The Celery application, and enqueueing that waits for the transaction to commit."""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task, signals
from celery.schedules import crontab
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from caskline.core.logs import JsonFormatter, current_request_id
from caskline.core.settings import get_settings

logger = logging.getLogger(__name__)

PENDING_JOBS_KEY = "pending_jobs"
REQUEST_ID_HEADER = "request_id"
# Without timeouts, a Redis that has stopped answering would block each request that enqueues.
REDIS_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}

beat_schedule: dict[str, dict[str, object]] = {}


def build_celery_config() -> dict[str, object]:
    broker_url = get_settings().broker_url
    return {
        "beat_schedule": beat_schedule,
        "broker_url": broker_url,
        "broker_transport_options": REDIS_TRANSPORT_OPTIONS
        if broker_url.startswith("redis")
        else {},
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_acks_late": True,
        "task_ignore_result": True,
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "worker_prefetch_multiplier": 1,
        "timezone": "UTC",
    }


celery_app = Celery("caskline")
celery_app.add_defaults(build_celery_config)


def schedule_task(task_name: str, schedule: timedelta | crontab) -> None:
    """Make Celery beat send the task periodically. Call it at the top level of a `tasks.py`."""
    beat_schedule[task_name] = {"task": task_name, "schedule": schedule}


def enqueue_job(session: Session, task_name: str, *arguments: UUID | str | int | None) -> None:
    """Send the task after `session` commits. A UUID argument reaches the task as a string.

    Tasks are addressed by name so that the API process never imports a worker's libraries.
    """
    session.connection()  # Begins the transaction whose end sends or discards the job.
    values = [str(value) if isinstance(value, UUID) else value for value in arguments]
    session.info.setdefault(PENDING_JOBS_KEY, []).append((task_name, values))


@event.listens_for(Session, "after_commit")
def send_pending_jobs(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for task_name, arguments in session.info.pop(PENDING_JOBS_KEY, []):
        try:
            celery_app.send_task(task_name, args=arguments)
        except BrokerError:
            # The write is committed, so the request succeeds; a periodic sweep enqueues again.
            logger.exception("Could not enqueue task %s", task_name)


@event.listens_for(Session, "after_transaction_end")
def discard_pending_jobs(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_JOBS_KEY, None)


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, object], **_details: object) -> None:
    headers[REQUEST_ID_HEADER] = current_request_id.get()


@signals.task_prerun.connect
def restore_request_id(task: "Task[Any, Any]", **_details: object) -> None:
    """Give a task's log lines the id of the request that enqueued it."""
    current_request_id.set(task.request.get(REQUEST_ID_HEADER))


@signals.after_setup_logger.connect
@signals.after_setup_task_logger.connect
def apply_log_format(logger: logging.Logger, **_details: object) -> None:
    if get_settings().log_format == "json":
        for handler in logger.handlers:
            handler.setFormatter(JsonFormatter())
