"""The one function that adds members to a group."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_active_positions
from evencall.core.roster.eligibility import grant_eligibility
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.permissions import Role
from evencall.domain.person_names import clean_person_name
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.member import CallShare, Member

MAX_MEMBER_COUNT = 300
# For an account whose name at Microsoft has no visible character.
BLANK_NAME_FALLBACK = "Unnamed member"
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


@dataclass(frozen=True)
class NewMember:
    display_name: str
    role: Role = Role.VIEW_ONLY
    user_id: str | None = None
    is_covering: bool = False
    call_share_percent: int = FULL_SHARE_PERCENT
    call_start_date: date | None = None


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
    new_member = NewMember(
        display_name, role, user_id, is_covering, call_share_percent, call_start_date
    )
    return create_members(context, [new_member], position_ids)[0]


def create_members(
    context: GroupContext,
    new_members: Sequence[NewMember],
    position_ids: Collection[str] | None = None,
) -> list[Member]:
    """Add members who are eligible for `position_ids`, by default every position not retired."""
    members = _build_members(context, new_members)
    context.session.add_all(members)
    context.session.flush()
    context.session.add_all(
        CallShare(
            group_id=context.group.id,
            member_id=member.id,
            start_date=new_member.call_start_date,
            percent=new_member.call_share_percent,
        )
        for member, new_member in zip(members, new_members, strict=True)
    )
    if position_ids is None:
        position_ids = [position.id for position in list_active_positions(context)]
    grant_eligibility(context, position_ids, [member.id for member in members])
    context.publish_change(EventType.GROUP_CHANGED)
    return members


def _build_members(context: GroupContext, new_members: Sequence[NewMember]) -> list[Member]:
    existing = context.session.execute(
        select(Member.color, Member.sort_order, Member.removed_at).where(
            Member.group_id == context.group.id
        )
    ).all()
    color_counts = Counter(row.color for row in existing if not row.removed_at)
    member_count = color_counts.total() + len(new_members)
    if member_count > MAX_MEMBER_COUNT:
        detail = f"member_count={member_count} exceeds MAX_MEMBER_COUNT={MAX_MEMBER_COUNT}"
        raise ConflictError("member_limit_reached", detail, {"limit": MAX_MEMBER_COUNT})

    members = []
    first_sort_order = max((row.sort_order + 1 for row in existing), default=0)
    for sort_order, new_member in enumerate(new_members, first_sort_order):
        least_used_color = min(MEMBER_COLORS, key=lambda color: color_counts[color])
        color_counts[least_used_color] += 1
        members.append(
            Member(
                group_id=context.group.id,
                user_id=new_member.user_id,
                display_name=clean_person_name(new_member.display_name) or BLANK_NAME_FALLBACK,
                role=new_member.role,
                color=least_used_color,
                is_covering=new_member.is_covering,
                sort_order=sort_order,
                joined_at=context.now,
                linked_at=context.now if new_member.user_id else None,
            )
        )
    return members
