"""Rate limits every write route that has an `access` parameter, and runs its WriteRequest."""

import inspect
from collections.abc import Callable
from copy import copy
from functools import partial, wraps

from fastapi import APIRouter
from fastapi.routing import APIRoute
from starlette.routing import BaseRoute

from evencall.core.access import Caller, GroupCaller
from evencall.core.idempotency import IDEMPOTENCY_HEADER
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

IDEMPOTENCY_PARAMETER = {
    "name": IDEMPOTENCY_HEADER,
    "in": "header",
    "description": "A random value. For 24 hours, a retry with it returns the first success.",
    "schema": {"type": "string"},
}


def wrap_write_routes(router: APIRouter) -> APIRouter:
    wrapped_router = APIRouter(lifespan=router.lifespan_context)
    wrapped_router.routes.extend(map(_wrap_route, router.routes))
    return wrapped_router


def _wrap_route(route: BaseRoute) -> BaseRoute:
    if (
        not isinstance(route, APIRoute)
        or route.methods == {"GET"}
        or "access" not in inspect.signature(route.endpoint).parameters
    ):
        return route
    wrapped_route = copy(route)
    wrapped_route.endpoint = _wrap_endpoint(route.endpoint)
    wrapped_route.openapi_extra = {"parameters": [IDEMPOTENCY_PARAMETER]}
    return wrapped_route


def _wrap_endpoint(endpoint: Callable[..., object]) -> Callable[..., object]:
    @wraps(endpoint)
    def run_endpoint(access: Caller | GroupCaller, **arguments: object) -> object:
        caller = access.caller if isinstance(access, GroupCaller) else access
        enforce_rate_limit(
            caller.runtime, RateLimit.WRITES_PER_LOGIN_SESSION, caller.login_session_id
        )
        return caller.write_request.run_route(partial(endpoint, access=access, **arguments))

    return run_endpoint
