"""Sends invites. No transaction is open while the SMTP server is called."""

import logging
from datetime import timedelta
from email.message import EmailMessage

from sqlalchemy import ColumnElement, delete, select, update

from evencall.features.invites.content import build_invite_email
from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from evencall.infrastructure.encryption import generate_token, hash_token
from evencall.infrastructure.events import Event, EventType
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.invite import Invite, InviteDeliveryStatus, InviteStatus

logger = logging.getLogger(__name__)

REQUEUE_DELAY = timedelta(minutes=1)
DELIVERY_TIMEOUT = timedelta(minutes=10)
RETENTION_AFTER_EXPIRY = timedelta(days=30)

IS_QUEUED = (Invite.status == InviteStatus.PENDING) & (
    Invite.delivery_status == InviteDeliveryStatus.QUEUED
)
IS_SENDING = Invite.delivery_status == InviteDeliveryStatus.SENDING


def send_invite(runtime: Runtime, invite_id: str) -> None:
    token = generate_token()
    with runtime.begin_transaction() as transaction:
        message = _claim_delivery(transaction, invite_id, token)
    if message is None:
        return
    # A resend during the SMTP call starts another delivery, whose status this one must not set.
    is_this_delivery = IS_SENDING & (Invite.token_hash == hash_token(token))
    try:
        runtime.adapters.mailer.send_email(message)
    except MailDeliveryError as error:
        logger.warning("failed to send invite_id=%s: %s", invite_id, error)
        with runtime.begin_transaction() as transaction:
            _fail_deliveries(transaction, is_this_delivery)
        return
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Invite).where(is_this_delivery).values(delivery_status=InviteDeliveryStatus.SENT)
        )


def process_stale_invites(runtime: Runtime) -> None:
    """Fail the deliveries that timed out, enqueue lost ones again, and delete old invites."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        is_timed_out = Invite.queued_at <= now - DELIVERY_TIMEOUT
        _fail_deliveries(transaction, (IS_QUEUED | IS_SENDING) & is_timed_out)
        lost_invites = select(Invite.id).where(IS_QUEUED, Invite.queued_at <= now - REQUEUE_DELAY)
        for invite_id in session.scalars(lost_invites):
            transaction.enqueue_job(JobName.SEND_INVITE, invite_id)
        session.execute(delete(Invite).where(Invite.expires_at <= now - RETENTION_AFTER_EXPIRY))


def _claim_delivery(transaction: Transaction, invite_id: str, token: str) -> EmailMessage | None:
    """Store the token's hash and return the e-mail, or None if the invite is not queued."""
    invite = transaction.session.scalar(
        update(Invite)
        .where(Invite.id == invite_id, IS_QUEUED)
        .values(delivery_status=InviteDeliveryStatus.SENDING, token_hash=hash_token(token))
        .returning(Invite)
    )
    return build_invite_email(transaction, invite, token) if invite else None


def _fail_deliveries(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    group_ids = transaction.session.scalars(
        update(Invite)
        .where(condition)
        .values(delivery_status=InviteDeliveryStatus.FAILED)
        .returning(Invite.group_id)
    )
    for group_id in group_ids:
        transaction.publish_event(Event(type=EventType.GROUP_CHANGED, group_id=group_id))
