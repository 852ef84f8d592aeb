"""The complete table metadata, for migrations and maintenance commands."""

import importlib
import pkgutil

from sqlalchemy import MetaData

from evencall import models
from evencall.models.base import Base


def load_metadata() -> MetaData:
    for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata
