from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from caskline.auth.sessions import revoke_sessions
from caskline.core.clock import get_current_time
from caskline.core.settings import get_settings
from caskline.dashboards.models import EmbedCode
from caskline.main import app
from caskline.users.models import User
from tests.support.clients import build_bearer_header
from tests.support.factory import Factory
from tests.support.reports import MARCH, get_totals


def request_code(client: TestClient) -> str:
    url: str = client.get("/dashboards/embed").json()["url"]
    return urlsplit(url).fragment.removeprefix("code=")


@pytest.fixture
def page_client(rep_client: TestClient, anonymous_client: TestClient) -> TestClient:
    """A client with the rep's report token."""
    response = anonymous_client.post("/dashboards/tokens", json={"code": request_code(rep_client)})
    return TestClient(app, headers=build_bearer_header(response.json()["reportToken"]))


@pytest.fixture
def page_directory(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> Path:
    directory = tmp_path / "dashboard"
    directory.mkdir()
    (directory / "index.html").write_text("<title>Caskline</title>")
    monkeypatch.setattr(get_settings(), "dashboard_directory", directory)
    return directory


def test_url_is_the_page_with_only_a_code_in_its_fragment(rep_client: TestClient) -> None:
    url: str = rep_client.get("/dashboards/embed").json()["url"]

    page_url, code = url.split("#code=")

    assert page_url == f"{get_settings().api_url}/dashboards/page/"
    assert code not in rep_client.headers["Authorization"]


def test_code_works_once(rep_client: TestClient, anonymous_client: TestClient) -> None:
    body = {"code": request_code(rep_client)}

    responses = [anonymous_client.post("/dashboards/tokens", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


def test_expired_code_is_refused(
    rep_client: TestClient, anonymous_client: TestClient, factory: Factory
) -> None:
    body = {"code": request_code(rep_client)}
    factory.session.execute(
        update(EmbedCode).values(expires_at=get_current_time() - timedelta(seconds=1))
    )
    factory.session.commit()

    assert anonymous_client.post("/dashboards/tokens", json=body).status_code == 401


@pytest.mark.parametrize("path", ["/me", "/accounts", "/sync/changes", "/dashboards/embed"])
def test_report_token_reads_nothing_but_reports(page_client: TestClient, path: str) -> None:
    assert page_client.get(path).status_code == 401


def test_report_token_follows_the_current_scope(
    page_client: TestClient, factory: Factory, rep: User
) -> None:
    factory.create_account()
    assert get_totals(page_client, "execution")["activeAccountCount"] == 1

    factory.update(rep, market_ids=[])

    assert get_totals(page_client, "execution")["activeAccountCount"] == 0


def test_report_token_ends_with_its_session(
    page_client: TestClient, factory: Factory, rep: User
) -> None:
    revoke_sessions(factory.session, rep.id)
    factory.session.commit()

    assert page_client.get("/reports/overview", params=MARCH).status_code == 401


@pytest.mark.usefixtures("page_directory")
def test_page_may_load_only_from_its_own_origin(anonymous_client: TestClient) -> None:
    response = anonymous_client.get("/dashboards/page/")

    assert response.text == "<title>Caskline</title>"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")


def test_file_outside_the_page_directory_is_not_found(
    anonymous_client: TestClient, page_directory: Path
) -> None:
    (page_directory.parent / "outside.txt").write_text("private")

    assert anonymous_client.get("/dashboards/page/%2e%2e/outside.txt").status_code == 404


def test_the_page_receives_the_currency_of_the_org(
    admin_client: TestClient, anonymous_client: TestClient
) -> None:
    admin_client.patch("/org", json={"currency": "EUR"})
    code = request_code(admin_client)

    response = anonymous_client.post("/dashboards/tokens", json={"code": code})

    assert response.json()["currency"] == "EUR"
