from datetime import timedelta
from uuid import UUID

from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app, schedule_task
from caskline.shelves import analysis, service


@celery_app.task(name="shelves.analyse_photo")
def analyse_photo(photo_id: str) -> None:
    analysis.analyse_photo(UUID(photo_id))


@celery_app.task(name="shelves.embed_references")
def embed_references(org_id: str) -> None:
    with begin_transaction() as session:
        analysis.embed_new_references(session, UUID(org_id))


@celery_app.task(name="shelves.requeue_stuck_photos")
def requeue_stuck_photos() -> None:
    with begin_transaction() as session:
        service.requeue_stuck_photos(session)


schedule_task("shelves.requeue_stuck_photos", timedelta(seconds=30))
