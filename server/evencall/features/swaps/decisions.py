"""Accepts, declines, withdraws, approves and rejects a request, under the group's row lock."""

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_swap, publish_swap_change, release_recipient
from evencall.core.swaps.policy import SwapAction, SwapPolicy, load_swap_policy
from evencall.core.swaps.queries import get_swap
from evencall.domain.notices import NoticeKind
from evencall.domain.swaps import build_updates
from evencall.infrastructure.errors import ConflictError, ForbiddenError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.swap import SwapRequest, SwapStatus


def decide_swap(
    context: MemberContext, swap_id: str, action: SwapAction, seen_recipient_id: str | None
) -> SwapRequest:
    swap = get_swap(context, swap_id)
    policy = load_swap_policy(context, swap.calls)
    _require_action(context, policy, swap, action)
    if seen_recipient_id not in (None, swap.recipient_member_id):
        detail = f"swap_id={swap.id} has recipient_member_id={swap.recipient_member_id}"
        raise ConflictError("swap_recipient_changed", detail)
    match action:
        case SwapAction.ACCEPT:
            _accept_swap(context, policy, swap)
        case SwapAction.APPROVE:
            _apply_swap(context, policy, swap)
        case SwapAction.DECLINE:
            _decline_swap(context, policy, swap)
        case SwapAction.REJECT:
            close_swap(context, swap, SwapStatus.REJECTED)
        case SwapAction.WITHDRAW:
            close_swap(context, swap, SwapStatus.WITHDRAWN)
    return swap


def _require_action(
    context: MemberContext, policy: SwapPolicy, swap: SwapRequest, action: SwapAction
) -> None:
    status = swap.compute_status(policy.snapshot.schedule.calendar, policy.now)
    detail = f"swap_id={swap.id} has status={status}"
    if not policy.is_open(swap):
        raise ConflictError("swap_closed", detail, {"status": status})
    if action is SwapAction.ACCEPT and status is SwapStatus.AWAITING_APPROVAL:
        raise ConflictError("swap_already_accepted", detail)
    if action not in policy.list_actions(swap, context.actor.id):
        detail += f"; action={action} is not allowed for member_id={context.actor.id}"
        raise ForbiddenError("swap_action_denied", detail)


def _accept_swap(context: MemberContext, policy: SwapPolicy, swap: SwapRequest) -> None:
    """The consent of a party who may approve the swap at this moment is its approval."""
    swap.recipient_member_id = context.actor.id
    approver_ids = policy.list_approver_ids(swap)
    if context.actor.id in approver_ids:
        _apply_swap(context, policy, swap)
    elif swap.requester_member_id in approver_ids:
        requester = get_active_member(context, swap.requester_member_id)
        _apply_swap(MemberContext(context.transaction, context.group, requester), policy, swap)
    else:
        policy.require_eligible_receivers(policy.list_transfers(swap, context.actor.id))
        swap.status = SwapStatus.AWAITING_APPROVAL
        publish_swap_change(context, swap, NoticeKind.SWAP_AWAITING_APPROVAL, approver_ids)


def _apply_swap(context: MemberContext, policy: SwapPolicy, swap: SwapRequest) -> None:
    """Write both halves as one change set, whose actor is the approver. No month is unlocked."""
    assert swap.recipient_member_id is not None
    transfers = policy.list_transfers(swap, swap.recipient_member_id)
    policy.require_eligible_receivers(transfers)
    updates, covers = build_updates(policy.snapshot.schedule, transfers)
    if intervals := transfers[0].cover_intervals:
        # Fewer hours than were requested can be left, as when the cover has begun.
        call = policy.snapshot.schedule.staffed_calls[swap.slots[0]]
        swap.set_cover_hours(call.definition, intervals)
    # Resolved before the write, which closes the unresolved requests for these slots.
    swap.status = SwapStatus.APPLIED
    swap.resolved_at = context.now
    kind = ChangeKind.COVER if swap.is_cover else ChangeKind.SWAP
    if write_assignments(context, updates, kind, covers) is None:
        raise ConflictError("cover_no_hours", f"swap_id={swap.id} has no hours left to cover")
    if policy.is_urgent_cover(swap) and (approver := policy.get_configured_approver(swap)):
        member_ids = policy.list_role_member_ids(approver) - {*swap.party_ids, context.actor.id}
        publish_swap_change(context, swap, NoticeKind.SWAP_APPLIED, member_ids)


def _decline_swap(context: MemberContext, policy: SwapPolicy, swap: SwapRequest) -> None:
    """An offer stays open until the last of its recipients declines."""
    if swap.recipient_member_id:
        release_recipient(context, policy, swap, SwapStatus.DECLINED)
    elif policy.list_recipient_ids(swap) == {context.actor.id}:
        close_swap(context, swap, SwapStatus.DECLINED)
    else:
        swap.declined_member_ids = [*swap.declined_member_ids, context.actor.id]
        context.publish_change(EventType.SCHEDULE_CHANGED)
