from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from caskline.auth.models import AuthSession, RefreshToken
from caskline.auth.tokens import LIFETIMES
from caskline.core.clock import get_current_time
from caskline.users.models import User
from tests.support.clients import build_bearer_header, create_client, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.factory import PASSWORD, Factory


def post_refresh(user: User, refresh_token: str) -> Response:
    body = {"userId": str(user.id), "refreshToken": refresh_token}
    return create_client().post("/auth/refresh", json=body)


def fetch_profile(access_token: str) -> Response:
    return create_client().get("/me", headers=build_bearer_header(access_token))


def advance_idle_time(session: Session, minutes: int) -> None:
    earlier = AuthSession.last_input_at - timedelta(minutes=minutes)
    session.execute(update(AuthSession).values(last_input_at=earlier))
    session.commit()


def create_web_client(user: User) -> TestClient:
    client = create_client()
    client.post("/auth/login", json={"email": user.email, "password": PASSWORD, "client": "web"})
    return client


def test_access_token_expires_after_it_was_accepted(
    rep: User, monkeypatch: pytest.MonkeyPatch
) -> None:
    access_token = sign_in(rep).access_token
    assert fetch_profile(access_token).status_code == 200

    expiry = get_current_time() + LIFETIMES["access"]
    monkeypatch.setattr("caskline.auth.tokens.get_current_time", lambda: expiry)

    assert fetch_profile(access_token).json()["code"] == "token_expired"


def test_expired_access_token_is_replaced_by_a_refresh(
    rep: User, monkeypatch: pytest.MonkeyPatch
) -> None:
    with monkeypatch.context() as patch:
        patch.setitem(LIFETIMES, "access", timedelta(minutes=-1))
        tokens = sign_in(rep)
    assert fetch_profile(tokens.access_token).json()["code"] == "token_expired"

    access_token = post_refresh(rep, tokens.refresh_token).json()["accessToken"]

    assert fetch_profile(access_token).status_code == 200


def test_refresh_token_is_not_an_access_token(rep: User) -> None:
    assert fetch_profile(sign_in(rep).refresh_token).status_code == 401


def test_refresh_token_is_stored_hashed(rep: User, session: Session) -> None:
    token = sign_in(rep).refresh_token

    assert token not in session.scalars(select(RefreshToken.token_hash)).one()


def test_lost_refresh_response_can_be_retried(rep: User) -> None:
    token = sign_in(rep).refresh_token
    post_refresh(rep, token)

    assert post_refresh(rep, token).status_code == 200


def test_refresh_token_ends_when_its_successor_is_used(rep: User) -> None:
    token = sign_in(rep).refresh_token
    post_refresh(rep, post_refresh(rep, token).json()["refreshToken"])

    assert post_refresh(rep, token).status_code == 401


def test_parallel_refreshes_all_succeed(rep: User) -> None:
    token = sign_in(rep).refresh_token

    responses = run_concurrently(5, lambda: post_refresh(rep, token))

    assert [response.status_code for response in responses] == [200] * 5


def test_web_client_refreshes_with_its_cookie(rep: User) -> None:
    response = create_web_client(rep).post("/auth/refresh", json={"userId": str(rep.id)})

    assert fetch_profile(response.json()["accessToken"]).status_code == 200


def test_cookie_of_another_user_is_refused(rep: User) -> None:
    response = create_web_client(rep).post("/auth/refresh", json={"userId": str(uuid4())})

    assert (response.status_code, response.json()["code"]) == (401, "user_mismatch")


def test_sign_out_ends_only_its_own_session(rep: User) -> None:
    phone, tablet = create_client(rep), create_client(rep)

    phone.post("/auth/logout")

    assert phone.get("/me").json()["code"] == "session_revoked"
    assert tablet.get("/me").status_code == 200


def test_web_sign_out_works_without_an_access_token(rep: User, session: Session) -> None:
    create_web_client(rep).post("/auth/logout")

    assert session.scalars(select(AuthSession)).all() == []


def test_idle_session_expires_at_the_orgs_timeout(factory: Factory, rep_client: TestClient) -> None:
    factory.update(factory.org, session_timeout_min=5)
    advance_idle_time(factory.session, minutes=6)

    assert rep_client.get("/me").json()["code"] == "session_expired"


def test_idle_session_cannot_be_refreshed(rep: User, session: Session) -> None:
    token = sign_in(rep).refresh_token
    advance_idle_time(session, minutes=31)

    assert post_refresh(rep, token).json()["code"] == "session_expired"


def test_heartbeat_restarts_the_idle_timeout(rep_client: TestClient, session: Session) -> None:
    advance_idle_time(session, minutes=20)
    rep_client.post("/auth/heartbeat")
    advance_idle_time(session, minutes=20)

    assert rep_client.get("/me").status_code == 200


def test_heartbeat_does_not_revive_an_expired_session(
    rep_client: TestClient, session: Session
) -> None:
    advance_idle_time(session, minutes=31)
    rep_client.post("/auth/heartbeat")

    assert rep_client.get("/me").status_code == 401


def test_background_sync_is_not_activity(rep_client: TestClient, session: Session) -> None:
    advance_idle_time(session, minutes=20)
    rep_client.get("/sync/changes")
    advance_idle_time(session, minutes=20)

    assert rep_client.get("/me").status_code == 401
