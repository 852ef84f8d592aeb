"""What keeps one member from call, apart from the group's own schedule."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import ONE_DAY, DateRange


class TimeOffType(StrEnum):
    VACATION = "vacation"
    OUT = "out"
    CME = "cme"
    # At work but not taking call; not an out day.
    NO_CALL = "no_call"


@dataclass(frozen=True)
class TimeOffPeriod:
    dates: DateRange
    type: TimeOffType
    is_pending: bool = False

    @property
    def is_absence(self) -> bool:
        return self.type is not TimeOffType.NO_CALL


@dataclass
class Availability:
    call_shares: list[DatedShare] = field(default_factory=list)
    # The positions that the member is eligible for.
    position_ids: set[str] = field(default_factory=set)
    time_off: list[TimeOffPeriod] = field(default_factory=list)
    # The date from which the member never takes each excluded weekday.
    exclusion_start_by_weekday: dict[int, date] = field(default_factory=dict)
    # This group's dates whose shift overlaps one of the member's shifts in another group.
    external_overlap_dates: set[date] = field(default_factory=set)
    # One date for each of those shifts: the date that it overlaps most.
    external_call_dates: set[date] = field(default_factory=set)
    # For a removed member, the first date whose shift had not ended at the removal.
    removal_date: date = date.max

    @property
    def is_removed(self) -> bool:
        return self.removal_date < date.max

    def find_time_off(self, day: date) -> TimeOffPeriod | None:
        for period in self.time_off:
            if day in period.dates:
                return period
        return None

    def is_out(self, day: date) -> bool:
        return any(day in period.dates and period.is_absence for period in self.time_off)

    def collect_out_dates(self, date_range: DateRange) -> set[date]:
        absences = (period.dates for period in self.time_off if period.is_absence)
        return {day for dates in absences for day in dates.compute_overlap(date_range)}

    def is_removed_on(self, day: date) -> bool:
        return day >= self.removal_date

    def is_time_off_eve(self, day: date) -> bool:
        """The shift of such a day runs into the first morning on which the member is out."""
        return self.is_out(day + ONE_DAY) and not self.is_out(day)

    def is_weekday_excluded(self, day: date) -> bool:
        return day >= self.exclusion_start_by_weekday.get(day.weekday(), date.max)
