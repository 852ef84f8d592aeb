"""Turns the provider's callback into a one-time code, or the error code that the app explains."""

import logging

import httpx
import jwt
from pydantic import BaseModel

from evencall.features.auth.id_tokens import validate_id_token
from evencall.features.auth.service import issue_code
from evencall.infrastructure.errors import UnauthorizedError
from evencall.infrastructure.identity_provider import INVALID_CLIENT_ERROR, log_oauth_error
from evencall.infrastructure.oauth import OAuthError
from evencall.infrastructure.runtime import Runtime
from evencall.models.sign_in_attempt import SignInAttempt

logger = logging.getLogger(__name__)

# The AADSTS numbers come first, because they also accompany error=access_denied.
ERROR_CODE_BY_PROVIDER_TEXT = {
    "AADSTS65001": "admin_consent_required",
    "AADSTS90094": "admin_consent_required",
    "AADSTS53000": "conditional_access_blocked",
    "AADSTS53003": "conditional_access_blocked",
    "temporarily_unavailable": "identity_provider_unavailable",
    INVALID_CLIENT_ERROR: "sign_in_misconfigured",
    "access_denied": "sign_in_cancelled",
}


class CallbackQuery(BaseModel):
    state: str = ""
    code: str = ""
    error: str = ""
    error_description: str = ""
    # "True" in the reply to an administrator's consent link, which belongs to no sign-in attempt.
    admin_consent: str = ""


def resolve_callback(
    runtime: Runtime, attempt: SignInAttempt, query: CallbackQuery
) -> dict[str, str]:
    """Return the query parameters of the redirect to the app: `code` or `error`."""
    try:
        return {"code": _exchange_provider_code(runtime, attempt, query)}
    except UnauthorizedError as error:
        logger.info("sign-in refused: %s", error.detail)
        return {"error": error.code}
    except httpx.HTTPError as error:
        logger.warning("identity provider request failed: %r", error)
        return {"error": "identity_provider_unavailable"}
    except OAuthError as error:
        log_oauth_error("sign-in", error)
        return {"error": _classify_provider_error(error.error, error.description or "")}
    except jwt.PyJWTError as error:
        logger.warning("sign-in failed: %r", error)
        return {"error": "sign_in_failed"}


def _exchange_provider_code(runtime: Runtime, attempt: SignInAttempt, query: CallbackQuery) -> str:
    if not query.code:
        detail = f"provider returned error={query.error!r}"
        raise UnauthorizedError(
            _classify_provider_error(query.error, query.error_description), detail
        )
    provider = runtime.identity_provider
    tokens = provider.redeem_code(query.code, attempt.provider_code_verifier)
    now = runtime.adapters.get_current_time()
    identity = validate_id_token(provider, runtime.settings, tokens.id_token, attempt.nonce, now)
    with runtime.begin_transaction() as transaction:
        return issue_code(transaction, attempt, identity, tokens.refresh_token)


def _classify_provider_error(error: str, description: str) -> str:
    for provider_text, error_code in ERROR_CODE_BY_PROVIDER_TEXT.items():
        if provider_text == error or f"{provider_text}:" in description:
            return error_code
    return "sign_in_failed"
