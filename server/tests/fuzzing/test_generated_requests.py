"""Schemathesis sends each route valid and invalid requests. None may answer 5xx.

The suite runs a few seeded examples. For a longer, random run, set FUZZ_EXAMPLE_COUNT.
"""

import os
from collections.abc import Iterator
from typing import Any

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from pydantic_core import to_jsonable_python
from schemathesis import Case, GenerationMode
from schemathesis.checks import not_a_server_error

from caskline.main import app
from caskline.users.models import User
from tests.support.clients import build_bearer_header, sign_in
from tests.support.factory import Factory
from tests.support.network import run_api_process
from tests.support.routes import ROUTES, Route, build_valid_request, get_route_name
from tests.support.scope import ScopeRequest

SCHEMA = schemathesis.openapi.from_dict(app.openapi())
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4)),
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    database=None,
    deadline=None,
    # Examples change the database, so a failure cannot be replayed to shrink it.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="module")
def api_url(database: None) -> Iterator[str]:
    with run_api_process() as address:
        yield f"http://{address}"


def select_ids(values: Any) -> dict[str, Any]:
    fields = to_jsonable_python(values) if isinstance(values, dict) else {}
    return {name: value for name, value in fields.items() if name.endswith(("Id", "Ids"))}


def use_existing_ids(case: Case[Any], valid_request: ScopeRequest) -> None:
    """With random ids, most requests would end at 404 before they reach the route's logic."""
    case.path_parameters |= to_jsonable_python(valid_request.path)
    case.query |= select_ids(valid_request.params)
    if isinstance(case.body, dict):
        case.body |= select_ids(valid_request.json or valid_request.data)


@pytest.mark.parametrize("route", ROUTES, ids=get_route_name)
def test_generated_request_causes_no_server_error(
    route: Route, api_url: str, factory: Factory, caller: User
) -> None:
    operation = SCHEMA[route.path][route.method]
    valid_request = build_valid_request(route, factory) or ScopeRequest()
    http_session = requests.Session()
    http_session.trust_env = False

    @FUZZ_SETTINGS
    @given(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def check_case(case: Case[Any]) -> None:
        use_existing_ids(case, valid_request)
        headers = build_bearer_header(sign_in(caller).access_token)
        case.call_and_validate(api_url, http_session, headers, checks=[not_a_server_error])

    with http_session:
        check_case()
