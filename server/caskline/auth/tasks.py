from datetime import timedelta

from fastapi_mail.errors import ConnectionErrors

from caskline.auth.emails import EMAIL_TEMPLATES
from caskline.auth.links import create_link, delete_expired_links
from caskline.auth.models import LinkPurpose
from caskline.auth.rate_limits import delete_expired_windows
from caskline.auth.service import SEND_LINK_TASK
from caskline.auth.sessions import delete_expired_sessions
from caskline.auth.suspension import suspend_inactive_users
from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app, schedule_task
from caskline.core.mail import send_mail
from caskline.core.nightly import register_nightly_job
from caskline.orgs.service import get_org
from caskline.users.models import UserStatus
from caskline.users.service import find_user_by_email

PURPOSE_BY_STATUS = {
    UserStatus.INVITED: LinkPurpose.INVITATION,
    UserStatus.ACTIVE: LinkPurpose.PASSWORD_RESET,
}


@celery_app.task(
    name=SEND_LINK_TASK, autoretry_for=(ConnectionErrors,), retry_backoff=10, max_retries=8
)
def send_link(email: str) -> None:
    """Send an invited user an invitation, and an active user a password reset.

    The token is created here so that it never passes through the broker.
    """
    with begin_transaction() as session:
        user = find_user_by_email(session, email)
        if user is None or user.status not in PURPOSE_BY_STATUS:
            return
        purpose = PURPOSE_BY_STATUS[user.status]
        link = create_link(session, user, purpose)
        org_name = get_org(session, user.org_id).name
    template = EMAIL_TEMPLATES[purpose, user.language]
    text = template.text.format(user_name=user.name, org_name=org_name, link=link)
    send_mail(user.email, template.subject, text)


@celery_app.task(name="auth.delete_expired_rate_limits")
def delete_expired_rate_limits() -> None:
    with begin_transaction() as session:
        delete_expired_windows(session)


schedule_task("auth.delete_expired_rate_limits", timedelta(hours=1))
register_nightly_job(suspend_inactive_users)
register_nightly_job(delete_expired_sessions)
register_nightly_job(delete_expired_links)
