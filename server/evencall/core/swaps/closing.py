"""Resolves swap requests, including those that another change has made impossible."""

from collections.abc import Collection, Iterable, Sequence

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.core.swaps.queries import list_unresolved_swaps
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.slots import Slot
from evencall.infrastructure.events import EventType
from evencall.models.swap import SwapRequest, SwapStatus


def publish_swap_change(
    context: GroupContext, swap: SwapRequest, kind: NoticeKind, member_ids: Iterable[str]
) -> None:
    """Update the group's open clients, and send a notice of `kind` to `member_ids`."""
    context.publish_change(EventType.SCHEDULE_CHANGED)
    queue_notice(context, kind, member_ids, format_month(swap.start_date))


def close_swaps(context: GroupContext, swaps: Sequence[SwapRequest], status: SwapStatus) -> None:
    """Resolve `swaps` without applying them, and notify every party but the actor."""
    for swap in swaps:
        swap.status = status
        swap.resolved_at = context.now
        member_ids = swap.party_ids - {context.actor_member_id}
        publish_swap_change(context, swap, NoticeKind.SWAP_CLOSED, member_ids)


def close_swaps_for_slots(context: GroupContext, slots: Collection[Slot]) -> None:
    """Close every unresolved request that names one of the reassigned `slots`."""
    swaps = [
        swap for swap in list_unresolved_swaps(context) if any(slot in slots for slot in swap.slots)
    ]
    close_swaps(context, swaps, SwapStatus.REASSIGNED)


def close_swaps_for_member(context: GroupContext, member_id: str) -> None:
    """Close every unresolved request to which the departing member is a party."""
    swaps = [swap for swap in list_unresolved_swaps(context) if member_id in swap.party_ids]
    close_swaps(context, swaps, SwapStatus.MEMBER_REMOVED)


def close_swaps_for_started_shifts(context: GroupContext) -> None:
    today = context.current_shift_date
    swaps = [swap for swap in list_unresolved_swaps(context) if not swap.is_open(today)]
    close_swaps(context, swaps, SwapStatus.SHIFT_STARTED)
