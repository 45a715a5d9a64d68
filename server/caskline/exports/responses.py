"""The response of every export route, in any domain."""

from collections.abc import Iterable, Iterator, Sequence
from enum import StrEnum
from tempfile import TemporaryFile
from typing import BinaryIO

from fastapi.responses import StreamingResponse

from caskline.core.errors import InvalidInputError
from caskline.spreadsheets.writing import Cell, write_csv, write_xlsx

CHUNK_BYTES = 256 * 1024


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


MAX_ROW_COUNTS = {ExportFormat.CSV: 1_000_000, ExportFormat.XLSX: 100_000}

_WRITERS = {ExportFormat.CSV: write_csv, ExportFormat.XLSX: write_xlsx}
_MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv; charset=utf-8",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def require_exportable(export_format: ExportFormat, row_count: int) -> None:
    if row_count > MAX_ROW_COUNTS[export_format]:
        raise InvalidInputError(
            f"A {export_format} export has at most {MAX_ROW_COUNTS[export_format]} rows",
            code="export_too_large",
        )


def build_export_response(
    export_format: ExportFormat,
    file_stem: str,
    headers: Sequence[str],
    rows: Iterable[Sequence[Cell]],
) -> StreamingResponse:
    """Write `rows` to a temporary file now, while the request's session is open, and stream it."""
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    _WRITERS[export_format](file, headers, _limit_rows(export_format, rows))
    return StreamingResponse(
        _read_and_close(file),
        media_type=_MEDIA_TYPES[export_format],
        headers={
            "Content-Disposition": f'attachment; filename="{file_stem}.{export_format}"',
            "Content-Length": str(file.tell()),
        },
    )


def _limit_rows(
    export_format: ExportFormat, rows: Iterable[Sequence[Cell]]
) -> Iterator[Sequence[Cell]]:
    for row_count, row in enumerate(rows, 1):
        require_exportable(export_format, row_count)
        yield row


def _read_and_close(file: BinaryIO) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
