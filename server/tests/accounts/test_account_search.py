from datetime import timedelta
from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Channel, Tier
from caskline.core.clock import get_current_time
from tests.support.factory import Factory


def list_names(client: TestClient, **params: Any) -> list[str]:
    """Follow the cursor through pages of two."""
    names: list[str] = []
    while True:
        page = client.get("/accounts", params=params | {"limit": 2}).json()
        names += [account["name"] for account in page["items"]]
        if page["nextCursor"] is None:
            return names
        params["cursor"] = page["nextCursor"]


@pytest.mark.parametrize(
    "search", ["cafe MUNSTER", "münster court", "88 court", "gomez", "(515) 555-0142", "5550142"]
)
def test_search_matches_name_address_contact_and_phone(
    factory: Factory, rep_client: TestClient, search: str
) -> None:
    account = factory.create_account(name="Café Münster", address="88 Court Ave")
    factory.create_contact(account, name="Rosa Gómez", phone="515.555.0142")
    factory.create_account(name="Other")

    assert list_names(rep_client, search=search) == ["Café Münster"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "\N{FULLWIDTH PERCENT SIGN}"])
def test_search_treats_wildcards_as_text(
    factory: Factory, rep_client: TestClient, search: str
) -> None:
    factory.create_account(name="100% a_b \\")
    factory.create_account(name="Other")

    assert "Other" not in list_names(rep_client, search=search)


def test_each_filter_selects_the_matching_account(
    factory: Factory, executive_client: TestClient
) -> None:
    market_id, distributor_id, supplier_id = factory.create_market().id, uuid4(), uuid4()
    factory.create_account(name="Other", last_visit_at=get_current_time())
    factory.create_account(
        name="Match",
        market_id=market_id,
        distributor_ids=[distributor_id],
        supplier_ids=[supplier_id],
        owner_user_id=factory.rep.id,
        channel=Channel.ON_PREMISE,
        tier=Tier.A,
        last_visit_at=get_current_time() - timedelta(days=31),
    )
    filters = {
        "marketId": str(market_id),
        "distributorId": str(distributor_id),
        "supplierId": str(supplier_id),
        "ownerUserId": str(factory.rep.id),
        "channel": "on_premise",
        "tier": ["A", "C"],
        "notVisitedDays": 30,
    }

    results = {key: list_names(executive_client, **{key: value}) for key, value in filters.items()}

    assert results == {key: ["Match"] for key in filters}


def test_archived_accounts_are_listed_separately(factory: Factory, rep_client: TestClient) -> None:
    factory.create_account(name="Active")
    factory.create_account(name="Archived", archived=True)

    assert (list_names(rep_client), list_names(rep_client, archived=True)) == (
        ["Active"],
        ["Archived"],
    )


def test_name_sort_ignores_case_and_accents(factory: Factory, rep_client: TestClient) -> None:
    for name in ["Zed", "Élan", "apple", "Fig", "Bar"]:
        factory.create_account(name=name)

    assert list_names(rep_client) == ["apple", "Bar", "Élan", "Fig", "Zed"]


def test_paging_keeps_rows_with_equal_sort_keys(factory: Factory, rep_client: TestClient) -> None:
    names = {factory.create_account().name for _ in range(5)}

    assert sorted(list_names(rep_client, sort="distance", lat=41.1, lng=-93.3)) == sorted(names)


def test_distance_sort_crosses_the_antimeridian(factory: Factory, rep_client: TestClient) -> None:
    for name, lng in [("Far", 170), ("Near", -179.9), ("Middle", 179)]:
        factory.create_account(name=name, lat=0, lng=lng)

    assert list_names(rep_client, sort="distance", lat=0, lng=179.9) == ["Near", "Middle", "Far"]


def test_distance_sort_requires_a_position(rep_client: TestClient) -> None:
    assert rep_client.get("/accounts?sort=distance").status_code == 422


def test_last_visit_sort_starts_with_never_visited(
    factory: Factory, rep_client: TestClient
) -> None:
    factory.create_account(name="Recent", last_visit_at=get_current_time())
    factory.create_account(name="Never")
    factory.create_account(name="Old", last_visit_at=get_current_time() - timedelta(days=9))

    assert list_names(rep_client, sort="last_visit") == ["Never", "Old", "Recent"]


def test_listed_account_equals_the_account_detail(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account(
        distributor_ids=[uuid4()], owner_user_id=factory.rep.id, last_visit_at=get_current_time()
    )

    [listed_account] = rep_client.get("/accounts").json()["items"]

    assert listed_account == rep_client.get(f"/accounts/{account.id}").json()


def test_second_search_uses_its_own_terms(factory: Factory, rep_client: TestClient) -> None:
    factory.create_account(name="Corner Tap")
    factory.create_account(name="Harbor Wines")
    list_names(rep_client, search="corner")

    assert list_names(rep_client, search="harbor") == ["Harbor Wines"]
