from sqlalchemy import delete

from evencall.core.contexts import MemberContext
from evencall.core.roster.actions import MemberAction, authorize_action, list_allowed_actions
from evencall.core.roster.creation import NewMember, create_members
from evencall.core.roster.members import list_active_members
from evencall.core.roster.names import normalize_display_name, require_unused_names
from evencall.domain.permissions import Role
from evencall.features.members.schemas import (
    AddMembersInput,
    CallSharesInput,
    MemberActionsResponse,
    MemberProfileInput,
)
from evencall.infrastructure.events import EventType
from evencall.models.member import CallShare, Member


def list_member_actions(context: MemberContext) -> list[MemberActionsResponse]:
    return [
        MemberActionsResponse(id=member.id, actions=list_allowed_actions(context, member))
        for member in list_active_members(context)
    ]


def add_members(context: MemberContext, body: AddMembersInput) -> list[Member]:
    require_unused_names(context, (entry.display_name for entry in body.members))
    new_members = [NewMember(**entry.model_dump(by_alias=False)) for entry in body.members]
    return create_members(context, new_members)


def update_profile(context: MemberContext, member_id: str, body: MemberProfileInput) -> None:
    member = authorize_action(context, member_id, MemberAction.EDIT_PROFILE)
    if normalize_display_name(body.display_name) != normalize_display_name(member.display_name):
        require_unused_names(context, [body.display_name])
    member.display_name = body.display_name
    member.color = body.color
    member.is_covering = body.is_covering
    context.publish_change(EventType.GROUP_CHANGED)


def change_role(context: MemberContext, member_id: str, role: Role) -> None:
    authorize_action(context, member_id, MemberAction.CHANGE_ROLE).role = role
    context.publish_change(EventType.GROUP_CHANGED)


def replace_call_shares(context: MemberContext, member_id: str, body: CallSharesInput) -> None:
    authorize_action(context, member_id, MemberAction.EDIT_CALL_SHARES)
    context.session.execute(delete(CallShare).where(CallShare.member_id == member_id))
    context.session.add_all(
        CallShare(
            group_id=context.group.id,
            member_id=member_id,
            start_date=share.start_date,
            percent=share.percent,
        )
        for share in body.call_shares
    )
    context.publish_change(EventType.GROUP_CHANGED)
