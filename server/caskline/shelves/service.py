"""Stores shelf photos and schedules their analysis."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload
from sqlalchemy.orm.attributes import flag_modified

from caskline.accounts.models import Account
from caskline.accounts.suppliers import refresh_supplier_ids
from caskline.accounts.visibility import filter_by_account
from caskline.core.clock import get_current_time
from caskline.core.events import EventType, publish_event
from caskline.core.jobs import enqueue_job
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.insights.scheduling import schedule_account_insights
from caskline.media.files import require_unused_id, schedule_photo_deletion, store_photo
from caskline.shelves.models import PhotoStatus, ShelfPhoto
from caskline.shelves.schemas import ShelfPhotoCreate, ShelfPhotoQuery, ShelfPhotoRead
from caskline.visits.service import get_own_visit

ANALYSIS_TIMEOUT = timedelta(minutes=2)


def get_photo(session: Session, scope: Scope, photo_id: UUID) -> ShelfPhoto:
    return get_scoped_record(
        session, scope, ShelfPhoto, photo_id, filter_by_account(scope, ShelfPhoto)
    )


def lock_own_photo(session: Session, scope: Scope, photo_id: UUID) -> ShelfPhoto:
    """Return a photo that the caller may change: their own, or any if they are a manager."""
    is_visible = filter_by_account(scope, ShelfPhoto)
    photo = get_scoped_record(session, scope, ShelfPhoto, photo_id, is_visible, for_update=True)
    if photo.user_id != scope.user_id:
        scope.require_manager()
    return photo


def list_photos(session: Session, scope: Scope, query: ShelfPhotoQuery) -> Page[ShelfPhotoRead]:
    photos = select(ShelfPhoto).where(filter_by_account(scope, ShelfPhoto))
    if query.account_id is not None:
        photos = photos.where(ShelfPhoto.account_id == query.account_id)
    if query.visit_id is not None:
        photos = photos.where(ShelfPhoto.visit_id == query.visit_id)
    return fetch_page(
        session,
        photos.options(selectinload(ShelfPhoto.detections)),
        query,
        ShelfPhotoRead,
        order_by=[ShelfPhoto.taken_at, ShelfPhoto.id],
        descending=True,
    )


def create_photo(session: Session, scope: Scope, form: ShelfPhotoCreate) -> ShelfPhoto:
    visit = get_own_visit(session, scope, form.visit_id)
    require_unused_id(session, ShelfPhoto, form.id)
    stored = store_photo(scope.org_id, form.file)
    photo = ShelfPhoto(
        id=form.id,
        org_id=scope.org_id,
        account_id=visit.account_id,
        visit_id=visit.id,
        user_id=scope.user_id,
        section=form.section,
        taken_at=form.taken_at,
        image_path=stored.image_path,
        width=stored.width,
        height=stored.height,
    )
    _enqueue_analysis(session, photo)
    session.add(photo)
    return photo


def restart_analysis(session: Session, scope: Scope, photo_id: UUID) -> None:
    photo = lock_own_photo(session, scope, photo_id)
    if photo.status is not PhotoStatus.ANALYSING:
        photo.attempt_count = 0
        _enqueue_analysis(session, photo)


def delete_photo(session: Session, scope: Scope, photo_id: UUID) -> None:
    """Delete the photo and its counts. The references cropped from it stay."""
    photo = lock_own_photo(session, scope, photo_id)
    session.delete(photo)
    _refresh_account(session, photo)
    schedule_photo_deletion(session, photo.image_path)


def requeue_stuck_photos(session: Session) -> None:
    """Send the job again for each photo whose job was lost by a worker or the broker."""
    stuck_photos = select(ShelfPhoto).where(
        ShelfPhoto.status == PhotoStatus.ANALYSING,
        ShelfPhoto.queued_at < get_current_time() - ANALYSIS_TIMEOUT,
    )
    for photo in session.scalars(stuck_photos.with_for_update(key_share=True, skip_locked=True)):
        _enqueue_analysis(session, photo)


def publish_result(session: Session, photo: ShelfPhoto) -> None:
    """Propagate a change of the photo's status or detections."""
    # The change feed sends detections inside their photo, so the photo's row must change too.
    flag_modified(photo, "status")
    _refresh_account(session, photo)
    market_id = session.scalar(select(Account.market_id).where(Account.id == photo.account_id))
    publish_event(
        session, EventType.PHOTO_STATUS, photo.org_id, market_id=market_id, record_id=photo.id
    )


def _refresh_account(session: Session, photo: ShelfPhoto) -> None:
    session.flush()
    refresh_supplier_ids(session, photo.org_id, [photo.account_id])
    schedule_account_insights(session, photo.account_id)


def _enqueue_analysis(session: Session, photo: ShelfPhoto) -> None:
    photo.status = PhotoStatus.ANALYSING
    photo.queued_at = get_current_time()
    enqueue_job(session, "shelves.analyse_photo", photo.id)
