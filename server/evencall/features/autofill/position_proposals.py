"""One position's days in one month, and the facts that explain them."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from math import ceil, floor

from evencall.domain.autofill.candidates import list_hard_conflicts
from evencall.domain.autofill.shares import TallyShares
from evencall.domain.autofill.terms.preferences import MAX_PREFERRED_RANK
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import ONE_DAY, DateRange, format_month
from evencall.domain.schedule import ResolvedCall
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.domain.tallies import count_calls
from evencall.features.autofill.holiday_explanations import explain_holidays
from evencall.features.autofill.inputs import is_pinnable
from evencall.features.autofill.position_schemas import (
    CallSpread,
    DayOrigin,
    PositionProposal,
    ProposalDay,
    Relaxation,
    RelaxationKind,
    SpreadKind,
)
from evencall.features.autofill.results import RunResult

RELAXATION_BY_CONFLICT = {
    ConflictKind.SPLIT_BLOCK: RelaxationKind.SPLIT_BLOCK,
    # Week blocks that adjoin are the only run above the limit that a solver can propose.
    ConflictKind.CONSECUTIVE_LIMIT: RelaxationKind.ADJOINING_BLOCKS,
    ConflictKind.LIMIT_EXCEEDED: RelaxationKind.LIMIT_EXCEEDED,
    ConflictKind.SHORT_REST: RelaxationKind.SHORT_REST,
    ConflictKind.TIME_OFF_EVE: RelaxationKind.TIME_OFF_EVE,
}


def build_position_proposal(
    result: RunResult, month: DateRange, definitions: list[SlotDefinition]
) -> PositionProposal:
    """`definitions` are the position's slots in `month`."""
    position_id = definitions[0].slot.position_id
    assigned = [item for item in definitions if item.slot in result.assignments]
    ranks = [
        member_ranks[item.slot.date.weekday()]
        for item in assigned
        if not item.is_weekend
        and (member_ranks := result.final.weekday_ranks[result.assignments[item.slot]])
    ]
    return PositionProposal(
        position_id=position_id,
        tally_id=result.final.calendar.positions[position_id].tally_id,
        days=[_build_day(result, definition) for definition in definitions],
        spread=_compute_spread(result, position_id, month),
        holidays=list(explain_holidays(result, position_id, month)),
        ranked_day_count=len(ranks),
        preferred_day_count=sum(rank <= MAX_PREFERRED_RANK for rank in ranks),
        relaxations=_list_relaxations(result, assigned),
    )


def _build_day(result: RunResult, definition: SlotDefinition) -> ProposalDay:
    inputs, slot = result.inputs, definition.slot
    kinds = {conflict.kind for conflict in _find_conflicts(result, definition)}
    is_draft = format_month(slot.date) not in inputs.complete_months
    block_slots = result.final.calendar.list_block_slots(slot) if definition.block_period else None
    call = result.snapshot.schedule.staffed_calls.get(slot)
    return ProposalDay(
        date=slot.date,
        member_id=result.snapshot.assignments.get(slot),
        origin=result.get_origin(slot),
        conflict_kinds=[kind for kind in ConflictKind if kind in kinds] if kinds else [],
        previous_member_id=inputs.stored_calls[slot].member_id,
        block_start_date=block_slots[0].date if block_slots else None,
        is_pinnable=is_draft and is_pinnable(inputs.stored_calls[slot], inputs.now),
        is_partly_open=call is not None and call.is_open_after(definition.starts_at),
    )


def _find_conflicts(result: RunResult, definition: SlotDefinition) -> Iterator[Conflict]:
    snapshot, slot = result.snapshot, definition.slot
    member_id, origin = snapshot.assignments.get(slot), result.get_origin(slot)
    if member_id is None and origin is DayOrigin.PROPOSED:
        for eligible_id in result.calls.finder.list_eligible_ids(slot):
            yield from list_hard_conflicts(snapshot.list_conflicts(eligible_id, slot))[:1]
    elif member_id and origin is DayOrigin.PINNED:
        yield from snapshot.list_conflicts(member_id, slot)
    elif member_id and origin is DayOrigin.KEPT and definition.starts_at > result.inputs.now:
        for segment in snapshot.schedule.staffed_calls[slot].segments:
            if segment.member_id == member_id:
                yield from snapshot.find_availability_conflicts(member_id, slot, segment)


def _list_relaxations(result: RunResult, assigned: list[SlotDefinition]) -> list[Relaxation]:
    dates_by_key: dict[tuple[RelaxationKind, str, str | None], list[date]] = defaultdict(list)
    for definition in assigned:
        slot, member_id = definition.slot, result.assignments[definition.slot]
        for conflict in result.snapshot.list_conflicts(member_id, slot):
            if kind := RELAXATION_BY_CONFLICT.get(conflict.kind):
                dates_by_key[kind, member_id, conflict.limit_id].append(slot.date)
        if definition.is_holiday and (result.find_holiday_allowance(member_id, slot) or 0) < 0:
            dates_by_key[RelaxationKind.HOLIDAY_ABOVE_CAP, member_id, None].append(slot.date)
    return [
        Relaxation(kind=kind, member_id=member_id, dates=dates, limit_id=limit_id)
        for (kind, member_id, limit_id), dates in dates_by_key.items()
    ]


def _compute_spread(result: RunResult, position_id: str, month: DateRange) -> CallSpread | None:
    if format_month(month.start) in result.inputs.complete_months:
        return None
    tally = next(
        item
        for item in result.tallies
        if position_id in item.position_ids and month.start in item.year
    )
    slots = [slot for slot in result.list_slots(month) if slot.position_id in tally.position_ids]
    member_ids = result.collect_available_ids(slots)
    if not member_ids:
        return None
    calls = list(filter(None, map(result.snapshot.schedule.staffed_calls.get, slots)))
    counts = count_calls(calls)
    call_counts = [round(counts[member_id].call_count) for member_id in member_ids]
    if max(call_counts) - min(call_counts) <= 1:
        kind = SpreadKind.EVEN
    elif _has_fair_points(result, tally, calls, member_ids):
        kind = SpreadKind.BY_SHARE
    else:
        kind = SpreadKind.UNEVEN
    return CallSpread(
        kind=kind,
        min_call_count=min(call_counts),
        max_call_count=max(call_counts),
        has_later_month=_has_later_open_slot(result, tally, month),
    )


def _has_later_open_slot(result: RunResult, tally: TallyShares, month: DateRange) -> bool:
    schedule = result.inputs.fill.snapshot.schedule
    later_dates = DateRange(month.end + ONE_DAY, tally.year.end)
    slots = (Slot(position_id, day) for day in later_dates for position_id in tally.position_ids)
    return any(
        slot not in schedule.staffed_calls and schedule.calendar.find_slot(slot) for slot in slots
    )


def _has_fair_points(
    result: RunResult, tally: TallyShares, calls: list[ResolvedCall], member_ids: set[str]
) -> bool:
    points = {c.slot: c.definition.points * sum(c.compute_fractions().values()) for c in calls}
    shares, counts = tally.compute_shares(points), count_calls(calls)
    return all(
        floor(share) <= counts[member_id].points <= ceil(share)
        for member_id, share in zip(result.calls.member_ids, shares, strict=True)
        if member_id in member_ids
    )
