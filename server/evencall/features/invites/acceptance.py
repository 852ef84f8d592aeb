"""What the invited user does with the token in their link."""

from sqlalchemy import func, select

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import GroupContext, UserContext, lock_group
from evencall.core.roster.creation import create_member
from evencall.core.roster.invite_revocation import revoke_invites_for_member
from evencall.core.roster.names import build_unused_name
from evencall.features.invites.schemas import InvitePreviewResponse
from evencall.infrastructure.encryption import hash_email, hash_token
from evencall.infrastructure.errors import ConflictError, ForbiddenError, NotFoundError
from evencall.infrastructure.events import EventType
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.invite import Invite, InviteStatus
from evencall.models.member import Member
from evencall.models.message import Message, ReadMarker
from evencall.workflows.account_erasure import erase_personal_data


def find_invite(transaction: Transaction, token: str) -> Invite | None:
    return transaction.session.scalar(
        select(Invite)
        .where(Invite.token_hash == hash_token(token))
        .execution_options(populate_existing=True)
    )


def preview_invite(context: UserContext, token: str) -> InvitePreviewResponse:
    """Raise the error that accepting would raise, and write nothing."""
    invite = _get_acceptable_invite(context, token)
    group = context.session.get_one(Group, invite.group_id)
    group_context, user = GroupContext(context.transaction, group), context.user
    member = _find_invited_member(context, invite)
    name = member.display_name if member else build_unused_name(group_context, user.display_name)
    return InvitePreviewResponse(
        group_name=group.name,
        site=group.site,
        inviter_name=context.session.get_one(Member, invite.inviter_member_id).display_name,
        role=invite.role,
        display_name=name,
        is_existing_member=member is not None,
        call_share_percent=None if member else invite.call_share_percent,
    )


def accept_invite(context: UserContext, token: str) -> Member:
    group_context = lock_group(context.transaction, _get_invite(context, token).group_id)
    if group_context is None:
        raise NotFoundError("invite_not_found", "the invite's group was deleted")
    lock_signed_in_user(context)
    # The invite is read again, since it may have changed during the wait for the lock.
    invite = _get_acceptable_invite(context, token)
    member = _find_invited_member(context, invite) or create_member(
        group_context,
        build_unused_name(group_context, context.user.display_name),
        call_share_percent=invite.call_share_percent,
    )
    if member.merged_user_id not in (None, context.user.id):
        erase_personal_data(group_context, member)
    member.user_id, member.merged_user_id = context.user.id, None
    member.linked_at = context.now
    member.role = invite.role
    member.is_covering = member.is_covering or invite.is_covering
    invite.status = InviteStatus.ACCEPTED
    invite.member_id = member.id
    revoke_invites_for_member(group_context, member)
    _mark_messages_as_read(group_context, context.user.id)
    group_context.publish_change(EventType.GROUP_CHANGED)
    return member


def _get_invite(context: UserContext, token: str) -> Invite:
    invite = find_invite(context.transaction, token)
    if invite is None:
        raise NotFoundError("invite_not_found", "no invite has this token")
    return invite


def _get_acceptable_invite(context: UserContext, token: str) -> Invite:
    invite, user = _get_invite(context, token), context.user
    member_id = context.session.scalar(
        select(Member.id).where(Member.group_id == invite.group_id, Member.user_id == user.id)
    )
    # Only a member learns the group's id, with which the app offers to open the group.
    parameters = {"groupId": invite.group_id} if member_id else {}
    if invite.status is InviteStatus.ACCEPTED:
        raise ConflictError("invite_used", "invite has status=accepted", parameters)
    if member_id:
        raise ConflictError("already_member", f"user_id={user.id} is a member", parameters)
    if invite.status is InviteStatus.REVOKED:
        raise ConflictError("invite_revoked", "invite has status=revoked")
    if invite.status is InviteStatus.SUSPENDED:
        raise ConflictError("invite_suspended", "invite has status=suspended")
    if invite.expires_at <= context.now:
        raise ConflictError("invite_expired", f"invite has expires_at={invite.expires_at}")

    settings = context.transaction.settings
    if invite.email_hash not in hash_verified_addresses(settings, user):
        is_unverified_match = invite.email_hash == hash_email(settings, user.email)
        code = "invite_address_unverified" if is_unverified_match else "invite_address_mismatch"
        detail = "the invited address equals neither verified_email nor verified_upn"
        raise ForbiddenError(code, detail, {"signedInEmail": user.email})
    return invite


def _find_invited_member(context: UserContext, invite: Invite) -> Member | None:
    """An equal name never links an account: only the manager who invites can choose a member."""
    return context.session.get_one(Member, invite.member_id) if invite.member_id else None


def _mark_messages_as_read(context: GroupContext, user_id: str) -> None:
    group_id = context.group.id
    newest_id = context.session.scalar(
        select(func.max(Message.id)).where(Message.group_id == group_id)
    )
    if newest_id:
        context.session.merge(ReadMarker(group_id=group_id, user_id=user_id, message_id=newest_id))
