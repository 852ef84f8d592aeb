"""What a change of settings does to the calls that are already scheduled."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from enum import StrEnum

from evencall.domain.dates import DateRange
from evencall.domain.effective_dates import clip_shift
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.slots import Slot


class EffectKind(StrEnum):
    CALL_REMOVED = "call_removed"
    # A new, open slot among the scheduled dates.
    SLOT_ADDED = "slot_added"
    HOURS_CHANGED = "hours_changed"
    BLOCK_CHANGED = "block_changed"
    POINTS_CHANGED = "points_changed"
    HOLIDAY_ADDED = "holiday_added"
    HOLIDAY_REMOVED = "holiday_removed"


def collect_effects(
    before: Schedule, after: Schedule, scheduled_dates: DateRange
) -> dict[EffectKind, list[Slot]]:
    """Return the affected slots of each kind that has any, in date order."""
    slots_by_kind = defaultdict(list)
    for call in before.list_staffed_calls():
        for kind in _list_call_effects(call, after.find_call(call.slot)):
            slots_by_kind[kind].append(call.slot)
    for definition in after.calendar.list_slots(scheduled_dates):
        if not before.calendar.find_slot(definition.slot):
            slots_by_kind[EffectKind.SLOT_ADDED].append(definition.slot)
    return {kind: slots_by_kind[kind] for kind in EffectKind if kind in slots_by_kind}


def count_rewritten_calls(before: Schedule, after: Schedule, now: datetime) -> int:
    """Return the number of calls that differ in what was worked until `now`."""
    changed_calls = (
        (call.definition, after.calendar.find_slot(slot))
        for slot, call in before.staffed_calls.items()
    )
    return sum(
        old.starts_at <= now and (new is None or clip_shift(new, now) != clip_shift(old, now))
        for old, new in changed_calls
    )


def find_members_on_call(schedule: Schedule, instant: datetime) -> dict[str, str]:
    """Return the member ids by position id."""
    return {
        slot.position_id: segment.member_id
        for slot, call in schedule.staffed_calls.items()
        if (segment := call.find_segment(instant)) and segment.member_id
    }


def find_moved_members(before: Schedule, after: Schedule) -> dict[str, Slot]:
    """Return the first slot of each member whose hours move. A removed call is not a move."""
    first_slots: dict[str, Slot] = {}
    for call in before.list_staffed_calls():
        if changed_call := after.find_call(call.slot):
            for segment in set(call.segments) ^ set(changed_call.segments):
                if segment.member_id:
                    first_slots.setdefault(segment.member_id, call.slot)
    return first_slots


def _list_call_effects(call: ResolvedCall, changed: ResolvedCall | None) -> Iterator[EffectKind]:
    if changed is None:
        yield EffectKind.CALL_REMOVED
        return
    old, new = call.definition, changed.definition
    if (old.starts_at, old.ends_at) != (new.starts_at, new.ends_at):
        yield EffectKind.HOURS_CHANGED
    if (old.block_period, old.is_weekend) != (new.block_period, new.is_weekend):
        yield EffectKind.BLOCK_CHANGED
    if old.points != new.points:
        yield EffectKind.POINTS_CHANGED
    if old.is_holiday != new.is_holiday:
        yield EffectKind.HOLIDAY_ADDED if new.is_holiday else EffectKind.HOLIDAY_REMOVED
