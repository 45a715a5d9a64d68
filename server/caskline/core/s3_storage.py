"""Media storage in a bucket of Amazon S3 or a compatible server."""

import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import TYPE_CHECKING, BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody
from fastapi.concurrency import run_in_threadpool

from caskline.core.errors import StorageUnavailableError
from caskline.core.settings import Settings

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

CHUNK_SIZE_BYTES = 256 * 1024
# A HEAD response has no body, so its error code is the HTTP status.
MISSING_KEY_CODES = ("NoSuchKey", "404")


def create_s3_client(settings: Settings) -> "S3Client":
    """Without an access key, boto3 uses the credentials of the machine's role."""
    secret_key = settings.s3_secret_access_key
    return boto3.Session().client(
        "s3",
        endpoint_url=settings.s3_endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
        config=Config(
            connect_timeout=3,
            read_timeout=20,
            retries={"mode": "standard", "total_max_attempts": 2},
            # Some compatible servers reject the checksum trailers that boto3 sends by default.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        ),
    )


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response.get("Error", {}).get("Code") in MISSING_KEY_CODES:
            raise FileNotFoundError(f"key {key!r} is not in the bucket") from error
        raise StorageUnavailableError("The object store refused the request") from error
    except BotoCoreError as error:
        raise StorageUnavailableError("The object store is unreachable") from error


class S3Storage:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self.client = client
        self.bucket = bucket

    def save(self, key: str, content: bytes | BinaryIO) -> None:
        # One PUT streams a file in constant memory; a multipart transfer would buffer its parts.
        with translate_errors(key):
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def read(self, key: str) -> bytes:
        with translate_errors(key), closing(self._open_body(key)) as body:
            return body.read()

    async def stream(self, key: str) -> AsyncIterator[bytes]:
        with translate_errors(key), closing(await run_in_threadpool(self._open_body, key)) as body:
            while chunk := await run_in_threadpool(body.read, CHUNK_SIZE_BYTES):
                yield chunk

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        with NamedTemporaryFile(prefix="caskline-") as file:
            with translate_errors(key), closing(self._open_body(key)) as body:
                shutil.copyfileobj(body, file)
            file.flush()
            yield Path(file.name)

    def exists(self, key: str) -> bool:
        try:
            with translate_errors(key):
                self.client.head_object(Bucket=self.bucket, Key=key)
        except FileNotFoundError:
            return False
        return True

    def delete(self, key: str) -> None:
        with translate_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def _open_body(self, key: str) -> StreamingBody:
        return self.client.get_object(Bucket=self.bucket, Key=key)["Body"]
