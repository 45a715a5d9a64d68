from datetime import date

from sqlalchemy import and_

from caskline.accounts.visibility import REPLICATED_ACTIVITY_PERIOD
from caskline.core.clock import get_current_time
from caskline.core.collection import Collection
from caskline.plans.models import DayNote, PlannedVisit
from caskline.plans.schemas import DayNoteRead, PlannedVisitRead
from caskline.plans.service import filter_own_stops


def get_first_replicated_date() -> date:
    return (get_current_time() - REPLICATED_ACTIVITY_PERIOD).date()


collections = [
    Collection(
        PlannedVisit,
        PlannedVisitRead,
        lambda scope: and_(
            filter_own_stops(scope), PlannedVisit.date >= get_first_replicated_date()
        ),
    ),
    Collection(
        DayNote,
        DayNoteRead,
        lambda scope: and_(
            DayNote.user_id == scope.user_id, DayNote.date >= get_first_replicated_date()
        ),
    ),
]
