"""The rules on the minimum spacing of a member's calls."""

from collections.abc import Iterator

from evencall.domain.autofill.calls import Call, CallSet, GroupCall, group_by
from evencall.domain.autofill.candidates import list_nearby_dates
from evencall.domain.autofill.priorities import Rule
from evencall.domain.autofill.terms.blocks import collect_week_block_calls
from evencall.domain.autofill.terms.specs import Summand, TermSpec, count_any, penalize_both
from evencall.domain.dates import ONE_DAY, DateRange, get_week_start
from evencall.domain.patterns import DAYS_PER_WEEK

SPACING_DAY_COUNT = 3


def generate_overlap_terms(calls: CallSet) -> Iterator[TermSpec]:
    """A conflict with a fixed call needs no term, since its member is no candidate."""
    earlier_calls: set[GroupCall] = set()
    for call in calls.open_calls:
        candidate_ids = set(call.candidate_ids)
        incompatible_calls = [
            other
            for other in calls.list_group_calls(list_nearby_dates(call.date))
            if other in earlier_calls
            and not candidate_ids.isdisjoint(other.candidate_ids)
            and not calls.may_hold_both(call, other)
        ]
        yield penalize_both(Rule.CONSTRAINT, [call], incompatible_calls)
        earlier_calls.add(call)


def generate_consecutive_limit_terms(calls: CallSet) -> Iterator[TermSpec]:
    """Nobody has call on each of max_consecutive + 1 days, unless all of it is in one block.

    A run of week blocks alone is left to Rule.ADJOINING_BLOCKS.
    """
    day_count, week_block_calls = calls.rules.max_consecutive + 1, collect_week_block_calls(calls)
    for window in calls.list_windows(day_count):
        window_calls = [call for day in window for call in calls.get_calls(day)]
        other_calls = [call for call in window_calls if call not in week_block_calls]
        summands, upper = [count_any(calls.get_calls(day)) for day in window], day_count - 1
        if len(other_calls) < len(window_calls):
            summands, upper = [*summands, count_any(other_calls)], upper + 1
        for block in group_by(other_calls, lambda call: call.block_key).values():
            if len({call.date for call in block}) == day_count:
                summands.append(Summand(tuple(block), -1, day_count))
                outside_calls = [call for call in window_calls if call not in block]
                whole_block = Summand(tuple(block), 1, day_count)
                yield TermSpec(Rule.CONSTRAINT, [whole_block, count_any(outside_calls)], upper=1)
        yield TermSpec(Rule.CONSTRAINT, summands, upper=upper)


def generate_days_between_terms(calls: CallSet) -> Iterator[TermSpec]:
    """Two calls with only free days between them cost 1 for each free day that they lack.

    Two calls of one block cost nothing.
    """
    for free_day_count in calls.rules.short_rest_lengths:
        for window in calls.list_windows(free_day_count + 2):
            first, last = calls.get_calls(window.start), calls.get_calls(window.end)
            between = _list_calls(calls, window.add_margin(-1))
            summands = [count_any(first), count_any(last), count_any(between, -1)]
            for block in group_by(first + last, lambda call: call.block_key).values():
                if block[0].date != block[-1].date:
                    summands.append(Summand(tuple(block), -1, min_count=2))
            weight = calls.rules.min_days_between_calls - free_day_count
            yield TermSpec(Rule.DAYS_BETWEEN_CALLS, summands, upper=1, weight=weight)


def generate_consecutive_weekend_terms(calls: CallSet) -> Iterator[TermSpec]:
    nearby_calls = calls.list_group_calls(calls.inputs.dates.add_margin(2 * DAYS_PER_WEEK))
    weekend_calls = (call for call in nearby_calls if call.definition.is_weekend)
    weekends = group_by(weekend_calls, lambda call: get_week_start(call.date))
    for week_start, weekend in weekends.items():
        next_weekend = weekends.get(week_start + DAYS_PER_WEEK * ONE_DAY, [])
        yield penalize_both(Rule.CONSECUTIVE_WEEKENDS, weekend, next_weekend)


def generate_spacing_terms(calls: CallSet) -> Iterator[TermSpec]:
    """A block counts as one call."""
    for window in calls.list_windows(SPACING_DAY_COUNT):
        blocks = group_by(_list_calls(calls, window), lambda call: call.block_key)
        yield TermSpec(Rule.SPACING, list(map(count_any, blocks.values())), upper=1)


def _list_calls(calls: CallSet, dates: DateRange) -> list[Call]:
    return [call for day in dates for call in calls.get_calls(day)]
