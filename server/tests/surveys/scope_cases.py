from uuid import UUID

from tests.support.factory import Factory
from tests.support.scope import ScopeRequest
from tests.support.surveys import add_response, add_survey, build_question


def add_answered_survey(factory: Factory) -> UUID:
    return add_response(factory, add_survey(factory)).survey_id


def list_surveys(factory: Factory) -> ScopeRequest:
    add_survey(factory)
    return ScopeRequest()


def create_survey(factory: Factory) -> ScopeRequest:
    return ScopeRequest(
        json={"title": "Prices", "marketIds": [factory.market.id], "questions": [build_question()]}
    )


def update_survey(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"survey_id": add_survey(factory).id}, json={"title": "Edited"})


def delete_survey(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"survey_id": add_survey(factory).id})


def get_survey_report(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"survey_id": add_answered_survey(factory)})


def export_survey_responses(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"survey_id": add_answered_survey(factory)}, params={"format": "csv"})


def list_survey_responses(factory: Factory) -> ScopeRequest:
    return ScopeRequest(params={"surveyId": add_answered_survey(factory)})


def create_survey_response(factory: Factory) -> ScopeRequest:
    visit = factory.create_visit(factory.create_account())
    return ScopeRequest(
        json={
            "surveyId": add_survey(factory).id,
            "surveyVersion": 1,
            "accountId": visit.account_id,
            "visitId": visit.id,
            "answers": {},
        }
    )
