"""Formats the public page's list of today and the days after it."""

from collections.abc import Mapping
from datetime import date
from typing import NamedTuple

from evencall.domain.dates import DateRange
from evencall.domain.formatting import format_time
from evencall.domain.schedule import ResolvedCall
from evencall.domain.segment_labels import (
    find_covered_member_id,
    format_segment_hours,
    is_whole_group_day,
)
from evencall.domain.segments import Segment
from evencall.features.public.on_call_card import find_position_name
from evencall.features.public.schedule import PublicCalendar, PublicSchedule


class DayLine(NamedTuple):
    # None if the page has one position, and for a call's segments after the first.
    position_name: str | None
    # None while nobody is assigned.
    name: str | None
    # The hours and the covered member. Empty for a holder's whole day.
    note: str


def build_day_list(
    schedule: PublicSchedule, names: Mapping[str, str]
) -> list[tuple[str, list[DayLine]]]:
    """Return each date's label and its lines. A date without a slot has none."""
    calendar = schedule.calendar
    dates = DateRange(calendar.today, calendar.last_date)
    lines_by_date: dict[date, list[DayLine]] = {day: [] for day in dates}
    for call in schedule.calls:
        position_id, day = call.slot
        if day >= calendar.today:
            position_name = find_position_name(calendar, position_id)
            for segment in call.segments:
                name = segment.member_id and names[segment.member_id]
                note = _format_note(calendar, names, call, segment)
                lines_by_date[day].append(DayLine(position_name, name, note))
                position_name = None
    return [(_format_day(schedule, day), lines) for day, lines in lines_by_date.items()]


def _format_note(
    calendar: PublicCalendar, names: Mapping[str, str], call: ResolvedCall, segment: Segment
) -> str:
    parts = []
    if not is_whole_group_day(calendar.slots, call):
        parts.append(format_segment_hours(calendar.slots, call, segment))
    if covered_member_id := find_covered_member_id(call, segment):
        parts.append(f"covering for {names[covered_member_id]}")
    return ", ".join(parts)


def _format_day(schedule: PublicSchedule, day: date) -> str:
    calendar = schedule.calendar
    if day > calendar.today:
        return f"{day:%a, %b} {day.day}"
    # A line without hours would otherwise name today's member before the hand-off.
    for call in schedule.calls:
        starts_at = call.definition.starts_at
        is_later_today = call.slot.date == day and starts_at > calendar.now
        if is_later_today and is_whole_group_day(calendar.slots, call):
            return f"Today from {format_time(calendar.slots.group.compute_local_time(starts_at))}"
    return "Today"
