from datetime import timedelta
from typing import Any

import pytest
from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.visits.models import VisitStatus
from caskline.visits.tasks import notify_open_visits
from tests.support.concurrency import run_concurrently
from tests.support.factory import Factory
from tests.support.jobs import JobQueue

TUESDAY = "2024-05-07T15:00:00Z"
WEDNESDAY = "2024-05-08T15:00:00Z"
METRES_PER_DEGREE_LATITUDE = 111_195


def check_in(client: TestClient, account: Account, at: str = TUESDAY, **fields: float) -> Any:
    body = {"accountId": str(account.id), "checkInAt": at, **fields}
    return client.post("/visits", json=body).json()


def end_visit(client: TestClient, visit: Any, status: str = "completed", **fields: str) -> Any:
    return client.patch(f"/visits/{visit['id']}", json={"status": status, **fields}).json()


def list_statuses(client: TestClient) -> list[str]:
    """Newest check-in first."""
    return [visit["status"] for visit in client.get("/visits").json()["items"]]


def get_last_visit(client: TestClient, account: Account) -> Any:
    return client.get(f"/accounts/{account.id}").json()["lastVisitAt"]


@pytest.mark.parametrize(("distance_m", "is_flagged"), [(300, False), (301, True), (1000, True)])
def test_check_in_is_flagged_beyond_300_metres(
    rep_client: TestClient, account: Account, distance_m: int, is_flagged: bool
) -> None:
    lat = account.lat + distance_m / METRES_PER_DEGREE_LATITUDE

    visit = check_in(rep_client, account, checkInLat=lat, checkInLng=account.lng)

    assert (visit["distanceM"], visit["flagged"]) == (distance_m, is_flagged)


def test_check_in_without_a_fix_opens_the_visit(rep_client: TestClient, account: Account) -> None:
    visit = check_in(rep_client, account)

    assert (visit["status"], visit["checkInLat"], visit["distanceM"]) == ("open", None, None)


def test_visit_synced_later_reports_its_capture_time(
    rep_client: TestClient, account: Account
) -> None:
    visit = end_visit(rep_client, check_in(rep_client, account), checkOutAt=WEDNESDAY)

    assert (visit["checkInAt"], visit["checkOutAt"]) == (TUESDAY, WEDNESDAY)
    assert get_last_visit(rep_client, account) == TUESDAY


def test_last_visit_never_moves_backward(rep_client: TestClient, account: Account) -> None:
    end_visit(rep_client, check_in(rep_client, account, WEDNESDAY))
    end_visit(rep_client, check_in(rep_client, account, TUESDAY))

    assert get_last_visit(rep_client, account) == WEDNESDAY


def test_wrong_device_clock_does_not_put_the_last_visit_in_the_future(
    factory: Factory, rep_client: TestClient, account: Account
) -> None:
    end_visit(rep_client, check_in(rep_client, account, "2150-01-01T00:00:00Z"))

    factory.session.refresh(account)
    assert account.last_visit_at is not None
    assert account.last_visit_at <= get_current_time()


def test_abandoned_visit_does_not_move_the_last_visit(
    rep_client: TestClient, account: Account
) -> None:
    end_visit(rep_client, check_in(rep_client, account), "abandoned")

    assert get_last_visit(rep_client, account) is None


@pytest.mark.parametrize("arrival_order", [(TUESDAY, WEDNESDAY), (WEDNESDAY, TUESDAY)])
def test_earlier_of_two_open_visits_is_abandoned(
    rep_client: TestClient, account: Account, arrival_order: tuple[str, str]
) -> None:
    for check_in_at in arrival_order:
        check_in(rep_client, account, check_in_at)

    assert list_statuses(rep_client) == ["open", "abandoned"]


def test_concurrent_check_ins_leave_one_visit_open(
    rep_client: TestClient, account: Account
) -> None:
    run_concurrently(5, lambda: check_in(rep_client, account))

    assert sorted(list_statuses(rep_client)) == ["abandoned"] * 4 + ["open"]


def test_late_check_out_completes_an_abandoned_visit(
    rep_client: TestClient, account: Account
) -> None:
    earlier_visit = check_in(rep_client, account, TUESDAY)
    check_in(rep_client, account, WEDNESDAY)

    end_visit(rep_client, earlier_visit)

    assert list_statuses(rep_client) == ["open", "completed"]


def test_completed_visit_cannot_be_abandoned(rep_client: TestClient, account: Account) -> None:
    visit = end_visit(rep_client, check_in(rep_client, account))

    assert end_visit(rep_client, visit, "abandoned")["status"] == "completed"


def test_only_the_owner_can_end_a_visit(
    rep_client: TestClient, executive_client: TestClient, account: Account
) -> None:
    assert end_visit(executive_client, check_in(rep_client, account))["code"] == "forbidden"


def test_completion_regenerates_insights(
    rep_client: TestClient, account: Account, jobs: JobQueue
) -> None:
    end_visit(rep_client, check_in(rep_client, account))

    assert ("insights.regenerate_account", [str(account.id)]) in jobs.pending


def test_list_filters_to_flagged_visits(
    factory: Factory, rep_client: TestClient, account: Account
) -> None:
    for distance_m in (None, 300, 900):
        factory.create_visit(account, distance_m=distance_m)

    page = rep_client.get(
        "/visits", params={"flaggedOnly": True, "marketId": str(account.market_id)}
    )

    assert [visit["distanceM"] for visit in page.json()["items"]] == [900]


@pytest.mark.parametrize(("days_ago", "expected_count"), [(2, 1), (-1, 0)])
def test_visit_left_open_overnight_prompts_its_owner_once(
    factory: Factory, rep_client: TestClient, account: Account, days_ago: int, expected_count: int
) -> None:
    check_in_at = get_current_time() - timedelta(days=days_ago)
    factory.create_visit(account, status=VisitStatus.OPEN, check_in_at=check_in_at)

    notify_open_visits(factory.session, factory.org.id)
    notify_open_visits(factory.session, factory.org.id)
    factory.session.commit()

    assert len(rep_client.get("/notifications?type=visit").json()["items"]) == expected_count
