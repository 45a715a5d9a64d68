from collections.abc import Collection
from dataclasses import asdict, dataclass, field
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.events import Event, EventType, publish_events
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope
from caskline.core.sql import match_any_id
from caskline.notifications.models import Notification, NotificationType, SubjectType
from caskline.notifications.schemas import NotificationParams, NotificationQuery, NotificationRead
from caskline.users.models import User

RETENTION_PERIOD = timedelta(days=90)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    type: NotificationType
    # The app translates `code` with `params`; `title` and `body` are the English text.
    code: str
    params: NotificationParams = field(default_factory=dict)
    title: str
    body: str
    # The record that opens when the notification is tapped.
    subject_type: SubjectType | None = None
    subject_id: UUID | None = None
    # A user gets at most one notification per key, which makes a job safe to run again.
    deduplication_key: str | None = None


def notify_users(
    session: Session, org_id: UUID, user_ids: Collection[UUID], content: NotificationContent
) -> None:
    if not user_ids:
        return
    # INSERT ... SELECT sends `content` once, however many users there are.
    columns = Notification.__table__.columns
    values = {name: literal(value, columns[name].type) for name, value in asdict(content).items()}
    rows = select(func.gen_random_uuid(), User.org_id, User.id, *values.values()).where(
        User.org_id == org_id, match_any_id(User.id, user_ids)
    )
    created_rows = session.execute(
        insert(Notification)
        .from_select(["id", "org_id", "user_id", *values], rows)
        .on_conflict_do_nothing(index_elements=["user_id", "deduplication_key"])
        .returning(Notification.id, Notification.user_id)
    ).all()
    event_type = EventType.NOTIFICATION_CREATED
    events = [
        Event(type=event_type, org_id=org_id, user_id=user_id, record_id=record_id)
        for record_id, user_id in created_rows
    ]
    publish_events(session, events)


def list_notifications(
    session: Session, scope: Scope, query: NotificationQuery
) -> Page[NotificationRead]:
    notifications = select(Notification).where(Notification.user_id == scope.user_id)
    if query.type:
        notifications = notifications.where(Notification.type.in_(query.type))
    if query.unread_only:
        notifications = notifications.where(~Notification.read)
    if query.since is not None:
        notifications = notifications.where(Notification.created_at >= query.since)
    if query.before is not None:
        notifications = notifications.where(Notification.created_at < query.before)
    order_by = [Notification.created_at, Notification.id]
    return fetch_page(
        session, notifications, query, NotificationRead, order_by=order_by, descending=True
    )


def mark_read(session: Session, scope: Scope, notification_ids: Collection[UUID]) -> None:
    """Ids that are unknown or another user's are ignored, so that a replay cannot fail."""
    session.execute(
        update(Notification)
        .where(
            Notification.user_id == scope.user_id,
            Notification.id.in_(notification_ids),
            ~Notification.read,
        )
        .values(read=True)
    )


def delete_old_notifications(session: Session, org_id: UUID) -> None:
    session.execute(
        delete(Notification).where(
            Notification.org_id == org_id,
            Notification.created_at < get_current_time() - RETENTION_PERIOD,
        )
    )
