"""One member's call shares, eligibility, time off, wishes and duties in other groups."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum

from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.patterns import DAYS_PER_WEEK, WEEKDAYS, DayType
from evencall.domain.rules import Duty
from evencall.domain.slots import Slot


class TimeOffType(StrEnum):
    VACATION = "vacation"
    OUT = "out"
    CME = "cme"
    # At work but not taking call; not an out day.
    NO_CALL = "no_call"
    PREFER_ON = "prefer_on"
    PREFER_OFF = "prefer_off"


ABSENCE_TYPES = (TimeOffType.VACATION, TimeOffType.OUT, TimeOffType.CME)
# These need no approval and are not constraints.
WISH_TYPES = (TimeOffType.PREFER_ON, TimeOffType.PREFER_OFF)


@dataclass(frozen=True)
class TimeOffPeriod:
    # Ends on date.max if the entry repeats without an end.
    dates: DateRange
    type: TimeOffType
    is_pending: bool = False
    id: str = ""
    # An empty collection selects every position, weekday or week.
    position_ids: Collection[str] = ()
    days: Collection[DayType] = ()
    # 1 is the month's first seven dates, 2 the next seven, and so on.
    weeks_of_month: Collection[int] = ()

    @property
    def is_absence(self) -> bool:
        return self.type in ABSENCE_TYPES

    @property
    def is_wish(self) -> bool:
        return self.type in WISH_TYPES

    @property
    def is_repeating(self) -> bool:
        return bool(self.days or self.weeks_of_month)

    def list_dates(self, date_range: DateRange) -> list[date]:
        return [day for day in self.dates.compute_overlap(date_range) if self.includes_date(day)]

    def includes_date(self, day: date) -> bool:
        return (
            day in self.dates
            and (not self.days or WEEKDAYS[day.weekday()] in self.days)
            and (
                not self.weeks_of_month or (day.day - 1) // DAYS_PER_WEEK + 1 in self.weeks_of_month
            )
        )

    def includes_slot(self, slot: Slot) -> bool:
        has_position = not self.position_ids or slot.position_id in self.position_ids
        return has_position and self.includes_date(slot.date)

    def includes_period(self, other: "TimeOffPeriod") -> bool:
        """Return whether `other` is a subset of this period."""
        return (
            (other.type is self.type or not (self.is_wish or other.is_wish))
            and self.dates.compute_overlap(other.dates) == other.dates
            and _includes_selection(self.position_ids, other.position_ids)
            and _includes_selection(self.days, other.days)
            and _includes_selection(self.weeks_of_month, other.weeks_of_month)
        )


def _includes_selection(selection: Collection[object], other: Collection[object]) -> bool:
    return not selection or (bool(other) and set(other) <= set(selection))


@dataclass
class Availability:
    call_shares: list[DatedShare] = field(default_factory=list)
    # The positions that the member is eligible for.
    position_ids: set[str] = field(default_factory=set)
    # The pending and approved entries other than wishes.
    time_off: list[TimeOffPeriod] = field(default_factory=list)
    wishes: list[TimeOffPeriod] = field(default_factory=list)
    # The same user's hours in other groups.
    external_duties: list[Duty] = field(default_factory=list)
    removed_at: datetime | None = None

    def is_removed_at(self, instant: datetime) -> bool:
        return self.removed_at is not None and self.removed_at <= instant

    def find_time_off(self, slot: Slot) -> TimeOffPeriod | None:
        return next((period for period in self.time_off if period.includes_slot(slot)), None)

    def is_out(self, day: date) -> bool:
        return any(day in period.dates and period.is_absence for period in self.time_off)

    def collect_out_dates(self, date_range: DateRange) -> set[date]:
        absences = (period.dates for period in self.time_off if period.is_absence)
        return {day for dates in absences for day in dates.compute_overlap(date_range)}

    def is_time_off_eve(self, day: date) -> bool:
        """The shift of such a day runs into the first morning on which the member is out."""
        return self.is_out(day + ONE_DAY) and not self.is_out(day)
