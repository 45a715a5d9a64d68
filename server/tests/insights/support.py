from datetime import timedelta

from sqlalchemy import select

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.insights.models import Insight, InsightStatus
from caskline.insights.tasks import regenerate_org
from tests.support.factory import Factory


def list_open_insights(factory: Factory, account: Account) -> list[Insight]:
    query = (
        select(Insight)
        .where(Insight.account_id == account.id, Insight.status == InsightStatus.NEW)
        .order_by(Insight.score.desc())
        .execution_options(populate_existing=True)
    )
    return list(factory.session.scalars(query))


def generate_insights(factory: Factory, account: Account) -> list[Insight]:
    """Regenerate the org and return the open insights of `account`, best first."""
    regenerate_org(str(factory.org.id))
    return list_open_insights(factory, account)


def create_overdue_account(factory: Factory, **values: object) -> Account:
    return factory.create_account(last_visit_at=get_current_time() - timedelta(days=45), **values)
