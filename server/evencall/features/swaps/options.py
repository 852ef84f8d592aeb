"""Lists whom a member can ask to take a call, and which calls they can take in return."""

from datetime import timedelta

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.swaps.queries import list_open_swaps
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slots import Slot
from evencall.domain.swaps import (
    Call,
    Transfer,
    is_receiver_eligible,
    list_movable_calls,
    list_transfer_conflicts,
)
from evencall.features.swaps.creation import require_movable_call
from evencall.features.swaps.policy import SwapPolicy, load_swap_policy
from evencall.features.swaps.responses import (
    build_call_response,
    build_conflict_responses,
    build_swap_responses,
)
from evencall.features.swaps.schemas import (
    ColleagueStatus,
    SwapChoiceResponse,
    SwapColleagueResponse,
    SwapOptionsResponse,
    TradeOptionResponse,
)

# A colleague's calls are listed for this long before and after the requester's call.
TRADE_SEARCH_PERIOD = timedelta(days=183)
OUT_CONFLICT_KINDS = {ConflictKind.TIME_OFF, ConflictKind.EXCLUDED_WEEKDAY}
ON_CALL_CONFLICT_KINDS = {ConflictKind.EXTERNAL_CALL, ConflictKind.OTHER_POSITION}


def build_swap_options(context: MemberContext, slot: Slot) -> SwapOptionsResponse:
    get_position(context, slot.position_id)
    today = context.current_shift_date
    policy = load_swap_policy(context, [Call(slot.position_id, slot.date, slot.date)])
    open_swaps = list_open_swaps(context)
    is_held = policy.snapshot.assignments.get(slot) == context.actor.id
    has_started = slot.date <= today
    if has_started or not is_held:
        return SwapOptionsResponse(has_started=has_started, open_swaps=[], choices=[])
    slot_swaps = [swap for swap in open_swaps if slot in swap.slots]
    return SwapOptionsResponse(
        has_started=False,
        open_swaps=build_swap_responses(context, slot_swaps),
        choices=[
            _build_choice(context, policy, call)
            for call in list_movable_calls(policy.snapshot, slot, today)
            if not any(swap.call.has_overlap(call) for swap in open_swaps)
        ],
    )


def _build_choice(context: MemberContext, policy: SwapPolicy, call: Call) -> SwapChoiceResponse:
    snapshot = policy.snapshot
    offer_recipient_ids = policy.list_offer_recipient_ids(call, context.actor.id)
    colleague_ids = policy.participant_ids - {context.actor.id}
    colleagues = []
    for member_id in snapshot.availability_by_member:
        transfer = Transfer(call, member_id)
        if member_id in colleague_ids and is_receiver_eligible(snapshot, transfer):
            conflicts = [item.conflict for item in list_transfer_conflicts(snapshot, [transfer])]
            colleagues.append(
                SwapColleagueResponse(
                    member_id=member_id,
                    status=_get_colleague_status(conflicts),
                    receives_offer=member_id in offer_recipient_ids,
                    conflicts=[ConflictResponse.model_validate(item) for item in conflicts],
                )
            )
    colleagues.sort(key=lambda colleague: len(colleague.conflicts))
    return SwapChoiceResponse(call=build_call_response(context, call), colleagues=colleagues)


def _get_colleague_status(conflicts: list[Conflict]) -> ColleagueStatus:
    kinds = {conflict.kind for conflict in conflicts}
    if kinds & OUT_CONFLICT_KINDS:
        return ColleagueStatus.OUT
    return ColleagueStatus.ON_CALL if kinds & ON_CALL_CONFLICT_KINDS else ColleagueStatus.AVAILABLE


def list_trade_options(
    context: MemberContext, call: Call, member_id: str
) -> list[TradeOptionResponse]:
    """Return the future calls of `member_id` that the actor is eligible for, in date order."""
    colleague = get_active_member(context, member_id)
    today = context.current_shift_date
    search_range = DateRange(
        max(today + ONE_DAY, call.start_date - TRADE_SEARCH_PERIOD),
        call.end_date + TRADE_SEARCH_PERIOD,
    )
    snapshot = load_snapshot(context, search_range)
    require_movable_call(context, snapshot, call, context.actor.id)
    return_calls = dict.fromkeys(
        return_call
        for slot, holder_id in snapshot.assignments.items()
        if holder_id == colleague.id and slot.date in search_range
        for return_call in list_movable_calls(snapshot, slot, today)
    )
    transfer = Transfer(call, colleague.id)
    return_transfers = [Transfer(return_call, context.actor.id) for return_call in return_calls]
    return [
        TradeOptionResponse(
            return_call=build_call_response(context, return_transfer.call),
            conflicts=build_conflict_responses(snapshot, [transfer, return_transfer]),
        )
        for return_transfer in return_transfers
        if is_receiver_eligible(snapshot, return_transfer)
    ]
