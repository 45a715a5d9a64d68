from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.visibility import filter_by_account, filter_visible_accounts
from caskline.core.clock import get_current_time
from caskline.core.events import EventType, publish_event
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.insights.models import MAX_INSIGHTS_PER_ACCOUNT, Insight, InsightStatus
from caskline.insights.schemas import InsightCount, InsightFilter, InsightQuery, InsightRead


def list_insights(session: Session, scope: Scope, query: InsightQuery) -> Page[InsightRead]:
    statement = select(Insight).where(*_build_conditions(scope, query))
    if query.code:
        statement = statement.where(Insight.code == query.code)
    sort_key = Insight.score if query.status is InsightStatus.NEW else Insight.resolved_at
    return fetch_page(
        session, statement, query, InsightRead, order_by=[sort_key, Insight.id], descending=True
    )


def count_insights(session: Session, scope: Scope, filters: InsightFilter) -> list[InsightCount]:
    rows = session.execute(
        select(Insight.code, func.count())
        .where(*_build_conditions(scope, filters))
        .group_by(Insight.code)
        .order_by(Insight.code)
    )
    return [InsightCount(code=code, count=count) for code, count in rows]


def set_insight_status(
    session: Session, scope: Scope, insight_id: UUID, status: InsightStatus
) -> Insight:
    insight = get_scoped_record(
        session, scope, Insight, insight_id, filter_by_account(scope, Insight), for_update=True
    )
    if insight.status is status:
        return insight
    is_reopened = status is InsightStatus.NEW
    if is_reopened:
        _delete_surplus_insights(session, insight.account_id)
    insight.status = status
    insight.resolved_at = None if is_reopened else get_current_time()
    insight.resolved_by_user_id = None if is_reopened else scope.user_id
    market_id = session.get_one(Account, insight.account_id).market_id
    publish_event(
        session, EventType.INSIGHT_UPDATED, scope.org_id, market_id=market_id, record_id=insight.id
    )
    return insight


def _build_conditions(scope: Scope, filters: InsightFilter) -> list[ColumnElement[bool]]:
    optional_filters = [
        (Account.id, filters.account_id),
        (Account.market_id, filters.market_id),
        (Account.owner_user_id, filters.owner_user_id),
    ]
    account_filters = [column == value for column, value in optional_filters if value is not None]
    if scope.is_manager and not account_filters:
        # Excluding the few archived accounts is faster than joining all the others.
        is_listed = ~exists().where(Account.id == Insight.account_id, Account.archived)
    else:
        is_listed = exists().where(
            Account.id == Insight.account_id,
            filter_visible_accounts(scope),
            ~Account.archived,
            *account_filters,
        )
    return [Insight.org_id == scope.org_id, Insight.status == filters.status, is_listed]


def _delete_surplus_insights(session: Session, account_id: UUID) -> None:
    """Delete the lowest-scored open insights so that one more fits within the account's limit."""
    surplus_ids = (
        select(Insight.id)
        .where(Insight.account_id == account_id, Insight.status == InsightStatus.NEW)
        .order_by(Insight.score.desc())
        .offset(MAX_INSIGHTS_PER_ACCOUNT - 1)
    )
    session.execute(delete(Insight).where(Insight.id.in_(surplus_ids.correlate(None))))
