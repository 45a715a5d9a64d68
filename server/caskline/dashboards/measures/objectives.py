"""Objectives done: account and objective pairs whose latest execution is done."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, any_, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from caskline.accounts.models import Account
from caskline.dashboards.context import ReportContext
from caskline.dashboards.queries import CountQuery
from caskline.dashboards.schemas import RANKING_LENGTH, ObjectiveRank
from caskline.objectives.models import ExecutionStatus, Objective, ObjectiveExecution
from caskline.orgs.models import Market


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
    markets = (
        select(Market.id, func.count().cast(Integer).label("objective_count"))
        .where(Market.org_id == context.scope.org_id, *filter_objectives(context, Market.id))
        .group_by(Market.id)
        .subquery()
    ).c
    return CountQuery(
        context.select_groups()
        .add_columns(func.sum(markets.objective_count).label("eligible_objective_count"))
        .where(markets.id == Account.market_id, ~Account.archived)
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


def rank_objectives(context: ReportContext, done: CountQuery) -> list[ObjectiveRank]:
    """Return the progress of the objectives that end last."""
    markets = (
        select(Account.market_id, func.count().label("account_count"))
        .where(~Account.archived, *context.filter_served_accounts())
        .group_by(Account.market_id)
        .subquery()
    ).c
    objectives = context.session.execute(
        select(Objective.id, Objective.title, func.sum(markets.account_count).cast(Integer))
        .where(*filter_objectives(context, markets.market_id))
        .group_by(Objective.id)
        .order_by(Objective.end_date.desc(), Objective.title)
        .limit(RANKING_LENGTH)
    )
    done_counts = done.get_subject_counts()
    return [
        ObjectiveRank(
            id=objective_id,
            name=title,
            done_objective_count=done_counts.get(objective_id, 0),
            eligible_objective_count=eligible_count,
        )
        for objective_id, title, eligible_count in objectives
    ]
