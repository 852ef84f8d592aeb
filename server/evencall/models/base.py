"""The declarative base and shared column definitions.

Models declare no relationships, so every query is explicit. The ORM therefore does not order
inserts: flush a parent row before adding the rows that refer to it.
"""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import uuid4

import psycopg
from psycopg.types.string import TextLoader
from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    MetaData,
    Text,
    Uuid,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

ID_TYPE = Uuid(as_uuid=False)
# Ids are strings, so psycopg need not parse each into a UUID that SQLAlchemy would format again.
psycopg.adapters.register_loader("uuid", TextLoader)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [item.value for item in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


class Entity(Base):
    """A row whose random id is known from construction, before the INSERT."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, sort_order=-1)

    def __init__(self, **values: object) -> None:
        super().__init__(id=str(uuid4()), **values)


def define_serial_id() -> MappedColumn[int]:
    """Return a primary key that increases with each row, for tables that are paged."""
    return mapped_column(BigInteger, Identity(), primary_key=True)


def define_reference(table_name: str, *, primary_key: bool = False) -> MappedColumn[Any]:
    """Return an id column whose row is deleted with the row of `table_name` that it refers to."""
    foreign_key = ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return mapped_column(ID_TYPE, foreign_key, primary_key=primary_key, index=not primary_key)


def require_same_group(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key from `column_name` to a row of `table_name` with the same group_id."""
    return ForeignKeyConstraint(
        [column_name, "group_id"],
        [f"{table_name}.id", f"{table_name}.group_id"],
        ondelete="CASCADE",
    )
