"""Resolution of each sales line's distributor, account and product."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from datetime import date
from hashlib import blake2b
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from caskline.imports.choices import ChoiceResolver
from caskline.imports.fields import ImportField
from caskline.imports.issues import IssueCode, RowIssue
from caskline.imports.loading.accounts import AccountLoader, add_code_to_name
from caskline.imports.loading.codes import DistributorCodeIndex
from caskline.imports.loading.depletions import StagedLine
from caskline.imports.loading.lists import merge_accounts, merge_products
from caskline.imports.loading.products import ProductLoader, measure_similarity
from caskline.imports.loading.records import ProductState
from caskline.imports.models import AccountCode, ProductCode
from caskline.imports.parsing.accounts import AccountValues
from caskline.imports.parsing.cells import Issues
from caskline.imports.parsing.products import ProductValues
from caskline.imports.parsing.sales import SalesRow
from caskline.imports.schemas import ChoiceField, ImportSettings
from caskline.sales.models import LineKeySource

MIN_PRODUCT_SIMILARITY = 70

Values = TypeVar("Values", AccountValues, ProductValues)
LastSaleDates = dict[tuple[str, Values], date]
"""By distributor id and spelling of a record, its latest sale."""


class SalesLoader:
    """Sales create accounts and products, but never overwrite the fields of existing ones."""

    def __init__(
        self,
        session: Session,
        org_id: UUID,
        settings: ImportSettings,
        choices: ChoiceResolver,
        accounts: AccountLoader,
        products: ProductLoader,
    ) -> None:
        self.account_codes = DistributorCodeIndex(session, org_id, AccountCode)
        self.product_codes = DistributorCodeIndex(session, org_id, ProductCode)
        self._settings = settings
        self._default_distributor_id = str(settings.defaults.distributor_id)
        self._choices = choices
        self._accounts = accounts
        self._products = products

    def resolve_lines(self, rows: list[SalesRow], issues: Issues) -> Iterator[StagedLine]:
        """Resolve every account and product now, and return the lines lazily for COPY."""
        account_dates: LastSaleDates[AccountValues] = {}
        product_dates: LastSaleDates[ProductValues] = {}
        for row in sorted(rows, key=lambda row: row.date):
            distributor_id = self._get_distributor_id(row)
            account_dates[distributor_id, row.account] = row.date
            product_dates[distributor_id, row.product] = row.date
        self._accounts.prefetch_keys(values for _, values in account_dates)
        account_ids = _resolve_records(account_dates, _identify_account, self._load_account)
        product_ids = _resolve_records(product_dates, _identify_product, self._load_product)
        return self._build_lines(rows, account_ids, product_ids, issues)

    def _get_distributor_id(self, row: SalesRow) -> str:
        target = self._choices.resolve(ChoiceField.DISTRIBUTOR, row.account.distributor)
        return target or self._default_distributor_id

    def _load_account(self, distributor_id: UUID, spellings: list[AccountValues]) -> UUID | None:
        values = merge_accounts(spellings)
        account_id = self.account_codes.find_record_id(distributor_id, values.external_id)
        account = self._accounts.records.by_id[account_id] if account_id else None
        account = account or self._accounts.find(values, distributor_id)
        if account and not account_id and self._is_other_store(account.id, distributor_id, values):
            values = add_code_to_name(values)
            account = self._accounts.find(values._replace(external_id=None))
        if account is None:
            if not self._settings.creates_missing_records:
                return None
            account = self._accounts.create(values)
        self._accounts.add_distributors(account, [distributor_id])
        self.account_codes.add(distributor_id, values.external_id, account.id)
        return account.id

    def _is_other_store(
        self, account_id: UUID, distributor_id: UUID, values: AccountValues
    ) -> bool:
        """Without a street, only their codes tell two stores of a chain apart."""
        has_other_code = distributor_id in self.account_codes.get_distributor_ids(account_id)
        return has_other_code and values.external_id is not None and not values.place.has_street

    def _load_product(self, distributor_id: UUID, spellings: list[ProductValues]) -> UUID | None:
        values = merge_products(spellings)
        product = self._find_product(distributor_id, values)
        if product is None:
            if not self._settings.creates_missing_records:
                return None
            product = self._products.create(values)
        self._products.track(product)
        self.product_codes.add(distributor_id, values.item_code, product.id)
        return product.id

    def _find_product(self, distributor_id: UUID, values: ProductValues) -> ProductState | None:
        if product_id := self.product_codes.find_record_id(distributor_id, values.item_code):
            return self._products.records.by_id[product_id]
        if product := self._products.find_by_code(values):
            # Another distributor may use this code for something else, so the name must agree.
            other_distributor_ids = self.product_codes.get_distributor_ids(product.id) - {
                distributor_id
            }
            if not (other_distributor_ids and values.name) or (
                measure_similarity(product, values) >= MIN_PRODUCT_SIMILARITY
                and values.size_ml in (None, product.size_ml)
            ):
                return product
        for product in self._products.list_name_matches(values):
            # Two codes of one distributor are two products, such as two vintages.
            if not values.item_code or distributor_id not in self.product_codes.get_distributor_ids(
                product.id
            ):
                return product
        return None

    def _build_lines(
        self,
        rows: list[SalesRow],
        account_ids: dict[tuple[str, AccountValues], str | None],
        product_ids: dict[tuple[str, ProductValues], str | None],
        issues: Issues,
    ) -> Iterator[StagedLine]:
        occurrences: Counter[bytes] = Counter()
        # Parsing compares line ids per spelling of a distributor, and two can resolve to one.
        has_distributor_column = ImportField.DISTRIBUTOR in self._settings.column_fields
        used_line_ids: set[tuple[str, str]] = set()
        for row in rows:
            distributor_id = self._get_distributor_id(row)
            account_id = account_ids[distributor_id, row.account]
            product_id = product_ids[distributor_id, row.product]
            if account_id is None or product_id is None:
                issues.add_error(_build_unmatched_issue(row, is_account=account_id is None))
                continue
            if row.line_id and has_distributor_column:
                if (distributor_id, row.line_id) in used_line_ids:
                    code = IssueCode.CONFLICTING_ID
                    issues.add_error(
                        RowIssue(row.row_number, code, ImportField.LINE_ID, row.line_id)
                    )
                    continue
                used_line_ids.add((distributor_id, row.line_id))
            content = (account_id, product_id, row.date, row.unit_count, row.amount_cents or 0)
            if row.line_id:
                line_key = _hash_text(f"id:{row.line_id}")
            else:
                content_key = _hash_text(
                    "|".join(map(str, (distributor_id, row.invoice_number, *content)))
                )
                occurrences[content_key] += 1
                line_key = _hash_text(f"{content_key.hex()}:{occurrences[content_key]}")
            yield row.row_number, distributor_id, line_key.hex(), _get_key_source(row), *content


def _get_key_source(row: SalesRow) -> str:
    if row.line_id:
        return LineKeySource.LINE_ID
    return LineKeySource.INVOICE_AND_CONTENT if row.invoice_number else LineKeySource.CONTENT


def _hash_text(text: str) -> bytes:
    return blake2b(text.encode(), digest_size=16).digest()


def _identify_account(values: AccountValues) -> object:
    return values.external_id or (values.name, values.place.address)


def _identify_product(values: ProductValues) -> object:
    return values.item_code or (values.name, values.size_ml, values.units_per_case)


def _resolve_records(
    last_sale_dates: LastSaleDates[Values],
    identify: Callable[[Values], object],
    load: Callable[[UUID, list[Values]], UUID | None],
) -> dict[tuple[str, Values], str | None]:
    """Load each record once, with its spellings newest first, and return every spelling's id."""
    groups: defaultdict[tuple[str, object], list[Values]] = defaultdict(list)
    for distributor_id, values in sorted(
        last_sale_dates, key=last_sale_dates.__getitem__, reverse=True
    ):
        groups[distributor_id, identify(values)].append(values)
    record_ids = {}
    for (distributor_id, _), spellings in groups.items():
        record_id = load(UUID(distributor_id), spellings)
        for values in spellings:
            record_ids[distributor_id, values] = str(record_id) if record_id else None
    return record_ids


def _build_unmatched_issue(row: SalesRow, *, is_account: bool) -> RowIssue:
    if is_account:
        code, field = IssueCode.UNMATCHED_ACCOUNT, ImportField.ACCOUNT_EXTERNAL_ID
        labels = (row.account.external_id, row.account.name)
    else:
        code, field = IssueCode.UNMATCHED_PRODUCT, ImportField.ITEM_CODE
        labels = (row.product.item_code, row.product.name)
    return RowIssue(row.row_number, code, field, " ".join(filter(None, labels)))
