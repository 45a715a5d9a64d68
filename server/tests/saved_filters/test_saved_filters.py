from uuid import uuid4

from fastapi.testclient import TestClient

SAVED_FILTER = {
    "id": str(uuid4()),
    "kind": "dashboard",
    "name": "Tier A, last 90 days",
    "criteria": {"tier": "A", "range": "last90Days", "isMine": True, "notVisitedDays": 30},
}


def test_saved_filter_reaches_its_owners_replica(rep_client: TestClient) -> None:
    rep_client.post("/saved-filters", json=SAVED_FILTER)

    assert rep_client.get("/sync/changes").json()["records"]["savedFilters"] == [SAVED_FILTER]


def test_deleted_filter_leaves_the_list(rep_client: TestClient) -> None:
    assert rep_client.post("/saved-filters", json=SAVED_FILTER).status_code == 201

    rep_client.delete(f"/saved-filters/{SAVED_FILTER['id']}")

    assert rep_client.get("/saved-filters").json()["items"] == []


def test_admin_does_not_see_another_users_filter(
    rep_client: TestClient, admin_client: TestClient
) -> None:
    rep_client.post("/saved-filters", json=SAVED_FILTER)

    assert admin_client.get("/saved-filters").json()["items"] == []
    assert admin_client.get("/sync/changes").json()["records"]["savedFilters"] == []


def test_admin_cannot_delete_another_users_filter(
    rep_client: TestClient, admin_client: TestClient
) -> None:
    rep_client.post("/saved-filters", json=SAVED_FILTER)

    assert admin_client.delete(f"/saved-filters/{SAVED_FILTER['id']}").status_code == 404


def test_blank_name_is_rejected(rep_client: TestClient) -> None:
    assert rep_client.post("/saved-filters", json=SAVED_FILTER | {"name": " "}).status_code == 422
