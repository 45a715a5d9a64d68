import os
import signal
from collections.abc import Callable
from io import BytesIO
from typing import BinaryIO, NoReturn

import psutil
import pytest

from caskline.core.errors import InvalidInputError, UnsupportedMediaTypeError
from caskline.media.decoder import decoder_process
from caskline.media.images import process_image
from tests.support.decoders import crash_process, expire_timeout, get_process_id, read_content


class UnreadableFile(BytesIO):
    def read(self, _size: int | None = -1) -> NoReturn:
        raise OSError("Input/output error")


def test_decoding_runs_outside_the_calling_process() -> None:
    assert decoder_process.run(get_process_id, BytesIO()) != os.getpid()


def test_an_api_error_reaches_the_caller() -> None:
    with pytest.raises(UnsupportedMediaTypeError):
        decoder_process.run(process_image, BytesIO(b"<svg/>"))


@pytest.mark.parametrize("decode", [crash_process, expire_timeout])
def test_a_file_that_ends_the_process_is_refused(decode: Callable[[BinaryIO], None]) -> None:
    with pytest.raises(InvalidInputError) as error:
        decoder_process.run(decode, BytesIO())

    assert error.value.code == "corrupt_file"


def test_a_killed_process_is_replaced() -> None:
    psutil.Process(decoder_process.run(get_process_id, BytesIO())).send_signal(signal.SIGKILL)

    assert decoder_process.run(read_content, BytesIO(b"photo")) == b"photo"


def test_a_partly_sent_file_does_not_affect_the_next() -> None:
    with pytest.raises(OSError, match="Input/output"):
        decoder_process.run(read_content, UnreadableFile(b"first photo"))

    assert decoder_process.run(read_content, BytesIO(b"second photo")) == b"second photo"
