import subprocess
import sys

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Product
from caskline.core.errors import InvalidInputError, PayloadTooLargeError, ServiceUnavailableError
from caskline.core.scope import Scope
from caskline.voice.brands import correct_brand_names
from caskline.voice.schemas import RecognitionFailure, RecognitionResult

SUPPORTED_LANGUAGE = "en"
RECOGNITION_TIMEOUT_SECONDS = 150


def list_brands(session: Session, scope: Scope) -> list[str]:
    query = select(Product.brand).where(Product.org_id == scope.org_id, Product.active).distinct()
    return list(session.scalars(query))


def transcribe_recording(recording: bytes, language: str, brands: list[str]) -> str:
    """Return the text of `recording`, which is never written to media storage."""
    if language.lower().partition("-")[0] != SUPPORTED_LANGUAGE:
        raise InvalidInputError(
            f"language must be {SUPPORTED_LANGUAGE}", code="unsupported_language"
        )
    result = _run_recognizer(recording)
    if result.failure is RecognitionFailure.AUDIO_TOO_LONG:
        raise PayloadTooLargeError("Recording exceeds 5 minutes", code=result.failure)
    if result.failure is not None:
        raise InvalidInputError(f"Recognition failed with {result.failure}", code=result.failure)
    return correct_brand_names(result.text, brands)


def _run_recognizer(recording: bytes) -> RecognitionResult:
    try:
        process = subprocess.run(
            [sys.executable, "-m", "caskline.voice.recognizer"],
            input=recording,
            stdout=subprocess.PIPE,
            timeout=RECOGNITION_TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.SubprocessError as error:
        raise ServiceUnavailableError(
            "The recogniser process failed or timed out", code="transcription_failed"
        ) from error
    return RecognitionResult.model_validate_json(process.stdout)
