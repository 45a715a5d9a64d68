from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page
from caskline.notes import service
from caskline.notes.schemas import NoteCreate, NoteQuery, NoteRead, NoteUpdate

router = APIRouter(tags=["notes"])


@router.get("/notes")
def list_notes(
    query: Annotated[NoteQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[NoteRead]:
    return service.list_notes(session, scope, query)


@router.post("/notes", status_code=201)
def create_note(
    body: NoteCreate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> NoteRead:
    note_id = idempotency.create_once(lambda: service.create_note(session, scope, body))
    return NoteRead.model_validate(service.get_own_note(session, scope, note_id))


@router.patch("/notes/{note_id}")
def update_note(
    note_id: UUID,
    body: NoteUpdate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> NoteRead:
    note = service.get_own_note(session, scope, note_id)
    idempotency.apply_once(lambda: body.apply_to(note))
    return NoteRead.model_validate(note)


@router.delete("/notes/{note_id}", status_code=204)
def delete_note(
    note_id: UUID, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.delete_note(session, scope, note_id))
