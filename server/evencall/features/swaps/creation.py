"""Creates a swap request."""

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.swaps.closing import close_swaps_for_started_shifts, publish_swap_change
from evencall.core.swaps.queries import list_open_swaps
from evencall.domain.notices import NoticeKind
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.swaps import Call, list_movable_calls
from evencall.features.swaps.policy import SwapPolicy, load_swap_policy
from evencall.features.swaps.schemas import SwapInput
from evencall.infrastructure.errors import ConflictError, InvalidInputError
from evencall.models.swap import SwapKind, SwapRequest, SwapStatus


def create_swap(context: MemberContext, body: SwapInput) -> SwapRequest:
    """Return the new request. Repeating an open request returns it and notifies nobody."""
    swap = _build_swap(context, body)
    policy = load_swap_policy(context, swap.calls)
    require_movable_call(context, policy.snapshot, swap.call, context.actor.id)
    close_swaps_for_started_shifts(context)
    if existing_swap := _find_overlapping_swap(context, swap.call):
        if _is_same_request(existing_swap, swap):
            return existing_swap
        detail = f"swap_id={existing_swap.id} is open for start_date={existing_swap.start_date}"
        raise ConflictError("swap_already_requested", detail)
    _validate_recipient(context, policy, swap)
    context.session.add(swap)
    publish_swap_change(context, swap, NoticeKind.SWAP_REQUESTED, policy.list_recipient_ids(swap))
    return swap


def require_movable_call(
    context: GroupContext, snapshot: ScheduleSnapshot, call: Call, holder_member_id: str
) -> None:
    get_position(context, call.position_id)
    today = context.current_shift_date
    if any(snapshot.assignments.get(slot) != holder_member_id for slot in call.slots):
        detail = f"member_id={holder_member_id} does not hold {call}"
        raise ConflictError("swap_call_reassigned", detail)
    if call.start_date <= today:
        raise ConflictError("swap_shift_started", f"shift of date={call.start_date} has started")
    if call not in list_movable_calls(snapshot, call.slots[0], today):
        raise InvalidInputError("invalid_input", f"{call} is neither a day nor a weekend block")


def _build_swap(context: MemberContext, body: SwapInput) -> SwapRequest:
    return SwapRequest(
        group_id=context.group.id,
        kind=body.kind,
        status=SwapStatus.PENDING,
        requester_member_id=context.actor.id,
        recipient_member_id=body.recipient_member_id,
        declined_member_ids=[],
        position_id=body.call.position_id,
        start_date=body.call.start_date,
        end_date=body.call.end_date,
        return_position_id=body.return_call and body.return_call.position_id,
        return_start_date=body.return_call and body.return_call.start_date,
        return_end_date=body.return_call and body.return_call.end_date,
        created_at=context.now,
    )


def _find_overlapping_swap(context: GroupContext, call: Call) -> SwapRequest | None:
    return next((swap for swap in list_open_swaps(context) if swap.call.has_overlap(call)), None)


def _is_same_request(existing_swap: SwapRequest, swap: SwapRequest) -> bool:
    has_same_parties = swap.kind is SwapKind.OFFER or existing_swap.party_ids == swap.party_ids
    return has_same_parties and (existing_swap.kind, existing_swap.calls) == (swap.kind, swap.calls)


def _validate_recipient(context: MemberContext, policy: SwapPolicy, swap: SwapRequest) -> None:
    if swap.recipient_member_id is None:
        if not policy.list_recipient_ids(swap):
            raise ConflictError("swap_no_recipients", f"no member is available for {swap.call}")
        return
    recipient = get_active_member(context, swap.recipient_member_id)
    if recipient.id == context.actor.id:
        raise InvalidInputError("invalid_input", "recipientMemberId must not be the requester")
    if swap.return_call:
        require_movable_call(context, policy.snapshot, swap.return_call, recipient.id)
    policy.require_eligible_receivers(swap.list_transfers(recipient.id))
