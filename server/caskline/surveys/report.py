"""Response counts and a breakdown per question, over every version of a survey."""

from sqlalchemy import CTE, Date, Select, cast, func, literal_column, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.visibility import filter_visible_accounts
from caskline.core.scope import Scope
from caskline.orgs.models import Market
from caskline.surveys.models import QuestionType, Survey, SurveyResponse
from caskline.surveys.responses import IS_SUBMITTED
from caskline.surveys.schemas import (
    NumberSummary,
    OptionCount,
    Question,
    QuestionBreakdown,
    RecentAnswer,
    SurveyReport,
    SurveyReportQuery,
)
from caskline.surveys.service import merge_question_versions

RECENT_ANSWER_COUNT = 48


def select_responses(
    scope: Scope, survey: Survey, query: SurveyReportQuery
) -> Select[SurveyResponse]:
    """Select the matching responses, joined to their `Account` and `Market`."""
    responses = (
        select(SurveyResponse)
        .join(Account, Account.id == SurveyResponse.account_id)
        .join(Market, Market.id == Account.market_id)
        .where(SurveyResponse.survey_id == survey.id, IS_SUBMITTED, filter_visible_accounts(scope))
    )
    local_date = cast(func.timezone(Market.time_zone, SurveyResponse.submitted_at), Date)
    if query.market_id is not None:
        responses = responses.where(Account.market_id == query.market_id)
    if query.start_date is not None:
        responses = responses.where(local_date >= query.start_date)
    if query.end_date is not None:
        responses = responses.where(local_date <= query.end_date)
    return responses


def build_report(
    session: Session, scope: Scope, survey: Survey, query: SurveyReportQuery
) -> SurveyReport:
    responses = select_responses(scope, survey, query).add_columns(Account.name).cte()
    totals = session.execute(
        select(
            func.count().label("response_count"),
            func.count(responses.c.user_id.distinct()).label("rep_count"),
            func.count(responses.c.account_id.distinct()).label("account_count"),
            func.max(responses.c.submitted_at).label("last_submitted_at"),
        )
    ).one()
    question_id = func.jsonb_object_keys(responses.c.answers).label("question_id")
    answer_counts = dict(
        session.execute(select(question_id, func.count()).group_by("question_id")).all()
    )
    current_ids = {question["id"] for question in survey.questions}
    breakdowns = [
        QuestionBreakdown(
            question=question,
            is_removed=question.id not in current_ids,
            answer_count=answer_counts.get(question.id, 0),
        )
        for question in merge_question_versions(survey)
        if question.id in current_ids or question.id in answer_counts
    ]
    for breakdown in breakdowns:
        _add_details(session, responses, breakdown)
    return SurveyReport(
        **totals._asdict(),
        eligible_account_count=_count_eligible_accounts(session, scope, survey, query),
        questions=breakdowns,
    )


def _count_eligible_accounts(
    session: Session, scope: Scope, survey: Survey, query: SurveyReportQuery
) -> int:
    accounts = select(func.count()).where(filter_visible_accounts(scope), ~Account.archived)
    if survey.market_ids:
        accounts = accounts.where(Account.market_id.in_(survey.market_ids))
    if query.market_id is not None:
        accounts = accounts.where(Account.market_id == query.market_id)
    return session.execute(accounts).scalar_one()


def _add_details(session: Session, responses: CTE, breakdown: QuestionBreakdown) -> None:
    question = breakdown.question
    if breakdown.answer_count == 0:
        return
    if question.type.has_options:
        breakdown.option_counts = _count_options(session, responses, question)
    elif question.type is QuestionType.NUMBER:
        breakdown.number_summary = _summarize_numbers(session, responses, question)
    else:
        breakdown.recent_answers = _list_recent_answers(session, responses, question)


def _count_options(session: Session, responses: CTE, question: Question) -> list[OptionCount]:
    """Return the current options in order, then chosen options that have since been removed."""
    # `$[*]` yields each element of an array, and a scalar as it is.
    option = func.jsonb_path_query(responses.c.answers[question.id], literal_column("'$[*]'"))
    chosen_counts = session.execute(
        select(option.label("option"), func.count()).group_by("option").order_by("option")
    ).all()
    counts = dict.fromkeys(question.options, 0) | dict(chosen_counts)
    return [OptionCount(option=text, count=count) for text, count in counts.items()]


def _summarize_numbers(session: Session, responses: CTE, question: Question) -> NumberSummary:
    number = responses.c.answers[question.id].as_float()
    summary = select(
        func.min(number).label("minimum"),
        func.percentile_cont(0.5).within_group(number).label("median"),
        func.avg(number).label("mean"),
        func.max(number).label("maximum"),
    )
    return NumberSummary.model_validate(session.execute(summary).one())


def _list_recent_answers(
    session: Session, responses: CTE, question: Question
) -> list[RecentAnswer]:
    value = responses.c.answers[question.id].as_string()
    rows = session.execute(
        select(
            responses.c.id.label("response_id"),
            responses.c.account_id,
            responses.c.name.label("account_name"),
            responses.c.submitted_at,
            value.label("value"),
        )
        .where(value.is_not(None))
        .order_by(responses.c.submitted_at.desc(), responses.c.id)
        .limit(RECENT_ANSWER_COUNT)
    )
    return [RecentAnswer.model_validate(row) for row in rows]
