"""Delivers notices. A failed delivery is retried with exponential backoff, then dropped."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from evencall.features.notifications.content import build_push_message
from evencall.features.notifications.emails import build_notice_email, load_unsent_addresses
from evencall.features.notifications.switches import load_recipients
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.notice import Notice

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
FIRST_RETRY_DELAY = timedelta(minutes=1)
# A later failure ends the attempt, so that an unresponsive SMTP server does not occupy the worker.
EMAIL_FAILURE_TIMEOUT = timedelta(seconds=20)
RETENTION_PERIOD = timedelta(days=14)
MAX_ENQUEUED_NOTICE_COUNT = 500


def deliver_notice(runtime: Runtime, notice_id: str) -> None:
    with runtime.begin_transaction() as transaction:
        notice = _claim_attempt(transaction, notice_id)
        if notice is None:
            return
        group = transaction.session.get_one(Group, notice.group_id)
    message = build_push_message(notice, group.name)
    is_pushed = notice.is_pushed or _push_notice(runtime, notice, message)
    is_emailed = _email_notice(runtime, notice, message)
    if is_pushed and is_emailed:
        with runtime.begin_transaction() as transaction:
            _update_notice(transaction, notice_id, next_attempt_at=None)
    elif notice.attempt_count == MAX_ATTEMPT_COUNT:
        logger.error("dropped notice_id=%s after attempt_count=%d", notice_id, MAX_ATTEMPT_COUNT)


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


def _email_notice(runtime: Runtime, notice: Notice, message: PushMessage) -> bool:
    """Return whether every e-mail was sent. No transaction is open during a send."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        address_by_member = load_unsent_addresses(transaction, notice)
    deadline = transaction.now + EMAIL_FAILURE_TIMEOUT
    sent_member_ids: list[str] = []
    for member_id, address in address_by_member.items():
        try:
            runtime.adapters.mailer.send_email(build_notice_email(message, address))
        except Exception as error:
            _log_failure(notice, "email", error)
            if runtime.adapters.get_current_time() >= deadline:
                break
            continue
        sent_member_ids.append(member_id)
        with runtime.begin_transaction() as transaction:
            _update_notice(
                transaction,
                notice.id,
                emailed_member_ids=notice.emailed_member_ids + sent_member_ids,
                next_attempt_at=_compute_retry_time(notice, transaction.now),
            )
    return len(sent_member_ids) == len(address_by_member)


def _update_notice(transaction: Transaction, notice_id: str, **values: object) -> None:
    transaction.session.execute(update(Notice).where(Notice.id == notice_id).values(values))


def _log_failure(notice: Notice, channel: str, error: Exception) -> None:
    """Only the type of `error` is logged, since its text can contain an address."""
    logger.warning(
        "delivery failed for notice_id=%s channel=%s attempt_count=%d error=%s",
        notice.id,
        channel,
        notice.attempt_count,
        type(error).__name__,
    )
