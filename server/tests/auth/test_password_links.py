"""Invitations, resets and password changes, with mail sent to a real local SMTP server."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from fastapi_mail.errors import ConnectionErrors
from httpx2 import Response
from sqlalchemy import update

from caskline.auth.models import LinkRequest, LinkToken
from caskline.auth.outbox import REQUEST_LIFETIME
from caskline.auth.service import send_invitation
from caskline.auth.suspension import suspend_user
from caskline.core.clock import get_current_time
from caskline.core.settings import get_settings
from caskline.users.models import Language, User, UserStatus
from caskline_dev.mail_server import MailRecorder
from tests.support.clients import create_client
from tests.support.factory import PASSWORD, Factory
from tests.support.jobs import JobQueue
from tests.support.network import find_free_port

NEW_PASSWORD = "a new password"


@dataclass
class Inbox:
    directory: Path
    jobs: JobQueue

    def receive_messages(self) -> list[dict[str, str]]:
        self.jobs.run_all()
        return [json.loads(path.read_text()) for path in sorted(self.directory.glob("*.json"))]

    def receive_token(self) -> str:
        return str(re.findall(r"#token=(\S+)", self.receive_messages()[-1]["text"])[0])


@pytest.fixture
def inbox(tmp_path: Path, jobs: JobQueue, monkeypatch: pytest.MonkeyPatch) -> Iterator[Inbox]:
    controller = Controller(MailRecorder(tmp_path), hostname="127.0.0.1", port=find_free_port())
    monkeypatch.setattr(get_settings(), "smtp_port", controller.port)
    controller.start()
    yield Inbox(tmp_path, jobs)
    controller.stop()


@pytest.fixture
def invited_user(factory: Factory) -> User:
    user = factory.create_user(status=UserStatus.INVITED, password_hash=None)
    send_invitation(factory.session, user)
    factory.session.commit()
    return user


def accept_invitation(token: str) -> Response:
    body = {"token": token, "password": NEW_PASSWORD}
    return create_client().post("/auth/invitations/accept", json=body)


def request_reset(email: str) -> Response:
    return create_client().post("/auth/password-resets", json={"email": email})


def confirm_reset(token: str) -> Response:
    body = {"token": token, "password": NEW_PASSWORD}
    return create_client().post("/auth/password-resets/confirm", json=body)


def can_sign_in(user: User, password: str) -> bool:
    body = {"email": user.email, "password": password}
    return create_client().post("/auth/login", json=body).is_success


def test_invitation_links_to_the_web_client(inbox: Inbox, invited_user: User) -> None:
    [message] = inbox.receive_messages()

    assert message["to"] == invited_user.email
    assert f"{get_settings().web_url}/invitation#token=" in message["text"]


def test_accepting_an_invitation_activates_the_user(inbox: Inbox, invited_user: User) -> None:
    response = accept_invitation(inbox.receive_token())

    assert response.json()["user"]["status"] == "active"
    assert can_sign_in(invited_user, NEW_PASSWORD)


@pytest.mark.usefixtures("invited_user")
def test_link_works_once(inbox: Inbox) -> None:
    token = inbox.receive_token()
    accept_invitation(token)

    assert accept_invitation(token).json()["code"] == "invalid_link"


@pytest.mark.usefixtures("invited_user")
def test_link_expires(inbox: Inbox, factory: Factory) -> None:
    token = inbox.receive_token()
    factory.session.execute(update(LinkToken).values(expires_at=get_current_time()))
    factory.session.commit()

    assert accept_invitation(token).json()["code"] == "invalid_link"


def test_suspension_revokes_an_invitation(
    inbox: Inbox, factory: Factory, invited_user: User
) -> None:
    token = inbox.receive_token()
    suspend_user(factory.session, invited_user)
    factory.session.commit()

    assert accept_invitation(token).json()["code"] == "invalid_link"


def test_reset_replaces_the_password(inbox: Inbox, rep: User) -> None:
    request_reset(rep.email)

    confirm_reset(inbox.receive_token())

    assert (can_sign_in(rep, PASSWORD), can_sign_in(rep, NEW_PASSWORD)) == (False, True)


def test_reset_revokes_sessions(inbox: Inbox, rep: User, rep_client: TestClient) -> None:
    request_reset(rep.email)

    confirm_reset(inbox.receive_token())

    assert rep_client.get("/me").json()["code"] == "session_revoked"


def test_reset_mail_is_in_the_users_language(inbox: Inbox, factory: Factory) -> None:
    request_reset(factory.create_user(name="Sofía {0}", language=Language.SPANISH).email)

    [message] = inbox.receive_messages()

    assert message["subject"] == "Restablece tu contraseña de Caskline"
    assert message["text"].startswith("Hola, Sofía {0}:")


@pytest.mark.usefixtures("session")
def test_reset_for_an_unknown_email_succeeds_without_mail(inbox: Inbox) -> None:
    assert request_reset("nobody@example.com").status_code == 204
    assert inbox.receive_messages() == []


def test_suspended_user_gets_no_reset_mail(inbox: Inbox, factory: Factory) -> None:
    request_reset(factory.create_user(status=UserStatus.SUSPENDED).email)

    assert inbox.receive_messages() == []


def test_reset_requests_are_rate_limited(rep: User) -> None:
    assert [request_reset(rep.email).status_code for _ in range(6)] == [204] * 5 + [429]


def run_retry_sweep(factory: Factory, jobs: JobQueue) -> None:
    factory.session.execute(update(LinkRequest).values(retry_at=get_current_time()))
    factory.session.commit()
    jobs.add("auth.retry_link_requests", [])


def test_link_is_sent_after_the_broker_lost_its_job(
    factory: Factory, inbox: Inbox, jobs: JobQueue
) -> None:
    request_reset(factory.rep.email)
    jobs.pending.clear()

    run_retry_sweep(factory, jobs)

    assert len(inbox.receive_messages()) == 1


def test_link_is_sent_after_an_smtp_outage(
    factory: Factory, inbox: Inbox, jobs: JobQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    request_reset(factory.rep.email)
    with monkeypatch.context() as outage:
        outage.setattr(get_settings(), "smtp_port", find_free_port())
        with pytest.raises(ConnectionErrors):
            jobs.run_all()

    run_retry_sweep(factory, jobs)

    assert len(inbox.receive_messages()) == 1


def test_redelivered_job_sends_no_second_link(rep: User, inbox: Inbox, jobs: JobQueue) -> None:
    request_reset(rep.email)
    jobs.pending *= 2

    assert len(inbox.receive_messages()) == 1


def test_link_request_is_dropped_after_a_day(
    factory: Factory, inbox: Inbox, jobs: JobQueue
) -> None:
    request_reset(factory.rep.email)
    jobs.pending.clear()
    created_at = get_current_time() - REQUEST_LIFETIME
    factory.session.execute(update(LinkRequest).values(created_at=created_at))

    run_retry_sweep(factory, jobs)

    assert len(inbox.receive_messages()) == 0


def test_password_change_ends_other_sessions(rep: User, rep_client: TestClient) -> None:
    other_device = create_client(rep)

    rep_client.post(
        "/auth/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    )

    assert (rep_client.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)
    assert can_sign_in(rep, NEW_PASSWORD)


def test_password_change_requires_the_current_password(rep_client: TestClient) -> None:
    body = {"currentPassword": "wrong", "newPassword": NEW_PASSWORD}

    response = rep_client.post("/auth/password", json=body)

    assert response.json()["fields"] == {"currentPassword": "wrong_password"}
