from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from caskline.catalog.models import Supplier
from caskline.core.clock import get_current_time
from caskline.core.errors import ConflictError, InvalidInputError
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, get_scoped_record, require_scoped_ids
from caskline.insights.scheduling import schedule_org_insights
from caskline.objectives.models import EvidenceType, Objective, ObjectiveExecution
from caskline.objectives.notifications import notify_objective_started
from caskline.objectives.schemas import ObjectiveCreate, ObjectiveRead, ObjectiveUpdate
from caskline.orgs.service import require_markets


def filter_visible_objectives(scope: Scope) -> ColumnElement[bool]:
    return and_(Objective.org_id == scope.org_id, scope.filter_market_list(Objective.market_ids))


def get_objective(
    session: Session, scope: Scope, objective_id: UUID, *, for_update: bool = False
) -> Objective:
    is_visible = filter_visible_objectives(scope)
    return get_scoped_record(
        session, scope, Objective, objective_id, is_visible, for_update=for_update
    )


def list_objectives(session: Session, scope: Scope, query: PageQuery) -> Page[ObjectiveRead]:
    objectives = select(Objective).where(filter_visible_objectives(scope))
    order_by = [Objective.end_date, Objective.id]
    return fetch_page(session, objectives, query, ObjectiveRead, order_by=order_by, descending=True)


def create_objective(session: Session, scope: Scope, body: ObjectiveCreate) -> Objective:
    _require_references(session, scope, body)
    objective = Objective(org_id=scope.org_id, **body.model_dump())
    _validate_objective(objective)
    session.add(objective)
    notify_objective_started(session, objective)
    return objective


def update_objective(
    session: Session, scope: Scope, objective_id: UUID, body: ObjectiveUpdate
) -> None:
    objective = get_objective(session, scope, objective_id, for_update=True)
    _require_references(session, scope, body)
    body.apply_to(objective)
    objective.edited_at = get_current_time()
    _validate_objective(objective)
    notify_objective_started(session, objective)
    schedule_org_insights(session, scope.org_id)


def delete_objective(session: Session, scope: Scope, objective_id: UUID) -> None:
    objective = get_objective(session, scope, objective_id, for_update=True)
    if session.scalar(select(exists().where(ObjectiveExecution.objective_id == objective_id))):
        raise ConflictError(
            f"Objective {objective_id} has executions", code="objective_has_executions"
        )
    session.delete(objective)
    schedule_org_insights(session, scope.org_id)


def _require_references(
    session: Session, scope: Scope, body: ObjectiveCreate | ObjectiveUpdate
) -> None:
    require_markets(session, scope, body.market_ids or [])
    if body.supplier_id is not None:
        require_scoped_ids(session, scope, Supplier, [body.supplier_id])


def _validate_objective(objective: Objective) -> None:
    if objective.end_date < objective.start_date:
        raise InvalidInputError("endDate is before startDate", fields={"endDate": "before_start"})
    if objective.target is not None and objective.evidence is not EvidenceType.NUMBER:
        raise InvalidInputError("target requires number evidence", fields={"target": "not_allowed"})
