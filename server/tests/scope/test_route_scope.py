"""Calls every route of the OpenAPI document as a user of another org and of another market.

To cover a route, add a function with the route function's name to `tests/<domain>/scope_cases.py`.
It takes a Factory, creates the records that the route needs in `factory.market`, and returns a
ScopeRequest. See `tests/notes/scope_cases.py`.
"""

import re
from collections.abc import Collection
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient

from caskline.core.scope import Role
from caskline.users.models import User
from tests.scope.database_dump import Row, dump_rows, find_dependent_rows
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.routes import ROUTES, Route, build_valid_request, get_route_name
from tests.support.scope import ScopeRequest

# These need no access token.
PUBLIC_ROUTES = {
    "accept_invitation",
    "confirm_password_reset",
    "create_report_token",
    "get_config",
    "get_health",
    "login",
    "logout",
    "refresh_tokens",
    "request_password_reset",
}
# These look up no record by id, and act only on the caller's own data.
CALLER_ROUTES = {
    "change_password",
    "create_distributor",
    "create_import",
    "create_market",
    "create_saved_filter",
    "create_supplier",
    "get_dashboard_embed",
    "get_me",
    "list_time_zones",
    "save_day_note",
    "search_cities",
    "send_heartbeat",
    "transcribe_recording",
    "update_me",
    "update_org",
}
PROTECTED_ROUTES = [route for route in ROUTES if route.name not in PUBLIC_ROUTES]
SCOPED_ROUTES = [route for route in PROTECTED_ROUTES if route.name not in CALLER_ROUTES]


def build_request(route: Route, factory: Factory) -> ScopeRequest:
    return build_valid_request(route, factory) or pytest.fail(
        f"Add `def {route.name}(factory) -> ScopeRequest` to tests/<domain>/scope_cases.py"
    )


def create_admin(factory: Factory) -> User:
    return factory.create_user(role=Role.EXECUTIVE, is_admin=True, market_ids=[])


def assert_isolated(
    route: Route,
    request: ScopeRequest,
    factory: Factory,
    outsider: User,
    root_ids: Collection[UUID],
    shared_tables: Collection[str] = (),
) -> None:
    """Assert that `outsider` neither reads, changes nor links to what depends on `root_ids`."""

    def find_protected_rows() -> set[Row]:
        rows = {row for row in dump_rows(factory.session) if row.table_name not in shared_tables}
        return find_dependent_rows(rows, root_ids)

    outsider_client = create_client(outsider)
    protected_rows = find_protected_rows()
    response = route.send(outsider_client, request)
    assert find_protected_rows() == protected_rows

    # The same request must work for an insider; otherwise the refusal would prove nothing.
    insider_response = route.send_as(factory.rep, request)
    if insider_response.status_code == 403:
        insider_response = route.send_as(create_admin(factory), request)
    assert insider_response.is_success, insider_response.text

    if not response.is_success:
        assert response.status_code in (403, 404), response.text
        return
    assert not response.content or response.content != insider_response.content
    secrets = {value for row in protected_rows for value in row.get_identifiers("id", "name")}
    if shared_tables:
        secrets -= {str(root_id) for root_id in root_ids}
    leaked = {value for value in secrets if value in response.text and value not in repr(request)}
    assert leaked == set()


@pytest.mark.parametrize("route", SCOPED_ROUTES, ids=get_route_name)
def test_route_is_isolated_from_another_org(
    route: Route, factory: Factory, other_org_factory: Factory
) -> None:
    request = build_request(route, factory)

    assert_isolated(route, request, factory, create_admin(other_org_factory), [factory.org.id])


@pytest.mark.parametrize("route", SCOPED_ROUTES, ids=get_route_name)
def test_route_is_isolated_from_another_market(route: Route, factory: Factory) -> None:
    request = build_request(route, factory)
    outsider = factory.create_user(market_ids=[factory.create_market().id])

    if request.is_org_wide:
        assert route.send_as(outsider, request).is_success
    else:
        # Users, with the ids of their markets, are visible to the whole org.
        root_ids = [factory.market.id, factory.rep.id]
        assert_isolated(route, request, factory, outsider, root_ids, shared_tables=["users"])


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=get_route_name)
def test_route_requires_a_token(route: Route, anonymous_client: TestClient) -> None:
    path = re.sub(r"{\w+}", str(uuid4()), route.path)

    assert anonymous_client.request(route.method, path).status_code == 401
