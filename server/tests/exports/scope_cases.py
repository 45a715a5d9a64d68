from datetime import date

from tests.support.factory import Factory
from tests.support.sales import create_depletion
from tests.support.scope import ScopeRequest


def export_accounts(factory: Factory) -> ScopeRequest:
    factory.create_account()
    return ScopeRequest(params={"format": "csv"})


def export_visits(factory: Factory) -> ScopeRequest:
    factory.create_visit(factory.create_account())
    return ScopeRequest(params={"format": "csv"})


def export_sales(factory: Factory) -> ScopeRequest:
    create_depletion(factory, factory.create_account(), date=date(2026, 3, 2))
    return ScopeRequest(params={"format": "csv"})
