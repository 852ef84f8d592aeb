import httpx


class SwitchableModelTransport(httpx.BaseTransport):
    """Forwards to the model service, or answers 500 while `is_failing` is set."""

    def __init__(self, transport: httpx.BaseTransport) -> None:
        self.is_failing = False
        self._transport = transport

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        return httpx.Response(500) if self.is_failing else self._transport.handle_request(request)
