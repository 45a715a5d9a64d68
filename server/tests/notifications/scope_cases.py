from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_notifications(factory: Factory) -> ScopeRequest:
    factory.create_notification(factory.rep)
    return ScopeRequest()


def mark_notifications_read(factory: Factory) -> ScopeRequest:
    return ScopeRequest(json={"ids": [factory.create_notification(factory.rep).id]})
