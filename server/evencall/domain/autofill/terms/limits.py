"""The group's limits."""

from collections.abc import Callable, Iterator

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
from evencall.domain.limits import LimitUnit


def generate_limit_terms(calls: CallSet) -> Iterator[TermSpec]:
    for limit in calls.inputs.snapshot.limits:
        weights = calls.compute_by_member(limit.applies_to_member)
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
            yield TermSpec(Rule.LIMITS, summands, upper=limit.max_count, weight=weights)


def _count_weekends(calls: list[GroupCall]) -> list[Summand]:
    return list(map(count_any, group_by(calls, lambda call: get_week_start(call.date)).values()))


COUNTERS: dict[LimitUnit, Callable[[list[GroupCall]], list[Summand]]] = {
    LimitUnit.CALLS: count_fractions,
    LimitUnit.POINTS: count_points,
    LimitUnit.WEEKENDS: _count_weekends,
}
