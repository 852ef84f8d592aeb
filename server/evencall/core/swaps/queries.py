"""Swap request lookups."""

from collections.abc import Collection, Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, Date, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.schedule.reader import load_slot_calendar
from evencall.domain.permissions import Permission
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import NotFoundError
from evencall.models.swap import SwapRequest, SwapStatus

RECENT_SWAP_PERIOD = timedelta(days=30)
MAX_RECENT_SWAP_COUNT = 20

IS_UNRESOLVED = SwapRequest.resolved_at.is_(None)
DATES = bindparam("dates", type_=ARRAY(Date))
SWAPS_ON_DATES_QUERY = (
    select(SwapRequest)
    .where(
        SwapRequest.group_id == bindparam("group_id"),
        SwapRequest.status.in_(bindparam("statuses")),
        DATES.overlap(SwapRequest.dates) | DATES.overlap(SwapRequest.return_dates),
    )
    .order_by(SwapRequest.created_at, SwapRequest.id)
)


def get_swap(context: GroupContext, swap_id: str) -> SwapRequest:
    swap = context.session.get(SwapRequest, swap_id)
    if swap is None or swap.group_id != context.group.id:
        raise NotFoundError("swap_not_found", f"group has no swap_id={swap_id}")
    return swap


def list_unresolved_swaps(context: GroupContext) -> Sequence[SwapRequest]:
    """Include the requests whose shift has started since the scheduled job last ran."""
    return context.session.scalars(
        select(SwapRequest)
        .where(SwapRequest.group_id == context.group.id, IS_UNRESOLVED)
        .order_by(SwapRequest.dates, SwapRequest.created_at, SwapRequest.id)
    ).all()


def list_open_swaps(context: GroupContext) -> list[SwapRequest]:
    calendar = load_slot_calendar(context)
    return [swap for swap in list_unresolved_swaps(context) if swap.is_open(calendar, context.now)]


def list_recently_resolved_swaps(context: MemberContext) -> Sequence[SwapRequest]:
    """Return the latest resolved requests to which the actor was a party, newest first.

    An editor also gets applied covers, which may not have waited for their approval.
    """
    is_visible = _build_party_filter([context.actor.id])
    if context.has_permission(Permission.EDIT_SCHEDULE):
        is_visible |= SwapRequest.is_cover & (SwapRequest.status == SwapStatus.APPLIED)
    return context.session.scalars(
        select(SwapRequest)
        .where(
            SwapRequest.group_id == context.group.id,
            SwapRequest.resolved_at >= context.now - RECENT_SWAP_PERIOD,
            is_visible,
        )
        .order_by(SwapRequest.resolved_at.desc(), SwapRequest.id)
        .limit(MAX_RECENT_SWAP_COUNT)
    ).all()


def list_unresolved_swaps_of_members(
    session: Session, group_ids: Collection[str], member_ids: Collection[str]
) -> Sequence[SwapRequest]:
    return session.scalars(
        select(SwapRequest).where(
            SwapRequest.group_id.in_(group_ids), IS_UNRESOLVED, _build_party_filter(member_ids)
        )
    ).all()


def list_swaps_for_slots(
    context: GroupContext, slots: Collection[Slot], statuses: Collection[SwapStatus]
) -> list[SwapRequest]:
    """Return the requests that have one of `statuses` and name one of `slots`."""
    dates = sorted({slot.date for slot in slots})
    parameters = {"group_id": context.group.id, "statuses": statuses, "dates": dates}
    swaps = context.session.scalars(SWAPS_ON_DATES_QUERY, parameters)
    return [swap for swap in swaps if any(slot in slots for slot in swap.slots)]


def list_agreed_swaps(context: GroupContext, slots: Collection[Slot]) -> list[SwapRequest]:
    """Return the accepted and the applied swaps that a new holder of `slots` would cancel."""
    calendar = load_slot_calendar(context)
    statuses = (SwapStatus.AWAITING_APPROVAL, SwapStatus.APPLIED)
    return [
        swap
        for swap in list_swaps_for_slots(context, slots, statuses)
        if not swap.is_cover and swap.compute_status(calendar, context.now) in statuses
    ]


def _build_party_filter(member_ids: Collection[str]) -> ColumnElement[bool]:
    is_requester = SwapRequest.requester_member_id.in_(member_ids)
    return is_requester | SwapRequest.recipient_member_id.in_(member_ids)
