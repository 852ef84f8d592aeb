"""The one table of what the acting member may do to another member, or to themselves."""

from enum import StrEnum

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import get_active_member
from evencall.domain.permissions import Permission, Role
from evencall.infrastructure.errors import ForbiddenError
from evencall.models.member import Member


class MemberAction(StrEnum):
    INVITE = "invite"
    EDIT_PROFILE = "edit_profile"
    EDIT_CALL_SHARES = "edit_call_shares"
    CHANGE_ROLE = "change_role"
    MAKE_OWNER = "make_owner"
    MERGE = "merge"
    REMOVE = "remove"
    LEAVE = "leave"


def list_allowed_actions(context: MemberContext, member: Member) -> list[MemberAction]:
    is_actor = member.id == context.actor.id
    is_owner = member.role is Role.OWNER
    has_account = member.user_id is not None
    can_manage = context.has_permission(Permission.MANAGE_MEMBERS) and (is_actor or not is_owner)
    can_transfer = context.has_permission(Permission.MANAGE_GROUP)
    is_allowed_by_action = {
        MemberAction.INVITE: can_manage and not has_account,
        MemberAction.EDIT_PROFILE: can_manage or is_actor,
        MemberAction.EDIT_CALL_SHARES: can_manage,
        MemberAction.CHANGE_ROLE: can_manage and has_account and not is_actor,
        MemberAction.MAKE_OWNER: can_transfer and has_account and not is_actor,
        MemberAction.MERGE: can_manage,
        MemberAction.REMOVE: can_manage and not is_actor,
        MemberAction.LEAVE: is_actor and not is_owner,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]


def authorize_action(context: MemberContext, member_id: str, action: MemberAction) -> Member:
    """Return the active member `member_id` if the actor may perform `action` on them."""
    member = get_active_member(context, member_id)
    if action not in list_allowed_actions(context, member):
        detail = f"role={context.actor.role} cannot perform action={action} on {member_id=}"
        raise ForbiddenError("permission_denied", detail)
    return member
