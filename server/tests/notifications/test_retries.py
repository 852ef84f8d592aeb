import pytest

from evencall.features.notifications.jobs import (
    MAX_ATTEMPT_COUNT,
    deliver_notice,
    process_stale_notices,
)
from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from tests.support.fakes import FakeMailer
from tests.support.notices import (
    add_member_with_device,
    list_email_recipients,
    list_pending_notices,
    notify_members,
)


class RejectingMailer(FakeMailer):
    """Rejects `rejected_address` after `rejection_delay_seconds` on the fake clock."""

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.rejected_address = None
        self.rejection_delay_seconds = 0

    def send_email(self, message):
        if message["To"] == self.rejected_address:
            self.clock.advance_time(seconds=self.rejection_delay_seconds)
            raise MailDeliveryError("recipient was rejected")
        super().send_email(message)


@pytest.fixture
def mailer(clock):
    return RejectingMailer(clock)


@pytest.fixture
def run_next_attempt(runtime, clock):
    def process_due_notices():
        clock.advance_time(hours=1)
        process_stale_notices(runtime)

    return process_due_notices


def test_action_succeeds_when_delivery_fails(group, owner, member, push_service, mailer):
    push_service.is_failing = mailer.is_failing = True

    assert owner.send("POST", f"{group.path}/months/2027-03/complete").is_success


@pytest.mark.parametrize("adapter_name", ["push_service", "mailer", "job_queue"])
def test_retry_delivers_once_on_each_channel(
    request, group, member, push_service, mailer, run_next_attempt, adapter_name
):
    adapter = request.getfixturevalue(adapter_name)
    adapter.is_failing = True
    notify_members(group, member)

    adapter.is_failing = False
    run_next_attempt()

    assert (len(push_service.messages), len(mailer.messages)) == (1, 1)


def test_notice_is_logged_and_dropped_after_last_attempt(
    group, member, push_service, run_next_attempt, caplog
):
    push_service.is_failing = True
    notify_members(group, member)
    for _ in range(MAX_ATTEMPT_COUNT - 1):
        run_next_attempt()

    push_service.is_failing = False
    run_next_attempt()

    assert push_service.messages == []
    assert caplog.text.count("dropped notice_id=") == 1


def test_rejected_address_neither_blocks_nor_repeats_other_emails(
    group, member, mailer, run_next_attempt
):
    other_member = add_member_with_device(group)
    mailer.rejected_address = member.user.email

    notify_members(group, member, other_member)
    run_next_attempt()

    assert list_email_recipients(mailer) == [other_member.user.email]


def test_slow_email_failure_ends_attempt(group, member, mailer):
    mailer.rejected_address = member.user.email
    mailer.rejection_delay_seconds = 30

    notify_members(group, member, add_member_with_device(group))

    assert mailer.messages == []


def test_duplicate_job_sends_nothing(group, member, runtime, push_service, mailer):
    notify_members(group, member)

    deliver_notice(runtime, list_pending_notices(member.user)[0]["id"])

    assert (len(push_service.messages), len(mailer.messages)) == (1, 1)


def test_slow_send_is_not_repeated_by_sweep(group, member, runtime, mailer, clock, monkeypatch):
    def send_slowly(message):
        mailer.messages.append(message)
        clock.advance_time(minutes=3)
        process_stale_notices(runtime)

    monkeypatch.setattr(mailer, "send_email", send_slowly)

    notify_members(group, member)

    assert len(mailer.messages) == 1
