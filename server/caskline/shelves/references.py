"""The pictures that an org's recognition matches against: pack shots and confirmed crops."""

from functools import partial
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Product
from caskline.core.jobs import enqueue_job
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.core.storage import get_storage
from caskline.media.decoder import decoder_process
from caskline.media.files import (
    ImageVariant,
    require_unused_id,
    schedule_photo_deletion,
    store_photo,
)
from caskline.media.images import crop_image
from caskline.shelves.models import Detection, ProductReference, ReferenceSource, ShelfPhoto
from caskline.shelves.schemas import PackShotCreate, ProductReferenceQuery, ProductReferenceRead

MAX_CROPS_PER_DETECTION = 4


def get_reference(session: Session, scope: Scope, reference_id: UUID) -> ProductReference:
    return get_scoped_record(session, scope, ProductReference, reference_id)


def get_preview_variant(reference: ProductReference) -> ImageVariant:
    """A crop is stored at the size of a thumbnail and has no second variant."""
    is_pack_shot = reference.source is ReferenceSource.PACK_SHOT
    return ImageVariant.THUMBNAIL if is_pack_shot else ImageVariant.FULL


def list_references(
    session: Session, scope: Scope, query: ProductReferenceQuery
) -> Page[ProductReferenceRead]:
    references = select(ProductReference).where(
        ProductReference.org_id == scope.org_id, ProductReference.product_id == query.product_id
    )
    return fetch_page(
        session,
        references,
        query,
        ProductReferenceRead,
        order_by=[ProductReference.created_at, ProductReference.id],
        descending=True,
    )


def create_pack_shot(session: Session, scope: Scope, form: PackShotCreate) -> ProductReference:
    product = get_scoped_record(session, scope, Product, form.product_id)
    require_unused_id(session, ProductReference, form.id)
    reference = ProductReference(
        id=form.id,
        org_id=scope.org_id,
        product_id=product.id,
        source=ReferenceSource.PACK_SHOT,
        image_path=store_photo(scope.org_id, form.file).image_path,
    )
    session.add(reference)
    enqueue_job(session, "shelves.embed_references", scope.org_id)
    return reference


def delete_reference(session: Session, reference: ProductReference) -> None:
    session.delete(reference)
    schedule_photo_deletion(session, reference.image_path)


def replace_confirmed_crops(
    session: Session, photo: ShelfPhoto, detections: list[Detection]
) -> None:
    """Delete the references cropped from `detections`, then crop those that are confirmed."""
    is_outdated = ProductReference.detection_id.in_([detection.id for detection in detections])
    for reference in session.scalars(select(ProductReference).where(is_outdated)).all():
        delete_reference(session, reference)
    facings = [
        (detection, box)
        for detection in detections
        if detection.is_confirmed
        for box in detection.facing_boxes[:MAX_CROPS_PER_DETECTION]
    ]
    if not facings or not get_storage().exists(photo.image_path):
        return
    crop_facings = partial(crop_image, boxes=[box for _, box in facings])
    crops = decoder_process.run(crop_facings, BytesIO(get_storage().read(photo.image_path)))
    for (detection, _), crop in zip(facings, crops, strict=True):
        session.add(_store_crop(detection, crop))
    enqueue_job(session, "shelves.embed_references", photo.org_id)


def _store_crop(detection: Detection, content: bytes) -> ProductReference:
    image_path = f"{detection.org_id}/references/{uuid4()}.jpg"
    get_storage().save(image_path, content)
    return ProductReference(
        org_id=detection.org_id,
        product_id=detection.product_id,
        brand="" if detection.product_id else detection.brand,
        source=ReferenceSource.CONFIRMED_CROP,
        detection_id=detection.id,
        image_path=image_path,
    )
