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
ACCESS_TOKEN = "development-access-token"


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


def _build_refresh_token(email: str) -> str:
    """The token names its account, so that it outlives a restart of the development server."""
    return f"{secrets.token_hex()}:{email}"


@dataclass(frozen=True)
class Authorization:
    email: str
    nonce: str
    code_challenge: str
    redirect_uri: str
    scope: str


class FakeIdentityProvider:
    def __init__(self, base_url: str, get_current_time: Callable[[], datetime]) -> None:
        self.base_url = base_url
        self.issuer_template = base_url + "/{tenantid}/v2.0"
        self.key_issuer = self.issuer_template
        # Merged into every ID token. A value of None removes the claim.
        self.claim_overrides: dict[str, Any] = {}
        self.client_secret = CLIENT_SECRET
        self.issues_refresh_tokens = True
        self.disabled_emails: set[str] = set()
        self.redeemed_refresh_tokens: list[str] = []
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

    def issue_tokens(self, form: Mapping[str, Any]) -> dict[str, Any]:
        """Return the body of the reply to the token request `form`."""
        if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, self.client_secret):
            description = "AADSTS7000222: The provided client secret keys are expired."
            return {"error": "invalid_client", "error_description": description}
        match form["grant_type"]:
            case "authorization_code":
                body = self._redeem_code(form)
            case "refresh_token":
                body = self._redeem_refresh_token(form["refresh_token"])
            case _:
                body = {} if form["scope"].endswith("/.default") else {"error": "invalid_scope"}
        if "error" in body:
            return body
        return body | {"token_type": "Bearer", "access_token": ACCESS_TOKEN, "expires_in": 3599}

    def _redeem_code(self, form: Mapping[str, Any]) -> dict[str, Any]:
        authorization = self._authorizations.pop(form.get("code", ""), None)
        if (
            authorization is None
            or form.get("redirect_uri") != authorization.redirect_uri
            or create_s256_code_challenge(form["code_verifier"]) != authorization.code_challenge
        ):
            return {"error": "invalid_grant"}
        tokens = {"id_token": self._sign_id_token(authorization)}
        if self.issues_refresh_tokens and "offline_access" in authorization.scope.split():
            tokens["refresh_token"] = _build_refresh_token(authorization.email)
        return tokens

    def _redeem_refresh_token(self, refresh_token: str) -> dict[str, Any]:
        self.redeemed_refresh_tokens.append(refresh_token)
        email = refresh_token.partition(":")[2]
        if email in self.disabled_emails:
            description = "AADSTS50057: The user account is disabled."
            return {"error": "invalid_grant", "error_description": description}
        return {"refresh_token": _build_refresh_token(email)}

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
