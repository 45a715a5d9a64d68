"""Media storage, addressed by keys such as `<org id>/photos/<id>.jpg`."""

import errno
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import AbstractContextManager, contextmanager
from functools import cache
from pathlib import Path
from typing import BinaryIO, Protocol
from uuid import uuid4

import aiofiles

from caskline.core.errors import StorageUnavailableError
from caskline.core.settings import get_settings

CHUNK_SIZE_BYTES = 256 * 1024
DISK_FULL_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT)


class MediaStorage(Protocol):
    """A missing key raises FileNotFoundError, and an outage StorageUnavailableError."""

    def save(self, key: str, content: bytes | BinaryIO) -> None:
        """Store `content` atomically and durably, replacing any previous value."""

    def read(self, key: str) -> bytes: ...

    def stream(self, key: str) -> AsyncIterator[bytes]:
        """Yield the content in chunks, for a StreamingResponse."""

    def open_local_path(self, key: str) -> AbstractContextManager[Path]:
        """Provide the content as a read-only local file, for libraries that take a path."""

    def exists(self, key: str) -> bool: ...

    def delete(self, key: str) -> None:
        """Remove `key` if it exists."""


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def save(self, key: str, content: bytes | BinaryIO) -> None:
        path = self._resolve_path(key)
        temporary_path = path.with_name(f".{uuid4()}.partial")
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            with temporary_path.open("wb") as file:
                if isinstance(content, bytes):
                    file.write(content)
                else:
                    shutil.copyfileobj(content, file)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
            sync_directory(path.parent)
        except OSError as error:
            if error.errno in DISK_FULL_ERROR_NUMBERS:
                raise StorageUnavailableError("The media disk is full") from error
            raise
        finally:
            temporary_path.unlink(missing_ok=True)

    def read(self, key: str) -> bytes:
        return self._resolve_path(key).read_bytes()

    async def stream(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._resolve_path(key), "rb") as file:
            while chunk := await file.read(CHUNK_SIZE_BYTES):
                yield chunk

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        yield self._resolve_path(key).resolve(strict=True)

    def exists(self, key: str) -> bool:
        return self._resolve_path(key).is_file()

    def delete(self, key: str) -> None:
        self._resolve_path(key).unlink(missing_ok=True)

    def _resolve_path(self, key: str) -> Path:
        path = (self.root_directory / key).resolve()
        if self.root_directory not in path.parents:
            raise ValueError(f"key {key!r} resolves outside the media directory")
        return path


@cache
def get_storage() -> MediaStorage:
    """Return the bucket if S3_BUCKET is set, and otherwise MEDIA_DIRECTORY."""
    settings = get_settings()
    if settings.s3_bucket is not None:
        # Imported here so that a deployment without a bucket does not load boto3.
        from caskline.core.s3_storage import S3Storage, create_s3_client

        return S3Storage(create_s3_client(settings), settings.s3_bucket)
    assert settings.media_directory is not None, "Settings requires a directory or a bucket"
    return DirectoryStorage(settings.media_directory)
