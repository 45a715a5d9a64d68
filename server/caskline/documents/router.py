from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.documents import service
from caskline.documents.files import MAX_DOCUMENT_BYTES
from caskline.documents.schemas import (
    DocumentCreate,
    DocumentQuery,
    DocumentRead,
    DocumentUpdate,
    PresentationLogCreate,
    PresentationLogQuery,
    PresentationLogRead,
)
from caskline.media.dependencies import DECODER_SLOT
from caskline.media.files import (
    FILE_RESPONSES,
    MULTIPART_OVERHEAD_BYTES,
    ImageVariant,
    build_file_response,
    build_image_response,
    require_size_limit,
)

router = APIRouter(tags=["documents"])
upload_router = APIRouter(
    max_body_size=MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES, dependencies=[DECODER_SLOT]
)


@upload_router.post("/documents", status_code=201)
def create_document(
    form: Annotated[DocumentCreate, File()],
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> DocumentRead:
    require_size_limit(form.file, MAX_DOCUMENT_BYTES)
    document_id = idempotency.create_once(
        lambda: service.create_document(session, scope, form, form.file.file)
    )
    return DocumentRead.model_validate(service.get_document(session, scope, document_id))


router.include_router(upload_router)


@router.get("/documents")
def list_documents(
    query: Annotated[DocumentQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[DocumentRead]:
    return service.list_documents(session, scope, query)


@router.patch("/documents/{document_id}")
def update_document(
    document_id: UUID,
    body: DocumentUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> DocumentRead:
    document = service.get_document(session, scope, document_id)
    idempotency.apply_once(lambda: service.update_document(session, scope, document, body))
    return DocumentRead.model_validate(document)


@router.delete("/documents/{document_id}", status_code=204)
def delete_document(
    document_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.archive_document(session, scope, document_id))


@router.get(
    "/documents/{document_id}/file", response_class=StreamingResponse, responses=FILE_RESPONSES
)
def get_document_file(
    document_id: UUID, session: DatabaseSession, scope: CurrentScope
) -> StreamingResponse:
    document = service.get_document(session, scope, document_id)
    return build_file_response(document.file_path, document.content_type, document.size_bytes)


@router.get(
    "/documents/{document_id}/thumbnail", response_class=StreamingResponse, responses=FILE_RESPONSES
)
def get_document_thumbnail(
    document_id: UUID, session: DatabaseSession, scope: CurrentScope
) -> StreamingResponse:
    document = service.get_document(session, scope, document_id)
    return build_image_response(document.file_path, ImageVariant.THUMBNAIL)


@router.get("/presentation-logs")
def list_presentation_logs(
    query: Annotated[PresentationLogQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[PresentationLogRead]:
    return service.list_presentation_logs(session, scope, query)


@router.post("/presentation-logs", status_code=201)
def create_presentation_log(
    body: PresentationLogCreate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> PresentationLogRead:
    log_id = idempotency.create_once(lambda: service.create_presentation_log(session, scope, body))
    return PresentationLogRead.model_validate(service.get_presentation_log(session, scope, log_id))
