from typing import Annotated

from fastapi import APIRouter, Depends, File

from caskline.auth.dependencies import CurrentScope
from caskline.core.database import DatabaseSession
from caskline.media.dependencies import hold_upload_slot
from caskline.voice import service
from caskline.voice.schemas import TranscriptionCreate, TranscriptionRead

# Five minutes of uncompressed 16 kHz mono audio take 9.6 MB.
MAX_RECORDING_BODY_BYTES = 12 * 1024 * 1024
MAX_CONCURRENT_RECOGNITIONS = 2


router = APIRouter(
    tags=["voice"],
    max_body_size=MAX_RECORDING_BODY_BYTES,
    dependencies=[Depends(hold_upload_slot, max_concurrency=MAX_CONCURRENT_RECOGNITIONS)],
)


@router.post("/transcribe")
def transcribe_recording(
    form: Annotated[TranscriptionCreate, File()], session: DatabaseSession, scope: CurrentScope
) -> TranscriptionRead:
    brands = service.list_brands(session, scope)
    # An open transaction would hold a connection for the whole recognition.
    session.commit()
    text = service.transcribe_recording(form.file.file.read(), form.language, brands)
    return TranscriptionRead(text=text)
