"""The one function that adds a member to a group."""

from collections import Counter
from collections.abc import Collection
from datetime import date

from sqlalchemy import select

from evencall.contexts import GroupContext
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.events.schemas import EventType
from evencall.models.member import CallShare, Member
from evencall.permissions import Role
from evencall.positions.eligibility import grant_eligibility
from evencall.positions.queries import list_positions

MEMBER_COLORS = (
    "#2563EB",
    "#C2410C",
    "#0F766E",
    "#BE185D",
    "#7C3AED",
    "#A16207",
    "#4D7C0F",
    "#475569",
    "#0E7490",
    "#A21CAF",
    "#15803D",
    "#4338CA",
)


def create_member(
    context: GroupContext,
    display_name: str,
    *,
    role: Role = Role.VIEW_ONLY,
    user_id: str | None = None,
    is_covering: bool = False,
    call_share_percent: int = FULL_SHARE_PERCENT,
    call_start_date: date | None = None,
    position_ids: Collection[str] | None = None,
) -> Member:
    """Add a member who is eligible for `position_ids`, by default every position not retired."""
    existing = context.session.execute(
        select(Member.color, Member.sort_order, Member.removed_at).where(
            Member.group_id == context.group.id
        )
    ).all()
    color_counts = Counter(row.color for row in existing if not row.removed_at)
    member = Member(
        group_id=context.group.id,
        user_id=user_id,
        display_name=display_name,
        role=role,
        color=min(MEMBER_COLORS, key=lambda color: color_counts[color]),
        is_covering=is_covering,
        sort_order=max((row.sort_order + 1 for row in existing), default=0),
        joined_at=context.now,
    )
    context.session.add(member)
    context.session.flush()
    context.session.add(
        CallShare(
            group_id=context.group.id,
            member_id=member.id,
            start_date=call_start_date,
            percent=call_share_percent,
        )
    )
    if position_ids is None:
        position_ids = [item.id for item in list_positions(context) if item.end_date is None]
    grant_eligibility(context, position_ids, [member.id])
    context.publish_change(EventType.GROUP_CHANGED)
    return member
