import pytest

from tests.support.solve_requests import (
    build_position,
    build_request,
    format_schedule,
    list_dates,
)


@pytest.mark.parametrize("field_name", ["unavailable_dates", "external_call_dates"])
def test_day_stays_open_when_only_candidate_is_unavailable(solve_schedule, field_name):
    request = build_request("a", 1, 2, members={"a": {field_name: list_dates(2)}})

    assert solve_schedule(request) == "a."


def test_run_ends_at_max_consecutive(solve_schedule):
    assert solve_schedule(build_request("a", 1, 5)) == "aa.aa"


@pytest.mark.parametrize("fixed_days", [(-1, 0), (0, 2), (2, 3)])
def test_run_includes_fixed_assignments_outside_range(solve_schedule, fixed_days):
    request = build_request("a", 1, 1, fixed=dict.fromkeys(fixed_days, "a"))

    assert solve_schedule(request) == "."


def test_run_includes_external_calls(solve_schedule):
    request = build_request("a", 1, 1, members={"a": {"external_call_dates": list_dates(0, 2)}})

    assert solve_schedule(request) == "."


def test_run_includes_other_positions(solve_schedule):
    backup = build_position("", id="backup", fixed={1: "a", 2: "a"})
    request = build_request("a", 1, 4, positions=[build_position("a"), backup])

    assert solve_schedule(request) == "...a"


def test_member_holds_one_position_a_day(solver):
    positions = [build_position("ab"), build_position("a", id="backup")]

    response = solver(build_request("ab", 1, 1, positions=positions))

    assert (format_schedule(response), format_schedule(response, "backup")) == ("b", "a")


def test_fixed_run_above_max_consecutive_is_kept_and_not_extended(solve_schedule):
    request = build_request("a", 1, 5, fixed={1: "a", 2: "a", 3: "a"})

    assert solve_schedule(request) == "aaa.a"


def test_fixed_assignment_of_unlisted_member_is_kept(solve_schedule):
    assert solve_schedule(build_request("a", 1, 2, fixed={1: "x"})) == "xa"


def test_skipped_date_stays_open(solve_schedule):
    position = build_position("a", skipped_dates=list_dates(1))

    assert solve_schedule(build_request("a", 1, 2, positions=[position])) == ".a"
