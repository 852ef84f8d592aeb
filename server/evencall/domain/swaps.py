"""What a swap moves, and the conflicts that the move causes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from evencall.domain.conflicts import Conflict, ConflictKind, ScheduleSnapshot
from evencall.domain.dates import DateRange
from evencall.domain.rules import RULE_MARGIN_DAYS, find_run
from evencall.domain.slots import AssignmentUpdates, Slot

# These conflicts prevent a swap. Every other kind is a warning.
BLOCKING_CONFLICT_KINDS = {
    ConflictKind.MEMBER_REMOVED,
    ConflictKind.NOT_ELIGIBLE,
    ConflictKind.NO_CALL_SHARE,
}


@dataclass(frozen=True)
class Call:
    """One position on one date, or on consecutive dates of one weekend block."""

    position_id: str
    start_date: date
    end_date: date

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)

    @property
    def slots(self) -> list[Slot]:
        return [Slot(self.position_id, day) for day in self.dates]

    def has_overlap(self, other: "Call") -> bool:
        return not set(self.slots).isdisjoint(other.slots)


@dataclass(frozen=True)
class Transfer:
    """A call and the member who receives it. A trade is two transfers."""

    call: Call
    member_id: str


@dataclass(frozen=True)
class MemberConflict:
    member_id: str
    conflict: Conflict


def compute_date_span(calls: Sequence[Call]) -> DateRange:
    return DateRange(min(call.start_date for call in calls), max(call.end_date for call in calls))


def build_updates(transfers: Sequence[Transfer]) -> AssignmentUpdates:
    return {slot: transfer.member_id for transfer in transfers for slot in transfer.call.slots}


def list_movable_calls(
    snapshot: ScheduleSnapshot, slot: Slot, current_shift_date: date
) -> list[Call]:
    """Return the calls that contain the future `slot`: its holder's block, if any, then its day."""
    holder_id = snapshot.assignments[slot]
    held_block_dates = {
        day
        for day in snapshot.rules.find_weekend_block(slot.date) or ()
        if day > current_shift_date
        and snapshot.assignments.get(Slot(slot.position_id, day)) == holder_id
    }
    run = find_run(held_block_dates, slot.date)
    day_call = Call(slot.position_id, slot.date, slot.date)
    return [Call(slot.position_id, run.start, run.end), day_call] if len(run) > 1 else [day_call]


def list_transfer_conflicts(
    snapshot: ScheduleSnapshot, transfers: Sequence[Transfer]
) -> list[MemberConflict]:
    """Return the receivers' distinct conflicts in the schedule after all `transfers`."""
    updated_snapshot = _narrow_snapshot(snapshot, transfers).apply_updates(build_updates(transfers))
    conflicts = (
        MemberConflict(transfer.member_id, conflict)
        for transfer in transfers
        for slot in transfer.call.slots
        for conflict in updated_snapshot.list_conflicts(transfer.member_id, slot)
    )
    return list(dict.fromkeys(conflicts))


def _narrow_snapshot(snapshot: ScheduleSnapshot, transfers: Sequence[Transfer]) -> ScheduleSnapshot:
    """Keep only the assignments that can conflict; a trade list evaluates hundreds of options."""
    dates = {day for item in transfers for day in item.call.dates.add_margin(RULE_MARGIN_DAYS)}
    assignments = snapshot.assignments
    nearby_assignments = {slot: assignments[slot] for slot in assignments if slot.date in dates}
    return replace(snapshot, assignments=nearby_assignments)


def is_receiver_eligible(snapshot: ScheduleSnapshot, transfer: Transfer) -> bool:
    return _find_availability_conflict_kinds(snapshot, transfer).isdisjoint(BLOCKING_CONFLICT_KINDS)


def is_receiver_available(snapshot: ScheduleSnapshot, transfer: Transfer) -> bool:
    """Return whether the receiver is eligible, not out and not on call in another group."""
    return not _find_availability_conflict_kinds(snapshot, transfer)


def _find_availability_conflict_kinds(
    snapshot: ScheduleSnapshot, transfer: Transfer
) -> set[ConflictKind]:
    return {
        conflict.kind
        for slot in transfer.call.slots
        for conflict in snapshot.find_availability_conflicts(transfer.member_id, slot)
    }
