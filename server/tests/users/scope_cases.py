from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_users(factory: Factory) -> ScopeRequest:
    factory.create_user()
    return ScopeRequest(is_org_wide=True)
