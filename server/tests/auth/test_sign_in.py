import httpx
import pytest


def test_sign_in_returns_token_for_new_account(flow, client):
    credentials = flow.get_credentials(email="ada.park@clinic.example")

    account = client.get("/me", headers=flow.build_headers(credentials)).json()

    assert (account["displayName"], account["email"]) == ("Ada Park", "ada.park@clinic.example")


def test_second_sign_in_returns_same_account(flow):
    assert flow.get_credentials()["userId"] == flow.get_credentials()["userId"]


def test_same_email_in_another_tenant_is_another_account(flow, identity_provider):
    first_user_id = flow.get_credentials()["userId"]
    identity_provider.claim_overrides = {"tid": "another-tenant"}

    assert flow.get_credentials()["userId"] != first_user_id


def test_authorization_url_names_s256_challenge_method(flow):
    url = httpx.URL(flow.start_attempt().json()["authorizationUrl"])

    assert url.params["code_challenge_method"] == "S256"


def test_start_rejects_unlisted_redirect_uri(flow):
    response = flow.start_attempt(redirect_uri="otherapp://sign-in")

    assert response.json()["code"] == "redirect_uri_not_allowed"


def test_callback_rejects_reused_state(flow, client):
    callback_url = flow.get_callback_url()
    client.get(callback_url)

    assert client.get(callback_url).status_code == 400


def test_callback_confirms_admin_consent(client):
    response = client.get("/auth/microsoft/callback?admin_consent=True&tenant=hospital")

    assert "Evencall is approved" in response.text


def test_code_is_single_use(flow):
    code = flow.get_app_parameters()["code"]
    flow.redeem_code(code)

    assert flow.redeem_code(code).status_code == 401


def test_code_expires_after_60_seconds(flow, clock):
    code = flow.get_app_parameters()["code"]
    clock.advance_time(seconds=60)

    assert flow.redeem_code(code).status_code == 401


def test_code_requires_matching_verifier(flow):
    code = flow.get_app_parameters()["code"]

    assert flow.redeem_code(code, code_verifier="x" * 43).status_code == 401


@pytest.mark.parametrize(
    ("error_description", "expected_error"),
    [
        ("AADSTS65004: declined", "sign_in_cancelled"),
        ("AADSTS65001: no consent", "admin_consent_required"),
        ("AADSTS90094: no consent", "admin_consent_required"),
        ("AADSTS53003: blocked", "conditional_access_blocked"),
    ],
)
def test_callback_reports_cause_of_provider_error(flow, error_description, expected_error):
    parameters = flow.get_app_parameters(error_description=error_description)

    assert parameters == {"error": expected_error}


@pytest.mark.parametrize("identity_transport", [httpx.MockTransport(lambda _: httpx.Response(503))])
def test_start_reports_unavailable_provider(flow, identity_transport):
    assert flow.start_attempt().json()["code"] == "identity_provider_unavailable"


@pytest.mark.parametrize("status_code", [200, 400, 403, 429])
def test_callback_reports_token_reply_that_is_not_json(flow, token_replies, status_code):
    token_replies.append(httpx.Response(status_code, text="<html>Blocked</html>"))

    assert flow.get_app_parameters() == {"error": "identity_provider_unavailable"}


def test_callback_reports_and_logs_expired_client_secret(flow, identity_provider, caplog):
    identity_provider.client_secret = "another-secret"

    assert flow.get_app_parameters() == {"error": "sign_in_misconfigured"}
    assert "['AADSTS7000222']: MICROSOFT_CLIENT_SECRET has expired" in caplog.text


def test_sign_out_revokes_token(flow, client):
    headers = flow.build_headers(flow.get_credentials())

    client.delete("/auth/session", headers=headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_token_expires_after_90_days(flow, client, clock):
    headers = flow.build_headers(flow.get_credentials())

    clock.advance_time(days=90)

    assert client.get("/me", headers=headers).status_code == 401


def test_malformed_token_returns_401(client):
    assert client.get("/me", headers={"Authorization": "Bearer a.b.c"}).status_code == 401
