from uuid import UUID

from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.visibility import get_account
from caskline.calls.service import get_own_phone_call
from caskline.core.errors import InvalidInputError
from caskline.core.scope import Scope
from caskline.interactions.schemas import InteractionRecordCreate
from caskline.media.service import get_evidence_photo
from caskline.visits.service import get_own_visit


def get_interaction_account(
    session: Session, scope: Scope, body: InteractionRecordCreate
) -> Account:
    """Return the account of `body`, checking that its visit or call is the caller's, there."""
    account = get_account(session, scope, body.account_id)
    if body.visit_id is not None:
        get_own_visit(session, scope, body.visit_id, account_id=account.id)
    if body.call_id is not None:
        get_own_phone_call(session, scope, body.call_id, account_id=account.id)
    return account


def require_account_photo(session: Session, scope: Scope, photo_id: UUID, account_id: UUID) -> None:
    # The lock keeps `delete_unreferenced_photos` off the photo until the reference is committed.
    if get_evidence_photo(session, scope, photo_id, for_update=True).account_id != account_id:
        raise InvalidInputError(
            f"Photo {photo_id} was not taken at account {account_id}",
            fields={"photoId": "wrong_account"},
        )
