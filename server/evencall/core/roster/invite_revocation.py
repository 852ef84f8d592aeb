"""Revokes or suspends the invites that another change has made obsolete."""

from sqlalchemy import ColumnElement, update

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.contexts import GroupContext
from evencall.models.invite import IS_UNANSWERED, Invite, InviteStatus
from evencall.models.member import Member
from evencall.models.user import User


def set_invite_statuses(
    context: GroupContext, status: InviteStatus, *conditions: ColumnElement[bool]
) -> None:
    """Set the status of the group's unanswered invites that meet `conditions`."""
    context.session.execute(
        update(Invite)
        .where(Invite.group_id == context.group.id, IS_UNANSWERED, *conditions)
        .values(status=status)
    )


def revoke_invites_for_member(context: GroupContext, member: Member) -> None:
    """Revoke the invites that name `member` or that their account could accept."""
    user = context.session.get(User, member.user_id) if member.user_id else None
    email_hashes = hash_verified_addresses(context.transaction.settings, user) if user else set()
    is_for_member = (Invite.member_id == member.id) | Invite.email_hash.in_(email_hashes)
    set_invite_statuses(context, InviteStatus.REVOKED, is_for_member)


def suspend_invites_from_member(context: GroupContext, member: Member) -> None:
    """A former manager could otherwise regain the role through an invite to a second address."""
    set_invite_statuses(context, InviteStatus.SUSPENDED, Invite.inviter_member_id == member.id)
