"""Lists whom a member can ask to take a call, and which calls they can take in return."""

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.reader import compute_unfinished_dates, load_slot_calendar
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.swaps.colleagues import describe_colleagues
from evencall.core.swaps.policy import SwapPolicy, load_swap_policy
from evencall.core.swaps.queries import list_open_swaps
from evencall.domain.slots import Slot
from evencall.domain.swaps import Call, Transfer, is_receiver_eligible, list_movable_calls
from evencall.features.swaps.creation import get_movable_call
from evencall.features.swaps.responses import (
    build_call_response,
    build_conflict_responses,
    build_swap_responses,
)
from evencall.features.swaps.schemas import (
    SwapCallInput,
    SwapChoiceResponse,
    SwapOptionsResponse,
    TradeOptionResponse,
)

# A colleague's calls are listed for this long before and after the requester's call.
TRADE_SEARCH_DAY_COUNT = 183


def build_swap_options(context: MemberContext, slot: Slot) -> SwapOptionsResponse:
    get_position(context, slot.position_id)
    calendar, actor_id = load_slot_calendar(context), context.actor.id
    block = Call(slot.position_id, tuple(day for _, day in calendar.list_block_slots(slot)))
    policy = load_swap_policy(context, [block])
    schedule = policy.snapshot.schedule
    is_held = schedule.find_holder_id(slot) == actor_id
    calls = list_movable_calls(schedule, slot, context.now) if is_held else []
    own_swaps = [
        swap
        for swap in list_open_swaps(context)
        if actor_id in swap.party_ids and any(map(block.has_overlap, swap.calls))
    ]
    requested_calls = [swap.call for swap in own_swaps if swap.requester_member_id == actor_id]
    return SwapOptionsResponse(
        has_started=Call(slot.position_id, (slot.date,)).has_started(calendar, context.now),
        open_swaps=build_swap_responses(context, own_swaps),
        choices=[
            _build_choice(policy, call, actor_id)
            for call in calls
            if not any(map(call.has_overlap, requested_calls))
        ],
    )


def _build_choice(policy: SwapPolicy, call: Call, requester_member_id: str) -> SwapChoiceResponse:
    transfers = (Transfer(call, item) for item in policy.list_askable_ids(requester_member_id))
    return SwapChoiceResponse(
        call=build_call_response(policy.snapshot.schedule, call),
        colleagues=describe_colleagues(policy, transfers),
    )


def list_trade_options(
    context: MemberContext, call_input: SwapCallInput, member_id: str
) -> list[TradeOptionResponse]:
    """Return the future calls of `member_id` that the actor is eligible for, in date order.

    Single days of a block are listed only in return for a single day.
    """
    colleague = get_active_member(context, member_id)
    search_range = call_input.dates.add_margin(TRADE_SEARCH_DAY_COUNT).compute_overlap(
        compute_unfinished_dates(context.now)
    )
    snapshot = load_snapshot(context, search_range or call_input.dates)
    schedule = snapshot.schedule
    call = get_movable_call(context, schedule, call_input, context.actor.id)
    choice_count = 1 if len(call.dates) > 1 else None
    return_calls = dict.fromkeys(
        return_call
        for slot in schedule.list_member_slots(colleague.id)
        if slot.date in search_range and schedule.find_holder_id(slot) == colleague.id
        for return_call in list_movable_calls(schedule, slot, context.now)[:choice_count]
    )
    transfer = Transfer(call, colleague.id)
    return_transfers = [Transfer(return_call, context.actor.id) for return_call in return_calls]
    return [
        TradeOptionResponse(
            return_call=build_call_response(schedule, return_transfer.call),
            conflicts=build_conflict_responses(snapshot, [transfer, return_transfer]),
        )
        for return_transfer in return_transfers
        if is_receiver_eligible(snapshot, return_transfer)
    ]
