"""Loading of account lists and product lists. Each function returns its merged row count."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from caskline.imports.fields import ImportField
from caskline.imports.issues import IssueCode, RowIssue
from caskline.imports.loading.accounts import AccountLoader, DuplicateAccountError
from caskline.imports.loading.contacts import ContactLoader
from caskline.imports.loading.products import ProductLoader
from caskline.imports.loading.records import AccountState
from caskline.imports.parsing.accounts import AccountRow, AccountValues
from caskline.imports.parsing.cells import Issues
from caskline.imports.parsing.products import ProductRow, ProductValues
from caskline.spreadsheets.text import fold_text

Value = TypeVar("Value")


def merge_products(candidates: list[ProductValues]) -> ProductValues:
    """Take each field from the first of `candidates` that has it."""
    return ProductValues._make(map(_get_first_filled, zip(*candidates, strict=True)))


def merge_accounts(candidates: list[AccountValues]) -> AccountValues:
    """Like `merge_products`, but a point is only taken together with its own address."""
    merged = AccountValues._make(map(_get_first_filled, zip(*candidates, strict=True)))
    places = [values.place for values in candidates if values.place.has_street] or [merged.place]
    points = (place.point for place in places if place.address == places[0].address)
    return merged._replace(place=places[0]._replace(point=_get_first_filled(points)))


def _get_first_filled(values: Iterable[Value | None]) -> Value | None:
    return next(filter(None, values), None)


def load_accounts(
    rows: list[AccountRow], accounts: AccountLoader, contacts: ContactLoader, issues: Issues
) -> int:
    """Rows with one name and address are one account, such as one row per licence or contact."""
    groups: defaultdict[tuple[str, str, str | None], list[AccountRow]] = defaultdict(list)
    for row in rows:
        name, address = row.account.name or "", row.account.place.address
        distinct_id = None if row.account.place.has_street else row.account.external_id
        groups[fold_text(name), fold_text(address), distinct_id].append(row)
    accounts.prefetch_keys(row.account for row in rows)
    loaded_ids: set[UUID] = set()
    accepted_count = 0
    for group in groups.values():
        values = merge_accounts([row.account for row in group])
        try:
            account = _load_account(values, accounts, loaded_ids)
        except DuplicateAccountError:
            for row in group:
                code = IssueCode.DUPLICATE_ACCOUNT
                issues.add_error(
                    RowIssue(row.row_number, code, ImportField.NAME, values.name or "")
                )
            continue
        accepted_count += len(group)
        for row in group:
            if row.contact:
                contacts.load(account, row.contact)
    return accepted_count - len(loaded_ids)


def _load_account(
    values: AccountValues, accounts: AccountLoader, loaded_ids: set[UUID]
) -> AccountState:
    account = accounts.find(values)
    if account and account.id in loaded_ids:
        # An earlier row has this account. Only its name and address can make it this row's too.
        account = accounts.find(values._replace(external_id=None))
        if account and account.id in loaded_ids:
            if not values.place.has_street:
                raise DuplicateAccountError
            return account
    if account is None:
        account = accounts.create(values)
    else:
        accounts.update(account, values)
    loaded_ids.add(account.id)
    return account


def load_products(rows: list[ProductRow], products: ProductLoader, issues: Issues) -> int:
    groups: defaultdict[object, list[ProductValues]] = defaultdict(list)
    for row_number, values in rows:
        identity = (fold_text(values.name or ""), values.size_ml, values.units_per_case)
        group = groups[values.item_code or identity]
        if values.item_code and group and _has_conflict(group[0], values):
            code = IssueCode.CONFLICTING_ID
            issues.add_error(RowIssue(row_number, code, ImportField.ITEM_CODE, values.item_code))
        else:
            group.append(values)
    for group in groups.values():
        values = merge_products(group)
        name_matches = (
            p for p in products.list_name_matches(values) if not (p.item_code and values.item_code)
        )
        product = products.find_by_code(values) or next(name_matches, None)
        if product is None:
            products.create(values)
        else:
            products.update(product, values)
    return sum(map(len, groups.values())) - len(products.records.list_tracked_ids())


def _has_conflict(first: ProductValues, second: ProductValues) -> bool:
    pairs = zip(first, second, strict=True)
    return any(a and b and fold_text(str(a)) != fold_text(str(b)) for a, b in pairs)
