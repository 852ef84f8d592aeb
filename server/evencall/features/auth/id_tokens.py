"""Validates a Microsoft ID token and extracts what it proves."""

from dataclasses import dataclass
from datetime import datetime

import jwt

from evencall.domain.schemas import MAX_DISPLAY_NAME_LENGTH
from evencall.infrastructure.errors import UnauthorizedError
from evencall.infrastructure.identity_provider import IdentityProviderClient, JsonObject
from evencall.infrastructure.settings import Settings

PERSONAL_ACCOUNT_TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad"
CLOCK_SKEW_SECONDS = 120
TRUE_CLAIM_VALUES = (True, "1", "true")


@dataclass(frozen=True)
class Identity:
    subject: str
    display_name: str
    email: str
    verified_email: str | None
    verified_upn: str | None


def validate_id_token(
    provider: IdentityProviderClient, settings: Settings, id_token: str, nonce: str, now: datetime
) -> Identity:
    """Raise jwt.PyJWTError for an invalid token and UnauthorizedError for a refused tenant."""
    key_id = jwt.get_unverified_header(id_token).get("kid", "")
    key = provider.find_signing_key(key_id, now)
    if key is None:
        raise jwt.InvalidKeyError(f"kid={key_id!r} is not in the provider's key set")
    claims = jwt.decode(
        id_token,
        jwt.PyJWK(key, "RS256"),
        ["RS256"],
        audience=settings.microsoft_client_id,
        # PyJWT reads the system clock; the times are checked against `now` below.
        options={
            "require": ["iss", "exp", "nbf", "nonce", "tid", "oid"],
            "verify_exp": False,
            "verify_nbf": False,
            "verify_iat": False,
        },
    )
    timestamp = now.timestamp()
    if not claims["nbf"] - CLOCK_SKEW_SECONDS <= timestamp < claims["exp"] + CLOCK_SKEW_SECONDS:
        raise jwt.InvalidTokenError(f"now={timestamp} is outside nbf..exp")
    if claims["nonce"] != nonce:
        raise jwt.InvalidTokenError("nonce differs from the sign-in attempt's nonce")
    for issuer_template in (provider.metadata["issuer"], key.get("issuer", "")):
        expected_issuer = issuer_template.replace("{tenantid}", claims["tid"])
        if claims["iss"] != expected_issuer:
            raise jwt.InvalidIssuerError(f"iss={claims['iss']!r}; expected {expected_issuer!r}")
    _require_allowed_tenant(settings, claims["tid"])
    return _extract_identity(claims)


def _require_allowed_tenant(settings: Settings, tenant_id: str) -> None:
    if tenant_id == PERSONAL_ACCOUNT_TENANT_ID:
        raise UnauthorizedError("personal_account", f"tid={tenant_id} is not an organization")
    if not settings.allows_tenant(tenant_id):
        detail = f"tid={tenant_id} is not in MICROSOFT_ALLOWED_TENANT_IDS"
        raise UnauthorizedError("tenant_not_allowed", detail)


def _extract_identity(claims: JsonObject) -> Identity:
    email, upn = claims.get("email"), claims.get("upn")
    is_guest = claims.get("acct") in TRUE_CLAIM_VALUES or "#EXT#" in (upn or "").upper()
    displayed_email = email or upn or claims.get("preferred_username", "")
    name = " ".join(claims.get("name", "").split()) or displayed_email or "New member"
    return Identity(
        subject=f"{claims['tid']}:{claims['oid']}",
        display_name=name[:MAX_DISPLAY_NAME_LENGTH],
        email=displayed_email,
        verified_email=email if claims.get("xms_edov") in TRUE_CLAIM_VALUES else None,
        verified_upn=None if is_guest else upn,
    )
