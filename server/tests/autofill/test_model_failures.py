from threading import Event

import httpx
import pytest

from evencall.domain.autofill.contract import SolveRequest, build_response
from evencall.domain.autofill.greedy import solve_greedy
from evencall.features.autofill.solver import RunSolver
from tests.support.autofill import find_longest_run, get_previewed_assignees, preview_autofill

pytestmark = pytest.mark.usefixtures("member_ids")


def raise_connect_error(request):
    raise httpx.ConnectError("connection refused")


def raise_read_timeout(request):
    raise httpx.ReadTimeout("timed out")


def encode_response(solve_response):
    return httpx.Response(200, content=solve_response.model_dump_json())


def assign_every_slot(request, member_id):
    assignments = dict.fromkeys(request.list_slots(), member_id)
    return encode_response(build_response(request, assignments, is_optimal=True))


def omit_last_day(request):
    response = solve_greedy(request)
    response.assignments.pop()
    return encode_response(response)


FAILING_HANDLERS = {
    "connect_error": raise_connect_error,
    "read_timeout": raise_read_timeout,
    "status_503": lambda request: httpx.Response(503),
    "redirect": lambda request: httpx.Response(307, headers={"Location": "/other"}),
    "not_json": lambda request: httpx.Response(200, content=b"<html>\xff"),
    "wrong_schema": lambda request: httpx.Response(200, json={"assignments": 1}),
    "missing_day": omit_last_day,
    "unknown_member": lambda request: assign_every_slot(request, "unknown"),
    "consecutive_limit": lambda request: assign_every_slot(request, request.members[0].id),
    "worse_than_greedy": lambda request: assign_every_slot(request, None),
}


@pytest.mark.parametrize("failure_name", FAILING_HANDLERS)
def test_model_failure_gives_valid_fallback_proposal(group, model_transport, failure_name):
    model_transport.handler = FAILING_HANDLERS[failure_name]

    run = preview_autofill(group, "2027-03")

    assignees = get_previewed_assignees(run)
    assert (run["engine"], len(assignees)) == ("fallback", 31)
    assert find_longest_run(assignees) <= 2


def test_reply_that_ignores_time_off_is_rejected(group, model_transport):
    def solve_without_time_off(request):
        request.members[0].unavailable_dates.clear()
        return encode_response(solve_greedy(request))

    model_transport.handler = solve_without_time_off
    group.add_time_off(group.owner_member_id, "2027-03-01", "2027-03-31")

    run = preview_autofill(group, "2027-03")

    assert group.owner_member_id not in get_previewed_assignees(run).values()


def test_model_is_not_called_again_after_it_fails_in_a_run(group, model_transport):
    model_transport.handler = raise_read_timeout

    run = preview_autofill(group, "2027-03", monthCount=3)

    assert (run["status"], len(model_transport.solve_requests)) == ("proposed", 1)


def test_next_run_calls_the_model_again(group, model_transport):
    model_transport.handler = raise_read_timeout
    preview_autofill(group, "2027-03")
    model_transport.handler = None

    assert preview_autofill(group, "2027-03")["engine"] == "model"


def test_model_request_has_30_second_timeout(group, model_transport):
    preview_autofill(group, "2027-03")

    assert set(model_transport.http_requests[0].extensions["timeout"].values()) == {30}


def test_timeout_applies_to_a_response_that_never_ends(adapters, model_transport):
    release_event = Event()
    model_transport.handler = lambda request: release_event.wait() and httpx.Response(503)
    solver = RunSolver(adapters.model_client, timeout_seconds=0)
    request = SolveRequest(
        start_date="2027-03-01", end_date="2027-03-31", max_consecutive=2, members=[], positions=[]
    )

    solver.solve_month(request)
    release_event.set()

    assert solver.engine == "fallback"
