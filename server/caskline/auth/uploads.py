"""Refuses anonymous uploads before their bodies are read."""

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from caskline.auth.tokens import verify_token
from caskline.core.error_handlers import build_error_response
from caskline.core.errors import UnauthorizedError


class UploadAuthenticationMiddleware:
    """FastAPI writes a multipart body to disk before it runs the route's authentication.

    This checks only the token's signature. The route still checks its expiry and its session.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            try:
                verify_uploader(Headers(scope=scope))
            except UnauthorizedError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)


def verify_uploader(headers: Headers) -> None:
    if headers.get("content-type", "").lower().startswith("multipart/"):
        _, token = get_authorization_scheme_param(headers.get("authorization"))
        verify_token("access", token, allow_expired=True)
