from caskline.insights.models import Insight
from tests.insights.support import create_overdue_account, generate_insights
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def add_insight(factory: Factory) -> Insight:
    insight = generate_insights(factory, create_overdue_account(factory))[0]
    factory.session.commit()
    return insight


def list_insights(factory: Factory) -> ScopeRequest:
    return ScopeRequest(params={"accountId": add_insight(factory).account_id})


def count_insights(factory: Factory) -> ScopeRequest:
    return ScopeRequest(params={"accountId": add_insight(factory).account_id})


def update_insight(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"insight_id": add_insight(factory).id}, json={"status": "done"})
