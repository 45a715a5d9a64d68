"""Runs recognition on a stored photo. Only the worker imports this module."""

import logging
from collections import Counter
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.catalog.models import Product
from caskline.core.database import begin_transaction
from caskline.core.storage import get_storage
from caskline.recognition.embedder import EMBEDDING_SIZE, WHOLE_IMAGE, embed_boxes, locate_product
from caskline.recognition.matcher import ReferenceIndex
from caskline.recognition.pipeline import Facing, group_runs, open_photo, recognize_facings
from caskline.recognition.runtime import get_embedding_version
from caskline.shelves.detections import merge_analysis, set_facing_boxes
from caskline.shelves.models import (
    Detection,
    PhotoStatus,
    ProductReference,
    ReferenceSource,
    ShelfPhoto,
)
from caskline.shelves.service import publish_result

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
MAX_CROPS_PER_PRODUCT = 60


@dataclass(frozen=True)
class OrgReferences:
    """`product_ids[i]` is the product of reference i of `index`."""

    index: ReferenceIndex
    product_ids: list[UUID | None]


def analyse_photo(photo_id: UUID) -> None:
    """Analyse the photo if it is waiting. Safe to call twice, also concurrently."""
    # The attempt commits first, so that a photo that kills its worker is not retried forever.
    with begin_transaction() as session:
        photo = _lock_waiting_photo(session, photo_id)
        if photo is None:
            return
        photo.attempt_count += 1
        if photo.attempt_count > MAX_ATTEMPT_COUNT:
            _finish_analysis(session, photo, None)
            return
    with begin_transaction() as session:
        embed_new_references(session, photo.org_id)
        references = load_references(session, photo.org_id)
    try:
        detections = detect_runs(get_storage().read(photo.image_path), references)
    except Exception:
        logger.exception("Analysis of photo %s failed", photo_id)
        detections = None
    with begin_transaction() as session:
        if photo := _lock_waiting_photo(session, photo_id):
            _finish_analysis(session, photo, detections)


def detect_runs(content: bytes, references: OrgReferences) -> list[Detection]:
    """Return unsaved detections, without an org or a photo, for the image `content`."""
    facings = recognize_facings(open_photo(BytesIO(content)), references.index)
    return [_build_detection(run, references) for run in group_runs(facings)]


def embed_new_references(session: Session, org_id: UUID) -> None:
    """Compute the embeddings that are missing or that an earlier model version made."""
    version = get_embedding_version()
    query = select(ProductReference).where(
        ProductReference.org_id == org_id,
        ProductReference.embedding_version.is_distinct_from(version),
    )
    for reference in session.scalars(query.order_by(ProductReference.id).with_for_update()):
        try:
            image = open_photo(BytesIO(get_storage().read(reference.image_path)))
        except OSError:
            logger.exception("Skipped reference %s, whose image is unreadable", reference.id)
            continue
        is_pack_shot = reference.source is ReferenceSource.PACK_SHOT
        embedding = embed_boxes(image, locate_product(image) if is_pack_shot else WHOLE_IMAGE)
        reference.embedding = embedding.astype(np.float16).tobytes()
        reference.embedding_version = version


def load_references(session: Session, org_id: UUID) -> OrgReferences:
    """Return each active product's newest references, and those of brands outside the catalogue."""
    recency_rank = func.row_number().over(
        partition_by=(ProductReference.product_id, ProductReference.brand, ProductReference.source),
        order_by=ProductReference.created_at.desc(),
    )
    ranked = (
        select(
            ProductReference.product_id,
            func.coalesce(Product.brand, ProductReference.brand).label("brand"),
            ProductReference.embedding,
            recency_rank.label("recency_rank"),
        )
        .outerjoin(Product, Product.id == ProductReference.product_id)
        .where(
            ProductReference.org_id == org_id,
            ProductReference.embedding_version == get_embedding_version(),
            Product.active.is_not(False),
        )
        .subquery()
    )
    query = select(ranked).where(ranked.c.recency_rank <= MAX_CROPS_PER_PRODUCT)
    rows = session.execute(query).all()
    vectors = np.frombuffer(b"".join(row.embedding for row in rows), np.float16)
    embeddings = vectors.reshape(-1, EMBEDDING_SIZE).astype(np.float32)
    return OrgReferences(
        ReferenceIndex(embeddings, [row.brand for row in rows]), [row.product_id for row in rows]
    )


def _build_detection(run: list[Facing], references: OrgReferences) -> Detection:
    product_votes = Counter(
        None if facing.reference_index is None else references.product_ids[facing.reference_index]
        for facing in run
    )
    detection = Detection(
        product_id=product_votes.most_common(1)[0][0],
        brand=run[0].brand or "",
        facings=len(run),
        # One doubtful facing sends the whole run to the rep.
        confidence=min(facing.confidence for facing in run),
        look_alike_group=Counter(facing.look_alike_group for facing in run).most_common(1)[0][0],
    )
    set_facing_boxes(detection, [facing.box for facing in run])
    return detection


def _lock_waiting_photo(session: Session, photo_id: UUID) -> ShelfPhoto | None:
    return session.scalar(
        select(ShelfPhoto)
        .where(ShelfPhoto.id == photo_id, ShelfPhoto.status == PhotoStatus.ANALYSING)
        .with_for_update(key_share=True)
    )


def _finish_analysis(session: Session, photo: ShelfPhoto, analysed: list[Detection] | None) -> None:
    """Store the result. `analysed` is None after a failure, which keeps any earlier result."""
    if analysed is not None:
        for detection in analysed:
            detection.org_id = photo.org_id
        photo.detections = merge_analysis(photo.detections, analysed)
    has_result = analysed is not None or len(photo.detections) > 0
    photo.status = PhotoStatus.DONE if has_result else PhotoStatus.FAILED
    publish_result(session, photo)
