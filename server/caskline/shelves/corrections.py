"""Applies a rep's corrections to a photo's detections."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Product
from caskline.core.errors import ConflictError, InvalidInputError
from caskline.core.scope import Scope, require_scoped_ids
from caskline.shelves.detections import is_reviewed, remove_covered_facings, set_facing_boxes
from caskline.shelves.models import Detection, PhotoStatus, ShelfPhoto
from caskline.shelves.references import replace_confirmed_crops
from caskline.shelves.schemas import MAX_DETECTION_COUNT, DetectionCorrection
from caskline.shelves.service import lock_own_photo, publish_result


def correct_photo(
    session: Session, scope: Scope, photo_id: UUID, corrections: list[DetectionCorrection]
) -> None:
    photo = lock_own_photo(session, scope, photo_id)
    brands = _get_product_brands(session, scope, corrections)
    detections = {detection.id: detection for detection in photo.detections}
    new_ids = {correction.id for correction in corrections} - detections.keys()
    _validate_new_ids(session, photo, new_ids)
    detections |= {new_id: _create_empty_detection(photo, new_id) for new_id in new_ids}

    relabelled = []
    for correction in {correction.id: correction for correction in corrections}.values():
        detection = detections[correction.id]
        previous_key = _get_reference_key(detection)
        brand = brands[correction.product_id] if correction.product_id else correction.brand
        _apply_correction(detection, correction, brand)
        if _get_reference_key(detection) != previous_key:
            relabelled.append(detection)

    reviewed = [detection for detection in detections.values() if is_reviewed(detection)]
    automatic = [detection for detection in detections.values() if not is_reviewed(detection)]
    photo.detections = reviewed + remove_covered_facings(automatic, reviewed)
    if photo.status is PhotoStatus.FAILED:
        photo.status = PhotoStatus.DONE
    publish_result(session, photo)
    replace_confirmed_crops(session, photo, relabelled)


def _get_product_brands(
    session: Session, scope: Scope, corrections: list[DetectionCorrection]
) -> dict[UUID, str]:
    product_ids = {correction.product_id for correction in corrections if correction.product_id}
    require_scoped_ids(session, scope, Product, product_ids)
    products = session.scalars(select(Product).where(Product.id.in_(product_ids)))
    return {product.id: product.brand for product in products}


def _validate_new_ids(session: Session, photo: ShelfPhoto, new_ids: set[UUID]) -> None:
    if len(photo.detections) + len(new_ids) > MAX_DETECTION_COUNT:
        raise InvalidInputError(f"A photo holds at most {MAX_DETECTION_COUNT} detections")
    if taken_id := session.scalar(select(Detection.id).where(Detection.id.in_(new_ids)).limit(1)):
        raise ConflictError(f"Detection id {taken_id} is in use", code="id_conflict")


def _create_empty_detection(photo: ShelfPhoto, detection_id: UUID) -> Detection:
    return Detection(
        id=detection_id,
        org_id=photo.org_id,
        brand="",
        facings=0,
        facing_boxes=[],
        confidence=1,
        corrected=True,
        is_confirmed=False,
    )


def _apply_correction(detection: Detection, correction: DetectionCorrection, brand: str) -> None:
    previous = (detection.product_id, detection.brand, detection.facings)
    detection.corrected |= previous != (correction.product_id, brand, correction.facings)
    detection.product_id = correction.product_id
    detection.brand = brand
    detection.facings = correction.facings
    detection.is_confirmed = correction.is_confirmed and correction.facings > 0
    set_facing_boxes(detection, correction.facing_boxes)


def _get_reference_key(detection: Detection) -> tuple[object, ...] | None:
    """Return the values that the detection's references derive from; None if it has none."""
    if not detection.is_confirmed:
        return None
    return detection.product_id, detection.brand, detection.facing_boxes
