from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.surveys import export, report, responses, service
from caskline.surveys.schemas import (
    SurveyCreate,
    SurveyExportQuery,
    SurveyRead,
    SurveyReport,
    SurveyReportQuery,
    SurveyResponseCreate,
    SurveyResponseQuery,
    SurveyResponseRead,
    SurveyUpdate,
)

router = APIRouter(tags=["surveys"])


@router.get("/surveys")
def list_surveys(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[SurveyRead]:
    return service.list_surveys(session, scope, query)


@router.post("/surveys", status_code=201)
def create_survey(
    body: SurveyCreate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> SurveyRead:
    survey_id = idempotency.create_once(lambda: service.create_survey(session, scope, body))
    return SurveyRead.model_validate(service.get_survey(session, scope, survey_id))


@router.patch("/surveys/{survey_id}")
def update_survey(
    survey_id: UUID,
    body: SurveyUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> SurveyRead:
    idempotency.apply_once(lambda: service.update_survey(session, scope, survey_id, body))
    return SurveyRead.model_validate(service.get_survey(session, scope, survey_id))


@router.delete("/surveys/{survey_id}", status_code=204)
def delete_survey(
    survey_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.delete_survey(session, scope, survey_id))


@router.get("/surveys/{survey_id}/report")
def get_survey_report(
    survey_id: UUID,
    query: Annotated[SurveyReportQuery, Query()],
    session: DatabaseSession,
    scope: CurrentScope,
) -> SurveyReport:
    return report.build_report(session, scope, service.get_survey(session, scope, survey_id), query)


@router.get("/surveys/{survey_id}/export", response_class=StreamingResponse)
def export_survey_responses(
    survey_id: UUID,
    query: Annotated[SurveyExportQuery, Query()],
    session: DatabaseSession,
    scope: CurrentScope,
) -> StreamingResponse:
    survey = service.get_survey(session, scope, survey_id)
    return export.export_responses(session, scope, survey, query)


@router.get("/survey-responses")
def list_survey_responses(
    query: Annotated[SurveyResponseQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[SurveyResponseRead]:
    return responses.list_responses(session, scope, query)


@router.post("/survey-responses", status_code=201)
def create_survey_response(
    body: SurveyResponseCreate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> SurveyResponseRead:
    response_id = idempotency.create_once(lambda: responses.create_response(session, scope, body))
    return SurveyResponseRead.model_validate(responses.get_response(session, scope, response_id))
