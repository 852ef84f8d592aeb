"""The rules on coverage and on blocks."""

from collections.abc import Iterator
from functools import partial
from itertools import pairwise

from evencall.domain.autofill.calls import Call, CallSet, GroupCall, group_by, has_open_call
from evencall.domain.autofill.candidates import is_in_week_block, list_nearby_dates
from evencall.domain.autofill.priorities import Rule
from evencall.domain.autofill.terms.specs import (
    Summand,
    TermSpec,
    count_any,
    count_each,
    penalize_both,
)
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.rules import RULE_MARGIN_DAYS, build_duty
from evencall.domain.slots import Slot


def generate_coverage_terms(calls: CallSet) -> Iterator[TermSpec]:
    """An open slot costs more in an earlier position, but less than any two open slots."""
    position_ids = list(calls.inputs.calendar.positions)
    summands = [
        Summand((call,), 2 * len(position_ids) - position_ids.index(call.position_id))
        for call in calls.open_calls
    ]
    yield TermSpec(Rule.COVERAGE, summands, upper=0, member_index=len(calls.member_ids))


def generate_whole_block_terms(calls: CallSet) -> Iterator[TermSpec]:
    """Each change of member within a block costs 1. A cover is no such change."""
    assignments = calls.inputs.snapshot.assignments
    for block in filter(has_open_call, _list_blocks(calls)):
        held = [call for call in block if call.member_id == assignments.get(call.definition.slot)]
        for earlier, later in pairwise(held):
            summands = [count_any([later]), count_any([earlier], -1)]
            yield TermSpec(Rule.WHOLE_BLOCKS, summands, upper=0)


def generate_adjoining_block_terms(calls: CallSet) -> Iterator[TermSpec]:
    week_block_calls = collect_week_block_calls(calls)
    for call in calls.list_group_calls(calls.inputs.dates.add_margin(1)):
        if call in week_block_calls:
            others = [
                other
                for other in calls.list_group_calls([call.date, call.date + ONE_DAY])
                if other in week_block_calls
                and other.block_key != call.block_key
                and calls.may_hold_both(call, other)
            ]
            yield penalize_both(Rule.ADJOINING_BLOCKS, [call], others)


def generate_block_continuation_terms(calls: CallSet) -> Iterator[TermSpec]:
    """A block that ends after the range goes to a member who can finish it."""
    inputs = calls.inputs
    for block in filter(has_open_call, _list_blocks(calls)):
        later_slots = [
            slot
            for slot in inputs.calendar.list_block_slots(block[-1].definition.slot)
            if slot.date > inputs.dates.end and slot not in inputs.snapshot.assignments
        ]
        if later_slots:
            weights = calls.compute_by_member(partial(_is_unavailable, calls, later_slots))
            yield TermSpec(Rule.BLOCK_CONTINUATION, count_each(block[-1:]), upper=0, weight=weights)
            incompatible_calls = _list_incompatible_calls(calls, block[-1], later_slots)
            yield penalize_both(Rule.BLOCK_CONTINUATION, block[-1:], incompatible_calls)
            yield from _generate_later_run_terms(calls, block[-1], later_slots)


def _list_incompatible_calls(
    calls: CallSet, last_call: GroupCall, later_slots: list[Slot]
) -> list[GroupCall]:
    """Return the calls outside the block that overlap `later_slots` or lack the rest hours."""
    definitions = filter(None, map(calls.inputs.calendar.find_slot, later_slots))
    others = (
        other
        for duty in map(build_duty, definitions)
        for other in calls.list_group_calls(list_nearby_dates(duty.date))
        if other.block_key != last_call.block_key
        and not calls.rules.are_compatible(duty, build_duty(other.definition))
    )
    return list(dict.fromkeys(others))


def _generate_later_run_terms(
    calls: CallSet, last_call: GroupCall, later_slots: list[Slot]
) -> Iterator[TermSpec]:
    """Penalize a run above max_consecutive that the holder of `last_call` gets by `later_slots`."""
    block_slots = calls.inputs.calendar.list_block_slots(last_call.definition.slot)
    block_dates = {slot.date for slot in block_slots}
    later_dates = {slot.date for slot in later_slots}
    span = calls.rules.max_consecutive * ONE_DAY
    for start in DateRange(min(later_dates) - span, max(later_dates)):
        window = DateRange(start, start + span)
        if later_dates.isdisjoint(window):
            continue
        if block_dates.issuperset(window):
            window_calls = (call for day in window for call in calls.get_calls(day))
            others = [call for call in window_calls if call.block_key != last_call.block_key]
            yield penalize_both(Rule.BLOCK_CONTINUATION, [last_call], others)
        else:
            summands = [
                count_any([last_call] if day in later_dates else calls.get_calls(day))
                for day in window
            ]
            yield TermSpec(Rule.BLOCK_CONTINUATION, summands, upper=len(summands) - 1)


def collect_week_block_calls(calls: CallSet) -> set[Call]:
    calendar = calls.inputs.calendar
    return {
        call
        for block in _list_blocks(calls)
        if is_in_week_block(calendar, block[0].definition.slot)
        for call in block
    }


def _list_blocks(calls: CallSet) -> list[list[GroupCall]]:
    """Return the calls of each block in or near the range, in date order."""
    margin = max(calls.inputs.calendar.max_block_day_count, RULE_MARGIN_DAYS)
    nearby_calls = calls.list_group_calls(calls.inputs.dates.add_margin(margin))
    block_calls = (call for call in nearby_calls if call.definition.block_period)
    return list(group_by(block_calls, lambda call: call.block_key).values())


def _is_unavailable(calls: CallSet, slots: list[Slot], member_id: str) -> bool:
    snapshot = calls.inputs.snapshot
    return any(any(snapshot.find_availability_conflicts(member_id, slot)) for slot in slots)
