"""Accounts done out of the active accounts in an objective's markets, within the caller's scope."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased

from caskline.accounts.models import Account
from caskline.accounts.visibility import filter_visible_accounts
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope
from caskline.objectives.models import ExecutionStatus, Objective, ObjectiveExecution
from caskline.objectives.schemas import (
    AccountProgress,
    AccountProgressQuery,
    ObjectiveExecutionRead,
    ObjectiveProgress,
    ObjectiveProgressQuery,
    OwnerProgress,
)
from caskline.objectives.service import filter_visible_objectives


def list_objective_progress(
    session: Session, scope: Scope, query: ObjectiveProgressQuery
) -> list[ObjectiveProgress]:
    conditions = [filter_visible_objectives(scope)]
    if query.min_end_date is not None:
        conditions.append(Objective.end_date >= query.min_end_date)
    objectives = {each.id: each for each in session.scalars(select(Objective).where(*conditions))}
    is_active = [filter_visible_accounts(scope), ~Account.archived]
    market_sizes = session.execute(
        select(Account.market_id, func.count()).where(*is_active).group_by(Account.market_id)
    ).all()

    latest = _alias_latest_executions(scope, objectives.keys())
    execution_counts: Counter[tuple[UUID, ExecutionStatus]] = Counter()
    for objective_id, market_id, status, account_count in session.execute(
        select(latest.objective_id, Account.market_id, latest.status, func.count())
        .where(Account.id == latest.account_id, *is_active)
        .group_by(latest.objective_id, Account.market_id, latest.status)
    ):
        if objectives[objective_id].applies_to_market(market_id):
            execution_counts[objective_id, status] += account_count

    return [
        ObjectiveProgress(
            objective_id=objective.id,
            account_count=sum(
                size for market_id, size in market_sizes if objective.applies_to_market(market_id)
            ),
            done_count=execution_counts[objective.id, ExecutionStatus.DONE],
            failed_count=execution_counts[objective.id, ExecutionStatus.FAILED],
        )
        for objective in objectives.values()
    ]


def list_owner_progress(
    session: Session, scope: Scope, objective: Objective
) -> list[OwnerProgress]:
    latest = _alias_latest_executions(scope, [objective.id])
    rows = session.execute(
        select(
            Account.owner_user_id,
            func.count().label("account_count"),
            func.count().filter(latest.status == ExecutionStatus.DONE).label("done_count"),
            func.count().filter(latest.status == ExecutionStatus.FAILED).label("failed_count"),
        )
        .outerjoin(latest, latest.account_id == Account.id)
        .where(*_filter_eligible_accounts(scope, objective))
        .group_by(Account.owner_user_id)
    )
    owners = [OwnerProgress.model_validate(row) for row in rows]
    return sorted(owners, key=lambda owner: owner.done_count / owner.account_count, reverse=True)


def list_account_progress(
    session: Session, scope: Scope, objective: Objective, query: AccountProgressQuery
) -> Page[AccountProgress]:
    latest = _alias_latest_executions(scope, [objective.id])
    accounts = select(Account).where(*_filter_eligible_accounts(scope, objective))
    if query.owner_user_id is not None:
        accounts = accounts.where(Account.owner_user_id == query.owner_user_id)
    if query.status is not None:
        status = None if query.status == "open" else ExecutionStatus(query.status)
        accounts = accounts.outerjoin(latest, latest.account_id == Account.id).where(
            latest.status == status
        )
    order_by = [Account.sort_name, Account.id]
    page = fetch_page(session, accounts, query, AccountProgress, order_by=order_by)

    items_by_account_id = {item.id: item for item in page.items}
    for execution in session.scalars(
        select(latest).where(latest.account_id.in_(items_by_account_id))
    ):
        item = items_by_account_id[execution.account_id]
        item.execution = ObjectiveExecutionRead.model_validate(execution)
    return page


def _filter_eligible_accounts(scope: Scope, objective: Objective) -> list[ColumnElement[bool]]:
    conditions = [filter_visible_accounts(scope), ~Account.archived]
    if objective.market_ids:
        conditions.append(Account.market_id.in_(objective.market_ids))
    return conditions


def _alias_latest_executions(
    scope: Scope, objective_ids: Collection[UUID]
) -> type[ObjectiveExecution]:
    """Return an alias with one row per objective and account: its latest execution."""
    pair = (ObjectiveExecution.objective_id, ObjectiveExecution.account_id)
    # One direction for all columns lets PostgreSQL read them in index order.
    sort_columns = (*pair, ObjectiveExecution.executed_at, ObjectiveExecution.id)
    latest_executions = (
        select(ObjectiveExecution)
        .where(ObjectiveExecution.objective_id.in_(objective_ids))
        .ext(distinct_on(*pair))
        .order_by(*(column.desc() for column in sort_columns))
    )
    if not scope.is_manager:
        latest_executions = latest_executions.join(Account).where(filter_visible_accounts(scope))
    return aliased(ObjectiveExecution, latest_executions.subquery())
