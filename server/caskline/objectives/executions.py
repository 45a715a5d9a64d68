"""Executions are append-only: a correction is a new execution, and the latest one counts."""

import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.visibility import filter_by_account
from caskline.core.clock import get_local_date
from caskline.core.errors import InvalidInputError
from caskline.core.pagination import Page, fetch_page
from caskline.core.scope import Scope, get_scoped_record
from caskline.insights.scheduling import schedule_account_insights
from caskline.interactions.service import get_interaction_account, require_account_photo
from caskline.objectives.models import EvidenceType, ExecutionStatus, Objective, ObjectiveExecution
from caskline.objectives.schemas import (
    ObjectiveExecutionCreate,
    ObjectiveExecutionQuery,
    ObjectiveExecutionRead,
)
from caskline.orgs.models import Market

DECIMAL_PATTERN = re.compile(r"[0-9]{1,10}(\.[0-9]{1,4})?")


def get_execution(session: Session, scope: Scope, execution_id: UUID) -> ObjectiveExecution:
    is_visible = filter_by_account(scope, ObjectiveExecution)
    return get_scoped_record(session, scope, ObjectiveExecution, execution_id, is_visible)


def list_executions(
    session: Session, scope: Scope, query: ObjectiveExecutionQuery
) -> Page[ObjectiveExecutionRead]:
    executions = (
        select(ObjectiveExecution)
        .where(filter_by_account(scope, ObjectiveExecution))
        .filter_by(**query.model_dump(exclude={"cursor", "limit"}, exclude_none=True))
    )
    order_by = [ObjectiveExecution.executed_at, ObjectiveExecution.id]
    return fetch_page(
        session, executions, query, ObjectiveExecutionRead, order_by=order_by, descending=True
    )


def create_execution(
    session: Session, scope: Scope, body: ObjectiveExecutionCreate
) -> ObjectiveExecution:
    account = get_interaction_account(session, scope, body)
    # Not filtered by market: the objective may have moved while the rep was offline.
    objective = get_scoped_record(session, scope, Objective, body.objective_id)
    _validate_evidence(objective.evidence, body)
    if objective.edited_at is None or objective.edited_at <= body.executed_at:
        _validate_terms(objective, session.get_one(Market, account.market_id), body)
    if body.photo_id is not None:
        require_account_photo(session, scope, body.photo_id, account.id)
    execution = ObjectiveExecution(org_id=scope.org_id, user_id=scope.user_id, **body.model_dump())
    session.add(execution)
    schedule_account_insights(session, account.id)
    return execution


def _is_valid_value(evidence: EvidenceType, value: str | None, is_done: bool) -> bool:
    match evidence:
        case EvidenceType.PHOTO:
            return value is None
        case EvidenceType.YES_NO:
            return value == "yes" if is_done else value in (None, "no")
        case EvidenceType.NUMBER:
            return not is_done if value is None else bool(DECIMAL_PATTERN.fullmatch(value))


def _validate_evidence(evidence: EvidenceType, body: ObjectiveExecutionCreate) -> None:
    is_done = body.status is ExecutionStatus.DONE
    fields = {}
    if not _is_valid_value(evidence, body.value, is_done):
        fields["value"] = "missing" if body.value is None else "invalid"
    if is_done and evidence is EvidenceType.PHOTO and body.photo_id is None:
        fields["photoId"] = "missing"
    if not is_done and not body.reason:
        fields["reason"] = "missing"
    if fields:
        raise InvalidInputError(
            f"Execution with status {body.status} does not fit evidence type {evidence}",
            fields=fields,
        )


def _validate_terms(objective: Objective, market: Market, body: ObjectiveExecutionCreate) -> None:
    """Check the editable terms, which the caller knows were in force at the capture time."""
    local_date = get_local_date(body.executed_at, market.time_zone)
    is_within_dates = objective.start_date <= local_date <= objective.end_date
    if not (is_within_dates and objective.applies_to_market(market.id)):
        raise InvalidInputError(
            f"Objective {objective.id} does not run in market {market.id} on {local_date}",
            code="objective_not_running",
        )
    if (
        body.status is ExecutionStatus.DONE
        and objective.target is not None
        and float(body.value or 0) < objective.target
    ):
        raise InvalidInputError(
            f"value {body.value} is below target {objective.target}",
            code="below_target",
            fields={"value": "below_target"},
        )
