"""Schedule lookups that several features share."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, select

from evencall.contexts import GroupContext
from evencall.domain.dates import DateRange
from evencall.domain.slots import Assignments, Slot
from evencall.errors import ForbiddenError
from evencall.models.schedule import Assignment, MonthSchedule, MonthStatus


def load_assignments_where(context: GroupContext, condition: ColumnElement[bool]) -> Assignments:
    rows = context.session.execute(
        select(Assignment.position_id, Assignment.date, Assignment.member_id)
        .where(Assignment.group_id == context.group.id, condition)
        .order_by(Assignment.date, Assignment.position_id)
    )
    return {Slot(position_id, day): member_id for position_id, day, member_id in rows if member_id}


def load_assignments(context: GroupContext, date_range: DateRange) -> Assignments:
    condition = Assignment.date.between(date_range.start, date_range.end)
    return load_assignments_where(context, condition)


def find_complete_months(context: GroupContext, months: Iterable[str]) -> set[str]:
    query = select(MonthSchedule.month).where(
        MonthSchedule.group_id == context.group.id,
        MonthSchedule.month.in_(set(months)),
        MonthSchedule.status == MonthStatus.COMPLETE,
    )
    return set(context.session.scalars(query))


def require_draft_months(context: GroupContext, months: Iterable[str]) -> None:
    if complete_months := find_complete_months(context, months):
        detail = f"month={min(complete_months)} has status=complete; expected draft"
        raise ForbiddenError("month_locked", detail)
