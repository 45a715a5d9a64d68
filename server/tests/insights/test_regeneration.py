from fastapi.testclient import TestClient
from sqlalchemy import select

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.core.nightly import nightly_jobs
from caskline.insights.models import InsightCode
from caskline.insights.tasks import regenerate_org_insights
from caskline.notifications.models import Notification
from tests.insights.support import create_overdue_account, generate_insights, list_open_insights
from tests.support.factory import Factory
from tests.support.jobs import JobQueue
from tests.support.sales import SalesLedger


def complete_visit(client: TestClient, account: Account) -> None:
    now = get_current_time().isoformat()
    visit = client.post("/visits", json={"accountId": str(account.id), "checkInAt": now}).json()
    changes = {"status": "completed", "checkOutAt": now}
    client.patch(f"/visits/{visit['id']}", json=changes).raise_for_status()


def list_notifications(factory: Factory) -> list[Notification]:
    return list(factory.session.scalars(select(Notification)))


def test_regeneration_is_a_nightly_job() -> None:
    assert regenerate_org_insights in nightly_jobs


def test_unchanged_insight_keeps_its_id(factory: Factory) -> None:
    account = create_overdue_account(factory)
    [first] = generate_insights(factory, account)

    [second] = generate_insights(factory, account)

    assert second.id == first.id


def test_archiving_removes_an_accounts_insights(factory: Factory) -> None:
    account = create_overdue_account(factory)
    assert len(generate_insights(factory, account)) == 1

    factory.update(account, archived=True)

    assert generate_insights(factory, account) == []


def test_completed_visit_clears_the_overdue_visit_and_keeps_sales_insights(
    factory: Factory, rep_client: TestClient, jobs: JobQueue
) -> None:
    account, ledger = create_overdue_account(factory), SalesLedger(factory)
    ledger.add_orders(account, factory.create_product(), range(0, 100, 7))
    ledger.add_orders(account, factory.create_product(), [23, 37, 51])
    assert len(generate_insights(factory, account)) == 2

    complete_visit(rep_client, account)
    jobs.run_all()

    [insight] = list_open_insights(factory, account)
    assert insight.code is InsightCode.REORDER_LATE


def test_owner_is_notified_once_of_the_best_insight(factory: Factory) -> None:
    create_overdue_account(factory, owner_user_id=factory.rep.id, tier="B")
    best_account = create_overdue_account(factory, owner_user_id=factory.rep.id, tier="A")

    generate_insights(factory, best_account)
    generate_insights(factory, best_account)

    [notification] = list_notifications(factory)
    assert (notification.user_id, notification.subject_id) == (factory.rep.id, best_account.id)


def test_owner_who_lost_the_market_is_not_notified(factory: Factory) -> None:
    owner = factory.create_user(market_ids=[])

    generate_insights(factory, create_overdue_account(factory, owner_user_id=owner.id))

    assert list_notifications(factory) == []
