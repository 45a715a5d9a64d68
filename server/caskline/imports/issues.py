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


_MESSAGES = {
    IssueCode.MISSING_VALUE: "{field} is blank.",
    IssueCode.INVALID_VALUE: "{field} {value!r} is not valid.",
    IssueCode.INVALID_DATE: "{field} {value!r} is not a valid date.",
    IssueCode.INVALID_NUMBER: "{field} {value!r} is not a valid number.",
    IssueCode.INVALID_COUNT: "{field} {value!r} is not a whole number of units.",
    IssueCode.INVALID_CODE: "{field} {value!r} is too long or lost digits to scientific notation.",
    IssueCode.INVALID_LENGTH: "{field} {value!r} is too short or too long.",
    IssueCode.SURPLUS_CELLS: "The row has more cells than the header. Check for an unquoted "
    "separator.",
    IssueCode.TOTALS_ROW: "The row is a total, not a record.",
    IssueCode.REPEATED_HEADER: "The row repeats the header.",
    IssueCode.REPEATED_LINE: "{field} {value!r} repeats an identical earlier row.",
    IssueCode.CONFLICTING_ID: "{field} {value!r} belongs to a different earlier row.",
    IssueCode.CONFLICTING_LINE: "{field} {value!r} was imported earlier with different values.",
    IssueCode.DUPLICATE_ACCOUNT: "Another account already has the name {value!r} and this address.",
    IssueCode.UNMATCHED_ACCOUNT: "No account matches {value!r}.",
    IssueCode.UNMATCHED_PRODUCT: "No product matches {value!r}.",
    IssueCode.UNKNOWN_CASE_SIZE: "{field} {value!r} needs the product's units per case.",
}


class RowIssue(NamedTuple):
    row_number: int
    code: IssueCode
    field: ImportField | None = None
    value: str = ""

    def format_message(self) -> str:
        return _MESSAGES[self.code].format(field=self.field, value=self.value)
