"""One row per response and one column per question."""

from collections.abc import Iterator
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.core.scope import Scope
from caskline.exports.labels import translate_labels
from caskline.exports.responses import build_export_response
from caskline.orgs.models import Market
from caskline.spreadsheets.writing import Cell
from caskline.surveys.models import Survey, SurveyResponse
from caskline.surveys.report import select_responses
from caskline.surveys.schemas import Answer, SurveyExportQuery
from caskline.surveys.service import merge_question_versions
from caskline.users.models import User

FETCH_ROW_COUNT = 1000
HEADERS = ("Submitted", "Account ID", "Account name", "Market", "Sales rep", "Version")


def export_responses(
    session: Session, scope: Scope, survey: Survey, query: SurveyExportQuery
) -> StreamingResponse:
    questions = merge_question_versions(survey)
    statement = (
        select_responses(scope, survey, query)
        .add_columns(Account.external_id, Account.name, Market.name, Market.time_zone, User.name)
        .join(User, User.id == SurveyResponse.user_id)
        .order_by(SurveyResponse.submitted_at.desc(), SurveyResponse.id)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )

    def generate_rows() -> Iterator[list[Cell]]:
        for response, *account_cells, time_zone, user_name in session.execute(statement):
            local_time = response.submitted_at.astimezone(ZoneInfo(time_zone))
            yield [
                local_time.replace(tzinfo=None, microsecond=0),
                *account_cells,
                user_name,
                response.survey_version,
                *(_format_answer(response.answers.get(question.id)) for question in questions),
            ]

    headers = translate_labels(query.language, HEADERS) + [question.text for question in questions]
    return build_export_response(query.format, "survey-responses", headers, generate_rows())


def _format_answer(answer: Answer | None) -> Cell:
    return "; ".join(answer) if isinstance(answer, list) else answer
