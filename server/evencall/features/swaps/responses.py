"""Builds what one member sees of swap requests."""

from collections.abc import Sequence

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.swaps.queries import (
    list_recently_resolved_swaps,
    list_unresolved_swaps,
)
from evencall.domain.permissions import Permission
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.swaps import Call, Transfer, list_transfer_conflicts
from evencall.features.swaps.policy import SwapAction, SwapPolicy, load_swap_policy
from evencall.features.swaps.schemas import (
    SwapCallResponse,
    SwapConflictResponse,
    SwapResponse,
)
from evencall.models.swap import SwapRequest, SwapStatus


def list_visible_swaps(context: MemberContext) -> list[SwapResponse]:
    """Return the actor's own requests, those they can act on and, for an editor, accepted ones."""
    swaps = [*list_unresolved_swaps(context), *list_recently_resolved_swaps(context)]
    is_editor = context.has_permission(Permission.EDIT_SCHEDULE)
    return [
        swap
        for swap in build_swap_responses(context, swaps)
        if swap.actions
        or context.actor.id in (swap.requester_member_id, swap.recipient_member_id)
        or (is_editor and swap.status is SwapStatus.AWAITING_APPROVAL)
    ]


def build_swap_responses(
    context: MemberContext, swaps: Sequence[SwapRequest]
) -> list[SwapResponse]:
    responses = {swap.id: _build_base_response(context, swap) for swap in swaps}
    if open_swaps := [swap for swap in swaps if swap.is_open(context.current_shift_date)]:
        policy = load_swap_policy(context, [call for swap in open_swaps for call in swap.calls])
        for swap in open_swaps:
            _add_open_swap_fields(responses[swap.id], swap, policy, context.actor.id)
    return list(responses.values())


def _build_base_response(context: GroupContext, swap: SwapRequest) -> SwapResponse:
    return SwapResponse(
        id=swap.id,
        kind=swap.kind,
        status=swap.compute_status(context.current_shift_date),
        requester_member_id=swap.requester_member_id,
        recipient_member_id=swap.recipient_member_id,
        call=build_call_response(context, swap.call),
        return_call=build_call_response(context, swap.return_call) if swap.return_call else None,
        created_at=swap.created_at,
        approver=None,
        conflicts=[],
        actions=[],
    )


def _add_open_swap_fields(
    response: SwapResponse, swap: SwapRequest, policy: SwapPolicy, viewer_member_id: str
) -> None:
    response.actions = policy.list_actions(swap, viewer_member_id)
    can_accept = SwapAction.ACCEPT in response.actions
    recipient_id = viewer_member_id if can_accept else swap.recipient_member_id
    if policy.list_approver_ids(swap).isdisjoint({swap.requester_member_id, recipient_id}):
        response.approver = policy.get_required_approver(swap)
    if recipient_id:
        transfers = swap.list_transfers(recipient_id)
        response.conflicts = build_conflict_responses(policy.snapshot, transfers)


def build_call_response(context: GroupContext, call: Call) -> SwapCallResponse:
    holidays = context.group.calendar.list_holidays(call.dates)
    return SwapCallResponse(
        position_id=call.position_id,
        start_date=call.start_date,
        end_date=call.end_date,
        holiday_labels=[holiday.label for holiday in holidays],
    )


def build_conflict_responses(
    snapshot: ScheduleSnapshot, transfers: Sequence[Transfer]
) -> list[SwapConflictResponse]:
    conflicts = list_transfer_conflicts(snapshot, transfers)
    return [SwapConflictResponse.model_validate(conflict) for conflict in conflicts]
