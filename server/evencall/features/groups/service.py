from datetime import time
from typing import Any

from sqlalchemy import func, select

from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import GroupContext, MemberContext, UserContext
from evencall.core.group.positions import get_active_position
from evencall.core.group.responses import build_group_response
from evencall.core.group.settings_inputs import DatedFormInput
from evencall.core.roster.creation import create_member
from evencall.core.roster.members import list_member_contexts
from evencall.core.stale_forms import require_unchanged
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
    SettingsPreviewInput,
    SettingsPreviewResponse,
)
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.workflows.position_creation import create_positions
from evencall.workflows.settings_changes import apply_settings_change
from evencall.workflows.settings_plans import SettingsChange, plan_settings_change
from evencall.workflows.settings_previews import build_settings_preview

MAX_OWNED_GROUP_COUNT = 50
DATED_RULE_NAMES = {"uses_observed_holidays"}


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
    group_context = GroupContext(context.transaction, group)
    create_positions(group_context, body.positions)
    owner = create_member(
        group_context,
        context.user.display_name,
        role=Role.OWNER,
        user_id=context.user.id,
        call_share_percent=body.call_share_percent,
    )
    return MemberContext(context.transaction, group, owner)


def update_group(context: MemberContext, body: GroupInput) -> None:
    require_unchanged(body, build_group_response(context))
    _copy_input(body, context.group)
    if context.session.is_modified(context.group):
        context.group.revision += 1
    change = SettingsChange(_collect_calendar_values(body))
    apply_settings_change(context, change, body.effective_date, body.preview_hash)
    context.publish_change(EventType.GROUP_CHANGED)


def update_rules(context: MemberContext, body: RulesInput) -> None:
    require_unchanged(body, build_group_response(context))
    change = SettingsChange(_collect_dated_rules(body))
    apply_settings_change(context, change, body.effective_date, body.preview_hash)
    excluded_names = {*DATED_RULE_NAMES, *DatedFormInput.model_fields}
    values = body.model_dump(by_alias=False, exclude_none=True, exclude=excluded_names)
    for column_name, value in values.items():
        setattr(context.group, column_name, value)
    context.publish_change(EventType.GROUP_CHANGED)


def preview_settings(context: GroupContext, body: SettingsPreviewInput) -> SettingsPreviewResponse:
    values, position = {}, None
    if body.group:
        values = _collect_calendar_values(body.group)
    elif body.rules:
        values = _collect_dated_rules(body.rules)
    elif body.position and body.position_id:
        values = body.position.collect_pattern_values()
        position = get_active_position(context, body.position_id)
    plan = plan_settings_change(context, SettingsChange(values, position), body.effective_date)
    if plan is None:
        return SettingsPreviewResponse()
    preview = build_settings_preview(context, plan)
    return SettingsPreviewResponse(preview=preview, preview_hash=preview.compute_hash())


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


def _collect_dated_rules(body: RulesInput) -> dict[str, Any]:
    return body.model_dump(by_alias=False, exclude_none=True, include=DATED_RULE_NAMES)
