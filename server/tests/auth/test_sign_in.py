from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import update

from caskline.auth import rate_limits
from caskline.auth.models import RateLimitWindow
from caskline.auth.passwords import hash_password, verify_password
from caskline.core.clock import get_current_time
from caskline.users.models import User, UserStatus
from tests.support.clients import build_bearer_header
from tests.support.concurrency import run_concurrently
from tests.support.factory import PASSWORD, Factory

MAX_ATTEMPTS = rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL.max_attempts


def post_login(client: TestClient, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def test_access_token_identifies_the_user(anonymous_client: TestClient, rep: User) -> None:
    token = post_login(anonymous_client, f" {rep.email.upper()} ").json()["accessToken"]

    profile = anonymous_client.get("/me", headers=build_bearer_header(token)).json()

    assert (profile["user"]["id"], profile["org"]["id"]) == (str(rep.id), str(rep.org_id))


def test_web_client_gets_its_refresh_token_only_in_a_cookie(
    anonymous_client: TestClient, rep: User
) -> None:
    body = {"email": rep.email, "password": PASSWORD, "client": "web"}

    response = anonymous_client.post("/auth/login", json=body)

    assert response.json()["refreshToken"] is None
    assert {"HttpOnly", "SameSite=strict"} <= set(response.headers["Set-Cookie"].split("; "))


def test_unknown_email_and_wrong_password_get_the_same_response(
    anonymous_client: TestClient, rep: User
) -> None:
    unknown_email = post_login(anonymous_client, "nobody@example.com")
    wrong_password = post_login(anonymous_client, rep.email, "wrong")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize(
    ("password", "expected"),
    [(PASSWORD, (403, "suspended")), ("wrong", (401, "invalid_credentials"))],
)
def test_suspension_is_revealed_only_with_the_right_password(
    anonymous_client: TestClient, factory: Factory, password: str, expected: tuple[int, str]
) -> None:
    user = factory.create_user(status=UserStatus.SUSPENDED)

    response = post_login(anonymous_client, user.email, password)

    assert (response.status_code, response.json()["code"]) == expected


def test_invited_user_cannot_sign_in(anonymous_client: TestClient, factory: Factory) -> None:
    user = factory.create_user(status=UserStatus.INVITED, password_hash=None)

    assert post_login(anonymous_client, user.email).status_code == 401


def test_password_whitespace_is_significant(anonymous_client: TestClient, rep: User) -> None:
    assert post_login(anonymous_client, rep.email, f"{PASSWORD} ").status_code == 401


def test_password_is_significant_beyond_72_bytes() -> None:
    assert not verify_password("x" * 72 + "b", hash_password("x" * 72 + "a"))


def test_repeated_failures_block_even_the_right_password(
    anonymous_client: TestClient, rep: User
) -> None:
    for _ in range(MAX_ATTEMPTS):
        post_login(anonymous_client, rep.email, "wrong")

    response = post_login(anonymous_client, rep.email)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_concurrent_failures_do_not_exceed_the_limit(anonymous_client: TestClient) -> None:
    responses = run_concurrently(
        MAX_ATTEMPTS + 4, lambda: post_login(anonymous_client, "nobody@example.com")
    )

    assert sorted(each.status_code for each in responses) == [401] * MAX_ATTEMPTS + [429] * 4


def test_block_ends_with_its_window(anonymous_client: TestClient, factory: Factory) -> None:
    for _ in range(MAX_ATTEMPTS + 1):
        post_login(anonymous_client, factory.rep.email, "wrong")
    factory.session.execute(update(RateLimitWindow).values(expires_at=get_current_time()))
    factory.session.commit()

    assert post_login(anonymous_client, factory.rep.email).status_code == 200


@pytest.fixture
def low_ip_limit(monkeypatch: pytest.MonkeyPatch) -> None:
    limit = rate_limits.RateLimit("test", 2, timedelta(minutes=1))
    monkeypatch.setattr(rate_limits, "PASSWORD_ATTEMPTS_PER_IP", limit)


@pytest.mark.usefixtures("low_ip_limit")
def test_failures_across_emails_count_against_the_ip_address(anonymous_client: TestClient) -> None:
    responses = [post_login(anonymous_client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


@pytest.mark.usefixtures("low_ip_limit")
def test_successful_sign_ins_are_not_limited(anonymous_client: TestClient, rep: User) -> None:
    responses = [post_login(anonymous_client, rep.email) for _ in range(MAX_ATTEMPTS + 1)]

    assert {response.status_code for response in responses} == {200}
