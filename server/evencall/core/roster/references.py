"""Moves every reference to a member. Columns are found in the metadata, so none is listed here."""

from collections.abc import Iterator

from sqlalchemy import (
    ARRAY,
    Column,
    ColumnElement,
    PrimaryKeyConstraint,
    Table,
    Text,
    UniqueConstraint,
    cast,
    delete,
    exists,
    func,
    literal,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB

from evencall.core.contexts import GroupContext
from evencall.models.base import ID_TYPE
from evencall.models.metadata import load_metadata


def list_reference_columns() -> list[Column[object]]:
    """Return the columns named `*member_id` or `*member_ids`, and the JSON columns."""
    return [
        column
        for table in load_metadata().sorted_tables
        for column in table.columns
        if column.name.endswith(("member_id", "member_ids")) or _is_json(column)
    ]


def move_references(context: GroupContext, source_id: str, target_id: str) -> None:
    """Where a unique constraint allows only one of the two members' rows, the target's stays."""
    session = context.session
    session.flush()
    for column in list_reference_columns():
        text = cast(column, Text)
        is_reference = text.contains(source_id) & _build_group_filter(
            column.table, context.group.id
        )
        for is_duplicate in _list_duplicate_filters(column, target_id):
            session.execute(delete(column.table).where(is_reference, is_duplicate))
        if isinstance(column.type, ARRAY):
            other_ids = func.array_remove(column, literal(source_id, ID_TYPE))
            has_both = is_reference & text.contains(target_id)
            session.execute(update(column.table).where(has_both).values({column: other_ids}))
        # One expression serves an id, an array of ids and a JSON document.
        new_value = cast(func.replace(text, source_id, target_id), column.type)
        session.execute(update(column.table).where(is_reference).values({column: new_value}))
    session.expire_all()


def _is_json(column: Column[object]) -> bool:
    return isinstance(getattr(column.type, "impl", column.type), JSONB)


def _build_group_filter(table: Table, group_id: str) -> ColumnElement[bool]:
    if table.name == "groups":
        return table.c.id == group_id
    if "group_id" in table.c:
        return table.c.group_id == group_id
    parent_keys = [key for key in table.foreign_keys if "group_id" in key.column.table.c]
    if not parent_keys:
        return literal(False)
    key = parent_keys[0]
    return exists().where(key.column == key.parent, key.column.table.c.group_id == group_id)


def _list_duplicate_filters(
    column: Column[object], target_id: str
) -> Iterator[ColumnElement[bool]]:
    """Yield a filter for each unique constraint on `column`: the target has the row's key too."""
    other = column.table.alias()
    for constraint in column.table.constraints:
        if not isinstance(constraint, PrimaryKeyConstraint | UniqueConstraint):
            continue
        key_columns = [item for item in constraint.columns if item is not column]
        if len(key_columns) < len(constraint.columns):
            yield exists().where(
                other.c[column.name] == literal(target_id, ID_TYPE),
                *(other.c[item.name].is_not_distinct_from(item) for item in key_columns),
            )
