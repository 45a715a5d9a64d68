import gzip
import io
import zipfile

import pytest

from caskline.spreadsheets import limits
from caskline.spreadsheets.errors import FileError, FileErrorCode
from tests.spreadsheets.support import build_workbook


@pytest.fixture(autouse=True)
def small_limits(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 100_000)
    monkeypatch.setattr(limits, "MAX_ROW_COUNT", 3)


def find_refusal(content: bytes) -> FileErrorCode | None:
    try:
        limits.check_limits(io.BytesIO(content))
    except FileError as error:
        return error.code
    return None


def build_archive(member_name: str, content: bytes) -> bytes:
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", FileErrorCode.EMPTY, id="empty"),
        pytest.param(b"x" * 100_001, FileErrorCode.TOO_LARGE, id="large"),
        pytest.param(gzip.compress(b"x" * 100_001), FileErrorCode.TOO_LARGE, id="gzip bomb"),
        pytest.param(
            build_archive("xl/worksheets/sheet1.xml", b" " * 100_001),
            FileErrorCode.TOO_LARGE,
            id="workbook bomb",
        ),
        pytest.param(b"\n" * 100, FileErrorCode.TOO_MANY_ROWS, id="blank lines"),
        pytest.param(b"name\na\nb\nc\nd", FileErrorCode.TOO_MANY_ROWS, id="rows"),
        pytest.param(build_workbook(A=[["x"]] * 5), FileErrorCode.TOO_MANY_ROWS, id="sheet rows"),
        pytest.param(gzip.compress(b"name\n" * 2)[:-9], FileErrorCode.UNREADABLE, id="truncated"),
        pytest.param(build_archive("sales.csv", b"a"), FileErrorCode.UNREADABLE, id="plain zip"),
        pytest.param(b"\xd0\xcf\x11\xe0....", FileErrorCode.UNREADABLE, id="xls"),
    ],
)
def test_file_is_refused(content: bytes, expected_code: FileErrorCode) -> None:
    assert find_refusal(content) is expected_code


@pytest.mark.parametrize("chunk_bytes", [1, 2, 3, 5, 1000])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_blank_lines_and_quoted_line_breaks_are_not_rows(
    monkeypatch: pytest.MonkeyPatch, chunk_bytes: int, encoding: str
) -> None:
    monkeypatch.setattr(limits, "CHUNK_BYTES", chunk_bytes)
    text = 'name,note\r\n\r\nab,"one\r\ntwo"\r\n,\r\ncd,""""\r\nef,x\r\n\r\n'

    assert find_refusal(text.encode(encoding)) is None


def test_workbook_with_too_many_members_is_refused(monkeypatch):
    monkeypatch.setattr(limits, "MAX_ARCHIVE_MEMBER_COUNT", 0)
    workbook = build_archive("xl/worksheets/sheet1.xml", b"")

    with pytest.raises(FileError, match="more than 0 parts"):
        limits.check_limits(io.BytesIO(workbook))
