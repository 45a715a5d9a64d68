from caskline.objectives.models import Objective
from tests.support.factory import Factory
from tests.support.objectives import add_execution, add_objective
from tests.support.scope import ScopeRequest


def add_executed_objective(factory: Factory) -> Objective:
    objective = add_objective(factory)
    add_execution(factory, objective, factory.create_account())
    return objective


def list_objectives(factory: Factory) -> ScopeRequest:
    add_objective(factory)
    return ScopeRequest()


def create_objective(factory: Factory) -> ScopeRequest:
    return ScopeRequest(
        json={
            "title": "Build a floor display",
            "marketIds": [factory.market.id],
            "evidence": "photo",
            "startDate": "2030-05-01",
            "endDate": "2030-05-31",
        }
    )


def update_objective(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"objective_id": add_objective(factory).id}, json={"title": "Edited"})


def delete_objective(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"objective_id": add_objective(factory).id})


def list_objective_progress(factory: Factory) -> ScopeRequest:
    add_executed_objective(factory)
    return ScopeRequest()


def list_owner_progress(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"objective_id": add_executed_objective(factory).id})


def list_account_progress(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"objective_id": add_executed_objective(factory).id})


def list_objective_executions(factory: Factory) -> ScopeRequest:
    return ScopeRequest(params={"objectiveId": add_executed_objective(factory).id})


def create_objective_execution(factory: Factory) -> ScopeRequest:
    visit = factory.create_visit(factory.create_account())
    return ScopeRequest(
        json={
            "objectiveId": add_objective(factory).id,
            "accountId": visit.account_id,
            "visitId": visit.id,
            "status": "done",
            "value": "yes",
        }
    )
