"""Counts a member's out days."""

from collections.abc import Sequence
from datetime import date

from evencall.domain.availability import ABSENCE_TYPES, TimeOffPeriod, TimeOffType
from evencall.domain.dates import DateRange


def count_out_days(
    periods: Sequence[TimeOffPeriod], date_range: DateRange
) -> dict[TimeOffType, int]:
    """Return the count by type. A day in several periods counts once, in ABSENCE_TYPES order."""
    counted_days: set[date] = set()
    day_counts = {}
    for time_off_type in ABSENCE_TYPES:
        days = {
            day
            for period in periods
            if period.type is time_off_type
            for day in period.dates.compute_overlap(date_range)
        }
        day_counts[time_off_type] = len(days - counted_days)
        counted_days |= days
    return day_counts
