import pytest
from fastapi.testclient import TestClient

from tests.support.clients import create_client
from tests.support.documents import create_document
from tests.support.factory import Factory


@pytest.fixture
def body(factory: Factory) -> dict[str, object]:
    return {
        "documentId": str(create_document(factory).id),
        "visitId": str(factory.create_visit(factory.create_account()).id),
        "seconds": 95,
        "presentedAt": "2024-05-07T15:30:00Z",
    }


def test_a_log_is_listed_with_its_visit(rep_client: TestClient, body: dict[str, object]) -> None:
    rep_client.post("/presentation-logs", json=body)

    page = rep_client.get("/presentation-logs", params={"visitId": str(body["visitId"])}).json()

    assert page["items"][0].items() >= body.items()


def test_a_document_deleted_while_offline_is_still_logged(
    rep_client: TestClient, admin_client: TestClient, body: dict[str, object]
) -> None:
    admin_client.delete(f"/documents/{body['documentId']}").raise_for_status()

    assert rep_client.post("/presentation-logs", json=body).status_code == 201


def test_a_colleagues_visit_is_refused(factory: Factory, body: dict[str, object]) -> None:
    colleague_client = create_client(factory.create_user())

    assert colleague_client.post("/presentation-logs", json=body).status_code == 403


def test_a_document_of_another_org_is_refused(
    rep_client: TestClient, other_org_factory: Factory, body: dict[str, object]
) -> None:
    body["documentId"] = str(create_document(other_org_factory).id)

    assert rep_client.post("/presentation-logs", json=body).status_code == 404
