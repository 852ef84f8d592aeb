"""Delivers notices. A failed delivery is retried with exponential backoff, then dropped."""

import logging
from datetime import datetime, timedelta
from enum import Enum, auto

from sqlalchemy import delete, select, update

from evencall.core import mail_attempts
from evencall.features.notifications.content import build_push_message
from evencall.features.notifications.emails import build_notice_email, load_unsent_addresses
from evencall.features.notifications.switches import load_recipients
from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.mail_attempt import MailAttempt
from evencall.models.notice import Notice

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
FIRST_RETRY_DELAY = timedelta(minutes=1)
# A later failure ends the attempt, so that an unresponsive SMTP server does not occupy the worker.
EMAIL_FAILURE_TIMEOUT = timedelta(seconds=20)
RETENTION_PERIOD = timedelta(days=14)
MAX_ENQUEUED_NOTICE_COUNT = 500


class EmailOutcome(Enum):
    SENT = auto()
    # The SMTP server's limits were reached, which does not count as an attempt.
    POSTPONED = auto()
    FAILED = auto()


def deliver_notice(runtime: Runtime, notice_id: str) -> None:
    with runtime.begin_transaction() as transaction:
        notice = _claim_attempt(transaction, notice_id)
        if notice is None:
            return
        group = transaction.session.get_one(Group, notice.group_id)
    message = build_push_message(notice, group.name)
    is_pushed = notice.is_pushed or _push_notice(runtime, notice, message)
    outcome = _email_notice(runtime, notice, message)
    with runtime.begin_transaction() as transaction:
        if is_pushed and outcome is EmailOutcome.SENT:
            _update_notice(transaction, notice_id, next_attempt_at=None)
        elif is_pushed and outcome is EmailOutcome.POSTPONED:
            _update_notice(
                transaction,
                notice_id,
                attempt_count=notice.attempt_count - 1,
                next_attempt_at=transaction.now,
            )
        else:
            retry_time = _compute_retry_time(notice, transaction.now)
            _update_notice(transaction, notice_id, next_attempt_at=retry_time)
            if retry_time is None:
                logger.error(
                    "dropped notice_id=%s after attempt_count=%d", notice_id, MAX_ATTEMPT_COUNT
                )


def process_stale_notices(runtime: Runtime) -> None:
    """Enqueue the notices whose next attempt is due, and delete those past RETENTION_PERIOD."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.execute(delete(Notice).where(Notice.created_at < now - RETENTION_PERIOD))
        due_ids = session.scalars(
            select(Notice.id)
            .where(Notice.next_attempt_at <= now)
            .order_by(Notice.next_attempt_at)
            .limit(MAX_ENQUEUED_NOTICE_COUNT)
        )
        for notice_id in due_ids:
            transaction.enqueue_job(JobName.DELIVER_NOTICE, notice_id)


def _claim_attempt(transaction: Transaction, notice_id: str) -> Notice | None:
    """Schedule the retry first: a duplicate job then finds nothing due, and a crash is retried."""
    notice = transaction.session.scalar(
        select(Notice)
        .where(Notice.id == notice_id, Notice.next_attempt_at <= transaction.now)
        .with_for_update(key_share=True)
    )
    if notice:
        notice.attempt_count += 1
        notice.next_attempt_at = _compute_retry_time(notice, transaction.now)
    return notice


def _compute_retry_time(notice: Notice, now: datetime) -> datetime | None:
    retry_delay: timedelta = FIRST_RETRY_DELAY * 2 ** (notice.attempt_count - 1)
    return now + retry_delay if notice.attempt_count < MAX_ATTEMPT_COUNT else None


def _push_notice(runtime: Runtime, notice: Notice, message: PushMessage) -> bool:
    """Return whether the push service accepted `message`."""
    try:
        with runtime.begin_transaction() as transaction:
            _update_notice(transaction, notice.id, is_pushed=True)
            if user_ids := [user.id for user in load_recipients(transaction, notice).values()]:
                runtime.adapters.push_service.send(transaction, user_ids, message)
    except Exception as error:
        _log_failure(notice, "push", error)
        return False
    return True


def _email_notice(runtime: Runtime, notice: Notice, message: PushMessage) -> EmailOutcome:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        address_by_member = load_unsent_addresses(transaction, notice)
    deadline = transaction.now + EMAIL_FAILURE_TIMEOUT
    outcome, emailed_member_ids = EmailOutcome.SENT, list(notice.emailed_member_ids)
    for member_id, address in address_by_member.items():
        attempt = _begin_mail_attempt(runtime, notice)
        if attempt is None:
            # After a failure, the attempt counts unless it has sent at least one e-mail.
            has_no_progress = (
                outcome is EmailOutcome.FAILED and emailed_member_ids == notice.emailed_member_ids
            )
            return EmailOutcome.FAILED if has_no_progress else EmailOutcome.POSTPONED
        try:
            mail_attempts.send_attempt(runtime, attempt, build_notice_email(message, address))
        except Exception as error:
            _log_failure(notice, "email", error)
            outcome = EmailOutcome.FAILED
            if runtime.adapters.get_current_time() >= deadline:
                break
            continue
        emailed_member_ids.append(member_id)
        with runtime.begin_transaction() as transaction:
            _update_notice(transaction, notice.id, emailed_member_ids=emailed_member_ids)
    return outcome


def _begin_mail_attempt(runtime: Runtime, notice: Notice) -> MailAttempt | None:
    """Move the retry past the attempt's end, so that a slow send is not repeated meanwhile."""
    with runtime.begin_transaction() as transaction:
        if not mail_attempts.has_mail_capacity(
            transaction, JobName.DELIVER_NOTICE, notice.group_id
        ):
            return None
        attempt = mail_attempts.begin_attempt(transaction, JobName.DELIVER_NOTICE, notice.group_id)
        if notice.attempt_count < MAX_ATTEMPT_COUNT:
            _update_notice(transaction, notice.id, next_attempt_at=attempt.ends_at)
        return attempt


def _update_notice(transaction: Transaction, notice_id: str, **values: object) -> None:
    transaction.session.execute(update(Notice).where(Notice.id == notice_id).values(values))


def _log_failure(notice: Notice, channel: str, error: Exception) -> None:
    """The text of any error but MailDeliveryError can contain an address, and is not logged."""
    logger.warning(
        "delivery failed for notice_id=%s channel=%s attempt_count=%d error=%s",
        notice.id,
        channel,
        notice.attempt_count,
        error if isinstance(error, MailDeliveryError) else type(error).__name__,
    )
