"""What a swap moves, and the conflicts that the move causes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.rules import find_run
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.domain.snapshot import ScheduleSnapshot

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
        for _, day in snapshot.schedule.calendar.list_block_slots(slot)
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
    """Keep only the calls that can conflict; a trade list evaluates hundreds of options."""
    schedule = snapshot.schedule
    slots = {
        call.slot for item in transfers for call, _ in schedule.list_member_segments(item.member_id)
    }
    for transfer in transfers:
        for slot in transfer.call.slots:
            slots.update(schedule.calendar.list_block_slots(slot))
    stored_calls = {
        slot: schedule.stored_calls[slot] for slot in sorted(slots) if slot in schedule.stored_calls
    }
    return replace(snapshot, schedule=replace(schedule, stored_calls=stored_calls))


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
