"""Converts every failure to the API's one error body."""

import logging
from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from pydantic import ConfigDict
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from caskline.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    StorageUnavailableError,
)
from caskline.core.middleware import build_default_headers
from caskline.core.schemas import ResponseSchema

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: dict[str, str] | None = None
    existing_id: UUID | None = None


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    return JSONResponse(
        body.model_dump(mode="json", by_alias=True, exclude_none=True),
        status_code or error.status_code,
        error.headers,
    )


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if isinstance(error, StorageUnavailableError):
        logger.error("Storage operation failed", exc_info=error)
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields: dict[str, str] = {}
    messages = []
    for problem in error.errors():
        source, *path = problem["loc"]
        name = ".".join(map(str, path)) or source
        fields[name] = problem["type"]
        messages.append(f"{name}: {problem['msg']}")
    return build_error_response(InvalidInputError("; ".join(messages[:10]), fields=fields))


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI reports a failure to buffer an upload as 400, after which the app would not retry.
    if isinstance(error.__cause__, OSError):
        logger.error("Could not buffer an upload", exc_info=error.__cause__)
        return build_error_response(StorageUnavailableError("The upload could not be buffered"))
    if error.status_code == PayloadTooLargeError.status_code:
        return build_error_response(PayloadTooLargeError(str(error.detail)))
    api_error = ApiError(str(error.detail), code=HTTPStatus(error.status_code).name.lower())
    api_error.headers = dict(error.headers or {})
    return build_error_response(api_error, error.status_code)


async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
    if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
        raise error
    constraint_name = error.orig.diag.constraint_name or ""
    code = "id_conflict" if constraint_name.startswith("pk_") else "conflict"
    return build_error_response(ConflictError(f"Write violates {constraint_name}", code=code))


async def handle_data_error(_request: Request, error: DataError) -> JSONResponse:
    logger.warning("The database rejected a value: %s", type(error.orig).__name__)
    return build_error_response(InvalidInputError("A value is malformed or out of range"))


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed", exc_info=error)
    return build_error_response(ServiceUnavailableError("The database is unavailable"))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    error = ApiError("Internal server error", code="internal_error")
    # Starlette sends this response from outside every middleware.
    error.headers = build_default_headers()
    return build_error_response(error, 500)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = (b"content-type", b"application/json") not in message["headers"]
                if is_replaced:
                    error = PayloadTooLargeError("Request body exceeds the size limit")
                    await build_error_response(error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def install_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(DataError)(handle_data_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
    app.add_middleware(BodyLimitErrorMiddleware)
