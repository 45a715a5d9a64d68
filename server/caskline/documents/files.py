"""Checks a document by its content and stores it with a thumbnail of its first page."""

import os
from dataclasses import dataclass
from functools import partial
from typing import BinaryIO
from uuid import UUID, uuid4

from caskline.documents.covers import render_pdf_cover
from caskline.media.decoder import decoder_process
from caskline.media.files import save_with_thumbnail
from caskline.media.images import process_image

MAX_DOCUMENT_BYTES = 100 * 1024 * 1024
PDF_SIGNATURE = b"%PDF-"
IMAGE_FORMATS = ("JPEG", "PNG")


@dataclass(frozen=True)
class StoredDocument:
    file_path: str
    content_type: str
    size_bytes: int
    page_count: int


def store_document(org_id: UUID, file: BinaryIO) -> StoredDocument:
    is_pdf = file.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
    path_stem = f"{org_id}/documents/{uuid4()}"
    content: bytes | BinaryIO
    if is_pdf:
        cover = decoder_process.run(render_pdf_cover, file)
        size_bytes = file.seek(0, os.SEEK_END)
        file.seek(0)
        content, thumbnail = file, cover.thumbnail
        document = StoredDocument(
            f"{path_stem}.pdf", "application/pdf", size_bytes, cover.page_count
        )
    else:
        image = decoder_process.run(partial(process_image, formats=IMAGE_FORMATS), file)
        content, thumbnail = image.content, image.thumbnail
        document = StoredDocument(f"{path_stem}.jpg", "image/jpeg", len(content), 1)
    save_with_thumbnail(document.file_path, content, thumbnail)
    return document
