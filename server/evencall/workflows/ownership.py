"""Moves the Owner role in two requests by the Owner: start, then confirm."""

from datetime import timedelta

from sqlalchemy import delete

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.members import list_members
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Role
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.member import Member
from evencall.models.ownership_transfer import OwnershipTransfer

TRANSFER_LIFETIME = timedelta(minutes=10)


def start_transfer(context: MemberContext, member_id: str) -> OwnershipTransfer:
    authorize_action(context, member_id, MemberAction.MAKE_OWNER)
    context.session.execute(
        delete(OwnershipTransfer).where(OwnershipTransfer.group_id == context.group.id)
    )
    transfer = OwnershipTransfer(
        group_id=context.group.id, member_id=member_id, expires_at=context.now + TRANSFER_LIFETIME
    )
    context.session.add(transfer)
    return transfer


def confirm_transfer(context: MemberContext, transfer_id: str) -> None:
    member_id = context.session.scalar(
        delete(OwnershipTransfer)
        .where(
            OwnershipTransfer.id == transfer_id,
            OwnershipTransfer.group_id == context.group.id,
            OwnershipTransfer.expires_at > context.now,
        )
        .returning(OwnershipTransfer.member_id)
    )
    if member_id is None:
        detail = f"transfer_id={transfer_id} is unknown, replaced or expired"
        raise NotFoundError("transfer_not_found", detail)
    new_owner = authorize_action(context, member_id, MemberAction.MAKE_OWNER)
    replace_owner(context, context.actor, new_owner)


def replace_owner(context: GroupContext, owner: Member, new_owner: Member) -> None:
    owner.role = Role.MEMBER_MANAGER
    # The unique index on the Owner role is checked for each row, so the demotion is written first.
    context.session.flush()
    new_owner.role = Role.OWNER
    # The members of a deleted group have no user_id.
    kind = NoticeKind.OWNERSHIP_RECEIVED if new_owner.user_id else NoticeKind.DELETED_GROUP_RECEIVED
    queue_notice(context, kind, [new_owner.id])
    if owner.id != context.actor_member_id:
        queue_notice(context, NoticeKind.ROLE_CHANGED, [owner.id])
    context.publish_change(EventType.GROUP_CHANGED)


def find_successor(context: GroupContext) -> Member | None:
    """Return the member of the highest role below Owner who was the first to sign in."""
    members = list_members(context)
    candidates = [member for member in members if member.user_id and member.role is not Role.OWNER]
    return min(
        candidates,
        key=lambda member: (list(Role).index(member.role), member.linked_at or member.joined_at),
        default=None,
    )
