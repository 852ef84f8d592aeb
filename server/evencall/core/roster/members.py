"""Member lookups that several features share."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext, MemberContext, UserContext
from evencall.domain.call_shares import DatedShare
from evencall.domain.permissions import PERMISSIONS_BY_ROLE, Permission
from evencall.infrastructure.errors import NotFoundError
from evencall.models.group import Group
from evencall.models.member import CallShare, Member

ROLES_QUERY = select(Member.group_id, Member.id, Member.role).where(
    Member.group_id.in_(bindparam("group_ids")), Member.user_id.is_not(None)
)


def list_members(context: GroupContext) -> Sequence[Member]:
    """Return every member, removed ones included, in the order in which they were added."""
    return context.session.scalars(
        select(Member).where(Member.group_id == context.group.id).order_by(Member.sort_order)
    ).all()


def list_active_members(context: GroupContext) -> list[Member]:
    return [member for member in list_members(context) if not member.removed_at]


def get_active_member(context: GroupContext, member_id: str) -> Member:
    member = context.session.get(Member, member_id)
    if member is None or member.group_id != context.group.id or member.removed_at:
        raise NotFoundError("member_not_found", f"group has no active member_id={member_id}")
    return member


def list_member_contexts(context: UserContext) -> list[MemberContext]:
    """Return the user's context in each of their groups, ordered by group name."""
    rows = context.session.execute(
        select(Group, Member)
        .join(Member, Member.group_id == Group.id)
        .where(Member.user_id == context.user.id)
        .order_by(func.lower(Group.name), Group.created_at)
    )
    return [MemberContext(context.transaction, group, member) for group, member in rows]


def list_member_ids_with_permission(context: GroupContext, permission: Permission) -> set[str]:
    group_id = context.group.id
    return load_permitted_member_ids(context.session, [group_id])[group_id, permission]


def load_permitted_member_ids(
    session: Session, group_ids: Sequence[str]
) -> defaultdict[tuple[str, Permission], set[str]]:
    """Return the members who have access, keyed by group id and each permission of their role."""
    rows = session.execute(ROLES_QUERY, {"group_ids": group_ids})
    member_ids = defaultdict(set)
    for group_id, member_id, role in rows:
        for permission in PERMISSIONS_BY_ROLE[role]:
            member_ids[group_id, permission].add(member_id)
    return member_ids


def load_call_shares(context: GroupContext) -> defaultdict[str, list[DatedShare]]:
    """Return each member's call shares, ordered by start date."""
    rows = context.session.execute(
        select(CallShare.member_id, CallShare.start_date, CallShare.percent)
        .where(CallShare.group_id == context.group.id)
        .order_by(CallShare.start_date.nulls_first())
    )
    shares_by_member = defaultdict(list)
    for member_id, start_date, percent in rows:
        shares_by_member[member_id].append(DatedShare(start_date or date.min, percent))
    return shares_by_member
