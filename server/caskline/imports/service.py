"""What the API does with an import job. The work on the file happens in `steps.py`."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Distributor, Supplier
from caskline.core.clock import get_current_time
from caskline.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
)
from caskline.core.jobs import enqueue_job
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record, require_scoped_ids
from caskline.core.storage import get_storage
from caskline.imports.choices import ChoiceResolver
from caskline.imports.fields import FIELDS_BY_KIND, ImportKind, list_missing_fields
from caskline.imports.models import UNSTARTED_STATUSES, ImportJob, ImportStatus
from caskline.imports.schemas import (
    ColumnValue,
    ColumnValues,
    ColumnValuesQuery,
    FileProfile,
    ImportJobListItem,
    ImportSettings,
)
from caskline.media.files import schedule_file_deletion
from caskline.orgs.models import Market
from caskline.spreadsheets.errors import FileError, FileErrorCode
from caskline.spreadsheets.limits import check_limits
from caskline.spreadsheets.text import clean_text

RUN_STEP_TASK = "imports.run_step"
MAX_FILE_NAME_LENGTH = 200
DRAFT_RETENTION = timedelta(days=7)


def create_job(
    session: Session, scope: Scope, kind: ImportKind, file_name: str, file: BinaryIO
) -> ImportJob:
    try:
        check_limits(file)
    except FileError as error:
        is_too_large = error.code in (FileErrorCode.TOO_LARGE, FileErrorCode.TOO_MANY_ROWS)
        error_type = PayloadTooLargeError if is_too_large else InvalidInputError
        raise error_type(str(error), code=error.code) from error
    job_id = uuid4()
    job = ImportJob(
        id=job_id,
        org_id=scope.org_id,
        user_id=scope.user_id,
        kind=kind,
        file_name=clean_text(file_name)[:MAX_FILE_NAME_LENGTH],
        file_path=f"{scope.org_id}/imports/{job_id}",
    )
    get_storage().save(job.file_path, file)
    _queue_step(session, job, ImportStatus.READING)
    session.add(job)
    return job


def list_jobs(session: Session, scope: Scope, query: PageQuery) -> Page[ImportJobListItem]:
    jobs = select(ImportJob).where(ImportJob.org_id == scope.org_id)
    order_by = [ImportJob.created_at, ImportJob.id]
    return fetch_page(session, jobs, query, ImportJobListItem, order_by=order_by, descending=True)


def get_job(session: Session, scope: Scope, job_id: UUID) -> ImportJob:
    return get_scoped_record(session, scope, ImportJob, job_id)


def list_column_values(
    session: Session, scope: Scope, job_id: UUID, query: ColumnValuesQuery
) -> ColumnValues:
    value_counts = get_job(session, scope, job_id).value_counts or []
    if query.column_index >= len(value_counts):
        raise NotFoundError(f"Import {job_id} has no column {query.column_index}")
    choices = ChoiceResolver(session, scope.org_id)
    items = [
        ColumnValue(
            value=value, row_count=count, suggested_target=choices.resolve(query.field, value)
        )
        for value, count in value_counts[query.column_index].items()
    ]
    return ColumnValues(items=sorted(items, key=lambda item: (-item.row_count, item.value)))


def select_sheet(session: Session, scope: Scope, job_id: UUID, sheet_name: str) -> None:
    job = _lock_job(session, scope, job_id, *UNSTARTED_STATUSES)
    if sheet_name not in _get_profile(job).sheet_names:
        raise InvalidInputError(f"The workbook has no sheet {sheet_name!r}")
    job.sheet_name = sheet_name
    job.summary = None
    _queue_step(session, job, ImportStatus.READING)


def request_preview(session: Session, scope: Scope, job_id: UUID, settings: ImportSettings) -> None:
    job = _lock_job(session, scope, job_id, *UNSTARTED_STATUSES)
    _validate_mapping(job, settings)
    _validate_references(session, scope, job, settings)
    job.settings = settings.model_dump(mode="json")
    job.summary = None
    _queue_step(session, job, ImportStatus.PREVIEWING)


def request_import(session: Session, scope: Scope, job_id: UUID) -> None:
    job = _lock_job(session, scope, job_id, ImportStatus.PREVIEWED)
    _queue_step(session, job, ImportStatus.IMPORTING)


def request_undo(session: Session, scope: Scope, job_id: UUID) -> None:
    job = _lock_job(session, scope, job_id, ImportStatus.DONE)
    _queue_step(session, job, ImportStatus.UNDOING)


def discard_job(session: Session, scope: Scope, job_id: UUID) -> None:
    _delete_job(session, _lock_job(session, scope, job_id, *UNSTARTED_STATUSES))


def delete_abandoned_jobs(session: Session, org_id: UUID) -> None:
    jobs = select(ImportJob).where(
        ImportJob.org_id == org_id,
        ImportJob.status.in_(UNSTARTED_STATUSES),
        ImportJob.queued_at < get_current_time() - DRAFT_RETENTION,
    )
    for job in session.scalars(jobs.with_for_update()):
        _delete_job(session, job)


def _delete_job(session: Session, job: ImportJob) -> None:
    session.delete(job)
    schedule_file_deletion(session, job.file_path, job.report_path)


def _lock_job(session: Session, scope: Scope, job_id: UUID, *statuses: ImportStatus) -> ImportJob:
    job = get_scoped_record(session, scope, ImportJob, job_id, for_update=True)
    if job.status not in statuses:
        raise ConflictError(f"Import {job_id} is {job.status}", code="import_status_changed")
    return job


def _queue_step(session: Session, job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.progress = 0
    job.attempt_count = 0
    job.problem = None
    job.queued_at = get_current_time()
    enqueue_job(session, RUN_STEP_TASK, job.id)


def _get_profile(job: ImportJob) -> FileProfile:
    if job.profile is None:
        raise ConflictError(
            f"The file of import {job.id} is unreadable", code="import_file_unreadable"
        )
    return FileProfile.model_validate(job.profile)


def _validate_mapping(job: ImportJob, settings: ImportSettings) -> None:
    mapping = settings.get_mapping()
    column_count = len(_get_profile(job).columns)
    if len(settings.column_fields) != column_count or not set(mapping) <= set(
        FIELDS_BY_KIND[job.kind]
    ):
        raise InvalidInputError(
            f"columnFields must have {column_count} entries, each null or a field of {job.kind}",
            fields={"columnFields": "invalid"},
        )
    if missing_fields := list_missing_fields(job.kind, mapping):
        raise InvalidInputError(
            f"No column is mapped to {', '.join(missing_fields)}",
            fields={field.value: "missing" for field in missing_fields},
        )


def _validate_references(
    session: Session, scope: Scope, job: ImportJob, settings: ImportSettings
) -> None:
    defaults = settings.defaults
    is_sales = job.kind is ImportKind.SALES
    creates_accounts = job.kind is ImportKind.ACCOUNTS or (
        is_sales and settings.creates_missing_records
    )
    if creates_accounts and defaults.market_id is None:
        raise InvalidInputError("defaults.marketId is required", fields={"marketId": "missing"})
    if is_sales and defaults.distributor_id is None:
        raise InvalidInputError(
            "defaults.distributorId is required", fields={"distributorId": "missing"}
        )
    for model, record_id in (
        (Market, defaults.market_id),
        (Distributor, defaults.distributor_id),
        (Supplier, defaults.supplier_id),
    ):
        require_scoped_ids(session, scope, model, [record_id] if record_id else [])
    choices = ChoiceResolver(session, scope.org_id)
    for mapping in settings.value_mappings:
        if mapping.target is not None and not choices.is_valid_target(
            mapping.field, mapping.target
        ):
            raise NotFoundError(f"{mapping.field} {mapping.target} not found")
