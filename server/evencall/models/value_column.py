"""A column type for immutable domain values."""

from functools import lru_cache
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, cast, type_coerce
from sqlalchemy.dialects.postgresql import JSONB

CACHED_VALUE_COUNT = 1024


class JsonValueColumn(TypeDecorator[Any]):
    """Stores a frozen dataclass as JSON under its field names, so a rename needs a migration."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)
        # Every request reads the same few settings, and an immutable value can be shared.
        self._parse_json = lru_cache(CACHED_VALUE_COUNT)(self._adapter.validate_json)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return self._adapter.dump_python(value, mode="json")

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Select the JSON as text, which the driver does not parse."""
        return type_coerce(cast(column, Text), self)

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        # An outer join without a match yields None.
        return None if value is None else self._parse_json(value)
