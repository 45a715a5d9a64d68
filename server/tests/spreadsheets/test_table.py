import gzip
import io
from datetime import date
from pathlib import Path

import pytest
import xlsxwriter
from hypothesis import assume, given
from hypothesis import strategies as st

from caskline.spreadsheets.delimited import decode_lines
from caskline.spreadsheets.errors import FileError, FileErrorCode
from caskline.spreadsheets.table import Table, read_table
from tests.spreadsheets.support import build_workbook

CLEAN_ROWS = [["Anchor", "Ames"], ["Beacon", "Boone"]]


def read_content(tmp_path: Path, content: str | bytes, sheet_name: str | None = None) -> Table:
    path = tmp_path / "file"
    path.write_bytes(content.encode() if isinstance(content, str) else content)
    return read_table(path, lambda header: header.lower() in ("name", "city"), sheet_name)


def list_rows(table: Table) -> list[list[str]]:
    return [table.get_row(index) for index in range(table.row_count)]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("name;city\nAnchor;Ames\nBeacon;Boone\n", id="semicolons"),
        pytest.param("name\tcity\nAnchor\tAmes\nBeacon\tBoone", id="tabs"),
        pytest.param("name|city\nAnchor|Ames\nBeacon|Boone\n", id="pipes"),
        pytest.param("name,city\rAnchor,Ames\r\nBeacon,Boone\n", id="mixed line ends"),
        pytest.param("sep=;\nname;city\nAnchor;Ames\nBeacon;Boone\n", id="separator line"),
        pytest.param(
            "Outlets\nRun:,2026-01-05\n\nname,city\nAnchor,Ames\nBeacon,Boone", id="title"
        ),
        pytest.param("name,city\n\nAnchor,Ames\n , \nBeacon,Boone\n,\n", id="empty rows"),
        pytest.param('"name", "city"\n"Anchor", "Ames"\n"Beacon", "Boone"', id="quotes"),
        pytest.param("Anchor,Ames\nBeacon,Boone\n", id="no header"),
        pytest.param(gzip.compress(b"name,city\nAnchor,Ames\nBeacon,Boone\n"), id="gzip"),
        pytest.param(build_workbook(Data=[["List"], [], ["name", "city"], *CLEAN_ROWS]), id="xlsx"),
    ],
)
def test_saved_forms_give_the_same_rows(tmp_path: Path, content: str | bytes) -> None:
    assert list_rows(read_content(tmp_path, content)) == CLEAN_ROWS


@given(st.text(st.characters(codec="utf-8", exclude_characters="\ufeff"), min_size=1))
def test_any_utf_8_text_is_decoded_unchanged(text: str) -> None:
    assert "".join(decode_lines(f"name\n{text}".encode())) == f"name\n{text}"


@given(st.text(st.characters(codec="cp1252"), min_size=1))
def test_any_windows_1252_text_is_decoded_unchanged(text: str) -> None:
    data = f"name\n{text}".encode("cp1252")
    assume(text.isascii() or "\ufffd" in data.decode(errors="replace"))

    assert "".join(decode_lines(data)) == f"name\n{text}"


def test_currency_signs_in_utf_8_are_not_taken_for_windows_1252() -> None:
    assert list(decode_lines("name,amount\nA,€12\nB,£3\n".encode()))[1] == "A,€12\n"


def test_row_numbers_count_title_and_empty_rows(tmp_path: Path) -> None:
    table = read_content(tmp_path, 'List\n\nname,city\n"Two\nlines",Ames\n\nBeacon,Boone\n')

    assert list(table.row_numbers) == [4, 6]


def test_workbook_row_numbers_count_empty_leading_rows(tmp_path: Path) -> None:
    content = build_workbook(Data=[[], [], ["name", "city"], *CLEAN_ROWS])

    assert list(read_content(tmp_path, content).row_numbers) == [4, 5]


def test_unknown_headers_above_numbers_are_a_header(tmp_path: Path) -> None:
    table = read_content(tmp_path, "Kunde,Menge\nAnchor,12\nBeacon,6\n")

    assert [column.header for column in table.columns] == ["Kunde", "Menge"]


def test_a_stray_quote_within_a_line_affects_only_its_row(tmp_path: Path) -> None:
    table = read_content(tmp_path, 'name,city\n"Big" Al,Ames\nBeacon,Boone\n')

    assert list_rows(table) == [["Big Al", "Ames"], ["Beacon", "Boone"]]


def test_an_unclosed_quote_names_its_row(tmp_path: Path) -> None:
    with pytest.raises(FileError) as caught:
        read_content(tmp_path, 'name,city\n"Anchor,Ames\nBeacon,Boone\n')

    assert (caught.value.code, caught.value.row_number) == (FileErrorCode.UNCLOSED_QUOTE, 2)


def test_workbook_values_become_unambiguous_text(tmp_path: Path) -> None:
    content = build_workbook(Data=[["name", "city", "x"], [4617, 1.234, date(2026, 1, 2)]])

    assert list_rows(read_content(tmp_path, content)) == [["4617", "1.2340", "2026-01-02"]]


def test_the_largest_sheet_is_read_by_default(tmp_path: Path) -> None:
    content = build_workbook(Notes=[["Read me"]], Data=[["name", "city"], *CLEAN_ROWS])

    assert read_content(tmp_path, content).sheet_name == "Data"


def test_a_distant_cell_is_refused_before_the_sheet_is_loaded(tmp_path: Path) -> None:
    buffer = io.BytesIO()
    with xlsxwriter.Workbook(buffer) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write("A1", "name")
        sheet.write("AZ600000", "stray")

    with pytest.raises(FileError) as caught:
        read_content(tmp_path, buffer.getvalue())

    assert caught.value.code is FileErrorCode.TOO_MANY_CELLS
