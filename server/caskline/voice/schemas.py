from enum import StrEnum

from fastapi import UploadFile
from pydantic import BaseModel, Field

from caskline.core.schemas import RequestSchema, ResponseSchema


class TranscriptionCreate(RequestSchema):
    file: UploadFile
    language: str = Field(default="en", max_length=35, description="A BCP 47 tag.")


class TranscriptionRead(ResponseSchema):
    text: str


class RecognitionFailure(StrEnum):
    """Each value is also the API's error code."""

    UNREADABLE_AUDIO = "unreadable_audio"
    AUDIO_TOO_LONG = "audio_too_long"
    NO_SPEECH = "no_speech"
    LOW_CONFIDENCE = "low_confidence"


class RecognitionResult(BaseModel):
    """What the recogniser process writes to its standard output."""

    text: str = ""
    confidence: float = 0
    failure: RecognitionFailure | None = None
