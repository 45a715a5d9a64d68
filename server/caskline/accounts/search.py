"""Server-side account search, filtering and sorting."""

import re
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    any_,
    bindparam,
    func,
    or_,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import Session, aliased
from sqlalchemy.types import NullType

from caskline.accounts.models import Account, Contact
from caskline.accounts.schemas import AccountFilter, AccountQuery, AccountRead, AccountSort
from caskline.accounts.visibility import filter_visible_accounts
from caskline.core.errors import InvalidInputError
from caskline.core.geo import build_distance_rank
from caskline.core.pagination import PagedStatement
from caskline.core.scope import Scope

MAX_SEARCH_TERMS = 8
PHONE_QUERY = re.compile(r"[0-9 ().+-]*[0-9]{3}[0-9 ().+-]*")
NEVER_VISITED = datetime(1970, 1, 1, tzinfo=UTC)
STATEMENT_CACHE_SIZE = 128

MatchedAccount = aliased(Account)
# The column of each field of AccountRead, by the field's name in JSON. The driver's values
# serialize as they are, so NullType skips SQLAlchemy's conversion of enums and arrays.
ACCOUNT_COLUMNS = {
    to_camel(name): type_coerce(Account.__table__.columns[name], NullType)
    for name in AccountRead.model_fields
}


def split_terms(search: str) -> list[str]:
    return search.split()[:MAX_SEARCH_TERMS]


def name_terms(search: str) -> tuple[dict[str, str], dict[str, str]]:
    """Return the terms for accounts and those for contacts, by the name of their bind parameter."""
    digits = re.sub(r"[^0-9]", "", search) if PHONE_QUERY.fullmatch(search) else None
    terms = list(enumerate(split_terms(search)))
    return (
        {f"account_term_{index}": term for index, term in terms},
        {f"contact_term_{index}": digits or term for index, term in terms},
    )


def match_term(column: SQLColumnExpression[str], name: str, term: str) -> ColumnElement[bool]:
    normalized_term = func.normalize_text(bindparam(name, term))
    # Escaped after normalize_text, which turns characters such as U+FF05 into LIKE wildcards.
    return column.contains(func.regexp_replace(normalized_term, r"[\\%_]", r"\\\&", "g"))


def filter_by_search(scope: Scope, search: str) -> ColumnElement[bool]:
    """Match accounts whose name and address, or one contact, contain every word of `search`."""
    account_terms, contact_terms = name_terms(search)
    # A union lets each table use its trigram index, which an OR across tables would prevent.
    matching_ids = union_all(
        select(MatchedAccount.id).where(
            MatchedAccount.org_id == scope.org_id,
            *(match_term(MatchedAccount.search_text, *term) for term in account_terms.items()),
        ),
        select(Contact.account_id).where(
            Contact.org_id == scope.org_id,
            *(match_term(Contact.search_text, *term) for term in contact_terms.items()),
        ),
    )
    # ARRAY runs the search once. With IN, stale statistics can make it run once per account.
    return Account.id == any_(func.array(matching_ids.scalar_subquery()))


def build_account_conditions(
    scope: Scope, filters: AccountFilter, *, includes_archived: bool = False
) -> list[ColumnElement[bool]]:
    conditions = [filter_visible_accounts(scope)]
    if filters.archived or not includes_archived:
        conditions.append(Account.archived == filters.archived)
    if filters.search:
        conditions.append(filter_by_search(scope, filters.search))
    if filters.market_id:
        conditions.append(Account.market_id.in_(filters.market_id))
    if filters.distributor_id:
        conditions.append(Account.distributor_ids.overlap(filters.distributor_id))
    if filters.supplier_id:
        conditions.append(Account.supplier_ids.overlap(filters.supplier_id))
    if filters.owner_user_id:
        conditions.append(Account.owner_user_id.in_(filters.owner_user_id))
    if filters.channel:
        conditions.append(Account.channel.in_(filters.channel))
    if filters.tier:
        conditions.append(Account.tier.in_(filters.tier))
    if filters.not_visited_days is not None:
        cutoff = func.now() - timedelta(days=filters.not_visited_days)
        conditions.append(or_(Account.last_visit_at.is_(None), Account.last_visit_at < cutoff))
    return conditions


def build_sort_key(query: AccountQuery) -> SQLColumnExpression[Any]:
    if query.sort is AccountSort.NAME:
        return Account.sort_name
    if query.sort is AccountSort.LAST_VISIT:
        return func.coalesce(Account.last_visit_at, NEVER_VISITED)
    if query.lat is None or query.lng is None:
        raise InvalidInputError(
            "sort=distance requires lat and lng", fields={"lat": "missing", "lng": "missing"}
        )
    return build_distance_rank(Account.lat, Account.lng, query.lat, query.lng)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_list_statement(scope: Scope, query_json: str) -> PagedStatement:
    query = AccountQuery.model_validate_json(query_json)
    accounts = select(*ACCOUNT_COLUMNS.values()).where(*build_account_conditions(scope, query))
    return PagedStatement(accounts, order_by=[build_sort_key(query), Account.id])


def list_accounts(session: Session, scope: Scope, query: AccountQuery) -> bytes:
    """Return a Page[AccountRead] as JSON. Creating its models would cost more than the query."""
    # Searches with the same number of terms share a statement and differ in bind parameters.
    placeholders = " ".join("term" for _ in split_terms(query.search))
    template = query.model_copy(update={"search": placeholders, "cursor": None})
    statement = build_list_statement(scope, template.model_dump_json())
    account_terms, contact_terms = name_terms(query.search)
    rows, next_cursor = statement.fetch_rows(session, query, **account_terms, **contact_terms)
    items = [dict(zip(ACCOUNT_COLUMNS, row, strict=False)) for row in rows]
    return to_json({"items": items, "nextCursor": next_cursor})
