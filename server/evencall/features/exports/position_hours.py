"""Formats the hours of each position, for the PDF and the workbook."""

from collections.abc import Callable
from datetime import date
from functools import partial

from evencall.domain.dates import DateRange
from evencall.domain.formatting import format_full_date, format_time
from evencall.domain.patterns import WEEKDAYS, DayType, ShiftRule
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.domain.time_zones import format_time_zone

# Fewer consecutive weekdays are listed one by one.
MIN_RANGE_DAY_COUNT = 3


def describe_hours(calendar: SlotCalendar, position: PositionDefinition, dates: DateRange) -> str:
    active_dates = dates.compute_overlap(position.active_dates)
    return _describe_changes(
        calendar, active_dates, partial(_describe_hours_on, calendar, position)
    )


def describe_time_zones(calendar: SlotCalendar, dates: DateRange) -> str:
    def describe_zone_on(day: date) -> str:
        return format_time_zone(calendar.group.get_zone(day).key, day.year)

    return f"Times are in {_describe_changes(calendar, dates, describe_zone_on)}."


def _describe_changes(
    calendar: SlotCalendar, dates: DateRange, describe_date: Callable[[date], str]
) -> str:
    """Return the description of the first of `dates`, then each change with its date."""
    change_dates = {item.effective_date for item in calendar.group.settings.versions}
    for position in calendar.positions.values():
        change_dates |= {item.effective_date for item in position.patterns.versions}
    previous = describe_date(dates.start)
    sentences = [previous]
    for day in sorted(change_dates):
        if day in dates and (text := describe_date(day)) != previous:
            sentences.append(f"From {format_full_date(day)}, {text}")
            previous = text
    return ". ".join(sentences)


def _describe_hours_on(calendar: SlotCalendar, position: PositionDefinition, day: date) -> str:
    pattern = position.patterns.get_value(day)
    hand_off = calendar.group.settings.get_value(day).shift_start
    parts = list(map(_describe_shift, pattern.shifts or [ShiftRule(WEEKDAYS, hand_off, hand_off)]))
    return "; ".join([*parts, "not on holidays"] if pattern.skips_holidays else parts)


def _describe_shift(rule: ShiftRule) -> str:
    hours = f"from {format_time(rule.start_time)} to {format_time(rule.end_time)}"
    return f"{_format_days(rule.days)} {hours}{' the next day' if rule.ends_next_day else ''}"


def _format_days(days: tuple[DayType, ...]) -> str:
    weekdays = tuple(day for day in WEEKDAYS if day in days)
    if weekdays == WEEKDAYS:
        return "every day"
    labels = [day.capitalize() for day in weekdays]
    if len(weekdays) >= MIN_RANGE_DAY_COUNT:
        first_index = WEEKDAYS.index(weekdays[0])
        if weekdays == WEEKDAYS[first_index : first_index + len(weekdays)]:
            labels = [f"{labels[0]}–{labels[-1]}"]
    return ", ".join([*labels, "holidays"] if DayType.HOLIDAY in days else labels)
