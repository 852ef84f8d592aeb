from threading import Event

import httpx
import pytest

from evencall.domain.autofill.contract import Solution, SolveUpdate
from evencall.features.autofill.solver import solve_with_fallback
from evencall.model_service.main import WARM_UP_PROBLEM
from tests.support.autofill import find_longest_run, get_previewed_assignees, preview_autofill
from tests.support.fill import solve_with_model

pytestmark = pytest.mark.usefixtures("member_ids")


def raise_connect_error(problem):
    raise httpx.ConnectError("connection refused")


def raise_read_timeout(problem):
    raise httpx.ReadTimeout("timed out")


def encode_solution(member_indexes, is_cut_short=False):
    solution = Solution(member_indexes=member_indexes, is_cut_short=is_cut_short)
    update = SolveUpdate(progress_percent=100, solution=solution)
    return httpx.Response(200, content=update.model_dump_json())


def assign_every_slot(problem, member_index):
    return encode_solution([member_index] * len(problem.open_slots))


FAILING_HANDLERS = {
    "connect_error": raise_connect_error,
    "read_timeout": raise_read_timeout,
    "status_503": lambda problem: httpx.Response(503),
    "redirect": lambda problem: httpx.Response(307, headers={"Location": "/other"}),
    "not_json": lambda problem: httpx.Response(200, content=b"<html>\xff"),
    "wrong_schema": lambda problem: httpx.Response(200, json={"assignments": 1}),
    "no_solution": lambda problem: httpx.Response(200, json={"progressPercent": 50}),
    "missing_day": lambda problem: encode_solution(solve_with_model(problem)[:-1]),
    "unknown_member": lambda problem: assign_every_slot(problem, 99),
    "negative_member": lambda problem: assign_every_slot(problem, -1),
    "consecutive_limit": lambda problem: assign_every_slot(problem, 0),
    "worse_than_greedy": lambda problem: assign_every_slot(problem, problem.unassigned_index),
    "uneven_totals": lambda problem: encode_solution([index % 2 for index in range(31)]),
}


@pytest.mark.parametrize("failure_name", FAILING_HANDLERS)
def test_model_failure_gives_valid_fallback_proposal(group, model_transport, failure_name):
    model_transport.handler = FAILING_HANDLERS[failure_name]

    run = preview_autofill(group, "2027-03")

    assignees = get_previewed_assignees(run)
    assert (run["engine"], len(assignees)) == ("fallback", 31)
    assert find_longest_run(assignees) <= 2


def test_reply_that_ignores_time_off_is_rejected(group, model_transport):
    def solve_without_time_off(problem):
        return encode_solution([index % 4 for index in range(31)])

    model_transport.handler = solve_without_time_off
    group.add_time_off(group.owner_member_id, "2027-03-01", "2027-03-31")

    run = preview_autofill(group, "2027-03")

    assert group.owner_member_id not in get_previewed_assignees(run).values()


def test_result_that_was_cut_short_is_marked(group, model_transport):
    model_transport.handler = lambda problem: encode_solution(solve_with_model(problem), True)

    run = preview_autofill(group, "2027-03")

    assert (run["engine"], run["proposal"]["isCutShort"]) == ("model", True)


def test_request_has_no_name_or_id(group, model_transport):
    preview_autofill(group, "2027-11")

    body = model_transport.http_requests[0].content.decode().lower()
    private_values = ("okafor", "cardiology", group.id, group.owner_member_id)
    assert [value for value in private_values if value in body] == []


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
    model_transport.handler = lambda problem: release_event.wait() and httpx.Response(503)

    result = solve_with_fallback(adapters.model_client, WARM_UP_PROBLEM, print, timeout_seconds=0)
    release_event.set()

    assert result.engine == "fallback"
