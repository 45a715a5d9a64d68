from caskline.accounts.visibility import filter_replicated_activity
from caskline.core.collection import Collection
from caskline.notes.models import Note
from caskline.notes.schemas import NoteRead

collections = [
    Collection(
        Note,
        NoteRead,
        lambda scope: filter_replicated_activity(
            scope, Note, user_id=Note.user_id, occurred_at=Note.created_at
        ),
    )
]
