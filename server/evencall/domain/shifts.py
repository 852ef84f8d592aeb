"""Shift boundaries. The shift of date D runs from `shift_start` on D to `shift_start` on D+1."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from evencall.domain.dates import ONE_DAY


def compute_instant(day: date, local_time: time, time_zone: ZoneInfo) -> datetime:
    """A repeated local time means its first occurrence; a skipped one moves forward by the gap."""
    return datetime.combine(day, local_time, time_zone).astimezone(UTC)


def compute_shift_interval(
    shift_date: date, shift_start: time, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the shift's start (included) and end (excluded) in UTC."""
    return (
        compute_instant(shift_date, shift_start, time_zone),
        compute_instant(shift_date + ONE_DAY, shift_start, time_zone),
    )


def compute_shift_date(instant: datetime, shift_start: time, time_zone: ZoneInfo) -> date:
    """Return the date of the shift whose interval contains `instant`."""
    # Starts from the next local date: where clocks go back across midnight, it may have begun.
    shift_date = instant.astimezone(time_zone).date() + ONE_DAY
    while instant < compute_shift_interval(shift_date, shift_start, time_zone)[0]:
        shift_date -= ONE_DAY
    return shift_date
