"""Errors for a whole file and for one cell."""

from enum import StrEnum


class FileErrorCode(StrEnum):
    EMPTY = "import_file_empty"
    TOO_LARGE = "import_file_too_large"
    TOO_MANY_ROWS = "import_too_many_rows"
    TOO_MANY_CELLS = "import_too_many_cells"
    UNREADABLE = "import_file_unreadable"
    UNCLOSED_QUOTE = "import_unclosed_quote"


class FileError(Exception):
    """The file cannot be read. `row_number` is set when one row is the cause."""

    def __init__(self, code: FileErrorCode, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.row_number = row_number


class CellError(ValueError):
    """The cell's text is not a valid value of the requested type."""
