from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from caskline.accounts import contacts, search, service, visibility
from caskline.accounts.schemas import (
    AccountCreate,
    AccountQuery,
    AccountRead,
    AccountUpdate,
    ContactCreate,
    ContactQuery,
    ContactRead,
    ContactUpdate,
)
from caskline.auth.dependencies import AccessClaims, CurrentScope, Idempotency
from caskline.auth.sessions import load_session_scope
from caskline.core.database import CONNECTION_SLOT, DatabaseSession, open_read_session
from caskline.core.pagination import Page

router = APIRouter(tags=["accounts"])


@router.get("/accounts", response_model=Page[AccountRead], dependencies=[CONNECTION_SLOT])
def list_accounts(query: Annotated[AccountQuery, Query()], claims: AccessClaims) -> Response:
    """Sort by name, by distance from `lat` and `lng`, or by last visit with the oldest first."""
    # DatabaseSession and CurrentScope would add three thread switches to each keystroke's request.
    with open_read_session() as session:
        page_json = search.list_accounts(session, load_session_scope(session, claims), query)
    return Response(page_json, media_type="application/json")


@router.get("/accounts/{account_id}")
def get_account(account_id: UUID, session: DatabaseSession, scope: CurrentScope) -> AccountRead:
    return AccountRead.model_validate(visibility.get_account(session, scope, account_id))


@router.post("/accounts", status_code=201)
def create_account(
    body: AccountCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> AccountRead:
    account_id = idempotency.create_once(lambda: service.create_account(session, scope, body))
    return get_account(account_id, session, scope)


@router.patch("/accounts/{account_id}")
def update_account(
    account_id: UUID,
    body: AccountUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> AccountRead:
    idempotency.apply_once(lambda: service.update_account(session, scope, account_id, body))
    return get_account(account_id, session, scope)


@router.get("/contacts")
def list_contacts(
    query: Annotated[ContactQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[ContactRead]:
    return contacts.list_contacts(session, scope, query)


@router.post("/contacts", status_code=201)
def create_contact(
    body: ContactCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> ContactRead:
    contact_id = idempotency.create_once(lambda: contacts.create_contact(session, scope, body))
    return ContactRead.model_validate(contacts.get_contact(session, scope, contact_id))


@router.patch("/contacts/{contact_id}")
def update_contact(
    contact_id: UUID,
    body: ContactUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> ContactRead:
    contact = contacts.get_contact(session, scope, contact_id)
    idempotency.apply_once(lambda: body.apply_to(contact))
    return ContactRead.model_validate(contact)


@router.delete("/contacts/{contact_id}", status_code=204)
def delete_contact(
    contact_id: UUID, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: contacts.delete_contact(session, scope, contact_id))
