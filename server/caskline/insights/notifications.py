from uuid import UUID

from sqlalchemy import any_, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.scope import Role
from caskline.insights.models import Insight, InsightStatus
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.users.models import User, UserStatus


def notify_top_insights(session: Session, org_id: UUID) -> None:
    """Tell each account owner of their best open insight, once per insight."""
    rows = session.execute(
        select(User.id, Account.name, Insight)
        .select_from(Insight)
        .join(Account)
        .join(User, User.id == Account.owner_user_id)
        .where(
            Insight.org_id == org_id,
            Insight.status == InsightStatus.NEW,
            ~Account.archived,
            User.status == UserStatus.ACTIVE,
            or_(
                User.is_admin,
                User.role == Role.EXECUTIVE,
                Account.market_id == any_(User.market_ids),
            ),
        )
        .ext(distinct_on(User.id))
        .order_by(User.id, Insight.score.desc(), Insight.id.desc())
    )
    for user_id, account_name, insight in rows.all():
        content = NotificationContent(
            type=NotificationType.INSIGHT,
            code=insight.code,
            params={**insight.params, "accountName": account_name},
            title=f"{account_name}: {insight.action}",
            body=insight.reason,
            subject_type=SubjectType.ACCOUNT,
            subject_id=insight.account_id,
            deduplication_key=f"top_insight/{insight.id}",
        )
        notify_users(session, org_id, [user_id], content)
