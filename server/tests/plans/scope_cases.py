from datetime import date
from uuid import UUID

from caskline.plans.models import DayNote, PlannedVisit
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest

DAY = date(2030, 5, 1)
DATE_RANGE = {"startDate": DAY, "endDate": DAY}


def plan_account(factory: Factory, order: int = 0) -> UUID:
    account = factory.create_account()
    factory.create(
        PlannedVisit, account_id=account.id, user_id=factory.rep.id, date=DAY, order=order
    )
    return account.id


def list_planned_visits(factory: Factory) -> ScopeRequest:
    plan_account(factory)
    return ScopeRequest(params=DATE_RANGE)


def list_day_notes(factory: Factory) -> ScopeRequest:
    factory.create(DayNote, user_id=factory.rep.id, date=DAY, text="Bring samples")
    return ScopeRequest(params=DATE_RANGE)


def add_stop(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"date": DAY}, json={"accountId": factory.create_account().id})


def update_stop(factory: Factory) -> ScopeRequest:
    path = {"date": DAY, "account_id": plan_account(factory)}
    return ScopeRequest(path=path, json={"note": "Edited"})


def remove_stop(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"date": DAY, "account_id": plan_account(factory)})


def reorder_day(factory: Factory) -> ScopeRequest:
    account_ids = [plan_account(factory, order=1), plan_account(factory, order=0)]
    return ScopeRequest(path={"date": DAY}, json={"accountIds": account_ids})
