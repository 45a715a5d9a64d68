import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session
from typer.testing import CliRunner, Result

from caskline import cli
from caskline.core.settings import get_settings
from caskline.orgs.service import list_org_ids
from tests.support.factory import PASSWORD, Factory


def run_create_org(email: str, password: str = PASSWORD) -> Result:
    options = ["--name", "Heartland", "--admin-name", "Alex", "--admin-email", email]
    return CliRunner().invoke(cli.app, ["create-org", *options], input=f"{password}\n{password}\n")


def test_created_admin_can_sign_in(anonymous_client: TestClient) -> None:
    run_create_org("Alex@Example.com")

    body = {"email": "alex@example.com", "password": PASSWORD}
    profile = anonymous_client.post("/auth/login", json=body).json()

    assert (profile["org"]["name"], profile["user"]["isAdmin"]) == ("Heartland", True)


def test_create_org_with_a_used_email_stores_nothing(session: Session) -> None:
    run_create_org("alex@example.com")

    assert run_create_org("alex@example.com").exit_code == 2
    assert len(list_org_ids(session)) == 1


def test_create_org_rejects_a_short_password(session: Session) -> None:
    assert "at least 8" in run_create_org("alex@example.com", password="short").output


def test_config_before_sign_in_has_the_deployments_versions(
    anonymous_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_settings(), "latest_version", "1.4.0")

    assert anonymous_client.get("/config").json()["latestVersion"] == "1.4.0"


def test_config_after_sign_in_has_the_numerically_higher_version(
    factory: Factory, rep_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_settings(), "min_supported_version", "1.9.0")
    factory.update(factory.org, min_supported_version="1.10.0")

    assert rep_client.get("/config").json()["minSupportedVersion"] == "1.10.0"
