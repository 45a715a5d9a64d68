from caskline.saved_filters.models import SavedFilter, SavedFilterKind
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest


def add_filter(factory: Factory) -> SavedFilter:
    return factory.create(
        SavedFilter, user_id=factory.rep.id, kind=SavedFilterKind.ACCOUNTS, name="Due", criteria={}
    )


def list_saved_filters(factory: Factory) -> ScopeRequest:
    add_filter(factory)
    return ScopeRequest()


def delete_saved_filter(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"filter_id": add_filter(factory).id})
