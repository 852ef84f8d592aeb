"""Swap request lookups."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext, MemberContext
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import NotFoundError
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.swap import SwapRequest

RECENT_SWAP_PERIOD = timedelta(days=30)
MAX_RECENT_SWAP_COUNT = 20

IS_UNRESOLVED = SwapRequest.resolved_at.is_(None)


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
        .order_by(SwapRequest.start_date, SwapRequest.created_at, SwapRequest.id)
    ).all()


def list_open_swaps(context: GroupContext) -> list[SwapRequest]:
    today = context.current_shift_date
    return [swap for swap in list_unresolved_swaps(context) if swap.is_open(today)]


def list_recently_resolved_swaps(context: MemberContext) -> Sequence[SwapRequest]:
    """Return the latest resolved requests to which the actor was a party, newest first."""
    return context.session.scalars(
        select(SwapRequest)
        .where(
            SwapRequest.group_id == context.group.id,
            SwapRequest.resolved_at >= context.now - RECENT_SWAP_PERIOD,
            (SwapRequest.requester_member_id == context.actor.id)
            | (SwapRequest.recipient_member_id == context.actor.id),
        )
        .order_by(SwapRequest.resolved_at.desc(), SwapRequest.id)
        .limit(MAX_RECENT_SWAP_COUNT)
    ).all()


def list_slots_with_open_requests(
    session: Session, member_ids: Collection[str], now: datetime
) -> set[Slot]:
    """Return the slots of every open request to which one of `member_ids` is a party."""
    rows = session.execute(
        select(SwapRequest, Group)
        .join(Group, Group.id == SwapRequest.group_id)
        .join(Member, Member.group_id == Group.id)
        .where(
            Member.id.in_(member_ids),
            Member.id.in_([SwapRequest.requester_member_id, SwapRequest.recipient_member_id]),
            IS_UNRESOLVED,
        )
    )
    return {
        slot
        for swap, group in rows
        if swap.is_open(group.calendar.compute_shift_date(now))
        for slot in swap.slots
    }
