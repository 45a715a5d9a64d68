from io import BytesIO

import av
import numpy as np
import pytest
from fastapi.testclient import TestClient
from moonshine_voice import get_assets_path

from caskline.voice.audio import SAMPLE_RATE, Samples, decode_audio
from caskline.voice.recognizer import Recognizer
from caskline.voice.schemas import RecognitionFailure
from tests.support.factory import Factory

# The recogniser's package includes this sample: "Ever tried? Ever failed? No matter. …"
SPEECH = decode_audio(BytesIO((get_assets_path() / "beckett.wav").read_bytes()))


def encode_audio(samples: Samples, container_format: str = "flac", codec: str = "flac") -> bytes:
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        assert isinstance(stream, av.AudioStream)
        frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()


def create_silence(seconds: int) -> Samples:
    return np.zeros(seconds * SAMPLE_RATE, dtype=np.float32)


@pytest.fixture(scope="module")
def recognizer() -> Recognizer:
    return Recognizer()


@pytest.mark.parametrize(("container_format", "codec"), [("mp4", "aac"), ("webm", "libopus")])
def test_phone_and_browser_recordings_are_recognized(
    recognizer: Recognizer, container_format: str, codec: str
) -> None:
    result = recognizer.recognize_recording(BytesIO(encode_audio(SPEECH, container_format, codec)))

    assert result.failure is None
    assert "try again" in result.text.lower()


def test_unintelligible_speech_has_low_confidence(recognizer: Recognizer) -> None:
    result = recognizer.recognize_samples(SPEECH[::-1])

    assert result.failure is RecognitionFailure.LOW_CONFIDENCE


@pytest.mark.parametrize("content", [b"", b"not audio", b"ffconcat version 1.0\nfile other.wav\n"])
def test_other_content_is_unreadable(recognizer: Recognizer, content: bytes) -> None:
    result = recognizer.recognize_recording(BytesIO(content))

    assert result.failure is RecognitionFailure.UNREADABLE_AUDIO


def test_the_transcript_spells_the_orgs_brands(factory: Factory, rep_client: TestClient) -> None:
    factory.create_product(brand="Faile Better")

    response = rep_client.post("/transcribe", files={"file": encode_audio(SPEECH)})

    assert "Faile Better" in response.json()["text"]


def test_silence_fails(rep_client: TestClient) -> None:
    response = rep_client.post("/transcribe", files={"file": encode_audio(create_silence(2))})

    assert (response.status_code, response.json()["code"]) == (422, "no_speech")


def test_more_than_five_minutes_is_refused(rep_client: TestClient) -> None:
    response = rep_client.post("/transcribe", files={"file": encode_audio(create_silence(310))})

    assert (response.status_code, response.json()["code"]) == (413, "audio_too_long")


def test_another_language_is_refused(rep_client: TestClient) -> None:
    files = {"file": encode_audio(SPEECH)}

    response = rep_client.post("/transcribe", data={"language": "es-MX"}, files=files)

    assert response.json()["code"] == "unsupported_language"
