from uuid import UUID

from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app, schedule_task
from caskline.core.nightly import register_nightly_job
from caskline.imports import steps
from caskline.imports.service import RUN_STEP_TASK, delete_abandoned_jobs

REQUEUE_TASK = "imports.requeue_stalled_jobs"


@celery_app.task(name=RUN_STEP_TASK)
def run_step(job_id: str) -> None:
    steps.run_step(UUID(job_id))


@celery_app.task(name=REQUEUE_TASK)
def requeue_stalled_jobs() -> None:
    with begin_transaction() as session:
        steps.requeue_stalled_jobs(session)


schedule_task(REQUEUE_TASK, steps.STALL_TIMEOUT)
register_nightly_job(delete_abandoned_jobs)
