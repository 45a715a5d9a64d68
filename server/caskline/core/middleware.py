"""What every response gets: a request id, security headers, CORS headers and an access log line."""

import logging
import re
import time
from uuid import uuid4

from fastapi import FastAPI
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from caskline.core.logs import current_request_id
from caskline.core.settings import CorsSettings, load_settings

access_logger = logging.getLogger("caskline.access")

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def build_default_headers() -> dict[str, str]:
    return {**SECURITY_HEADERS, REQUEST_ID_HEADER: current_request_id.get() or ""}


def choose_request_id(scope: Scope) -> str:
    """Keep the proxy's id, so that its log and the API's can be joined."""
    proposed_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return proposed_id if REQUEST_ID_PATTERN.fullmatch(proposed_id) else str(uuid4())


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    """Omits the query string and the headers, which hold search text and tokens."""
    fields = {
        "method": scope["method"],
        "path": scope["path"],
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
        "client_ip": scope["client"][0] if scope.get("client") else None,
    }
    access_logger.info("Request finished", extra={"fields": fields})


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        # Never reset, so that uvicorn's report of an unhandled exception has the id too.
        current_request_id.set(choose_request_id(scope))
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                for name, value in build_default_headers().items():
                    headers.setdefault(name, value)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            log_request(scope, status_code, time.perf_counter() - start_time)


def install_cors(app: FastAPI) -> None:
    """Allow only CORS_ORIGINS. The web client is same-origin and the phone sends no origin."""
    app.add_middleware(
        CORSMiddleware,
        allow_origins=load_settings(CorsSettings).cors_origins,
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Content-Type", "Idempotency-Key"],
        expose_headers=["Content-Disposition", "Retry-After", REQUEST_ID_HEADER],
    )
