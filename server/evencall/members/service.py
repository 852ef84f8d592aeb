import unicodedata
from collections.abc import Iterable

from sqlalchemy import delete

from evencall.contexts import GroupContext, MemberContext
from evencall.errors import ConflictError
from evencall.events.schemas import EventType
from evencall.members.actions import MemberAction, authorize_action, list_allowed_actions
from evencall.members.creation import NewMember, create_members
from evencall.members.queries import list_active_members
from evencall.members.schemas import (
    AddMembersInput,
    CallSharesInput,
    MemberActionsResponse,
    MemberProfileInput,
)
from evencall.models.member import CallShare, Member
from evencall.permissions import Role
from evencall.schemas import MAX_DISPLAY_NAME_LENGTH


def list_member_actions(context: MemberContext) -> list[MemberActionsResponse]:
    return [
        MemberActionsResponse(id=member.id, actions=list_allowed_actions(context, member))
        for member in list_active_members(context)
    ]


def add_members(context: MemberContext, body: AddMembersInput) -> list[Member]:
    _require_unused_names(context, (entry.display_name for entry in body.members))
    new_members = [NewMember(**entry.model_dump(by_alias=False)) for entry in body.members]
    return create_members(context, new_members)


def update_profile(context: MemberContext, member_id: str, body: MemberProfileInput) -> None:
    member = authorize_action(context, member_id, MemberAction.EDIT_PROFILE)
    if normalize_display_name(body.display_name) != normalize_display_name(member.display_name):
        _require_unused_names(context, [body.display_name])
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


def normalize_display_name(display_name: str) -> str:
    """Return a comparison key that ignores letter case, spacing and Unicode composition."""
    return " ".join(unicodedata.normalize("NFKC", display_name).casefold().split())


def build_unused_name(context: GroupContext, display_name: str) -> str:
    """Return `display_name`, followed by a number if an active member already has it."""
    used_keys = _load_used_name_keys(context)
    name, number = display_name, 1
    while normalize_display_name(name) in used_keys:
        number += 1
        suffix = f" ({number})"
        name = display_name[: MAX_DISPLAY_NAME_LENGTH - len(suffix)] + suffix
    return name


def _load_used_name_keys(context: GroupContext) -> set[str]:
    return {normalize_display_name(member.display_name) for member in list_active_members(context)}


def _require_unused_names(context: GroupContext, display_names: Iterable[str]) -> None:
    """The public page shows only the name, so the name must identify one person."""
    used_keys = _load_used_name_keys(context)
    for index, display_name in enumerate(display_names):
        key = normalize_display_name(display_name)
        if key in used_keys:
            detail = f"displayName at index={index} equals that of another active member"
            raise ConflictError("member_name_taken", detail, {"displayName": display_name})
        used_keys.add(key)
