"""The worker's steps: read, preview, import and undo. Each is one transaction."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.orm import Session

from caskline.accounts.suppliers import refresh_supplier_ids
from caskline.core.clock import get_current_time
from caskline.core.database import begin_transaction
from caskline.core.errors import ApiError
from caskline.core.events import EventType, publish_event
from caskline.core.jobs import enqueue_job
from caskline.core.sql import acquire_lock, try_acquire_lock
from caskline.core.storage import get_storage
from caskline.dashboards.rollups import refresh_rollups
from caskline.geocoding.service import open_geocoder
from caskline.imports.fields import ImportKind
from caskline.imports.files import read_import_table
from caskline.imports.loading.plan import ImportPlan
from caskline.imports.loading.undo import undo_import
from caskline.imports.models import WORKER_STATUSES, ImportJob, ImportStatus
from caskline.imports.notifications import notify_failure, notify_success
from caskline.imports.parsing.cells import AmbiguousFormatError
from caskline.imports.profiling import profile_table
from caskline.imports.report import save_report
from caskline.imports.schemas import ImportProblem
from caskline.imports.service import RUN_STEP_TASK
from caskline.insights.scheduling import schedule_org_insights
from caskline.spreadsheets.errors import FileError
from caskline.spreadsheets.table import Table
from caskline.users.models import User

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(minutes=1)

_WRITTEN_TABLES = {
    ImportKind.ACCOUNTS: "import_changes, accounts, contacts",
    ImportKind.PRODUCTS: "import_changes, products, suppliers",
    ImportKind.SALES: "import_changes, accounts, products, suppliers, depletions, "
    "account_codes, product_codes",
}


def run_step(job_id: UUID) -> None:
    """Run the step that the job's status names. A repeated delivery does nothing."""
    with begin_transaction() as session:
        # The lock ends with the connection, so a killed worker releases it.
        if not try_acquire_lock(session, f"import:{job_id}"):
            return
        job = session.get(ImportJob, job_id)
        if job is None or job.status not in WORKER_STATUSES:
            return
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            message = f"The worker stopped during each of {MAX_ATTEMPT_COUNT} attempts."
            _record_problem(session, job, ImportProblem(code="import_interrupted", message=message))
            return
        _update_job_now(job_id, attempt_count=job.attempt_count + 1)
        try:
            with session.begin_nested():
                _STEPS[job.status](session, job)
        except Exception as error:
            _record_problem(session, job, _describe_error(job_id, error))
        is_imported = job.status is ImportStatus.DONE
    if is_imported:
        get_storage().delete(job.file_path)


def requeue_stalled_jobs(session: Session) -> None:
    """Enqueue again each job whose message was lost or whose worker was killed."""
    stalled_ids = session.scalars(
        select(ImportJob.id).where(
            ImportJob.status.in_(WORKER_STATUSES),
            ImportJob.queued_at < get_current_time() - STALL_TIMEOUT,
        )
    )
    for job_id in stalled_ids.all():
        enqueue_job(session, RUN_STEP_TASK, job_id)


def _read_file(session: Session, job: ImportJob) -> None:
    profile_table(session, job, _read_table(job))
    job.status = ImportStatus.DRAFT


def _preview(session: Session, job: ImportJob) -> None:
    plan = ImportPlan(session, job, _read_table(job), None, partial(_report_progress, job))
    summary = plan.build()
    _report_progress(job, 0.9)
    save_report(job, plan.reader, session.get_one(User, job.user_id).language)
    job.summary = summary.model_dump(mode="json")
    job.status = ImportStatus.PREVIEWED


def _import(session: Session, job: ImportJob) -> None:
    table = _read_table(job)
    _lock_org_imports(session, job)
    with open_geocoder(session) as geocoder:
        plan = ImportPlan(session, job, table, geocoder, partial(_report_progress, job))
        summary = plan.build()
    _report_progress(job, 0.6)
    plan.save()
    _report_progress(job, 0.85)
    save_report(job, plan.reader, session.get_one(User, job.user_id).language)
    _refresh_derived_data(session, job)
    job.summary = summary.model_dump(mode="json")
    job.value_counts = None
    job.status = ImportStatus.DONE
    job.finished_at = get_current_time()
    notify_success(session, job, summary)


def _undo(session: Session, job: ImportJob) -> None:
    _lock_org_imports(session, job)
    _report_progress(job, 0.1)
    undo_summary = undo_import(session, job)
    _report_progress(job, 0.8)
    _refresh_derived_data(session, job)
    job.undo_summary = undo_summary.model_dump(mode="json")
    job.status = ImportStatus.UNDONE


_STEPS: dict[ImportStatus, Callable[[Session, ImportJob], None]] = {
    ImportStatus.READING: _read_file,
    ImportStatus.PREVIEWING: _preview,
    ImportStatus.IMPORTING: _import,
    ImportStatus.UNDOING: _undo,
}


def _read_table(job: ImportJob) -> Table:
    _report_progress(job, 0.05)
    with get_storage().open_local_path(job.file_path) as path:
        table = read_import_table(job.kind, path, job.sheet_name)
    _report_progress(job, 0.25)
    return table


def _refresh_derived_data(session: Session, job: ImportJob) -> None:
    # Until autovacuum catches up, the planner would take a newly filled org for an empty one and
    # join its tables with nested loops that run for minutes.
    session.execute(text(f"ANALYZE (SKIP_LOCKED) {_WRITTEN_TABLES[job.kind]}"))
    if job.kind is not ImportKind.ACCOUNTS:
        refresh_supplier_ids(session, job.org_id)
    if job.kind is ImportKind.SALES:
        refresh_rollups(session, job.org_id)
        schedule_org_insights(session, job.org_id)
        publish_event(session, EventType.DATA_CHANGED, job.org_id)


def _lock_org_imports(session: Session, job: ImportJob) -> None:
    """Serialize an org's imports and undos, so that each sees the previous one's records."""
    acquire_lock(session, f"imports:{job.org_id}")


def _report_progress(job: ImportJob, fraction: float) -> None:
    _update_job_now(job.id, progress=fraction)


def _update_job_now(job_id: UUID, **values: float) -> None:
    """Commit outside the step's transaction, which must not have written the job's row yet."""
    with begin_transaction() as session:
        session.execute(update(ImportJob).where(ImportJob.id == job_id).values(values))


def _describe_error(job_id: UUID, error: Exception) -> ImportProblem:
    if isinstance(error, AmbiguousFormatError):
        return ImportProblem(
            code="import_format_ambiguous",
            message=str(error),
            row_number=error.example.row_number,
            question=error.option,
            example=error.example.value,
        )
    if isinstance(error, FileError):
        return ImportProblem(code=error.code, message=str(error), row_number=error.row_number)
    if isinstance(error, ApiError):
        return ImportProblem(code=error.code, message=error.message)
    logger.exception("A step of import %s failed", job_id)
    return ImportProblem(code="import_failed", message="The step failed; see the worker's log.")


def _record_problem(session: Session, job: ImportJob, problem: ImportProblem) -> None:
    if job.status is ImportStatus.IMPORTING:
        notify_failure(session, job)
    job.problem = problem.model_dump(mode="json")
    if job.status is ImportStatus.UNDOING:
        job.status = ImportStatus.DONE
    else:
        job.summary = None
        job.status = ImportStatus.DRAFT if problem.question else ImportStatus.FAILED
