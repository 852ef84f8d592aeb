from datetime import time

from sqlalchemy import func, select

from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import GroupContext, MemberContext, UserContext
from evencall.core.roster.creation import create_member
from evencall.core.roster.members import list_member_contexts
from evencall.domain.permissions import Role
from evencall.features.groups.schemas import (
    CreateGroupInput,
    GroupInput,
    GroupSummaryResponse,
    RulesInput,
)
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position

FIRST_POSITION_NAME = "Primary"
MAX_OWNED_GROUP_COUNT = 50


def list_groups(context: UserContext) -> list[GroupSummaryResponse]:
    return [
        GroupSummaryResponse(
            id=membership.group.id,
            name=membership.group.name,
            site=membership.group.site,
            role=membership.actor.role,
            is_covering=membership.actor.is_covering,
        )
        for membership in list_member_contexts(context)
    ]


def create_group(context: UserContext, body: CreateGroupInput) -> MemberContext:
    """Return the context of the new group, with its Owner as the actor."""
    _enforce_group_limit(context)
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
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)


def update_rules(context: MemberContext, body: RulesInput) -> None:
    for column_name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(context.group, column_name, value)
    context.publish_change(EventType.GROUP_CHANGED)


def _enforce_group_limit(context: UserContext) -> None:
    user_id = context.user.id
    # The user's row lock keeps two concurrent requests from both passing the count.
    lock_signed_in_user(context)
    owned_count = context.session.execute(
        select(func.count()).where(Member.user_id == user_id, Member.role == Role.OWNER)
    ).scalar_one()
    if owned_count >= MAX_OWNED_GROUP_COUNT:
        detail = f"owned_count={owned_count}; expected fewer than {MAX_OWNED_GROUP_COUNT}"
        raise ConflictError("group_limit_reached", detail, {"limit": MAX_OWNED_GROUP_COUNT})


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
