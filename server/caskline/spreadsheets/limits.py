"""Size and row limits, checked in constant memory before a file is parsed."""

import gzip
import os
import re
import zipfile
import zlib
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import Enum, auto
from typing import BinaryIO, Protocol

from caskline.spreadsheets.errors import FileError, FileErrorCode

MAX_FILE_BYTES = 250 * 1024 * 1024
MAX_ROW_COUNT = 1_000_000
# On average, counting blank lines and line breaks within cells.
MAX_LINES_PER_ROW = 10
MAX_ARCHIVE_MEMBER_COUNT = 20_000
CHUNK_BYTES = 1024 * 1024

_QUOTED_CELL = re.compile(rb'"[^"]*"')
_ZIP_DIRECTORY_ENTRY = b"PK\x01\x02"
_BLANK_BYTES = b" \t,;\x00"


class Container(Enum):
    TEXT = auto()
    GZIP = auto()
    XLSX = auto()


class _Readable(Protocol):
    def read(self, size: int, /) -> bytes: ...


def detect_container(file: BinaryIO) -> Container:
    """Identify the container by signature, because file extensions are often wrong."""
    file.seek(0)
    signature = file.read(4)
    file.seek(0)
    if signature.startswith(b"\x1f\x8b"):
        return Container.GZIP
    if signature == b"PK\x03\x04":
        return Container.XLSX
    if signature == b"\xd0\xcf\x11\xe0":
        raise FileError(
            FileErrorCode.UNREADABLE,
            "The file is an XLS or password-protected workbook. Save it as XLSX or CSV.",
        )
    return Container.TEXT


@contextmanager
def translate_archive_errors() -> Iterator[None]:
    try:
        yield
    except (gzip.BadGzipFile, zipfile.BadZipFile, zlib.error, EOFError, RuntimeError) as error:
        message = f"The compressed file is damaged or incomplete: {error}"
        raise FileError(FileErrorCode.UNREADABLE, message) from error


def check_limits(file: BinaryIO) -> None:
    """Raise FileError if the file is empty or past a limit, also after decompression."""
    byte_count = file.seek(0, os.SEEK_END)
    if byte_count == 0:
        raise FileError(FileErrorCode.EMPTY, "The file is empty.")
    _check_byte_count(byte_count)
    container = detect_container(file)
    with translate_archive_errors():
        if container is Container.XLSX:
            _check_workbook(file)
        else:
            content = (
                gzip.GzipFile(fileobj=file, mode="rb") if container is Container.GZIP else file
            )
            # The first pass is the faster one, and settles all files but those near the row limit.
            line_count = sum(map(_count_line_breaks, read_chunks(content)))
            check_row_count(line_count // MAX_LINES_PER_ROW)
            if line_count > MAX_ROW_COUNT:
                content.seek(0)
                _check_line_count(read_chunks(content))
    file.seek(0)


def read_chunks(file: _Readable) -> Iterator[bytes]:
    byte_count = 0
    while chunk := file.read(CHUNK_BYTES):
        byte_count += len(chunk)
        _check_byte_count(byte_count)
        yield chunk


def list_worksheet_members(archive: zipfile.ZipFile) -> list[str]:
    return [name for name in archive.namelist() if re.fullmatch(r"xl/worksheets/[^/]+\.xml", name)]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FileError(
            FileErrorCode.TOO_MANY_ROWS,
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files.",
        )


def _check_byte_count(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise FileError(
            FileErrorCode.TOO_LARGE,
            f"The file's content is larger than {MAX_FILE_BYTES // 1024**2} MB. "
            "Split it into smaller files.",
        )


def _count_line_breaks(chunk: bytes) -> int:
    return chunk.count(b"\n") or chunk.count(b"\r")


def _check_line_count(chunks: Iterable[bytes]) -> None:
    """Count non-blank lines outside quotes, less one for the header."""
    row_count = -1
    is_line_open = False
    is_quote_open = False
    for chunk in chunks:
        unquoted = _QUOTED_CELL.sub(b"x", b'"' + chunk if is_quote_open else chunk)
        unquoted, open_quote, _ = unquoted.partition(b'"')
        content = (unquoted + open_quote).translate(None, _BLANK_BYTES)
        if not content:
            continue
        continues_line = is_line_open and not content[:1].isspace()
        row_count += len(content.split()) - continues_line
        is_line_open = not content[-1:].isspace()
        is_quote_open = bool(open_quote)
        check_row_count(row_count)


def _check_workbook(file: BinaryIO) -> None:
    # Counted by signature, because opening an archive loads every member's entry into memory.
    member_count = sum(chunk.count(_ZIP_DIRECTORY_ENTRY) for chunk in read_chunks(file))
    if member_count > MAX_ARCHIVE_MEMBER_COUNT:
        raise FileError(
            FileErrorCode.UNREADABLE,
            f"The workbook has more than {MAX_ARCHIVE_MEMBER_COUNT:,} parts. Save it as CSV.",
        )
    with zipfile.ZipFile(file) as archive:
        _check_byte_count(sum(member.file_size for member in archive.infolist()))
        worksheets = list_worksheet_members(archive)
        if not worksheets:
            raise FileError(
                FileErrorCode.UNREADABLE,
                "The file is a ZIP archive, not an XLSX workbook. Upload the file inside it.",
            )
        # Reading a member verifies its declared size: zipfile stops there and checks the CRC.
        for name in archive.namelist():
            with archive.open(name) as member:
                row_count = sum(chunk.count(b"</c></row>") for chunk in read_chunks(member))
            check_row_count(row_count - 1)
