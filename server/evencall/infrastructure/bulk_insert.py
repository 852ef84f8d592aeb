"""Inserts any number of rows in one statement, with one array parameter for each column."""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, func, inspect, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import DeclarativeBase


def build_bulk_insert(
    model: type[DeclarativeBase], rows: Sequence[Mapping[str, object]], **shared_values: object
) -> Insert:
    """`rows` is not empty, and its items have the same keys. Every row gets `shared_values`."""
    columns, names = inspect(model).columns, list(rows[0])
    arrays = (
        literal([row[name] for row in rows], ARRAY(columns[name].type, dimensions=1))
        for name in names
    )
    source = func.unnest(*arrays).table_valued(*names).render_derived()
    constants = (literal(value, columns[name].type) for name, value in shared_values.items())
    return insert(model).from_select([*names, *shared_values], select(source, *constants))
