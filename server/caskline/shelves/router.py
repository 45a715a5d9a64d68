from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.media.dependencies import DECODER_SLOT
from caskline.media.files import (
    FILE_RESPONSES,
    MAX_PHOTO_BODY_BYTES,
    ImageVariant,
    build_image_response,
)
from caskline.shelves import corrections, references, service
from caskline.shelves.schemas import (
    PackShotCreate,
    ProductReferenceQuery,
    ProductReferenceRead,
    ShelfPhotoCorrection,
    ShelfPhotoCreate,
    ShelfPhotoQuery,
    ShelfPhotoRead,
)

router = APIRouter(tags=["shelves"])
upload_router = APIRouter(max_body_size=MAX_PHOTO_BODY_BYTES, dependencies=[DECODER_SLOT])


@router.get("/photos")
def list_photos(
    query: Annotated[ShelfPhotoQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[ShelfPhotoRead]:
    return service.list_photos(session, scope, query)


@upload_router.post("/photos", status_code=201)
def create_photo(
    form: Annotated[ShelfPhotoCreate, File()],
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> ShelfPhotoRead:
    photo_id = idempotency.create_once(lambda: service.create_photo(session, scope, form))
    return ShelfPhotoRead.model_validate(service.get_photo(session, scope, photo_id))


@router.get("/photos/{photo_id}")
def get_photo(photo_id: UUID, session: DatabaseSession, scope: CurrentScope) -> ShelfPhotoRead:
    return ShelfPhotoRead.model_validate(service.get_photo(session, scope, photo_id))


@router.get("/photos/{photo_id}/image", response_class=StreamingResponse, responses=FILE_RESPONSES)
def get_photo_image(
    photo_id: UUID,
    session: DatabaseSession,
    scope: CurrentScope,
    variant: ImageVariant = ImageVariant.FULL,
) -> StreamingResponse:
    return build_image_response(service.get_photo(session, scope, photo_id).image_path, variant)


@router.patch("/photos/{photo_id}")
def correct_photo(
    photo_id: UUID,
    body: ShelfPhotoCorrection,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> ShelfPhotoRead:
    """Change or add the listed detections. The photo's other detections stay."""
    idempotency.apply_once(
        lambda: corrections.correct_photo(session, scope, photo_id, body.detections)
    )
    return ShelfPhotoRead.model_validate(service.get_photo(session, scope, photo_id))


@router.post("/photos/{photo_id}/analysis", status_code=202)
def restart_photo_analysis(
    photo_id: UUID, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> ShelfPhotoRead:
    idempotency.apply_once(lambda: service.restart_analysis(session, scope, photo_id))
    return ShelfPhotoRead.model_validate(service.get_photo(session, scope, photo_id))


@router.delete("/photos/{photo_id}", status_code=204)
def delete_photo(
    photo_id: UUID, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.delete_photo(session, scope, photo_id))


@router.get("/product-references")
def list_product_references(
    query: Annotated[ProductReferenceQuery, Query()], session: DatabaseSession, scope: AdminScope
) -> Page[ProductReferenceRead]:
    return references.list_references(session, scope, query)


@upload_router.post("/product-references", status_code=201)
def create_pack_shot(
    form: Annotated[PackShotCreate, File()],
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> ProductReferenceRead:
    created_id = idempotency.create_once(lambda: references.create_pack_shot(session, scope, form))
    return ProductReferenceRead.model_validate(references.get_reference(session, scope, created_id))


@router.get(
    "/product-references/{reference_id}/image",
    response_class=StreamingResponse,
    responses=FILE_RESPONSES,
)
def get_product_reference_image(
    reference_id: UUID, session: DatabaseSession, scope: AdminScope
) -> StreamingResponse:
    reference = references.get_reference(session, scope, reference_id)
    return build_image_response(reference.image_path, references.get_preview_variant(reference))


@router.delete("/product-references/{reference_id}", status_code=204)
def delete_product_reference(
    reference_id: UUID, session: DatabaseSession, scope: AdminScope
) -> None:
    references.delete_reference(session, references.get_reference(session, scope, reference_id))


router.include_router(upload_router)
