from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from caskline.notes.models import Note
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.factory import Factory

KEY_HEADER = {"Idempotency-Key": "key-1"}


@pytest.fixture
def body(factory: Factory) -> dict[str, Any]:
    return {"accountId": str(factory.create_account().id), "text": "Hello"}


def count_notes(factory: Factory) -> int | None:
    return factory.session.scalar(select(func.count()).select_from(Note))


def test_ten_simultaneous_requests_with_one_key_create_one_record(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    responses = run_concurrently(
        10, lambda: rep_client.post("/notes", json=body, headers=KEY_HEADER)
    )

    assert [response.status_code for response in responses] == [201] * 10
    assert count_notes(factory) == 1


def test_replay_of_a_committed_create_returns_the_record(
    rep_client: TestClient, body: dict[str, Any]
) -> None:
    original = rep_client.post("/notes", json=body, headers=KEY_HEADER)

    replay = rep_client.post("/notes", json=body, headers=KEY_HEADER)

    assert (replay.status_code, replay.json()) == (201, original.json())


def test_replay_of_an_edit_does_not_overwrite_a_later_edit(
    factory: Factory, rep_client: TestClient
) -> None:
    path = f"/accounts/{factory.create_account().id}"
    rep_client.patch(path, json={"tier": "A"}, headers=KEY_HEADER)
    rep_client.patch(path, json={"tier": "C"})

    assert rep_client.patch(path, json={"tier": "A"}, headers=KEY_HEADER).json()["tier"] == "C"


def test_replay_of_a_delete_succeeds(factory: Factory, rep_client: TestClient) -> None:
    path = f"/notes/{factory.create_note(factory.create_account()).id}"
    rep_client.delete(path, headers=KEY_HEADER)

    assert rep_client.delete(path, headers=KEY_HEADER).status_code == 204


def test_replay_reads_the_record_through_the_current_scope(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    rep_client.post("/notes", json=body, headers=KEY_HEADER)
    factory.update(factory.rep, market_ids=[])

    assert rep_client.post("/notes", json=body, headers=KEY_HEADER).status_code == 404


def test_rejected_write_does_not_consume_its_key(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    factory.update(factory.rep, market_ids=[])
    rep_client.post("/notes", json=body, headers=KEY_HEADER)
    factory.update(factory.rep, market_ids=[factory.market.id])

    rep_client.post("/notes", json=body, headers=KEY_HEADER)

    assert count_notes(factory) == 1


def test_keys_are_per_user(factory: Factory, rep_client: TestClient, body: dict[str, Any]) -> None:
    rep_client.post("/notes", json=body, headers=KEY_HEADER)

    create_client(factory.create_user()).post("/notes", json=body, headers=KEY_HEADER)

    assert count_notes(factory) == 2


def test_key_cannot_be_reused_on_another_route(
    rep_client: TestClient, body: dict[str, Any]
) -> None:
    rep_client.post("/notes", json=body, headers=KEY_HEADER)

    response = rep_client.patch("/me", json={"name": "Dana"}, headers=KEY_HEADER)

    assert response.json()["code"] == "idempotency_key_reused"


def test_create_never_updates_an_existing_row(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    note = factory.create_note(factory.create_account())

    response = rep_client.post("/notes", json=body | {"id": str(note.id)})

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
