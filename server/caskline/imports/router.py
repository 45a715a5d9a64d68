from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import AdminScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.errors import NotFoundError
from caskline.core.pagination import Page, PageQuery
from caskline.core.storage import get_storage
from caskline.imports import service
from caskline.imports.fields import ImportKind
from caskline.imports.schemas import (
    ColumnValues,
    ColumnValuesQuery,
    ImportJobListItem,
    ImportJobRead,
    ImportSettings,
    SheetSelection,
)
from caskline.media.files import MULTIPART_OVERHEAD_BYTES
from caskline.spreadsheets.limits import MAX_FILE_BYTES

router = APIRouter(tags=["imports"])
upload_router = APIRouter(max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)


@upload_router.post("/imports", status_code=201)
def create_import(
    kind: Annotated[ImportKind, Form()],
    file: UploadFile,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> ImportJobRead:
    """Store a file. Poll the job: `reading` becomes `draft`, with suggested settings."""
    job_id = idempotency.create_once(
        lambda: service.create_job(session, scope, kind, file.filename or kind.value, file.file)
    )
    return get_import(job_id, session, scope)


@router.get("/imports")
def list_imports(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: AdminScope
) -> Page[ImportJobListItem]:
    return service.list_jobs(session, scope, query)


@router.get("/imports/{import_id}")
def get_import(import_id: UUID, session: DatabaseSession, scope: AdminScope) -> ImportJobRead:
    return ImportJobRead.model_validate(service.get_job(session, scope, import_id))


@router.get("/imports/{import_id}/values")
def list_import_values(
    import_id: UUID,
    query: Annotated[ColumnValuesQuery, Query()],
    session: DatabaseSession,
    scope: AdminScope,
) -> ColumnValues:
    """List a column's 200 most frequent values, each with the value of `field` that it suggests."""
    return service.list_column_values(session, scope, import_id, query)


@router.post("/imports/{import_id}/sheet")
def select_import_sheet(
    import_id: UUID,
    body: SheetSelection,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> ImportJobRead:
    idempotency.apply_once(lambda: service.select_sheet(session, scope, import_id, body.sheet_name))
    return get_import(import_id, session, scope)


@router.post("/imports/{import_id}/preview")
def preview_import(
    import_id: UUID,
    body: ImportSettings,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> ImportJobRead:
    """Save the settings. `previewing` becomes `previewed`, or `draft` with a question."""
    idempotency.apply_once(lambda: service.request_preview(session, scope, import_id, body))
    return get_import(import_id, session, scope)


@router.post("/imports/{import_id}/start")
def start_import(
    import_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> ImportJobRead:
    idempotency.apply_once(lambda: service.request_import(session, scope, import_id))
    return get_import(import_id, session, scope)


@router.post("/imports/{import_id}/undo")
def undo_import(
    import_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> ImportJobRead:
    idempotency.apply_once(lambda: service.request_undo(session, scope, import_id))
    return get_import(import_id, session, scope)


@router.delete("/imports/{import_id}", status_code=204)
def discard_import(
    import_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.discard_job(session, scope, import_id))


@router.get("/imports/{import_id}/issues", response_class=StreamingResponse)
def download_import_issues(
    import_id: UUID, session: DatabaseSession, scope: AdminScope
) -> StreamingResponse:
    """Download as CSV the rejected rows, and the rows imported without one of their values."""
    job = service.get_job(session, scope, import_id)
    if job.summary is None:
        raise NotFoundError(f"Import {import_id} has not been previewed")
    return StreamingResponse(
        get_storage().stream(job.report_path),
        media_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": 'attachment; filename="rejected-rows.csv"'},
    )


router.include_router(upload_router)
