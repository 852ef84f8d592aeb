"""The hours of a cover in requests and responses: by the clock in the group's time zone."""

from datetime import date, time
from zoneinfo import ZoneInfo

from evencall.core.contexts import GroupContext
from evencall.core.schedule.shift_schema import ShiftResponse, build_shift_response
from evencall.domain.covers import Interval, list_occurrences, truncate_to_minute
from evencall.domain.pattern_schemas import LocalTime
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.schemas import ApiModel, CalendarDate
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError, InvalidInputError


class CoverHoursInput(ApiModel):
    # Both default to the shift's. A time before the shift's start is on the next day.
    start_time: LocalTime | None = None
    end_time: LocalTime | None = None
    # The dates of those times. A time can occur twice in the last shift before a later hand-off.
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    # Leaves out the hours that have passed.
    starts_now: bool = False


class HoursResponse(ShiftResponse):
    """A shift or a part of one, which can begin on the day after the slot's date."""

    start_date: date


def build_hours_response(interval: Interval, zone: ZoneInfo) -> HoursResponse:
    start_date = interval.starts_at.astimezone(zone).date()
    return HoursResponse(**dict(build_shift_response(*interval, zone)), start_date=start_date)


def get_call(schedule: Schedule, slot: Slot) -> ResolvedCall:
    call = schedule.find_call(slot)
    if call is None:
        detail = f"position_id={slot.position_id} has no slot on date={slot.date}"
        raise ConflictError("position_inactive", detail)
    return call


def resolve_cover_hours(
    context: GroupContext, definition: SlotDefinition, hours: CoverHoursInput
) -> Interval:
    """The result is empty only if `starts_now` is set and the hours are over."""
    calendar, starts, ends = context.group.calendar, [definition.starts_at], [definition.ends_at]
    if hours.start_time:
        start_time = time.fromisoformat(hours.start_time)
        starts = list_occurrences(calendar, definition, start_time, hours.start_date)
    if hours.end_time:
        end_time = time.fromisoformat(hours.end_time)
        ends = list_occurrences(calendar, definition, end_time, hours.end_date)
    if not (starts and ends and starts[0] < ends[-1]):
        detail = (
            f"startTime={hours.start_time} and endTime={hours.end_time}; expected both in order "
            f"within the shift from {definition.starts_at} to {definition.ends_at}"
        )
        raise InvalidInputError("cover_outside_shift", detail)
    earliest_start = truncate_to_minute(context.now) if hours.starts_now else None
    return Interval(starts[0], ends[-1]).compute_overlap(earliest_start, None)
