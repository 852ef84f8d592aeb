"""Loads everything that the scheduling rules read."""

from collections.abc import Mapping, Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext
from evencall.core.roster.availability import load_availabilities
from evencall.core.schedule.reader import load_calls, load_slot_calendars
from evencall.domain.dates import DateRange
from evencall.domain.limits import Limit
from evencall.domain.rules import RULE_MARGIN_DAYS
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.models.group import Group
from evencall.models.limit import CallLimit

LIMITS_QUERY = (
    select(CallLimit)
    .where(CallLimit.group_id.in_(bindparam("group_ids")))
    .order_by(CallLimit.created_at, CallLimit.id)
)


def load_snapshot(
    context: GroupContext, dates: DateRange, *, includes_limits: bool = True
) -> ScheduleSnapshot:
    group = context.group
    return load_snapshots(context.session, [group], dates, includes_limits=includes_limits)[
        group.id
    ]


def load_snapshots(
    session: Session, groups: Sequence[Group], dates: DateRange, *, includes_limits: bool = True
) -> dict[str, ScheduleSnapshot]:
    """Return, by group id, snapshots that can check any call on `dates`.

    A limit can need the calls of a whole year; `includes_limits=False` leaves limits unchecked.
    """
    calendars = load_slot_calendars(session, groups)
    limits: dict[str, list[Limit]] = {group.id: [] for group in groups}
    if includes_limits:
        for row in session.scalars(LIMITS_QUERY, {"group_ids": list(calendars)}):
            limits[row.group_id].append(row.limit)
    loaded_dates = _compute_loaded_dates(dates, groups, calendars, limits)
    schedules = load_calls(session, calendars, loaded_dates)
    availabilities = load_availabilities(session, groups, loaded_dates)
    return {
        group.id: ScheduleSnapshot(
            group.call_rules, schedules[group.id], availabilities[group.id], limits[group.id]
        )
        for group in groups
    }


def _compute_loaded_dates(
    dates: DateRange,
    groups: Sequence[Group],
    calendars: Mapping[str, SlotCalendar],
    limits: Mapping[str, Sequence[Limit]],
) -> DateRange:
    ranges = [dates.add_margin(RULE_MARGIN_DAYS)]
    for group in groups:
        ranges.append(dates.add_margin(calendars[group.id].max_block_day_count))
        for limit in limits[group.id]:
            for day in (dates.start, dates.end):
                ranges += limit.list_windows(day, group.tally_start_month)
    return DateRange(min(item.start for item in ranges), max(item.end for item in ranges))
