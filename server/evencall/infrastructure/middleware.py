"""ASGI middleware: body size limits, response headers and the redirect to HTTPS."""

from collections.abc import Mapping

from starlette.datastructures import URL, Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import RedirectResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from evencall.infrastructure.error_handlers import build_error_response

MAX_JSON_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = 11 * 1024 * 1024
UPLOAD_PATH_SUFFIX = "/imports"

PRIVACY_HEADERS = {
    # A cached response could show a name that has since changed.
    "Cache-Control": "no-store",
    # Paths contain invite, public and feed tokens.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
HSTS_HEADERS = {"Strict-Transport-Security": "max-age=63072000; includeSubDomains"}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path", "").endswith(UPLOAD_PATH_SUFFIX)
        max_byte_count = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        app: ASGIApp = RequestBodyLimitMiddleware(self._app, max_byte_count)
        # Starlette would refuse a declared length in plain text. For a chunked body it raises
        # HTTPException, which the error handlers convert.
        if scope["type"] == "http" and _get_content_length(scope) > max_byte_count:
            detail = f"Content-Length exceeds max_byte_count={max_byte_count}"
            app = build_error_response(413, "http_413", detail)
        await app(scope, receive, send)


def _get_content_length(scope: Scope) -> int:
    """The HTTP server has already refused a value that is not an integer."""
    return int(Headers(scope=scope).get("content-length", 0))


class DefaultHeadersMiddleware:
    def __init__(self, app: ASGIApp, headers: Mapping[str, str]) -> None:
        self._app = app
        self._headers = headers

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                response_headers = MutableHeaders(scope=message)
                for name, value in self._headers.items():
                    response_headers.setdefault(name, value)
            await send(message)

        await self._app(scope, receive, send_with_headers)


class RequireHttpsMiddleware:
    """Serves only the health checks without TLS, since a load balancer sends those directly."""

    def __init__(self, app: ASGIApp, public_url: str) -> None:
        self._app = app
        self._hsts_app = DefaultHeadersMiddleware(app, HSTS_HEADERS)
        self._public_host = URL(public_url).netloc

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._select_app(scope)(scope, receive, send)

    def _select_app(self, scope: Scope) -> ASGIApp:
        if scope["type"] == "lifespan" or scope["scheme"] in ("https", "wss"):
            return self._hsts_app
        if scope["type"] == "websocket":
            return WebSocketClose()
        if scope["path"].startswith("/health"):
            return self._app
        https_url = URL(scope=scope).replace(scheme="https", netloc=self._public_host)
        return RedirectResponse(https_url, 308)
