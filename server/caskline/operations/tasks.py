from uuid import UUID

from celery.schedules import crontab

from caskline.core.database import begin_transaction
from caskline.core.idempotency import delete_expired_keys
from caskline.core.jobs import celery_app, enqueue_job, schedule_task
from caskline.core.nightly import register_nightly_job, run_nightly_jobs_for_org
from caskline.orgs.service import list_org_ids

# Between midnight and 04:00 across the contiguous United States.
NIGHTLY_SCHEDULE_UTC = crontab(hour=8, minute=0)


@celery_app.task(name="operations.start_nightly_run")
def start_nightly_run() -> None:
    with begin_transaction() as session:
        for org_id in list_org_ids(session):
            enqueue_job(session, "operations.run_nightly_jobs", org_id)


@celery_app.task(name="operations.run_nightly_jobs")
def run_nightly_jobs(org_id: str) -> None:
    run_nightly_jobs_for_org(UUID(org_id))


schedule_task("operations.start_nightly_run", NIGHTLY_SCHEDULE_UTC)
register_nightly_job(delete_expired_keys)
