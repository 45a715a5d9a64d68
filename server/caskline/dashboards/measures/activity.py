"""The measures that are plain counts: coverage, calls, surveys, presentations and actions."""

from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, case, cast, func, select

from caskline.accounts.models import Account, Tier
from caskline.calls.models import PhoneCall
from caskline.dashboards.context import ReportContext
from caskline.dashboards.schemas import RANKING_LENGTH, UsageCount
from caskline.dashboards.sums import GroupedSums
from caskline.documents.models import Document, PresentationLog
from caskline.insights.models import Insight, InsightStatus
from caskline.orgs.models import Org
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse


def add_coverage(context: ReportContext, sums: GroupedSums) -> None:
    """Coverage describes today, whatever the period."""
    org = context.session.get_one(Org, context.scope.org_id)
    interval_days = case(
        (Account.tier == Tier.A, org.visit_interval_days_a),
        (Account.tier == Tier.B, org.visit_interval_days_b),
        else_=org.visit_interval_days_c,
    )
    times = context.market_times.c
    last_visit_date = cast(func.timezone(times.time_zone, Account.last_visit_at), Date)
    is_covered = times.today - last_visit_date <= interval_days
    statement = (
        context.select_groups()
        .add_columns(
            func.count().filter(is_covered).label("covered_account_count"),
            func.count().label("active_account_count"),
        )
        .where(times.id == Account.market_id, ~Account.archived)
    )
    sums.add_result(context.session.execute(statement))


def add_calls(context: ReportContext, sums: GroupedSums) -> None:
    statement = (
        context.select_groups(PhoneCall.user_id)
        .add_columns(
            func.count().label("call_count"),
            func.coalesce(func.sum(PhoneCall.duration_seconds), 0).label("call_seconds"),
        )
        .join(PhoneCall, PhoneCall.account_id == Account.id)
        .where(*context.filter_period(PhoneCall.called_at))
    )
    sums.add_result(context.session.execute(statement))


def add_open_actions(context: ReportContext, sums: GroupedSums) -> None:
    statement = (
        context.select_groups()
        .add_columns(func.count().label("open_action_count"))
        .join(Insight, Insight.account_id == Account.id)
        .where(Insight.status == InsightStatus.NEW, ~Account.archived)
    )
    sums.add_result(context.session.execute(statement))


def add_done_actions(context: ReportContext, sums: GroupedSums) -> None:
    statement = (
        context.select_groups(Insight.resolved_by_user_id)
        .add_columns(func.count().label("done_action_count"))
        .join(Insight, Insight.account_id == Account.id)
        .where(Insight.status == InsightStatus.DONE, *context.filter_period(Insight.resolved_at))
    )
    sums.add_result(context.session.execute(statement))


def filter_responses(context: ReportContext) -> list[ColumnElement[bool]]:
    return [
        SurveyResponse.account_id == Account.id,
        SurveyResponse.status == ResponseStatus.SUBMITTED,
        *context.filter_period(SurveyResponse.submitted_at),
    ]


def filter_presentations(context: ReportContext) -> list[ColumnElement[bool]]:
    conditions = [
        PresentationLog.account_id == Account.id,
        PresentationLog.document_id == Document.id,
        *context.filter_period(PresentationLog.presented_at),
    ]
    if context.query.supplier_id:
        conditions.append(Document.supplier_id == context.query.supplier_id)
    return conditions


def add_surveys(context: ReportContext, sums: GroupedSums) -> None:
    statement = (
        context.select_groups(SurveyResponse.user_id)
        .add_columns(func.count().label("survey_count"))
        .where(*filter_responses(context))
    )
    sums.add_result(context.session.execute(statement))


def add_presentations(context: ReportContext, sums: GroupedSums) -> None:
    statement = (
        context.select_groups(PresentationLog.user_id)
        .add_columns(
            func.count().label("presentation_count"),
            func.sum(PresentationLog.seconds).label("presentation_seconds"),
        )
        .where(*filter_presentations(context))
    )
    sums.add_result(context.session.execute(statement))


def list_most_used(context: ReportContext, statement: Select[UUID, str, int]) -> list[UsageCount]:
    record_id, title, count = statement.selected_columns
    rows = context.session.execute(
        statement.group_by(record_id).order_by(count.desc(), title).limit(RANKING_LENGTH)
    )
    return [UsageCount(id=row[0], name=row[1], count=row[2]) for row in rows]


def rank_surveys(context: ReportContext) -> list[UsageCount]:
    statement = select(Survey.id, Survey.title, func.count()).where(
        SurveyResponse.survey_id == Survey.id,
        *filter_responses(context),
        *context.filter_served_accounts(SurveyResponse.user_id),
    )
    return list_most_used(context, statement)


def rank_documents(context: ReportContext) -> list[UsageCount]:
    statement = select(Document.id, Document.title, func.count()).where(
        *filter_presentations(context), *context.filter_served_accounts(PresentationLog.user_id)
    )
    return list_most_used(context, statement)
