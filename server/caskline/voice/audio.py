"""Decodes the recordings that phones and browsers produce."""

from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# A recorder that stops at five minutes overshoots by a fraction of a second.
MAX_DURATION_SECONDS = 5 * 60 + 2
# FFmpeg's playlist formats would open the other files and URLs that an upload names.
CONTAINER_FORMATS = "mov,matroska,ogg,wav,flac,mp3,aac"

Samples = NDArray[np.float32]


class UnreadableAudioError(Exception):
    pass


class AudioTooLongError(Exception):
    pass


def decode_audio(source: BinaryIO) -> Samples:
    """Return mono samples at SAMPLE_RATE. A browser's recording declares no duration."""
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    chunks = [np.empty(0, dtype=np.float32)]
    sample_count = 0
    try:
        with av.open(source, "r", options={"format_whitelist": CONTAINER_FORMATS}) as container:
            for frame in container.decode(audio=0):
                for resampled_frame in resampler.resample(frame):
                    chunks.append(resampled_frame.to_ndarray()[0])
                    sample_count += resampled_frame.samples
                if sample_count > MAX_DURATION_SECONDS * SAMPLE_RATE:
                    raise AudioTooLongError
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise UnreadableAudioError from error
    return np.nan_to_num(np.concatenate(chunks)).clip(-1, 1)
