"""Replaces each value of a route's valid request with extreme ones. None may answer 5xx.

Generated requests rarely pass every other validation, so they seldom carry these to the database.
"""

import dataclasses
import re
from collections.abc import Iterator
from typing import Any

import pytest
from pydantic_core import to_jsonable_python

from caskline.users.models import User
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.routes import ROUTES, Route, build_valid_request, find_scope_case, get_route_name

ROUTES_WITH_CASES = [route for route in ROUTES if find_scope_case(route)]
EXTREME_NUMBERS = [-1, 2**31, 10**30, 1e308]
EXTREME_DATES = ["0001-01-01", "1970-01-01", "2200-01-01", "9999-12-31"]
EXTREME_TEXTS = ["a\x00b", "%_\\'\"", "\U0001f943" * 3000]


def generate_variants(value: Any) -> Iterator[Any]:
    """Yield copies of `value` in which one leaf is replaced."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in generate_variants(item))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))
    elif isinstance(value, int | float):
        yield from EXTREME_NUMBERS
    elif isinstance(value, str) and re.match(r"\d{4}-\d\d-\d\d", value):
        yield from (date + value[len(date) :] for date in EXTREME_DATES)
    elif isinstance(value, str):
        yield from EXTREME_TEXTS


@pytest.mark.parametrize("route", ROUTES_WITH_CASES, ids=get_route_name)
def test_extreme_value_causes_no_server_error(route: Route, factory: Factory, caller: User) -> None:
    valid_request = build_valid_request(route, factory)
    assert valid_request is not None, "ROUTES_WITH_CASES has only routes with a case"
    client = create_client(caller)

    for part in ("params", "json", "data"):
        for variant in generate_variants(to_jsonable_python(getattr(valid_request, part))):
            response = route.send(client, dataclasses.replace(valid_request, **{part: variant}))
            assert response.status_code < 500, variant
