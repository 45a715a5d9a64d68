"""Matching, creation and update of contacts."""

import re
from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from caskline.accounts.models import Contact
from caskline.imports.loading.records import AccountState, ContactState, RecordSet
from caskline.imports.parsing.accounts import ContactValues
from caskline.spreadsheets.text import fold_text


class ContactLoader:
    def __init__(self, session: Session, org_id: UUID) -> None:
        self.records = RecordSet(session, org_id, Contact, ContactState)
        self._by_account_id: defaultdict[UUID, list[ContactState]] = defaultdict(list)
        for contact in self.records.by_id.values():
            self._by_account_id[contact.account_id].append(contact)

    def load(self, account: AccountState, values: ContactValues) -> None:
        """A phone number or e-mail address without a person is filed under the account's name."""
        if not (values.name or values.phone or values.email):
            return
        contacts = self._by_account_id[account.id]
        contact = next((c for c in contacts if _is_same_contact(c, values)), None)
        if contact is None:
            contact = ContactState(uuid4(), account.id, values.name or account.name, "", None, None)
            contacts.append(self.records.add(contact))
        self.records.track(contact)
        contact.title = values.title or contact.title
        contact.phone = values.phone or contact.phone
        contact.email = values.email or contact.email


def _is_same_contact(contact: ContactState, values: ContactValues) -> bool:
    if values.name:
        return fold_text(values.name) == fold_text(contact.name)
    if values.phone and contact.phone:
        return re.sub(r"\D", "", values.phone) == re.sub(r"\D", "", contact.phone)
    return values.email is not None and values.email == contact.email
