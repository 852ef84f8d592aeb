"""Invites and notices through the real SMTP client, to a server that acts as Exchange Online."""

import json
from dataclasses import replace
from functools import partial
from urllib.parse import parse_qsl

import pytest

from dev_server.processes import find_free_port
from dev_server.settings import CLIENT_ID, CLIENT_SECRET
from evencall.features.invites.jobs import process_stale_invites, send_invite
from evencall.features.notifications.jobs import process_stale_notices
from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from evencall.infrastructure.adapters.smtp_access_tokens import SmtpAccessTokens
from evencall.infrastructure.adapters.smtp_mailer import SmtpMailer
from evencall.infrastructure.emails import render_email
from tests.support.concurrency import run_concurrently
from tests.support.exchange_server import MAILBOX, FakeExchangeServer
from tests.support.factories import GroupFixture
from tests.support.invites import list_invites
from tests.support.notices import list_email_recipients, notify_members

SCOPE = "https://outlook.office365.com/.default"
TEMPORARY_REPLY = "451 4.7.500 Server busy for a@clinic.example"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"smtp_max_connections": 3, "smtp_messages_per_minute": 30})


@pytest.fixture
def exchange(clock):
    server = FakeExchangeServer(find_free_port(), clock)
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture
def mailer(exchange):
    return SmtpMailer("127.0.0.1", exchange.controller.port, MAILBOX, requires_tls=False)


@pytest.fixture
def token_requests():
    return []


@pytest.fixture
def oauth_mailer(mailer, exchange, identity_provider, start_http_server, token_requests):
    def issue_token(request):
        form = dict(parse_qsl(request.rfile.read(int(request.headers["Content-Length"])).decode()))
        token_requests.append(form)
        body = identity_provider.issue_tokens(form)
        return 401 if "error" in body else 200, json.dumps(body).encode()

    exchange.requires_authentication = True
    tokens = SmtpAccessTokens(start_http_server(issue_token), CLIENT_ID, CLIENT_SECRET, SCOPE)
    return replace(mailer, username=MAILBOX, access_tokens=tokens)


@pytest.fixture
def run_sweeps(runtime, clock):
    def sweep_each_minute(minute_count):
        for _ in range(minute_count):
            clock.advance_time(minutes=1)
            process_stale_invites(runtime)
            process_stale_notices(runtime)

    return sweep_each_minute


def post_invites(group, count, domain="clinic.example"):
    emails = [f"doctor{index}@{domain}" for index in range(count)]
    group.owner.fetch_json("POST", f"{group.path}/invites", {"emails": emails})
    return emails


def list_delivery_statuses(group):
    return {invite["deliveryStatus"] for invite in list_invites(group)}


def build_message():
    values = {"message": {"title": "Cardiology", "body": "March is final"}, "has_access": True}
    return render_email("notice_email", "a@clinic.example", "Cardiology", values)


def test_oauth_mailer_reuses_one_access_token(oauth_mailer, exchange, token_requests):
    oauth_mailer.send_email(build_message())
    oauth_mailer.send_email(build_message())

    assert (len(exchange.messages), len(token_requests)) == (2, 1)


def test_expired_oauth_secret_is_named_in_error(oauth_mailer, identity_provider):
    identity_provider.client_secret = "another-secret"

    with pytest.raises(MailDeliveryError, match=r"SMTP_OAUTH_CLIENT_SECRET.*invalid_client"):
        oauth_mailer.send_email(build_message())


def test_unavailable_token_endpoint_is_temporary_error(mailer, start_http_server):
    token_url = start_http_server(lambda _: (429, b"Too many requests"))
    tokens = SmtpAccessTokens(token_url, CLIENT_ID, CLIENT_SECRET, SCOPE)

    with pytest.raises(MailDeliveryError) as raised:
        replace(mailer, username=MAILBOX, access_tokens=tokens).send_email(build_message())

    assert raised.value.is_temporary


def test_log_has_reply_code_and_no_address(group, exchange, caplog):
    exchange.recipient_replies = [TEMPORARY_REPLY]

    post_invites(group, 1)

    assert "reply_code=451 enhanced_status=4.7.500" in caplog.text
    assert "clinic.example" not in caplog.text


def test_temporary_reply_is_retried(group, exchange, run_sweeps):
    exchange.recipient_replies = [TEMPORARY_REPLY] * 2
    post_invites(group, 1)
    assert list_delivery_statuses(group) == {"queued"}

    run_sweeps(3)

    assert (list_delivery_statuses(group), len(exchange.messages)) == ({"sent"}, 1)


def test_temporary_reply_fails_invite_after_4_hours(runtime, group, exchange, clock):
    exchange.recipient_replies = [TEMPORARY_REPLY] * 2
    post_invites(group, 1)
    clock.advance_time(hours=4)

    send_invite(runtime, list_invites(group)[0]["id"])

    assert list_delivery_statuses(group) == {"failed"}


def test_permanent_reply_fails_invite(group, exchange):
    exchange.recipient_replies = ["550 5.1.10 Recipient not found"]

    post_invites(group, 1)

    assert list_delivery_statuses(group) == {"failed"}


def test_list_of_300_arrives_once_within_limits(runtime, group, exchange, job_queue, run_sweeps):
    job_queue.is_failing = True
    emails = post_invites(group, 300)
    job_queue.is_failing = False
    invite_ids = [invite["id"] for invite in list_invites(group)]

    run_concurrently(*(partial(send_invite, runtime, invite_id) for invite_id in invite_ids[:8]))
    run_sweeps(13)

    assert sorted(list_email_recipients(exchange)) == sorted(emails)
    assert (list_delivery_statuses(group), exchange.throttled_count) == ({"sent"}, 0)


def test_long_list_does_not_delay_invite_of_another_group(group, owner, exchange):
    other_group = GroupFixture(owner)
    post_invites(group, 35)

    post_invites(other_group, 1)

    assert list_delivery_statuses(other_group) == {"sent"}


def test_notice_waits_for_limit_without_using_attempts(group, settings, exchange, run_sweeps):
    settings.smtp_messages_per_minute = 1
    members = [group.add_signed_in_member() for _ in range(7)]

    notify_members(group, *members)
    run_sweeps(7)

    assert list_email_recipients(exchange) == [member.user.email for member in members]
