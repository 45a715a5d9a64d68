"""A child process that decodes uploaded images and PDFs for the API, one at a time.

A photo of 64 megapixels takes several hundred MB to decode, and a malformed file can crash or hang
a decoder library. The child keeps both away from the API process. It exits with its parent.
"""

import logging
import pickle
import shutil
import signal
import subprocess
import sys
from collections.abc import Callable
from contextlib import suppress
from io import SEEK_END, BytesIO
from threading import Lock
from typing import BinaryIO, TypeVar

from caskline.core.errors import ApiError, InvalidInputError

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 60
# The second attempt serves a valid file that found the child already killed.
ATTEMPT_COUNT = 2

ResultT = TypeVar("ResultT")


class DecoderProcess:
    def __init__(self) -> None:
        self._lock = Lock()
        self._process: subprocess.Popen[bytes] | None = None

    def run(self, decode: Callable[[BinaryIO], ResultT], source: BinaryIO) -> ResultT:
        """Return `decode(source)` or raise its ApiError. `decode` must be picklable."""
        with self._lock:
            for _ in range(ATTEMPT_COUNT):
                try:
                    result = self._send_request(decode, source)
                except (BrokenPipeError, EOFError, pickle.UnpicklingError):
                    logger.error("The decoder process exited with status %s", self._stop())
                    continue
                except BaseException:
                    # A partly sent request would corrupt the next one.
                    self._stop()
                    raise
                if isinstance(result, ApiError):
                    raise result
                return result
        raise InvalidInputError("Decoding the file crashed or timed out", code="corrupt_file")

    def _send_request(
        self, decode: Callable[[BinaryIO], ResultT], source: BinaryIO
    ) -> ResultT | ApiError:
        if self._process is None:
            self._process = subprocess.Popen(
                [sys.executable, "-m", __name__], stdin=subprocess.PIPE, stdout=subprocess.PIPE
            )
        requests, results = self._process.stdin, self._process.stdout
        assert requests is not None, "stdin is a pipe"
        assert results is not None, "stdout is a pipe"
        pickle.dump((decode, source.seek(0, SEEK_END)), requests)
        source.seek(0)
        shutil.copyfileobj(source, requests)
        requests.flush()
        result: ResultT | ApiError = pickle.load(results)
        return result

    def _stop(self) -> int | None:
        """Return the exit status of the child, if there is one."""
        process, self._process = self._process, None
        if process is None:
            return None
        # Leaving the block closes the pipes and waits for the exit.
        with suppress(BrokenPipeError), process:
            process.kill()
        return process.wait()


decoder_process = DecoderProcess()


def serve_requests(requests: BinaryIO, results: BinaryIO) -> None:
    # Ctrl-C reaches the whole process group; the parent's exit ends this loop.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    while True:
        try:
            decode, size_bytes = pickle.load(requests)
        except EOFError:
            return
        # SIGALRM has no handler, so it ends the process even inside a C library.
        signal.alarm(TIMEOUT_SECONDS)
        try:
            pickle.dump(decode(BytesIO(requests.read(size_bytes))), results)
        except ApiError as error:
            pickle.dump(error, results)
        results.flush()
        signal.alarm(0)


if __name__ == "__main__":
    serve_requests(sys.stdin.buffer, sys.stdout.buffer)
