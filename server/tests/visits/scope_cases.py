from caskline.core.clock import get_current_time
from caskline.visits.models import VisitStatus
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_visits(factory: Factory) -> ScopeRequest:
    factory.create_visit(factory.create_account())
    return ScopeRequest()


def get_visit(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"visit_id": factory.create_visit(factory.create_account()).id})


def create_visit(factory: Factory) -> ScopeRequest:
    account = factory.create_account()
    return ScopeRequest(json={"accountId": account.id, "checkInAt": get_current_time()})


def update_visit(factory: Factory) -> ScopeRequest:
    visit = factory.create_visit(factory.create_account(), status=VisitStatus.OPEN)
    return ScopeRequest(path={"visit_id": visit.id}, json={"status": "completed"})
