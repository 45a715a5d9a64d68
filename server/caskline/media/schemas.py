from datetime import datetime
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from caskline.core.schemas import RequestSchema, ResponseSchema


class EvidencePhotoCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    account_id: UUID
    file: UploadFile


class EvidencePhotoRead(ResponseSchema):
    id: UUID
    account_id: UUID
    user_id: UUID
    width: int
    height: int
    created_at: datetime
