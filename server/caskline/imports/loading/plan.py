"""An import's changes, worked out in memory. A preview stops before `save`."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from caskline.accounts.service import require_account_capacity
from caskline.geocoding.service import Geocoder
from caskline.imports.choices import ChoiceResolver
from caskline.imports.fields import ImportField, ImportKind
from caskline.imports.issues import IssueCode, RowIssue
from caskline.imports.loading.accounts import AccountLoader, get_display_name
from caskline.imports.loading.contacts import ContactLoader
from caskline.imports.loading.depletions import (
    save_staged_lines,
    stage_lines,
    summarize_staged_lines,
)
from caskline.imports.loading.lists import load_accounts, load_products
from caskline.imports.loading.products import ProductLoader
from caskline.imports.loading.sales import SalesLoader
from caskline.imports.models import ImportJob
from caskline.imports.parsing.accounts import parse_accounts
from caskline.imports.parsing.cells import CellReader, ValueFormats
from caskline.imports.parsing.products import parse_products
from caskline.imports.parsing.sales import SalesRow, parse_sales
from caskline.imports.schemas import (
    ImportSettings,
    ImportSummary,
    IssueRead,
    SalesTotals,
    SampleRow,
)
from caskline.spreadsheets.table import Table

SAMPLE_ROW_COUNT = 5
MAX_LISTED_ISSUES = 100

ReportProgress = Callable[[float], None]


class ImportPlan:
    def __init__(
        self,
        session: Session,
        job: ImportJob,
        table: Table,
        geocoder: Geocoder | None,
        report_progress: ReportProgress,
    ) -> None:
        settings = ImportSettings.model_validate(job.settings)
        choices = ChoiceResolver(session, job.org_id, settings.value_mappings)
        formats = ValueFormats(settings.date_order, settings.decimal_mark)
        self.reader = CellReader(table, settings.get_mapping(), formats)
        self._session = session
        self._job = job
        self._report_progress = report_progress
        self._accounts = AccountLoader(session, job.org_id, settings.defaults, choices, geocoder)
        self._contacts = ContactLoader(session, job.org_id)
        self._products = ProductLoader(session, job.org_id, settings.defaults, choices)
        self._sales = SalesLoader(
            session, job.org_id, settings, choices, self._accounts, self._products
        )
        self._sample_rows: list[SampleRow] = []
        self._sales_totals: SalesTotals | None = None
        self._merged_row_count = 0

    def build(self) -> ImportSummary:
        if self._job.kind is ImportKind.ACCOUNTS:
            self._plan_accounts()
        elif self._job.kind is ImportKind.PRODUCTS:
            self._plan_products()
        else:
            self._plan_sales()
        summary = self._summarize()
        require_account_capacity(self._session, self._job.org_id, summary.accounts.created_count)
        return summary

    def save(self) -> None:
        for records in (
            self._products.suppliers,
            self._products.records,
            self._accounts.records,
            self._contacts.records,
        ):
            records.save()
            records.save_journal(self._job)
        if self._sales_totals is not None:
            self._sales.account_codes.save()
            self._sales.product_codes.save()
            save_staged_lines(self._session, self._job, self._sales_totals)

    def _plan_accounts(self) -> None:
        rows = parse_accounts(self.reader)
        self._report_progress(0.35)
        issues = self.reader.issues
        self._merged_row_count = load_accounts(rows, self._accounts, self._contacts, issues)
        self._sample_rows = [
            SampleRow(
                row_number=number, title=get_display_name(values), detail=values.place.address
            )
            for number, values, _ in rows[:SAMPLE_ROW_COUNT]
        ]

    def _plan_products(self) -> None:
        rows = parse_products(self.reader)
        self._report_progress(0.35)
        self._merged_row_count = load_products(rows, self._products, self.reader.issues)
        self._sample_rows = [
            SampleRow(
                row_number=number,
                title=values.name or "",
                detail=" · ".join(filter(None, (values.item_code, values.supplier))),
            )
            for number, values in rows[:SAMPLE_ROW_COUNT]
        ]

    def _plan_sales(self) -> None:
        rows = parse_sales(self.reader)
        self._report_progress(0.35)
        issues = self.reader.issues
        conflicting_numbers = set(
            stage_lines(self._session, self._sales.resolve_lines(rows, issues))
        )
        for row in rows:
            if row.row_number in conflicting_numbers:
                code = IssueCode.CONFLICTING_LINE
                issues.add_error(
                    RowIssue(row.row_number, code, ImportField.LINE_ID, row.line_id or "")
                )
        self._sales_totals = summarize_staged_lines(self._session)
        self._sample_rows = [_build_sample_row(row) for row in rows[:SAMPLE_ROW_COUNT]]

    def _summarize(self) -> ImportSummary:
        issues = self.reader.issues
        errors, warnings = issues.list_errors(), issues.list_warnings()
        return ImportSummary(
            accepted_row_count=self.reader.table.row_count - len(errors),
            rejected_row_count=len(errors),
            merged_row_count=self._merged_row_count,
            warning_count=len(warnings),
            accounts=self._accounts.records.count_changes(),
            contacts=self._contacts.records.count_changes(),
            products=self._products.records.count_changes(),
            suppliers=self._products.suppliers.count_changes(),
            sales=self._sales_totals,
            sample_rows=[row for row in self._sample_rows if row.row_number not in issues.errors],
            issues=[
                IssueRead(**issue._asdict(), is_rejected=issue.row_number in issues.errors)
                for issue in errors[:MAX_LISTED_ISSUES] + warnings[:MAX_LISTED_ISSUES]
            ],
        )


def _build_sample_row(row: SalesRow) -> SampleRow:
    return SampleRow(
        row_number=row.row_number,
        title=row.product.name or row.product.item_code or "",
        detail=get_display_name(row.account),
        sale_date=row.date,
        unit_count=row.unit_count,
        amount_cents=row.amount_cents,
    )
