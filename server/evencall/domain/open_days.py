"""Selects the open calls for a scheduler's list and alerts."""

from collections.abc import Collection
from datetime import datetime, timedelta

from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.schedule import ResolvedCall, Schedule

ALERT_PERIOD = timedelta(days=7)


def collect_scheduled_months(schedule: Schedule) -> set[str]:
    """Return the months that have a call, other than the end of the previous month's block."""
    months = set()
    for slot, call in schedule.staffed_calls.items():
        block_period = call.definition.block_period
        if block_period is None or block_period.start >= slot.date.replace(day=1):
            months.add(format_month(slot.date))
    return months


def list_open_calls(
    schedule: Schedule, months: Collection[str], now: datetime
) -> list[ResolvedCall]:
    """Return the calls of `months` that are open at some time after `now`, by date and position."""
    calls = (
        call for month in sorted(months) for call in schedule.list_calls(get_month_range(month))
    )
    return [call for call in calls if call.is_open_after(now)]


def list_imminent_open_calls(
    schedule: Schedule, months: Collection[str], now: datetime
) -> list[ResolvedCall]:
    """Return the calls that are open at some time within ALERT_PERIOD from `now`.

    A call outside `months` counts only if the group had a call within the last ALERT_PERIOD, so a
    group that is still being set up, or is no longer in use, has none.
    """
    end = now + ALERT_PERIOD
    has_recent_call = any(
        now - ALERT_PERIOD < call.definition.starts_at <= now
        for call in schedule.staffed_calls.values()
    )
    return [
        call
        for call in schedule.list_calls(DateRange(now.date(), end.date()).add_margin(2))
        if (has_recent_call or format_month(call.slot.date) in months)
        and any(
            item.member_id is None and item.starts_at < end and now < item.ends_at
            for item in call.segments
        )
    ]
