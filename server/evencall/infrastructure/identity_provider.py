"""HTTP calls to Microsoft Entra ID: discovery, the code exchange and signing keys."""

import warnings
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any

import httpx
from authlib.deprecate import AuthlibDeprecationWarning

from evencall.infrastructure.settings import Settings

# Authlib 1.8 supports HTTPX, and warns on import that it prefers httpx2.
with warnings.catch_warnings(action="ignore", category=AuthlibDeprecationWarning):
    from authlib.integrations.httpx_client import OAuth2Client

SCOPE = "openid profile email"
CALLBACK_PATH = "/auth/microsoft/callback"
REQUEST_TIMEOUT_SECONDS = 10
MIN_KEY_REFRESH_INTERVAL = timedelta(minutes=5)
MAX_KEY_AGE = timedelta(hours=24)

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class KeySet:
    keys_by_id: dict[str, JsonObject]
    fetched_at: datetime

    def is_refresh_due(self, key_id: str, now: datetime) -> bool:
        max_age = MAX_KEY_AGE if key_id in self.keys_by_id else MIN_KEY_REFRESH_INTERVAL
        return now - self.fetched_at >= max_age


class IdentityProviderClient:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport) -> None:
        self._settings = settings
        self._transport = transport
        self._http_client = httpx.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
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

    def fetch_id_token(self, code: str, code_verifier: str) -> str:
        token = self._create_oauth_client().fetch_token(
            self.metadata["token_endpoint"],
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
        )
        return str(token.get("id_token", ""))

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
        return OAuth2Client(
            client_id=self._settings.microsoft_client_id,
            client_secret=self._settings.microsoft_client_secret.get_secret_value(),
            token_endpoint_auth_method="client_secret_post",
            scope=SCOPE,
            redirect_uri=self._settings.public_url + CALLBACK_PATH,
            code_challenge_method="S256",
            transport=self._transport,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
