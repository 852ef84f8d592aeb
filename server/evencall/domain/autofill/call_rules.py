"""The rules on a member's pattern of calls, shared by both solvers and the conflict warnings."""

from calendar import FRIDAY, SATURDAY, SUNDAY
from collections.abc import Container
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slots import Assignments, Slot

MAX_CONSECUTIVE_LIMIT = 7
MIN_DAYS_BETWEEN_CALLS_LIMIT = 7
# No rule depends on a call further than this from the date being checked.
RULE_MARGIN_DAYS = max(MAX_CONSECUTIVE_LIMIT, MIN_DAYS_BETWEEN_CALLS_LIMIT)


class WeekendBlock(StrEnum):
    OFF = "off"
    SATURDAY_TO_SUNDAY = "saturday_to_sunday"
    FRIDAY_TO_SUNDAY = "friday_to_sunday"


@dataclass(frozen=True)
class CallRules:
    max_consecutive: int
    weekend_block: WeekendBlock = WeekendBlock.OFF
    # The free days required between two separate runs of call.
    min_days_between_calls: int = 0
    avoids_time_off_eve: bool = False

    @property
    def first_weekend_weekday(self) -> int:
        return FRIDAY if self.weekend_block is WeekendBlock.FRIDAY_TO_SUNDAY else SATURDAY

    @property
    def block_length(self) -> int:
        """The days in a weekend block; 0 if blocks are off."""
        if self.weekend_block is WeekendBlock.OFF:
            return 0
        return SUNDAY - self.first_weekend_weekday + 1

    @property
    def short_rest_lengths(self) -> range:
        """The counts of free days between two runs that are below the minimum."""
        return range(1, self.min_days_between_calls)

    def is_weekend_day(self, day: date) -> bool:
        return day.weekday() >= self.first_weekend_weekday

    def find_weekend_block(self, day: date) -> DateRange | None:
        """Return the block that contains `day`, if any."""
        if self.weekend_block is WeekendBlock.OFF or not self.is_weekend_day(day):
            return None
        monday = day - day.weekday() * ONE_DAY
        return DateRange(monday + self.first_weekend_weekday * ONE_DAY, monday + SUNDAY * ONE_DAY)

    def is_block_split(self, assignments: Assignments, member_id: str, slot: Slot) -> bool:
        """Return whether a member other than `member_id` holds another day of `slot`'s block."""
        return any(
            assignments.get(Slot(slot.position_id, day), member_id) != member_id
            for day in self.find_weekend_block(slot.date) or ()
            if day != slot.date
        )

    def is_run_allowed(self, run: DateRange) -> bool:
        """A run may exceed max_consecutive only if it lies within one weekend block."""
        if len(run) <= self.max_consecutive:
            return True
        block = self.find_weekend_block(run.start)
        return block is not None and run.end in block

    def find_short_rest(self, call_dates: Container[date], day: date) -> int | None:
        """Return the free days between `day` and a separate call, if fewer than the minimum."""
        for free_day_count in self.short_rest_lengths:
            for step in (-ONE_DAY, ONE_DAY):
                is_run_boundary = day + step not in call_dates
                if is_run_boundary and day + (free_day_count + 1) * step in call_dates:
                    return free_day_count
        return None


def find_run(call_dates: Container[date], day: date) -> DateRange:
    """Return the run of consecutive call dates that a call on `day` is part of."""
    start = end = day
    while start - ONE_DAY in call_dates:
        start -= ONE_DAY
    while end + ONE_DAY in call_dates:
        end += ONE_DAY
    return DateRange(start, end)
