"""Stores uploaded photos and serves stored files. Callers check the scope."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any, BinaryIO
from uuid import UUID, uuid4

from fastapi import UploadFile
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from caskline.core.errors import (
    ConflictError,
    NotFoundError,
    PayloadTooLargeError,
    StorageUnavailableError,
)
from caskline.core.jobs import enqueue_job
from caskline.core.models import OrgRecord
from caskline.core.storage import get_storage
from caskline.media.decoder import decoder_process
from caskline.media.images import process_image

DELETE_FILES_TASK = "media.delete_files"
MAX_PHOTO_BYTES = 25 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_PHOTO_BODY_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES

# For a route's `responses`, beside `response_class=StreamingResponse`.
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "The file's content",
        "content": {"*/*": {"schema": {"type": "string", "format": "binary"}}},
    },
}


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


@dataclass(frozen=True)
class StoredPhoto:
    image_path: str
    width: int
    height: int


def require_size_limit(upload: UploadFile, max_bytes: int) -> None:
    if upload.size is not None and upload.size > max_bytes:
        raise PayloadTooLargeError(f"File exceeds {max_bytes} bytes")


def require_unused_id(session: Session, model: type[OrgRecord], record_id: UUID) -> None:
    """Call before storing an upload, whose file a failed insert would leave behind."""
    if session.get(model, record_id) is not None:
        raise ConflictError(f"{model.__name__} id {record_id} is in use", code="id_conflict")


def get_thumbnail_path(file_path: str) -> str:
    return f"{file_path.rpartition('.')[0]}.thumbnail.jpg"


def save_with_thumbnail(file_path: str, content: bytes | BinaryIO, thumbnail: bytes) -> None:
    """Store both files or neither, so that retries on a full disk leave no files behind."""
    storage = get_storage()
    storage.save(file_path, content)
    try:
        storage.save(get_thumbnail_path(file_path), thumbnail)
    except StorageUnavailableError:
        storage.delete(file_path)
        raise


def store_photo(org_id: UUID, upload: UploadFile) -> StoredPhoto:
    require_size_limit(upload, MAX_PHOTO_BYTES)
    image = decoder_process.run(process_image, upload.file)
    # The name is not the record's id, so that an upload with a used id overwrites nothing.
    image_path = f"{org_id}/photos/{uuid4()}.jpg"
    save_with_thumbnail(image_path, image.content, image.thumbnail)
    return StoredPhoto(image_path, image.width, image.height)


def schedule_file_deletion(session: Session, *file_paths: str) -> None:
    """Delete the files after `session` commits, so that a rollback leaves no record without one."""
    enqueue_job(session, DELETE_FILES_TASK, *file_paths)


def schedule_photo_deletion(session: Session, image_path: str) -> None:
    schedule_file_deletion(session, image_path, get_thumbnail_path(image_path))


def build_file_response(
    file_path: str, content_type: str, size_bytes: int | None = None
) -> StreamingResponse:
    storage = get_storage()
    if not storage.exists(file_path):
        raise NotFoundError("The record's file is missing from storage")
    # The app keeps its own per-user copy; a browser's cache is shared by the device's users.
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    if size_bytes is not None:
        headers["Content-Length"] = str(size_bytes)
    return StreamingResponse(storage.stream(file_path), media_type=content_type, headers=headers)


def build_image_response(image_path: str, variant: ImageVariant) -> StreamingResponse:
    path = get_thumbnail_path(image_path) if variant is ImageVariant.THUMBNAIL else image_path
    return build_file_response(path, "image/jpeg")
