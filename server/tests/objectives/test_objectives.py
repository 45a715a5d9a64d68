from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient

from caskline.core.clock import get_current_time, get_local_date
from caskline.objectives.notifications import notify_objective_dates
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.objectives import add_execution, add_objective

BODY = {
    "title": "Build a floor display",
    "evidence": "photo",
    "startDate": "2020-01-01",
    "endDate": "2090-01-01",
}


@pytest.fixture
def today(factory: Factory) -> date:
    return get_local_date(get_current_time(), factory.market.time_zone)


def list_notification_codes(client: TestClient) -> list[str]:
    return [item["code"] for item in client.get("/notifications").json()["items"]]


def run_nightly_job(factory: Factory) -> None:
    notify_objective_dates(factory.session, factory.org.id)
    factory.session.commit()


def test_an_executive_creates_an_objective(executive_client: TestClient) -> None:
    assert executive_client.post("/objectives", json=BODY).status_code == 201


def test_a_rep_cannot_create_an_objective(rep_client: TestClient) -> None:
    assert rep_client.post("/objectives", json=BODY).status_code == 403


def test_an_edit_cannot_move_the_end_before_the_start(
    factory: Factory, executive_client: TestClient
) -> None:
    url = f"/objectives/{add_objective(factory).id}"

    response = executive_client.patch(url, json={"endDate": "2000-01-01"})

    assert response.json()["fields"] == {"endDate": "before_start"}


def test_a_target_requires_number_evidence(executive_client: TestClient) -> None:
    response = executive_client.post("/objectives", json=BODY | {"target": 4})

    assert response.json()["fields"] == {"target": "not_allowed"}


def test_an_objective_with_executions_cannot_be_deleted(
    factory: Factory, executive_client: TestClient
) -> None:
    objective = add_objective(factory)
    add_execution(factory, objective, factory.create_account())

    response = executive_client.delete(f"/objectives/{objective.id}")

    assert response.json()["code"] == "objective_has_executions"


def test_a_running_objective_notifies_only_the_reps_of_its_markets(
    factory: Factory, executive_client: TestClient, rep_client: TestClient
) -> None:
    other_rep = factory.create_user(market_ids=[factory.create_market().id])

    executive_client.post("/objectives", json=BODY | {"marketIds": [str(factory.market.id)]})

    assert list_notification_codes(rep_client) == ["objective_started"]
    assert list_notification_codes(create_client(other_rep)) == []


def test_a_scheduled_objective_notifies_nobody_yet(
    executive_client: TestClient, rep_client: TestClient
) -> None:
    executive_client.post("/objectives", json=BODY | {"startDate": "2089-01-01"})

    assert list_notification_codes(rep_client) == []


def test_the_nightly_job_announces_an_objective_that_starts_today(
    factory: Factory, rep_client: TestClient, today: date
) -> None:
    add_objective(factory, start_date=today)

    run_nightly_job(factory)

    assert list_notification_codes(rep_client) == ["objective_started"]


def test_the_nightly_job_announces_an_ending_objective_once(
    factory: Factory, rep_client: TestClient, today: date
) -> None:
    add_objective(factory, end_date=today + timedelta(days=3))

    run_nightly_job(factory)
    run_nightly_job(factory)

    assert list_notification_codes(rep_client) == ["objective_ending"]
