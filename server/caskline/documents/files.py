"""Checks a document by its content and stores it with a thumbnail of its first page."""

import os
from contextlib import closing
from dataclasses import dataclass
from threading import Lock
from typing import BinaryIO
from uuid import UUID, uuid4

import pypdfium2

from caskline.core.errors import InvalidInputError
from caskline.media.files import save_with_thumbnail
from caskline.media.images import encode_jpeg, process_image

MAX_DOCUMENT_BYTES = 100 * 1024 * 1024
COVER_DIMENSION = 960
PDF_SIGNATURE = b"%PDF-"
IMAGE_FORMATS = ("JPEG", "PNG")

# PDFium is not thread-safe, even across documents.
PDFIUM_LOCK = Lock()


@dataclass(frozen=True)
class StoredDocument:
    file_path: str
    content_type: str
    size_bytes: int
    page_count: int


def store_document(org_id: UUID, file: BinaryIO) -> StoredDocument:
    is_pdf = file.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
    file.seek(0)
    path_stem = f"{org_id}/documents/{uuid4()}"
    content: bytes | BinaryIO
    if is_pdf:
        page_count, thumbnail = _inspect_pdf(file)
        size_bytes = file.seek(0, os.SEEK_END)
        file.seek(0)
        content = file
        document = StoredDocument(f"{path_stem}.pdf", "application/pdf", size_bytes, page_count)
    else:
        image = process_image(file, IMAGE_FORMATS)
        content, thumbnail = image.content, image.thumbnail
        document = StoredDocument(f"{path_stem}.jpg", "image/jpeg", len(content), 1)
    save_with_thumbnail(document.file_path, content, thumbnail)
    return document


def _inspect_pdf(file: BinaryIO) -> tuple[int, bytes]:
    """Return the page count and a thumbnail of the first page."""
    try:
        with PDFIUM_LOCK, closing(pypdfium2.PdfDocument(file)) as pdf:
            page = pdf[0]
            with closing(page.render(scale=COVER_DIMENSION / max(page.get_size()))) as bitmap:
                return len(pdf), encode_jpeg(bitmap.to_pil().convert("RGB"))
    except (pypdfium2.PdfiumError, ValueError) as error:
        raise InvalidInputError(
            "PDF is corrupt, empty or password-protected", code="corrupt_file"
        ) from error
