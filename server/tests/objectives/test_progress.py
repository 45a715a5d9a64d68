import pytest
from fastapi.testclient import TestClient

from caskline.objectives.models import ExecutionStatus, Objective
from tests.support.factory import Factory
from tests.support.objectives import add_execution, add_objective


@pytest.fixture
def objective(factory: Factory) -> Objective:
    return add_objective(factory)


def get_counts(client: TestClient) -> tuple[int, int, int]:
    [progress] = client.get("/objective-progress").json()["items"]
    return progress["doneCount"], progress["failedCount"], progress["accountCount"]


def test_the_latest_execution_at_an_account_counts(
    factory: Factory, executive_client: TestClient, objective: Objective
) -> None:
    account = factory.create_account()
    add_execution(factory, objective, account)
    add_execution(factory, objective, account, status=ExecutionStatus.FAILED)

    assert get_counts(executive_client) == (0, 1, 1)


def test_only_active_accounts_in_the_objectives_markets_count(
    factory: Factory, executive_client: TestClient, objective: Objective
) -> None:
    factory.create_account()
    add_execution(factory, objective, factory.create_account(archived=True))
    add_execution(factory, objective, factory.create_account(market_id=factory.create_market().id))

    assert get_counts(executive_client) == (0, 0, 1)


def test_a_rep_sees_progress_in_their_own_markets(factory: Factory, rep_client: TestClient) -> None:
    objective = add_objective(factory, market_ids=[])
    add_execution(factory, objective, factory.create_account())
    add_execution(factory, objective, factory.create_account(market_id=factory.create_market().id))

    assert get_counts(rep_client) == (1, 0, 1)


def test_progress_by_rep_follows_account_ownership(
    factory: Factory, executive_client: TestClient, objective: Objective
) -> None:
    owner = factory.create_user()
    add_execution(factory, objective, factory.create_account(owner_user_id=owner.id))
    factory.create_account()

    owners = executive_client.get(f"/objectives/{objective.id}/owners").json()["items"]

    assert [(each["ownerUserId"], each["doneCount"]) for each in owners] == [
        (str(owner.id), 1),
        (None, 0),
    ]


@pytest.mark.parametrize("status", ["open", "done", "failed"])
def test_accounts_filter_by_status(
    factory: Factory, executive_client: TestClient, objective: Objective, status: str
) -> None:
    factory.create_account(name="open")
    for each in ExecutionStatus:
        add_execution(factory, objective, factory.create_account(name=each), status=each)

    page = executive_client.get(f"/objectives/{objective.id}/accounts", params={"status": status})

    assert [account["name"] for account in page.json()["items"]] == [status]


def test_an_account_carries_its_latest_evidence(
    factory: Factory, executive_client: TestClient, objective: Objective
) -> None:
    account = factory.create_account()
    add_execution(factory, objective, account, value="no", status=ExecutionStatus.FAILED)
    add_execution(factory, objective, account, value="yes")

    [item] = executive_client.get(f"/objectives/{objective.id}/accounts").json()["items"]

    assert item["execution"]["value"] == "yes"
