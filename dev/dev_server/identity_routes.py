"""The HTTP interface of the fake identity provider, with its account picker."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import FastAPI, Form, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse

from dev_server.accounts import DESCRIPTION_BY_EMAIL
from dev_server.identity_provider import Authorization, FakeIdentityProvider, build_account_claims
from dev_server.pages import render_dev_page

ERROR_DESCRIPTION_BY_LABEL = {
    "Cancel": "AADSTS65004: User declined to consent to access the app.",
    "Needs admin consent": "AADSTS90094: Administrator consent is required.",
    "Blocked by policy": "AADSTS53003: Access has been blocked by Conditional Access policies.",
}


def create_identity_app(provider: FakeIdentityProvider) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.get("/.well-known/openid-configuration")(provider.get_metadata)
    app.get("/keys")(provider.get_key_set)

    @app.get("/authorize")
    def show_account_picker() -> HTMLResponse:
        accounts = [
            build_account_claims(email) | {"description": description}
            for email, description in DESCRIPTION_BY_EMAIL.items()
        ]
        return render_dev_page(
            "account_picker.html", accounts=accounts, errors=ERROR_DESCRIPTION_BY_LABEL
        )

    @app.post("/authorize")
    def authorize_account(
        redirect_uri: str,
        state: str,
        nonce: str,
        code_challenge: str,
        scope: str,
        email: Annotated[str, Form()] = "",
        error_description: Annotated[str, Form()] = "",
    ) -> RedirectResponse:
        if error_description:
            result = {"error": "access_denied", "error_description": error_description}
        else:
            authorization = Authorization(email.strip(), nonce, code_challenge, redirect_uri, scope)
            result = {"code": provider.issue_code(authorization)}
        return RedirectResponse(f"{redirect_uri}?{urlencode({**result, 'state': state})}", 303)

    @app.post("/token")
    async def issue_tokens(request: Request) -> JSONResponse:
        body = provider.issue_tokens(await request.form())
        if "error" in body:
            return JSONResponse(body, 401 if body["error"] == "invalid_client" else 400)
        return JSONResponse(body)

    return app
