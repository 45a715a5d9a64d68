"""Typed errors that services raise. The API sends each as `{code, message, fields?}`."""

from uuid import UUID


class ApiError(Exception):
    """`code` is what the app translates; `fields` maps camelCase field names to codes."""

    status_code = 400
    default_code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        fields: dict[str, str] | None = None,
        existing_id: UUID | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields = fields
        self.existing_id = existing_id
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist or is outside the caller's scope."""

    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    default_code = "unsupported_media_type"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many attempts; retry after {retry_after_seconds} seconds")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"


class StorageUnavailableError(ServiceUnavailableError):
    """The disk is full or the object store is unreachable, so the request can be retried."""

    default_code = "storage_unavailable"
