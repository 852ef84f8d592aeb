"""Position lookups that several features share."""

from collections.abc import Sequence

from sqlalchemy import select

from evencall.contexts import GroupContext
from evencall.errors import NotFoundError
from evencall.models.position import Eligibility, Position


def list_positions(context: GroupContext) -> Sequence[Position]:
    """Return every position, retired ones included, in display order."""
    return context.session.scalars(
        select(Position).where(Position.group_id == context.group.id).order_by(Position.sort_order)
    ).all()


def get_position(context: GroupContext, position_id: str) -> Position:
    position = context.session.get(Position, position_id)
    if position is None or position.group_id != context.group.id:
        raise NotFoundError("position_not_found", f"group has no position_id={position_id}")
    return position


def list_eligibilities(context: GroupContext) -> Sequence[Eligibility]:
    return context.session.scalars(
        select(Eligibility).where(Eligibility.group_id == context.group.id)
    ).all()
