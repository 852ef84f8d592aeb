from itertools import product

from hypothesis import given, settings

from evencall.domain.autofill.greedy import solve_greedy
from evencall.domain.autofill.problem import Problem
from evencall.domain.autofill.validation import (
    find_constraint_violations,
    list_violations,
    score_proposal,
)
from evencall.model_service.solver import solve_model
from tests.support.solve_requests import build_request
from tests.support.solve_strategies import generate_requests


def generate_valid_assignments(problem):
    groups = problem.single_groups
    for member_ids in product(*([None, *group.member_ids] for group in groups.values())):
        assignments = {slot: key for slot, key in zip(groups, member_ids, strict=True) if key}
        if not any(find_constraint_violations(problem, assignments)):
            yield assignments


@settings(max_examples=150)
@given(solve_request=generate_requests(max_member_count=3, max_slot_count=6))
def test_model_score_equals_exhaustive_search(solve_request):
    problem = Problem(solve_request)
    expected_score = min(map(problem.compute_score, generate_valid_assignments(problem)))

    response = solve_model(solve_request)

    assert list_violations(solve_request, response) == []
    assert score_proposal(solve_request, response) == expected_score
    assert response.is_optimal


@settings(max_examples=40)
@given(solve_request=generate_requests(max_member_count=6, max_slot_count=20))
def test_model_proposal_passes_validation_against_greedy_proposal(solve_request):
    greedy_score = score_proposal(solve_request, solve_greedy(solve_request))

    response = solve_model(solve_request)

    assert list_violations(solve_request, response) == []
    assert score_proposal(solve_request, response) <= greedy_score


def test_model_returns_greedy_proposal_when_time_limit_is_zero():
    request = build_request("abcdefg", 1, 30)

    response = solve_model(request, time_limit_seconds=0)

    assert response == solve_greedy(request)
    assert not response.is_optimal
