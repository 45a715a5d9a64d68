from sqlalchemy import ColumnElement, and_, or_

from caskline.accounts.visibility import filter_by_account, filter_replicated_activity
from caskline.core.collection import Collection
from caskline.core.scope import Scope
from caskline.visits.models import Visit, VisitStatus
from caskline.visits.schemas import VisitRead


def filter_replicated_visits(scope: Scope) -> ColumnElement[bool]:
    """Match recent visits, and the user's open visit however old it is."""
    is_own_open_visit = and_(
        Visit.user_id == scope.user_id,
        Visit.status == VisitStatus.OPEN,
        filter_by_account(scope, Visit),
    )
    is_recent = filter_replicated_activity(
        scope, Visit, user_id=Visit.user_id, occurred_at=Visit.check_in_at
    )
    return or_(is_recent, is_own_open_visit)


collections = [Collection(Visit, VisitRead, filter_replicated_visits)]
