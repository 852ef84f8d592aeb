"""Creates a request for a swap or for cover."""

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.cover_hours import CoverHoursInput, get_call, resolve_cover_hours
from evencall.core.swaps.closing import close_overdue_swaps, publish_swap_change
from evencall.core.swaps.policy import SwapPolicy, load_swap_policy
from evencall.core.swaps.queries import list_unresolved_swaps
from evencall.domain.covers import list_member_intervals
from evencall.domain.notices import NoticeKind
from evencall.domain.schedule import Schedule
from evencall.domain.slots import Slot
from evencall.domain.swaps import Call, list_movable_calls
from evencall.features.swaps.schemas import SwapCallInput, SwapInput
from evencall.infrastructure.errors import ConflictError, InvalidInputError
from evencall.models.swap import SwapKind, SwapRequest, SwapStatus


def create_swap(context: MemberContext, body: SwapInput) -> SwapRequest:
    """Return the new request. Repeating an open request returns it and notifies nobody."""
    inputs = filter(None, (body.call, body.return_call))
    policy = load_swap_policy(
        context, [Call(item.position_id, tuple(item.dates)) for item in inputs]
    )
    swap = _build_swap(context, policy.snapshot.schedule, body)
    close_overdue_swaps(context)
    if existing_swap := _find_overlapping_swap(context, swap):
        if _is_same_request(existing_swap, swap):
            return existing_swap
        detail = f"swap_id={existing_swap.id} is open for date={existing_swap.dates[0]}"
        raise ConflictError("swap_already_requested", detail)
    if swap.recipient_member_id:
        policy.require_eligible_receivers(policy.list_transfers(swap, swap.recipient_member_id))
    context.session.add(swap)
    publish_swap_change(context, swap, NoticeKind.SWAP_REQUESTED, _get_recipient_ids(policy, swap))
    return swap


def get_movable_call(
    context: GroupContext, schedule: Schedule, call_input: SwapCallInput, holder_member_id: str
) -> Call:
    position_id = get_position(context, call_input.position_id).id
    bounds = Call(position_id, (call_input.start_date, call_input.end_date))
    if any(schedule.find_holder_id(slot) != holder_member_id for slot in bounds.slots):
        detail = f"member_id={holder_member_id} does not hold {bounds}"
        raise ConflictError("swap_call_reassigned", detail)
    if bounds.has_started(schedule.calendar, context.now):
        raise ConflictError("swap_shift_started", f"shift of date={bounds.dates[0]} has started")
    for call in list_movable_calls(schedule, bounds.slots[0], context.now):
        if (call.dates[0], call.dates[-1]) == bounds.dates:
            return call
    raise InvalidInputError("invalid_input", f"{bounds} is neither a day nor a block")


def _build_swap(context: MemberContext, schedule: Schedule, body: SwapInput) -> SwapRequest:
    swap = SwapRequest(
        group_id=context.group.id,
        kind=body.kind,
        status=SwapStatus.PENDING,
        requester_member_id=context.actor.id,
        recipient_member_id=body.recipient_member_id,
        declined_member_ids=[],
        position_id=get_position(context, body.call.position_id).id,
        is_cover=body.cover is not None,
        created_at=context.now,
    )
    if body.cover:
        _set_cover_hours(
            context, schedule, swap, Slot(swap.position_id, body.call.start_date), body.cover
        )
    else:
        swap.dates = list(get_movable_call(context, schedule, body.call, context.actor.id).dates)
    if body.recipient_member_id:
        recipient = get_active_member(context, body.recipient_member_id)
        if recipient.id == context.actor.id:
            raise InvalidInputError("invalid_input", "recipientMemberId must not be the requester")
        if body.return_call:
            call = get_movable_call(context, schedule, body.return_call, recipient.id)
            swap.return_position_id, swap.return_dates = call.position_id, list(call.dates)
    return swap


def _set_cover_hours(
    context: MemberContext,
    schedule: Schedule,
    swap: SwapRequest,
    slot: Slot,
    hours: CoverHoursInput,
) -> None:
    """Narrow `hours` to those that the requester still has to work."""
    call = get_call(schedule, slot)
    hours = hours.model_copy(update={"starts_now": True})
    interval = resolve_cover_hours(context, call.definition, hours)
    own_intervals = list_member_intervals(call, context.actor.id, interval)
    if not own_intervals:
        detail = f"member_id={context.actor.id} has no hours left in {interval}"
        raise ConflictError("cover_no_hours", detail)
    swap.dates = [slot.date]
    swap.set_cover_hours(call.definition, own_intervals)


def _find_overlapping_swap(context: GroupContext, swap: SwapRequest) -> SwapRequest | None:
    swaps = (
        item
        for item in list_unresolved_swaps(context)
        if item.requester_member_id == swap.requester_member_id and item.call.has_overlap(swap.call)
    )
    return next(swaps, None)


def _is_same_request(existing_swap: SwapRequest, swap: SwapRequest) -> bool:
    has_same_parties = swap.kind is SwapKind.OFFER or existing_swap.party_ids == swap.party_ids
    existing_terms, terms = (
        (item.kind, item.calls, item.is_cover, item.cover_starts_at, item.cover_ends_at)
        for item in (existing_swap, swap)
    )
    return has_same_parties and existing_terms == terms


def _get_recipient_ids(policy: SwapPolicy, swap: SwapRequest) -> set[str]:
    recipient_ids = policy.list_recipient_ids(swap)
    if not recipient_ids:
        raise ConflictError("swap_no_recipients", f"no member is available for {swap.call}")
    return recipient_ids
