"""The date from which a change of settings applies if the Owner picks none."""

from collections.abc import Callable
from datetime import date, datetime, timedelta

from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slot_calendar import SlotCalendar, SlotDefinition

# Contains every shift that a change near today can move across the current time.
NEARBY_DAY_COUNT = 4
# Contains every weekday and every holiday.
SAMPLE_DAY_COUNT = 366


def find_first_unstarted_date(
    calendar: SlotCalendar, apply_change: Callable[[date], SlotCalendar], now: datetime
) -> date:
    """Return the first date from which `apply_change` alters nothing that happened until `now`."""
    today = calendar.group.compute_shift_date(now)
    dates = DateRange(today, today).add_margin(NEARBY_DAY_COUNT)
    expected = _describe_started_shifts(calendar, dates, now)
    candidates = (
        day for day in DateRange(today, dates.end) if not _has_started(calendar, day, now)
    )
    return next(
        (
            day
            for day in candidates
            if _describe_started_shifts(apply_change(day), dates, now) == expected
        ),
        dates.end,
    )


def changes_slots_or_blocks(before: SlotCalendar, after: SlotCalendar, start_date: date) -> bool:
    dates = DateRange(start_date, start_date + SAMPLE_DAY_COUNT * ONE_DAY)
    blocks_before, blocks_after = (
        {item.slot: item.block_period for item in calendar.list_slots(dates)}
        for calendar in (before, after)
    )
    return blocks_before != blocks_after


def clip_shift(definition: SlotDefinition, now: datetime) -> SlotDefinition:
    """Return the shift as far as it has run. Its end can move while that is still ahead."""
    return definition._replace(ends_at=min(definition.ends_at, now + timedelta.resolution))


def _has_started(calendar: SlotCalendar, day: date, now: datetime) -> bool:
    """Return whether `day`, and each shift on it, has begun."""
    starts = [item.starts_at for item in calendar.list_slots(DateRange(day, day))]
    return max(starts, default=calendar.group.compute_shift_interval(day)[0]) <= now


def _describe_started_shifts(
    calendar: SlotCalendar, dates: DateRange, now: datetime
) -> tuple[date, list[SlotDefinition]]:
    """Return the group's current date, and each shift as far as it has run."""
    started_slots = (item for item in calendar.list_slots(dates) if item.starts_at <= now)
    return calendar.group.compute_shift_date(now), [clip_shift(item, now) for item in started_slots]
