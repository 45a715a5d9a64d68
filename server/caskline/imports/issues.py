"""Problems with single rows. The app translates them by code."""

from enum import StrEnum
from typing import NamedTuple

from caskline.imports.fields import ImportField


class IssueCode(StrEnum):
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    INVALID_DATE = "invalid_date"
    INVALID_NUMBER = "invalid_number"
    INVALID_COUNT = "invalid_count"
    INVALID_CODE = "invalid_code"
    INVALID_LENGTH = "invalid_length"
    SURPLUS_CELLS = "surplus_cells"
    TOTALS_ROW = "totals_row"
    REPEATED_HEADER = "repeated_header"
    REPEATED_LINE = "repeated_line"
    CONFLICTING_ID = "conflicting_id"
    CONFLICTING_LINE = "conflicting_line"
    DUPLICATE_ACCOUNT = "duplicate_account"
    UNMATCHED_ACCOUNT = "unmatched_account"
    UNMATCHED_PRODUCT = "unmatched_product"
    UNKNOWN_CASE_SIZE = "unknown_case_size"


_ENGLISH_MESSAGES = {
    IssueCode.MISSING_VALUE: "{column} is blank.",
    IssueCode.INVALID_VALUE: '{column} "{value}" is not valid.',
    IssueCode.INVALID_DATE: '{column} "{value}" is not a valid date.',
    IssueCode.INVALID_NUMBER: '{column} "{value}" is not a valid number.',
    IssueCode.INVALID_COUNT: '{column} "{value}" is not a whole number of units.',
    IssueCode.INVALID_CODE: '{column} "{value}" is too long or lost digits to scientific notation.',
    IssueCode.INVALID_LENGTH: '{column} "{value}" is too short or too long.',
    IssueCode.SURPLUS_CELLS: "The row has more cells than the header has columns.",
    IssueCode.TOTALS_ROW: "The row is a total, not a record.",
    IssueCode.REPEATED_HEADER: "The row repeats the header.",
    IssueCode.REPEATED_LINE: '{column} "{value}" repeats an identical earlier row.',
    IssueCode.CONFLICTING_ID: '{column} "{value}" belongs to a different earlier row.',
    IssueCode.CONFLICTING_LINE: '{column} "{value}" was imported earlier with different values.',
    IssueCode.DUPLICATE_ACCOUNT: 'Another account already has the name "{value}" and this address.',
    IssueCode.UNMATCHED_ACCOUNT: 'No account matches "{value}".',
    IssueCode.UNMATCHED_PRODUCT: 'No product matches "{value}".',
    IssueCode.UNKNOWN_CASE_SIZE: '{column} "{value}" needs the units per case.',
}
_SPANISH_MESSAGES = {
    IssueCode.MISSING_VALUE: "Falta el valor de {column}.",
    IssueCode.INVALID_VALUE: '{column}: "{value}" no es válido.',
    IssueCode.INVALID_DATE: '{column}: "{value}" no es una fecha válida.',
    IssueCode.INVALID_NUMBER: '{column}: "{value}" no es un número válido.',
    IssueCode.INVALID_COUNT: '{column}: "{value}" no es un número entero de unidades.',
    IssueCode.INVALID_CODE: '{column}: "{value}" es demasiado largo o ha perdido dígitos.',
    IssueCode.INVALID_LENGTH: '{column}: "{value}" es demasiado corto o demasiado largo.',
    IssueCode.SURPLUS_CELLS: "La fila tiene más celdas que columnas el encabezado.",
    IssueCode.TOTALS_ROW: "La fila es un total, no un registro.",
    IssueCode.REPEATED_HEADER: "La fila repite el encabezado.",
    IssueCode.REPEATED_LINE: '{column}: "{value}" repite una fila anterior idéntica.',
    IssueCode.CONFLICTING_ID: '{column}: "{value}" pertenece a una fila anterior distinta.',
    IssueCode.CONFLICTING_LINE: '{column}: "{value}" ya se importó con otros valores.',
    IssueCode.DUPLICATE_ACCOUNT: 'Otra cuenta ya tiene el nombre "{value}" y esta dirección.',
    IssueCode.UNMATCHED_ACCOUNT: 'Ninguna cuenta coincide con "{value}".',
    IssueCode.UNMATCHED_PRODUCT: 'Ningún producto coincide con "{value}".',
    IssueCode.UNKNOWN_CASE_SIZE: '{column}: "{value}" necesita las unidades por caja.',
}
_MESSAGES = {"en": _ENGLISH_MESSAGES, "es": _SPANISH_MESSAGES}


class RowIssue(NamedTuple):
    row_number: int
    code: IssueCode
    field: ImportField | None = None
    value: str = ""

    def format_message(self, language: str = "en", header: str | None = None) -> str:
        return _MESSAGES[language][self.code].format(column=header or self.field, value=self.value)
