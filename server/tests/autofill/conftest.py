import httpx
import pytest

from evencall.domain.autofill.contract import Problem
from tests.support.autofill import add_colleagues


class RecordingModelTransport(httpx.BaseTransport):
    """Forwards to the model service, unless `handler` returns a response for the Problem."""

    def __init__(self, transport):
        self.handler = None
        self.http_requests = []
        self.problems = []
        self._transport = transport

    def handle_request(self, request):
        problem = Problem.model_validate_json(request.content)
        self.http_requests.append(request)
        self.problems.append(problem)
        response = self.handler and self.handler(problem)
        return response or self._transport.handle_request(request)


@pytest.fixture
def model_transport(model_transport):
    return RecordingModelTransport(model_transport)


@pytest.fixture
def member_ids(group):
    """The Owner and three colleagues."""
    return add_colleagues(group, 3)
