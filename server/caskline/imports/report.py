"""The downloadable report: each rejected or incomplete row as the file had it, with the reason."""

from bisect import bisect_left
from collections.abc import Iterator
from tempfile import TemporaryFile

from caskline.core.storage import get_storage
from caskline.imports.issues import RowIssue
from caskline.imports.models import ImportJob
from caskline.imports.parsing.cells import CellReader
from caskline.spreadsheets.writing import Cell, write_csv
from caskline.users.models import Language

_HEADERS = {
    Language.ENGLISH: ("Source row", "Import result", "Import problem"),
    Language.SPANISH: ("Fila de origen", "Resultado", "Problema"),
}
_OUTCOMES = {
    Language.ENGLISH: ("Rejected", "Imported without this value"),
    Language.SPANISH: ("Rechazada", "Importada sin este valor"),
}


def save_report(job: ImportJob, reader: CellReader, language: Language) -> None:
    """The file's own columns come last and unchanged, so a corrected report can be imported."""
    headers = [*_HEADERS[language], *(column.header or "" for column in reader.table.columns)]
    with TemporaryFile() as file:
        write_csv(file, headers, _list_rows(reader, language))
        file.seek(0)
        get_storage().save(job.report_path, file)


def _list_rows(reader: CellReader, language: Language) -> Iterator[list[Cell]]:
    table = reader.table
    issue_lists = (reader.issues.list_errors(), reader.issues.list_warnings())
    for outcome, issues in zip(_OUTCOMES[language], issue_lists, strict=True):
        for issue in issues:
            cells = table.get_row(bisect_left(table.row_numbers, issue.row_number))
            cells += table.surplus_cells.get(issue.row_number, [])
            yield [issue.row_number, outcome, _describe_issue(reader, issue, language), *cells]


def _describe_issue(reader: CellReader, issue: RowIssue, language: Language) -> str:
    column = reader.get_column(issue.field) if issue.field else None
    return issue.format_message(language, column.header if column else None)
