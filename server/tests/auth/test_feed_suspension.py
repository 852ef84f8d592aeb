"""A feed link serves no call while the server knows that its account may not sign in."""

import httpx
import pytest

from dev_server.identity_provider import build_account_claims
from evencall.features.auth.jobs import recheck_accounts
from tests.support.exports import create_feed_url, list_event_dates
from tests.support.schedules import assign_owner

CALL_DATE = "2027-06-01"


@pytest.fixture
def feed_urls(owner, group):
    assign_owner(group, CALL_DATE)
    return [create_feed_url(owner), create_feed_url(owner, group)]


@pytest.fixture
def list_feed_dates(client, feed_urls):
    return lambda: [day for url in feed_urls for day in list_event_dates(client, url)]


@pytest.fixture
def refuse_recheck(flow, owner, runtime, clock, token_replies, feed_urls):
    def refuse_with(number):
        flow.get_credentials(email=owner.email)
        reply = {"error": "invalid_grant", "error_description": f"{number}: Refused."}
        # One reply for the session, and one for each feed.
        token_replies[:] = [httpx.Response(400, json=reply) for _ in range(1 + len(feed_urls))]
        clock.advance_time(hours=12)
        recheck_accounts(runtime)

    return refuse_with


@pytest.mark.parametrize("number", ["AADSTS50057", "AADSTS50034", "AADSTS500341"])
def test_disabled_or_deleted_account_has_empty_feeds(refuse_recheck, list_feed_dates, number):
    refuse_recheck(number)

    assert list_feed_dates() == []


def test_disabled_account_loses_its_other_sessions(owner, refuse_recheck):
    refuse_recheck("AADSTS50057")

    assert owner.send("GET", "/me").status_code == 401


def test_expired_refresh_token_keeps_feeds(refuse_recheck, list_feed_dates):
    refuse_recheck("AADSTS700082")

    assert list_feed_dates() == [CALL_DATE, CALL_DATE]


def test_sign_out_keeps_feeds(owner, list_feed_dates):
    owner.fetch_json("DELETE", "/auth/sessions")

    assert list_feed_dates() == [CALL_DATE, CALL_DATE]


def test_account_disabled_after_sign_out_has_empty_feeds(
    flow, owner, runtime, clock, identity_provider, list_feed_dates
):
    flow.get_credentials(email=owner.email)
    owner.fetch_json("DELETE", "/auth/sessions")
    clock.advance_time(hours=12)
    recheck_accounts(runtime)
    assert list_feed_dates() == [CALL_DATE, CALL_DATE]
    identity_provider.disabled_emails.add(owner.email)

    clock.advance_time(hours=12)
    recheck_accounts(runtime)

    assert list_feed_dates() == []


def test_feed_created_after_sign_in_is_rechecked_without_a_session(
    flow, client, owner, group, runtime, clock, identity_provider
):
    assign_owner(group, CALL_DATE)
    flow.get_credentials(email=owner.email)
    feed_url = create_feed_url(owner, group)
    owner.fetch_json("DELETE", "/auth/sessions")
    identity_provider.disabled_emails.add(owner.email)

    clock.advance_time(hours=12)
    recheck_accounts(runtime)

    assert list_event_dates(client, feed_url) == []


def test_sign_in_restores_feeds(flow, owner, refuse_recheck, list_feed_dates):
    refuse_recheck("AADSTS50057")

    flow.get_credentials(email=owner.email)

    assert list_feed_dates() == [CALL_DATE, CALL_DATE]


@pytest.mark.parametrize(("domain", "event_count"), [("clinic.example", 2), ("other.example", 0)])
def test_feeds_follow_tenant_allow_list(settings, list_feed_dates, domain, event_count):
    settings.microsoft_allowed_tenant_ids = [build_account_claims(f"ben@{domain}")["tid"]]

    assert len(list_feed_dates()) == event_count
