"""Objectives done: account and objective pairs whose latest execution is done."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    any_,
    exists,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from caskline.accounts.models import Account
from caskline.dashboards.context import ReportContext
from caskline.dashboards.schemas import RANKING_LENGTH, ObjectiveRank
from caskline.dashboards.sums import GroupedSums
from caskline.objectives.models import ExecutionStatus, Objective, ObjectiveExecution


def filter_objectives(
    context: ReportContext, market_id: SQLColumnExpression[UUID]
) -> list[ColumnElement[bool]]:
    """Match the objectives that run in the market on any day of the period."""
    conditions = [
        Objective.org_id == context.scope.org_id,
        Objective.start_date <= context.period.end,
        Objective.end_date >= context.period.start,
        or_(func.cardinality(Objective.market_ids) == 0, market_id == any_(Objective.market_ids)),
    ]
    if context.query.supplier_id:
        conditions.append(Objective.supplier_id == context.query.supplier_id)
    return conditions


def filter_done_pairs(context: ReportContext) -> list[ColumnElement[bool]]:
    """Join `Account` to the latest execution of each eligible objective, where that is done."""
    execution, later = ObjectiveExecution, aliased(ObjectiveExecution)
    return [
        execution.org_id == context.scope.org_id,
        execution.account_id == Account.id,
        execution.objective_id == Objective.id,
        execution.status == ExecutionStatus.DONE,
        ~exists().where(
            later.objective_id == execution.objective_id,
            later.account_id == execution.account_id,
            tuple_(later.executed_at, later.id) > tuple_(execution.executed_at, execution.id),
        ),
        ~Account.archived,
        *filter_objectives(context, Account.market_id),
    ]


def count_active_accounts(context: ReportContext) -> Subquery:
    group_column = context.get_group_column()
    return (
        select(
            context.format_group_key(group_column).label("group_key"),
            Account.market_id,
            func.count().label("account_count"),
        )
        .where(~Account.archived, *context.filter_served_accounts())
        .group_by(group_column, Account.market_id)
        .subquery()
    )


def add_objectives(context: ReportContext, sums: GroupedSums) -> None:
    accounts = count_active_accounts(context).c
    eligible = (
        select(
            accounts.group_key, func.sum(accounts.account_count).label("eligible_objective_count")
        )
        .where(*filter_objectives(context, accounts.market_id))
        .group_by(accounts.group_key)
    )
    done = (
        context.select_groups()
        .add_columns(func.count().label("done_objective_count"))
        .where(*filter_done_pairs(context))
    )
    sums.add_result(context.session.execute(eligible))
    sums.add_result(context.session.execute(done))


def rank_objectives(context: ReportContext) -> list[ObjectiveRank]:
    """Return the progress of the objectives that end last."""
    accounts = count_active_accounts(context).c
    objectives = context.session.execute(
        select(Objective.id, Objective.title, func.sum(accounts.account_count))
        .where(*filter_objectives(context, accounts.market_id))
        .group_by(Objective.id)
        .order_by(Objective.end_date.desc(), Objective.title)
        .limit(RANKING_LENGTH)
    ).all()
    done_rows = context.session.execute(
        select(Objective.id, func.count())
        .where(
            Objective.id.in_([objective.id for objective in objectives]),
            *context.filter_served_accounts(),
            *filter_done_pairs(context),
        )
        .group_by(Objective.id)
    )
    done_counts = dict(done_rows.all())
    return [
        ObjectiveRank(
            id=objective_id,
            name=title,
            done_objective_count=done_counts.get(objective_id, 0),
            eligible_objective_count=eligible_count,
        )
        for objective_id, title, eligible_count in objectives
    ]
