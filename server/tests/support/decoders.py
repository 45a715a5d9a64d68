"""Functions for `decoder_process`, which imports them by name."""

import os
import signal
from typing import BinaryIO


def get_process_id(_source: BinaryIO) -> int:
    return os.getpid()


def read_content(source: BinaryIO) -> bytes:
    return source.read()


def crash_process(_source: BinaryIO) -> None:
    signal.raise_signal(signal.SIGKILL)


def expire_timeout(_source: BinaryIO) -> None:
    """Shorten the pending timeout and wait for it. Returns if there is none."""
    if signal.alarm(0) > 0:
        signal.setitimer(signal.ITIMER_REAL, 0.01)
        signal.pause()
