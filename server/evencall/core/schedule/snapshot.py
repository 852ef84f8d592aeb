"""Loads everything that the scheduling rules read."""

from collections.abc import Mapping, Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext
from evencall.core.roster.availability import load_availabilities
from evencall.core.roster.external_duties import (
    MAX_DATE_OFFSET_DAYS,
    list_external_duties,
    load_related_groups,
)
from evencall.core.schedule.reader import load_calls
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
    group_ids, related = [group.id for group in groups], load_related_groups(session, groups)
    limits: dict[str, list[Limit]] = {group.id: [] for group in groups}
    if includes_limits:
        for row in session.scalars(LIMITS_QUERY, {"group_ids": group_ids}):
            limits[row.group_id].append(row.limit)
    loaded_dates = _compute_loaded_dates(dates, groups, related.calendars, limits)
    other_ids = [item.member_id for items in related.memberships.values() for item in items]
    call_dates = loaded_dates.add_margin(MAX_DATE_OFFSET_DAYS)
    schedules = load_calls(session, related.calendars, call_dates, other_ids or None, group_ids)
    availabilities = load_availabilities(session, groups, loaded_dates)
    for group in groups:
        for member_id, availability in availabilities[group.id].items():
            if memberships := related.memberships.get(member_id):
                duties = list_external_duties(group.calendar, memberships, schedules)
                availability.external_duties = duties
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
