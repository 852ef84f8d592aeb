"""Domain values without a database. Days are numbers in March 2027, whose 1st is a Monday."""

from datetime import date, time

from evencall.domain.dates import DateRange
from evencall.domain.group_calendar import CalendarSettings, GroupCalendar
from evencall.domain.holidays import HolidayDefinition
from evencall.domain.pattern_schemas import PatternInput
from evencall.domain.patterns import PositionPattern
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.domain.slots import Slot
from evencall.domain.timeline import create_timeline

WORKDAYS = ["mon", "tue", "wed", "thu", "fri"]
EVERY_DAY = [*WORKDAYS, "sat", "sun"]


def build_date(day):
    return date(2027, 3, day)


def build_slot(day, position_id="primary"):
    return Slot(position_id, build_date(day))


def build_shift(days, start_time, end_time):
    return {"days": days, "startTime": start_time, "endTime": end_time}


def build_group_calendar(*holiday_rules, **fields):
    holidays = tuple(HolidayDefinition(rule, rule, rule) for rule in holiday_rules)
    defaults = {"time_zone": "America/Chicago", "shift_start": time(7), "holidays": holidays}
    return GroupCalendar(create_timeline(CalendarSettings(**defaults | fields)))


def build_position(position_id, **pattern_fields):
    """`pattern_fields` are in their API form."""
    pattern = PositionPattern(
        **PatternInput.model_validate(pattern_fields).collect_pattern_values()
    )
    return PositionDefinition(
        id=position_id,
        name=position_id,
        is_public=True,
        call_in_line="",
        tally_id=position_id,
        active_dates=DateRange(date.min, date.max),
        patterns=create_timeline(pattern),
    )


def build_slot_calendar(group_calendar=None, backup_fields=None, **pattern_fields):
    """Return a calendar with the positions primary, which has `pattern_fields`, and backup."""
    positions = [
        build_position("primary", **pattern_fields),
        build_position("backup", **backup_fields or {}),
    ]
    return SlotCalendar(
        group_calendar or build_group_calendar(), {item.id: item for item in positions}
    )
