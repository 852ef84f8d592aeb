import pytest

from evencall.domain.autofill.terms import Rule
from evencall.domain.autofill.validation import list_violations, score_proposal
from tests.support.solve_requests import (
    build_holiday,
    build_position,
    build_request,
    list_dates,
    parse_schedule,
)


def get_first_violation(request, *schedules):
    return list_violations(request, parse_schedule(request, *schedules))[0]


def score_schedule(request, schedule):
    return score_proposal(request, parse_schedule(request, schedule))


def test_open_day_is_not_a_violation():
    request = build_request("ab", 1, 3)

    assert list_violations(request, parse_schedule(request, "a.b")) == []


@pytest.mark.parametrize("row_count", [0, 2])
def test_slot_without_exactly_one_row_is_a_violation(row_count):
    request = build_request("a", 1, 1)
    response = parse_schedule(request, "a")
    response.assignments *= row_count

    assert list_violations(request, response) == [
        f"positionId=primary date=2027-11-01 has {row_count} rows; expected 1"
    ]


def test_unknown_position_is_a_violation():
    request = build_request("a", 1, 1)
    response = parse_schedule(request, "a")
    response.assignments.append(response.assignments[0].model_copy(update={"position_id": "x"}))

    assert list_violations(request, response) == [
        "positionId=x date=2027-11-01 has 1 rows; expected 0"
    ]


@pytest.mark.parametrize("member_id", ["b", None])
def test_changed_fixed_assignment_is_a_violation(member_id):
    request = build_request("ab", 1, 1, fixed={1: "a"})
    response = parse_schedule(request, "a")
    response.assignments[0].member_id = member_id

    assert "expected fixed a" in list_violations(request, response)[0]


@pytest.mark.parametrize("member_id", ["b", "x"], ids=["unavailable", "unknown"])
def test_member_who_is_not_an_available_candidate_is_a_violation(member_id):
    request = build_request("ab", 1, 1, members={"b": {"unavailable_dates": list_dates(1)}})

    assert "expected an available candidate" in get_first_violation(request, member_id)


def test_assignment_on_skipped_date_is_a_violation():
    request = build_request("a", 1, 1, positions=[build_position("a", skipped_dates=list_dates(1))])

    assert "expected null" in get_first_violation(request, "a")


def test_run_above_max_consecutive_is_a_violation():
    assert "CONSECUTIVE_LIMIT" in get_first_violation(build_request("a", 1, 3), "aaa")


def test_two_positions_on_one_day_is_a_violation():
    positions = [build_position("a"), build_position("a", id="backup")]
    request = build_request("a", 1, 1, positions=positions)

    assert "ONE_CALL_A_DAY" in get_first_violation(request, "a", "a")


def test_score_prefers_unbalanced_schedule_to_open_day():
    request = build_request("ab", 1, 4)

    assert score_schedule(request, "aaba") < score_schedule(request, "ab.a")


def test_score_does_not_count_skipped_date_as_unfilled():
    request = build_request("a", 1, 3, positions=[build_position("a", skipped_dates=list_dates(1))])

    assert score_schedule(request, "..a")[Rule.UNFILLED_DAY] == 1


@pytest.mark.parametrize(("schedule", "expected"), [("a.a..", 2), ("a..a.", 1), ("a...a", 0)])
def test_score_counts_each_missing_rest_day(schedule, expected):
    request = build_request("a", 1, 5, min_days_between_calls=3)

    assert score_schedule(request, schedule)[Rule.SHORT_REST] == expected


def test_score_counts_two_holidays_on_one_date_like_two_dates():
    one_date = build_request("a", 1, 2, holidays=[build_holiday(1), build_holiday(1, "custom")])
    two_dates = build_request("a", 1, 2, holidays=[build_holiday(1), build_holiday(2, "custom")])

    assert score_schedule(one_date, "aa") == score_schedule(two_dates, "aa")
