import json
import logging
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from caskline.core.logs import JsonFormatter, redact_secrets
from caskline.core.middleware import SECURITY_HEADERS
from caskline.main import app, create_app
from caskline.notes import service as notes_service


def send_preflight(client: TestClient, origin: str) -> str | None:
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
    return client.options("/notes", headers=headers).headers.get("Access-Control-Allow-Origin")


def test_response_has_the_security_headers() -> None:
    headers = TestClient(app).get("/health/live").headers

    assert {name: headers[name] for name in SECURITY_HEADERS} == SECURITY_HEADERS


def test_request_id_of_the_proxy_is_returned() -> None:
    response = TestClient(app).get("/health/live", headers={"X-Request-Id": "proxy-12345"})

    assert response.headers["X-Request-Id"] == "proxy-12345"


def test_malformed_request_id_is_replaced() -> None:
    response = TestClient(app).get("/health/live", headers={"X-Request-Id": 'a", "level": "b'})

    assert UUID(response.headers["X-Request-Id"]).version == 4


def test_unhandled_error_has_the_request_id(
    rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.delattr(notes_service, "list_notes")
    client = TestClient(app, headers=dict(rep_client.headers), raise_server_exceptions=False)

    response = client.get("/notes", headers={"X-Request-Id": "proxy-12345"})

    assert (response.status_code, response.headers["X-Request-Id"]) == (500, "proxy-12345")


def test_access_log_has_the_request_id_and_no_query(caplog: pytest.LogCaptureFixture) -> None:
    caplog.set_level(logging.INFO, "caskline.access")
    caplog.handler.setFormatter(JsonFormatter())

    response = TestClient(app).get("/health/live?q=private")

    entry = json.loads(caplog.text)
    assert (entry["request_id"], entry["path"]) == (
        response.headers["X-Request-Id"],
        "/health/live",
    )
    assert "private" not in caplog.text


@pytest.mark.parametrize(
    "message",
    [
        "Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.hunter2",
        "Cannot connect to redis://:hunter2@redis/0",
        "postgresql://caskline:hunter2@postgres/caskline",
        "https://example.com/invitation#token=hunter2",
        "null value violates a constraint\nDETAIL:  Failing row contains (hunter2).",
    ],
)
def test_secret_is_redacted(message: str) -> None:
    assert "hunter2" not in redact_secrets(message)


def test_no_origin_is_allowed_by_default() -> None:
    assert send_preflight(TestClient(app), "https://portal.example.com") is None


def test_only_listed_origins_are_allowed(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com")
    client = TestClient(create_app())

    assert send_preflight(client, "https://b.example.com") == "https://b.example.com"
    assert send_preflight(client, "https://c.example.com") is None
