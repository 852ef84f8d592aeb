"""A column type for immutable domain values."""

from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB


class JsonValueColumn(TypeDecorator[Any]):
    """Stores a frozen dataclass as JSON under its field names, so a rename needs a migration."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        # An outer join without a match yields None.
        return None if value is None else self._adapter.validate_python(value)
