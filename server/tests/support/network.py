import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import httpx2

START_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_api_process() -> Iterator[str]:
    """Start uvicorn on the test database and yield its `host:port`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "uvicorn", "caskline.main:app", "--fd", str(descriptor)]
        with subprocess.Popen(command, pass_fds=[descriptor]) as process:
            try:
                address = f"127.0.0.1:{listener.getsockname()[1]}"
                # The socket is already listening, so this blocks until uvicorn has started.
                httpx2.get(
                    f"http://{address}/health", timeout=START_TIMEOUT_SECONDS, trust_env=False
                )
                yield address
            finally:
                process.terminate()
