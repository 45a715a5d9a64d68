import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from caskline.auth.schemas import Token
from caskline.auth.sessions import load_session_scope
from caskline.auth.tokens import TokenClaims, verify_token
from caskline.core.database import begin_transaction
from caskline.core.errors import UnauthorizedError
from caskline.core.events import Event, EventType
from caskline.core.schemas import RequestSchema
from caskline.core.scope import Scope
from caskline.realtime.hub import EventHub, Subscription

SESSION_ENDED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
# Revocation arrives as an event; only the idle timeout needs this periodic check.
SESSION_CHECK_INTERVAL_SECONDS = 60


class AuthenticationMessage(RequestSchema):
    access_token: Token


@asynccontextmanager
async def run_event_hub(_app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    hub = EventHub()
    listener = asyncio.create_task(hub.listen())
    yield {"event_hub": hub}
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(socket: WebSocket) -> None:
    """The client sends `{accessToken}` first, which keeps the token out of URLs and logs."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(socket, await receive_claims(socket))
        except UnauthorizedError as error:
            await socket.close(SESSION_ENDED_CLOSE_CODE, error.code)
        except OperationalError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_claims(socket: WebSocket) -> TokenClaims:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("The first message must be {accessToken}") from None
    return verify_token("access", token)


def load_scope(claims: TokenClaims) -> Scope:
    with begin_transaction() as session:
        return load_session_scope(session, claims)


async def serve_socket(socket: WebSocket, claims: TokenClaims) -> None:
    hub: EventHub = socket.state.event_hub
    scope = await run_in_threadpool(load_scope, claims)
    await hub.has_connected.wait()
    with hub.subscribe(scope) as subscription:
        await socket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(send_events(socket, subscription, claims)),
            asyncio.create_task(request_session_checks(subscription)),
            asyncio.create_task(wait_for_disconnect(socket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        for task in finished_tasks:
            task.result()


async def send_events(socket: WebSocket, subscription: Subscription, claims: TokenClaims) -> None:
    while True:
        events = await subscription.take_events()
        if any(event_type is EventType.ACCESS_CHANGED for event_type, _ in events):
            subscription.scope = await run_in_threadpool(load_scope, claims)
        for event_type, record_id in events:
            if event_type is not EventType.ACCESS_CHANGED:
                id_field = {"id": str(record_id)} if record_id else {}
                await socket.send_json({"type": event_type, **id_field})


async def request_session_checks(subscription: Subscription) -> None:
    """The first check covers a revocation between authentication and subscription."""
    while True:
        subscription.offer(Event(type=EventType.ACCESS_CHANGED, org_id=subscription.scope.org_id))
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
