from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from caskline.accounts import service
from caskline.accounts.models import LocationPrecision
from caskline.geocoding.localities import Location
from tests.support.concurrency import run_concurrently
from tests.support.factory import Factory


@pytest.fixture(autouse=True)
def fixed_geocoder(monkeypatch: pytest.MonkeyPatch) -> None:
    location = Location(10, 20, LocationPrecision.POSTAL_CODE)
    monkeypatch.setattr(service, "locate_address", lambda *_arguments: location)


@pytest.fixture
def body(factory: Factory) -> dict[str, Any]:
    return {
        "name": "Café Münster",
        "channel": "on_premise",
        "tier": "A",
        "address": "88 Court Ave",
        "marketId": str(factory.market.id),
    }


def get_location(account: dict[str, Any]) -> tuple[float, float, str]:
    return account["lat"], account["lng"], account["locationPrecision"]


def test_account_without_coordinates_is_geocoded(
    rep_client: TestClient, body: dict[str, Any]
) -> None:
    assert get_location(rep_client.post("/accounts", json=body).json()) == (10, 20, "postal_code")


def test_given_coordinates_are_exact(rep_client: TestClient, body: dict[str, Any]) -> None:
    account = rep_client.post("/accounts", json=body | {"lat": 0, "lng": -93.6}).json()

    assert get_location(account) == (0, -93.6, "exact")


def test_creating_rep_becomes_the_owner(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    assert rep_client.post("/accounts", json=body).json()["ownerUserId"] == str(factory.rep.id)


@pytest.mark.parametrize(
    ("change", "expected_fields"),
    [
        ({"name": " A "}, {"name": "string_too_short"}),
        ({"name": "x" * 121}, {"name": "string_too_long"}),
        ({"lat": 90.1, "lng": 0}, {"lat": "less_than_equal"}),
        ({"lat": 0, "lng": -180.1}, {"lng": "greater_than_equal"}),
        ({"lat": 41}, {"body": "incomplete_position"}),
    ],
)
def test_invalid_account_is_rejected(
    rep_client: TestClient,
    body: dict[str, Any],
    change: dict[str, Any],
    expected_fields: dict[str, str],
) -> None:
    assert rep_client.post("/accounts", json=body | change).json()["fields"] == expected_fields


def test_duplicate_ignores_case_accents_and_spacing(
    rep_client: TestClient, body: dict[str, Any]
) -> None:
    existing_id = rep_client.post("/accounts", json=body).json()["id"]

    error = rep_client.post("/accounts", json=body | {"name": "CAFE  munster"}).json()

    assert (error["code"], error["existingId"]) == ("duplicate_account", existing_id)


def test_duplicate_in_another_market_is_not_identified(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    market_id = factory.create_market().id
    factory.create_account(name=body["name"], address=body["address"], market_id=market_id)

    response = rep_client.post("/accounts", json=body)

    assert (response.status_code, response.json().get("existingId")) == (409, None)


def test_same_name_at_another_address_is_accepted(
    factory: Factory, rep_client: TestClient, body: dict[str, Any]
) -> None:
    factory.create_account(name=body["name"])

    assert rep_client.post("/accounts", json=body).status_code == 201


def test_concurrent_duplicates_create_one_account(
    rep_client: TestClient, body: dict[str, Any]
) -> None:
    responses = run_concurrently(5, lambda: rep_client.post("/accounts", json=body))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_rename_to_a_duplicate_is_rejected(factory: Factory, rep_client: TestClient) -> None:
    existing, account = factory.create_account(), factory.create_account()

    error = rep_client.patch(f"/accounts/{account.id}", json={"name": existing.name}).json()

    assert error["existingId"] == str(existing.id)


def test_account_limit_is_enforced(
    factory: Factory, rep_client: TestClient, body: dict[str, Any], monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "MAX_ACCOUNTS_PER_ORG", 1)
    factory.create_account()

    assert rep_client.post("/accounts", json=body).json()["code"] == "account_limit_reached"


def test_concurrent_creates_stop_at_the_account_limit(
    rep_client: TestClient, body: dict[str, Any], monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "MAX_ACCOUNTS_PER_ORG", 1)

    status_codes = run_concurrently(
        8, lambda: rep_client.post("/accounts", json=body | {"name": str(uuid4())}).status_code
    )

    assert sorted(status_codes) == [201] + [409] * 7


def test_create_is_retryable_while_an_import_holds_the_capacity_lock(
    factory: Factory, rep_client: TestClient, body: dict[str, Any], monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "CAPACITY_LOCK_TIMEOUT", "1ms")
    service.require_account_capacity(factory.session, factory.org.id, additional_count=1)

    assert rep_client.post("/accounts", json=body).status_code == 503


def test_edits_to_different_fields_merge(factory: Factory, rep_client: TestClient) -> None:
    path = f"/accounts/{factory.create_account().id}"
    rep_client.patch(path, json={"tier": "A"})

    account = rep_client.patch(path, json={"name": "Renamed"}).json()

    assert (account["tier"], account["name"]) == ("A", "Renamed")


@pytest.mark.parametrize("change", [{"address": "1 New St"}, {"lat": None, "lng": None}])
def test_edit_geocodes_again(
    factory: Factory, rep_client: TestClient, change: dict[str, Any]
) -> None:
    account = rep_client.patch(f"/accounts/{factory.create_account().id}", json=change).json()

    assert get_location(account) == (10, 20, "postal_code")


def test_unchanged_address_keeps_the_coordinates(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account(lat=1, lng=2)

    response = rep_client.patch(f"/accounts/{account.id}", json={"address": account.address})

    assert get_location(response.json()) == (1, 2, "exact")


def test_references_to_another_org_are_rejected(
    factory: Factory, other_org_factory: Factory, admin_client: TestClient
) -> None:
    path = f"/accounts/{factory.create_account().id}"
    changes: list[dict[str, object]] = [
        {"marketId": str(other_org_factory.market.id)},
        {"ownerUserId": str(other_org_factory.rep.id)},
        {"distributorIds": [str(other_org_factory.create_distributor().id)]},
    ]

    assert [admin_client.patch(path, json=change).status_code for change in changes] == [404] * 3


@pytest.mark.parametrize(
    ("change", "expected_fields"),
    [
        ({"phone": "+1 (515) 555-0100", "email": "marta@example.com"}, None),
        ({"phone": None, "email": None}, None),
        ({"phone": "call me"}, {"phone": "string_pattern_mismatch"}),
        ({"phone": "555-01"}, {"phone": "invalid_phone"}),
        ({"email": "marta@"}, {"email": "value_error"}),
    ],
)
def test_contact_validation(
    factory: Factory,
    rep_client: TestClient,
    change: dict[str, Any],
    expected_fields: dict[str, str] | None,
) -> None:
    contact = factory.create_contact(factory.create_account())

    response = rep_client.patch(f"/contacts/{contact.id}", json=change)

    assert response.json().get("fields") == expected_fields
