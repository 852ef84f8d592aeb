"""HTTP calls to Microsoft Entra ID: discovery, token requests and signing keys."""

import logging
import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any

import httpx

from evencall.infrastructure.oauth import (
    OAuth2Client,
    OAuthError,
    build_client_options,
    create_oauth_client,
)
from evencall.infrastructure.settings import Settings

logger = logging.getLogger(__name__)

# offline_access yields the refresh token with which an account is rechecked.
SCOPE = "openid profile email offline_access"
CALLBACK_PATH = "/auth/microsoft/callback"
INVALID_CLIENT_ERROR = "invalid_client"
AADSTS_PATTERN = re.compile(r"AADSTS\d+")
# The account is disabled, is not in its directory, or was deleted from it.
DISABLED_ACCOUNT_NUMBERS = {"AADSTS50057", "AADSTS50034", "AADSTS500341"}
MIN_KEY_REFRESH_INTERVAL = timedelta(minutes=5)
MAX_KEY_AGE = timedelta(hours=24)

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class SignInTokens:
    id_token: str
    refresh_token: str | None


@dataclass(frozen=True)
class KeySet:
    keys_by_id: dict[str, JsonObject]
    fetched_at: datetime

    def is_refresh_due(self, key_id: str, now: datetime) -> bool:
        max_age = MAX_KEY_AGE if key_id in self.keys_by_id else MIN_KEY_REFRESH_INTERVAL
        return now - self.fetched_at >= max_age


class IdentityProviderClient:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None) -> None:
        self._settings = settings
        self._transport = transport
        self._http_client = httpx.Client(**build_client_options(transport))
        self._key_set: KeySet | None = None

    @cached_property
    def metadata(self) -> JsonObject:
        return self._fetch_json(self._settings.microsoft_discovery_url)

    def build_authorization_url(self, state: str, nonce: str, code_verifier: str) -> str:
        url, _ = self._create_oauth_client().create_authorization_url(
            self.metadata["authorization_endpoint"],
            state=state,
            nonce=nonce,
            code_verifier=code_verifier,
            prompt="select_account",
        )
        return str(url)

    def redeem_code(self, code: str, code_verifier: str) -> SignInTokens:
        token = self._create_oauth_client().fetch_token(
            self.metadata["token_endpoint"],
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
        )
        return SignInTokens(token.get("id_token", ""), token.get("refresh_token"))

    def redeem_refresh_token(self, refresh_token: str) -> str:
        """Return the token that replaces `refresh_token`, or raise OAuthError."""
        token = self._create_oauth_client().refresh_token(
            self.metadata["token_endpoint"], refresh_token
        )
        return str(token["refresh_token"])

    def find_signing_key(self, key_id: str, now: datetime) -> JsonObject | None:
        """Keys roll over without notice, so an unknown `key_id` triggers a limited refetch."""
        if self._key_set is None or self._key_set.is_refresh_due(key_id, now):
            keys = self._fetch_json(self.metadata["jwks_uri"])["keys"]
            self._key_set = KeySet({key["kid"]: key for key in keys}, now)
        return self._key_set.keys_by_id.get(key_id)

    def _fetch_json(self, url: str) -> JsonObject:
        return dict(self._http_client.get(url).raise_for_status().json())

    def _create_oauth_client(self) -> OAuth2Client:
        """An OAuth2Client retains the token that it fetched, so sign-ins must not share one."""
        return create_oauth_client(
            self._settings.microsoft_client_id,
            self._settings.microsoft_client_secret.get_secret_value(),
            self._transport,
            scope=SCOPE,
            redirect_uri=self._settings.public_url + CALLBACK_PATH,
            code_challenge_method="S256",
        )


def _list_error_numbers(error: OAuthError) -> list[str]:
    return AADSTS_PATTERN.findall(str(error.description))


def is_account_disabled(error: OAuthError) -> bool:
    """Only the number tells a disabled account from a token that expired or was revoked."""
    return not DISABLED_ACCOUNT_NUMBERS.isdisjoint(_list_error_numbers(error))


def log_oauth_error(operation: str, error: OAuthError) -> None:
    """Log Microsoft's AADSTS number, and not its description, which can name the user."""
    numbers = _list_error_numbers(error)
    if error.error == INVALID_CLIENT_ERROR:
        advice = "MICROSOFT_CLIENT_SECRET has expired or is wrong; create a new secret"
        logger.error("%s failed with error=%s %s: %s", operation, error.error, numbers, advice)
    else:
        logger.warning("%s failed with error=%s %s", operation, error.error, numbers)
