from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app
from caskline.core.nightly import register_nightly_job
from caskline.insights.generation.regeneration import (
    regenerate_account_insights,
    regenerate_market_insights,
)
from caskline.insights.notifications import notify_top_insights
from caskline.insights.scheduling import REGENERATE_ACCOUNT_TASK, REGENERATE_ORG_TASK
from caskline.orgs.models import Market


@register_nightly_job
def regenerate_org_insights(session: Session, org_id: UUID) -> None:
    """Commit market by market, so that users never wait for the whole org's row locks."""
    for market in session.scalars(select(Market).where(Market.org_id == org_id)).all():
        regenerate_market_insights(session, market)
        session.commit()
    notify_top_insights(session, org_id)


@celery_app.task(name=REGENERATE_ORG_TASK)
def regenerate_org(org_id: str) -> None:
    with begin_transaction() as session:
        regenerate_org_insights(session, UUID(org_id))


@celery_app.task(name=REGENERATE_ACCOUNT_TASK)
def regenerate_account(account_id: str) -> None:
    with begin_transaction() as session:
        # Undoing an import can delete the account before the task runs.
        if account := session.get(Account, UUID(account_id)):
            regenerate_account_insights(session, account)
