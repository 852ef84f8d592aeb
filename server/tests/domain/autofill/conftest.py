import pytest

from evencall.domain.autofill.greedy import solve_greedy
from evencall.model_service.solver import solve_model
from tests.support.solve_requests import format_schedule


@pytest.fixture(params=[solve_greedy, solve_model])
def solver(request):
    """Runs a test once with each solver."""
    return request.param


@pytest.fixture
def solve_schedule(solver):
    """Returns the primary position's schedule, one character a day."""
    return lambda solve_request: format_schedule(solver(solve_request))
