from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.factory import Factory


def test_create_keeps_client_id_and_capture_time(factory: Factory, rep_client: TestClient) -> None:
    body = {
        "id": str(uuid4()),
        "accountId": str(factory.create_account().id),
        "text": "<b>Café</b> 100% 🍷",
        "createdAt": "2024-05-07T15:30:00Z",
    }

    response = rep_client.post("/notes", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


def test_create_accepts_an_archived_account(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account(archived=True)

    response = rep_client.post("/notes", json={"accountId": str(account.id), "text": "Offline"})

    assert response.status_code == 201


def test_create_rejects_a_visit_at_another_account(
    factory: Factory, rep_client: TestClient
) -> None:
    visit = factory.create_visit(factory.create_account())
    body = {"accountId": str(factory.create_account().id), "visitId": str(visit.id), "text": "Hi"}

    response = rep_client.post("/notes", json=body)

    assert response.json()["fields"] == {"visitId": "wrong_account"}


def test_list_returns_the_accounts_notes_newest_first(
    factory: Factory, rep_client: TestClient
) -> None:
    account = factory.create_account()
    factory.create_note(account, text="First")
    factory.create_note(account, text="Second")
    factory.create_note(factory.create_account(), text="Other account")

    page = rep_client.get("/notes", params={"accountId": str(account.id)}).json()

    assert [note["text"] for note in page["items"]] == ["Second", "First"]


def test_author_can_edit_a_note(factory: Factory, rep_client: TestClient) -> None:
    note = factory.create_note(factory.create_account())

    response = rep_client.patch(f"/notes/{note.id}", json={"text": "Edited"})

    assert response.json()["text"] == "Edited"


def test_colleague_cannot_delete_a_note(factory: Factory, rep_client: TestClient) -> None:
    note = factory.create_note(factory.create_account(), user_id=factory.create_user().id)

    assert rep_client.delete(f"/notes/{note.id}").status_code == 403
