"""The API process: `uvicorn caskline.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from caskline.auth.uploads import UploadAuthenticationMiddleware
from caskline.core.error_handlers import ErrorResponse, install_error_handlers
from caskline.core.logs import configure_logging
from caskline.core.middleware import RequestContextMiddleware, install_cors
from caskline.core.settings import get_settings
from caskline.domains import import_domain_modules, import_models

# An upload route raises the limit with its own `APIRouter(max_body_size=...)`.
MAX_JSON_BODY_BYTES = 1024 * 1024
# At the default of 700, one page of records sets off dozens of collections.
GC_ALLOCATION_THRESHOLD = 10_000


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def prepare_process(_app: FastAPI) -> AsyncIterator[None]:
    if get_settings().log_format == "json":
        configure_logging()
    # A full collection pauses every request. This exempts the modules and schemas from it.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield


def create_app() -> FastAPI:
    import_models()
    api = FastAPI(
        title="Caskline API",
        version=version("caskline"),
        lifespan=prepare_process,
        generate_unique_id_function=build_operation_id,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was rejected"}},
        docs=None,
    )
    # FastAPI's own max_body_size would wrap the error middleware and answer in plain text.
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    api.add_middleware(UploadAuthenticationMiddleware)
    install_error_handlers(api)
    install_cors(api)
    api.add_middleware(RequestContextMiddleware)
    for module in import_domain_modules("router"):
        api.include_router(module.router)
    return api


app = create_app()
