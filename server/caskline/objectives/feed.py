from sqlalchemy import ColumnElement, DateTime, cast, select

from caskline.accounts.visibility import filter_replicated_activity
from caskline.core.collection import Collection
from caskline.core.scope import Scope
from caskline.objectives.models import Objective, ObjectiveExecution
from caskline.objectives.schemas import ObjectiveExecutionRead, ObjectiveRead
from caskline.objectives.service import filter_visible_objectives


def filter_replicated_executions(scope: Scope) -> ColumnElement[bool]:
    """Count the 90 days from the objective's end, because an old execution still counts."""
    ended_at = select(cast(Objective.end_date, DateTime(timezone=True))).where(
        Objective.id == ObjectiveExecution.objective_id
    )
    return filter_replicated_activity(
        scope,
        ObjectiveExecution,
        user_id=ObjectiveExecution.user_id,
        occurred_at=ended_at.scalar_subquery(),
    )


collections = [
    Collection(Objective, ObjectiveRead, filter_visible_objectives),
    Collection(ObjectiveExecution, ObjectiveExecutionRead, filter_replicated_executions),
]
