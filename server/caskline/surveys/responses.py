"""Responses are append-only, except that a new one deletes the drafts that it supersedes."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account
from caskline.core.errors import InvalidInputError
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.interactions.service import get_interaction_account, require_account_photo
from caskline.surveys.answers import list_photo_ids, validate_answers
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse, SurveyVersion
from caskline.surveys.schemas import (
    SurveyResponseCreate,
    SurveyResponseQuery,
    SurveyResponseRead,
    SurveyVersionRead,
)

IS_SUBMITTED = SurveyResponse.status == ResponseStatus.SUBMITTED


def filter_submitted_or_own(scope: Scope) -> ColumnElement[bool]:
    return or_(IS_SUBMITTED, SurveyResponse.user_id == scope.user_id)


def get_response(session: Session, scope: Scope, response_id: UUID) -> SurveyResponse:
    conditions = filter_by_account(scope, SurveyResponse), filter_submitted_or_own(scope)
    return get_scoped_record(session, scope, SurveyResponse, response_id, *conditions)


def list_responses(
    session: Session, scope: Scope, query: SurveyResponseQuery
) -> Page[SurveyResponseRead]:
    responses = (
        select(SurveyResponse)
        .where(filter_by_account(scope, SurveyResponse), IS_SUBMITTED)
        .filter_by(**query.model_dump(exclude={"cursor", "limit"}, exclude_none=True))
    )
    order_by = [SurveyResponse.submitted_at, SurveyResponse.id]
    return fetch_page(
        session, responses, query, SurveyResponseRead, order_by=order_by, descending=True
    )


def create_response(session: Session, scope: Scope, body: SurveyResponseCreate) -> SurveyResponse:
    account = get_interaction_account(session, scope, body)
    # The survey may have been edited, closed or moved to other markets while the rep was offline.
    survey = get_scoped_record(session, scope, Survey, body.survey_id)
    version = session.get(SurveyVersion, (survey.id, body.survey_version))
    if version is None:
        raise InvalidInputError(
            f"Survey {survey.id} has no version {body.survey_version}",
            fields={"surveyVersion": "unknown"},
        )
    questions = SurveyVersionRead.model_validate(version).questions
    is_draft = body.status is ResponseStatus.DRAFT
    answers = validate_answers(questions, body.answers, is_draft=is_draft)
    for photo_id in list_photo_ids(questions, answers):
        require_account_photo(session, scope, photo_id, account.id)
    _delete_superseded_drafts(session, body)
    response = SurveyResponse(
        org_id=scope.org_id,
        user_id=scope.user_id,
        answers=answers,
        **body.model_dump(exclude={"answers"}),
    )
    session.add(response)
    return response


def _delete_superseded_drafts(session: Session, body: SurveyResponseCreate) -> None:
    """Compares capture times, because a draft that waits for a photo can arrive out of order."""
    session.execute(
        delete(SurveyResponse)
        .filter_by(survey_id=body.survey_id, visit_id=body.visit_id, call_id=body.call_id)
        .where(~IS_SUBMITTED, SurveyResponse.submitted_at <= body.submitted_at)
    )
