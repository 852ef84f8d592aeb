"""Collects the modules of `tests.support.routes`."""

import importlib
import pkgutil

from tests.support import routes
from tests.support.route import GroupRoute, UserRoute

FEATURE_MODULES = sorted(
    (
        importlib.import_module(module.name)
        for module in pkgutil.iter_modules(routes.__path__, f"{routes.__name__}.")
    ),
    key=lambda module: module.ORDER,
)
_ROUTES = [route for module in FEATURE_MODULES for route in module.ROUTES]

GROUP_ROUTES = [route for route in _ROUTES if isinstance(route, GroupRoute)]
USER_ROUTES = [route for route in _ROUTES if isinstance(route, UserRoute)]
DEPARTURE_ROUTES = [
    route for module in FEATURE_MODULES for route in getattr(module, "DEPARTURE_ROUTES", [])
]
