"""How other domains ask for insights to be regenerated once their transaction commits."""

from uuid import UUID

from sqlalchemy.orm import Session

from caskline.core.jobs import enqueue_job

REGENERATE_ACCOUNT_TASK = "insights.regenerate_account"
REGENERATE_ORG_TASK = "insights.regenerate_org"


def schedule_account_insights(session: Session, account_id: UUID) -> None:
    """Call after a visit, shelf photo or objective execution of the account has changed."""
    enqueue_job(session, REGENERATE_ACCOUNT_TASK, account_id)


def schedule_org_insights(session: Session, org_id: UUID) -> None:
    """Call after the org's sales have changed."""
    enqueue_job(session, REGENERATE_ORG_TASK, org_id)
