"""Sends invites. `Invite.queued_at` is when the current attempt became due, or began."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import distinct_on

from evencall.core import mail_attempts
from evencall.features.invites.content import build_invite_email
from evencall.features.invites.service import INVITE_LIFETIME
from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from evencall.infrastructure.encryption import generate_token, hash_token
from evencall.infrastructure.events import Event, EventType
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.invite import Invite, InviteDeliveryStatus, InviteStatus
from evencall.models.mail_attempt import MailAttempt

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(minutes=1)
RETRY_PERIOD = timedelta(hours=4)
DELIVERY_TIMEOUT = timedelta(minutes=10)
RETENTION_AFTER_EXPIRY = timedelta(days=30)

IS_QUEUED = (Invite.status == InviteStatus.PENDING) & (
    Invite.delivery_status == InviteDeliveryStatus.QUEUED
)
IS_SENDING = Invite.delivery_status == InviteDeliveryStatus.SENDING


@dataclass(frozen=True)
class Delivery:
    invite: Invite
    attempt: MailAttempt
    message: EmailMessage


def send_invite(runtime: Runtime, invite_id: str) -> None:
    """Send the invite, and then those of its group that wait, while the SMTP limits allow."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        group_id = transaction.session.scalar(select(Invite.group_id).filter_by(id=invite_id))
    while group_id and (delivery := _claim_delivery(runtime, group_id, invite_id)):
        if not _send_delivery(runtime, delivery):
            return


def process_stale_invites(runtime: Runtime) -> None:
    """Fail the deliveries that timed out, resume those that wait, and delete old invites."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        # A queued invite may wait for any time behind other mail, but not for a missing worker.
        is_worker_sending = mail_attempts.has_recent_attempt(transaction)
        can_time_out = IS_SENDING if is_worker_sending else IS_SENDING | IS_QUEUED
        _fail_deliveries(transaction, can_time_out & (Invite.queued_at <= now - DELIVERY_TIMEOUT))
        due_invites = select(Invite.id).where(IS_QUEUED, Invite.queued_at <= now)
        for invite_id in session.scalars(due_invites.ext(distinct_on(Invite.group_id))):
            transaction.enqueue_job(JobName.SEND_INVITE, invite_id)
        session.execute(delete(Invite).where(Invite.expires_at <= now - RETENTION_AFTER_EXPIRY))


def _claim_delivery(runtime: Runtime, group_id: str, first_invite_id: str) -> Delivery | None:
    with runtime.begin_transaction() as transaction:
        if not mail_attempts.has_mail_capacity(transaction, JobName.SEND_INVITE, group_id):
            return None
        now, is_first = transaction.now, Invite.id == first_invite_id
        is_due = (Invite.queued_at < now) | (is_first & (Invite.queued_at == now))
        invite = transaction.session.scalar(
            select(Invite)
            .where(Invite.group_id == group_id, IS_QUEUED, is_due)
            .order_by(is_first.desc(), Invite.queued_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if invite is None:
            return None
        token = generate_token()
        invite.token_hash = hash_token(token)
        invite.delivery_status = InviteDeliveryStatus.SENDING
        invite.queued_at = now
        attempt = mail_attempts.begin_attempt(transaction, JobName.SEND_INVITE, group_id)
        return Delivery(invite, attempt, build_invite_email(transaction, invite, token))


def _send_delivery(runtime: Runtime, delivery: Delivery) -> bool:
    """Return False if the server asked to try later. It then took nothing, so a retry is safe."""
    invite = delivery.invite
    # A resend during the SMTP call starts another delivery, whose status this one must not set.
    is_this_delivery = IS_SENDING & (Invite.token_hash == invite.token_hash)
    try:
        mail_attempts.send_attempt(runtime, delivery.attempt, delivery.message)
    except MailDeliveryError as error:
        logger.warning("failed to send invite_id=%s: %s", invite.id, error)
        with runtime.begin_transaction() as transaction:
            age = transaction.now - (invite.expires_at - INVITE_LIFETIME)
            if error.is_temporary and age < RETRY_PERIOD:
                _requeue_delivery(transaction, is_this_delivery, max(MIN_RETRY_DELAY, age / 4))
            else:
                _fail_deliveries(transaction, is_this_delivery)
        return not error.is_temporary
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Invite).where(is_this_delivery).values(delivery_status=InviteDeliveryStatus.SENT)
        )
    return True


def _requeue_delivery(
    transaction: Transaction, condition: ColumnElement[bool], delay: timedelta
) -> None:
    transaction.session.execute(
        update(Invite)
        .where(condition)
        .values(delivery_status=InviteDeliveryStatus.QUEUED, queued_at=transaction.now + delay)
    )


def _fail_deliveries(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    group_ids = transaction.session.scalars(
        update(Invite)
        .where(condition)
        .values(delivery_status=InviteDeliveryStatus.FAILED)
        .returning(Invite.group_id)
    )
    for group_id in group_ids:
        transaction.publish_event(Event(type=EventType.GROUP_CHANGED, group_id=group_id))
