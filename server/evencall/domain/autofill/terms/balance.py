"""The rules that even out one tally: by month, by weekend, over the year, and on Fridays."""

from calendar import FRIDAY
from collections.abc import Iterator
from math import ceil
from operator import attrgetter

import numpy as np

from evencall.domain.autofill.calls import CallSet, GroupCall, group_by, has_open_call
from evencall.domain.autofill.evaluation import FloatArray
from evencall.domain.autofill.priorities import Rule
from evencall.domain.autofill.shares import TallyShares, round_shares
from evencall.domain.autofill.terms.preferences import MAX_PREFERRED_RANK, list_weekday_ranks
from evencall.domain.autofill.terms.specs import Summand, TermSpec, count_fractions, count_points
from evencall.domain.rules import BalancePeriod
from evencall.domain.slot_calendar import SlotDefinition

get_points = attrgetter("points")
get_weekend_count = attrgetter("is_weekend")


def get_call_count(definition: SlotDefinition) -> float:
    return 1


def generate_balance_terms(calls: CallSet, tally: TallyShares) -> Iterator[TermSpec]:
    for month_calls in group_by(tally.calls, lambda call: call.date.month).values():
        if has_open_call(month_calls):
            yield from _generate_month_terms(calls, tally, month_calls)
    yield from _generate_year_terms(tally)
    yield from _generate_mix_terms(tally)
    yield _build_friday_term(calls, tally)


def _build_band_term(rule: Rule, summands: list[Summand], targets: FloatArray) -> TermSpec:
    """A total that equals its target, rounded up or down, has no cost."""
    targets = round_shares(targets)
    return TermSpec(rule, summands, np.floor(targets), np.ceil(targets), is_squared=True)


def _generate_month_terms(
    calls: CallSet, tally: TallyShares, month_calls: list[GroupCall]
) -> Iterator[TermSpec]:
    block_position_ids = {call.position_id for call in month_calls if call.definition.block_period}
    single_calls = [call for call in month_calls if call.position_id not in block_position_ids]
    is_share_reachable = True
    if amounts := tally.sum_amounts(single_calls, get_points):
        shares, ceilings = tally.compute_month_ceilings(amounts)
        is_share_reachable = bool((shares <= ceilings).all())
        summands = count_fractions(single_calls)
        yield TermSpec(Rule.MONTH_CEILING, summands, upper=ceilings, is_squared=True)
    if calls.rules.balance_period is BalancePeriod.YEAR:
        return
    targets = tally.compute_shares(tally.sum_amounts(month_calls, get_points))
    summands = count_points(month_calls)
    block_size = _compute_block_size(calls, month_calls)
    # Where one member cannot reach their share, YEAR_BALANCE decides the others' totals.
    if is_share_reachable:
        lower, upper = np.floor(targets) - (block_size - 1), np.ceil(targets) + (block_size - 1)
        yield TermSpec(Rule.MONTH_BALANCE, summands, lower, upper, is_squared=True)
    if block_size > 1 or not is_share_reachable:
        lower = np.maximum(np.floor(targets - (block_size - 1) / 2), 0)
        yield TermSpec(Rule.MONTH_SPREAD, summands, lower, lower + block_size, is_squared=True)


def _compute_block_size(calls: CallSet, month_calls: list[GroupCall]) -> int:
    """Return the points of the largest block or single slot, rounded up, and at least 1."""
    calendar = calls.inputs.calendar
    blocks = group_by(month_calls, lambda call: call.block_key).values()
    slot_lists = (calendar.list_block_slots(block[0].definition.slot) for block in blocks)
    definitions = (filter(None, map(calendar.find_slot, slots)) for slots in slot_lists)
    return max(1, *(ceil(sum(item.points for item in block)) for block in definitions))


def _generate_year_terms(tally: TallyShares) -> Iterator[TermSpec]:
    weekend_calls = [call for call in tally.calls if call.definition.is_weekend]
    for rule, counted_calls, count, get_amount in (
        (Rule.WEEKEND_BALANCE, weekend_calls, count_fractions, get_weekend_count),
        (Rule.YEAR_BALANCE, tally.calls, count_points, get_points),
    ):
        if has_open_call(counted_calls):
            shares = tally.compute_shares(tally.sum_amounts(counted_calls, get_amount))
            targets = shares + tally.forecast_shortfalls(get_amount)
            yield _build_band_term(rule, count(counted_calls), targets)


def _generate_mix_terms(tally: TallyShares) -> Iterator[TermSpec]:
    """Balance each position's call counts among schedules whose points are equally even."""
    amounts = tally.sum_amounts(tally.calls, get_points)
    if not amounts or (len(tally.position_ids) == 1 and all(amounts.values())):
        return
    shares = tally.compute_slot_shares(amounts)
    for position_id, position_calls in group_by(tally.calls, attrgetter("position_id")).items():
        targets = shares[[slot.position_id == position_id for slot in amounts]].sum(axis=0)
        yield _build_band_term(Rule.POSITION_MIX, count_fractions(position_calls), targets)


def _build_friday_term(calls: CallSet, tally: TallyShares) -> TermSpec:
    """A member who ranks Friday first or second may take any number of Fridays."""
    fridays = [
        call
        for call in tally.calls
        if call.date.weekday() == FRIDAY and not call.definition.block_period
    ]
    upper = np.ceil(tally.compute_shares(tally.sum_amounts(fridays, get_call_count)))
    weights = (list_weekday_ranks(calls, FRIDAY) > MAX_PREFERRED_RANK).astype(np.float64)
    summands = count_fractions(fridays)
    return TermSpec(Rule.FRIDAYS, summands, upper=upper, weight=weights, is_squared=True)
