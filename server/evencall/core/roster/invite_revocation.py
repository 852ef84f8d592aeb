"""Revokes the pending invites that another change has made obsolete."""

from sqlalchemy import ColumnElement, update

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.contexts import GroupContext
from evencall.models.invite import Invite, InviteStatus
from evencall.models.member import Member
from evencall.models.user import User


def revoke_invites_where(context: GroupContext, condition: ColumnElement[bool]) -> None:
    context.session.execute(
        update(Invite)
        .where(Invite.group_id == context.group.id, Invite.status == InviteStatus.PENDING)
        .where(condition)
        .values(status=InviteStatus.REVOKED)
    )


def revoke_invites_for_member(context: GroupContext, member: Member) -> None:
    """Revoke the invites that name `member` or that their account could accept."""
    user = context.session.get(User, member.user_id) if member.user_id else None
    email_hashes = hash_verified_addresses(context.transaction.settings, user) if user else set()
    revoke_invites_where(
        context, (Invite.member_id == member.id) | Invite.email_hash.in_(email_hashes)
    )
