"""Every route of the OpenAPI document, and the valid requests of the `scope_cases.py` modules."""

import importlib
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from httpx2 import Client, Response
from pydantic.alias_generators import to_snake
from pydantic_core import to_jsonable_python

from caskline.main import app
from caskline.users.models import User
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest

ScopeCase = Callable[[Factory], ScopeRequest]


@dataclass(frozen=True)
class Route:
    name: str
    method: str
    path: str

    def send(self, client: Client, request: ScopeRequest) -> Response:
        return client.request(
            self.method,
            self.path.format(**request.path),
            params=to_jsonable_python(request.params),
            json=to_jsonable_python(request.json),
            data=to_jsonable_python(request.data),
            files=request.files,
        )

    def send_as(self, user: User, request: ScopeRequest) -> Response:
        return self.send(create_client(user), request)


ROUTES = [
    Route(to_snake(operation["operationId"]), method.upper(), path)
    for path, operations in app.openapi()["paths"].items()
    for method, operation in operations.items()
]
CASE_MODULES = [
    importlib.import_module(f"tests.{path.parent.name}.scope_cases")
    for path in sorted(Path(__file__).parents[1].glob("*/scope_cases.py"))
]


def get_route_name(route: Route) -> str:
    return route.name


def find_scope_case(route: Route) -> ScopeCase | None:
    for module in CASE_MODULES:
        build_case: ScopeCase | None = getattr(module, route.name, None)
        if build_case is not None and build_case.__module__ == module.__name__:
            return build_case
    return None


def build_valid_request(route: Route, factory: Factory) -> ScopeRequest | None:
    build_case = find_scope_case(route)
    return build_case(factory) if build_case else None
