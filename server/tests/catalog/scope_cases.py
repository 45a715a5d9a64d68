from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_suppliers(factory: Factory) -> ScopeRequest:
    factory.create_supplier()
    return ScopeRequest(is_org_wide=True)


def list_distributors(factory: Factory) -> ScopeRequest:
    factory.create_distributor()
    return ScopeRequest(is_org_wide=True)


def list_products(factory: Factory) -> ScopeRequest:
    factory.create_product()
    return ScopeRequest(is_org_wide=True)
