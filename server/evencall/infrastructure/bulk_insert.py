"""Inserts any number of rows in one statement, with one array parameter for each column."""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, bindparam, func, inspect, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import DeclarativeBase


def build_bulk_insert(
    model: type[DeclarativeBase], row_names: Sequence[str], shared_names: Sequence[str]
) -> Insert:
    """The columns of `row_names` have a value for each row, those of `shared_names` one for all."""
    columns = inspect(model).columns
    arrays = (
        bindparam(f"row_{name}", type_=ARRAY(columns[name].type, dimensions=1))
        for name in row_names
    )
    source = func.unnest(*arrays).table_valued(*row_names).render_derived()
    constants = (bindparam(f"shared_{name}", type_=columns[name].type) for name in shared_names)
    return insert(model).from_select([*row_names, *shared_names], select(source, *constants))


def build_bulk_parameters(
    rows: Sequence[Mapping[str, object]], **shared_values: object
) -> dict[str, object]:
    """Return the parameters of a bulk insert. `rows` is not empty."""
    arrays = {f"row_{name}": [row[name] for row in rows] for name in rows[0]}
    return {**arrays, **{f"shared_{name}": value for name, value in shared_values.items()}}
