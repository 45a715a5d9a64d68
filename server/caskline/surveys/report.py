"""Response counts and a breakdown per question, over every version of a survey."""

from itertools import chain
from typing import Any

from sqlalchemy import CTE, JSON, ColumnElement, Date, Select, case, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.accounts.visibility import filter_visible_accounts
from caskline.core.scope import Scope
from caskline.orgs.models import Market
from caskline.surveys.models import QuestionType, Survey, SurveyResponse
from caskline.surveys.responses import IS_SUBMITTED
from caskline.surveys.schemas import (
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
    # PostgreSQL skips an outer join whose columns are unused, as they are for the whole org.
    responses = (
        select(SurveyResponse)
        .outerjoin(Account, Account.id == SurveyResponse.account_id)
        .outerjoin(Market, Market.id == Account.market_id)
        .where(
            SurveyResponse.org_id == scope.org_id,
            SurveyResponse.survey_id == survey.id,
            IS_SUBMITTED,
            scope.filter_market(Account.market_id),
        )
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
    questions = merge_question_versions(survey)
    # One pass over the responses yields the totals and the figures of every question.
    row = session.execute(
        select(
            func.count().label("response_count"),
            func.count(responses.c.user_id.distinct()).label("rep_count"),
            func.count(responses.c.account_id.distinct()).label("account_count"),
            func.max(responses.c.submitted_at).label("last_submitted_at"),
            func.array_to_json(
                array([_aggregate_answers(responses, survey, each) for each in questions]),
                type_=JSON,
            ).label("figures"),
        )
    ).one()
    current_ids = {question["id"] for question in survey.questions}
    breakdowns = []
    for question, figures in zip(questions, row.figures, strict=True):
        is_removed = question.id not in current_ids
        breakdown = QuestionBreakdown(question=question, is_removed=is_removed, **figures)
        breakdown.option_counts = [
            each
            for each in breakdown.option_counts
            if each.count or each.option in question.options
        ]
        if breakdown.answer_count and question.type in (QuestionType.TEXT, QuestionType.PHOTO):
            breakdown.recent_answers = _list_recent_answers(session, responses, question)
        if breakdown.answer_count or not is_removed:
            breakdowns.append(breakdown)
    return SurveyReport(
        response_count=row.response_count,
        rep_count=row.rep_count,
        account_count=row.account_count,
        last_submitted_at=row.last_submitted_at,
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


def _aggregate_answers(responses: CTE, survey: Survey, question: Question) -> ColumnElement[Any]:
    """Return a JSON object with the counted fields of the question's QuestionBreakdown."""
    answer = responses.c.answers[question.id]
    answer_count = func.count().filter(responses.c.answers.has_key(question.id))
    details: dict[str, object] = {}
    if question.type.has_options:
        # `has_key` matches a string as well as an element of an array.
        details["option_counts"] = func.array_to_json(
            array(
                [
                    _build_object(option=option, count=func.count().filter(answer.has_key(option)))
                    for option in _list_all_options(survey, question)
                ]
            )
        )
    elif question.type is QuestionType.NUMBER:
        # The percentiles share one sorted input, so each answer is converted once for all three.
        number = answer.as_float()
        details["number_summary"] = _build_object(
            minimum=func.percentile_cont(0).within_group(number),
            median=func.percentile_cont(0.5).within_group(number),
            mean=func.avg(number),
            maximum=func.percentile_cont(1).within_group(number),
        )
    return case(
        (answer_count == 0, _build_object(answer_count=0)),
        else_=_build_object(answer_count=answer_count, **details),
    )


def _build_object(**fields: object) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable(fields.items()))


def _list_all_options(survey: Survey, question: Question) -> list[str]:
    """Return the current options in order, then those that only earlier versions had."""
    options = {
        option
        for version in survey.versions
        for each in version.questions
        if each["id"] == question.id
        for option in each["options"]
    }
    return [*question.options, *sorted(options - set(question.options))]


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
