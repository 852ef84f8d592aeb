"""Schedule lookups that several features share."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session, aliased

from evencall.core.contexts import GroupContext
from evencall.domain.dates import DateRange
from evencall.domain.slots import Assignments, Slot
from evencall.infrastructure.errors import ForbiddenError
from evencall.models.group import Group
from evencall.models.position import Position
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
    group_id = context.group.id
    return find_complete_months_by_group(context.session, [group_id], months)[group_id]


def find_complete_months_by_group(
    session: Session, group_ids: Sequence[str], months: Iterable[str]
) -> defaultdict[str, set[str]]:
    query = select(MonthSchedule.group_id, MonthSchedule.month).where(
        MonthSchedule.group_id.in_(group_ids),
        MonthSchedule.month.in_(set(months)),
        MonthSchedule.status == MonthStatus.COMPLETE,
    )
    months_by_group = defaultdict(set)
    for group_id, month in session.execute(query):
        months_by_group[group_id].add(month)
    return months_by_group


def require_draft_months(context: GroupContext, months: Iterable[str]) -> None:
    if complete_months := find_complete_months(context, months):
        detail = f"month={min(complete_months)} has status=complete; expected draft"
        raise ForbiddenError("month_locked", detail)


def group_holiday_labels(group: Group, dates: DateRange) -> defaultdict[date, list[str]]:
    labels_by_date = defaultdict(list)
    for holiday in group.list_holiday_occurrences(dates):
        labels_by_date[holiday.date].append(holiday.label)
    return labels_by_date


HORIZON = timedelta(days=730)

OtherPosition = aliased(Position)

HAS_OTHER_POSITION = exists().where(
    OtherPosition.group_id == Assignment.group_id,
    OtherPosition.id != Assignment.position_id,
    OtherPosition.end_date.is_(None) | (OtherPosition.end_date >= Assignment.date),
)

IS_MONTH_COMPLETE = exists().where(
    MonthSchedule.group_id == Assignment.group_id,
    MonthSchedule.month == func.to_char(Assignment.date, "YYYY-MM"),
    MonthSchedule.status == MonthStatus.COMPLETE,
)
