"""API entry point: uvicorn --factory roostdesk.main:create_app"""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from roostdesk.core.cache_control import NoStoreMiddleware
from roostdesk.core.error_handlers import register_error_handlers
from roostdesk.core.logging import configure_logging
from roostdesk.core.schemas import ErrorResponse
from roostdesk.core.settings import Settings, load_settings
from roostdesk.resources import Resources
from roostdesk.routers import ROUTERS

# An upload route overrides this limit with its own max_body_size.
MAX_JSON_BODY_BYTES = 1024 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application with `settings`, or with those of the environment."""
    configure_logging()
    app = build_api()
    app.state.resources = Resources(settings or load_settings(Settings))
    # Start-up objects live until exit. Scanning them would pause a request in each full collection.
    gc.freeze()
    return app


def build_api() -> FastAPI:
    """Build the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Roostdesk API",
        version=version("roostdesk"),
        lifespan=close_resources_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server failed"},
        },
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(NoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_JSON_BODY_BYTES)
    return app


@asynccontextmanager
async def close_resources_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.resources.close()
