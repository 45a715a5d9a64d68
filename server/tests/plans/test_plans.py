from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.clients import create_client
from tests.support.factory import Factory

TUESDAY = "2030-04-30"
WEDNESDAY = "2030-05-01"
WEEK = {"startDate": "2030-04-29", "endDate": "2030-05-05"}

PlanAccounts = Callable[[str, int], list[str]]


def add_stop(client: TestClient, day: str, account_id: str, **fields: object) -> Response:
    return client.post(f"/plan/{day}/stops", json={"accountId": account_id, **fields})


def list_stops(client: TestClient, day: str) -> Any:
    return client.get("/planned-visits", params={"startDate": day, "endDate": day}).json()["items"]


def list_account_ids(client: TestClient, day: str) -> list[str]:
    return [stop["accountId"] for stop in list_stops(client, day)]


def list_day_notes(client: TestClient) -> list[str]:
    return [note["text"] for note in client.get("/day-notes", params=WEEK).json()["items"]]


@pytest.fixture
def plan_accounts(factory: Factory, rep_client: TestClient) -> PlanAccounts:
    def add_new_accounts(day: str, count: int) -> list[str]:
        account_ids = [str(factory.create_account().id) for _ in range(count)]
        for account_id in account_ids:
            add_stop(rep_client, day, account_id)
        return account_ids

    return add_new_accounts


def test_stops_are_listed_in_the_order_added(
    rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    account_ids = plan_accounts(TUESDAY, 3)

    assert list_account_ids(rep_client, TUESDAY) == account_ids


def test_adding_an_existing_stop_succeeds_without_a_duplicate(
    rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    [account_id] = plan_accounts(TUESDAY, 1)

    response = add_stop(rep_client, TUESDAY, account_id)

    assert response.status_code == 204
    assert list_account_ids(rep_client, TUESDAY) == [account_id]


def test_the_twenty_first_stop_is_rejected(
    factory: Factory, rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    plan_accounts(TUESDAY, 20)

    response = add_stop(rep_client, TUESDAY, str(factory.create_account().id))

    assert (response.status_code, response.json()["code"]) == (409, "day_full")


def test_the_cap_holds_under_concurrent_requests(
    factory: Factory, rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    plan_accounts(TUESDAY, 18)
    account_ids = [str(factory.create_account().id) for _ in range(6)]

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda each: add_stop(rep_client, TUESDAY, each), account_ids))

    assert len(list_stops(rep_client, TUESDAY)) == 20


def test_reorder_ignores_unknown_ids_and_appends_unlisted_stops(
    factory: Factory, rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    first, second, third = plan_accounts(TUESDAY, 3)
    unplanned = str(factory.create_account().id)

    rep_client.put(f"/plan/{TUESDAY}/order", json={"accountIds": [third, unplanned]})

    assert list_account_ids(rep_client, TUESDAY) == [third, first, second]


def test_a_moved_stop_is_appended_to_the_target_day(
    rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    [moved] = plan_accounts(TUESDAY, 1)
    [existing] = plan_accounts(WEDNESDAY, 1)

    rep_client.patch(f"/plan/{TUESDAY}/stops/{moved}", json={"date": WEDNESDAY})

    assert list_account_ids(rep_client, TUESDAY) == []
    assert list_account_ids(rep_client, WEDNESDAY) == [existing, moved]


def test_a_move_to_a_full_day_is_rejected(
    rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    [account_id] = plan_accounts(TUESDAY, 1)
    plan_accounts(WEDNESDAY, 20)

    response = rep_client.patch(f"/plan/{TUESDAY}/stops/{account_id}", json={"date": WEDNESDAY})

    assert response.json()["code"] == "day_full"


def test_a_move_onto_the_same_account_keeps_both_notes(
    factory: Factory, rep_client: TestClient
) -> None:
    account_id = str(factory.create_account().id)
    add_stop(rep_client, TUESDAY, account_id, note="Bring samples")
    add_stop(rep_client, WEDNESDAY, account_id, note="Check the cooler")

    rep_client.patch(f"/plan/{TUESDAY}/stops/{account_id}", json={"date": WEDNESDAY})

    [stop] = list_stops(rep_client, WEDNESDAY)
    assert stop["note"] == "Check the cooler\nBring samples"


def test_removing_a_stop_twice_succeeds(
    rep_client: TestClient, plan_accounts: PlanAccounts
) -> None:
    [account_id] = plan_accounts(TUESDAY, 1)
    rep_client.delete(f"/plan/{TUESDAY}/stops/{account_id}")

    response = rep_client.delete(f"/plan/{TUESDAY}/stops/{account_id}")

    assert response.status_code == 204
    assert list_stops(rep_client, TUESDAY) == []


def test_a_colleague_does_not_see_the_plan(factory: Factory, plan_accounts: PlanAccounts) -> None:
    plan_accounts(TUESDAY, 1)

    assert list_stops(create_client(factory.create_user()), TUESDAY) == []


def test_a_later_day_note_replaces_the_earlier_one(rep_client: TestClient) -> None:
    rep_client.put(f"/plan/{TUESDAY}/note", json={"text": "First"})
    rep_client.put(f"/plan/{TUESDAY}/note", json={"text": "Second"})

    assert list_day_notes(rep_client) == ["Second"]


def test_an_empty_text_deletes_the_day_note(rep_client: TestClient) -> None:
    rep_client.put(f"/plan/{TUESDAY}/note", json={"text": "First"})
    rep_client.put(f"/plan/{TUESDAY}/note", json={"text": " "})

    assert list_day_notes(rep_client) == []
