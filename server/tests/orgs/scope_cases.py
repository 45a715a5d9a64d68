from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_markets(factory: Factory) -> ScopeRequest:
    factory.update(factory.market, name="Greater Des Moines")
    return ScopeRequest()


def update_market(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"market_id": factory.market.id}, json={"active": False})
