"""S3Storage against moto's S3 server on a loopback port."""

import asyncio
import io
from collections.abc import Iterator
from uuid import uuid4

import pytest
from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from caskline.core.errors import StorageUnavailableError
from caskline.core.s3_storage import CHUNK_SIZE_BYTES, S3Storage, create_s3_client
from caskline.core.settings import get_settings
from tests.support.network import find_free_port


@pytest.fixture(autouse=True)
def disable_metadata_lookup(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture(scope="module")
def s3_port() -> Iterator[int]:
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


def create_storage(port: int) -> S3Storage:
    overrides = {
        "s3_endpoint_url": f"http://127.0.0.1:{port}",
        "s3_access_key_id": "test",
        "s3_secret_access_key": SecretStr("test"),
    }
    return S3Storage(create_s3_client(get_settings().model_copy(update=overrides)), str(uuid4()))


@pytest.fixture
def storage(s3_port: int) -> S3Storage:
    storage = create_storage(s3_port)
    storage.client.create_bucket(Bucket=storage.bucket)
    return storage


def test_saved_file_streams_back(storage: S3Storage) -> None:
    content = b"x" * (CHUNK_SIZE_BYTES + 1)
    storage.save("org/photo.jpg", io.BytesIO(content))

    async def read_stream() -> bytes:
        return b"".join([chunk async for chunk in storage.stream("org/photo.jpg")])

    assert asyncio.run(read_stream()) == content


def test_local_path_holds_the_content_until_it_is_closed(storage: S3Storage) -> None:
    storage.save("sales.csv", b"a,b")

    with storage.open_local_path("sales.csv") as path:
        assert path.read_bytes() == b"a,b"

    assert not path.exists()


def test_key_exists_until_it_is_deleted(storage: S3Storage) -> None:
    storage.save("photo.jpg", b"content")
    assert storage.exists("photo.jpg")

    storage.delete("photo.jpg")

    assert not storage.exists("photo.jpg")


def test_missing_key_raises_file_not_found(storage: S3Storage) -> None:
    with pytest.raises(FileNotFoundError):
        storage.read("photo.jpg")


def test_missing_bucket_is_an_outage(s3_port: int) -> None:
    with pytest.raises(StorageUnavailableError):
        create_storage(s3_port).save("photo.jpg", b"content")


def test_unreachable_server_is_an_outage() -> None:
    with pytest.raises(StorageUnavailableError):
        create_storage(find_free_port()).save("photo.jpg", b"content")
