from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.actions import MemberAction, authorize_action, list_allowed_actions
from evencall.core.roster.call_shares import store_call_shares
from evencall.core.roster.creation import NewMember, create_members
from evencall.core.roster.invite_revocation import suspend_invites_from_member
from evencall.core.roster.members import list_active_members
from evencall.core.roster.names import normalize_display_name, require_unused_names
from evencall.core.roster.responses import build_member_responses
from evencall.core.stale_forms import FormInput, require_unchanged
from evencall.domain.call_shares import DatedShare, apply_leaves
from evencall.domain.dates import DateRange
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import PERMISSIONS_BY_ROLE, Permission
from evencall.features.members.schemas import (
    AddMembersInput,
    CallSharesInput,
    MemberActionsResponse,
    MemberProfileInput,
    MemberRoleInput,
    MergeInput,
    MergePlanResponse,
)
from evencall.infrastructure.events import EventType
from evencall.models.member import Member
from evencall.workflows.erasure_warnings import load_erasure_times
from evencall.workflows.member_merge import apply_merge
from evencall.workflows.merge_plans import plan_merge


def list_member_actions(context: MemberContext) -> list[MemberActionsResponse]:
    can_plan = any(
        map(context.has_permission, (Permission.EDIT_SCHEDULE, Permission.MANAGE_MEMBERS))
    )
    erasure_times = load_erasure_times(context) if can_plan else {}
    return [
        MemberActionsResponse(
            id=member.id,
            actions=list_allowed_actions(context, member),
            erasure_at=erasure_times.get(member.id),
        )
        for member in list_active_members(context)
    ]


def add_members(context: MemberContext, body: AddMembersInput) -> list[Member]:
    require_unused_names(context, (entry.display_name for entry in body.members))
    new_members = [NewMember(**entry.model_dump(by_alias=False)) for entry in body.members]
    return create_members(context, new_members)


def update_profile(context: MemberContext, member_id: str, body: MemberProfileInput) -> None:
    member = authorize_action(context, member_id, MemberAction.EDIT_PROFILE)
    _require_unchanged_member(context, member_id, body)
    if normalize_display_name(body.display_name) != normalize_display_name(member.display_name):
        require_unused_names(context, [body.display_name])
    member.display_name = body.display_name
    if body.phone_number not in (None, member.phone_number):
        member.phone_number, member.has_merged_phone_number = body.phone_number or None, False
    member.color = body.color
    member.is_covering = body.is_covering
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)


def change_role(context: MemberContext, member_id: str, body: MemberRoleInput) -> None:
    member = authorize_action(context, member_id, MemberAction.CHANGE_ROLE)
    _require_unchanged_member(context, member_id, body)
    if member.role is body.role:
        return
    member.role = body.role
    if Permission.MANAGE_MEMBERS not in PERMISSIONS_BY_ROLE[member.role]:
        suspend_invites_from_member(context, member)
    queue_notice(context, NoticeKind.ROLE_CHANGED, [member.id])
    context.publish_change(EventType.GROUP_CHANGED)


def replace_call_shares(context: MemberContext, member_id: str, body: CallSharesInput) -> None:
    authorize_action(context, member_id, MemberAction.EDIT_CALL_SHARES)
    _require_unchanged_member(context, member_id, body)
    shares = [DatedShare(item.start_date or date.min, item.percent) for item in body.call_shares]
    leaves = [DateRange(leave.start_date, leave.end_date) for leave in body.leaves]
    store_call_shares(context, member_id, apply_leaves(shares, leaves))


def merge_members(context: MemberContext, kept_id: str, merged_id: str, body: MergeInput) -> None:
    plan = plan_merge(context, kept_id, merged_id)
    require_unchanged(body, MergePlanResponse.model_validate(plan))
    apply_merge(context, plan)


def _require_unchanged_member(context: MemberContext, member_id: str, body: FormInput) -> None:
    responses = build_member_responses(context)
    require_unchanged(body, next(response for response in responses if response.id == member_id))
