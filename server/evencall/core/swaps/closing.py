"""Resolves swap requests, including those that another change has made impossible."""

from collections.abc import Collection, Iterable

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.swaps.policy import SwapPolicy, load_swap_policy
from evencall.core.swaps.queries import list_unresolved_swaps
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.swaps import is_receiver_eligible, list_movable_calls
from evencall.infrastructure.events import EventType
from evencall.models.swap import SwapKind, SwapRequest, SwapStatus


def publish_swap_change(
    context: GroupContext, swap: SwapRequest, kind: NoticeKind, member_ids: Iterable[str]
) -> None:
    """Update the group's open clients, and send a notice of `kind` to `member_ids`."""
    context.publish_change(EventType.SCHEDULE_CHANGED)
    queue_notice(context, kind, member_ids, format_month(swap.dates[0]))


def close_swap(
    context: GroupContext,
    swap: SwapRequest,
    status: SwapStatus,
    notified_member_ids: Collection[str] = (),
) -> None:
    """Resolve `swap` without applying it. Notify the parties who do not already know."""
    swap.status = status
    swap.resolved_at = context.now
    member_ids = swap.party_ids - {context.actor_member_id, *notified_member_ids}
    publish_swap_change(context, swap, NoticeKind.SWAP_CLOSED, member_ids)


def release_recipient(
    context: GroupContext, policy: SwapPolicy, swap: SwapRequest, status: SwapStatus
) -> None:
    """Reopen an accepted offer that another colleague can take; else close it with `status`."""
    assert swap.recipient_member_id is not None
    can_reopen = swap.kind is SwapKind.OFFER and policy.is_open(swap)
    if can_reopen and (recipient_ids := policy.list_offer_recipient_ids(swap)):
        swap.declined_member_ids = [*swap.declined_member_ids, swap.recipient_member_id]
        swap.recipient_member_id = None
        swap.status = SwapStatus.PENDING
        member_ids = {swap.requester_member_id, *recipient_ids}
        publish_swap_change(context, swap, NoticeKind.SWAP_REOPENED, member_ids)
    else:
        close_swap(context, swap, status)


def close_swaps_for_member(context: GroupContext, member_id: str) -> None:
    """End the departing member's part in every unresolved request."""
    swaps = [swap for swap in list_unresolved_swaps(context) if member_id in swap.party_ids]
    if not swaps:
        return
    policy = load_swap_policy(context, [call for swap in swaps for call in swap.calls])
    for swap in swaps:
        if member_id == swap.requester_member_id:
            close_swap(context, swap, SwapStatus.MEMBER_REMOVED)
        else:
            release_recipient(context, policy, swap, SwapStatus.MEMBER_REMOVED)


def close_overdue_swaps(context: GroupContext) -> None:
    """Close the swaps whose shift has begun, and the cover requests whose hours are over."""
    calendar = load_slot_calendar(context)
    for swap in list_unresolved_swaps(context):
        if not swap.is_open(calendar, context.now):
            close_swap(context, swap, swap.compute_status(calendar, context.now))


def close_impossible_swaps(context: GroupContext) -> None:
    """Close the requests that a change of hours, blocks or eligibility has made impossible."""
    swaps = list_unresolved_swaps(context)
    if not swaps:
        return
    policy = load_swap_policy(context, [call for swap in swaps for call in swap.calls])
    for swap in swaps:
        if not (policy.is_open(swap) and _has_movable_calls(policy, swap)):
            close_swap(context, swap, SwapStatus.SETTINGS_CHANGED)
        elif swap.recipient_member_id and not all(
            is_receiver_eligible(policy.snapshot, transfer)
            for transfer in policy.list_transfers(swap, swap.recipient_member_id)
        ):
            release_recipient(context, policy, swap, SwapStatus.SETTINGS_CHANGED)


def _has_movable_calls(policy: SwapPolicy, swap: SwapRequest) -> bool:
    return swap.is_cover or all(
        call in list_movable_calls(policy.snapshot.schedule, call.slots[0], policy.now)
        for call in swap.calls
    )
