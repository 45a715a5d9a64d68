"""Sockets connect to a separate uvicorn process, while writes go through this process's API."""

import json
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from typing import Any

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import Session
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from caskline.auth.suspension import suspend_user
from caskline.core.events import EventType, publish_event
from caskline.notifications.models import NotificationType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.users.models import User
from tests.support.clients import build_bearer_header, sign_in
from tests.support.factory import Factory
from tests.support.network import run_api_process

TIMEOUT_SECONDS = 30
LISTENER_FILTER = "datname = current_database() AND application_name = 'caskline-events'"

OpenSocket = Callable[[User], ClientConnection]


@pytest.fixture(scope="module")
def events_url(database: None) -> Iterator[str]:
    with run_api_process() as address:
        yield f"ws://{address}/events"


@contextmanager
def connect_with_token(events_url: str, access_token: str) -> Iterator[ClientConnection]:
    with connect(events_url, open_timeout=TIMEOUT_SECONDS, proxy=None) as connection:
        connection.send(json.dumps({"accessToken": access_token}))
        yield connection


def receive_event(connection: ClientConnection) -> Any:
    return json.loads(connection.recv(TIMEOUT_SECONDS))


def receive_close_code(connection: ClientConnection) -> int | None:
    try:
        while True:
            receive_event(connection)
    except ConnectionClosed:
        return connection.close_code


def drain_events(connection: ClientConnection, factory: Factory) -> list[Any]:
    """Return the events up to a marker published now. PostgreSQL delivers in commit order."""
    publish_event(factory.session, EventType.PHOTO_STATUS, factory.org.id)
    factory.session.commit()
    return list(iter(lambda: receive_event(connection), {"type": "photo.status"}))


@pytest.fixture
def open_socket(events_url: str, factory: Factory) -> Iterator[OpenSocket]:
    with ExitStack() as stack:

        def open_ready_socket(user: User) -> ClientConnection:
            connection = stack.enter_context(
                connect_with_token(events_url, sign_in(user).access_token)
            )
            assert receive_event(connection) == {"type": "ready"}
            drain_events(connection, factory)
            return connection

        yield open_ready_socket


def test_write_to_one_api_process_reaches_a_socket_on_another(
    factory: Factory, executive: User, open_socket: OpenSocket
) -> None:
    account = factory.create_account()
    headers = build_bearer_header(sign_in(executive).access_token)
    connection = open_socket(factory.rep)

    with run_api_process() as address:
        url = f"http://{address}/accounts/{account.id}"
        httpx2.patch(
            url, json={"tier": "A"}, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )

    assert receive_event(connection) == {"type": "data.changed"}


def test_writes_outside_the_scope_send_nothing(
    factory: Factory, other_org_factory: Factory, open_socket: OpenSocket
) -> None:
    other_market, colleague = factory.create_market(), factory.create_user()
    connection = open_socket(factory.rep)

    factory.create_contact(factory.create_account(market_id=other_market.id))
    factory.create_notification(colleague)
    other_org_factory.create_account()

    assert drain_events(connection, factory) == []


def test_heartbeat_sends_nothing(
    factory: Factory, rep_client: TestClient, open_socket: OpenSocket
) -> None:
    connection = open_socket(factory.rep)

    rep_client.post("/auth/heartbeat")

    assert drain_events(connection, factory) == []


def test_bulk_write_sends_one_event_per_market(factory: Factory, open_socket: OpenSocket) -> None:
    for _ in range(5):
        factory.create_account()
    connection = open_socket(factory.rep)

    factory.session.execute(text("UPDATE accounts SET tier = 'A'"))

    assert drain_events(connection, factory) == [{"type": "data.changed"}]


def test_notification_event_carries_its_id(
    factory: Factory, rep_client: TestClient, open_socket: OpenSocket
) -> None:
    connection = open_socket(factory.rep)
    content = NotificationContent(type=NotificationType.SYSTEM, code="test", title="T", body="B")

    notify_users(factory.session, factory.org.id, [factory.rep.id], content)

    events = drain_events(connection, factory)
    [notification] = rep_client.get("/notifications").json()["items"]
    assert {"type": "notification.created", "id": notification["id"]} in events


def test_lost_market_applies_to_an_open_socket(factory: Factory, open_socket: OpenSocket) -> None:
    connection = open_socket(factory.rep)
    factory.update(factory.rep, market_ids=[])
    drain_events(connection, factory)

    factory.create_account()

    assert drain_events(connection, factory) == []


def test_suspension_closes_the_socket(factory: Factory, open_socket: OpenSocket) -> None:
    connection = open_socket(factory.rep)

    suspend_user(factory.session, factory.rep)
    factory.session.commit()

    assert receive_close_code(connection) == 4401


def test_sign_out_closes_the_socket(
    events_url: str, rep: User, anonymous_client: TestClient
) -> None:
    token = sign_in(rep).access_token
    with connect_with_token(events_url, token) as connection:
        receive_event(connection)

        anonymous_client.post("/auth/logout", headers=build_bearer_header(token))

        assert receive_close_code(connection) == 4401


def test_invalid_token_closes_the_socket(events_url: str) -> None:
    with connect_with_token(events_url, "invalid") as connection:
        assert receive_close_code(connection) == 4401


def test_listener_reconnects_and_requests_a_pull(
    factory: Factory, session: Session, open_socket: OpenSocket
) -> None:
    connection = open_socket(factory.rep)

    session.execute(
        text(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}")
    )

    assert receive_event(connection) == {"type": "data.changed"}
    assert drain_events(connection, factory) == []
