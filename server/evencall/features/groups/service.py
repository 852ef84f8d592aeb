from datetime import time
from typing import Any

from sqlalchemy import func, select

from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import GroupContext, MemberContext, UserContext
from evencall.core.roster.creation import create_member
from evencall.core.roster.members import list_member_contexts
from evencall.domain.group_calendar import CalendarSettings
from evencall.domain.holidays import HolidayDefinition
from evencall.domain.permissions import Role
from evencall.domain.timeline import create_timeline
from evencall.features.groups.schemas import (
    CreateGroupInput,
    GroupDetailsInput,
    GroupInput,
    GroupSummaryResponse,
    RulesInput,
)
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position
from evencall.workflows.settings_changes import SettingsChange, apply_settings_change

FIRST_POSITION_NAME = "Primary"
MAX_OWNED_GROUP_COUNT = 50
DATED_RULE_NAMES = ["uses_observed_holidays"]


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
    group = Group(
        created_at=context.now,
        calendar_settings=create_timeline(CalendarSettings(**_collect_calendar_values(body))),
    )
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
    if context.session.is_modified(context.group):
        context.group.revision += 1
    apply_settings_change(
        context, SettingsChange(_collect_calendar_values(body)), body.effective_date
    )
    context.publish_change(EventType.GROUP_CHANGED)


def update_rules(context: MemberContext, body: RulesInput) -> None:
    values = body.model_dump(by_alias=False, exclude_none=True, exclude={"effective_date"})
    dated_values = {name: values.pop(name) for name in DATED_RULE_NAMES if name in values}
    apply_settings_change(context, SettingsChange(dated_values), body.effective_date)
    for column_name, value in values.items():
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


def _copy_input(body: GroupDetailsInput, group: Group) -> None:
    group.name = body.name
    group.site = body.site
    group.max_consecutive = body.max_consecutive


def _collect_calendar_values(body: GroupDetailsInput) -> dict[str, Any]:
    return {
        "time_zone": body.time_zone,
        "shift_start": time.fromisoformat(body.shift_start),
        "holidays": tuple(
            HolidayDefinition(item.key, item.label, item.rule) for item in body.holidays
        ),
    }
