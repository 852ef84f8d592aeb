"""What a member manager does with invites."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.contexts import MemberContext
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.invite_revocation import revoke_invites_for_member, revoke_invites_where
from evencall.features.invites.schemas import CreatedInvitesResponse, InvitesInput
from evencall.infrastructure.encryption import hash_email
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.infrastructure.job_names import JobName
from evencall.models.invite import Invite, InviteDeliveryStatus, InviteStatus
from evencall.models.member import Member
from evencall.models.user import User

INVITE_LIFETIME = timedelta(days=7)


def list_pending_invites(context: MemberContext) -> Sequence[Invite]:
    """Return expired invites too, since they can be sent again."""
    query = select(Invite).where(
        Invite.group_id == context.group.id, Invite.status == InviteStatus.PENDING
    )
    return sorted(context.session.scalars(query), key=lambda invite: invite.email)


def create_invites(context: MemberContext, body: InvitesInput) -> CreatedInvitesResponse:
    """A new invite replaces a pending one to the same address or for the same member."""
    settings = context.transaction.settings
    hash_by_email = {email: hash_email(settings, email) for email in body.emails}
    member_hashes = _load_member_address_hashes(context)
    skipped_emails = [email for email in hash_by_email if hash_by_email[email] in member_hashes]
    if body.member_id:
        member = authorize_action(context, body.member_id, MemberAction.INVITE)
        if not skipped_emails:
            revoke_invites_for_member(context, member)
    # Inviting an address again keeps the member whom its pending invite names.
    member_id_by_email = {item.email: item.member_id for item in list_pending_invites(context)}
    revoke_invites_where(context, Invite.email_hash.in_(hash_by_email.values()))

    invites = [
        Invite(
            group_id=context.group.id,
            member_id=body.member_id or member_id_by_email.get(email),
            email=email,
            email_hash=email_hash,
            role=body.role,
            is_covering=body.is_covering,
            call_share_percent=body.call_share_percent,
            status=InviteStatus.PENDING,
        )
        for email, email_hash in hash_by_email.items()
        if email_hash not in member_hashes
    ]
    for invite in invites:
        _queue_delivery(context, invite)
    context.session.add_all(invites)
    return CreatedInvitesResponse(
        invite_ids=[invite.id for invite in invites], skipped_emails=skipped_emails
    )


def resend_invite(context: MemberContext, invite_id: str) -> None:
    _queue_delivery(context, _get_pending_invite(context, invite_id))


def revoke_invite(context: MemberContext, invite_id: str) -> None:
    _get_pending_invite(context, invite_id).status = InviteStatus.REVOKED
    context.publish_change(EventType.GROUP_CHANGED)


def _queue_delivery(context: MemberContext, invite: Invite) -> None:
    invite.inviter_member_id = context.actor.id
    invite.token_hash = None
    invite.delivery_status = InviteDeliveryStatus.QUEUED
    invite.queued_at = context.now
    invite.expires_at = context.now + INVITE_LIFETIME
    context.transaction.enqueue_job(JobName.SEND_INVITE, invite.id)
    context.publish_change(EventType.GROUP_CHANGED)


def _get_pending_invite(context: MemberContext, invite_id: str) -> Invite:
    invite = context.session.get(Invite, invite_id)
    if not invite or invite.group_id != context.group.id or invite.status != InviteStatus.PENDING:
        raise NotFoundError("invite_not_pending", f"group has no pending invite_id={invite_id}")
    return invite


def _load_member_address_hashes(context: MemberContext) -> set[str]:
    users = context.session.scalars(
        select(User)
        .join(Member, Member.user_id == User.id)
        .where(Member.group_id == context.group.id)
    )
    settings = context.transaction.settings
    return {email_hash for user in users for email_hash in hash_verified_addresses(settings, user)}
