"""Time off lookups that several features share."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import Session

from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import DateRange
from evencall.models.time_off import ApprovalStatus, TimeOff, build_time_off_period

DateValue = date | ColumnElement[date]


def build_overlap_filter(start: DateValue, end: DateValue) -> ColumnElement[bool]:
    # Without an upper bound on end_date, PostgreSQL expects a third of the group's history to
    # match, rejects the prepared plan, and plans the whole statement on every execution.
    is_unfinished = TimeOff.end_date.between(start, date.max) | TimeOff.end_date.is_(None)
    return is_unfinished & (TimeOff.start_date <= end)


PERIODS_QUERY = (
    select(
        TimeOff.id,
        TimeOff.member_id,
        TimeOff.start_date,
        # PostgreSQL's least() ignores null.
        func.least(TimeOff.end_date, TimeOff.cutoff_date).label("end_date"),
        TimeOff.type,
        TimeOff.status,
        TimeOff.position_ids,
        TimeOff.days,
        TimeOff.weeks_of_month,
    )
    .where(
        TimeOff.group_id.in_(bindparam("group_ids")),
        build_overlap_filter(bindparam("start"), bindparam("end")),
        TimeOff.cutoff_date.is_(None)
        | (TimeOff.cutoff_date >= func.greatest(TimeOff.start_date, bindparam("start"))),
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
    session.flush()
    for row in session.connection().execute(PERIODS_QUERY, parameters).all():
        periods_by_member[row.member_id].append(build_time_off_period(row))
    return periods_by_member
