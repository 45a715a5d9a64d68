"""Listens for events on one PostgreSQL connection and routes them to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from caskline.core.database import CONNECT_TIMEOUT_SECONDS, get_database_url
from caskline.core.events import EVENT_CHANNEL, Event, EventType
from caskline.core.scope import Scope

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15
MAX_PENDING_EVENTS = 1000

PendingEvent = tuple[EventType, UUID | None]


class Subscription:
    """One socket's undelivered events. Identical events merge while they wait."""

    def __init__(self, scope: Scope) -> None:
        self.scope = scope
        self._pending_events: dict[PendingEvent, None] = {}
        self._has_events = asyncio.Event()

    def offer(self, event: Event) -> None:
        if event.user_id not in (None, self.scope.user_id):
            return
        if event.market_id is not None and not self.scope.can_see_market(event.market_id):
            return
        # A client that has stopped reading loses only record ids, so memory stays bounded.
        record_id = event.record_id if len(self._pending_events) < MAX_PENDING_EVENTS else None
        self._pending_events[event.type, record_id] = None
        self._has_events.set()

    async def take_events(self) -> list[PendingEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events = list(self._pending_events)
        self._pending_events.clear()
        return events


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_org: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self.has_connected = asyncio.Event()

    @contextmanager
    def subscribe(self, scope: Scope) -> Iterator[Subscription]:
        subscription = Subscription(scope)
        self._subscriptions_by_org[scope.org_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions_by_org[scope.org_id].remove(subscription)

    def dispatch(self, event: Event) -> None:
        for subscription in self._subscriptions_by_org.get(event.org_id, ()):
            subscription.offer(event)

    async def listen(self) -> None:
        """Run until cancelled, reconnecting whenever the database connection drops."""
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("The event listener lost its connection: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        url = get_database_url().set(drivername="postgresql").render_as_string(hide_password=False)
        async with await psycopg.AsyncConnection.connect(
            url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            application_name="caskline-events",
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.has_connected.set()
            # Events sent while disconnected are lost, so every socket resynchronises.
            for org_id in self._subscriptions_by_org:
                self.dispatch(Event(type=EventType.ACCESS_CHANGED, org_id=org_id))
                self.dispatch(Event(type=EventType.DATA_CHANGED, org_id=org_id))
            while True:
                async for notification in connection.notifies(timeout=PING_INTERVAL_SECONDS):
                    self._dispatch_payload(notification.payload)
                await connection.execute("SELECT 1")

    def _dispatch_payload(self, payload: str) -> None:
        try:
            self.dispatch(Event.model_validate_json(payload))
        except ValidationError:
            logger.exception("Ignored a malformed event")
