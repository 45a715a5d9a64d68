from datetime import date, datetime
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from caskline.accounts.models import Channel, Tier
from caskline.catalog.models import Category
from caskline.catalog.schemas import SizeMl, UnitsPerCase
from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.imports.fields import ColumnMapping, ImportField, ImportKind
from caskline.imports.issues import IssueCode
from caskline.imports.models import ImportStatus
from caskline.spreadsheets.dates import DateOrder
from caskline.spreadsheets.numbers import DecimalMark


class ChoiceField(StrEnum):
    """The fields whose values in a file are mapped to the org's own."""

    CHANNEL = "channel"
    TIER = "tier"
    MARKET = "market"
    DISTRIBUTOR = "distributor"
    OWNER = "owner"
    CATEGORY = "category"


class ImportDefaults(RequestSchema):
    """The values of new records where the file has none. They never change an existing record."""

    market_id: UUID | None
    uses_nearest_market: bool = Field(
        default=False,
        description="An account with a known position gets the active market with the nearest "
        "center, and marketId applies to the others.",
    )
    distributor_id: UUID | None
    supplier_id: UUID | None
    channel: Channel
    tier: Tier
    category: Category
    size_ml: SizeMl
    units_per_case: UnitsPerCase


class ValueMapping(RequestSchema):
    field: ChoiceField
    value: str = Field(max_length=200)
    target: str | None = Field(max_length=50, description="An id or enum value; null: the default.")


class ImportSettings(RequestSchema):
    column_fields: list[ImportField | None] = Field(max_length=500)
    defaults: ImportDefaults
    value_mappings: list[ValueMapping] = Field(max_length=2000)
    creates_missing_records: bool = Field(description="For sales: unknown accounts and products.")
    date_order: DateOrder | None
    decimal_mark: DecimalMark | None

    @model_validator(mode="after")
    def reject_repeated_fields(self) -> Self:
        if len(self.get_mapping()) < sum(field is not None for field in self.column_fields):
            raise PydanticCustomError("repeated_field", "A field is mapped to several columns")
        return self

    def get_mapping(self) -> ColumnMapping:
        return {field: index for index, field in enumerate(self.column_fields) if field}


class SheetSelection(RequestSchema):
    sheet_name: str = Field(min_length=1, max_length=100)


class ColumnValuesQuery(RequestSchema):
    field: ChoiceField
    column_index: int = Field(ge=0, lt=500)


class ColumnValue(ResponseSchema):
    value: str
    row_count: int
    suggested_target: str | None


class ColumnValues(ResponseSchema):
    items: list[ColumnValue]


class ColumnProfile(ResponseSchema):
    header: str | None
    sample_values: list[str]


class FileProfile(ResponseSchema):
    row_count: int
    columns: list[ColumnProfile]
    sheet_names: list[str]
    is_mapping_remembered: bool
    fields: list[ImportField]
    required_field_groups: list[list[ImportField]]


class IssueRead(ResponseSchema):
    row_number: int
    code: IssueCode
    field: ImportField | None
    value: str
    is_rejected: bool


class SampleRow(ResponseSchema):
    row_number: int
    title: str
    detail: str
    sale_date: date | None = None
    unit_count: int | None = None
    amount_cents: int | None = None


class RecordCounts(ResponseSchema):
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0


class SalesTotals(ResponseSchema):
    """The totals cover every accepted line, new or already imported."""

    new_line_count: int
    existing_line_count: int
    unit_count: int
    amount_cents: int
    first_date: date | None
    last_date: date | None


class ImportSummary(ResponseSchema):
    """What an import will do, in a preview, or has done."""

    accepted_row_count: int
    rejected_row_count: int
    merged_row_count: int = Field(description="Accepted rows that repeat an earlier row's record.")
    warning_count: int
    accounts: RecordCounts
    contacts: RecordCounts
    products: RecordCounts
    suppliers: RecordCounts
    sales: SalesTotals | None
    sample_rows: list[SampleRow]
    issues: list[IssueRead]


class UndoSummary(ResponseSchema):
    removed_line_count: int = 0
    kept_line_count: int = 0
    removed_record_count: int = 0
    kept_record_count: int = 0
    reverted_record_count: int = 0


class ImportProblem(ResponseSchema):
    """Why the last step stopped. With `question`, the settings need the user's answer."""

    code: str
    message: str
    row_number: int | None = None
    question: Literal["dateOrder", "decimalMark"] | None = None
    example: str | None = None


class ImportJobRead(ResponseSchema):
    id: UUID
    kind: ImportKind
    status: ImportStatus
    file_name: str
    sheet_name: str | None
    user_id: UUID
    created_at: datetime
    finished_at: datetime | None
    progress: float
    profile: FileProfile | None
    settings: ImportSettings | None
    summary: ImportSummary | None
    undo_summary: UndoSummary | None
    problem: ImportProblem | None


class RowCounts(ResponseSchema):
    accepted_row_count: int
    rejected_row_count: int


class ImportJobListItem(ResponseSchema):
    id: UUID
    kind: ImportKind
    status: ImportStatus
    file_name: str
    user_id: UUID
    created_at: datetime
    summary: RowCounts | None
