"""Builds what one member sees of swap requests."""

from collections.abc import Sequence

from evencall.core.contexts import MemberContext
from evencall.core.schedule.cover_hours import HoursResponse, build_hours_response
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.schedule.shift_schema import build_segment_responses
from evencall.core.swaps.policy import SwapAction, SwapPolicy, load_swap_policy
from evencall.core.swaps.queries import (
    list_recently_resolved_swaps,
    list_unresolved_swaps,
)
from evencall.domain.permissions import Permission
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.swaps import Call, Transfer, compute_date_span, list_transfer_conflicts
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
        or (is_editor and swap.status in (SwapStatus.AWAITING_APPROVAL, SwapStatus.APPLIED))
    ]


def build_swap_responses(
    context: MemberContext, swaps: Sequence[SwapRequest]
) -> list[SwapResponse]:
    calendar = load_slot_calendar(context)
    open_swaps = [swap for swap in swaps if swap.is_open(calendar, context.now)]
    calls = [call for swap in open_swaps for call in swap.calls]
    policy = load_swap_policy(context, calls) if calls else None
    responses = []
    for swap in swaps:
        if policy and swap in open_swaps:
            response = _build_base_response(context, policy.snapshot.schedule, swap)
            _add_open_swap_fields(response, swap, policy, context.actor.id)
        else:
            # A closed request omits the current state of its calls.
            response = _build_base_response(context, Schedule(calendar, {}, {}), swap)
        responses.append(response)
    return responses


def _build_base_response(
    context: MemberContext, schedule: Schedule, swap: SwapRequest
) -> SwapResponse:
    return SwapResponse(
        id=swap.id,
        kind=swap.kind,
        status=swap.compute_status(schedule.calendar, context.now),
        requester_member_id=swap.requester_member_id,
        recipient_member_id=swap.recipient_member_id,
        call=build_call_response(schedule, swap.call),
        return_call=build_call_response(schedule, swap.return_call) if swap.return_call else None,
        is_cover=swap.is_cover,
        cover_hours=_build_cover_hours(schedule.calendar, swap),
        created_at=swap.created_at,
        approver=None,
        conflicts=[],
        actions=[],
    )


def _build_cover_hours(calendar: SlotCalendar, swap: SwapRequest) -> HoursResponse | None:
    definition = calendar.find_slot(swap.slots[0])
    if not swap.is_cover or definition is None:
        return None
    zone = calendar.group.get_zone(swap.dates[0])
    return build_hours_response(swap.compute_cover_interval(definition), zone)


def _add_open_swap_fields(
    response: SwapResponse, swap: SwapRequest, policy: SwapPolicy, viewer_member_id: str
) -> None:
    response.actions = policy.list_actions(swap, viewer_member_id)
    can_accept = SwapAction.ACCEPT in response.actions
    recipient_id = viewer_member_id if can_accept else swap.recipient_member_id
    if policy.list_approver_ids(swap).isdisjoint({swap.requester_member_id, recipient_id}):
        response.approver = policy.get_required_approver(swap)
    if recipient_id:
        transfers = policy.list_transfers(swap, recipient_id)
        response.conflicts = build_conflict_responses(policy.snapshot, transfers)


def build_call_response(schedule: Schedule, call: Call) -> SwapCallResponse:
    calendar = schedule.calendar.group
    holidays = calendar.list_holidays(compute_date_span([call]))
    return SwapCallResponse(
        position_id=call.position_id,
        start_date=call.dates[0],
        end_date=call.dates[-1],
        dates=list(call.dates),
        holiday_labels=[holiday.label for holiday in holidays if holiday.date in call.dates],
        covers=[
            segment
            for item in map(schedule.find_call, call.slots)
            if item and item.covers
            for segment in build_segment_responses(calendar, item)
            if segment.cover_id
        ],
    )


def build_conflict_responses(
    snapshot: ScheduleSnapshot, transfers: Sequence[Transfer]
) -> list[SwapConflictResponse]:
    conflicts = list_transfer_conflicts(snapshot, transfers)
    return [SwapConflictResponse.model_validate(conflict) for conflict in conflicts]
