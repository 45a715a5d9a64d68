from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.insights.models import Insight, InsightCode, InsightStatus
from tests.support.factory import Factory


def create_insight(factory: Factory, account: Account, **values: Any) -> Insight:
    defaults = {
        "account_id": account.id,
        "code": InsightCode.VISIT_OVERDUE,
        "params": {
            "code": "visit_overdue",
            "tier": "B",
            "intervalDays": 30,
            "idleDays": 45,
            "lastVisitDate": "2025-05-06",
        },
        "fingerprint": str(uuid4()),
        "action": "Schedule a visit",
        "reason": "The last visit was 45 days ago.",
        "score": 0.5,
    }
    return factory.create(Insight, **defaults | values)


def list_scores(client: TestClient, **params: Any) -> list[float]:
    return [item["score"] for item in client.get("/insights", params=params).json()["items"]]


def set_status(client: TestClient, insight: Insight, status: str) -> int:
    return client.patch(f"/insights/{insight.id}", json={"status": status}).status_code


def test_list_pages_by_descending_score(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    for score in (0.2, 0.9, 0.5):
        create_insight(factory, account, score=score)

    first_page = rep_client.get("/insights", params={"limit": 2}).json()

    assert [item["score"] for item in first_page["items"]] == [0.9, 0.5]
    assert list_scores(rep_client, cursor=first_page["nextCursor"]) == [0.2]


def test_list_leaves_out_other_markets_and_orgs(
    factory: Factory, other_org_factory: Factory, rep_client: TestClient
) -> None:
    create_insight(factory, factory.create_account(market_id=factory.create_market().id))
    create_insight(other_org_factory, other_org_factory.create_account())

    assert list_scores(rep_client) == []


def test_list_leaves_out_archived_accounts(factory: Factory, rep_client: TestClient) -> None:
    create_insight(factory, factory.create_account(archived=True))

    assert list_scores(rep_client) == []


def test_owner_filter_follows_the_current_owner(factory: Factory, rep_client: TestClient) -> None:
    create_insight(factory, factory.create_account(owner_user_id=factory.rep.id), score=0.1)
    create_insight(factory, factory.create_account(), user_id=factory.rep.id)

    assert list_scores(rep_client, ownerUserId=str(factory.rep.id)) == [0.1]


def test_counts_cover_open_insights_by_code(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    create_insight(factory, account)
    create_insight(factory, account)
    create_insight(factory, account, status=InsightStatus.DONE)

    counts = rep_client.get("/insights/counts").json()

    assert counts == {"items": [{"code": "visit_overdue", "count": 2}]}


def test_done_records_who_resolved_it(factory: Factory, rep_client: TestClient) -> None:
    insight = create_insight(factory, factory.create_account())

    set_status(rep_client, insight, "done")

    factory.session.refresh(insight)
    assert (insight.status, insight.resolved_by_user_id) == (InsightStatus.DONE, factory.rep.id)


def test_dismissed_insights_page_from_the_most_recent(
    factory: Factory, rep_client: TestClient
) -> None:
    account = factory.create_account()
    for score in (0.9, 0.1):
        set_status(rep_client, create_insight(factory, account, score=score), "dismissed")

    page = rep_client.get("/insights", params={"status": "dismissed", "limit": 1}).json()

    assert page["items"][0]["score"] == 0.1
    assert list_scores(rep_client, status="dismissed", cursor=page["nextCursor"]) == [0.9]


def test_reopening_keeps_the_limit_of_five(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    dismissed = create_insight(factory, account, score=0.05, status=InsightStatus.DISMISSED)
    for score in (0.1, 0.2, 0.3, 0.4, 0.5):
        create_insight(factory, account, score=score)

    set_status(rep_client, dismissed, "new")

    assert list_scores(rep_client) == [0.5, 0.4, 0.3, 0.2, 0.05]


def test_insight_of_another_market_cannot_be_changed(
    factory: Factory, rep_client: TestClient
) -> None:
    account = factory.create_account(market_id=factory.create_market().id)

    assert set_status(rep_client, create_insight(factory, account), "done") == 404
