from sqlalchemy.orm import selectinload

from caskline.accounts.visibility import filter_replicated_activity
from caskline.core.collection import Collection
from caskline.shelves.models import ShelfPhoto
from caskline.shelves.schemas import ShelfPhotoRead

collections = [
    Collection(
        ShelfPhoto,
        ShelfPhotoRead,
        lambda scope: filter_replicated_activity(
            scope, ShelfPhoto, user_id=ShelfPhoto.user_id, occurred_at=ShelfPhoto.taken_at
        ),
        load_options=[selectinload(ShelfPhoto.detections)],
    )
]
