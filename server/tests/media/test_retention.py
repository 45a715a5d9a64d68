from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.core.database import begin_transaction
from caskline.core.storage import get_storage
from caskline.interactions.service import require_account_photo
from caskline.media.files import get_thumbnail_path, save_with_thumbnail
from caskline.media.models import EvidencePhoto
from caskline.media.retention import UNREFERENCED_PHOTO_RETENTION, delete_unreferenced_photos
from caskline.surveys.models import ResponseStatus
from tests.support.factory import Factory
from tests.support.jobs import JobQueue
from tests.support.objectives import add_execution, add_objective, add_photo
from tests.support.surveys import add_response, add_survey


@pytest.fixture
def old_photo(factory: Factory, account: Account) -> EvidencePhoto:
    photo = add_photo(factory, account)
    created_at = get_current_time() - UNREFERENCED_PHOTO_RETENTION - timedelta(hours=1)
    factory.update(photo, created_at=created_at, image_path=f"{uuid4()}.jpg")
    save_with_thumbnail(photo.image_path, b"photo", b"thumbnail")
    return photo


def is_kept_by_cleanup(photo: EvidencePhoto) -> bool:
    with begin_transaction() as session:
        delete_unreferenced_photos(session, photo.org_id)
        return photo.id in session.scalars(select(EvidencePhoto.id)).all()


def test_an_old_unreferenced_photo_is_deleted_with_its_files(
    old_photo: EvidencePhoto, jobs: JobQueue
) -> None:
    assert not is_kept_by_cleanup(old_photo)
    jobs.run_all()

    assert not get_storage().exists(old_photo.image_path)
    assert not get_storage().exists(get_thumbnail_path(old_photo.image_path))


def test_a_photo_waits_for_a_write_that_is_still_offline(
    factory: Factory, old_photo: EvidencePhoto
) -> None:
    factory.update(old_photo, created_at=get_current_time() - timedelta(days=60))

    assert is_kept_by_cleanup(old_photo)


def test_the_photo_of_an_execution_is_kept(
    factory: Factory, account: Account, old_photo: EvidencePhoto
) -> None:
    add_execution(factory, add_objective(factory), account, photo_id=old_photo.id)

    assert is_kept_by_cleanup(old_photo)


@pytest.mark.parametrize("status", ResponseStatus)
def test_the_photo_of_a_survey_answer_is_kept(
    factory: Factory, account: Account, old_photo: EvidencePhoto, status: ResponseStatus
) -> None:
    answers = {"shelf": ["Top"], "display": str(old_photo.id)}
    add_response(factory, add_survey(factory), account, answers=answers, status=status)

    assert is_kept_by_cleanup(old_photo)


def test_a_photo_that_an_uncommitted_write_refers_to_is_kept(
    session: Session, factory: Factory, old_photo: EvidencePhoto
) -> None:
    require_account_photo(session, factory.rep.build_scope(), old_photo.id, old_photo.account_id)

    assert is_kept_by_cleanup(old_photo)
