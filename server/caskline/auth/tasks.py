from datetime import timedelta

from caskline.auth import outbox
from caskline.auth.emails import EMAIL_TEMPLATES
from caskline.auth.links import create_link, delete_expired_links
from caskline.auth.models import LinkPurpose
from caskline.auth.rate_limits import delete_expired_windows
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


@celery_app.task(name=outbox.SEND_LINK_TASK)
def send_requested_link(email: str) -> None:
    """A failure rolls back the removal of the request, which `retry_link_requests` then finds."""
    with begin_transaction() as session:
        if outbox.take_requests(session, email):
            send_link(email)


@celery_app.task(name="auth.retry_link_requests")
def retry_link_requests() -> None:
    with begin_transaction() as session:
        outbox.retry_due_requests(session)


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


schedule_task("auth.retry_link_requests", timedelta(seconds=30))
schedule_task("auth.delete_expired_rate_limits", timedelta(hours=1))
register_nightly_job(suspend_inactive_users)
register_nightly_job(delete_expired_sessions)
register_nightly_job(delete_expired_links)
