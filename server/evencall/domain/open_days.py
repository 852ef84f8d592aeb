"""Selects the open calls for a scheduler's list and alerts."""

from collections.abc import Collection, Mapping, Set
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot

ALERT_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class SparseSchedule:
    """Finds open calls without loading or resolving the filled ones.

    A slot is filled if it has a holder, and neither they nor any of its covers was removed.
    """

    # Has every stored call that is not filled. A filled one can be missing and read as open.
    schedule: Schedule
    # By position id.
    filled_dates: Mapping[str, Set[date]]

    def find_scheduled_months(self, months: Collection[str]) -> set[str]:
        """Like collect_scheduled_months, with the filled slots of `months` counted too."""
        return collect_scheduled_months(self.schedule) | set(filter(self._has_filled_slot, months))

    def list_open_calls(self, months: Collection[str], now: datetime) -> list[ResolvedCall]:
        """Return the calls of `months` that are open after `now`, by date and position."""
        calls = (
            self.schedule.find_call(Slot(position_id, day))
            for month in sorted(months)
            for day in get_month_range(month)
            for position_id in self.schedule.calendar.positions
            if day not in self.filled_dates.get(position_id, ())
        )
        return [call for call in calls if call and call.is_open_after(now)]

    def _has_filled_slot(self, month: str) -> bool:
        month_dates = set(get_month_range(month))
        definitions = (
            self.schedule.calendar.find_slot(Slot(position_id, day))
            for position_id, dates in self.filled_dates.items()
            for day in dates & month_dates
        )
        return any(item and not _continues_previous_month(item) for item in definitions)


def collect_scheduled_months(schedule: Schedule) -> set[str]:
    """Return the months that have a call, other than the end of the previous month's block."""
    return {
        format_month(slot.date)
        for slot, call in schedule.staffed_calls.items()
        if not _continues_previous_month(call.definition)
    }


def _continues_previous_month(definition: SlotDefinition) -> bool:
    block_period = definition.block_period
    return block_period is not None and block_period.start < definition.slot.date.replace(day=1)


def compute_imminent_dates(now: datetime) -> DateRange:
    """Return the dates of the shifts within ALERT_PERIOD of `now`, in any time zone."""
    return DateRange((now - ALERT_PERIOD).date(), (now + ALERT_PERIOD).date()).add_margin(2)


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
