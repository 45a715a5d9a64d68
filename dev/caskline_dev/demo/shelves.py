"""Pack shots, and shelf photos on past visits. Their detections come from real recognition."""

from datetime import timedelta
from io import BytesIO
from pathlib import Path, PurePosixPath
from uuid import UUID, uuid4

from fastapi import UploadFile
from PIL import Image

from caskline.accounts.models import Channel
from caskline.catalog.models import Product
from caskline.core.storage import get_storage
from caskline.media.files import get_thumbnail_path, store_photo
from caskline.shelves.analysis import detect_runs, embed_new_references, load_references
from caskline.shelves.models import (
    Detection,
    PhotoStatus,
    ProductReference,
    ReferenceSource,
    ShelfPhoto,
    ShelfSection,
)
from caskline.visits.models import Visit, VisitStatus
from caskline_dev.demo.context import Demo
from caskline_dev.demo.shelf_layouts import PACKAGING, SPIRITS_LAYOUTS, render_layout
from caskline_dev.demo.shelf_renders import PHOTO_SIZE, render_pack_shot

HISTORY_PERIOD = timedelta(days=200)


def seed_shelves(demo: Demo) -> None:
    demo.save(_create_pack_shot(product) for product in demo.products if product.name in PACKAGING)
    embed_new_references(demo.session, demo.org.id)
    references = load_references(demo.session, demo.org.id)
    image_paths = [_store_image(demo.org.id, render_layout(layout)) for layout in SPIRITS_LAYOUTS]
    results = [detect_runs(get_storage().read(path), references) for path in image_paths]

    store_ids = [account.id for account in demo.accounts if account.channel is Channel.OFF_PREMISE]
    layout_indices = {store_id: demo.random.randrange(len(results)) for store_id in store_ids}
    for visit in sorted(demo.visits, key=lambda visit: visit.check_in_at):
        is_recent = demo.now - visit.check_in_at < HISTORY_PERIOD
        if is_recent and visit.status is VisitStatus.COMPLETED and visit.account_id in store_ids:
            # Layouts are in order of our share, so that each store's share drifts.
            drifted = layout_indices[visit.account_id] + demo.random.choice([-1, -1, 0, 1, 1])
            index = layout_indices[visit.account_id] = min(max(drifted, 0), len(results) - 1)
            demo.session.add(_create_photo(visit, image_paths[index], results[index]))


def _store_image(org_id: UUID, image: Image.Image) -> str:
    buffer = BytesIO()
    image.save(buffer, "PNG", compress_level=0)
    return store_photo(org_id, UploadFile(BytesIO(buffer.getvalue()))).image_path


def _link_image(source_path: str) -> str:
    """Give a stored image a second key without copying it."""
    image_path = str(PurePosixPath(source_path).with_stem(str(uuid4())))
    with get_storage().open_local_path(source_path) as source:
        link = source.with_name(PurePosixPath(image_path).name)
        link.hardlink_to(source)
        Path(get_thumbnail_path(str(link))).hardlink_to(get_thumbnail_path(str(source)))
    return image_path


def _create_pack_shot(product: Product) -> ProductReference:
    return ProductReference(
        org_id=product.org_id,
        product_id=product.id,
        source=ReferenceSource.PACK_SHOT,
        image_path=_store_image(product.org_id, render_pack_shot(PACKAGING[product.name])),
    )


def _create_photo(visit: Visit, image_path: str, result: list[Detection]) -> ShelfPhoto:
    return ShelfPhoto(
        org_id=visit.org_id,
        account_id=visit.account_id,
        visit_id=visit.id,
        user_id=visit.user_id,
        section=ShelfSection.SPIRITS,
        image_path=_link_image(image_path),
        width=PHOTO_SIZE[0],
        height=PHOTO_SIZE[1],
        status=PhotoStatus.DONE,
        taken_at=visit.check_in_at + timedelta(minutes=4),
        detections=[
            Detection(
                org_id=visit.org_id,
                product_id=run.product_id,
                brand=run.brand,
                facings=run.facings,
                confidence=run.confidence,
                box=run.box,
                facing_boxes=run.facing_boxes,
                look_alike_group=run.look_alike_group,
            )
            for run in result
        ],
    )
