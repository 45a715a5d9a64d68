"""Logged phone calls, and the dated follow-ups that a user sets on an account."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Contact
from caskline.accounts.visibility import filter_by_account, get_account
from caskline.calls.models import FollowUp, PhoneCall
from caskline.calls.schemas import (
    FollowUpCreate,
    FollowUpRead,
    PhoneCallCreate,
    PhoneCallQuery,
    PhoneCallRead,
)
from caskline.core.errors import ForbiddenError, InvalidInputError
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record


def get_phone_call(session: Session, scope: Scope, call_id: UUID) -> PhoneCall:
    is_visible = filter_by_account(scope, PhoneCall)
    return get_scoped_record(session, scope, PhoneCall, call_id, is_visible)


def get_own_phone_call(
    session: Session, scope: Scope, call_id: UUID, *, account_id: UUID | None = None
) -> PhoneCall:
    """Return the caller's phone call, checking that it is with `account_id` if given."""
    call = get_phone_call(session, scope, call_id)
    if call.user_id != scope.user_id:
        raise ForbiddenError(f"Phone call {call_id} belongs to another user")
    if account_id not in (None, call.account_id):
        raise InvalidInputError(
            f"Phone call {call_id} is not with account {account_id}",
            fields={"callId": "wrong_account"},
        )
    return call


def list_phone_calls(session: Session, scope: Scope, query: PhoneCallQuery) -> Page[PhoneCallRead]:
    calls = select(PhoneCall).where(filter_by_account(scope, PhoneCall))
    if query.account_id is not None:
        calls = calls.where(PhoneCall.account_id == query.account_id)
    order_by = [PhoneCall.called_at, PhoneCall.id]
    return fetch_page(session, calls, query, PhoneCallRead, order_by=order_by, descending=True)


def create_phone_call(session: Session, scope: Scope, body: PhoneCallCreate) -> PhoneCall:
    get_account(session, scope, body.account_id)
    # A call logged offline is kept even if its contact has been deleted since.
    contact_id = session.scalar(
        select(Contact.id).where(
            Contact.id == body.contact_id, Contact.account_id == body.account_id
        )
    )
    call = PhoneCall(
        org_id=scope.org_id,
        user_id=scope.user_id,
        contact_id=contact_id,
        **body.model_dump(exclude={"contact_id"}),
    )
    session.add(call)
    return call


def filter_own_follow_ups(scope: Scope) -> ColumnElement[bool]:
    return and_(FollowUp.user_id == scope.user_id, filter_by_account(scope, FollowUp))


def get_follow_up(session: Session, scope: Scope, follow_up_id: UUID) -> FollowUp:
    return get_scoped_record(session, scope, FollowUp, follow_up_id, filter_own_follow_ups(scope))


def list_follow_ups(session: Session, scope: Scope, query: PageQuery) -> Page[FollowUpRead]:
    follow_ups = select(FollowUp).where(filter_own_follow_ups(scope))
    order_by = [FollowUp.due_date, FollowUp.id]
    return fetch_page(session, follow_ups, query, FollowUpRead, order_by=order_by, descending=True)


def create_follow_up(session: Session, scope: Scope, body: FollowUpCreate) -> FollowUp:
    get_account(session, scope, body.account_id)
    follow_up = FollowUp(org_id=scope.org_id, user_id=scope.user_id, **body.model_dump())
    session.add(follow_up)
    return follow_up
