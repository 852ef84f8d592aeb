"""Access tokens for SMTP AUTH XOAUTH2, from the OAuth client credentials grant."""

import httpx

from evencall.infrastructure.adapters.interfaces import MailDeliveryError
from evencall.infrastructure.oauth import OAuthError, create_oauth_client

# Longer than a connection takes to authenticate.
EXPIRY_MARGIN_SECONDS = 300


class SmtpAccessTokens:
    def __init__(self, token_url: str, client_id: str, client_secret: str, scope: str) -> None:
        self._token_url = token_url
        self._client = create_oauth_client(client_id, client_secret, None, scope=scope)

    async def fetch_access_token(self) -> str:
        """Blocks the event loop, which belongs to the one delivery that waits for the token."""
        token = self._client.token
        if not token or token.is_expired(EXPIRY_MARGIN_SECONDS) is not False:
            try:
                token = self._client.fetch_token(self._token_url, grant_type="client_credentials")
            except httpx.HTTPError as error:
                detail = f"SMTP_OAUTH_TOKEN_URL is unavailable: {error!r}"
                raise MailDeliveryError(detail, is_temporary=True) from None
            except OAuthError as error:
                detail = f"SMTP_OAUTH_CLIENT_ID or SMTP_OAUTH_CLIENT_SECRET was refused: {error}"
                is_temporary = error.error == "temporarily_unavailable"
                raise MailDeliveryError(detail, is_temporary=is_temporary) from None
        return str(token["access_token"])
