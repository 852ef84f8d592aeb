"""What a swap or a cover moves, and the conflicts that the move causes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.covers import Interval, append_covers
from evencall.domain.dates import DateRange
from evencall.domain.schedule import CoverUpdates, Schedule
from evencall.domain.segments import Segment
from evencall.domain.slot_calendar import SlotCalendar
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
    """One position on one date, or on several dates of one block."""

    position_id: str
    # In ascending order, and not always consecutive.
    dates: tuple[date, ...]

    @property
    def slots(self) -> list[Slot]:
        return [Slot(self.position_id, day) for day in self.dates]

    def has_overlap(self, other: "Call") -> bool:
        return not set(self.slots).isdisjoint(other.slots)

    def has_started(self, calendar: SlotCalendar, now: datetime) -> bool:
        definitions = filter(None, map(calendar.find_slot, self.slots))
        return any(definition.starts_at <= now for definition in definitions)


@dataclass(frozen=True)
class Transfer:
    """A call and the member who receives it. A trade is two transfers."""

    call: Call
    member_id: str
    # The hours that the member covers in the call's only slot. None if they become its holder.
    cover_intervals: Sequence[Interval] | None = None

    def list_segments(self) -> list[tuple[Slot, Segment | None]]:
        """Return what the member would work; None is the whole shift."""
        if self.cover_intervals is None:
            return [(slot, None) for slot in self.call.slots]
        slot = self.call.slots[0]
        return [(slot, Segment(self.member_id, *item)) for item in self.cover_intervals]


@dataclass(frozen=True)
class MemberConflict:
    member_id: str
    conflict: Conflict


def compute_date_span(calls: Sequence[Call]) -> DateRange:
    return DateRange(min(call.dates[0] for call in calls), max(call.dates[-1] for call in calls))


def build_updates(
    schedule: Schedule, transfers: Sequence[Transfer]
) -> tuple[AssignmentUpdates, CoverUpdates]:
    updates: AssignmentUpdates = {}
    covers = {}
    for transfer in transfers:
        if transfer.cover_intervals is None:
            updates |= dict.fromkeys(transfer.call.slots, transfer.member_id)
        elif call := schedule.find_call(transfer.call.slots[0]):
            covers[call.slot] = append_covers(call, transfer.member_id, transfer.cover_intervals)
    return updates, covers


def list_movable_calls(schedule: Schedule, slot: Slot, now: datetime) -> list[Call]:
    """Return what the holder of `slot` can swap: their shifts in its block, then `slot` alone.

    Shifts that have begun are left out.
    """
    holder_id = schedule.find_holder_id(slot)
    calls = filter(None, map(schedule.find_call, schedule.calendar.list_block_slots(slot)))
    dates = tuple(
        call.slot.date
        for call in calls
        if call.member_id == holder_id and call.definition.starts_at > now
    )
    choices = [dates, (slot.date,)] if slot.date in dates else [dates]
    return [Call(slot.position_id, item) for item in dict.fromkeys(choices) if item]


def list_transfer_conflicts(
    snapshot: ScheduleSnapshot, transfers: Sequence[Transfer]
) -> list[MemberConflict]:
    """Return the receivers' distinct conflicts in the schedule after all `transfers`."""
    updates = build_updates(snapshot.schedule, transfers)
    updated_snapshot = snapshot.preview_updates([item.member_id for item in transfers], *updates)
    conflicts = (
        MemberConflict(transfer.member_id, conflict)
        for transfer in transfers
        for slot, segment in transfer.list_segments()
        for conflict in updated_snapshot.list_conflicts(transfer.member_id, slot, segment)
        # A cover leaves the block with its holder.
        if not (segment and conflict.kind is ConflictKind.SPLIT_BLOCK)
    )
    return list(dict.fromkeys(conflicts))


def is_receiver_eligible(snapshot: ScheduleSnapshot, transfer: Transfer) -> bool:
    return _find_availability_conflict_kinds(snapshot, transfer).isdisjoint(BLOCKING_CONFLICT_KINDS)


def is_receiver_available(snapshot: ScheduleSnapshot, transfer: Transfer) -> bool:
    """Return whether the receiver is eligible, not out and not on call in another group."""
    return _find_availability_conflict_kinds(snapshot, transfer) <= {ConflictKind.REST_HOURS}


def _find_availability_conflict_kinds(
    snapshot: ScheduleSnapshot, transfer: Transfer
) -> set[ConflictKind]:
    return {
        conflict.kind
        for slot, segment in transfer.list_segments()
        for conflict in snapshot.find_availability_conflicts(transfer.member_id, slot, segment)
    }
