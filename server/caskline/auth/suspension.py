"""Suspension by an admin or for inactivity, and reactivation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.auth.links import revoke_links
from caskline.auth.sessions import revoke_sessions
from caskline.core.clock import get_current_time
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.orgs.service import get_org
from caskline.users.models import User, UserStatus
from caskline.users.service import lock_active_admins, require_other_active_admin


def suspend_user(session: Session, user: User) -> None:
    require_other_active_admin(session, user)
    user.status = UserStatus.SUSPENDED
    revoke_sessions(session, user.id)
    revoke_links(session, user.id)


def reactivate_user(user: User) -> None:
    """Restart the inactivity count. A user who never set a password is invited again."""
    if user.status is UserStatus.SUSPENDED:
        user.status = UserStatus.ACTIVE if user.password_hash else UserStatus.INVITED
        user.last_active_at = get_current_time() if user.password_hash else None


def suspend_inactive_users(session: Session, org_id: UUID) -> None:
    """If every admin is inactive, the most recently active one is kept."""
    day_count = get_org(session, org_id).suspend_after_days
    if day_count == 0:
        return
    admins = lock_active_admins(session, org_id)
    inactive_since = func.coalesce(User.last_active_at, User.created_at)
    inactive_users = session.scalars(
        select(User)
        .where(
            User.org_id == org_id,
            User.status == UserStatus.ACTIVE,
            inactive_since < get_current_time() - timedelta(days=day_count),
        )
        .order_by(inactive_since)
    ).all()
    for user in inactive_users:
        if admins == [user]:
            continue
        suspend_user(session, user)
        admins = [admin for admin in admins if admin is not user]
        content = NotificationContent(
            type=NotificationType.SYSTEM,
            code="user_suspended",
            params={"userName": user.name, "days": day_count},
            title="User suspended",
            body=f"{user.name} was suspended for inactivity.",
            subject_type=SubjectType.USER,
            subject_id=user.id,
        )
        notify_users(session, org_id, [admin.id for admin in admins], content)
