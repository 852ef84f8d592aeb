"""Lists the group options that a proposal does not keep, for the preview."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from itertools import pairwise

from evencall.domain.autofill.contract import SolveRequest, SolveResponse, collect_new_assignments
from evencall.domain.autofill.problem import group_slots_by_member
from evencall.domain.slots import Assignments, Slot


class RelaxationKind(StrEnum):
    SPLIT_BLOCK = "split_block"
    SHORT_REST = "short_rest"
    HOLIDAY_ABOVE_CAP = "holiday_above_cap"
    TIME_OFF_EVE = "time_off_eve"


@dataclass(frozen=True)
class Relaxation:
    kind: RelaxationKind
    member_id: str
    position_id: str
    # split_block: the member's part of the block. short_rest: the calls before and after the rest.
    # holiday_above_cap: the member's holiday dates in the range. time_off_eve: the eve.
    dates: tuple[date, ...]


def list_relaxations(request: SolveRequest, response: SolveResponse) -> list[Relaxation]:
    """Return, in date order, the relaxations that involve a new assignment of `response`."""
    new_assignments = collect_new_assignments(request, response)
    assignments = new_assignments | request.collect_fixed_assignments()
    relaxations = [
        *_find_split_blocks(request, assignments, new_assignments),
        *_find_short_rests(request, assignments, new_assignments),
        *_find_holidays_above_cap(request, assignments, new_assignments),
        *_find_time_off_eves(request, new_assignments),
    ]
    return sorted(dict.fromkeys(relaxations), key=lambda relaxation: relaxation.dates)


def _find_split_blocks(
    request: SolveRequest, assignments: Assignments, new_assignments: Assignments
) -> Iterator[Relaxation]:
    rules = request.rules
    for slot, member_id in new_assignments.items():
        if rules.is_block_split(assignments, member_id, slot):
            held_dates = tuple(
                day
                for day in rules.find_weekend_block(slot.date) or ()
                if assignments.get(Slot(slot.position_id, day)) == member_id
            )
            yield Relaxation(RelaxationKind.SPLIT_BLOCK, member_id, slot.position_id, held_dates)


def _find_short_rests(
    request: SolveRequest, assignments: Assignments, new_assignments: Assignments
) -> Iterator[Relaxation]:
    short_rest_lengths = request.rules.short_rest_lengths
    slots_by_member = group_slots_by_member(assignments)
    for member in request.members:
        slots = slots_by_member[member.id]
        new_slots = {slot.date: slot for slot in slots if slot in new_assignments}
        call_dates = {slot.date for slot in slots}.union(member.external_call_dates)
        for dates in pairwise(sorted(call_dates)):
            earlier, later = dates
            slot = new_slots.get(later) or new_slots.get(earlier)
            if slot and (later - earlier).days - 1 in short_rest_lengths:
                yield Relaxation(RelaxationKind.SHORT_REST, member.id, slot.position_id, dates)


def _find_holidays_above_cap(
    request: SolveRequest, assignments: Assignments, new_assignments: Assignments
) -> Iterator[Relaxation]:
    holiday_dates = sorted({holiday.date for holiday in request.holidays} & set(request.dates))
    for position in request.positions:
        holiday_slots = [Slot(position.id, day) for day in holiday_dates]
        for candidate in position.candidates:
            member_id, allowance = candidate.member_id, candidate.holiday_allowance
            slots = [slot for slot in holiday_slots if assignments.get(slot) == member_id]
            is_above_cap = allowance is not None and len(slots) > allowance
            if is_above_cap and any(slot in new_assignments for slot in slots):
                dates = tuple(slot.date for slot in slots)
                yield Relaxation(RelaxationKind.HOLIDAY_ABOVE_CAP, member_id, position.id, dates)


def _find_time_off_eves(
    request: SolveRequest, new_assignments: Assignments
) -> Iterator[Relaxation]:
    eve_dates = {member.id: member.time_off_eve_dates for member in request.members}
    for slot, member_id in new_assignments.items():
        if slot.date in eve_dates[member_id]:
            yield Relaxation(RelaxationKind.TIME_OFF_EVE, member_id, slot.position_id, (slot.date,))
