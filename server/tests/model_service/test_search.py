from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.greedy import GreedySolver
from evencall.domain.autofill.priorities import RULES, Rule
from evencall.domain.autofill.problems import build_problem
from evencall.model_service.annealing import solve_problem
from tests.support.fill import MemoryGroup, parametrize_solver, solve_with_model
from tests.support.fill_strategies import build_calls, generate_groups


def compute_score(evaluation, member_indexes):
    evaluation.assign_all(member_indexes)
    return evaluation.compute_score()


@pytest.mark.parametrize(("day_count", "position_count"), [(5, 1), (3, 2)])
@settings(max_examples=25)
@given(data=st.data())
def test_search_finds_the_score_of_exhaustive_search(day_count, position_count, data):
    group = data.draw(generate_groups(day_count, position_count))
    problem = build_problem(build_calls(group, day_count))
    evaluation = Evaluation(problem)
    choices = ([*slot.candidate_indexes, problem.unassigned_index] for slot in problem.open_slots)

    expected_score = min(compute_score(evaluation, indexes) for indexes in product(*choices))

    assert compute_score(evaluation, solve_with_model(problem)) == expected_score


@settings(max_examples=10)
@given(generate_groups(10, 2, "abcdef"))
def test_search_scores_no_worse_than_greedy_schedule(group):
    problem = build_problem(build_calls(group, 10))
    evaluation = Evaluation(problem)
    GreedySolver(evaluation).fill_blocks()
    greedy_score = evaluation.compute_score()

    assert compute_score(evaluation, solve_with_model(problem)) <= greedy_score


@pytest.fixture
def problem():
    group = MemoryGroup("abcd")
    group.weekday_ranks["a"] = [7, 6, 5, 4, 3, 2, 1]
    return build_problem(group.build_calls("2027-03"))


@parametrize_solver
def test_equal_problems_give_equal_schedules(solve, problem):
    assert solve(problem) == solve(problem)


def test_search_within_its_time_limit_is_not_cut_short(problem):
    assert not list(solve_problem(problem))[-1].solution.is_cut_short


def test_search_without_time_is_cut_short_and_valid(problem):
    solution = list(solve_problem(problem, time_limit_seconds=0))[-1].solution

    score = compute_score(Evaluation(problem), solution.member_indexes)
    assert solution.is_cut_short
    assert (score[RULES.index(Rule.CONSTRAINT)], score[RULES.index(Rule.COVERAGE)]) == (0, 0)
