from typing import Annotated
from urllib.parse import urlencode

import httpx
from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import RedirectResponse

from evencall.core.access import RuntimeDependency, UserAccess
from evencall.features.auth import service
from evencall.features.auth.callback import CallbackQuery, resolve_callback
from evencall.features.auth.schemas import (
    CredentialsResponse,
    RedeemCodeInput,
    StartSignInInput,
    StartSignInResponse,
)
from evencall.infrastructure.encryption import generate_token
from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.infrastructure.identity_provider import CALLBACK_PATH
from evencall.infrastructure.pages import render_message_page
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["auth"])


@router.post("/auth/microsoft")
def start_sign_in(
    request: Request, runtime: RuntimeDependency, body: StartSignInInput
) -> StartSignInResponse:
    client_address = request.client.host if request.client else ""
    enforce_rate_limit(runtime, RateLimit.SIGN_IN_PER_ADDRESS, client_address)
    state = generate_token()
    with runtime.begin_transaction() as transaction:
        attempt = service.create_attempt(transaction, body, state)
    try:
        authorization_url = runtime.identity_provider.build_authorization_url(
            state, attempt.nonce, attempt.provider_code_verifier
        )
    except httpx.HTTPError as error:
        detail = f"OpenID Connect discovery failed: {error!r}"
        raise ServiceUnavailableError("identity_provider_unavailable", detail) from error
    return StartSignInResponse(authorization_url=authorization_url)


@router.get(CALLBACK_PATH, include_in_schema=False)
def handle_callback(
    runtime: RuntimeDependency, query: Annotated[CallbackQuery, Query()]
) -> Response:
    if query.admin_consent and not query.error:
        return render_message_page(200, "Evencall is approved", "Your colleagues can now sign in.")
    with runtime.begin_transaction() as transaction:
        attempt = service.consume_attempt(transaction, query.state)
    if attempt is None:
        return render_message_page(400, "Sign-in expired", "Go back to Evencall and sign in again.")
    parameters = resolve_callback(runtime, attempt, query)
    return RedirectResponse(f"{attempt.app_redirect_uri}?{urlencode(parameters)}", 303)


@router.post("/auth/session", status_code=201)
def redeem_sign_in_code(runtime: RuntimeDependency, body: RedeemCodeInput) -> CredentialsResponse:
    with runtime.begin_transaction() as transaction:
        return service.redeem_code(transaction, body)


@router.delete("/auth/session", status_code=204)
def revoke_login_session(access: UserAccess) -> None:
    with access.open_context() as context:
        service.revoke_login_session(context)


@router.delete("/auth/sessions", status_code=204)
def revoke_all_login_sessions(access: UserAccess) -> None:
    with access.open_context() as context:
        service.revoke_all_login_sessions(context)
