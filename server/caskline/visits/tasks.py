from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time, get_local_date
from caskline.core.nightly import register_nightly_job
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.orgs.models import Market
from caskline.visits.models import Visit, VisitStatus


def describe_open_visit(visit: Visit, account_name: str) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.VISIT,
        code="visit_left_open",
        params={"accountName": account_name},
        title="Visit still open",
        body=f"You are still checked in at {account_name}. Complete or abandon the visit.",
        subject_type=SubjectType.VISIT,
        subject_id=visit.id,
        deduplication_key=f"visit_left_open:{visit.id}",
    )


@register_nightly_job
def notify_open_visits(session: Session, org_id: UUID) -> None:
    """Prompt, once, the owner of each visit still open from an earlier day in its market."""
    now = get_current_time()
    rows = session.execute(
        select(Visit, Account.name, Market.time_zone)
        .join(Account, Account.id == Visit.account_id)
        .join(Market, Market.id == Account.market_id)
        .where(Visit.org_id == org_id, Visit.status == VisitStatus.OPEN)
    ).all()
    for visit, account_name, time_zone in rows:
        if get_local_date(visit.check_in_at, time_zone) < get_local_date(now, time_zone):
            notify_users(session, org_id, [visit.user_id], describe_open_visit(visit, account_name))
