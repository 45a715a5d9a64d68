from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def get_account_sales(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"account_id": factory.create_account().id})
