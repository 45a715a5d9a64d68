from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.media import service
from caskline.media.dependencies import DECODER_SLOT
from caskline.media.files import (
    FILE_RESPONSES,
    MAX_PHOTO_BODY_BYTES,
    ImageVariant,
    build_image_response,
)
from caskline.media.schemas import EvidencePhotoCreate, EvidencePhotoRead

router = APIRouter(tags=["media"], max_body_size=MAX_PHOTO_BODY_BYTES)


@router.post("/evidence-photos", status_code=201, dependencies=[DECODER_SLOT])
def create_evidence_photo(
    form: Annotated[EvidencePhotoCreate, File()],
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> EvidencePhotoRead:
    photo_id = idempotency.create_once(lambda: service.create_evidence_photo(session, scope, form))
    return EvidencePhotoRead.model_validate(service.get_evidence_photo(session, scope, photo_id))


@router.get(
    "/evidence-photos/{photo_id}/image", response_class=StreamingResponse, responses=FILE_RESPONSES
)
def get_evidence_photo_image(
    photo_id: UUID,
    session: DatabaseSession,
    scope: CurrentScope,
    variant: ImageVariant = ImageVariant.FULL,
) -> StreamingResponse:
    photo = service.get_evidence_photo(session, scope, photo_id)
    return build_image_response(photo.image_path, variant)
