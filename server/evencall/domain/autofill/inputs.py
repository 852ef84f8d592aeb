from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from evencall.domain.dates import DateRange, compute_tally_year, get_tally_year_range
from evencall.domain.schedule import CoverUpdates
from evencall.domain.slot_calendar import SlotCalendar, SlotDefinition
from evencall.domain.slots import AssignmentUpdates
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.tallies import TallyInputs


@dataclass(frozen=True)
class FillInputs:
    """What a problem is built from. Both schedules cover the whole tally years of `dates`."""

    dates: DateRange
    # The slots to fill, by date and position. They lie in `dates` and have no holder.
    open_slots: Sequence[SlotDefinition]
    snapshot: ScheduleSnapshot
    tally_inputs: TallyInputs
    # Has an entry for every member who is not removed, in the group's member order.
    weekday_ranks: Mapping[str, list[int] | None]
    has_holiday_cap: bool

    @property
    def calendar(self) -> SlotCalendar:
        return self.snapshot.schedule.calendar

    @property
    def tally_years(self) -> list[DateRange]:
        return list_tally_years(self.dates, self.snapshot.rules.tally_start_month)

    def apply_updates(
        self, updates: AssignmentUpdates, covers: CoverUpdates | None = None
    ) -> "FillInputs":
        """Return the inputs as they would be after `updates` and `covers`."""
        schedule = self.tally_inputs.schedule.apply_updates(updates, covers)
        return replace(
            self,
            snapshot=self.snapshot.apply_updates(updates, covers),
            tally_inputs=replace(self.tally_inputs, schedule=schedule),
        )


def list_tally_years(dates: DateRange, start_month: int) -> list[DateRange]:
    """Return the tally years that overlap `dates`."""
    first, last = (compute_tally_year(day, start_month) for day in (dates.start, dates.end))
    return [get_tally_year_range(year, start_month) for year in range(first, last + 1)]
