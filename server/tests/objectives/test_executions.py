from collections.abc import Callable
from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from caskline.accounts.models import Account
from caskline.calls.models import CallOutcome, PhoneCall
from caskline.core.clock import get_current_time
from caskline.objectives.models import EvidenceType, Objective
from tests.support.factory import Factory
from tests.support.objectives import add_execution, add_objective, add_photo
from tests.support.replica import Replica

MAY = {"start_date": date(2024, 5, 1), "end_date": date(2024, 5, 31)}

PostRequest = Callable[..., Response]


@pytest.fixture
def post_execution(factory: Factory, rep_client: TestClient, account: Account) -> PostRequest:
    visit = factory.create_visit(account)

    def post(objective: Objective, **fields: object) -> Response:
        body = {
            "objectiveId": str(objective.id),
            "accountId": str(account.id),
            "visitId": str(visit.id),
            "status": "done",
            "value": "yes",
        }
        return rep_client.post("/objective-executions", json=body | fields)

    return post


def create_call(factory: Factory, account: Account) -> PhoneCall:
    return factory.create(
        PhoneCall,
        account_id=account.id,
        user_id=factory.rep.id,
        outcome=CallOutcome.CONNECTED,
        called_at=get_current_time(),
    )


def test_an_execution_can_belong_to_a_call(
    factory: Factory, account: Account, post_execution: PostRequest
) -> None:
    call = create_call(factory, account)

    response = post_execution(add_objective(factory), visitId=None, callId=str(call.id))

    assert response.json()["callId"] == str(call.id)


def test_an_execution_needs_a_visit_or_a_call(
    factory: Factory, post_execution: PostRequest
) -> None:
    assert post_execution(add_objective(factory), visitId=None).status_code == 422


def test_an_execution_cannot_join_another_users_visit(
    factory: Factory, account: Account, post_execution: PostRequest
) -> None:
    visit = factory.create_visit(account, user_id=factory.create_user().id)

    assert post_execution(add_objective(factory), visitId=str(visit.id)).status_code == 403


@pytest.mark.parametrize(
    ("evidence", "value", "expected_fields"),
    [
        (EvidenceType.PHOTO, None, {"photoId": "missing"}),
        (EvidenceType.YES_NO, "no", {"value": "invalid"}),
        (EvidenceType.NUMBER, None, {"value": "missing"}),
        (EvidenceType.NUMBER, "nan", {"value": "invalid"}),
    ],
)
def test_done_requires_the_evidence(
    factory: Factory,
    post_execution: PostRequest,
    evidence: EvidenceType,
    value: str | None,
    expected_fields: dict[str, str],
) -> None:
    response = post_execution(add_objective(factory, evidence=evidence), value=value)

    assert response.json()["fields"] == expected_fields


def test_failed_requires_a_reason(factory: Factory, post_execution: PostRequest) -> None:
    response = post_execution(add_objective(factory), status="failed", value="no", reason="  ")

    assert response.json()["fields"] == {"reason": "missing"}


@pytest.mark.parametrize(("value", "expected_status"), [("3.5", 422), ("4", 201)])
def test_done_requires_reaching_the_target(
    factory: Factory, post_execution: PostRequest, value: str | None, expected_status: int
) -> None:
    objective = add_objective(factory, evidence=EvidenceType.NUMBER, target=4)

    assert post_execution(objective, value=value).status_code == expected_status


def test_a_photo_from_another_account_is_rejected(
    factory: Factory, post_execution: PostRequest
) -> None:
    objective = add_objective(factory, evidence=EvidenceType.PHOTO)
    photo = add_photo(factory, factory.create_account())

    response = post_execution(objective, value=None, photoId=str(photo.id))

    assert response.json()["fields"] == {"photoId": "wrong_account"}


@pytest.mark.parametrize(
    ("executed_at", "expected_status"),
    [("2024-06-01T04:59:00Z", 201), ("2024-06-01T05:00:00Z", 422), ("2024-05-01T04:59:00Z", 422)],
)
def test_dates_apply_to_the_capture_time_in_the_markets_time_zone(
    factory: Factory, post_execution: PostRequest, executed_at: str, expected_status: int
) -> None:
    response = post_execution(add_objective(factory, **MAY), executedAt=executed_at)

    assert response.status_code == expected_status


def test_an_objective_of_another_market_is_rejected(
    factory: Factory, post_execution: PostRequest
) -> None:
    objective = add_objective(factory, market_ids=[factory.create_market().id])

    assert post_execution(objective).json()["code"] == "objective_not_running"


def test_an_edit_after_the_capture_does_not_reject_it(
    factory: Factory, executive_client: TestClient, post_execution: PostRequest
) -> None:
    objective = add_objective(factory, **MAY)
    changes = {"endDate": "2024-05-02", "marketIds": [str(factory.create_market().id)]}
    executive_client.patch(f"/objectives/{objective.id}", json=changes).raise_for_status()

    assert post_execution(objective, executedAt="2024-05-20T15:00:00Z").status_code == 201


def test_an_old_execution_replicates_while_its_objective_runs(
    factory: Factory, rep_client: TestClient, account: Account
) -> None:
    executed_at = get_current_time() - timedelta(days=200)
    execution = add_execution(factory, add_objective(factory), account, executed_at=executed_at)
    add_execution(factory, add_objective(factory, **MAY), account, executed_at=executed_at)
    replica = Replica(rep_client)

    replica.pull()

    assert replica.get_ids("objectiveExecutions") == {execution.id}


def test_a_call_with_another_account_is_rejected(
    factory: Factory, post_execution: PostRequest
) -> None:
    call = create_call(factory, factory.create_account())

    response = post_execution(add_objective(factory), visitId=None, callId=str(call.id))

    assert response.json()["fields"] == {"callId": "wrong_account"}
