from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_accounts(factory: Factory) -> ScopeRequest:
    factory.create_contact(factory.create_account(), name="Marta Ortiz")
    return ScopeRequest(params={"search": "marta", "marketId": factory.market.id})


def get_account(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"account_id": factory.create_account().id})


def create_account(factory: Factory) -> ScopeRequest:
    fields = {"name": "Riverside", "channel": "on_premise", "tier": "A", "address": "1 Main St"}
    return ScopeRequest(json=fields | {"marketId": factory.market.id, "lat": 41.5, "lng": -93.6})


def update_account(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"account_id": factory.create_account().id}, json={"tier": "A"})


def list_contacts(factory: Factory) -> ScopeRequest:
    factory.create_contact(factory.create_account())
    return ScopeRequest()


def create_contact(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"accountId": factory.create_account().id, "name": "Jon"})


def update_contact(factory: Factory) -> ScopeRequest:
    contact = factory.create_contact(factory.create_account())
    return ScopeRequest(path={"contact_id": contact.id}, json={"name": "Jon"})


def delete_contact(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"contact_id": factory.create_contact(factory.create_account()).id})
