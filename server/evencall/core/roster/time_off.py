"""Time off lookups that several features share."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import Session, defer

from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import DateRange
from evencall.models.time_off import ApprovalStatus, TimeOff

DateValue = date | ColumnElement[date]


def build_overlap_filter(start: DateValue, end: DateValue) -> ColumnElement[bool]:
    # Without an upper bound on end_date, PostgreSQL expects a third of the group's history to
    # match, rejects the prepared plan, and plans the whole statement on every execution.
    is_unfinished = TimeOff.end_date.between(start, date.max) | TimeOff.end_date.is_(None)
    return is_unfinished & (TimeOff.start_date <= end)


PERIODS_QUERY = (
    select(TimeOff)
    .options(defer(TimeOff.note))
    .where(
        TimeOff.group_id.in_(bindparam("group_ids")),
        build_overlap_filter(bindparam("start"), bindparam("end")),
        TimeOff.status != ApprovalStatus.DECLINED,
    )
    .order_by(TimeOff.start_date, TimeOff.id)
)


def load_time_off_periods(
    session: Session, group_ids: Collection[str], dates: DateRange
) -> defaultdict[str, list[TimeOffPeriod]]:
    """Return, by member id, the entries that overlap `dates` and are not declined."""
    parameters = {"group_ids": list(group_ids), "start": dates.start, "end": dates.end}
    periods_by_member = defaultdict(list)
    for entry in session.scalars(PERIODS_QUERY, parameters):
        periods_by_member[entry.member_id].append(entry.period)
    return periods_by_member
