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


def update_supplier(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"supplier_id": factory.supplier.id}, json={"active": False})


def update_distributor(factory: Factory) -> ScopeRequest:
    distributor = factory.create_distributor()
    return ScopeRequest(path={"distributor_id": distributor.id}, json={"active": False})


def create_product(factory: Factory) -> ScopeRequest:
    product = {"brand": "Solano", "name": "Solano Blanco", "category": "spirits", "sizeMl": 750}
    return ScopeRequest(json=product | {"supplierId": factory.supplier.id})


def update_product(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"product_id": factory.create_product().id}, json={"active": False})


def assign_brand(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"productIds": [factory.create_product().id], "brand": "Solano"})
