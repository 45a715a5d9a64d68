from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.orm import Session, selectinload

from caskline.core.errors import ConflictError, InvalidInputError
from caskline.core.models import JsonObject
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.orgs.service import require_markets
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse, SurveyVersion
from caskline.surveys.schemas import Question, QuestionInput, SurveyCreate, SurveyRead, SurveyUpdate


def filter_visible_surveys(scope: Scope) -> ColumnElement[bool]:
    return and_(Survey.org_id == scope.org_id, scope.filter_market_list(Survey.market_ids))


def get_survey(
    session: Session, scope: Scope, survey_id: UUID, *, for_update: bool = False
) -> Survey:
    is_visible = filter_visible_surveys(scope)
    return get_scoped_record(session, scope, Survey, survey_id, is_visible, for_update=for_update)


def list_surveys(session: Session, scope: Scope, query: PageQuery) -> Page[SurveyRead]:
    surveys = (
        select(Survey).where(filter_visible_surveys(scope)).options(selectinload(Survey.versions))
    )
    return fetch_page(session, surveys, query, SurveyRead, order_by=[Survey.title, Survey.id])


def merge_question_versions(survey: Survey) -> list[Question]:
    """Return the current questions, then those of earlier versions, in their latest wording."""
    questions: dict[str, Question] = {}
    for version in reversed(survey.versions):
        for question in version.questions:
            questions.setdefault(question["id"], Question.model_validate(question))
    return list(questions.values())


def create_survey(session: Session, scope: Scope, body: SurveyCreate) -> Survey:
    require_markets(session, scope, body.market_ids)
    survey = Survey(org_id=scope.org_id, **body.model_dump(exclude={"questions"}))
    _add_version(survey, _serialize_questions(body.questions))
    session.add(survey)
    return survey


def update_survey(session: Session, scope: Scope, survey_id: UUID, body: SurveyUpdate) -> None:
    """Changed questions always make a version: a device may hold a response not yet synced."""
    survey = get_survey(session, scope, survey_id, for_update=True)
    require_markets(session, scope, body.market_ids or [])
    for name, value in body.model_dump(exclude_unset=True, exclude={"questions"}).items():
        setattr(survey, name, value)
    if body.questions is None:
        return
    _require_unchanged_types(survey, body.questions)
    questions = _serialize_questions(body.questions)
    if questions != survey.questions:
        _add_version(survey, questions)


def delete_survey(session: Session, scope: Scope, survey_id: UUID) -> None:
    survey = get_survey(session, scope, survey_id, for_update=True)
    session.execute(
        delete(SurveyResponse).filter_by(survey_id=survey_id, status=ResponseStatus.DRAFT)
    )
    if session.scalar(select(exists().where(SurveyResponse.survey_id == survey_id))):
        raise ConflictError(f"Survey {survey_id} has responses", code="survey_has_responses")
    session.delete(survey)


def _serialize_questions(questions: list[QuestionInput]) -> list[JsonObject]:
    return [question.model_dump(mode="json") for question in questions]


def _add_version(survey: Survey, questions: list[JsonObject]) -> None:
    survey.version = len(survey.versions) + 1
    survey.questions = questions
    survey.versions.append(
        SurveyVersion(org_id=survey.org_id, version=survey.version, questions=questions)
    )


def _require_unchanged_types(survey: Survey, questions: list[QuestionInput]) -> None:
    """The report merges answers by question id, so one id has one type in every version."""
    types_by_id = {question.id: question.type for question in merge_question_versions(survey)}
    for question in questions:
        if types_by_id.get(str(question.id), question.type) is not question.type:
            raise InvalidInputError(
                f"Question {question.id} needs a new id to change its type",
                fields={"questions": "type_changed"},
            )
