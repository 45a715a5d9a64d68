import asyncio
import io
from pathlib import Path

import pytest

from caskline.core.storage import CHUNK_SIZE_BYTES, DirectoryStorage


class FailingFile(io.BytesIO):
    def read(self, size: int | None = -1) -> bytes:
        raise OSError("read failed")


def test_saved_content_streams_back(tmp_path: Path) -> None:
    storage, content = DirectoryStorage(tmp_path), b"x" * (CHUNK_SIZE_BYTES + 1)
    storage.save("org/photo.jpg", io.BytesIO(content))

    async def read_stream() -> bytes:
        return b"".join([chunk async for chunk in storage.stream("org/photo.jpg")])

    assert asyncio.run(read_stream()) == content


def test_failed_save_leaves_only_the_previous_content(tmp_path: Path) -> None:
    storage = DirectoryStorage(tmp_path)
    storage.save("photo.jpg", b"original")

    with pytest.raises(OSError, match="read failed"):
        storage.save("photo.jpg", FailingFile())

    assert [path.read_bytes() for path in tmp_path.iterdir()] == [b"original"]


def test_key_cannot_leave_the_media_directory(tmp_path: Path) -> None:
    with pytest.raises(ValueError, match="outside the media directory"):
        DirectoryStorage(tmp_path / "media").save("../photo.jpg", b"")
