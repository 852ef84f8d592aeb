from datetime import time

from sqlalchemy import func, select

from evencall.contexts import GroupContext, MemberContext, UserContext
from evencall.events.schemas import EventType
from evencall.groups.schemas import CreateGroupInput, GroupInput, GroupSummaryResponse
from evencall.members.creation import create_member
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position
from evencall.permissions import Role

FIRST_POSITION_NAME = "Primary"


def list_groups(context: UserContext) -> list[GroupSummaryResponse]:
    rows = context.session.execute(
        select(Group.id, Group.name, Group.site, Member.role, Member.is_covering)
        .join(Member, Member.group_id == Group.id)
        .where(Member.user_id == context.user.id)
        .order_by(func.lower(Group.name), Group.created_at)
    )
    return [GroupSummaryResponse.model_validate(row) for row in rows]


def create_group(context: UserContext, body: CreateGroupInput) -> MemberContext:
    """Return the context of the new group, with its Owner as the actor."""
    group = Group(created_at=context.now)
    group.regenerate_public_token()
    _copy_input(body, group)
    context.session.add(group)
    context.session.flush()
    context.session.add(Position(group_id=group.id, name=FIRST_POSITION_NAME, sort_order=0))
    owner = create_member(
        GroupContext(context.transaction, group),
        context.user.display_name,
        role=Role.OWNER,
        user_id=context.user.id,
        call_share_percent=body.call_share_percent,
    )
    return MemberContext(context.transaction, group, owner)


def update_group(context: MemberContext, body: GroupInput) -> None:
    _copy_input(body, context.group)
    context.publish_change(EventType.GROUP_CHANGED)


def _copy_input(body: GroupInput, group: Group) -> None:
    group.name = body.name
    group.site = body.site
    group.time_zone = body.time_zone
    group.max_consecutive = body.max_consecutive
    group.shift_start = time.fromisoformat(body.shift_start)
    group.holidays = [
        {"key": holiday.key, "label": holiday.label, "rule": holiday.rule}
        for holiday in body.holidays
    ]
