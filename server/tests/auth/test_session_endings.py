import httpx
import pytest

from dev_server.identity_provider import build_account_claims
from evencall.features.auth.jobs import delete_disallowed_sessions, recheck_accounts

EMAIL = "ada.park@clinic.example"


@pytest.fixture
def run_recheck(runtime, clock):
    def recheck_after(**duration):
        clock.advance_time(**duration)
        recheck_accounts(runtime)

    return recheck_after


@pytest.fixture
def credentials(flow):
    return flow.get_credentials(email=EMAIL)


def test_disabled_account_loses_session(flow, credentials, identity_provider, run_recheck):
    colleague_credentials = flow.get_credentials(email="ben@clinic.example")
    identity_provider.disabled_emails.add(EMAIL)

    run_recheck(hours=12)

    assert not flow.is_signed_in(credentials)
    assert flow.is_signed_in(colleague_credentials)


def test_each_recheck_uses_newest_refresh_token(credentials, identity_provider, run_recheck):
    for _ in range(4):
        run_recheck(hours=6)

    first_token, second_token = identity_provider.redeemed_refresh_tokens
    assert first_token != second_token


def test_expired_client_secret_ends_no_session(
    flow, credentials, identity_provider, run_recheck, caplog
):
    identity_provider.client_secret = "another-secret"

    run_recheck(hours=12)

    assert flow.is_signed_in(credentials)
    assert "MICROSOFT_CLIENT_SECRET has expired" in caplog.text


@pytest.mark.parametrize(
    "reply",
    [
        httpx.Response(503),
        httpx.Response(400, text="<html>"),
        httpx.Response(400, json={"error": "temporarily_unavailable"}),
        httpx.Response(400, json={"error": "temporarily_unavailable", "error_description": [1]}),
    ],
)
def test_provider_outage_postpones_recheck(
    flow, credentials, identity_provider, token_replies, run_recheck, reply
):
    identity_provider.disabled_emails.add(EMAIL)
    token_replies.append(reply)

    run_recheck(hours=12)
    assert flow.is_signed_in(credentials)
    run_recheck(minutes=15)
    assert not flow.is_signed_in(credentials)


def test_session_without_refresh_token_lasts_one_day(flow, identity_provider, clock):
    identity_provider.issues_refresh_tokens = False
    credentials = flow.get_credentials()
    assert flow.is_signed_in(credentials)

    clock.advance_time(days=1)

    assert not flow.is_signed_in(credentials)


def test_tenant_removed_from_allow_list_loses_sessions(flow, credentials, settings, runtime):
    allowed_credentials = flow.get_credentials(email="ben@hospital.example")
    settings.microsoft_allowed_tenant_ids = [build_account_claims("ben@hospital.example")["tid"]]

    delete_disallowed_sessions(runtime)

    assert not flow.is_signed_in(credentials)
    assert flow.is_signed_in(allowed_credentials)


def test_empty_allow_list_ends_no_session(flow, credentials, runtime):
    delete_disallowed_sessions(runtime)

    assert flow.is_signed_in(credentials)


def test_sign_out_on_all_phones_ends_only_own_sessions(flow, credentials, client):
    other_phone_credentials = flow.get_credentials(email=EMAIL)
    colleague_credentials = flow.get_credentials(email="ben@clinic.example")

    client.delete("/auth/sessions", headers=flow.build_headers(credentials))

    assert not flow.is_signed_in(credentials)
    assert not flow.is_signed_in(other_phone_credentials)
    assert flow.is_signed_in(colleague_credentials)
