"""Keeps each requested link in PostgreSQL until it is e-mailed, so that no outage loses it."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from caskline.auth.models import LinkRequest
from caskline.core.clock import get_current_time
from caskline.core.jobs import enqueue_job

SEND_LINK_TASK = "auth.send_link"
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
REQUEST_LIFETIME = timedelta(days=1)


def request_link(session: Session, email: str) -> None:
    session.add(LinkRequest(email=email, retry_at=get_current_time() + FIRST_RETRY_DELAY))
    enqueue_job(session, SEND_LINK_TASK, email)


def take_requests(session: Session, email: str) -> bool:
    """Delete the requests for `email` that no other worker holds. Return whether any existed."""
    unlocked_ids = (
        select(LinkRequest.id).where(LinkRequest.email == email).with_for_update(skip_locked=True)
    )
    deletion = delete(LinkRequest).where(LinkRequest.id.in_(unlocked_ids))
    return bool(session.scalars(deletion.returning(LinkRequest.id)).all())


def retry_due_requests(session: Session) -> None:
    """Enqueue each due request again. The delay doubles up to MAX_RETRY_DELAY."""
    now = get_current_time()
    due_requests = select(LinkRequest).where(LinkRequest.retry_at <= now)
    for request in session.scalars(due_requests.with_for_update(skip_locked=True)):
        age = now - request.created_at
        if age >= REQUEST_LIFETIME:
            session.delete(request)
        else:
            request.retry_at = now + min(age, MAX_RETRY_DELAY)
            enqueue_job(session, SEND_LINK_TASK, request.email)
