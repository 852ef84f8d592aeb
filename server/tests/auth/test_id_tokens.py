import pytest

from evencall.features.auth.id_tokens import PERSONAL_ACCOUNT_TENANT_ID
from evencall.models.user import User


def load_signed_in_user(flow, runtime):
    user_id = flow.get_credentials(email="ada.park@clinic.example")["userId"]
    with runtime.begin_transaction() as transaction:
        return transaction.session.get_one(User, user_id)


@pytest.mark.parametrize(
    "claim_overrides",
    [
        {"aud": "another-client"},
        {"nonce": "another-nonce"},
        {"iss": "https://issuer.test/v2.0"},
        {"exp": 1},
        {"nbf": 2**40},
        {"oid": None},
    ],
    ids=str,
)
def test_invalid_claim_fails_sign_in(flow, identity_provider, claim_overrides):
    identity_provider.claim_overrides = claim_overrides

    assert flow.get_app_parameters() == {"error": "sign_in_failed"}


def test_key_of_another_issuer_fails_sign_in(flow, identity_provider):
    identity_provider.key_issuer = "https://issuer.test/another-tenant/v2.0"

    assert flow.get_app_parameters() == {"error": "sign_in_failed"}


def test_personal_account_is_refused(flow, identity_provider):
    identity_provider.claim_overrides = {"tid": PERSONAL_ACCOUNT_TENANT_ID}

    assert flow.get_app_parameters() == {"error": "personal_account"}


def test_tenant_outside_allow_list_is_refused(flow, settings):
    settings.microsoft_allowed_tenant_ids = ["another-tenant"]

    assert flow.get_app_parameters() == {"error": "tenant_not_allowed"}


def test_rotated_key_is_fetched_after_5_minutes(flow, identity_provider, clock):
    flow.get_credentials()
    identity_provider.rotate_key()
    clock.advance_time(minutes=5)

    assert "code" in flow.get_app_parameters()


def test_unknown_key_is_not_fetched_again_within_5_minutes(flow, identity_provider):
    flow.get_credentials()
    identity_provider.rotate_key()

    assert flow.get_app_parameters() == {"error": "sign_in_failed"}


@pytest.mark.parametrize(
    ("xms_edov", "is_verified"), [(True, True), ("1", True), (False, False), (None, False)]
)
def test_email_is_verified_only_by_xms_edov(
    flow, runtime, identity_provider, xms_edov, is_verified
):
    identity_provider.claim_overrides = {"xms_edov": xms_edov}

    assert (load_signed_in_user(flow, runtime).verified_email is not None) == is_verified


@pytest.mark.parametrize("claim_overrides", [{"acct": 1}, {"upn": "a_b.example#EXT#@c.example"}])
def test_guest_upn_is_not_verified(flow, runtime, identity_provider, claim_overrides):
    identity_provider.claim_overrides = claim_overrides

    assert load_signed_in_user(flow, runtime).verified_upn is None
