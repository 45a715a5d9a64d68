"""Deletes the evidence photos that a rep retook, or removed from a form before submitting it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, exists, func, select, true
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.media.files import schedule_photo_deletion
from caskline.media.models import EvidencePhoto
from caskline.objectives.models import ObjectiveExecution
from caskline.surveys.models import SurveyResponse

# A photo is uploaded before the write that refers to it, which can stay on the device for weeks:
# in a draft, in the offline queue or in Needs attention.
UNREFERENCED_PHOTO_RETENTION = timedelta(days=90)


def delete_unreferenced_photos(session: Session, org_id: UUID) -> None:
    # A record refers only to photos of its own account, which lets both subqueries use an index.
    is_execution_evidence = exists().where(
        ObjectiveExecution.account_id == EvidencePhoto.account_id,
        ObjectiveExecution.photo_id == EvidencePhoto.id,
    )
    answers = func.jsonb_each_text(SurveyResponse.answers).table_valued("value")
    is_answer = (
        select(SurveyResponse.id)
        .join(answers, true())
        .where(
            SurveyResponse.account_id == EvidencePhoto.account_id,
            answers.c.value == cast(EvidencePhoto.id, Text),
        )
        .exists()
    )
    photos = select(EvidencePhoto).where(
        EvidencePhoto.org_id == org_id,
        EvidencePhoto.created_at < get_current_time() - UNREFERENCED_PHOTO_RETENTION,
        ~is_execution_evidence,
        ~is_answer,
    )
    # A write locks the photo that it refers to. The second query sees those that committed
    # while the first one ran.
    locked_photos = set(session.scalars(photos.with_for_update(skip_locked=True)))
    if not locked_photos:
        return
    for photo in locked_photos.intersection(session.scalars(photos)):
        session.delete(photo)
        schedule_photo_deletion(session, photo.image_path)
