"""Speech recognition with the Moonshine tiny English model that ships in `moonshine-voice`.

`python -m caskline.voice.recognizer` reads a recording from standard input and writes a
RecognitionResult. The API runs it as a child process, which keeps the model out of its memory.
"""

import re
import sys
from functools import cached_property
from io import BytesIO
from typing import BinaryIO

from moonshine_voice import ModelArch, get_model_path
from moonshine_voice.transcriber import Transcriber
from rapidfuzz.distance import Levenshtein

from caskline.voice.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    Samples,
    UnreadableAudioError,
    decode_audio,
)
from caskline.voice.schemas import RecognitionFailure, RecognitionResult

MIN_CONFIDENCE = 0.5
PERTURBED_SAMPLE_RATE = 16_800
CONFIDENCE_SAMPLE_SECONDS = 30


def split_words(text: str) -> list[str]:
    return re.findall(r"[\w']+", text.lower())


class Recognizer:
    @cached_property
    def _transcriber(self) -> Transcriber:
        """Loaded on first use, so that refusing a recording does not wait for the model."""
        return Transcriber(get_model_path("tiny-en"), ModelArch.TINY)

    def recognize_recording(self, source: BinaryIO) -> RecognitionResult:
        try:
            return self.recognize_samples(decode_audio(source))
        except UnreadableAudioError:
            return RecognitionResult(failure=RecognitionFailure.UNREADABLE_AUDIO)
        except AudioTooLongError:
            return RecognitionResult(failure=RecognitionFailure.AUDIO_TOO_LONG)

    def recognize_samples(self, samples: Samples) -> RecognitionResult:
        text = self._transcribe(samples, SAMPLE_RATE)
        if not split_words(text):
            return RecognitionResult(failure=RecognitionFailure.NO_SPEECH)
        confidence = self._estimate_confidence(samples, text)
        failure = RecognitionFailure.LOW_CONFIDENCE if confidence < MIN_CONFIDENCE else None
        return RecognitionResult(text=text, confidence=confidence, failure=failure)

    def _transcribe(self, samples: Samples, sample_rate: int) -> str:
        if len(samples) == 0:
            return ""
        transcript = self._transcriber.transcribe_without_streaming(samples.tolist(), sample_rate)
        return " ".join(line.text.strip() for line in transcript.lines if line.text.strip())

    def _estimate_confidence(self, samples: Samples, text: str) -> float:
        """Return the word agreement between `text` and a transcript of 5% faster audio.

        The library reports no probabilities for this model. Words that were spoken survive the
        change of speed; words that the model invents for noise or another language do not.
        """
        excerpt = samples[: CONFIDENCE_SAMPLE_SECONDS * SAMPLE_RATE]
        if len(excerpt) < len(samples):
            text = self._transcribe(excerpt, SAMPLE_RATE)
        perturbed_text = self._transcribe(excerpt, PERTURBED_SAMPLE_RATE)
        return Levenshtein.normalized_similarity(split_words(text), split_words(perturbed_text))


if __name__ == "__main__":
    # MP4 needs a seekable source.
    result = Recognizer().recognize_recording(BytesIO(sys.stdin.buffer.read()))
    print(result.model_dump_json())
