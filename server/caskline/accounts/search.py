"""Server-side account search, filtering and sorting."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, func, or_, select, union_all
from sqlalchemy.orm import Session, aliased

from caskline.accounts.models import Account, Contact
from caskline.accounts.schemas import AccountFilter, AccountQuery, AccountRead, AccountSort
from caskline.accounts.visibility import filter_visible_accounts
from caskline.core.clock import get_current_time
from caskline.core.errors import InvalidInputError
from caskline.core.geo import build_distance_rank
from caskline.core.pagination import DictBundle, Page, fetch_page
from caskline.core.scope import Scope

MAX_SEARCH_TERMS = 8
PHONE_QUERY = re.compile(r"[0-9 ().+-]*[0-9]{3}[0-9 ().+-]*")
NEVER_VISITED = datetime(1970, 1, 1, tzinfo=UTC)

# Built once: an alias takes longer to construct than the search takes to run.
MatchedAccount = aliased(Account)
ACCOUNT_FIELDS = DictBundle(
    "account", *(getattr(Account, name) for name in AccountRead.model_fields)
)


def match_term(column: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    # Escaped after normalize_text, which turns characters such as U+FF05 into LIKE wildcards.
    escaped_term = func.regexp_replace(func.normalize_text(term), r"[\\%_]", r"\\\&", "g")
    return column.contains(escaped_term)


def filter_by_search(scope: Scope, search: str) -> ColumnElement[bool]:
    """Match accounts whose name and address, or one contact, contain every word of `search`."""
    terms = search.split()[:MAX_SEARCH_TERMS]
    contact_terms = [re.sub(r"[^0-9]", "", search)] if PHONE_QUERY.fullmatch(search) else terms
    # A union lets each table use its trigram index, which an OR across tables would prevent.
    matching_ids = union_all(
        select(MatchedAccount.id).where(
            MatchedAccount.org_id == scope.org_id,
            *(match_term(MatchedAccount.search_text, term) for term in terms),
        ),
        select(Contact.account_id).where(
            Contact.org_id == scope.org_id,
            *(match_term(Contact.search_text, term) for term in contact_terms),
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
        cutoff = get_current_time() - timedelta(days=filters.not_visited_days)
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


def list_accounts(session: Session, scope: Scope, query: AccountQuery) -> Page[AccountRead]:
    accounts = select(ACCOUNT_FIELDS).where(*build_account_conditions(scope, query))
    order_by = [build_sort_key(query), Account.id]
    return fetch_page(session, accounts, query, AccountRead, order_by=order_by)
