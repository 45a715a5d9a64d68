"""The measures that are plain counts: coverage, calls, surveys, presentations and actions."""

from sqlalchemy import Date, case, cast, func, select

from caskline.accounts.models import Account
from caskline.calls.models import PhoneCall
from caskline.dashboards.context import ReportContext
from caskline.dashboards.queries import CountQuery
from caskline.dashboards.schemas import RANKING_LENGTH, UsageCount
from caskline.documents.models import Document, PresentationLog
from caskline.insights.models import Insight, InsightStatus
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse
from caskline.visits.intervals import get_visit_intervals


def count_covered_accounts(context: ReportContext) -> CountQuery:
    """Coverage describes today, whatever the period."""
    intervals = get_visit_intervals(context.session, context.scope.org_id)
    interval_days = case(intervals, value=Account.tier)
    times = context.market_times.c
    last_visit_date = cast(func.timezone(times.time_zone, Account.last_visit_at), Date)
    is_covered = times.today - last_visit_date <= interval_days
    return CountQuery(
        context.select_groups()
        .add_columns(
            func.count().filter(is_covered).label("covered_account_count"),
            func.count().label("active_account_count"),
        )
        .where(times.id == Account.market_id, ~Account.archived)
    )


def count_calls(context: ReportContext) -> CountQuery:
    return CountQuery(
        context.select_groups(PhoneCall.user_id)
        .add_columns(
            func.count().label("call_count"),
            func.coalesce(func.sum(PhoneCall.duration_seconds), 0).label("call_seconds"),
        )
        .where(PhoneCall.account_id == Account.id, *context.filter_period(PhoneCall.called_at))
    )


def count_open_actions(context: ReportContext) -> CountQuery:
    return CountQuery(
        context.select_groups()
        .add_columns(func.count().label("open_action_count"))
        .where(
            Insight.org_id == context.scope.org_id,
            Insight.account_id == Account.id,
            Insight.status == InsightStatus.NEW,
            ~Account.archived,
        )
    )


def count_done_actions(context: ReportContext) -> CountQuery:
    return CountQuery(
        context.select_groups(Insight.resolved_by_user_id)
        .add_columns(func.count().label("done_action_count"))
        .where(
            Insight.org_id == context.scope.org_id,
            Insight.account_id == Account.id,
            Insight.status == InsightStatus.DONE,
            *context.filter_period(Insight.resolved_at),
        )
    )


def count_surveys(context: ReportContext) -> CountQuery:
    return CountQuery(
        context.select_groups(SurveyResponse.user_id, subject_id=SurveyResponse.survey_id)
        .add_columns(func.count().label("survey_count"))
        .where(
            SurveyResponse.account_id == Account.id,
            SurveyResponse.status == ResponseStatus.SUBMITTED,
            *context.filter_period(SurveyResponse.submitted_at),
        )
    )


def count_presentations(context: ReportContext) -> CountQuery:
    statement = (
        context.select_groups(PresentationLog.user_id, subject_id=PresentationLog.document_id)
        .add_columns(
            func.count().label("presentation_count"),
            func.sum(PresentationLog.seconds).label("presentation_seconds"),
        )
        .where(
            PresentationLog.account_id == Account.id,
            *context.filter_period(PresentationLog.presented_at),
        )
    )
    if supplier_id := context.query.supplier_id:
        statement = statement.where(
            PresentationLog.document_id == Document.id, Document.supplier_id == supplier_id
        )
    return CountQuery(statement)


def rank_by_usage(
    context: ReportContext, model: type[Survey | Document], query: CountQuery
) -> list[UsageCount]:
    counts = query.get_subject_counts()
    records = context.session.execute(select(model.id, model.title).where(model.id.in_(counts)))
    usages = [UsageCount(id=key, name=title, count=counts[key]) for key, title in records]
    return sorted(usages, key=lambda usage: (-usage.count, usage.name))[:RANKING_LENGTH]
