"""Each member's fair share of the calls of one tally in one tally year."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Callable, Iterable
from datetime import date
from functools import cached_property

import numpy as np

from evencall.domain.autofill.calls import CallSet, GroupCall, group_by
from evencall.domain.autofill.evaluation import FloatArray
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.fair_shares import (
    FAIR_SHARE_DECIMAL_COUNT,
    Participations,
    compute_fair_shares,
)
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.domain.tallies import build_participations

# A member's month has at most this many times their share of the days on which they are available.
MAX_LOAD_RATIO = 1.5
SCALING_ROUND_COUNT = 50

Amounts = dict[Slot, float]


class TallyShares:
    """Every array has a value for each member."""

    def __init__(self, calls: CallSet, position_ids: list[str], year: DateRange) -> None:
        self.position_ids = position_ids
        self.year = year
        self._calls = calls
        self.calls = [
            call for call in calls.list_group_calls(year) if call.position_id in position_ids
        ]
        self._excluded_calls = set(self._find_unfillable_calls())
        self._weights: dict[tuple[str, int, int], FloatArray] = {}

    @cached_property
    def _participations(self) -> Participations:
        """A candidate accrues in the month being filled, as they will once they hold a call."""
        slots_by_member = defaultdict(list)
        calls_by_key = group_by(self.calls, lambda call: (call.position_id, call.date.month))
        for month_calls in calls_by_key.values():
            member_ids = {call.member_id for call in month_calls if call.member_id}
            for member_id in member_ids.union(*(call.candidate_ids for call in month_calls)):
                slots_by_member[member_id].append(month_calls[0].definition.slot)
        tally_inputs = self._calls.inputs.tally_inputs
        return build_participations(tally_inputs, self.position_ids, slots_by_member)

    @cached_property
    def _change_dates(self) -> list[date]:
        participations = self._participations.values()
        return sorted({day for item in participations for day in item.list_change_dates()})

    def sum_amounts(
        self, calls: Iterable[GroupCall], get_amount: Callable[[SlotDefinition], float]
    ) -> Amounts:
        """Return the amount of each slot that is worked or is expected to be filled."""
        amounts: Amounts = defaultdict(float)
        for call in calls:
            if call not in self._excluded_calls:
                amounts[call.definition.slot] += call.fraction * get_amount(call.definition)
        return amounts

    def compute_shares(self, amounts: Amounts) -> FloatArray:
        """Return the fair shares as the tallies compute them."""
        shares = compute_fair_shares(amounts, self._participations)
        return round_shares(self._calls.compute_by_member(shares.__getitem__))

    def compute_slot_shares(self, amounts: Amounts) -> FloatArray:
        """Return, by slot of `amounts` and member, the fraction of the slot that is their share.

        In a shared tally, the fractions are scaled until they add up to the fair shares.
        """
        shares = _normalize_rows(np.array([self._get_weights(slot) for slot in amounts]))
        if len(self.position_ids) > 1:
            expected_loads, values = self.compute_shares(amounts), np.array([*amounts.values()])
            for _ in range(SCALING_ROUND_COUNT):
                loads = values @ shares
                ratios = np.divide(expected_loads, loads, out=np.ones_like(loads), where=loads > 0)
                shares = _normalize_rows(shares * ratios)
        return shares

    def compute_month_ceilings(self, amounts: Amounts) -> tuple[FloatArray, FloatArray]:
        """Return each member's share of the slots of one month, and their month ceiling."""
        shares = self.compute_slot_shares(amounts)
        available_shares = shares.copy()
        for row, slot in zip(available_shares, amounts, strict=True):
            unavailable_ids = self._calls.finder.list_unavailable_ids(slot)
            row[[self._calls.member_indexes[member_id] for member_id in unavailable_ids]] = 0
        ceilings = MAX_LOAD_RATIO * _normalize_rows(available_shares).sum(axis=0)
        return round_shares(shares.sum(axis=0)), np.ceil(round_shares(ceilings))

    def forecast_shortfalls(self, get_amount: Callable[[SlotDefinition], float]) -> FloatArray:
        """Return each member's expected shortfall, due to absences, in the year's later open slots.

        The value is negative for the members who take these slots instead.
        """
        inputs, shortfalls = self._calls.inputs, np.zeros(len(self._calls.member_ids))
        later_dates = DateRange(inputs.dates.end + ONE_DAY, self.year.end)
        later_slots = [
            item
            for item in inputs.calendar.list_slots(later_dates)
            if item.slot.position_id in self.position_ids
            and item.slot not in inputs.snapshot.assignments
            and get_amount(item)
        ]
        for month_slots in group_by(later_slots, lambda item: item.slot.date.month).values():
            amounts = {item.slot: get_amount(item) for item in month_slots}
            shares, ceilings = self.compute_month_ceilings(amounts)
            missing = np.maximum(shares - ceilings, 0)
            remaining = shares * (missing == 0)
            if remaining.any():
                mean_amount = sum(amounts.values()) / len(amounts)
                shortfalls += mean_amount * (missing - missing.sum() * remaining / remaining.sum())
        return shortfalls

    def _get_weights(self, slot: Slot) -> FloatArray:
        key = (slot.position_id, slot.date.month, bisect_right(self._change_dates, slot.date))
        if key not in self._weights:
            participations = [
                self._participations.get((slot.position_id, member_id))
                for member_id in self._calls.member_ids
            ]
            weights = [item.get_weight(slot.date) if item else 0 for item in participations]
            self._weights[key] = np.array(weights, np.float64)
        return self._weights[key]

    def _find_unfillable_calls(self) -> Iterable[GroupCall]:
        """Yield the calls whose every candidate is needed in an earlier position on that date."""
        for day_calls in group_by(self._calls.open_calls, lambda call: call.date).values():
            for index, call in enumerate(day_calls):
                if len(call.candidate_ids) <= index and call.position_id in self.position_ids:
                    competing_call_count = sum(
                        set(other.candidate_ids) <= set(call.candidate_ids)
                        and not self._calls.may_hold_both(call, other)
                        for other in day_calls[:index]
                    )
                    if competing_call_count >= len(call.candidate_ids):
                        yield call


def list_tally_shares(calls: CallSet) -> list[TallyShares]:
    """Return the shares of each tally in each tally year of the range."""
    positions = calls.inputs.calendar.positions.values()
    return [
        TallyShares(calls, [position.id for position in tally_positions], year)
        for year in calls.inputs.tally_years
        for tally_positions in group_by(positions, lambda position: position.tally_id).values()
    ]


def round_shares(shares: FloatArray) -> FloatArray:
    return shares.round(FAIR_SHARE_DECIMAL_COUNT)


def _normalize_rows(weights: FloatArray) -> FloatArray:
    totals = weights.sum(axis=1, keepdims=True)
    return weights / np.where(totals > 0, totals, 1)
