from datetime import date

from caskline.calls.models import CallOutcome, FollowUp, PhoneCall
from caskline.core.clock import get_current_time
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest

DUE_DATE = date(2030, 5, 1)


def add_call(factory: Factory) -> PhoneCall:
    return factory.create(
        PhoneCall,
        account_id=factory.create_account().id,
        user_id=factory.rep.id,
        outcome=CallOutcome.CONNECTED,
        called_at=get_current_time(),
    )


def add_follow_up(factory: Factory) -> FollowUp:
    account_id = factory.create_account().id
    return factory.create(
        FollowUp, account_id=account_id, user_id=factory.rep.id, due_date=DUE_DATE
    )


def list_phone_calls(factory: Factory) -> ScopeRequest:
    return ScopeRequest(params={"accountId": add_call(factory).account_id})


def get_phone_call(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"call_id": add_call(factory).id})


def create_phone_call(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"accountId": factory.create_account().id, "outcome": "connected"})


def update_phone_call(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"call_id": add_call(factory).id}, json={"note": "Edited"})


def list_follow_ups(factory: Factory) -> ScopeRequest:
    add_follow_up(factory)
    return ScopeRequest()


def create_follow_up(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"accountId": factory.create_account().id, "dueDate": DUE_DATE})


def update_follow_up(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"follow_up_id": add_follow_up(factory).id}, json={"text": "Edited"})
