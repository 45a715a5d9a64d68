from typing import Any
from uuid import uuid4

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.core.models import JsonObject
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse, SurveyVersion
from tests.support.factory import Factory


def build_question(question_type: str = "text", **values: Any) -> JsonObject:
    options = ["Top", "Eye level", "Bottom"] if question_type.endswith("choice") else []
    defaults = {"id": str(uuid4()), "text": "Where is it?", "options": options, "required": False}
    return defaults | {"type": question_type} | values


def add_survey(factory: Factory, *questions: JsonObject, **values: Any) -> Survey:
    """A survey in `factory.market`, with one optional text question unless given others."""
    question_list = list(questions) or [build_question()]
    defaults = {
        "title": "Price check",
        "market_ids": [factory.market.id],
        "questions": question_list,
        "versions": [SurveyVersion(org_id=factory.org.id, version=1, questions=question_list)],
    }
    return factory.create(Survey, **defaults | values)


def add_response(
    factory: Factory, survey: Survey, account: Account | None = None, **values: Any
) -> SurveyResponse:
    account = account or factory.create_account()
    defaults = {
        "survey_id": survey.id,
        "survey_version": 1,
        "account_id": account.id,
        "user_id": factory.rep.id,
        "visit_id": factory.create_visit(account).id,
        "status": ResponseStatus.SUBMITTED,
        "submitted_at": get_current_time(),
    }
    return factory.create(SurveyResponse, **defaults | values)
