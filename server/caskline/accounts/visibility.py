"""Scope filters for accounts and for the records that belong to them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select
from sqlalchemy.orm import Session, aliased

from caskline.accounts.models import Account, AccountRecord
from caskline.core.clock import get_current_time
from caskline.core.scope import Scope, get_scoped_record

REPLICATED_ACTIVITY_PERIOD = timedelta(days=90)

# An alias keeps these subqueries independent of an enclosing query that also selects accounts.
ParentAccount = aliased(Account)


def filter_visible_accounts(scope: Scope) -> ColumnElement[bool]:
    return and_(Account.org_id == scope.org_id, scope.filter_market(Account.market_id))


def filter_assigned_markets(scope: Scope, model: type[AccountRecord]) -> ColumnElement[bool]:
    """Match rows of accounts in the user's own `marketIds`, for a manager too."""
    account_ids = select(ParentAccount.id).where(
        ParentAccount.market_id.in_(sorted(scope.assigned_market_ids))
    )
    # IS TRUE makes PostgreSQL hash the ids once. A bare IN becomes a join, which can take quadratic
    # time for an org without statistics, and that is when its first sync happens.
    return model.account_id.in_(account_ids).is_(True)


def filter_by_account(scope: Scope, model: type[AccountRecord]) -> ColumnElement[bool]:
    """Match rows of `model` whose account the user can see, with one lookup per row."""
    is_in_org = model.org_id == scope.org_id
    if scope.is_manager:
        return is_in_org
    market_id = select(ParentAccount.market_id).where(ParentAccount.id == model.account_id)
    return and_(is_in_org, scope.filter_market(market_id.scalar_subquery()))


def filter_replicated_activity(
    scope: Scope,
    model: type[AccountRecord],
    *,
    user_id: SQLColumnExpression[UUID],
    occurred_at: SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Match the last 90 days in the user's assigned markets, and a manager's own rows anywhere."""
    is_relevant = filter_assigned_markets(scope, model)
    if scope.is_manager:
        is_relevant = or_(is_relevant, user_id == scope.user_id)
    return and_(occurred_at >= get_current_time() - REPLICATED_ACTIVITY_PERIOD, is_relevant)


def get_account(
    session: Session, scope: Scope, account_id: UUID, *, for_update: bool = False
) -> Account:
    is_visible = scope.filter_market(Account.market_id)
    return get_scoped_record(session, scope, Account, account_id, is_visible, for_update=for_update)
