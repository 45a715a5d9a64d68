"""Log records as one JSON object per line, with the request id and without secrets."""

import json
import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# The server logs no secret itself, but a library's exception message can quote one.
SECRET_PATTERN = re.compile(
    r"""
    eyJ[\w-]+\.[\w-]+\.[\w-]*            # A JSON Web Token
    | (?<=://)[^/\s:@]*:[^/\s]+(?=@)     # The user and password of a URL
    | (?<=token=)[\w-]+                  # The token of an e-mailed link
    | (?<=^DETAIL:\ \ ).*                # The row values in a PostgreSQL error
    """,
    re.VERBOSE | re.MULTILINE,
)


def redact_secrets(text: str) -> str:
    return SECRET_PATTERN.sub("[redacted]", text)


class JsonFormatter(logging.Formatter):
    """Adds the entries of `extra={"fields": {...}}` to the object."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_secrets(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            entry["exception"] = redact_secrets(self.formatException(record.exc_info))
        return json.dumps(entry)


def configure_logging() -> None:
    """Send the API process's logs, uvicorn's included, to standard error as JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's access log includes query strings. RequestContextMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
