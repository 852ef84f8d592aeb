"""Time off lookups that the Time Out list and the tallies share."""

from collections import defaultdict

from sqlalchemy import ColumnElement, select

from evencall.contexts import GroupContext
from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import DateRange
from evencall.models.time_off import ApprovalStatus, TimeOff


def build_overlap_filter(date_range: DateRange) -> ColumnElement[bool]:
    return (TimeOff.end_date >= date_range.start) & (TimeOff.start_date <= date_range.end)


def load_time_off_periods(
    context: GroupContext, date_range: DateRange
) -> defaultdict[str, list[TimeOffPeriod]]:
    """Return, by member id, the pending and approved periods that overlap `date_range`."""
    rows = context.session.execute(
        select(
            TimeOff.member_id, TimeOff.start_date, TimeOff.end_date, TimeOff.type, TimeOff.status
        )
        .where(
            TimeOff.group_id == context.group.id,
            build_overlap_filter(date_range),
            TimeOff.status != ApprovalStatus.DECLINED,
        )
        .order_by(TimeOff.start_date, TimeOff.id)
    )
    periods_by_member = defaultdict(list)
    for member_id, start_date, end_date, time_off_type, status in rows:
        is_pending = status is ApprovalStatus.PENDING
        period = TimeOffPeriod(DateRange(start_date, end_date), time_off_type, is_pending)
        periods_by_member[member_id].append(period)
    return periods_by_member
