"""Scores, validates and improves given schedules, which start on Monday, March 1, 2027."""

from collections import Counter

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.greedy import GreedySolver
from evencall.domain.autofill.priorities import RULES, Rule
from evencall.domain.autofill.problems import build_problem, decode_assignments
from evencall.domain.autofill.validation import InvalidSolutionError, accept_solution
from evencall.domain.conflicts import ConflictKind
from tests.support.fill import MemoryGroup


def parse_schedule(group, schedule):
    """`schedule` has a member's letter for each slot, or "-" for an open one."""
    return [[*group.members, "-"].index(letter) for letter in schedule]


def build_calls(group, day_count):
    return group.build_calls("2027-03-01", f"2027-03-{day_count:02}")


def evaluate_schedule(group, schedule):
    evaluation = Evaluation(
        build_problem(build_calls(group, len(schedule) // len(group.positions)))
    )
    evaluation.assign_all(parse_schedule(group, schedule))
    return evaluation


def compute_cost(group, schedule, rule):
    return evaluate_schedule(group, schedule).compute_score()[RULES.index(rule)]


def collect_conflict_kinds(group, schedule):
    calls = build_calls(group, len(schedule))
    assignments = decode_assignments(calls, parse_schedule(group, schedule))
    snapshot = calls.inputs.snapshot.apply_updates(assignments)
    return {
        conflict.kind
        for slot, member_id in assignments.items()
        for conflict in snapshot.list_conflicts(member_id, slot)
    }


def improve_schedule(group, schedule):
    evaluation = evaluate_schedule(group, schedule)
    list(GreedySolver(evaluation).improve_schedule())
    return "".join([*group.members, "-"][index] for index in evaluation.member_indexes)


def test_score_prefers_unbalanced_schedule_to_open_day():
    group = MemoryGroup("ab")

    unbalanced, incomplete = (evaluate_schedule(group, item) for item in ("aaba", "ab-a"))

    assert unbalanced.compute_score() < incomplete.compute_score()


@pytest.mark.parametrize(("schedule", "expected_cost"), [("a-a--", 2), ("a--a-", 1), ("a---a", 0)])
def test_score_counts_each_missing_rest_day(schedule, expected_cost):
    group = MemoryGroup("a", min_days_between_calls=3)

    assert compute_cost(group, schedule, Rule.DAYS_BETWEEN_CALLS) == expected_cost


@settings(max_examples=30)
@given(schedule=st.text("a-", min_size=9, max_size=9), min_day_count=st.integers(0, 7))
def test_short_rest_has_cost_exactly_when_it_has_conflict(schedule, min_day_count):
    group = MemoryGroup("a", min_days_between_calls=min_day_count)

    has_conflict = ConflictKind.SHORT_REST in collect_conflict_kinds(group, schedule)

    assert (compute_cost(group, schedule, Rule.DAYS_BETWEEN_CALLS) > 0) == has_conflict


@settings(max_examples=30)
@given(
    schedule=st.text("ab", min_size=7, max_size=7),
    days=st.sampled_from([["sat", "sun"], ["fri", "sat", "sun"]]),
)
def test_split_block_has_cost_exactly_when_it_has_conflict(schedule, days):
    group = MemoryGroup("ab")
    group.set_position("primary", blocks=[{"days": days}])

    has_conflict = ConflictKind.SPLIT_BLOCK in collect_conflict_kinds(group, schedule)

    assert (compute_cost(group, schedule, Rule.WHOLE_BLOCKS) > 0) == has_conflict


def test_accept_solution_allows_open_day():
    group = MemoryGroup("ab")
    evaluation, member_indexes = evaluate_schedule(group, "---"), parse_schedule(group, "a-b")

    accept_solution(evaluation, member_indexes)

    assert evaluation.member_indexes == member_indexes


def test_accept_solution_refuses_extra_member_index():
    evaluation = evaluate_schedule(MemoryGroup("a"), "-")

    with pytest.raises(InvalidSolutionError, match="2 memberIndexes; expected 1"):
        accept_solution(evaluation, [0, 0])


def test_accept_solution_refuses_two_positions_on_one_day():
    group = MemoryGroup("a")
    group.set_position("backup")

    with pytest.raises(InvalidSolutionError, match="rule=constraint"):
        accept_solution(evaluate_schedule(group, "--"), parse_schedule(group, "aa"))


def test_improve_schedule_balances_partial_schedule():
    assert Counter(improve_schedule(MemoryGroup("abc"), "aabaa-")) == {"a": 2, "b": 2, "c": 2}


def test_improve_schedule_moves_block_whole():
    group = MemoryGroup("ab")
    group.set_position("primary", blocks=[{"days": ["mon", "tue", "wed"]}])
    group.assign_days("a", "2027-01-04", "2027-01-06")

    assert improve_schedule(group, "aaa") == "bbb"
