from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_notes(factory: Factory) -> ScopeRequest:
    note = factory.create_note(factory.create_account())
    return ScopeRequest(params={"accountId": note.account_id})


def create_note(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"accountId": factory.create_account().id, "text": "Hello"})


def update_note(factory: Factory) -> ScopeRequest:
    note = factory.create_note(factory.create_account())
    return ScopeRequest(path={"note_id": note.id}, json={"text": "Edited"})


def delete_note(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"note_id": factory.create_note(factory.create_account()).id})
