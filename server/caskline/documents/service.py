from dataclasses import asdict
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account
from caskline.catalog.models import Supplier
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record, require_scoped_ids
from caskline.documents.files import store_document
from caskline.documents.models import Document, PresentationLog
from caskline.documents.schemas import (
    DocumentFields,
    DocumentQuery,
    DocumentRead,
    DocumentUpdate,
    PresentationLogCreate,
    PresentationLogQuery,
    PresentationLogRead,
)
from caskline.media.files import get_thumbnail_path, schedule_file_deletion
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.orgs.service import require_markets
from caskline.users.service import list_market_user_ids
from caskline.visits.service import get_own_visit


def filter_visible_documents(scope: Scope) -> ColumnElement[bool]:
    return and_(~Document.archived, scope.filter_market_list(Document.market_ids))


def get_document(session: Session, scope: Scope, document_id: UUID) -> Document:
    return get_scoped_record(session, scope, Document, document_id, filter_visible_documents(scope))


def list_documents(session: Session, scope: Scope, query: DocumentQuery) -> Page[DocumentRead]:
    documents = select(Document).where(
        Document.org_id == scope.org_id, filter_visible_documents(scope)
    )
    if query.supplier_id is not None:
        documents = documents.where(Document.supplier_id == query.supplier_id)
    if query.market_id is not None:
        is_in_every_market = func.cardinality(Document.market_ids) == 0
        documents = documents.where(
            or_(is_in_every_market, Document.market_ids.contains([query.market_id]))
        )
    order_by = [Document.title, Document.id]
    return fetch_page(session, documents, query, DocumentRead, order_by=order_by)


def create_document(
    session: Session, scope: Scope, fields: DocumentFields, file: BinaryIO
) -> Document:
    _require_references(session, scope, fields)
    document = Document(
        org_id=scope.org_id,
        **fields.model_dump(include=set(DocumentFields.model_fields)),
        **asdict(store_document(scope.org_id, file)),
    )
    session.add(document)
    _notify_audience(session, scope, document)
    return document


def update_document(
    session: Session, scope: Scope, document: Document, body: DocumentUpdate
) -> None:
    _require_references(session, scope, body)
    body.apply_to(document)
    if body.market_ids is not None:
        _notify_audience(session, scope, document)


def archive_document(session: Session, scope: Scope, document_id: UUID) -> None:
    """Delete the file. The row remains, so that past visits still name the document."""
    document = get_document(session, scope, document_id)
    document.archived = True
    schedule_file_deletion(session, document.file_path, get_thumbnail_path(document.file_path))


def get_presentation_log(session: Session, scope: Scope, log_id: UUID) -> PresentationLog:
    is_visible = filter_by_account(scope, PresentationLog)
    return get_scoped_record(session, scope, PresentationLog, log_id, is_visible)


def list_presentation_logs(
    session: Session, scope: Scope, query: PresentationLogQuery
) -> Page[PresentationLogRead]:
    logs = select(PresentationLog).where(filter_by_account(scope, PresentationLog))
    if query.visit_id is not None:
        logs = logs.where(PresentationLog.visit_id == query.visit_id)
    if query.document_id is not None:
        logs = logs.where(PresentationLog.document_id == query.document_id)
    order_by = [PresentationLog.presented_at, PresentationLog.id]
    return fetch_page(session, logs, query, PresentationLogRead, order_by=order_by)


def create_presentation_log(
    session: Session, scope: Scope, body: PresentationLogCreate
) -> PresentationLog:
    visit = get_own_visit(session, scope, body.visit_id)
    # The document may have been archived or moved to other markets while the rep was offline.
    require_scoped_ids(session, scope, Document, [body.document_id])
    log = PresentationLog(
        org_id=scope.org_id, account_id=visit.account_id, user_id=scope.user_id, **body.model_dump()
    )
    session.add(log)
    return log


def describe_new_document(document: Document) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.DOCUMENT,
        code="document_added",
        params={"title": document.title},
        title="New document",
        body=f"{document.title} is ready to present.",
        subject_type=SubjectType.DOCUMENT,
        subject_id=document.id,
        deduplication_key=f"document_added/{document.id}",
    )


def _require_references(
    session: Session, scope: Scope, fields: DocumentFields | DocumentUpdate
) -> None:
    require_markets(session, scope, fields.market_ids or [])
    if fields.supplier_id is not None:
        require_scoped_ids(session, scope, Supplier, [fields.supplier_id])


def _notify_audience(session: Session, scope: Scope, document: Document) -> None:
    """Notify each other active user who can see `document`, at most once."""
    user_ids = set(list_market_user_ids(session, scope.org_id, document.market_ids))
    notify_users(session, scope.org_id, user_ids - {scope.user_id}, describe_new_document(document))
