from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Contact
from caskline.accounts.schemas import ContactCreate, ContactQuery, ContactRead
from caskline.accounts.visibility import filter_by_account, get_account
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record


def get_contact(session: Session, scope: Scope, contact_id: UUID) -> Contact:
    return get_scoped_record(session, scope, Contact, contact_id, filter_by_account(scope, Contact))


def list_contacts(session: Session, scope: Scope, query: ContactQuery) -> Page[ContactRead]:
    contacts = select(Contact).where(filter_by_account(scope, Contact))
    if query.account_id is not None:
        contacts = contacts.where(Contact.account_id == query.account_id)
    return fetch_page(session, contacts, query, ContactRead, order_by=[Contact.name, Contact.id])


def create_contact(session: Session, scope: Scope, body: ContactCreate) -> Contact:
    get_account(session, scope, body.account_id)
    contact = Contact(org_id=scope.org_id, **body.model_dump())
    session.add(contact)
    return contact


def delete_contact(session: Session, scope: Scope, contact_id: UUID) -> None:
    session.delete(get_contact(session, scope, contact_id))
