from collections import Counter

from evencall.domain.autofill.call_rules import WeekendBlock
from evencall.domain.autofill.contract import collect_new_assignments
from evencall.domain.autofill.greedy import improve_assignments
from evencall.domain.autofill.problem import Problem
from tests.support.solve_requests import build_request, parse_schedule


def count_improved_calls(request, schedule):
    assignments = collect_new_assignments(request, parse_schedule(request, schedule))
    return Counter(improve_assignments(Problem(request), assignments).values())


def test_improve_assignments_balances_partial_schedule():
    assert count_improved_calls(build_request("abc", 1, 6), "aabaa.") == {"a": 2, "b": 2, "c": 2}


def test_improve_assignments_moves_block_whole():
    candidates = {"b": {"weekend_target": 3}}
    request = build_request(
        "ab", 5, 7, weekend_block=WeekendBlock.FRIDAY_TO_SUNDAY, candidates=candidates
    )

    assert count_improved_calls(request, "aaa") == {"b": 3}
