"""Deletes, restores and erases a group. The caller holds the group's row lock.

Every reader reaches a group through a member's user_id, the public token's hash or a pending
invite. Deletion detaches all three and keeps the data, so no reader needs a filter.
"""

from datetime import timedelta

from sqlalchemy import delete, update

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.invite_revocation import set_invite_statuses
from evencall.core.roster.members import list_active_members, list_member_ids_with_permission
from evencall.core.schedule.change_sets import publish_to_other_groups
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission, Role
from evencall.infrastructure.encryption import generate_token, hash_token
from evencall.infrastructure.events import EventType
from evencall.models.board import BoardEntry
from evencall.models.group import Group
from evencall.models.group_deletion import GroupDeletion
from evencall.models.invite import Invite, InviteStatus
from evencall.models.member import Member

RESTORE_PERIOD = timedelta(days=14)
ERASED_GROUP_NAME = "Deleted group"


def delete_group(context: GroupContext) -> None:
    members = _list_members_with_account(context)
    _announce_change(context, members, NoticeKind.GROUP_DELETED)
    for member in members:
        member.former_user_id, member.user_id = member.user_id, None
    context.group.public_token_hash = hash_token(generate_token())
    set_invite_statuses(context, InviteStatus.SUSPENDED)
    context.session.add(GroupDeletion(group_id=context.group.id, deleted_at=context.now))


def restore_group(context: GroupContext) -> None:
    members = _list_members_with_account(context)
    for member in members:
        member.user_id, member.former_user_id = member.former_user_id, None
    context.group.public_token_hash = hash_token(context.group.public_token)
    manager_ids = list_member_ids_with_permission(context, Permission.MANAGE_MEMBERS)
    set_invite_statuses(context, InviteStatus.PENDING, Invite.inviter_member_id.in_(manager_ids))
    context.session.execute(delete(GroupDeletion).filter_by(group_id=context.group.id))
    _announce_change(context, members, NoticeKind.GROUP_RESTORED)


def erase_group(context: GroupContext) -> None:
    """Foreign keys cascade to all of the group's data. A board keeps an entry without its name."""
    board_entries = update(BoardEntry).where(BoardEntry.group_id == context.group.id)
    context.session.execute(board_entries.values(group_name=ERASED_GROUP_NAME, site=""))
    context.session.execute(delete(Group).where(Group.id == context.group.id))


def _list_members_with_account(context: GroupContext) -> list[Member]:
    return [member for member in list_active_members(context) if member.account_user_id]


def _announce_change(context: GroupContext, members: list[Member], kind: NoticeKind) -> None:
    """Call while `members` have access, since their other groups are found through user_id."""
    queue_notice(context, kind, [member.id for member in members if member.role is not Role.OWNER])
    # After a deletion no membership exists at delivery time, so the event names its recipients.
    user_ids = sorted(member.user_id for member in members if member.user_id)
    context.publish_change(EventType.GROUP_CHANGED, user_ids)
    publish_to_other_groups(context, [member.id for member in members])
