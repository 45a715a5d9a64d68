"""The first look at an uploaded file: its columns, and the settings to propose."""

from collections import Counter
from itertools import islice

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Channel, Tier
from caskline.catalog.models import Category, Distributor
from caskline.imports.fields import FIELDS_BY_KIND, REQUIRED_FIELD_GROUPS, ImportKind
from caskline.imports.mapping.suggestion import compute_layout_key, suggest_mapping
from caskline.imports.models import ImportJob, ImportStatus
from caskline.imports.schemas import ColumnProfile, FileProfile, ImportDefaults, ImportSettings
from caskline.orgs.models import Market
from caskline.spreadsheets.table import Column, Table
from caskline.spreadsheets.text import clean_text, is_blank

SAMPLE_VALUE_COUNT = 3
MAX_COUNTED_VALUES = 200
MAX_SHOWN_VALUE_LENGTH = 120
DEFAULT_SIZE_ML = 750
DEFAULT_UNITS_PER_CASE = 12


def profile_table(session: Session, job: ImportJob, table: Table) -> None:
    job.sheet_name = table.sheet_name
    job.layout_key = compute_layout_key(table)
    remembered = _find_remembered_settings(session, job)
    job.settings = (remembered or _suggest_settings(session, job, table)).model_dump(mode="json")
    job.value_counts = [_count_values(column) for column in table.columns]
    job.profile = FileProfile(
        row_count=table.row_count,
        columns=[_profile_column(column) for column in table.columns],
        sheet_names=table.sheet_names,
        is_mapping_remembered=remembered is not None,
        fields=list(FIELDS_BY_KIND[job.kind]),
        required_field_groups=[list(group) for group in REQUIRED_FIELD_GROUPS[job.kind]],
    ).model_dump(mode="json")


def _find_remembered_settings(session: Session, job: ImportJob) -> ImportSettings | None:
    stored_settings = session.scalar(
        select(ImportJob.settings)
        .where(
            ImportJob.org_id == job.org_id,
            ImportJob.kind == job.kind,
            ImportJob.layout_key == job.layout_key,
            ImportJob.status == ImportStatus.DONE,
        )
        .order_by(ImportJob.number.desc())
        .limit(1)
    )
    if stored_settings is None:
        return None
    # Formats depend on the computer that saved the file, so each file decides its own.
    formats = {"date_order": None, "decimal_mark": None}
    return ImportSettings.model_validate(stored_settings | formats)


def _suggest_settings(session: Session, job: ImportJob, table: Table) -> ImportSettings:
    field_by_index = {index: field for field, index in suggest_mapping(job.kind, table).items()}
    market_ids, distributor_ids = (
        session.scalars(select(model.id).where(model.org_id == job.org_id, model.active)).all()
        for model in (Market, Distributor)
    )
    is_sales = job.kind is ImportKind.SALES
    return ImportSettings(
        column_fields=[field_by_index.get(index) for index in range(len(table.columns))],
        defaults=ImportDefaults(
            market_id=market_ids[0] if len(market_ids) == 1 else None,
            distributor_id=distributor_ids[0] if is_sales and len(distributor_ids) == 1 else None,
            supplier_id=None,
            channel=Channel.OFF_PREMISE,
            tier=Tier.C,
            category=Category.SPIRITS,
            size_ml=DEFAULT_SIZE_ML,
            units_per_case=DEFAULT_UNITS_PER_CASE,
        ),
        value_mappings=[],
        creates_missing_records=True,
        date_order=None,
        decimal_mark=None,
    )


def _truncate_cell(cell: str) -> str:
    return clean_text(cell)[:MAX_SHOWN_VALUE_LENGTH]


def _profile_column(column: Column) -> ColumnProfile:
    filled_values = (_truncate_cell(cell) for cell in column.values if not is_blank(cell))
    return ColumnProfile(
        header=column.header and _truncate_cell(column.header),
        sample_values=list(islice(filled_values, SAMPLE_VALUE_COUNT)),
    )


def _count_values(column: Column) -> dict[str, int]:
    row_counts: Counter[str] = Counter()
    for code, row_count in Counter(column.codes).most_common(MAX_COUNTED_VALUES):
        if not is_blank(column.values[code]):
            row_counts[_truncate_cell(column.values[code])] += row_count
    return dict(row_counts)
