from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from caskline.core.pagination import PageQuery
from caskline.core.schemas import Instant, RequestSchema, ResponseSchema
from caskline.shelves.models import PhotoStatus, ReferenceSource, ShelfSection

MAX_FACINGS = 999
MAX_DETECTION_COUNT = 600
BOX_ROUNDING_TOLERANCE = 0.001


def validate_box(box: list[float]) -> list[float]:
    x, y, width, height = box
    if min(width, height) <= 0 or max(x + width, y + height) > 1 + BOX_ROUNDING_TOLERANCE:
        raise PydanticCustomError("invalid_box", "Box must have an area and lie inside the photo")
    return box


Box = Annotated[
    list[Annotated[float, Field(ge=0, le=1)]],
    Field(min_length=4, max_length=4, description="[x, y, width, height], from 0 to 1"),
    AfterValidator(validate_box),
]


class DetectionRead(ResponseSchema):
    id: UUID
    product_id: UUID | None
    brand: str
    facings: int
    box: list[float] | None
    facing_boxes: list[list[float]]
    confidence: float
    corrected: bool
    is_confirmed: bool
    look_alike_group: int | None


class ShelfPhotoRead(ResponseSchema):
    id: UUID
    visit_id: UUID
    account_id: UUID
    user_id: UUID
    section: ShelfSection
    status: PhotoStatus
    taken_at: datetime
    width: int
    height: int
    detections: list[DetectionRead]


class ShelfPhotoCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    visit_id: UUID
    section: ShelfSection
    taken_at: Instant
    file: UploadFile


class DetectionCorrection(RequestSchema):
    """A detection as the rep left it. It is complete because re-analysis may have replaced it."""

    id: UUID
    product_id: UUID | None
    brand: str = Field(max_length=120)
    facings: int = Field(ge=0, le=MAX_FACINGS)
    facing_boxes: list[Box] = Field(max_length=MAX_DETECTION_COUNT)
    is_confirmed: bool


class ShelfPhotoCorrection(RequestSchema):
    detections: list[DetectionCorrection] = Field(max_length=MAX_DETECTION_COUNT)


class ShelfPhotoQuery(PageQuery):
    account_id: UUID | None = None
    visit_id: UUID | None = None


class ProductReferenceRead(ResponseSchema):
    id: UUID
    product_id: UUID | None
    brand: str
    source: ReferenceSource
    created_at: datetime


class PackShotCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    product_id: UUID
    file: UploadFile


class ProductReferenceQuery(PageQuery):
    product_id: UUID | None = Field(
        default=None, description="Omit it to list brands outside the catalogue."
    )
