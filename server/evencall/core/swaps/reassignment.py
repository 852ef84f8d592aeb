"""What a write to the schedule does to the requests that name its slots."""

from collections.abc import Collection
from datetime import datetime

from evencall.core.contexts import GroupContext
from evencall.core.schedule.reader import load_schedule
from evencall.core.swaps.closing import close_swap
from evencall.core.swaps.queries import list_swaps_for_slots
from evencall.domain.covers import list_member_intervals, truncate_to_minute
from evencall.domain.schedule import Schedule
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
from evencall.models.swap import SwapRequest, SwapStatus

APPLIED_STATUSES = (SwapStatus.APPLIED, SwapStatus.SUPERSEDED)
UNRESOLVED_STATUSES = (SwapStatus.PENDING, SwapStatus.AWAITING_APPROVAL)


def list_affected_swaps(context: GroupContext, slots: Collection[Slot]) -> list[SwapRequest]:
    """Return the unresolved and the applied requests that name one of `slots`."""
    return list_swaps_for_slots(context, slots, UNRESOLVED_STATUSES + APPLIED_STATUSES)


def list_swapped_slots(
    swaps: Collection[SwapRequest], schedule: Schedule, slots: Collection[Slot]
) -> set[Slot]:
    """Return those of `slots` that their holder in `schedule` received through one of `swaps`."""
    return {
        slot
        for swap in swaps
        if swap.status in APPLIED_STATUSES
        for slot, member_id in swap.receiver_ids.items()
        if slot in slots and schedule.assignments.get(slot) == member_id
    }


def update_swap_statuses(
    context: GroupContext,
    swaps: Collection[SwapRequest],
    kind: ChangeKind,
    before: Schedule,
    after: Schedule,
    slots: Collection[Slot],
    notified_member_ids: Collection[str],
) -> None:
    """Close the `swaps` that the write of `slots` made impossible, and supersede applied ones."""
    reassigned_slots = {
        slot for slot in slots if before.assignments.get(slot) != after.assignments.get(slot)
    }
    minute, applied_swaps = truncate_to_minute(context.now), []
    for swap in swaps:
        if not swap.is_cover and reassigned_slots.isdisjoint(swap.slots):
            continue
        if swap.status in APPLIED_STATUSES:
            applied_swaps.append(swap)
        elif not (
            swap.is_cover and _has_cover_hours(after, swap, swap.requester_member_id, minute)
        ):
            close_swap(context, swap, SwapStatus.REASSIGNED, notified_member_ids)
    # A member who passes a call on does not overwrite the swap that gave it to them.
    if applied_swaps and kind is not ChangeKind.SWAP:
        _update_applied_swaps(context, applied_swaps)


def _update_applied_swaps(context: GroupContext, swaps: Collection[SwapRequest]) -> None:
    """A superseded swap is applied again once its calls are restored, as by an undo."""
    schedule = load_schedule(context, {slot.date for swap in swaps for slot in swap.slots})
    for swap in swaps:
        status = SwapStatus.APPLIED if _is_in_effect(schedule, swap) else SwapStatus.SUPERSEDED
        if status is not swap.status:
            swap.status, swap.resolved_at = status, context.now


def _is_in_effect(schedule: Schedule, swap: SwapRequest) -> bool:
    if swap.is_cover:
        return _has_cover_hours(schedule, swap, swap.recipient_member_id)
    return swap.receiver_ids.items() <= schedule.assignments.items()


def _has_cover_hours(
    schedule: Schedule, swap: SwapRequest, member_id: str | None, since: datetime | None = None
) -> bool:
    call = schedule.find_call(swap.slots[0])
    if call is None:
        return False
    interval = swap.compute_cover_interval(call.definition).compute_overlap(since, None)
    return bool(list_member_intervals(call, member_id, interval))
