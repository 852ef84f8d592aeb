"""The group's limits."""

from collections.abc import Callable, Hashable, Iterator
from functools import partial
from math import inf

import numpy as np

from evencall.domain.autofill.calls import CallSet, GroupCall, group_by
from evencall.domain.autofill.priorities import Rule
from evencall.domain.autofill.terms.specs import (
    Summand,
    TermSpec,
    count_any,
    count_fractions,
    count_points,
)
from evencall.domain.dates import get_week_start
from evencall.domain.limits import Limit, LimitUnit


def generate_limit_terms(calls: CallSet) -> Iterator[TermSpec]:
    """Limits that differ only in their members and maximum share their terms."""
    for limits in group_by(calls.inputs.snapshot.limits, _get_counting_key).values():
        limit = limits[0]
        max_counts = calls.compute_by_member(partial(_find_max_count, limits))
        is_limited = np.isfinite(max_counts)
        upper, weights = np.where(is_limited, max_counts, 0), is_limited.astype(np.float64)
        open_dates = {call.date for call in calls.open_calls if limit.counts_slot(call.definition)}
        windows = dict.fromkeys(
            window
            for day in sorted(open_dates)
            for window in limit.list_windows(day, calls.rules.tally_start_month)
        )
        window_calls = calls.list_group_calls({day for window in windows for day in window})
        counted_calls = {call for call in window_calls if limit.counts_slot(call.definition)}
        for window in windows:
            counted = [call for call in calls.list_group_calls(window) if call in counted_calls]
            summands = COUNTERS[limit.unit](counted)
            yield TermSpec(Rule.LIMITS, summands, upper=upper, weight=weights)


def _get_counting_key(limit: Limit) -> Hashable:
    selection = frozenset(limit.position_ids), frozenset(limit.days)
    return limit.unit, limit.period, limit.period_length, selection


def _find_max_count(limits: list[Limit], member_id: str) -> float:
    return min(
        (item.max_count for item in limits if item.applies_to_member(member_id)), default=inf
    )


def _count_weekends(calls: list[GroupCall]) -> list[Summand]:
    return list(map(count_any, group_by(calls, lambda call: get_week_start(call.date)).values()))


COUNTERS: dict[LimitUnit, Callable[[list[GroupCall]], list[Summand]]] = {
    LimitUnit.CALLS: count_fractions,
    LimitUnit.POINTS: count_points,
    LimitUnit.WEEKENDS: _count_weekends,
}
