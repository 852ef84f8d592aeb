"""Assembles the API from its routers and the adapters that an entry point supplies."""

from fastapi import FastAPI

from evencall.bootstrap.routers import ROUTERS
from evencall.bootstrap.write_routes import wrap_write_routes
from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.child_processes import preload_modules
from evencall.infrastructure.error_handlers import ErrorResponse, register_error_handlers
from evencall.infrastructure.middleware import (
    PRIVACY_HEADERS,
    BodyLimitMiddleware,
    DefaultHeadersMiddleware,
)
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.settings import Settings


def declare_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Evencall",
        version="0.1.0",
        openapi_url=None,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # Spans and log records would export paths that contain tokens.
        telemetry={"tracing": False, "logs": False, "metrics": False, "auto_configure": False},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(wrap_write_routes(router))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultHeadersMiddleware, headers=PRIVACY_HEADERS)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    # A child unpickles `settings`, which imports the module of its class.
    preload_modules([__name__, type(settings).__module__])
    app = declare_api()
    app.state.runtime = Runtime(settings, adapters)
    return app
