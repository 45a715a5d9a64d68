import pytest
from fastapi.testclient import TestClient

from tests.support.factory import Factory

MARKET = {"name": "Omaha", "timeZone": "America/Chicago", "centerLat": 41.26, "centerLng": -95.93}


def test_settings_update_changes_only_the_given_fields(admin_client: TestClient) -> None:
    org = admin_client.patch("/org", json={"sessionTimeoutMin": 5, "suspendAfterDays": 0}).json()

    assert (org["sessionTimeoutMin"], org["suspendAfterDays"], org["visitIntervalDaysA"]) == (
        5,
        0,
        14,
    )


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("sessionTimeoutMin", 4),
        ("sessionTimeoutMin", 481),
        ("suspendAfterDays", -1),
        ("visitIntervalDaysB", 0),
        ("latestVersion", "next"),
        ("currency", "dollars"),
    ],
)
def test_settings_reject_a_value_out_of_range(
    admin_client: TestClient, field_name: str, value: object
) -> None:
    assert list(admin_client.patch("/org", json={field_name: value}).json()["fields"]) == [
        field_name
    ]


@pytest.mark.parametrize(
    ("minimum", "latest", "expected_status"),
    [("1.9.0", "1.10.0", 200), ("1.4.0", "1.4", 200), ("1.10.0", "1.9.0", 422)],
)
def test_the_minimum_version_cannot_exceed_the_latest(
    admin_client: TestClient, minimum: str, latest: str, expected_status: int
) -> None:
    body = {"minSupportedVersion": minimum, "latestVersion": latest}

    assert admin_client.patch("/org", json=body).status_code == expected_status


def test_settings_need_the_admin_flag(executive_client: TestClient) -> None:
    assert executive_client.patch("/org", json={"sessionTimeoutMin": 480}).status_code == 403


def test_a_new_market_is_listed(admin_client: TestClient) -> None:
    market = admin_client.post("/markets", json=MARKET).json()

    assert market.items() >= MARKET.items()
    assert admin_client.get("/markets").json()["items"] == [market]


def test_a_market_name_is_unique_in_any_letter_case(
    factory: Factory, admin_client: TestClient
) -> None:
    factory.create_market(name="OMAHA")

    assert admin_client.post("/markets", json=MARKET).json()["fields"] == {"name": "duplicate_name"}


def test_another_org_can_use_the_same_market_name(
    other_org_factory: Factory, admin_client: TestClient
) -> None:
    other_org_factory.create_market(name="Omaha")

    assert admin_client.post("/markets", json=MARKET).status_code == 201


def test_a_market_can_change_the_letter_case_of_its_name(
    factory: Factory, admin_client: TestClient
) -> None:
    market = factory.create_market(name="omaha")

    assert (
        admin_client.patch(f"/markets/{market.id}", json={"name": "Omaha"}).json()["name"]
        == "Omaha"
    )


def test_a_market_needs_an_iana_time_zone(admin_client: TestClient) -> None:
    response = admin_client.post("/markets", json=MARKET | {"timeZone": "Central"})

    assert response.json()["fields"] == {"timeZone": "invalid_time_zone"}


def test_time_zones_are_listed_by_place(admin_client: TestClient) -> None:
    time_zones = admin_client.get("/time-zones").json()

    assert "America/Chicago" in time_zones
    assert "EST" not in time_zones


def test_a_new_market_needs_the_admin_flag(executive_client: TestClient) -> None:
    assert executive_client.post("/markets", json=MARKET).status_code == 403
