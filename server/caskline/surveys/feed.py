from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased, selectinload

from caskline.accounts.visibility import filter_assigned_markets, filter_replicated_activity
from caskline.core.collection import Collection
from caskline.core.scope import Scope
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse
from caskline.surveys.responses import IS_SUBMITTED, filter_submitted_or_own
from caskline.surveys.schemas import SurveyRead, SurveyResponseRead
from caskline.surveys.service import filter_visible_surveys


def filter_replicated_responses(scope: Scope) -> ColumnElement[bool]:
    """Match recent responses, and an account's latest one of any age, which the due rule needs."""
    later = aliased(SurveyResponse)
    has_later_response = exists().where(
        later.account_id == SurveyResponse.account_id,
        later.survey_id == SurveyResponse.survey_id,
        later.status == ResponseStatus.SUBMITTED,
        later.submitted_at > SurveyResponse.submitted_at,
    )
    is_latest = and_(
        IS_SUBMITTED, filter_assigned_markets(scope, SurveyResponse), ~has_later_response
    )
    is_recent = filter_replicated_activity(
        scope,
        SurveyResponse,
        user_id=SurveyResponse.user_id,
        occurred_at=SurveyResponse.submitted_at,
    )
    return and_(filter_submitted_or_own(scope), or_(is_recent, is_latest))


collections = [
    Collection(Survey, SurveyRead, filter_visible_surveys, [selectinload(Survey.versions)]),
    Collection(SurveyResponse, SurveyResponseRead, filter_replicated_responses),
]
