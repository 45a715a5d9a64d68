from sqlalchemy import ColumnElement, and_, func

from caskline.accounts.visibility import REPLICATED_ACTIVITY_PERIOD, filter_replicated_activity
from caskline.calls.models import FollowUp, PhoneCall
from caskline.calls.schemas import FollowUpRead, PhoneCallRead
from caskline.calls.service import filter_own_follow_ups
from caskline.core.clock import get_current_time
from caskline.core.collection import Collection
from caskline.core.scope import Scope


def filter_replicated_follow_ups(scope: Scope) -> ColumnElement[bool]:
    """Match the user's open follow-ups of any age, and those completed in the last 90 days."""
    now = get_current_time()
    is_recent = func.coalesce(FollowUp.completed_at, now) >= now - REPLICATED_ACTIVITY_PERIOD
    return and_(filter_own_follow_ups(scope), is_recent)


collections = [
    Collection(
        PhoneCall,
        PhoneCallRead,
        lambda scope: filter_replicated_activity(
            scope, PhoneCall, user_id=PhoneCall.user_id, occurred_at=PhoneCall.called_at
        ),
    ),
    Collection(FollowUp, FollowUpRead, filter_replicated_follow_ups),
]
