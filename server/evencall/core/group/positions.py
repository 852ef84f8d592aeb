"""Position lookups that several features share."""

from collections.abc import Iterable, Sequence
from datetime import date

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.infrastructure.errors import NotFoundError
from evencall.models.position import Eligibility, Position


def list_positions(context: GroupContext) -> Sequence[Position]:
    """Return every position, retired ones included, in display order."""
    return context.session.scalars(
        select(Position).where(Position.group_id == context.group.id).order_by(Position.sort_order)
    ).all()


def list_active_positions(context: GroupContext) -> list[Position]:
    """Return the positions that are not retired, in display order."""
    return [position for position in list_positions(context) if position.end_date is None]


def get_position(context: GroupContext, position_id: str) -> Position:
    position = context.session.get(Position, position_id)
    if position is None or position.group_id != context.group.id:
        raise NotFoundError("position_not_found", f"group has no position_id={position_id}")
    return position


def get_active_position(context: GroupContext, position_id: str) -> Position:
    position = get_position(context, position_id)
    if position.end_date is not None:
        raise NotFoundError("position_not_found", f"position_id={position_id} is retired")
    return position


def find_date_without_position(active_ranges: Iterable[DateRange], dates: DateRange) -> date | None:
    """Return the first of `dates` that is in none of the positions' `active_ranges`."""
    day = dates.start
    for active_dates in sorted(active_ranges, key=lambda item: item.start):
        if day in active_dates:
            if active_dates.end >= dates.end:
                return None
            day = active_dates.end + ONE_DAY
    return day if day in dates else None


def list_eligibilities(context: GroupContext) -> Sequence[Eligibility]:
    return context.session.scalars(
        select(Eligibility).where(Eligibility.group_id == context.group.id)
    ).all()


def list_current_eligibilities(context: GroupContext) -> list[Eligibility]:
    return [row for row in list_eligibilities(context) if row.accrual_end_date is None]
