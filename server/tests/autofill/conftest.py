import httpx
import pytest

from evencall.domain.autofill.contract import SolveRequest
from tests.support.autofill import add_colleagues


class RecordingModelTransport(httpx.BaseTransport):
    """Forwards to the model service, unless `handler` returns a response for the SolveRequest."""

    def __init__(self, transport):
        self.handler = None
        self.http_requests = []
        self.solve_requests = []
        self._transport = transport

    def handle_request(self, request):
        solve_request = SolveRequest.model_validate_json(request.content)
        self.http_requests.append(request)
        self.solve_requests.append(solve_request)
        response = self.handler and self.handler(solve_request)
        return response or self._transport.handle_request(request)


@pytest.fixture
def model_transport(model_transport):
    return RecordingModelTransport(model_transport)


@pytest.fixture
def member_ids(group):
    """The Owner and three colleagues."""
    return add_colleagues(group, 3)
