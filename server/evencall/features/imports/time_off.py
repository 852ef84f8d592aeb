"""Turns a file's days of time off into entries."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.roster.time_off_changes import announce_time_off_changes
from evencall.core.roster.time_off_limit import enforce_time_off_limit
from evencall.domain.availability import ABSENCE_TYPES, TimeOffType
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.models.schedule_import import ImportedTimeOff
from evencall.models.time_off import ApprovalStatus, TimeOff


class TimeOffDay(NamedTuple):
    member_id: str
    type: TimeOffType
    date: date


class PlannedTimeOff(NamedTuple):
    member_id: str
    type: TimeOffType
    start_date: date
    end_date: date


def plan_time_off(context: GroupContext, days: Collection[TimeOffDay]) -> list[PlannedTimeOff]:
    """Join consecutive days, without those that the member already has. Sort by date."""
    if not days:
        return []
    dates = DateRange(min(day.date for day in days), max(day.date for day in days))
    entries: list[PlannedTimeOff] = []
    for member_id, time_off_type, day in sorted(set(days) - _load_stored_days(context, dates)):
        last = entries[-1] if entries else None
        if last and (last.member_id, last.type, last.end_date + ONE_DAY) == (
            member_id,
            time_off_type,
            day,
        ):
            entries[-1] = last._replace(end_date=day)
        else:
            entries.append(PlannedTimeOff(member_id, time_off_type, day, day))
    return sorted(entries, key=lambda entry: entry.start_date)


def create_time_off(
    context: GroupContext, entries: Sequence[PlannedTimeOff], change_set_id: int
) -> None:
    enforce_time_off_limit(context, Counter(entry.member_id for entry in entries))
    rows = [
        TimeOff(
            group_id=context.group.id,
            **entry._asdict(),
            note="",
            status=ApprovalStatus.APPROVED,
            created_at=context.now,
        )
        for entry in entries
    ]
    context.session.add_all(rows)
    context.session.flush()
    context.session.add_all(
        ImportedTimeOff(
            time_off_id=row.id,
            group_id=context.group.id,
            change_set_id=change_set_id,
            start_date=row.start_date,
            end_date=row.end_date,
        )
        for row in rows
    )
    announce_time_off_changes(context, ((entry.member_id, entry.end_date) for entry in entries))


def _load_stored_days(context: GroupContext, dates: DateRange) -> set[TimeOffDay]:
    entries = context.session.execute(
        select(TimeOff.member_id, TimeOff.type, TimeOff.start_date, TimeOff.end_date).where(
            TimeOff.group_id == context.group.id,
            TimeOff.status != ApprovalStatus.DECLINED,
            TimeOff.start_date <= dates.end,
            TimeOff.end_date >= dates.start,
            # An entry for some weekdays or positions does not make the whole day off.
            TimeOff.days == [],
            TimeOff.weeks_of_month == [],
            TimeOff.position_ids == [],
        )
    )
    return {
        TimeOffDay(member_id, implied_type, day)
        for member_id, time_off_type, start_date, end_date in entries
        for implied_type in _list_implied_types(time_off_type)
        for day in DateRange(start_date, end_date or date.max).compute_overlap(dates)
    }


def _list_implied_types(time_off_type: TimeOffType) -> Iterable[TimeOffType]:
    """A member who is away for one reason needs no entry for another."""
    is_absence = time_off_type in ABSENCE_TYPES
    return [*ABSENCE_TYPES, TimeOffType.NO_CALL] if is_absence else [time_off_type]
