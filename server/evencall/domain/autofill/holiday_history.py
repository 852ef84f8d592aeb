"""Each member's holiday history across positions, and their yearly holiday cap."""

from collections.abc import Sequence

import numpy as np

from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.evaluation import FloatArray
from evencall.domain.autofill.shares import TallyShares
from evencall.domain.dates import DateRange
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.slots import Slot
from evencall.domain.tallies import TallyInputs, collect_holiday_years

# The holidays that a member may take above their share of the year's, rounded up.
HOLIDAY_CAP_MARGIN = 1
SHARE_DECIMAL_COUNT = 2


class HolidayHistory:
    def __init__(self, inputs: TallyInputs) -> None:
        self._years = collect_holiday_years(inputs, list(inputs.schedule.calendar.positions))

    def find_last_year(self, member_id: str, holiday: HolidayOccurrence) -> int | None:
        """Return the latest year before the occurrence in which the member had this holiday."""
        years = self._years[member_id].get(holiday.key, ())
        return max((year for year in years if year < holiday.year), default=None)

    def count_holidays(self, member_id: str) -> int:
        """Return the member's holidays of all years."""
        return sum(map(len, self._years[member_id].values()))


def compute_holiday_caps(
    calls: CallSet, tallies: Sequence[TallyShares], year: DateRange
) -> FloatArray:
    """The share is of all holiday slots of `year`, whether or not they are filled yet."""
    calendar = calls.inputs.calendar
    dates = dict.fromkeys(holiday.date for holiday in calendar.group.list_holidays(year))
    shares = np.zeros(len(calls.member_ids))
    for tally in tallies:
        if tally.year == year:
            slots = (Slot(position_id, day) for day in dates for position_id in tally.position_ids)
            shares += tally.compute_shares(dict.fromkeys(filter(calendar.find_slot, slots), 1))
    return np.ceil(shares.round(SHARE_DECIMAL_COUNT)) + HOLIDAY_CAP_MARGIN
