"""Renders the first page of a PDF. Runs in the decoder process."""

from contextlib import closing
from dataclasses import dataclass
from typing import BinaryIO

import pypdfium2

from caskline.core.errors import InvalidInputError
from caskline.media.images import encode_jpeg

COVER_DIMENSION = 960


@dataclass(frozen=True)
class PdfCover:
    page_count: int
    thumbnail: bytes


def render_pdf_cover(source: BinaryIO) -> PdfCover:
    try:
        with closing(pypdfium2.PdfDocument(source)) as pdf:
            page = pdf[0]
            with closing(page.render(scale=COVER_DIMENSION / max(page.get_size()))) as bitmap:
                return PdfCover(len(pdf), encode_jpeg(bitmap.to_pil().convert("RGB")))
    except (pypdfium2.PdfiumError, ValueError) as error:
        raise InvalidInputError(
            "PDF is corrupt, empty or password-protected", code="corrupt_file"
        ) from error
