from datetime import datetime
from uuid import UUID

from pydantic import Field

from caskline.core.pagination import PageQuery
from caskline.core.schemas import Instant, RequestSchema, ResponseSchema
from caskline.notifications.models import NotificationType, SubjectType

NotificationParams = dict[str, str | int | float]


class NotificationRead(ResponseSchema):
    id: UUID
    user_id: UUID
    type: NotificationType
    code: str
    params: NotificationParams
    title: str
    body: str
    subject_type: SubjectType | None
    subject_id: UUID | None
    read: bool
    created_at: datetime


class NotificationQuery(PageQuery):
    type: list[NotificationType] = Field(default_factory=list)
    unread_only: bool = False
    since: Instant | None = None
    before: Instant | None = None


class NotificationSelection(RequestSchema):
    ids: list[UUID] = Field(max_length=10_000)
