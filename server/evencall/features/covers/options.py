"""Builds what the Get cover sheet shows of one call."""

from collections.abc import Iterable, Sequence

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import get_position
from evencall.core.schedule.cover_hours import build_hours_response, get_call, resolve_cover_hours
from evencall.core.schedule.shift_schema import (
    build_call_shift_response,
    build_segment_responses,
)
from evencall.core.swaps.colleagues import describe_colleagues
from evencall.core.swaps.policy import SwapPolicy, load_swap_policy
from evencall.domain.covers import (
    Interval,
    is_shift_urgent,
    list_member_intervals,
    truncate_to_minute,
)
from evencall.domain.schedule import ResolvedCall
from evencall.domain.swaps import Call, Transfer
from evencall.features.covers.access import CoverAccess, load_cover_access
from evencall.features.covers.schemas import (
    CoverActionsResponse,
    CoverChoiceResponse,
    CoveredCallResponse,
    CoverOptionsResponse,
    CoverSelection,
)


def build_covered_call(context: GroupContext, call: ResolvedCall) -> CoveredCallResponse:
    return CoveredCallResponse(
        member_id=call.member_id,
        shift=build_call_shift_response(context.group.calendar, call),
        segments=build_segment_responses(context.group.calendar, call),
    )


def build_cover_options(context: MemberContext, selection: CoverSelection) -> CoverOptionsResponse:
    get_position(context, selection.position_id)
    policy = load_swap_policy(context, [Call(selection.position_id, (selection.date,))])
    call = get_call(policy.snapshot.schedule, selection.slot)
    access = load_cover_access(context, call)
    interval = resolve_cover_hours(context, call.definition, selection)
    return CoverOptionsResponse(
        **dict(build_covered_call(context, call)),
        covers=[
            CoverActionsResponse(cover_id=cover.id, actions=access.list_actions(cover))
            for cover in call.covers
        ],
        is_locked=access.is_locked,
        is_urgent=is_shift_urgent(call.definition, context.now),
        assignment=_build_assignment(policy, access, interval),
        request=_build_request(policy, call, context.actor.id, interval),
    )


def _build_assignment(
    policy: SwapPolicy, access: CoverAccess, interval: Interval
) -> CoverChoiceResponse | None:
    call = access.call
    if not access.is_editor or (access.is_locked and not list_member_intervals(call, None)):
        return None
    member_ids = (
        member_id
        for member_id in policy.snapshot.availability_by_member
        if list_member_intervals(call, member_id, interval) != [interval]
    )
    return _build_choice(policy, call, access.list_assignable_intervals(interval), member_ids)


def _build_request(
    policy: SwapPolicy, call: ResolvedCall, member_id: str, interval: Interval
) -> CoverChoiceResponse | None:
    if all(item.ends_at <= policy.now for item in list_member_intervals(call, member_id)):
        return None
    remainder = interval.compute_overlap(truncate_to_minute(policy.now), None)
    intervals = list_member_intervals(call, member_id, remainder)
    return _build_choice(policy, call, intervals, policy.list_askable_ids(member_id))


def _build_choice(
    policy: SwapPolicy, call: ResolvedCall, intervals: Sequence[Interval], member_ids: Iterable[str]
) -> CoverChoiceResponse:
    position_id, day = call.slot
    zone = policy.snapshot.schedule.calendar.group.get_zone(day)
    transfers = (Transfer(Call(position_id, (day,)), item, intervals) for item in member_ids)
    return CoverChoiceResponse(
        hours=[build_hours_response(interval, zone) for interval in intervals],
        colleagues=describe_colleagues(policy, transfers) if intervals else [],
    )
