from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account, get_account
from caskline.core.errors import ForbiddenError
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.notes.models import Note
from caskline.notes.schemas import NoteCreate, NoteQuery, NoteRead
from caskline.visits.service import get_own_visit


def get_own_note(session: Session, scope: Scope, note_id: UUID) -> Note:
    note = get_scoped_record(session, scope, Note, note_id, filter_by_account(scope, Note))
    if note.user_id != scope.user_id:
        raise ForbiddenError(f"Note {note_id} belongs to another user")
    return note


def list_notes(session: Session, scope: Scope, query: NoteQuery) -> Page[NoteRead]:
    notes = select(Note).where(filter_by_account(scope, Note))
    if query.account_id is not None:
        notes = notes.where(Note.account_id == query.account_id)
    if query.visit_id is not None:
        notes = notes.where(Note.visit_id == query.visit_id)
    order_by = [Note.created_at, Note.id]
    return fetch_page(session, notes, query, NoteRead, order_by=order_by, descending=True)


def create_note(session: Session, scope: Scope, body: NoteCreate) -> Note:
    get_account(session, scope, body.account_id)
    if body.visit_id is not None:
        get_own_visit(session, scope, body.visit_id, account_id=body.account_id)
    note = Note(org_id=scope.org_id, user_id=scope.user_id, **body.model_dump())
    session.add(note)
    return note


def delete_note(session: Session, scope: Scope, note_id: UUID) -> None:
    session.delete(get_own_note(session, scope, note_id))
