"""Notifications to the user who started an import."""

from sqlalchemy.orm import Session

from caskline.imports.models import ImportJob
from caskline.imports.schemas import ImportSummary
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users


def notify_success(session: Session, job: ImportJob, summary: ImportSummary) -> None:
    accepted_count, rejected_count = summary.accepted_row_count, summary.rejected_row_count
    content = NotificationContent(
        type=NotificationType.SYSTEM,
        code="import_finished",
        params={
            "fileName": job.file_name,
            "acceptedCount": accepted_count,
            "rejectedCount": rejected_count,
        },
        title="Import finished",
        body=f"{job.file_name}: {accepted_count:,} rows imported, {rejected_count:,} rejected.",
        subject_type=SubjectType.IMPORT,
        subject_id=job.id,
    )
    notify_users(session, job.org_id, [job.user_id], content)


def notify_failure(session: Session, job: ImportJob) -> None:
    content = NotificationContent(
        type=NotificationType.SYSTEM,
        code="import_failed",
        params={"fileName": job.file_name},
        title="Import failed",
        body=f"{job.file_name} could not be imported. Nothing was changed.",
        subject_type=SubjectType.IMPORT,
        subject_id=job.id,
    )
    notify_users(session, job.org_id, [job.user_id], content)
