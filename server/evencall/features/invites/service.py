"""What a member manager does with invites."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import select

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.contexts import MemberContext
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.invite_revocation import set_invite_statuses
from evencall.core.roster.members import list_members
from evencall.features.invites.schemas import CreatedInvitesResponse, InvitesInput
from evencall.infrastructure.encryption import hash_email
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.infrastructure.job_names import JobName
from evencall.models.invite import IS_UNANSWERED, Invite, InviteDeliveryStatus, InviteStatus
from evencall.models.member import Member
from evencall.models.user import User

INVITE_LIFETIME = timedelta(days=7)


def list_pending_invites(context: MemberContext) -> Sequence[Invite]:
    """Return expired and suspended invites too, since they can be sent again."""
    query = select(Invite).where(Invite.group_id == context.group.id, IS_UNANSWERED)
    return sorted(context.session.scalars(query), key=lambda invite: invite.email)


def create_invites(context: MemberContext, body: InvitesInput) -> CreatedInvitesResponse:
    """A new invite replaces a pending one to the same address or for the same member."""
    settings = context.transaction.settings
    hash_by_email = {email: hash_email(settings, email) for email in body.emails}
    member_hashes = _load_member_address_hashes(context)
    skipped_emails = [email for email in hash_by_email if hash_by_email[email] in member_hashes]
    member_id_by_email = body.member_id_by_email
    _authorize_links(context, member_id_by_email.values())
    linked_ids = [key for email, key in member_id_by_email.items() if email not in skipped_emails]
    is_replaced = Invite.email_hash.in_(hash_by_email.values()) | Invite.member_id.in_(linked_ids)
    set_invite_statuses(context, InviteStatus.REVOKED, is_replaced)

    invites = [
        Invite(
            group_id=context.group.id,
            member_id=member_id_by_email.get(email),
            email=email,
            email_hash=email_hash,
            role=body.role,
            is_covering=body.is_covering,
            call_share_percent=body.call_share_percent,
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


def _authorize_links(context: MemberContext, member_ids: Iterable[str]) -> None:
    # Held in the session's identity map, so that each lookup below needs no SQL statement.
    _members = list_members(context)
    for member_id in member_ids:
        authorize_action(context, member_id, MemberAction.INVITE)


def _queue_delivery(context: MemberContext, invite: Invite) -> None:
    invite.status = InviteStatus.PENDING
    invite.inviter_member_id = context.actor.id
    invite.token_hash = None
    invite.delivery_status = InviteDeliveryStatus.QUEUED
    invite.queued_at = context.now
    invite.expires_at = context.now + INVITE_LIFETIME
    context.transaction.enqueue_job(JobName.SEND_INVITE, invite.id)
    context.publish_change(EventType.GROUP_CHANGED)


def _get_pending_invite(context: MemberContext, invite_id: str) -> Invite:
    invite = context.session.scalar(
        select(Invite).where(
            Invite.id == invite_id, Invite.group_id == context.group.id, IS_UNANSWERED
        )
    )
    if invite is None:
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
