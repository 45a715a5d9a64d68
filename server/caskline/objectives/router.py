from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency, ManagerScope
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.objectives import executions, progress, service
from caskline.objectives.schemas import (
    AccountProgress,
    AccountProgressQuery,
    ObjectiveCreate,
    ObjectiveExecutionCreate,
    ObjectiveExecutionQuery,
    ObjectiveExecutionRead,
    ObjectiveProgressList,
    ObjectiveProgressQuery,
    ObjectiveRead,
    ObjectiveUpdate,
    OwnerProgressList,
)

router = APIRouter(tags=["objectives"])


@router.get("/objectives")
def list_objectives(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[ObjectiveRead]:
    return service.list_objectives(session, scope, query)


@router.post("/objectives", status_code=201)
def create_objective(
    body: ObjectiveCreate, session: DatabaseSession, scope: ManagerScope, idempotency: Idempotency
) -> ObjectiveRead:
    objective_id = idempotency.create_once(lambda: service.create_objective(session, scope, body))
    return ObjectiveRead.model_validate(service.get_objective(session, scope, objective_id))


@router.patch("/objectives/{objective_id}")
def update_objective(
    objective_id: UUID,
    body: ObjectiveUpdate,
    session: DatabaseSession,
    scope: ManagerScope,
    idempotency: Idempotency,
) -> ObjectiveRead:
    idempotency.apply_once(lambda: service.update_objective(session, scope, objective_id, body))
    return ObjectiveRead.model_validate(service.get_objective(session, scope, objective_id))


@router.delete("/objectives/{objective_id}", status_code=204)
def delete_objective(
    objective_id: UUID, session: DatabaseSession, scope: ManagerScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: service.delete_objective(session, scope, objective_id))


@router.get("/objective-progress")
def list_objective_progress(
    query: Annotated[ObjectiveProgressQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> ObjectiveProgressList:
    return ObjectiveProgressList(items=progress.list_objective_progress(session, scope, query))


@router.get("/objectives/{objective_id}/owners")
def list_owner_progress(
    objective_id: UUID, session: DatabaseSession, scope: CurrentScope
) -> OwnerProgressList:
    objective = service.get_objective(session, scope, objective_id)
    return OwnerProgressList(items=progress.list_owner_progress(session, scope, objective))


@router.get("/objectives/{objective_id}/accounts")
def list_account_progress(
    objective_id: UUID,
    query: Annotated[AccountProgressQuery, Query()],
    session: DatabaseSession,
    scope: CurrentScope,
) -> Page[AccountProgress]:
    objective = service.get_objective(session, scope, objective_id)
    return progress.list_account_progress(session, scope, objective, query)


@router.get("/objective-executions")
def list_objective_executions(
    query: Annotated[ObjectiveExecutionQuery, Query()],
    session: DatabaseSession,
    scope: CurrentScope,
) -> Page[ObjectiveExecutionRead]:
    return executions.list_executions(session, scope, query)


@router.post("/objective-executions", status_code=201)
def create_objective_execution(
    body: ObjectiveExecutionCreate,
    session: DatabaseSession,
    scope: CurrentScope,
    idempotency: Idempotency,
) -> ObjectiveExecutionRead:
    execution_id = idempotency.create_once(
        lambda: executions.create_execution(session, scope, body)
    )
    execution = executions.get_execution(session, scope, execution_id)
    return ObjectiveExecutionRead.model_validate(execution)
