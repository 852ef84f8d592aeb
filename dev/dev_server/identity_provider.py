"""A fake of Microsoft Entra ID's multi-tenant endpoints that signs in any address."""

import secrets
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import NAMESPACE_DNS, uuid5

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev_server.settings import CLIENT_ID, CLIENT_SECRET

ID_TOKEN_LIFETIME_SECONDS = 3600


def build_account_claims(email: str) -> dict[str, Any]:
    """Derive a stable account from `email`: amara.okafor@… is named Amara Okafor."""
    local_part, _, domain = email.lower().partition("@")
    return {
        "tid": str(uuid5(NAMESPACE_DNS, domain)),
        "oid": str(uuid5(NAMESPACE_DNS, email.lower())),
        "name": local_part.replace(".", " ").title(),
        "email": email,
        "xms_edov": True,
        "upn": email,
        "acct": 0,
    }


@dataclass(frozen=True)
class Authorization:
    email: str
    nonce: str
    code_challenge: str
    redirect_uri: str


class FakeIdentityProvider:
    def __init__(self, base_url: str, get_current_time: Callable[[], datetime]) -> None:
        self.base_url = base_url
        self.issuer_template = base_url + "/{tenantid}/v2.0"
        self.key_issuer = self.issuer_template
        # Merged into every ID token. A value of None removes the claim.
        self.claim_overrides: dict[str, Any] = {}
        self._get_current_time = get_current_time
        self._authorizations: dict[str, Authorization] = {}
        self._key_id = ""
        self._private_key: rsa.RSAPrivateKey | None = None

    def rotate_key(self) -> rsa.RSAPrivateKey:
        self._key_id = secrets.token_hex(8)
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        return self._private_key

    def get_metadata(self) -> dict[str, str]:
        return {
            "issuer": self.issuer_template,
            "authorization_endpoint": f"{self.base_url}/authorize",
            "token_endpoint": f"{self.base_url}/token",
            "jwks_uri": f"{self.base_url}/keys",
        }

    def get_key_set(self) -> dict[str, Any]:
        key = RSAAlgorithm.to_jwk(self._get_private_key().public_key(), as_dict=True)
        return {"keys": [{**key, "kid": self._key_id, "use": "sig", "issuer": self.key_issuer}]}

    def issue_code(self, authorization: Authorization) -> str:
        code = secrets.token_urlsafe()
        self._authorizations[code] = authorization
        return code

    def redeem_code(self, form: Mapping[str, Any]) -> str | None:
        """Return an ID token, or None if the token request `form` is invalid."""
        authorization = self._authorizations.pop(form.get("code", ""), None)
        if (
            authorization is None
            or (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET)
            or form.get("redirect_uri") != authorization.redirect_uri
            or create_s256_code_challenge(form["code_verifier"]) != authorization.code_challenge
        ):
            return None
        return self._sign_id_token(authorization)

    def _get_private_key(self) -> rsa.RSAPrivateKey:
        return self._private_key or self.rotate_key()

    def _sign_id_token(self, authorization: Authorization) -> str:
        timestamp = int(self._get_current_time().timestamp())
        account = build_account_claims(authorization.email) | self.claim_overrides
        claims = {
            "iss": self.issuer_template.replace("{tenantid}", account["tid"]),
            "aud": CLIENT_ID,
            "nbf": timestamp,
            "exp": timestamp + ID_TOKEN_LIFETIME_SECONDS,
            "nonce": authorization.nonce,
            **account,
        }
        payload = {name: value for name, value in claims.items() if value is not None}
        private_key = self._get_private_key()
        return jwt.encode(payload, private_key, "RS256", {"kid": self._key_id})
