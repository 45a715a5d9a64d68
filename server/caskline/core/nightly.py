"""The registry of nightly jobs, which a domain adds to in its `tasks.py`."""

import logging
from collections.abc import Callable
from uuid import UUID

from sqlalchemy.orm import Session

from caskline.core.database import begin_transaction

logger = logging.getLogger(__name__)

NightlyJob = Callable[[Session, UUID], object]

nightly_jobs: list[NightlyJob] = []


def register_nightly_job(job: NightlyJob) -> NightlyJob:
    """Register `job(session, org_id)`, which must be safe to run twice in one night."""
    nightly_jobs.append(job)
    return job


def run_nightly_jobs_for_org(org_id: UUID) -> list[str]:
    """Run each job in its own transaction and return the names of those that failed."""
    failed_job_names = []
    for job in nightly_jobs:
        try:
            with begin_transaction() as session:
                job(session, org_id)
        except Exception:
            logger.exception("Nightly job %s failed for org %s", job.__name__, org_id)
            failed_job_names.append(job.__name__)
    return failed_job_names
