"""Time off lookups that several features share."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from sqlalchemy import ColumnElement, Select, select

from evencall.core.contexts import GroupContext
from evencall.domain.availability import TimeOffPeriod, TimeOffType
from evencall.domain.dates import DateRange
from evencall.models.time_off import ApprovalStatus, TimeOff

DateValue = date | ColumnElement[date]
TimeOffRow = tuple[str, date, date, TimeOffType, ApprovalStatus]


def build_overlap_filter(start: DateValue, end: DateValue) -> ColumnElement[bool]:
    # Without an upper bound on end_date, PostgreSQL expects a third of the group's history to
    # match, rejects the prepared plan, and plans the whole statement on every execution.
    return TimeOff.end_date.between(start, date.max) & (TimeOff.start_date <= end)


def load_time_off_periods(
    context: GroupContext, date_range: DateRange
) -> defaultdict[str, list[TimeOffPeriod]]:
    """Return, by member id, the pending and approved periods that overlap `date_range`."""
    query = select_time_off_periods(context.group.id, date_range.start, date_range.end)
    return group_time_off_periods(context.session.execute(query))


def select_time_off_periods(
    group_id: str | ColumnElement[str], start: DateValue, end: DateValue
) -> Select[*TimeOffRow]:
    return (
        select(
            TimeOff.member_id, TimeOff.start_date, TimeOff.end_date, TimeOff.type, TimeOff.status
        )
        .where(
            TimeOff.group_id == group_id,
            build_overlap_filter(start, end),
            TimeOff.status != ApprovalStatus.DECLINED,
        )
        .order_by(TimeOff.start_date, TimeOff.id)
    )


def group_time_off_periods(rows: Iterable[TimeOffRow]) -> defaultdict[str, list[TimeOffPeriod]]:
    periods_by_member = defaultdict(list)
    for member_id, start_date, end_date, time_off_type, status in rows:
        is_pending = status is ApprovalStatus.PENDING
        period = TimeOffPeriod(DateRange(start_date, end_date), time_off_type, is_pending)
        periods_by_member[member_id].append(period)
    return periods_by_member
