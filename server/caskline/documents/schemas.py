from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from caskline.core.clock import get_current_time
from caskline.core.pagination import PageQuery
from caskline.core.schemas import IdList, Instant, PatchSchema, RequestSchema, ResponseSchema
from caskline.documents.models import DocumentKind

MAX_PRESENTATION_SECONDS = 24 * 60 * 60

DocumentTitle = Annotated[str, Field(min_length=2, max_length=120)]


class DocumentFields(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    title: DocumentTitle
    kind: DocumentKind
    supplier_id: UUID | None = None
    market_ids: IdList = Field(default_factory=list, description="Empty means every market.")


class DocumentCreate(DocumentFields):
    file: UploadFile


class DocumentUpdate(PatchSchema):
    nullable_fields = frozenset({"supplier_id"})

    title: DocumentTitle | None = None
    kind: DocumentKind | None = None
    supplier_id: UUID | None = None
    market_ids: IdList | None = None


class DocumentRead(ResponseSchema):
    id: UUID
    title: str
    kind: DocumentKind
    content_type: str
    size_bytes: int
    page_count: int
    supplier_id: UUID | None
    market_ids: list[UUID]
    archived: bool
    created_at: datetime


class DocumentQuery(PageQuery):
    supplier_id: UUID | None = None
    market_id: UUID | None = None


class PresentationLogCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    document_id: UUID
    visit_id: UUID
    seconds: int = Field(ge=1, le=MAX_PRESENTATION_SECONDS)
    presented_at: Instant = Field(default_factory=get_current_time, description="The start time.")


class PresentationLogRead(ResponseSchema):
    id: UUID
    document_id: UUID
    visit_id: UUID
    account_id: UUID
    user_id: UUID
    seconds: int
    presented_at: datetime


class PresentationLogQuery(PageQuery):
    visit_id: UUID | None = None
    document_id: UUID | None = None
