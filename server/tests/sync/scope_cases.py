from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def list_changes(factory: Factory) -> ScopeRequest:
    account = factory.create_account()
    factory.create_contact(account)
    factory.create_note(account, visit_id=factory.create_visit(account).id)
    factory.create_notification(factory.rep)
    factory.create_product()
    return ScopeRequest()
