"""Keeps all workers within the SMTP server's limits, and shares those limits among senders.

A sender is a group's invites, or a group's notices.
"""

from datetime import timedelta
from email.message import EmailMessage

from sqlalchemy import delete, exists, select, update

from evencall.infrastructure.adapters.interfaces import MAIL_TIMEOUT
from evencall.infrastructure.advisory_locks import lock_until_commit
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.mail_attempt import MailAttempt

RATE_WINDOW = timedelta(minutes=1)
MAX_ATTEMPT_DURATION = MAIL_TIMEOUT + timedelta(seconds=30)
RETENTION_PERIOD = timedelta(minutes=10)
# The last fifth of a minute's messages is for senders with fewer than this many in that minute.
LIGHT_SENDER_MESSAGE_COUNT = 2


def has_mail_capacity(transaction: Transaction, job_name: JobName, group_id: str) -> bool:
    """Return whether the sender may begin an attempt. The answer holds until the commit."""
    lock_until_commit(transaction.session, MailAttempt.__tablename__)
    is_own = (MailAttempt.job_name == job_name) & (MailAttempt.group_id == group_id)
    is_open = MailAttempt.is_open & (MailAttempt.ends_at > transaction.now)
    attempts = transaction.session.execute(
        select(is_own.label("is_own"), is_open.label("is_open")).where(
            MailAttempt.ends_at > transaction.now - RATE_WINDOW
        )
    ).all()
    own_attempts = [attempt for attempt in attempts if attempt.is_own]
    max_message_count = transaction.settings.smtp_messages_per_minute
    if len(own_attempts) >= LIGHT_SENDER_MESSAGE_COUNT:
        max_message_count -= max_message_count // 5
    max_connection_count = transaction.settings.smtp_max_connections
    # The last connection is for a sender that has none.
    if any(attempt.is_open for attempt in own_attempts):
        max_connection_count -= 1
    connection_count = sum(attempt.is_open for attempt in attempts)
    return len(attempts) < max_message_count and connection_count < max_connection_count


def begin_attempt(transaction: Transaction, job_name: JobName, group_id: str) -> MailAttempt:
    ends_at = transaction.now + MAX_ATTEMPT_DURATION
    attempt = MailAttempt(group_id=group_id, job_name=job_name, is_open=True, ends_at=ends_at)
    transaction.session.add(attempt)
    return attempt


def send_attempt(runtime: Runtime, attempt: MailAttempt, message: EmailMessage) -> None:
    """Send `message` with no transaction open, or raise MailDeliveryError."""
    try:
        runtime.adapters.mailer.send_email(message)
    finally:
        with runtime.begin_transaction() as transaction:
            transaction.session.execute(
                update(MailAttempt)
                .where(MailAttempt.id == attempt.id)
                .values(is_open=False, ends_at=transaction.now)
            )


def has_recent_attempt(transaction: Transaction) -> bool:
    """Return whether any worker has called the SMTP server within RETENTION_PERIOD."""
    is_recent = MailAttempt.ends_at > transaction.now - RETENTION_PERIOD
    return bool(transaction.session.scalar(select(exists().where(is_recent))))


def delete_old_attempts(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        is_old = MailAttempt.ends_at <= transaction.now - RETENTION_PERIOD
        transaction.session.execute(delete(MailAttempt).where(is_old))
