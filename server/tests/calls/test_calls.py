from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.clients import create_client
from tests.support.factory import Factory


@pytest.fixture
def account_id(factory: Factory) -> str:
    return str(factory.create_account().id)


def log_call(client: TestClient, account_id: str, **fields: object) -> Any:
    body = {"accountId": account_id, "outcome": "connected", **fields}
    return client.post("/phone-calls", json=body).json()


def create_follow_up(client: TestClient, account_id: str) -> Any:
    body = {"accountId": account_id, "dueDate": "2030-05-01", "text": "Send prices"}
    return client.post("/follow-ups", json=body).json()


def test_a_call_keeps_its_capture_time(rep_client: TestClient, account_id: str) -> None:
    call = log_call(rep_client, account_id, calledAt="2024-05-07T15:30:00Z")

    assert call["calledAt"] == "2024-05-07T15:30:00Z"


def test_a_call_keeps_its_contact(factory: Factory, rep_client: TestClient) -> None:
    contact = factory.create_contact(factory.create_account())

    call = log_call(rep_client, str(contact.account_id), contactId=str(contact.id))

    assert call["contactId"] == str(contact.id)


def test_a_call_to_a_deleted_contact_is_stored_without_it(
    rep_client: TestClient, account_id: str
) -> None:
    call = log_call(rep_client, account_id, contactId=str(uuid4()), note="Kept")

    assert (call["contactId"], call["note"]) == (None, "Kept")


def test_list_returns_the_accounts_calls_newest_first(
    factory: Factory, rep_client: TestClient, account_id: str
) -> None:
    log_call(rep_client, account_id, note="First")
    log_call(rep_client, account_id, note="Second")
    log_call(rep_client, str(factory.create_account().id), note="Other account")

    page = rep_client.get("/phone-calls", params={"accountId": account_id}).json()

    assert [call["note"] for call in page["items"]] == ["Second", "First"]


def test_a_colleague_cannot_edit_a_call(
    factory: Factory, rep_client: TestClient, account_id: str
) -> None:
    call = log_call(rep_client, account_id)
    colleague_client = create_client(factory.create_user())

    response = colleague_client.patch(f"/phone-calls/{call['id']}", json={"note": "Changed"})

    assert response.status_code == 403


def test_a_completed_follow_up_can_be_reopened(rep_client: TestClient, account_id: str) -> None:
    url = f"/follow-ups/{create_follow_up(rep_client, account_id)['id']}"
    rep_client.patch(url, json={"completedAt": "2030-05-01T15:00:00Z"})

    response = rep_client.patch(url, json={"completedAt": None})

    assert response.json()["completedAt"] is None


def test_a_colleague_does_not_see_a_follow_up(
    factory: Factory, rep_client: TestClient, account_id: str
) -> None:
    create_follow_up(rep_client, account_id)

    page = create_client(factory.create_user()).get("/follow-ups").json()

    assert page["items"] == []
