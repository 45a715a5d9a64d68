from uuid import UUID

from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account, get_account
from caskline.core.scope import Scope, get_scoped_record
from caskline.media.files import require_unused_id, store_photo
from caskline.media.models import EvidencePhoto
from caskline.media.schemas import EvidencePhotoCreate


def get_evidence_photo(
    session: Session, scope: Scope, photo_id: UUID, *, for_update: bool = False
) -> EvidencePhoto:
    is_visible = filter_by_account(scope, EvidencePhoto)
    return get_scoped_record(
        session, scope, EvidencePhoto, photo_id, is_visible, for_update=for_update
    )


def create_evidence_photo(
    session: Session, scope: Scope, form: EvidencePhotoCreate
) -> EvidencePhoto:
    get_account(session, scope, form.account_id)
    require_unused_id(session, EvidencePhoto, form.id)
    stored_photo = store_photo(scope.org_id, form.file)
    photo = EvidencePhoto(
        id=form.id,
        org_id=scope.org_id,
        account_id=form.account_id,
        user_id=scope.user_id,
        image_path=stored_photo.image_path,
        width=stored_photo.width,
        height=stored_photo.height,
    )
    session.add(photo)
    return photo
