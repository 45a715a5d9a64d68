"""Realtime events. PostgreSQL delivers them to every API process when the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.orm import Session

EVENT_CHANNEL = "caskline_events"


class EventType(StrEnum):
    DATA_CHANGED = "data.changed"
    NOTIFICATION_CREATED = "notification.created"
    INSIGHT_UPDATED = "insight.updated"
    PHOTO_STATUS = "photo.status"
    # Internal: makes the user's WebSockets check their session and scope again.
    ACCESS_CHANGED = "access.changed"


class Event(BaseModel):
    type: EventType
    org_id: UUID
    market_id: UUID | None = None
    user_id: UUID | None = None
    record_id: UUID | None = None


def publish_event(
    session: Session,
    event_type: EventType,
    org_id: UUID,
    *,
    market_id: UUID | None = None,
    user_id: UUID | None = None,
    record_id: UUID | None = None,
) -> None:
    """Send an event to the org, narrowed to those who see `market_id` and to `user_id`.

    PostgreSQL merges identical events of one transaction. Writes to `ChangeTracked` tables
    publish `data.changed` by trigger and need no call.
    """
    event = Event(
        type=event_type, org_id=org_id, market_id=market_id, user_id=user_id, record_id=record_id
    )
    publish_events(session, [event])


def publish_events(session: Session, events: Iterable[Event]) -> None:
    """Send `events` with one statement."""
    payloads = literal([event.model_dump_json() for event in events], ARRAY(Text))
    session.execute(select(func.pg_notify(EVENT_CHANNEL, func.unnest(payloads))))
