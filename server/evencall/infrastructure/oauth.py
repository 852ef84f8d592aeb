"""HTTP clients for Microsoft's OAuth endpoints. Without a transport they obey HTTPS_PROXY."""

import warnings
from typing import Any

import httpx
from authlib.deprecate import AuthlibDeprecationWarning

# Authlib 1.8 supports HTTPX, and warns on import that it prefers httpx2.
with warnings.catch_warnings(action="ignore", category=AuthlibDeprecationWarning):
    from authlib.integrations.httpx_client import OAuth2Client, OAuthError

__all__ = ["OAuth2Client", "OAuthError", "build_client_options", "create_oauth_client"]

REQUEST_TIMEOUT_SECONDS = 10
# RFC 6749 sends its errors with these. Any other comes from throttling, a proxy or an outage.
OAUTH_ERROR_STATUS_CODES = (400, 401)


def build_client_options(transport: httpx.BaseTransport | None) -> dict[str, Any]:
    """With these, a request returns a JSON object or raises httpx.HTTPError."""
    return {
        "transport": transport,
        "timeout": REQUEST_TIMEOUT_SECONDS,
        "event_hooks": {"response": [_require_json_object]},
        # A client serves one exchange and is not closed, since it may share `transport`.
        "limits": httpx.Limits(max_keepalive_connections=0),
    }


def create_oauth_client(
    client_id: str, client_secret: str, transport: httpx.BaseTransport | None, **options: str
) -> OAuth2Client:
    return OAuth2Client(
        client_id=client_id,
        client_secret=client_secret,
        token_endpoint_auth_method="client_secret_post",
        **options,
        **build_client_options(transport),
    )


def _require_json_object(response: httpx.Response) -> None:
    if response.status_code not in OAUTH_ERROR_STATUS_CODES:
        response.raise_for_status()
    response.read()
    try:
        body = response.json()
    except ValueError:
        body = None
    if not isinstance(body, dict) or (response.is_error and "error" not in body):
        raise httpx.DecodingError(f"status={response.status_code} has no OAuth JSON body")
