"""Objectives done: account and objective pairs whose latest execution is done."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from caskline.accounts.models import Account
from caskline.dashboards.context import ReportContext
from caskline.dashboards.queries import CountQuery
from caskline.dashboards.schemas import RANKING_LENGTH, ObjectiveRank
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


def count_eligible_pairs(context: ReportContext) -> CountQuery:
    group_column = context.get_group_column()
    accounts = (
        select(
            context.format_group_key(group_column).label("group_key"),
            Account.market_id,
            func.count().label("account_count"),
        )
        .where(~Account.archived, *context.filter_served_accounts())
        .group_by(group_column, Account.market_id)
        .subquery()
    ).c
    pair_count = func.sum(accounts.account_count).label("eligible_objective_count")
    return CountQuery(
        select(accounts.group_key, Objective.id, pair_count)
        .where(*filter_objectives(context, accounts.market_id))
        .group_by(func.grouping_sets(accounts.group_key, Objective.id))
    )


def count_done_pairs(context: ReportContext) -> CountQuery:
    execution = ObjectiveExecution
    pair = (execution.account_id, execution.objective_id)
    latest = (
        select(context.get_group_column().label("group"), execution.objective_id, execution.status)
        .ext(distinct_on(*pair))
        .where(
            execution.account_id == Account.id,
            execution.objective_id == Objective.id,
            ~Account.archived,
            *context.filter_served_accounts(),
            *filter_objectives(context, Account.market_id),
        )
        .order_by(*pair, execution.executed_at.desc(), execution.id.desc())
        .subquery()
    ).c
    return CountQuery(
        select(
            context.format_group_key(latest.group),
            latest.objective_id,
            func.count().label("done_objective_count"),
        )
        .where(latest.status == ExecutionStatus.DONE)
        .group_by(func.grouping_sets(latest.group, latest.objective_id))
    )


def rank_objectives(
    context: ReportContext, eligible: CountQuery, done: CountQuery
) -> list[ObjectiveRank]:
    """Return the progress of the objectives that end last."""
    eligible_counts, done_counts = eligible.get_subject_counts(), done.get_subject_counts()
    objectives = context.session.execute(
        select(Objective.id, Objective.title)
        .where(Objective.id.in_(eligible_counts))
        .order_by(Objective.end_date.desc(), Objective.title)
        .limit(RANKING_LENGTH)
    )
    return [
        ObjectiveRank(
            id=objective_id,
            name=title,
            done_objective_count=done_counts.get(objective_id, 0),
            eligible_objective_count=eligible_counts[objective_id],
        )
        for objective_id, title in objectives
    ]
